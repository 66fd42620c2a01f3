import { normalizeText } from '../text';
import { findCurrency, isAmountCell, isBlankAmount } from './amountCells';
import { isMostly, sampleColumn } from './cells';
import { findDirection } from './cellVocabulary';
import { cleanDateCell, isDateCell, parseDate } from './dateCells';
import { AMOUNT_ROLES, findHeaderMeanings, type HeaderMeaning } from './headers';
import { DERIVED_COLUMN_PATTERN } from './headerVocabulary';
import { findColumnIndex, findLayout } from './layouts';
import {
  type ColumnMapping,
  type ColumnRole,
  type Columns,
  DATE_ORDERS,
  type Table,
} from './types';

interface Column {
  index: number;
  name: string;
  cells: string[];
}

type Candidate = HeaderMeaning & { index: number };

export interface ColumnDetection {
  columnMapping: ColumnMapping;
  /** The date or amount column was chosen by its cells alone, so the user must confirm it. */
  isGuess: boolean;
}

const hasAmounts = (cells: string[]): boolean =>
  isMostly(
    cells.filter((cell) => !isBlankAmount(cell)),
    isAmountCell,
  );
const hasAmountsOrNothing = (cells: string[]): boolean =>
  cells.every(isBlankAmount) || cells.some(isAmountCell);
const hasText = (cells: string[]): boolean => cells.some((cell) => /\p{L}/u.test(cell));
const hasDates = (cells: string[]): boolean =>
  cells.some(
    (cell) =>
      isDateCell(cell) || DATE_ORDERS.some((order) => parseDate(cleanDateCell(cell), order)),
  );
const hasDirections = (cells: string[]): boolean =>
  isMostly(cells, findDirection) && cells.some((cell) => findDirection(cell) !== 'transfer');

/** A name alone misleads: `Valor` can be a date, `Income` a flag and `Account` a number. */
const CELL_CHECKS: Partial<Record<ColumnRole, (cells: string[]) => boolean>> = {
  date: hasDates,
  amount: (cells) => cells.some(isAmountCell),
  debit: hasAmountsOrNothing,
  credit: hasAmountsOrNothing,
  balance: hasAmounts,
  direction: (cells) => cells.some(findDirection),
  currency: (cells) => isMostly(cells, findCurrency),
  account: (cells) =>
    isMostly(cells, (cell) => /\p{L}/u.test(cell) && !/\d{6}|^[A-Z]{2}\d\d /.test(cell)),
  payee: (cells) => cells.length > 0,
  description: (cells) => cells.length > 0,
  // A fee is usually part of the amount already. A layout maps it where it is not.
  fee: () => false,
};

/** Returns the best column of each role that the header names. */
function matchHeader(fileColumns: Column[]): Map<ColumnRole, Candidate> {
  const candidates = fileColumns
    .flatMap(({ index, name, cells }) =>
      findHeaderMeanings(name)
        .filter(({ role }) => CELL_CHECKS[role]?.(cells) ?? true)
        .map((meaning) => ({ ...meaning, index })),
    )
    .sort((first, second) => first.rank - second.rank || first.index - second.index);
  const candidateByRole = new Map<ColumnRole, Candidate>();
  const usedIndexes = new Set<number>();
  for (const candidate of candidates) {
    if (candidateByRole.has(candidate.role) || usedIndexes.has(candidate.index)) continue;
    candidateByRole.set(candidate.role, candidate);
    usedIndexes.add(candidate.index);
  }
  return candidateByRole;
}

/** Keeps a debit and credit pair, else the single best column of amounts. */
function selectAmountRoles(candidates: Candidate[], fileColumns: Column[]): Candidate[] {
  const pair = candidates.filter(({ role }) => role !== 'amount');
  const filled = candidates.filter(({ index }) => fileColumns[index]?.cells.some(isAmountCell));
  const isPairFilled = pair.length === 2 && pair.some((candidate) => filled.includes(candidate));
  return isPairFilled ? pair : filled.slice(0, 1);
}

/** Returns the columns of balances that a table of dates and numbers has. */
export function findValueColumns(table: Table, dateIndex: number | undefined): number[] {
  const numericColumns = listColumns(table).filter(
    ({ index, cells }) => index !== dateIndex && hasAmounts(cells),
  );
  const accountColumns = numericColumns.filter(
    ({ name }) => name !== '' && !DERIVED_COLUMN_PATTERN.test(normalizeText(name)),
  );
  return (accountColumns.length > 0 ? accountColumns : numericColumns.slice(0, 1)).map(
    ({ index }) => index,
  );
}

function listColumns(table: Table): Column[] {
  return Array.from({ length: table.columnCount }, (_, index) => ({
    index,
    name: table.header[index] ?? '',
    cells: sampleColumn(table, index),
  }));
}

/** Prefers a column with signs or decimals to one of reference numbers. */
function guessAmountColumn(fileColumns: Column[]): number | undefined {
  const numericColumns = fileColumns.filter(({ cells }) => hasAmounts(cells));
  const moneyColumn = numericColumns.find(({ cells }) => cells.some((cell) => /\D/.test(cell)));
  return (moneyColumn ?? numericColumns[0])?.index;
}

/** Returns the text column with the most distinct content. */
function guessNoteColumn(fileColumns: Column[]): number | undefined {
  const textColumns = fileColumns.filter(
    ({ cells }) => hasText(cells) && !isMostly(cells, findCurrency) && !isMostly(cells, isDateCell),
  );
  const lengths = textColumns.map(
    ({ cells }) => [...new Set(cells)].join('').replace(/\P{L}/gu, '').length,
  );
  return textColumns[lengths.indexOf(Math.max(...lengths))]?.index;
}

export function detectColumns(table: Table): ColumnDetection {
  const fileColumns = listColumns(table);
  const candidates = [...matchHeader(fileColumns).values()];
  const amountCandidates = selectAmountRoles(
    candidates.filter(({ role }) => AMOUNT_ROLES.includes(role)),
    fileColumns,
  );
  const columns: Columns = {};
  for (const candidate of candidates) {
    const isUsed = !AMOUNT_ROLES.includes(candidate.role) || amountCandidates.includes(candidate);
    if (isUsed) columns[candidate.role] = candidate.index;
  }
  for (const [role, names] of Object.entries(findLayout(table.header)?.columns ?? {})) {
    const index = findColumnIndex(table.header, names);
    if (index >= 0) columns[role as ColumnRole] = index;
  }
  const listUnusedColumns = (): Column[] =>
    fileColumns.filter(({ index }) => !Object.values(columns).includes(index));

  const hasNamedDate = columns.date !== undefined;
  columns.date ??= fileColumns.find(({ cells }) => isMostly(cells, isDateCell))?.index;

  const hasNote =
    (columns.payee ?? columns.description ?? guessNoteColumn(listUnusedColumns())) !== undefined;
  const hasNamedAmount = amountCandidates.some(
    ({ language, index }) => language && !/^(value|total)$/i.test(table.header[index] ?? ''),
  );
  const valueColumns = findValueColumns(table, columns.date);
  const hasOnlyBalances = !hasNamedAmount && !hasNote && columns.category === undefined;
  if (table.header.length > 0 && hasOnlyBalances && valueColumns.length > 0) {
    const { date, account, currency, balance } = columns;
    return {
      columnMapping: {
        content: 'valuations',
        columns: { date, account, currency },
        valueColumns: account === undefined ? valueColumns : [balance ?? valueColumns[0] ?? 0],
      },
      isGuess: date === undefined,
    };
  }

  const hasAmount = AMOUNT_ROLES.some((role) => columns[role] !== undefined);
  if (!hasAmount) columns.amount = guessAmountColumn(listUnusedColumns());
  columns.direction ??= listUnusedColumns().find(({ cells }) => hasDirections(cells))?.index;
  if ((columns.payee ?? columns.description ?? columns.memo) === undefined) {
    columns.description = guessNoteColumn(listUnusedColumns());
  }
  return {
    columnMapping: { content: 'transactions', columns, valueColumns: [] },
    isGuess: !hasNamedDate || !hasAmount,
  };
}
