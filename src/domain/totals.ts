import type { Currency } from './currencies';
import type { Month } from './dates';
import type { MinorUnits } from './money';
import { convertAmount, findRateTable, type RateTable } from './rates';
import type { TransactionType } from './records';

interface MonthAmount {
  month: Month;
  type: TransactionType;
  currency: Currency;
  amount: MinorUnits;
}

export interface ConvertedTotals extends Record<TransactionType, MinorUnits> {
  /** Currencies whose amounts are left out because they have no rate. */
  missingCurrencies: Currency[];
}

/** Sums amounts by type in baseCurrency, each at the rate table of its own month. */
export function convertTotals(
  amounts: readonly MonthAmount[],
  baseCurrency: Currency,
  rateTables: readonly RateTable[],
): ConvertedTotals {
  const totals = { income: 0, expense: 0, transfer: 0 };
  const missingCurrencies = new Set<Currency>();
  for (const { month, type, currency, amount } of amounts) {
    const table = currency === baseCurrency ? undefined : findRateTable(rateTables, month);
    const convertedAmount = convertAmount(amount, currency, baseCurrency, table);
    if (convertedAmount === null) missingCurrencies.add(currency);
    else totals[type] += convertedAmount;
  }
  return { ...totals, missingCurrencies: [...missingCurrencies] };
}
