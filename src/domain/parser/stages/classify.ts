import type { CategoryType } from '../../records';
import { hasWordClass, type Word } from '../words';

export interface Direction {
  /** What the verbs say. undefined leaves the type to the category. */
  type: CategoryType | undefined;
  /** The category that the verbs imply. */
  impliedCategory?: 'refund' | 'salary';
}

/** Reads from an item's verbs whether money came in or went out. */
export function classifyDirection(words: readonly Word[]): Direction {
  const receives = hasWordClass(words, 'receiveVerb');
  const isCharge = hasWordClass(words, 'chargeNoun') && !hasWordClass(words, 'payVerb');
  const isIncome = words.some(
    ({ meaning }) => meaning.incomeVerb && !(isCharge && meaning.receiptVerb),
  );
  const isRefund =
    hasWordClass(words, 'refundVerb') ||
    ((receives || isIncome) && hasWordClass(words, 'refundParticle'));
  if (isRefund) return { type: 'income', impliedCategory: 'refund' };
  if (hasWordClass(words, 'wageVerb')) return { type: 'income', impliedCategory: 'salary' };
  if (isIncome || hasPlusSign(words) || (receives && receivesAmount(words)))
    return { type: 'income' };
  return { type: hasWordClass(words, 'spendVerb') ? 'expense' : undefined };
}

/** "+500" at the start of a phrase. Later in a phrase, the sign is a conjunction. */
function hasPlusSign(words: readonly Word[]): boolean {
  const index = words.findIndex(({ amount }) => amount);
  const sign = words[index - 1];
  const startsPhrase = words[0]?.start === 0;
  return (
    startsPhrase && sign?.text === '+' && sign.hasSpaceBefore && sign.end === words[index]?.start
  );
}

/** Tells "got 50 from grandma" from "got a sandwich for 9" and "got a $9 sandwich". */
function receivesAmount(words: readonly Word[]): boolean {
  const verbIndex = words.findIndex(({ meaning }) => meaning.receiveVerb);
  const next = words[verbIndex + 2];
  return (
    words[verbIndex + 1]?.amount !== undefined &&
    (!next?.term || next.term.type === 'income') &&
    !next?.meaning.dateJoiner
  );
}
