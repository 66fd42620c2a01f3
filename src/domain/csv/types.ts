import type { Currency } from '../currencies';
import type { LocalDate } from '../dates';
import type { AccountKind } from '../records';
import type { RowError } from './errors';

export interface TableRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
  /** An unclosed quote made the row absorb the lines after it. */
  hasUnclosedQuote: boolean;
}

export interface Table {
  encoding: string;
  delimiter: string;
  /** Empty when the file has no header row. */
  header: string[];
  columnCount: number;
  /** The non-blank rows after the header. */
  rows: TableRow[];
}

export type ColumnRole =
  | 'date'
  | 'amount'
  | 'debit'
  | 'credit'
  | 'direction'
  | 'fee'
  | 'balance'
  | 'currency'
  | 'status'
  | 'payee'
  | 'payer'
  | 'description'
  | 'memo'
  | 'category'
  | 'account'
  | 'accountKind'
  | 'transferFlag'
  | 'transferAmount'
  | 'splitAmount'
  | 'toAccount'
  | 'toAccountKind'
  | 'toAmount'
  | 'toCurrency'
  | 'originalAmount'
  | 'originalCurrency'
  | 'oneOff'
  | 'id';

/** The column index of each role that the file has. */
export type Columns = Partial<Record<ColumnRole, number>>;

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type DecimalMark = '.' | ',';
export type Sign = 1 | -1;

export interface ColumnMapping {
  content: 'transactions' | 'valuations';
  columns: Columns;
  /** The columns of a valuations file that each hold one account's balances. */
  valueColumns: number[];
}

export interface CellFormat {
  dateOrder: DateOrder;
  /** Decides only amounts that do not show their own mark, such as `1.234`. */
  decimalMark: DecimalMark;
  /** Negates every amount, as a card statement with positive purchases needs. */
  isSignFlipped: boolean;
  /** The amounts are unsigned, and the direction column gives their signs. */
  isSignFromDirection: boolean;
  /** The direction column has purchases, so its payments are inflows and its interest outflows. */
  hasCardDirections: boolean;
  /** The amounts are unsigned, and the running balance gives the signs of these lines. */
  signByLine?: ReadonlyMap<number, Sign>;
  /** Credits are marked `CR`, and an amount with no mark is a debit. */
  isUnmarkedDebit: boolean;
  /** The debit column writes its ordinary amounts with a minus sign. */
  isDebitNegative: boolean;
  isCreditNegative: boolean;
  isFeeNegative: boolean;
}

export type Mapping = ColumnMapping & CellFormat;

/** What the user chose. Each value replaces the detected one and answers its question. */
export type MappingOverrides = Partial<
  Pick<CellFormat, 'dateOrder' | 'decimalMark' | 'isSignFlipped'> & { columnMapping: ColumnMapping }
>;

/** A part of the mapping that the file does not settle, with a cell that shows why. */
export interface MappingQuestion {
  topic: keyof MappingOverrides;
  line: number;
  value: string;
}

/** An account as a file names it. */
export interface FileAccount {
  /** Empty when the file has no account column. */
  name: string;
  currency: Currency | null;
  kind: AccountKind | null;
}

export interface ImportRow {
  line: number;
  type: 'transaction' | 'openingBalance' | 'valuation';
  date: LocalDate;
  /** A dot-decimal string in major units. Inflow is positive. */
  amount: string;
  account: FileAccount;
  note: string;
  category: string;
  /** The account's running balance after the row, in the form of amount. */
  balance?: string;
  /** The row may be one side of a transfer whose other side is another row. */
  isTransfer?: boolean;
  /** The other account of a transfer, when the row names it. */
  otherAccount?: FileAccount;
  /** The unsigned amount in otherAccount, when the row holds both sides of the transfer. */
  otherAmount?: string;
  /** Set on the rows of Emberlog's own export. */
  exported?: {
    id: string;
    originalAmount: string | null;
    originalCurrency: Currency | null;
    isOneOff: boolean;
  };
}

export interface Reading {
  /** The currency that the header's language suggests, for a file that states none. */
  likelyCurrency?: Currency;
  mapping: Mapping;
  questions: MappingQuestion[];
  rows: ImportRow[];
  errors: RowError[];
}
