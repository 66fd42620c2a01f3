import { DEFAULT_CATEGORIES } from '../../categories';
import type { Frequency } from '../../records';
import type { Environment } from '../environment';
import type { TimeUnit } from '../grammar/types';
import { getMeaning, isContentWord, isNumeral, type Reading, type Word } from '../words';
import { readRelativeDate, shiftDate } from './relativeDates';

const TIME_UNITS: Record<Frequency, TimeUnit> = {
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};
const { housing, utilities, subscriptions, insurance, salary } = DEFAULT_CATEGORIES;
const FIXED_COST_CATEGORY_IDS = new Set([
  housing.id,
  utilities.id,
  subscriptions.id,
  insurance.id,
  salary.id,
]);

/** Reads "every month", "weekly" or the "every" of "every Friday". */
export function readRecurrence(
  words: readonly Word[],
  index: number,
  environment: Environment,
): Reading<Partial<Word>> | undefined {
  const { frequency, article } = getMeaning(words, index);
  if (!frequency) return undefined;
  const next = getMeaning(words, index + 1);
  // "a week" is a recurrence by itself, and a date before "ago".
  if (next.agoSuffix) {
    const date = shiftDate(environment.context.today, TIME_UNITS[frequency], -1);
    return { value: { date }, endIndex: index + 2 };
  }
  if (article && next.weekday === undefined) return undefined;
  if (!environment.syntax.hasLeadingDates && describesItem(words, index)) return undefined;
  // "每周五" is one word that also names the weekday.
  const date = readRelativeDate(words, index, environment)?.value;
  return { value: { frequency, date }, endIndex: index + 1 };
}

/** "parking for a week", "3 times a month" and "weekly groceries" are single purchases. */
function describesItem(words: readonly Word[], index: number): boolean {
  const previous = getMeaning(words, index - 1);
  if (previous.counter) return true;
  if (words[index]?.tokens.length !== 1)
    return (previous.purpose && getMeaning(words, index).duration) ?? false;
  const noun = words[index + 1];
  const isAdjective =
    isContentWord(noun) &&
    !isNumeral(noun) &&
    !noun?.meaning.currencies &&
    noun?.meaning.weekday === undefined &&
    !isNumeral(words[index - 1]) &&
    !previous.currencies;
  return isAdjective && !FIXED_COST_CATEGORY_IDS.has(noun?.term?.categoryId ?? '');
}
