import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { MAX_DATE, MIN_DATE } from '../constants/limits';

/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is date order. */
export type LocalDate = string;
/** A calendar month as `YYYY-MM`. */
export type Month = string;
/** A UTC instant as `YYYY-MM-DDTHH:mm:ss.sssZ`. String order is time order. */
export type Timestamp = string;

export const EPOCH_TIMESTAMP: Timestamp = '1970-01-01T00:00:00.000Z';

const LOCAL_DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const DAY_MS = 24 * 60 * 60 * 1000;

function splitLocalDate(date: LocalDate): [year: number, monthIndex: number, day: number] {
  return [Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))];
}

/** Joins the parts without validating them; see isLocalDate. */
export function createLocalDate(year: number, monthNumber: number, day: number): LocalDate {
  return `${year}-${String(monthNumber).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Returns whether text is an existing date from MIN_DATE to MAX_DATE. */
export function isLocalDate(text: string): boolean {
  return (
    LOCAL_DATE_PATTERN.test(text) &&
    text >= MIN_DATE &&
    text <= MAX_DATE &&
    text <= getMonthEnd(getMonth(text))
  );
}

/** Returns the calendar date of an instant in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return createLocalDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns local noon, which no daylight saving transition skips. */
export function toDate(date: LocalDate): Date {
  return new Date(...splitLocalDate(date), 12);
}

export function shiftDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toDate(date), dayCount));
}

/** Clamps the day to the target month: January 31 plus one month is February 28 or 29. */
export function shiftMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(toDate(date), monthCount));
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toDate(endDate), toDate(startDate));
}

export function getYear(date: LocalDate | Month): number {
  return Number(date.slice(0, 4));
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function getMonthStart(month: Month): LocalDate {
  return `${month}-01`;
}

export function getMonthEnd(month: Month): LocalDate {
  const [year, monthIndex] = splitLocalDate(month);
  const dayCount = (Date.UTC(year, monthIndex + 1) - Date.UTC(year, monthIndex)) / DAY_MS;
  return `${month}-${dayCount}`;
}

export function addToMonth(month: Month, monthCount: number): Month {
  const [year, monthIndex] = splitLocalDate(month);
  const monthOrdinal = year * 12 + monthIndex + monthCount;
  return getMonth(createLocalDate(Math.floor(monthOrdinal / 12), (monthOrdinal % 12) + 1, 1));
}

export function countMonthsBetween(startMonth: Month, endMonth: Month): number {
  const [startYear, startMonthIndex] = splitLocalDate(startMonth);
  const [endYear, endMonthIndex] = splitLocalDate(endMonth);
  return (endYear - startYear) * 12 + endMonthIndex - startMonthIndex;
}
