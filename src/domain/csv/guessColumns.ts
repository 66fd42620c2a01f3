import { findCurrency, isAmountCell, isBlankAmount } from './amountCells';
import { type Column, getCell, isMostly, listColumns } from './cells';
import { findDirection } from './cellVocabulary';
import { isDateCell } from './dateCells';
import { findHeaderMeanings } from './headers';
import { DERIVED_COLUMN_PATTERN, NET_WORTH_PATTERN } from './headerVocabulary';
import type { Columns, Table } from './types';
import { normalizeText } from '../text';

// These functions judge a column by its cells, for what the header does not name.

export function hasAmounts(cells: string[]): boolean {
  return isMostly(
    cells.filter((cell) => !isBlankAmount(cell)),
    isAmountCell,
  );
}

export function guessDateColumn(columns: Column[]): number | undefined {
  return columns.find(({ cells }) => isMostly(cells, isDateCell))?.index;
}

/** Prefers signs or decimals to reference numbers. Two columns that take turns are a pair. */
export function guessAmountColumns(table: Table, columns: Column[]): Columns {
  const numericColumns = columns.filter(({ cells }) => hasAmounts(cells));
  const moneyColumn = numericColumns.find(({ cells }) => cells.some((cell) => /\D/.test(cell)));
  const index = (moneyColumn ?? numericColumns[0])?.index;
  if (index === undefined) return {};
  const isPair =
    numericColumns.some((column) => column.index === index + 1) &&
    !moneyColumn?.cells.some((cell) => cell.includes('-')) &&
    table.rows.every((row) => getCell(row, index) === '' || getCell(row, index + 1) === '');
  return isPair ? { debit: index, credit: index + 1 } : { amount: index };
}

export function guessDirectionColumn(columns: Column[]): number | undefined {
  return columns.find(
    ({ cells }) =>
      isMostly(cells, findDirection) && cells.some((cell) => findDirection(cell) !== 'transfer'),
  )?.index;
}

/** Returns the text column with the most distinct content. */
export function guessNoteColumn(columns: Column[]): number | undefined {
  const letterCounts = columns.map(({ cells }) =>
    [findCurrency, isDateCell, isAmountCell].some((isMatch) => isMostly(cells, isMatch))
      ? 0
      : [...new Set(cells)].join('').replace(/\P{L}/gu, '').length,
  );
  const maxCount = Math.max(0, ...letterCounts);
  return maxCount > 0 ? columns[letterCounts.indexOf(maxCount)]?.index : undefined;
}

export function isNetWorthName(name: string): boolean {
  return NET_WORTH_PATTERN.test(normalizeText(name));
}

function isAccountName(name: string): boolean {
  const isFlow = findHeaderMeanings(name).some(
    ({ role, language }) => language && (role === 'debit' || role === 'credit'),
  );
  return (
    name !== '' &&
    !isFlow &&
    !isNetWorthName(name) &&
    !DERIVED_COLUMN_PATTERN.test(normalizeText(name))
  );
}

/** Returns the columns of accounts' balances, or that of their total when there are none. */
export function findValueColumns(table: Table, dateIndex: number | undefined): number[] {
  const numericColumns = listColumns(table).filter(
    ({ index, cells }) => index !== dateIndex && hasAmounts(cells),
  );
  const accountColumns = numericColumns.filter(({ name }) => isAccountName(name));
  if (accountColumns.length > 0) return accountColumns.map(({ index }) => index);
  const totalColumn = numericColumns.find(({ name }) => isNetWorthName(name)) ?? numericColumns[0];
  return totalColumn ? [totalColumn.index] : [];
}
