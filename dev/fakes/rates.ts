import history from '../../server/dev/rate_history.json';
import latest from '../../server/dev/rates.json';
import { getMonth, toLocalDate } from '../../src/domain/dates';
import type { RateTable } from '../../src/domain/rates';

/** The dev server's illustrative rates, dated today. */
export function getFakeRates(): RateTable {
  return { date: toLocalDate(new Date()), rates: latest.rates };
}

/** Months after the end of the dev server's file repeat its last month. */
export function getFakeRateHistory(fromYear: number): RateTable[] {
  const currentMonth = getMonth(toLocalDate(new Date()));
  const tables: RateTable[] = [];
  for (let index = Math.max(fromYear - history.firstYear, 0) * 12; ; index++) {
    const date = toLocalDate(new Date(history.firstYear, index));
    if (getMonth(date) >= currentMonth) return tables;
    const rates = Object.entries(history.monthlyRates).map(([currency, series]) => [
      currency,
      series[index] ?? series.at(-1),
    ]);
    tables.push({ date, rates: Object.fromEntries(rates) });
  }
}
