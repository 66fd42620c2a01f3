import Big from 'big.js';

import {
  MAX_AMOUNT,
  MAX_BALANCE,
  MAX_IMPORT_ROW_COUNT,
  MAX_NOTE_LENGTH,
} from '../../constants/limits';
import type { LocalDate } from '../dates';
import { getCell } from './cells';
import { isStatementBalanceLabel, isSummaryLabel } from './cellVocabulary';
import { forEachInTimeSlices, type TaskControl } from '../chunks';
import { FileRefusedError, type RowError } from './errors';
import { findHeaderMeanings } from './headers';
import { readNote, readTransactionRow } from './readTransactionRow';
import { createRowError, createRowReader, InvalidRowError } from './rowReader';
import type { ImportRow, Mapping, Reading, Table, TableRow } from './types';

const DATE_LIKE_START = /^\s*\d{1,4}[-/.年]\d{1,2}[-/.月]/;
const AMOUNT_LIMIT = Big(MAX_AMOUNT);
const BALANCE_LIMIT = Big(MAX_BALANCE);

/** Reads every row of table with mapping. A row is read, listed as an error, or holds no data. */
export async function readRows(
  table: Table,
  mapping: Mapping,
  control: TaskControl,
): Promise<Pick<Reading, 'rows' | 'errors'>> {
  const { columns, valueColumns } = mapping;
  const reader = createRowReader(table, mapping);
  const amountColumns = [columns.amount, columns.debit, columns.credit, ...valueColumns];
  // `Balance` names no account, whereas `Brokerage` does.
  const accountNames = table.header.map((name) =>
    valueColumns.length === 1 && findHeaderMeanings(name).some(({ language }) => language)
      ? ''
      : name,
  );
  const rows: ImportRow[] = [];
  const errors: RowError[] = [];
  let continuableRow: ImportRow | undefined;

  function collectRow(row: TableRow, readRow: () => ImportRow | null): ImportRow | undefined {
    try {
      const importRow = readRow();
      if (!importRow) return undefined;
      const limit = importRow.type === 'transaction' ? AMOUNT_LIMIT : BALANCE_LIMIT;
      if (Big(importRow.amount).abs().gt(limit)) {
        throw new InvalidRowError(createRowError(row, 'amountTooLarge', importRow.amount));
      }
      if (rows.push(importRow) > MAX_IMPORT_ROW_COUNT) throw new FileRefusedError('tooManyRows');
      return importRow;
    } catch (error) {
      if (!(error instanceof InvalidRowError)) throw error;
      errors.push(error.rowError);
      return undefined;
    }
  }

  function readValuation(row: TableRow, date: LocalDate, columnIndex: number): ImportRow | null {
    const amount = reader.readAmount(row, columnIndex);
    if (!amount) return null;
    const name = reader.readText(row, 'account') || (accountNames[columnIndex] ?? '');
    const currency = amount.currency ?? reader.readCurrency(row, 'currency');
    return {
      line: row.line,
      type: 'valuation',
      date,
      amount: (mapping.isSignFlipped ? amount.value.neg() : amount.value).toFixed(),
      account: { name, currency, kind: null },
      note: '',
      category: '',
    };
  }

  /** Passes over totals and footers, and appends a line of text to the note of the row above. */
  function readUndatedRow(row: TableRow): void {
    const dateCell = getCell(row, columns.date);
    const hasDateLikeCell = row.cells.some((cell) => DATE_LIKE_START.test(cell));
    const hasAmount = amountColumns.some((index) => /\d/.test(getCell(row, index)));
    const firstCell = row.cells.find((cell) => cell.trim() !== '')?.trim() ?? '';
    if (!/^\d/.test(dateCell) && isSummaryLabel(firstCell)) return;
    if (row.cells.some((cell) => isStatementBalanceLabel(cell.trim()))) return;
    if (!hasAmount && dateCell === '') {
      const text = readNote(reader, row, false);
      if (continuableRow && continuableRow.note.length <= MAX_NOTE_LENGTH) {
        continuableRow.note = `${continuableRow.note} ${text}`.trim();
      }
    } else if (hasAmount || hasDateLikeCell) {
      errors.push(createRowError(row, dateCell === '' ? 'missingDate' : 'invalidDate', dateCell));
      continuableRow = undefined;
    }
  }

  await forEachInTimeSlices(table.rows, control, (row) => {
    const date = reader.findDate(row);
    if (!date && !row.hasUnclosedQuote) return readUndatedRow(row);
    continuableRow = undefined;
    if (!date || row.hasUnclosedQuote) {
      errors.push(createRowError(row, 'unclosedQuote'));
    } else if (
      table.header.length > 0 &&
      row.cells.slice(table.columnCount).some((cell) => cell.trim())
    ) {
      // An unquoted delimiter has moved the cells after it to the wrong columns.
      errors.push(createRowError(row, 'extraCells'));
    } else if (mapping.content === 'valuations') {
      for (const index of valueColumns) collectRow(row, () => readValuation(row, date, index));
    } else {
      continuableRow = collectRow(row, () => readTransactionRow(reader, row, date));
    }
  });
  return { rows, errors };
}
