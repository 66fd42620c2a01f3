import { createSubtaskControl, type TaskControl } from '../chunks';
import { detectAmountFormat } from './detectAmountFormat';
import { type ColumnDetection, detectColumns } from './detectColumns';
import { detectDateOrder } from './detectDateOrder';
import { findHeaderLanguage } from './headers';
import { findLayout } from './layouts';
import { readRows } from './readRows';
import { isFeeSeparate, settleSigns } from './runningBalance';
import type {
  ColumnMapping,
  Mapping,
  MappingOverrides,
  MappingQuestion,
  Reading,
  Table,
} from './types';
import type { Currency } from '../currencies';
import type { Language } from '../languages';

const CURRENCY_BY_LANGUAGE: Partial<Record<Language, Currency>> = { zh: 'CNY', ja: 'JPY' };

/** Returns whether the mapping has the columns without which no row can be read. */
export function isMappingComplete({ content, columns, valueColumns }: ColumnMapping): boolean {
  const amountColumn =
    content === 'valuations'
      ? valueColumns[0]
      : (columns.amount ?? columns.debit ?? columns.credit);
  return columns.date !== undefined && amountColumn !== undefined;
}

/** Detects whatever overrides leaves open, then reads the rows. */
export async function interpretTable(
  table: Table,
  overrides: MappingOverrides = {},
  control: TaskControl = {},
): Promise<Reading> {
  const { columnMapping, isGuess, isFeeUnconfirmed }: ColumnDetection = overrides.columnMapping
    ? { columnMapping: overrides.columnMapping, isGuess: false }
    : detectColumns(table);
  const language = findHeaderLanguage(table.header);
  const layoutFormat = findLayout(table.header)?.format;
  const dateOrder = await detectDateOrder(
    table.rows,
    columnMapping.columns.date,
    { language, layoutOrder: layoutFormat?.dateOrder },
    createSubtaskControl(control, 0, 0.1),
  );
  const {
    decimalMark,
    isSignFlipped: proposedFlip,
    ...signFormat
  } = await detectAmountFormat(
    table,
    columnMapping,
    { language, layoutFormat },
    createSubtaskControl(control, 0.1, 0.25),
  );
  const unflippedMapping: Mapping = {
    ...columnMapping,
    ...signFormat,
    dateOrder: overrides.dateOrder ?? dateOrder.value,
    decimalMark: overrides.decimalMark ?? decimalMark.value,
    isSignFlipped: false,
  };
  if (
    isFeeUnconfirmed &&
    !(await isFeeSeparate(table, unflippedMapping, createSubtaskControl(control, 0.25, 0.3)))
  ) {
    unflippedMapping.columns = { ...columnMapping.columns, fee: undefined };
  }
  const { isSignFlipped, signByLine } = await settleSigns(
    table,
    unflippedMapping,
    proposedFlip,
    createSubtaskControl(control, 0.3, 0.35),
  );
  const mapping: Mapping = {
    ...unflippedMapping,
    signByLine,
    isSignFlipped: overrides.isSignFlipped ?? isSignFlipped.value,
  };

  const isComplete = isMappingComplete(mapping);
  const questions: MappingQuestion[] = [];
  if (isGuess || !isComplete) questions.push({ topic: 'columnMapping', line: 1, value: '' });
  if (!isComplete) return { mapping, questions, rows: [], errors: [] };
  const detections = { dateOrder, decimalMark, isSignFlipped };
  for (const topic of ['dateOrder', 'decimalMark', 'isSignFlipped'] as const) {
    const cell = detections[topic].ambiguousCell;
    if (cell && overrides[topic] === undefined)
      questions.push({ topic, line: cell.line, value: cell.value });
  }
  return {
    mapping,
    questions,
    likelyCurrency: CURRENCY_BY_LANGUAGE[language],
    ...(await readRows(table, mapping, createSubtaskControl(control, 0.35, 1))),
  };
}
