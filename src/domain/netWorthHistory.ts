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
  const values: MinorUnits[] = [];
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
    const convertToBase = (amount: MinorUnits, table: RateTable | undefined): MinorUnits =>
      convertAmount(amount, currency, baseCurrency, table) ?? 0;
    calculateAccountPoints(activity, span, periodEnds).forEach((point, index) => {
      const table =
        tables.length > 0 ? findPointRateTable(tables, point.date, span.endDate) : undefined;
      values[index] = (values[index] ?? 0) + convertToBase(point.value, table);
      saved += convertToBase(point.saved, table);
      market += convertToBase(point.market, table);
      other += convertToBase(point.other, table);
    });
  }

  const points = [span.startDate, ...periodEnds].map((date, index) => ({
    date,
    value: values[index] ?? 0,
  }));
  // What remains is rate movement, the spread of transfers between currencies, and rounding.
  const currency = calculateChange(points) - saved - market - other;
  return { points, change: { saved, market, currency, other } };
}
