import { countDaysBetween, type LocalDate } from '../dates';
import type { Language } from '../languages';
import { getCell } from './cells';
import { forEachInTimeSlices, type TaskControl } from '../chunks';
import { cleanDateCell, parseDate } from './dateCells';
import { DATE_ORDERS, type DateOrder, type TableRow } from './types';

export interface Detection<Value> {
  value: Value;
  /** A cell that can be read in two ways, when the file does not settle value. */
  ambiguousCell?: { line: number; value: string };
}

interface OrderEvidence {
  order: DateOrder;
  /** The reading of each distinct cell. */
  dates: (LocalDate | null)[];
  validCount: number;
  dayCount: number;
}

/** English has no entry: its banks use both orders. */
const ORDER_BY_LANGUAGE: Partial<Record<Language, DateOrder>> = {
  es: 'dayFirst',
  de: 'dayFirst',
  fr: 'dayFirst',
  pt: 'dayFirst',
  zh: 'yearFirst',
  ja: 'yearFirst',
};

function collectEvidence(texts: string[], order: DateOrder): OrderEvidence {
  const dates = texts.map((text) => parseDate(text, order));
  const validDates = dates.filter((date) => date !== null).sort();
  const [firstDate, lastDate] = [validDates[0], validDates.at(-1)];
  const dayCount = firstDate && lastDate ? countDaysBetween(firstDate, lastDate) : 0;
  return { order, dates, validCount: validDates.length, dayCount };
}

/** Decides the order from every cell of the column, then from the layout or header language. */
export async function detectDateOrder(
  rows: readonly TableRow[],
  columnIndex: number | undefined,
  hints: { layoutOrder?: DateOrder; language: Language },
  control: TaskControl,
): Promise<Detection<DateOrder>> {
  const rowByText = new Map<string, TableRow>();
  await forEachInTimeSlices(rows, control, (row) => {
    const text = cleanDateCell(getCell(row, columnIndex));
    if (/^\d{1,2}\D+\d|^\d{6,8}$/.test(text) && !rowByText.has(text)) rowByText.set(text, row);
  });
  const texts = [...rowByText.keys()];
  if (texts.length === 0) return { value: 'yearFirst' };

  const isDotted = texts.every((text) => /^\d{1,2}\./.test(text));
  const usualOrder =
    hints.layoutOrder ?? ORDER_BY_LANGUAGE[hints.language] ?? (isDotted ? 'dayFirst' : undefined);
  // The order that reads the most cells, then the usual one, then the one with the shortest period.
  const [best, ...others] = DATE_ORDERS.map((order) => collectEvidence(texts, order)).sort(
    (first, second) =>
      second.validCount - first.validCount ||
      Number(second.order === usualOrder) - Number(first.order === usualOrder) ||
      Number(first.order === 'yearFirst') - Number(second.order === 'yearFirst') ||
      first.dayCount - second.dayCount,
  ) as [OrderEvidence, ...OrderEvidence[]];

  const rivals = others.filter((other) => {
    // `15/01/24` also reads as 2015-01-24, which counts only if it makes the period shorter.
    if (other.order === 'yearFirst' && other.dayCount >= best.dayCount) return false;
    if (other.validCount === best.validCount) return best.order !== usualOrder;
    return (
      other.order !== 'yearFirst' && other.dates.some((date, index) => date && !best.dates[index])
    );
  });
  const ambiguousText = texts.find((_, index) =>
    rivals.some(
      ({ dates }) => dates[index] && best.dates[index] && dates[index] !== best.dates[index],
    ),
  );
  const row = rowByText.get(ambiguousText ?? '');
  return {
    value: best.order,
    ambiguousCell: row && { line: row.line, value: getCell(row, columnIndex) },
  };
}
