import {
  addToMonth,
  createLocalDate,
  getMonth,
  getYear,
  isLocalDate,
  type LocalDate,
} from '../../dates';
import type { Environment } from '../environment';
import { getMeaning, isContentWord, type Word } from '../words';
import {
  createDateInMonth,
  type DateReading,
  hasOtherNumeral,
  readDay,
  readMonth,
  readYear,
} from './dateParts';

const YEAR_FIRST_DATE = /^(\d{4})[./-](\d\d?)[./-](\d\d?)$/;
const YEAR_LAST_DATE = /^(\d\d?)([./-])(\d\d?)(?:\2(\d\d|\d{4}))?$/;
/** February 29 recurs within eight years. */
const MAX_YEARS_BACK = 8;

/** Reads "Jan 5", "5 de enero", "1月5日", "1/9", "2027-01-05" or "on the 3rd". */
export function readCalendarDate(
  words: readonly Word[],
  index: number,
  environment: Environment,
): DateReading {
  return (
    readNumericDate(words, index, environment) ??
    readMonthThenDay(words, index, environment) ??
    readDayThenMonth(words, index, environment) ??
    readLoneDay(words, index, environment)
  );
}

/** With no year, returns the latest such date up to today. */
function resolveDate(
  year: number | undefined,
  month: number,
  day: number,
  endIndex: number,
  today: LocalDate,
): DateReading {
  for (let yearsBack = 0; yearsBack <= (year ? 0 : MAX_YEARS_BACK); yearsBack++) {
    const date = createLocalDate(year ?? getYear(today) - yearsBack, month, day);
    if (isLocalDate(date) && (year ?? date <= today)) return { value: date, endIndex };
  }
  return undefined;
}

function readNumericDate(
  words: readonly Word[],
  index: number,
  environment: Environment,
): DateReading {
  const word = words[index];
  if (word?.script !== 'digits') return undefined;
  const { today } = environment.context;
  const isoParts = YEAR_FIRST_DATE.exec(word.text);
  if (isoParts) {
    const [year, month = 0, day = 0] = isoParts.slice(1).map(Number);
    return resolveDate(year, month, day, index + 1, today);
  }

  const [, first, separator, second, yearText] = YEAR_LAST_DATE.exec(word.text) ?? [];
  if (!first || getMeaning(words, index + 1).counter) return undefined;
  // With no year, "5.1" is an amount, unless it is the German "am 5.1" or "5.1.".
  const hasClosingDot = words[index + 1]?.text === '.' && separator === '.';
  if (!yearText && separator !== '/') {
    const isMarked = hasClosingDot || getMeaning(words, index - 1).dayPrefix;
    if (!isMarked || environment.syntax.decimalSeparator === '.') return undefined;
    if (!hasOtherNumeral(words, index, index + 1)) return undefined;
  }
  const year = yearText ? Number(yearText.padStart(4, '20')) : undefined;
  const [month, day] = environment.isMonthFirst ? [first, second] : [second, first];
  const endIndex = index + (hasClosingDot ? 2 : 1);
  return (
    resolveDate(year, Number(month), Number(day), endIndex, today) ??
    resolveDate(year, Number(day), Number(month), endIndex, today)
  );
}

function readMonthThenDay(
  words: readonly Word[],
  index: number,
  environment: Environment,
): DateReading {
  const { syntax, context } = environment;
  const year = syntax.hasLeadingDates && readYear(words, index, context.today);
  const month = readMonth(words, year ? year.endIndex : index, environment);
  if (!month || !syntax.allowsMonthFirst) return undefined;
  const dayIndex = month.endIndex + (getMeaning(words, month.endIndex).dayPrefix ? 1 : 0);
  const day = readDay(words, dayIndex, environment);
  if (!day) return undefined;
  if (year) return resolveDate(year.value, month.value, day.value, day.endIndex, context.today);
  return completeDate(words, index, day.endIndex, month.value, day.value, context.today);
}

function readDayThenMonth(
  words: readonly Word[],
  index: number,
  environment: Environment,
): DateReading {
  const day = readDay(words, index, environment);
  if (!day || getMeaning(words, index - 1).currencyPrefix) return undefined;
  const isJoined = getMeaning(words, day.endIndex).dateJoiner;
  const monthIndex = day.endIndex + (isJoined ? 1 : 0);
  const { month } = getMeaning(words, monthIndex);
  if (!month) return undefined;
  // In "lunch 15 Jan 5", the 15 is the amount where months come first.
  const nextDay =
    day.isOrdinal || isJoined ? undefined : readDay(words, monthIndex + 1, environment);
  if (nextDay && (environment.isMonthFirst || nextDay.isOrdinal)) return undefined;
  return completeDate(words, index, monthIndex + 1, month, day.value, environment.context.today);
}

/** Adds the year that follows, unless that number is the only one left for the amount. */
function completeDate(
  words: readonly Word[],
  startIndex: number,
  endIndex: number,
  month: number,
  day: number,
  today: LocalDate,
): DateReading {
  const isJoined = getMeaning(words, endIndex).dateJoiner ?? words[endIndex]?.text === ',';
  const year = readYear(words, endIndex + (isJoined ? 1 : 0), today);
  return year && hasOtherNumeral(words, startIndex, year.endIndex)
    ? resolveDate(year.value, month, day, year.endIndex, today)
    : resolveDate(undefined, month, day, endIndex, today);
}

function readLoneDay(words: readonly Word[], index: number, environment: Environment): DateReading {
  const prefix = getMeaning(words, index - 1);
  const hasPrefix = prefix.dayPrefix;
  const day =
    hasPrefix || environment.syntax.hasLeadingDates
      ? readDay(words, index, environment)
      : undefined;
  if (!day) return undefined;
  // "the 3rd season" is no date; "on the 3rd internet 70" is one.
  const isAttribute =
    prefix.attributeMarker && (!day.isOrdinal || isContentWord(words[day.endIndex]));
  const isMarked = day.isOrdinal || (hasPrefix && hasOtherNumeral(words, index, day.endIndex));
  if (isAttribute || !isMarked) return undefined;

  const { today } = environment.context;
  for (const monthOffset of [0, -1, -2]) {
    const date = createDateInMonth(addToMonth(getMonth(today), monthOffset), day.value);
    if (date && date <= today) return { value: date, endIndex: day.endIndex };
  }
  return undefined;
}
