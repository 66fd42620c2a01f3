import { EXPORT_COLUMNS } from './exportFormat';
import { toHeaderKey } from './headers';
import type { CellFormat, ColumnRole } from './types';

/** What the general vocabulary cannot tell about one app's or bank's files. */
export interface Layout {
  /** Column names that identify the layout. `|` separates translations. */
  signature: string[];
  columns?: Partial<Record<ColumnRole, string>>;
  /** Applies where the cells themselves leave a choice. */
  format?: Partial<Pick<CellFormat, 'dateOrder' | 'decimalMark' | 'isSignFlipped'>>;
}

const FEE_NAMES = 'Fee|Comisión|Gebühr|Frais|Comissão|Tarifa|手续费|手数料';
const MONTH_FIRST = { dateOrder: 'monthFirst' } as const;
const DAY_FIRST = { dateOrder: 'dayFirst' } as const;

const LAYOUTS: Record<string, Layout> = {
  emberlog: {
    signature: ['Account kind', 'To account', 'One-off', 'ID'],
    columns: EXPORT_COLUMNS,
    format: { decimalMark: '.', isSignFlipped: false },
  },
  mint: { signature: ['Original Description', 'Transaction Type', 'Labels'], format: MONTH_FIRST },
  monarch: { signature: ['Merchant', 'Original Statement'], format: { isSignFlipped: false } },
  actualBudget: {
    signature: ['Payee', 'Split_Amount'],
    columns: { splitAmount: 'Split_Amount' },
    format: { decimalMark: '.', isSignFlipped: false },
  },
  cashew: {
    signature: ['category name', 'subcategory name', 'income'],
    format: { decimalMark: '.', isSignFlipped: false },
  },
  ivyWallet: {
    signature: ['Transfer Amount', 'Receive Amount'],
    columns: {
      description: 'Title',
      memo: 'Description',
      transferAmount: 'Transfer Amount',
      toAmount: 'Receive Amount',
      toCurrency: 'Receive Currency',
    },
    format: { decimalMark: '.' },
  },
  monefy: {
    signature: ['account', 'converted amount'],
    format: { ...DAY_FIRST, isSignFlipped: false },
  },
  revolut: {
    signature: ['Product|Producto|Produkt|Produit|Produto|产品|商品', FEE_NAMES],
    columns: { fee: FEE_NAMES },
    format: { isSignFlipped: false },
  },
  wise: {
    signature: ['Direction', 'Source amount (after fees)'],
    columns: {
      amount: 'Source amount (after fees)',
      fee: 'Source fee amount',
      currency: 'Source currency',
      toAmount: 'Target amount (after fees)',
      toCurrency: 'Target currency',
      payee: 'Target name',
      payer: 'Source name',
      description: 'Reference',
    },
    format: { decimalMark: '.' },
  },
  chaseCard: { signature: ['Transaction Date', 'Post Date', 'Type'], format: MONTH_FIRST },
  chaseChecking: { signature: ['Posting Date', 'Check or Slip #'], format: MONTH_FIRST },
  bankOfAmerica: { signature: ['Running Bal.'], format: MONTH_FIRST },
  discover: {
    signature: ['Trans. Date', 'Post Date'],
    format: { ...MONTH_FIRST, isSignFlipped: true },
  },
  americanExpress: {
    signature: ['Card Member|Appears On Your Statement As|Karteninhaber'],
    format: { isSignFlipped: true },
  },
  lloyds: { signature: ['Sort Code'], format: DAY_FIRST },
  wiseStatement: { signature: ['TransferWise ID'], format: DAY_FIRST },
  monzo: { signature: ['Notes and #tags'], format: { ...DAY_FIRST, isSignFlipped: false } },
  starling: {
    signature: ['Counter Party', 'Spending Category'],
    columns: { description: 'Reference' },
    format: { ...DAY_FIRST, isSignFlipped: false },
  },
};

/** Returns the index of the column with one of the `|`-separated names, or -1. */
export function findColumnIndex(header: readonly string[], names: string): number {
  const keys = names.split('|').map(toHeaderKey);
  return header.findIndex((name) => keys.includes(toHeaderKey(name)));
}

export function findLayout(header: readonly string[]): Layout | undefined {
  return Object.values(LAYOUTS).find(({ signature }) =>
    signature.every((names) => findColumnIndex(header, names) >= 0),
  );
}
