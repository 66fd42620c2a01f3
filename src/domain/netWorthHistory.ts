import {
  type AccountActivity,
  type AccountPoint,
  calculateAccountPoints,
  type HistoryPoint,
} from './accountHistory';
import type { Currency } from './currencies';
import { getMonth } from './dates';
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

/** Converts each point at its month's table, else at the nearest one that has both currencies. */
function convertPoints(
  points: AccountPoint[],
  currency: Currency,
  baseCurrency: Currency,
  rateTables: readonly RateTable[],
): AccountPoint[] {
  if (currency === baseCurrency) return points;
  const tables = rateTables.filter((table) => isConvertible(currency, baseCurrency, table));
  const currentMonth = getMonth(points.at(-1)?.date ?? '');
  return points.map(({ date, value, saved, market, other }) => {
    const month = getMonth(date);
    // The live net worth uses the latest table, even one that is dated next month.
    const table = month === currentMonth ? tables.at(-1) : findRateTable(tables, month);
    const convertToBase = (amount: MinorUnits): MinorUnits =>
      convertAmount(amount, currency, baseCurrency, table) ?? 0;
    return {
      date,
      value: convertToBase(value),
      saved: convertToBase(saved),
      market: convertToBase(market),
      other: convertToBase(other),
    };
  });
}

/** Every account of activities must be convertible to baseCurrency at the last of rateTables. */
export function calculateNetWorthHistory(
  activities: readonly AccountActivity[],
  span: HistorySpan,
  baseCurrency: Currency,
  rateTables: readonly RateTable[],
): NetWorthHistory {
  const periodEnds = listPeriodEnds(span);
  const pointsByAccount = activities.map((activity) => {
    const accountPoints = calculateAccountPoints(activity, span.startDate, periodEnds);
    return convertPoints(accountPoints, activity.account.currency, baseCurrency, rateTables);
  });

  const change = { saved: 0, market: 0, currency: 0, other: 0 };
  const dates = [span.startDate, ...periodEnds.map(({ date }) => date)];
  const points = dates.map((date) => ({ date, value: 0 }));
  for (const accountPoints of pointsByAccount) {
    accountPoints.forEach(({ value, saved, market, other }, index) => {
      const point = points[index];
      if (point) point.value += value;
      change.saved += saved;
      change.market += market;
      change.other += other;
    });
  }
  // What remains is rate movement, the spread of transfers between currencies, and rounding.
  change.currency = calculateChange(points) - change.saved - change.market - change.other;
  return { points, change };
}
