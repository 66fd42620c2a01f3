import {
  addToMonth,
  countDaysBetween,
  getMonth,
  getMonthEnd,
  type LocalDate,
  shiftDays,
  shiftMonths,
} from './dates';

export const HISTORY_RANGES = ['threeMonths', 'oneYear', 'fiveYears', 'all'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

const RANGE_MONTH_COUNTS = { threeMonths: 3, oneYear: 12, fiveYears: 60 };
const MAX_DAILY_SPAN_DAY_COUNT = 183;

/** The records after the end of startDate, up to the end of endDate, grouped by resolution. */
export interface HistorySpan {
  startDate: LocalDate;
  endDate: LocalDate;
  resolution: 'day' | 'month';
}

/** The day (`YYYY-MM-DD`) or month (`YYYY-MM`) that groups a span's records. */
export type Period = string;

/** Returns the span of range that ends today and starts no earlier than firstDate. */
export function getHistorySpan(
  range: HistoryRange,
  firstDate: LocalDate,
  today: LocalDate,
): HistorySpan {
  const rangeStart = range === 'all' ? firstDate : shiftMonths(today, -RANGE_MONTH_COUNTS[range]);
  const startDate = rangeStart > firstDate ? rangeStart : firstDate;
  const isDaily = countDaysBetween(startDate, today) <= MAX_DAILY_SPAN_DAY_COUNT;
  return { startDate, endDate: today, resolution: isDaily ? 'day' : 'month' };
}

export function getPeriod(date: LocalDate, { resolution }: HistorySpan): Period {
  return resolution === 'day' ? date : getMonth(date);
}

export interface PeriodEnd {
  period: Period;
  date: LocalDate;
}

/** Returns the last date of each period after startDate; the final one is endDate. */
export function listPeriodEnds(span: HistorySpan): PeriodEnd[] {
  const { startDate, endDate, resolution } = span;
  const periodEnds: PeriodEnd[] = [];
  let period = getPeriod(shiftDays(startDate, 1), span);
  let date = startDate;
  while (date < endDate) {
    date = resolution === 'day' ? period : getMonthEnd(period);
    periodEnds.push({ period, date: date < endDate ? date : endDate });
    period = resolution === 'day' ? shiftDays(period, 1) : addToMonth(period, 1);
  }
  return periodEnds;
}
