import type { Currency } from './currencies';
import { countMonthsBetween, getMonth, type LocalDate, type Month } from './dates';
import { type MinorUnits, toMajorUnits, toMinorUnits } from './money';

/** Every table is quoted against this currency; other pairs are cross rates. */
export const RATE_BASE_CURRENCY = 'USD';

export interface RateTable {
  date: LocalDate;
  /** Units of each currency for one RATE_BASE_CURRENCY. */
  rates: Record<Currency, number>;
}

function getRate(currency: Currency, table: RateTable | undefined): number | undefined {
  return currency === RATE_BASE_CURRENCY ? 1 : table?.rates[currency];
}

/** Returns null when table lacks a rate for either currency. */
export function convertAmount(
  amount: MinorUnits,
  fromCurrency: Currency,
  toCurrency: Currency,
  table: RateTable | undefined,
): MinorUnits | null {
  if (fromCurrency === toCurrency) return amount;
  const fromRate = getRate(fromCurrency, table);
  const toRate = getRate(toCurrency, table);
  if (!fromRate || !toRate) return null;
  return toMinorUnits(toMajorUnits(amount, fromCurrency).times(toRate).div(fromRate), toCurrency);
}

/** Returns the month's table, else the nearest one. tables is in date order; a tie picks the earlier. */
export function findRateTable(tables: readonly RateTable[], month: Month): RateTable | undefined {
  let nearestTable: RateTable | undefined;
  let nearestDistance = Infinity;
  for (const table of tables) {
    const distance = Math.abs(countMonthsBetween(month, getMonth(table.date)));
    if (distance >= nearestDistance) break;
    nearestTable = table;
    nearestDistance = distance;
  }
  return nearestTable;
}
