import type { Table, TableRow } from './types';

const SAMPLE_ROW_COUNT = 200;

/** Returns the trimmed cell, or an empty string when the row or the mapping has no such column. */
export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex]?.trim() ?? '');
}

/** Returns the non-empty cells of a column among rows taken evenly from the whole table. */
export function sampleColumn({ rows }: Table, columnIndex: number): string[] {
  const step = Math.max(1, rows.length / SAMPLE_ROW_COUNT);
  return Array.from({ length: Math.min(rows.length, SAMPLE_ROW_COUNT) }, (_, index) => {
    const row = rows[Math.floor(index * step)];
    return row ? getCell(row, columnIndex) : '';
  }).filter((cell) => cell !== '');
}

/** Returns whether cells is not empty and at least half of them match. */
export function isMostly(cells: readonly string[], isMatch: (cell: string) => unknown): boolean {
  return cells.length > 0 && cells.filter(isMatch).length * 2 >= cells.length;
}

export interface Column {
  index: number;
  name: string;
  /** The result of sampleColumn. */
  cells: string[];
}

export function countNonZeroCells({ cells }: Column): number {
  return cells.filter((cell) => /[1-9]/.test(cell)).length;
}

export function listColumns(table: Table): Column[] {
  return Array.from({ length: table.columnCount }, (_, index) => ({
    index,
    name: table.header[index] ?? '',
    cells: sampleColumn(table, index),
  }));
}
