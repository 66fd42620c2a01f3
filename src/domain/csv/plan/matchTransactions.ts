import { findPostings, type FoundPostings, isOneSided } from './findPostings';
import { buildTransferFields } from './transferFields';
import type { ExistingPosting, PlanContext, PlannedTransaction } from './types';
import { forEachInTimeSlices, type TaskControl } from '../../chunks';

/** Returns the fields of transaction that change, given what the ledger has of its sides. */
function reconcileTransaction(
  transaction: PlannedTransaction,
  { postingBySide, partnerByTransaction }: FoundPostings,
): Partial<PlannedTransaction> {
  const { sides } = transaction;
  const partner = partnerByTransaction.get(transaction);
  if (partner) {
    const completion = { transactionId: partner.transactionId, addedSide: sides[0] };
    return { ...buildTransferFields(sides[0], partner), completion };
  }

  const storedSide = sides.find(({ isStored }) => isStored);
  const existingSide = storedSide ?? sides.find((side) => postingBySide.has(side));
  if (!existingSide) return {};
  const posting = postingBySide.get(existingSide);
  const match = storedSide ? undefined : posting;
  const addedSide = sides.find((side) => side !== existingSide && !postingBySide.has(side));
  if (!addedSide || addedSide.accountId === posting?.counterpartAccountId)
    return { isStored: storedSide !== undefined, match };
  if (posting?.amount === existingSide.amount && isOneSided(posting))
    return { match, completion: { transactionId: posting.transactionId, addedSide } };

  // The stored side was edited, or belongs to a transfer with a third account.
  const { rowId = transaction.id, date } = addedSide;
  return { ...buildTransferFields(addedSide), id: rowId, date, sides: [addedSide] };
}

/** Sets match or completion on each transaction of which postings record a side. */
export async function matchTransactions(
  transactions: readonly PlannedTransaction[],
  postings: readonly ExistingPosting[],
  categorizeNote: PlanContext['categorizeNote'],
  control: TaskControl,
): Promise<void> {
  const found = await findPostings(transactions, postings, categorizeNote, control);
  await forEachInTimeSlices(transactions, control, (transaction) => {
    if (!transaction.isStored) Object.assign(transaction, reconcileTransaction(transaction, found));
  });
}
