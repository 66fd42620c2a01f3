import { DEFAULT_CATEGORIES } from '../../categories';
import type { CategoryType } from '../../records';
import { getMeaning, hasWordClass, isContentWord, type Word } from '../words';
import type { Item } from './segment';

export interface Direction {
  /** What the verbs say. undefined leaves the type to the category. */
  type?: CategoryType;
  /** The category that the verbs imply. */
  impliedCategory?: 'refund' | 'salary';
  /** Weak evidence, which counts only when no category matches. */
  suggestsIncome?: boolean;
}

/** Reads from an item's verbs whether money came in or went out. */
export function classifyDirection({ words, followsIncomeVerb }: Item): Direction {
  const hasIncomeVerb = statesIncome(words);
  const receives = hasIncomeVerb || hasWordClass(words, 'receiveVerb');
  if (hasWordClass(words, 'refundVerb') || (receives && hasWordClass(words, 'refundParticle'))) {
    return { type: 'income', impliedCategory: 'refund' };
  }
  if (hasWordClass(words, 'wageVerb')) return { type: 'income', impliedCategory: 'salary' };

  const amountIndex = words.findIndex(({ amount }) => amount);
  if (hasIncomeVerb || hasPlusSign(words, amountIndex) || receivesAmount(words, amountIndex)) {
    return { type: 'income' };
  }
  if (hasWordClass(words, 'spendVerb')) return { type: 'expense' };
  const giverIndex = words.findIndex((_, index) => introducesGiver(words, index));
  const isGift = words[giverIndex - 1]?.term?.categoryId === DEFAULT_CATEGORIES.gifts.id;
  if (isGift) return { type: 'income' };
  return { suggestsIncome: followsIncomeVerb || giverIndex >= 0 };
}

/** "50 FROM grandma" and "virement DE Paul", but not "50 de propina" or "gift from Amazon" */
function introducesGiver(words: readonly Word[], index: number): boolean {
  const { source, purpose } = getMeaning(words, index);
  const next = words[index + 1];
  if (!source || next?.term?.source === 'merchant') return false;
  return !purpose || (getMeaning(words, index - 1).transferVerb === true && isContentWord(next));
}

/** "Received a parking ticket" is no income. */
function statesIncome(words: readonly Word[]): boolean {
  const namesCharge = words.some(
    ({ meaning, term }) =>
      meaning.chargeNoun ?? term?.categoryId === DEFAULT_CATEGORIES.utilities.id,
  );
  const isCharge = namesCharge && !hasWordClass(words, 'payVerb');
  return words.some(({ meaning }) => meaning.incomeVerb && !(isCharge && meaning.receiptVerb));
}

/** The sign of "+500". In "lunch 12 +3 tip", it starts a later item and is a conjunction. */
function hasPlusSign(words: readonly Word[], amountIndex: number): boolean {
  const sign = words[amountIndex - 1];
  if (sign?.text !== '+' || (amountIndex === 1 && sign.start > 0)) return false;
  return sign.hasSpaceBefore && sign.end === words[amountIndex]?.start;
}

/** Tells "got 50 from grandma" from "got a sandwich for 9" and "got $20 of gas". */
function receivesAmount(words: readonly Word[], amountIndex: number): boolean {
  const next = words[amountIndex + 1];
  const namesPurchase = next?.term?.type === 'expense' || next?.meaning.dateJoiner;
  return getMeaning(words, amountIndex - 1).receiveVerb === true && !namesPurchase;
}
