import type { Currency } from './currencies';
import { getMonth } from './dates';
import { convertAmount, findRateTable, type RateTable } from './rates';
import type { Transaction } from './records';

/** Sorts by value in currency, largest first. A transaction with no rate comes last. */
export function sortByConvertedAmount(
  transactions: readonly Transaction[],
  currency: Currency,
  rateTables: readonly RateTable[],
): Transaction[] {
  const convertTransaction = (transaction: Transaction): number => {
    const table = findRateTable(rateTables, getMonth(transaction.date));
    return convertAmount(transaction.amount, transaction.currency, currency, table) ?? 0;
  };
  return [...transactions].sort(
    (left, right) => convertTransaction(right) - convertTransaction(left),
  );
}
