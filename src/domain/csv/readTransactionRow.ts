import type { Currency } from '../currencies';
import type { LocalDate } from '../dates';
import { ACCOUNT_KINDS } from '../records';
import { parseAmountCell, toAmountValue } from './amountCells';
import { getCell } from './cells';
import {
  type Direction,
  findTransferAccountName,
  isBillPaymentNote,
  isCardPaymentNote,
  isNotCompletedStatus,
  isOpeningBalanceLabel,
  isStatementBalanceLabel,
  isTransferLabel,
} from './cellVocabulary';
import { unescapeFormula } from './exportFormat';
import { readDirection, readSignedAmount } from './readSignedAmount';
import { createRowError, InvalidRowError, type RowReader } from './rowReader';
import type { ColumnRole, FileAccount, ImportRow, TableRow } from './types';

export const NOTE_SEPARATOR = ' · ';

/** Joins the distinct text cells. An inflow is described by its payer, an outflow by its payee. */
export function readNote(reader: RowReader, row: TableRow, isInflow: boolean): string {
  const party = (isInflow && reader.readText(row, 'payer')) || reader.readText(row, 'payee');
  const parts = [party, reader.readText(row, 'description'), reader.readText(row, 'memo')]
    .map((part) => part.replace(/\s+/g, ' '))
    .filter((part) => /[^\s/*-]/.test(part));
  return [...new Set(parts)].join(NOTE_SEPARATOR);
}

function readAccount(
  reader: RowReader,
  row: TableRow,
  [nameRole, kindRole]: [ColumnRole, ColumnRole],
  currency: Currency | null,
): FileAccount {
  const kindText = reader.readText(row, kindRole);
  const kind = ACCOUNT_KINDS.find((accountKind) => accountKind === kindText) ?? null;
  return { name: reader.readText(row, nameRole), currency, kind };
}

/** Returns the other side of a transfer, as far as the row describes it. */
function readOtherSide(
  reader: RowReader,
  row: TableRow,
  direction: Direction | null,
): Pick<ImportRow, 'otherAccount' | 'otherAmount'> {
  const name =
    findTransferAccountName(reader.readText(row, 'payee')) ??
    findTransferAccountName(reader.readText(row, 'category'));
  if (name) return { otherAccount: { name, currency: null, kind: null } };
  if (direction !== 'transfer') return {};
  const currency = reader.readCurrency(row, 'toCurrency');
  const otherAccount = readAccount(reader, row, ['toAccount', 'toAccountKind'], currency);
  if (otherAccount.name === '' && currency === null) return {};
  const otherAmount = reader.readAmount(row, reader.mapping.columns.toAmount)?.value.abs();
  return { otherAccount, otherAmount: otherAmount?.toFixed() };
}

function readExportedFields(
  reader: RowReader,
  row: TableRow,
): Pick<ImportRow, 'note' | 'exported'> {
  const { columns } = reader.mapping;
  return {
    note: unescapeFormula(row.cells[columns.memo ?? -1] ?? ''),
    exported: {
      id: reader.readText(row, 'id'),
      originalAmount: reader.readAmount(row, columns.originalAmount)?.value.toFixed() ?? null,
      originalCurrency: reader.readCurrency(row, 'originalCurrency'),
      isOneOff: reader.readText(row, 'oneOff') !== '',
    },
  };
}

/** Returns null for a row that only states a balance or sums the parts of a split. */
export function readTransactionRow(
  reader: RowReader,
  row: TableRow,
  date: LocalDate,
): ImportRow | null {
  const { columns, decimalMark } = reader.mapping;
  const status = reader.readText(row, 'status');
  if (isNotCompletedStatus(status))
    throw new InvalidRowError(createRowError(row, 'notCompleted', status));

  const isExported = columns.id !== undefined;
  const category = reader.readText(row, 'category');
  const title = reader.readText(row, 'payee') || reader.readText(row, 'description');
  const labels = title === '' ? row.cells.map((cell) => cell.trim()) : [title];
  if (!isExported && labels.some(isStatementBalanceLabel)) return null;
  const isOpeningBalance = !isExported && [title, category].some(isOpeningBalanceLabel);

  const direction = readDirection(reader, row);
  const amount = readSignedAmount(reader, row, direction);
  if (!amount || amount.value.eq(0)) {
    if (isOpeningBalance || /[1-9]/.test(reader.readText(row, 'splitAmount'))) return null;
    throw new InvalidRowError(createRowError(row, amount ? 'zeroAmount' : 'missingAmount'));
  }
  const note = readNote(reader, row, amount.value.gt(0));
  const balanceCell = parseAmountCell(getCell(row, columns.balance));
  const hasTransferLabel =
    isTransferLabel(category) ||
    isCardPaymentNote(title) ||
    (amount.value.gt(0) && isBillPaymentNote(title)) ||
    reader.readText(row, 'transferFlag') === '1';
  return {
    line: row.line,
    type: isOpeningBalance ? 'openingBalance' : 'transaction',
    date,
    amount: amount.value.toFixed(),
    account: readAccount(reader, row, ['account', 'accountKind'], amount.currency),
    note,
    category,
    balance: balanceCell ? toAmountValue(balanceCell, decimalMark).toFixed() : undefined,
    isTransfer: direction === 'transfer' || (!isExported && hasTransferLabel),
    ...(isExported && direction !== 'transfer' ? {} : readOtherSide(reader, row, direction)),
    ...(isExported && readExportedFields(reader, row)),
  };
}
