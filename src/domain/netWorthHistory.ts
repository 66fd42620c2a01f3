import { type AccountActivity, calculateAccountPoints, type HistoryPoint } from './accountHistory';
import type { Currency } from './currencies';
import { getMonth, type LocalDate } from './dates';
import { type HistorySpan, listPeriodEnds } from './historySpan';
import type { MinorUnits } from './money';
import { convertAmount, findRateTable, type RateTable } from './rates';

export const CHANGE_PARTS = ['saved', 'market', 'currency', 'other'] as const;
export type ChangePart = (typeof CHANGE_PARTS)[number];

export interface NetWorthHistory {
  /** Oldest first, and never empty. */
  points: HistoryPoint[];
  /** Adds up to the last point less the first. */
  change: Record<ChangePart, MinorUnits>;
}

export function isConvertible(
  fromCurrency: Currency,
  toCurrency: Currency,
  table: RateTable | undefined,
): boolean {
  return convertAmount(0, fromCurrency, toCurrency, table) !== null;
}

/** Returns the last value less the first. */
export function calculateChange(points: readonly HistoryPoint[]): MinorUnits {
  return (points.at(-1)?.value ?? 0) - (points[0]?.value ?? 0);
}

/** The current month uses the latest table, as the live net worth does, even one dated next month. */
function findPointRateTable(
  tables: readonly RateTable[],
  date: LocalDate,
  today: LocalDate,
): RateTable | undefined {
  const month = getMonth(date);
  return month === getMonth(today) ? tables.at(-1) : findRateTable(tables, month);
}

/** Every account of activities must be convertible to baseCurrency at the last of rateTables. */
export function calculateNetWorthHistory(
  activities: readonly AccountActivity[],
  span: HistorySpan,
  baseCurrency: Currency,
  rateTables: readonly RateTable[],
): NetWorthHistory {
  const periodEnds = listPeriodEnds(span);
  const totalByDate = new Map([span.startDate, ...periodEnds].map((date) => [date, 0]));
  let saved = 0;
  let market = 0;
  let other = 0;

  for (const activity of activities) {
    const { currency } = activity.account;
    // A month whose table lacks the currency takes the nearest table that has it.
    const tables =
      currency === baseCurrency
        ? []
        : rateTables.filter((table) => isConvertible(currency, baseCurrency, table));
    for (const point of calculateAccountPoints(activity, span, periodEnds)) {
      const table = findPointRateTable(tables, point.date, span.endDate);
      const convertToBase = (amount: MinorUnits): MinorUnits =>
        convertAmount(amount, currency, baseCurrency, table) ?? 0;
      totalByDate.set(point.date, (totalByDate.get(point.date) ?? 0) + convertToBase(point.value));
      saved += convertToBase(point.saved);
      market += convertToBase(point.market);
      other += convertToBase(point.other);
    }
  }

  const points = Array.from(totalByDate, ([date, value]) => ({ date, value }));
  // What remains is rate movement, the spread of transfers between currencies, and rounding.
  const currency = calculateChange(points) - saved - market - other;
  return { points, change: { saved, market, currency, other } };
}
