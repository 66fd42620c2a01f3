import { findCurrency, isAmountCell, isBlankAmount } from './amountCells';
import { findBilledColumns } from './billedColumns';
import { type Column, countNonZeroCells, isMostly, listColumns } from './cells';
import { findDirection } from './cellVocabulary';
import { cleanDateCell, isDateCell, parseDate } from './dateCells';
import {
  findValueColumns,
  guessAmountColumns,
  guessDateColumn,
  guessDirectionColumn,
  guessNoteColumn,
  hasAmounts,
  isNetWorthName,
} from './guessColumns';
import { AMOUNT_ROLES, findHeaderMeanings, type HeaderMeaning } from './headers';
import { SECONDARY_AMOUNT_PATTERN } from './headerVocabulary';
import { findColumnIndex, findLayout } from './layouts';
import {
  type ColumnMapping,
  type ColumnRole,
  type Columns,
  DATE_ORDERS,
  type Table,
} from './types';
import { normalizeText } from '../text';

type Candidate = HeaderMeaning & Column;

export interface ColumnDetection {
  columnMapping: ColumnMapping;
  /** The date or amount column was chosen by its cells alone, so the user must confirm it. */
  isGuess: boolean;
  /** No layout names the fee column, so the amounts may include its fees already. */
  isFeeUnconfirmed?: boolean;
}

const ACCOUNT_NUMBER = /\d{6}|^[A-Z]{2}\d\d /;
/** These name an amount on a statement, and a balance in a spreadsheet. */
const BALANCE_OR_AMOUNT_NAME = /^(value|total)$/i;

function hasAmountsOrNothing(cells: string[]): boolean {
  return cells.every(isBlankAmount) || cells.some(isAmountCell);
}

/** A name alone misleads: `Valor` can be a date, `Income` a flag and `Account` a number. */
const CELL_CHECKS: Partial<Record<ColumnRole, (cells: string[]) => boolean>> = {
  date: (cells) =>
    cells.some(
      (cell) =>
        isDateCell(cell) || DATE_ORDERS.some((order) => parseDate(cleanDateCell(cell), order)),
    ),
  amount: (cells) => cells.some(isAmountCell),
  debit: hasAmountsOrNothing,
  credit: hasAmountsOrNothing,
  balance: hasAmounts,
  direction: (cells) => cells.some(findDirection),
  currency: (cells) => isMostly(cells, findCurrency),
  account: (cells) => isMostly(cells, (cell) => /\p{L}/u.test(cell) && !ACCOUNT_NUMBER.test(cell)),
  payee: (cells) => cells.length > 0,
  description: (cells) => cells.some((cell) => !/^(debit|credit)$/i.test(cell)),
  fee: hasAmountsOrNothing,
};

/** A currency right after a foreign amount is that amount's, not the account's. */
function isForeignCurrency({ role, index }: Candidate, fileColumns: Column[]): boolean {
  const previousName = normalizeText(fileColumns[index - 1]?.name ?? '');
  return (
    role === 'currency' &&
    SECONDARY_AMOUNT_PATTERN.test(previousName) &&
    !/fee|frais/.test(previousName)
  );
}

/** Returns the best column of each role that the header names, best first. */
function matchHeader(fileColumns: Column[]): Candidate[] {
  const candidates = fileColumns
    .flatMap((column) =>
      findHeaderMeanings(column.name).map((meaning) => ({ ...meaning, ...column })),
    )
    .filter((candidate) => CELL_CHECKS[candidate.role]?.(candidate.cells) ?? true)
    .filter((candidate) => !isForeignCurrency(candidate, fileColumns))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        Number(AMOUNT_ROLES.includes(second.role)) * countNonZeroCells(second) -
          Number(AMOUNT_ROLES.includes(first.role)) * countNonZeroCells(first) ||
        first.index - second.index,
    );
  const matches: Candidate[] = [];
  for (const candidate of candidates) {
    const isTaken = matches.some(
      ({ role, index }) => role === candidate.role || index === candidate.index,
    );
    if (!isTaken) matches.push(candidate);
  }
  return matches;
}

/** Keeps a debit and credit pair, else the single best column of amounts. */
function selectAmountMatches(matches: Candidate[]): Candidate[] {
  const amountMatches = matches.filter(({ role }) => AMOUNT_ROLES.includes(role));
  const pair = amountMatches.filter(({ role }) => role !== 'amount');
  const filled = amountMatches.filter(({ cells }) => cells.some(isAmountCell));
  const isPairFilled = pair.length === 2 && pair.some((match) => filled.includes(match));
  return isPairFilled ? pair : filled.slice(0, 1);
}

function findLayoutColumns(header: string[]): Columns {
  const entries = Object.entries(findLayout(header)?.columns ?? {});
  return Object.fromEntries(
    entries
      .map(([role, names]) => [role, findColumnIndex(header, names)])
      .filter(([, index]) => index !== -1),
  );
}

function createValuationMapping(
  table: Table,
  { date, account, currency, balance }: Columns,
): ColumnMapping {
  const valueColumns = findValueColumns(table, date);
  const balanceColumns = balance === undefined ? valueColumns.slice(0, 1) : [balance];
  return {
    content: 'valuations',
    columns: { date, account, currency },
    valueColumns: account === undefined ? valueColumns : balanceColumns,
  };
}

export function detectColumns(table: Table): ColumnDetection {
  const fileColumns = listColumns(table);
  const matches = matchHeader(fileColumns);
  const amountMatches = selectAmountMatches(matches);
  const usedMatches = [
    ...matches.filter(({ role }) => !AMOUNT_ROLES.includes(role)),
    ...amountMatches,
  ];
  const namedColumns: Columns = Object.fromEntries(
    usedMatches.map(({ role, index }) => [role, index]),
  );
  const layoutColumns = findLayoutColumns(table.header);
  const columns: Columns = {
    ...namedColumns,
    ...findBilledColumns(fileColumns, namedColumns),
    ...layoutColumns,
  };
  const listUnusedColumns = (): Column[] =>
    fileColumns.filter(({ index }) => !Object.values(columns).includes(index));
  const hasNamedDate = columns.date !== undefined;
  columns.date ??= guessDateColumn(fileColumns);

  const textColumn =
    columns.payee ??
    columns.description ??
    columns.category ??
    guessNoteColumn(listUnusedColumns());
  const hasNamedAmount = amountMatches.some(
    ({ language, name }) => language && !BALANCE_OR_AMOUNT_NAME.test(name),
  );
  const hasOnlyBalances =
    textColumn === undefined && (!hasNamedAmount || table.header.some(isNetWorthName));
  if (table.header.length > 0 && hasOnlyBalances) {
    return { columnMapping: createValuationMapping(table, columns), isGuess: false };
  }

  const hasAmount = AMOUNT_ROLES.some((role) => columns[role] !== undefined);
  if (!hasAmount) Object.assign(columns, guessAmountColumns(table, listUnusedColumns()));
  columns.direction ??= guessDirectionColumn(listUnusedColumns());
  if ((columns.payee ?? columns.description ?? columns.memo) === undefined) {
    columns.description = guessNoteColumn(listUnusedColumns());
  }
  return {
    columnMapping: { content: 'transactions', columns, valueColumns: [] },
    isGuess: !hasNamedDate || !hasAmount,
    isFeeUnconfirmed: columns.fee !== layoutColumns.fee,
  };
}
