import type Big from 'big.js';

import type { Currency } from '../currencies';
import type { LocalDate } from '../dates';
import { truncateText } from '../text';
import {
  type AmountCell,
  findCurrency,
  isBlankAmount,
  isSharedCurrencySymbol,
  parseAmountCell,
  toAmountValue,
} from './amountCells';
import { getCell } from './cells';
import { cleanDateCell, parseDate, parseMonthEnd } from './dateCells';
import type { RowError, RowErrorCode } from './errors';
import { unescapeFormula } from './exportFormat';
import { findHeaderCurrency } from './headers';
import type { ColumnRole, Mapping, Table, TableRow } from './types';

const MAX_ERROR_VALUE_LENGTH = 60;

export class InvalidRowError extends Error {
  override name = 'InvalidRowError';

  constructor(readonly rowError: RowError) {
    super(`Line ${rowError.line} is invalid: ${rowError.code}.`);
  }
}

export function createRowError(row: TableRow, code: RowErrorCode, cell = ''): RowError {
  const value = cell || row.cells.join(' ').replace(/\s+/g, ' ').trim();
  return { line: row.line, code, value: truncateText(value, MAX_ERROR_VALUE_LENGTH) };
}

export type Amount = Pick<AmountCell, 'currency' | 'hasDirectionMark'> & { value: Big };

/** Reads the cells of a row by role. An invalid cell throws InvalidRowError. */
export interface RowReader {
  mapping: Mapping;
  readText(row: TableRow, role: ColumnRole): string;
  findDate(row: TableRow): LocalDate | null;
  /** Returns null for an empty cell. The currency falls back to the one in the column's name. */
  readAmount(row: TableRow, columnIndex: number | undefined): Amount | null;
  readCurrency(row: TableRow, role: ColumnRole): Currency | null;
}

export function createRowReader(table: Table, mapping: Mapping): RowReader {
  const { columns, dateOrder, decimalMark, content } = mapping;
  const headerCurrencies = table.header.map(findHeaderCurrency);
  const dateByText = new Map<string, LocalDate | null>();

  return {
    mapping,

    readText: (row, role) => unescapeFormula(getCell(row, columns[role])),

    findDate(row) {
      const text = cleanDateCell(getCell(row, columns.date));
      if (!dateByText.has(text)) {
        const monthEnd = content === 'valuations' ? parseMonthEnd(text) : null;
        dateByText.set(text, monthEnd ?? parseDate(text, dateOrder));
      }
      return dateByText.get(text) ?? null;
    },

    readAmount(row, columnIndex) {
      const text = getCell(row, columnIndex);
      if (columnIndex === undefined || isBlankAmount(text)) return null;
      const cell = parseAmountCell(text);
      if (!cell) throw new InvalidRowError(createRowError(row, 'invalidAmount', text));
      const currency = cell.currency ?? headerCurrencies[columnIndex] ?? null;
      return {
        value: toAmountValue(cell, decimalMark),
        currency,
        hasDirectionMark: cell.hasDirectionMark,
      };
    },

    readCurrency(row, role) {
      const text = getCell(row, columns[role]).normalize('NFKC').replace(/\.$/, '');
      const currency = findCurrency(text);
      if (currency || text === '' || isSharedCurrencySymbol(text)) return currency;
      throw new InvalidRowError(createRowError(row, 'unknownCurrency', text));
    },
  };
}
