import { createDayIndex, type DayIndex } from './dayIndex';
import { deriveFirstRowId } from './deriveId';
import { getPlaceholderAccountId } from './resolveAccounts';
import { hasTransferPayee, MAX_TRANSFER_DAY_DISTANCE } from './transferHints';
import type { ExistingPosting, PlanContext, PlannedSide, PlannedTransaction } from './types';
import { isFallbackCategory } from '../../categories';
import { forEachInTimeSlices, type TaskControl } from '../../chunks';

const MAX_LOGGED_DAY_DISTANCE = 3;

export interface FoundPostings {
  /** The posting that records a side already. */
  postingBySide: Map<PlannedSide, ExistingPosting>;
  /** The posting in another account that forms a transfer with a one-sided transaction. */
  partnerByTransaction: Map<PlannedTransaction, ExistingPosting>;
}

type PostingPredicate = (posting: ExistingPosting) => boolean;

/** Returns whether posting is income, an expense or a transfer with the placeholder account. */
export function isOneSided({ counterpartAccountId, currency }: ExistingPosting): boolean {
  return counterpartAccountId === '' || counterpartAccountId === getPlaceholderAccountId(currency);
}

/** A transfer has the id and date of one row, so its other posting may be days off the bank's. */
function hasOtherRowDate(posting: ExistingPosting): boolean {
  const { transactionId, accountId, date, amount, note, source } = posting;
  return (
    source === 'import' &&
    !isOneSided(posting) &&
    transactionId !== deriveFirstRowId('transaction', accountId, date, amount, note)
  );
}

function isMarkedPosting({ counterpartAccountId, note }: ExistingPosting): boolean {
  return counterpartAccountId !== '' || hasTransferPayee(note);
}

/** Returns whether posting has the category that a row with no category would get. */
function isUncategorizedPosting(
  { categoryId, note, amount }: ExistingPosting,
  categorizeNote: PlanContext['categorizeNote'],
): boolean {
  const type = amount < 0 ? 'expense' : 'income';
  return isFallbackCategory(categoryId) || categoryId === categorizeNote(note, type);
}

/** Assigns each posting to at most one side: by row id, then by amount, nearest date first. */
export async function findPostings(
  transactions: readonly PlannedTransaction[],
  postings: readonly ExistingPosting[],
  categorizeNote: PlanContext['categorizeNote'],
  control: TaskControl,
): Promise<FoundPostings> {
  const postingBySide = new Map<PlannedSide, ExistingPosting>();
  const partnerByTransaction = new Map<PlannedTransaction, ExistingPosting>();
  const sidesByStoredId = new Map<string | undefined, PlannedSide[]>();
  await forEachInTimeSlices(transactions, control, ({ sides }) => {
    for (const { isStored, rowId } of sides) if (isStored) sidesByStoredId.set(rowId, sides);
  });

  const postingsByAccount = createDayIndex<ExistingPosting>();
  const partnersByCurrency = createDayIndex<ExistingPosting>();
  await forEachInTimeSlices(postings, control, (posting) => {
    const { transactionId, accountId, currency, amount, date, source } = posting;
    const side = sidesByStoredId.get(transactionId)?.find((own) => own.accountId === accountId);
    if (side) {
      postingBySide.set(side, posting);
      return;
    }
    postingsByAccount.add(`${accountId} ${amount}`, date, posting);
    if (source === 'import' && isOneSided(posting))
      partnersByCurrency.add(`${currency} ${amount}`, date, posting);
  });

  const takenPostings = new Set<ExistingPosting>();
  function takePosting(
    index: DayIndex<ExistingPosting>,
    ...[key, date, dayDistance, isAccepted]: Parameters<DayIndex<ExistingPosting>['take']>
  ): ExistingPosting | undefined {
    const posting = index.take(
      key,
      date,
      dayDistance,
      (candidate) => !takenPostings.has(candidate) && isAccepted(candidate),
    );
    if (posting) takenPostings.add(posting);
    return posting;
  }

  /** A transfer with a third account fits only if the file has its other row, paired otherwise. */
  function fitsOtherSide(posting: ExistingPosting, otherSide: PlannedSide): boolean {
    return (
      posting.counterpartAccountId === otherSide.accountId ||
      isOneSided(posting) ||
      sidesByStoredId.has(posting.transactionId)
    );
  }

  function matchSides(
    { sides }: PlannedTransaction,
    dayDistance: number,
    isAccepted: PostingPredicate,
  ): void {
    for (const side of sides) {
      if (side.isStored || postingBySide.has(side)) continue;
      const otherSide = sides.find((candidate) => candidate !== side);
      const posting = takePosting(
        postingsByAccount,
        `${side.accountId} ${side.amount}`,
        side.date,
        dayDistance,
        (candidate) => (!otherSide || fitsOtherSide(candidate, otherSide)) && isAccepted(candidate),
      );
      if (posting) postingBySide.set(side, posting);
    }
  }

  function findPartner(
    transaction: PlannedTransaction,
    dayDistance: number,
    isAccepted: PostingPredicate,
  ): void {
    const [side, otherSide] = transaction.sides;
    if (otherSide || postingBySide.has(side)) return;
    const partner = takePosting(
      partnersByCurrency,
      `${side.currency} ${-side.amount}`,
      side.date,
      dayDistance,
      (candidate) => candidate.accountId !== side.accountId && isAccepted(candidate),
    );
    if (partner) partnerByTransaction.set(transaction, partner);
  }

  async function searchNearestFirst(
    candidates: readonly PlannedTransaction[],
    maxDayDistance: number,
    search: (transaction: PlannedTransaction, dayDistance: number) => void,
  ): Promise<void> {
    for (let dayDistance = 0; dayDistance <= maxDayDistance; dayDistance += 1) {
      await forEachInTimeSlices(candidates, control, (transaction) => {
        if (!partnerByTransaction.has(transaction)) search(transaction, dayDistance);
      });
    }
  }

  const unstored = transactions.filter(({ isStored }) => !isStored);
  // An earlier import carries the bank's own date, so it matches only on the same day.
  await searchNearestFirst(unstored, MAX_LOGGED_DAY_DISTANCE, (transaction, dayDistance) =>
    matchSides(transaction, dayDistance, ({ source }) => dayDistance === 0 || source !== 'import'),
  );

  const pairable = unstored.filter(({ transferHint }) => transferHint !== 'none');
  await searchNearestFirst(pairable, MAX_TRANSFER_DAY_DISTANCE, (transaction, dayDistance) => {
    matchSides(transaction, dayDistance, hasOtherRowDate);
    if (transaction.transferHint === 'marked')
      findPartner(transaction, dayDistance, isMarkedPosting);
  });
  // A pair with one marked side is less certain than one with two, so it is searched last.
  await searchNearestFirst(pairable, MAX_TRANSFER_DAY_DISTANCE, (transaction, dayDistance) =>
    findPartner(transaction, dayDistance, (posting) =>
      transaction.transferHint === 'marked'
        ? isUncategorizedPosting(posting, categorizeNote)
        : isMarkedPosting(posting),
    ),
  );
  return { postingBySide, partnerByTransaction };
}
