import Big from 'big.js';

import { type Currency, getMinorUnitDigits } from './currencies';
import { countMonthsBetween, getMonth, type LocalDate, type Month } from './dates';
import { type MinorUnits, toMajorUnits } from './money';

/** Every table is quoted against this currency; other pairs are cross rates. */
export const RATE_BASE_CURRENCY = 'USD';

export interface RateTable {
  date: LocalDate;
  /** Units of each currency for one RATE_BASE_CURRENCY. */
  rates: Record<Currency, number>;
}

/** Its quotients are rounded once to an integer, half away from zero, with no digit beyond it. */
const IntegerDivisionBig = Big();
IntegerDivisionBig.DP = 0;
IntegerDivisionBig.RM = Big.roundHalfUp;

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
  if (amount === 0) return 0;
  const dividend = toMajorUnits(amount, fromCurrency)
    .times(toRate)
    .times(10 ** getMinorUnitDigits(toCurrency));
  // Adding 0 turns -0 into 0.
  return IntegerDivisionBig(dividend).div(fromRate).toNumber() + 0;
}

/** Returns the month's table, else the nearest one. tables is in date order; a tie picks the earlier. */
export function findRateTable(tables: readonly RateTable[], month: Month): RateTable | undefined {
  const nextIndex = tables.findIndex(({ date }) => date >= month);
  const [previous, next] = [tables[nextIndex - 1], tables[nextIndex]];
  if (!previous || !next) return next ?? tables.at(-1);
  const isPreviousNearest =
    countMonthsBetween(getMonth(previous.date), month) <=
    countMonthsBetween(month, getMonth(next.date));
  return isPreviousNearest ? previous : next;
}
