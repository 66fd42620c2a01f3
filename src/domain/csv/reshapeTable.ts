import { isAmountCell } from './amountCells';
import { isDateCell } from './dateCells';
import { isTransactionHeader } from './headers';
import type { Table, TableRow } from './types';
import { normalizeText } from '../text';

export type Grid = Pick<Table, 'header' | 'rows'>;

const MAX_TRANSPOSED_ROW_COUNT = 200;
const DATE_PART_NAMES = {
  year: /(^|\()(year|jahr|ano|annee)\)?$|年\)?$/,
  month: /(^|\()(month|monat|mes|mois)\)?$|月\)?$/,
  day: /(^|\()(day|tag|dia|jour)\)?$|(^|[\s(])日\)?$/,
};

/** Turns a spreadsheet with one column a date, and one row an account, into one row a date. */
export function transposeDateColumns(rows: readonly TableRow[]): Grid | undefined {
  if (rows.length > MAX_TRANSPOSED_ROW_COUNT) return undefined;
  const [dateRow, ...otherDatedRows] = rows.filter(({ cells }) => cells.some(isDateCell));
  if (!dateRow || otherDatedRows.length > 0) return undefined;
  const dateIndexes = dateRow.cells.flatMap((cell, index) => (isDateCell(cell) ? index : []));
  const accountRows = rows
    .slice(rows.indexOf(dateRow) + 1)
    .filter(({ cells }) => dateIndexes.some((index) => isAmountCell(cells[index] ?? '')));
  if (dateIndexes.length < 2 || dateIndexes[0] === 0 || accountRows.length === 0) return undefined;
  return {
    header: ['Date', ...accountRows.map(({ cells }) => cells[0]?.trim() ?? '')],
    rows: dateIndexes.map((index) => ({
      ...dateRow,
      cells: [dateRow, ...accountRows].map(({ cells }) => cells[index] ?? ''),
    })),
  };
}

/** Moves the cells under a later, different header to the columns that the first header names. */
export function alignLaterSections({ header, rows }: Grid): Grid {
  let sourceIndexes: number[] | undefined;
  const alignedRows = rows.flatMap((row) => {
    if (row.cells.some((cell) => /\d\d/.test(cell)) || !isTransactionHeader(row.cells)) {
      const cells = sourceIndexes?.map((index) => row.cells[index] ?? '');
      return cells ? { ...row, cells } : row;
    }
    const names = row.cells.map((cell) => cell.trim());
    const isRepeated = header.every((name, index) => name === names[index]);
    sourceIndexes = isRepeated ? undefined : header.map((name) => names.indexOf(name));
    return [];
  });
  return { header, rows: alignedRows };
}

/** Replaces the day with the whole date when the year, month and day have a column each. */
export function joinDateParts({ header, rows }: Grid): Grid {
  const [year = -1, month = -1, day = -1] = Object.values(DATE_PART_NAMES).map((pattern) =>
    header.findIndex((name) => pattern.test(normalizeText(name))),
  );
  const isNumber = (index: number): boolean => /^\s*\d{1,4}\s*$/.test(rows[0]?.cells[index] ?? '');
  if (![year, month, day].every(isNumber)) return { header, rows };
  const joinCells = (cells: string[], date: string): string[] =>
    cells.flatMap((cell, index) =>
      index === year || index === month ? [] : index === day ? date : cell,
    );
  return {
    header: joinCells(header, header[day] ?? ''),
    rows: rows.map((row) => {
      const parts = [year, month, day].map((index) => row.cells[index]?.trim()).filter(Boolean);
      return { ...row, cells: joinCells(row.cells, parts.join('-')) };
    }),
  };
}
