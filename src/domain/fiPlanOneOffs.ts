import type { Currency } from './currencies';
import { getMonth } from './dates';
import { convertAmount, findRateTable, type RateTable } from './rates';
import { type Transaction, TRANSACTION_TYPES } from './records';

/** How many transactions of each type the plan offers to leave out. */
export const ONE_OFF_CANDIDATE_LIMIT = 6;

/** Returns the largest of each type by value in currency. A transaction with no rate ranks last. */
export function selectLargestTransactions(
  transactions: readonly Transaction[],
  currency: Currency,
  rateTables: readonly RateTable[],
): Transaction[] {
  const convertTransaction = (transaction: Transaction): number => {
    const table = findRateTable(rateTables, getMonth(transaction.date));
    return convertAmount(transaction.amount, transaction.currency, currency, table) ?? 0;
  };
  return TRANSACTION_TYPES.flatMap((type) =>
    transactions
      .filter((transaction) => transaction.type === type)
      .sort((left, right) => convertTransaction(right) - convertTransaction(left))
      .slice(0, ONE_OFF_CANDIDATE_LIMIT),
  );
}
