import type { LocalDate } from '../../dates';
import type { Environment } from '../environment';
import { getMeaning, mergeWords, NO_MEANING, type Reading, type Word } from '../words';
import { readCalendarDate } from './calendarDates';
import { readRelativeDate } from './relativeDates';

const MAX_PREFIX_COUNT = 2;

/** Merges each date and each recurrence with the small words around it. */
export function recognizeDates(words: readonly Word[], environment: Environment): Word[] {
  return mergeWords(words, (index, word) => {
    if (word.meaning === NO_MEANING && word.script !== 'digits') return undefined;
    const { frequency } = word.meaning;
    if (frequency) return readRecurrence(words, index, environment);
    const date = readDate(words, index, environment);
    return date && { value: { date: date.value }, endIndex: date.endIndex };
  });
}

/** In "every Friday", the recurrence is "every" alone, which leaves the weekday as the date. */
function readRecurrence(
  words: readonly Word[],
  index: number,
  { syntax }: Environment,
): Reading<Partial<Word>> | undefined {
  const { frequency, article, weekday } = getMeaning(words, index);
  if (article && getMeaning(words, index + 1).weekday === undefined) return undefined;
  // "twice a month" and "3 times a week" are not one entry a period.
  if (getMeaning(words, index - 1).counter && !syntax.hasLeadingDates) return undefined;
  return weekday === undefined ? { value: { frequency }, endIndex: index + 1 } : undefined;
}

export function readDate(
  words: readonly Word[],
  startIndex: number,
  environment: Environment,
): Reading<LocalDate> | undefined {
  for (let index = startIndex; index <= startIndex + MAX_PREFIX_COUNT; index++) {
    const date = readBareDate(words, index, environment);
    if (date)
      return { value: date.value, endIndex: skipSuffixes(words, date.endIndex, environment) };
    const { datePrefix, dayPrefix } = getMeaning(words, index);
    if (!datePrefix && !dayPrefix) break;
  }
  return undefined;
}

function readBareDate(
  words: readonly Word[],
  index: number,
  environment: Environment,
): Reading<LocalDate> | undefined {
  const relativeDate = readRelativeDate(words, index, environment);
  if (!relativeDate) return readCalendarDate(words, index, environment);
  // In "Friday Jan 8", the calendar date is the more exact.
  const isWeekday = getMeaning(words, index).weekday !== undefined;
  return (isWeekday && readCalendarDate(words, relativeDate.endIndex, environment)) || relativeDate;
}

function skipSuffixes(words: readonly Word[], index: number, { syntax }: Environment): number {
  const endIndex = getMeaning(words, index).timeOfDay ? index + 1 : index;
  const hasParticle = syntax.hasLeadingDates && getMeaning(words, endIndex).dateJoiner;
  return hasParticle ? endIndex + 1 : endIndex;
}
