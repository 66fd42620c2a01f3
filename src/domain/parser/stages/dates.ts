import type { Environment } from '../environment';
import { getMeaning, mergeWords, NO_MEANING, type Word } from '../words';
import { readCalendarDate } from './calendarDates';
import type { DateReading } from './dateParts';
import { readRecurrence } from './recurrence';
import { readRelativeDate } from './relativeDates';

const MAX_PREFIX_COUNT = 2;
const DATE_SEPARATOR = /[./-]/;

/** Merges each date and each recurrence with the small words around it. */
export function recognizeDates(words: readonly Word[], environment: Environment): readonly Word[] {
  if (!words.some(signalsDate)) return words;
  return mergeWords(words, (index, word) => {
    if (word.meaning === NO_MEANING && word.script !== 'digits') return undefined;
    if (word.meaning.frequency) return readRecurrence(words, index, environment);
    const date = readDate(words, index, environment);
    return date && { value: { date: date.value }, endIndex: date.endIndex };
  });
}

/** Every date has such a word, and most phrases have none. */
function signalsDate({ meaning, script, text }: Word): boolean {
  if (script === 'digits') return DATE_SEPARATOR.test(text);
  if (meaning.holiday) return true;
  const { relativeDay, weekday, month, timeUnit, frequency, dayPrefix, daySuffix } = meaning;
  return (
    (relativeDay ?? weekday ?? month ?? timeUnit ?? frequency ?? dayPrefix ?? daySuffix) !==
    undefined
  );
}

function readDate(
  words: readonly Word[],
  startIndex: number,
  environment: Environment,
): DateReading {
  for (let index = startIndex; index <= startIndex + MAX_PREFIX_COUNT; index++) {
    const date = readBareDate(words, index, environment);
    if (date) return { ...date, endIndex: skipSuffixes(words, date.endIndex, environment) };
    const { datePrefix, dayPrefix } = getMeaning(words, index);
    if (!datePrefix && !dayPrefix) break;
  }
  return undefined;
}

export function readBareDate(
  words: readonly Word[],
  index: number,
  environment: Environment,
): DateReading {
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
