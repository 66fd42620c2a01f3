import { getYear, isLocalDate, type LocalDate, type Month } from '../../dates';
import type { Environment } from '../environment';
import { getMeaning, isContentWord, isNumeral, type Reading, type Word } from '../words';
import { readSmallInteger } from './cardinals';

export type DateReading = Reading<LocalDate> | undefined;

interface DayReading extends Reading<number> {
  isOrdinal: boolean;
}

const MAX_NAMED_YEARS_BACK = 15;
const MAX_AMOUNT_DISTANCE = 20;

/** Reads a month's name, or its number and unit as in "1月". */
export function readMonth(
  words: readonly Word[],
  index: number,
  { syntax }: Environment,
): Reading<number> | undefined {
  const { month } = getMeaning(words, index);
  if (month) return { value: month, endIndex: index + 1 };
  const number = syntax.hasLeadingDates && readSmallInteger(words, index, syntax);
  if (!number || words[number.endIndex]?.text !== '月') return undefined;
  const isValid = number.value >= 1 && number.value <= 12;
  return isValid ? { value: number.value, endIndex: number.endIndex + 1 } : undefined;
}

/** Reads a recent year, with its unit as in "2026年". */
export function readYear(
  words: readonly Word[],
  index: number,
  today: LocalDate,
): Reading<number> | undefined {
  const word = words[index];
  if (word?.script !== 'digits') return undefined;
  const year = Number(word.text);
  const yearsBack = getYear(today) - year;
  const next = getMeaning(words, index + 1);
  const isRecent = Number.isInteger(year) && yearsBack >= -1 && yearsBack <= MAX_NAMED_YEARS_BACK;
  if (!isRecent || next.currencies) return undefined;
  return { value: year, endIndex: index + (next.timeUnit === 'year' ? 2 : 1) };
}

export function readDay(
  words: readonly Word[],
  index: number,
  { syntax }: Environment,
): DayReading | undefined {
  const { ordinal } = getMeaning(words, index);
  if (ordinal) return { value: ordinal, endIndex: index + 1, isOrdinal: true };
  const day = readSmallInteger(words, index, syntax);
  if (!day || day.value < 1 || day.value > 31 || getMeaning(words, index).article) return undefined;
  const next = words[day.endIndex];
  const { ordinalSuffix, daySuffix, currencies, currencyPrefix, scale, counter } =
    next?.meaning ?? {};
  if (daySuffix ?? (ordinalSuffix && !next?.hasSpaceBefore)) {
    return { value: day.value, endIndex: day.endIndex + 1, isOrdinal: true };
  }
  if (next?.meaning.ordinal && day.value >= 20) {
    return { value: day.value + next.meaning.ordinal, endIndex: day.endIndex + 1, isOrdinal: true };
  }
  const isAmount = currencies && (!currencyPrefix || !isNumeral(words[day.endIndex + 1]));
  return (isAmount ?? scale ?? counter) ? undefined : { ...day, isOrdinal: false };
}

export function createDateInMonth(month: Month, day: number): LocalDate | undefined {
  const date = `${month}-${String(day).padStart(2, '0')}`;
  return isLocalDate(date) ? date : undefined;
}

/** Returns whether a number near the words from startIndex to endIndex can be the amount. */
export function hasOtherNumeral(
  words: readonly Word[],
  startIndex: number,
  endIndex: number,
): boolean {
  const wordsBefore = words.slice(Math.max(startIndex - MAX_AMOUNT_DISTANCE, 0), startIndex);
  const wordsAfter = words.slice(endIndex, endIndex + MAX_AMOUNT_DISTANCE);
  return wordsBefore.some(canBeAmount) || wordsAfter.some(canBeAmount);
}

/** The "dos" of "dos menús" is a quantity. */
function canBeAmount(word: Word, index: number, words: readonly Word[]): boolean {
  const next = words[index + 1];
  const precedesNoun = isContentWord(next) && !isNumeral(next) && !next?.meaning.currencies;
  return isNumeral(word) && !(precedesNoun && (word.meaning.number ?? Infinity) < 10);
}
