import { createDayIndex } from './dayIndex';
import type { ExistingPosting, PlannedTransaction } from './types';
import { forEachInTimeSlices, type TaskControl } from '../../chunks';

export const MAX_MATCH_DAY_DISTANCE = 3;

/**
 * Sets match on each transaction that has a posting of the same account and amount nearby, nearest
 * first. An earlier import carries the bank's own date, so it matches only on the same day.
 */
export async function matchTransactions(
  transactions: readonly PlannedTransaction[],
  postings: readonly ExistingPosting[],
  control: TaskControl,
): Promise<void> {
  if (postings.length === 0) return;
  const storedIds = new Set(transactions.filter(({ isStored }) => isStored).map(({ id }) => id));
  const index = createDayIndex<ExistingPosting>();
  await forEachInTimeSlices(postings, control, (posting) => {
    if (storedIds.has(posting.transactionId)) return;
    index.add(`${posting.accountId} ${posting.amount}`, posting.date, posting);
  });

  for (let dayDistance = 0; dayDistance <= MAX_MATCH_DAY_DISTANCE; dayDistance += 1) {
    const unmatched = transactions.filter(({ isStored, match }) => !isStored && !match);
    await forEachInTimeSlices(unmatched, control, (transaction) => {
      const { type, amount, accountId, toAccountId, date } = transaction;
      transaction.match = index.take(
        `${accountId} ${type === 'income' ? amount : -amount}`,
        date,
        dayDistance,
        ({ source, counterpartAccountId }) =>
          (dayDistance === 0 || source !== 'import') &&
          (toAccountId === null || toAccountId === counterpartAccountId),
      );
    });
  }
}
