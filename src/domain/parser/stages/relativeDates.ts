import {
  createLocalDate,
  getMonth,
  getYear,
  type LocalDate,
  shiftDays,
  shiftMonths,
  toDate,
} from '../../dates';
import type { Environment } from '../environment';
import { readSmallInteger } from './cardinals';
import type { TimeUnit } from '../grammar/types';
import { getMeaning, type Reading, type Word } from '../words';
import { createDateInMonth, type DateReading, readDay, readMonth } from './dateParts';

export interface Period {
  unit: TimeUnit;
  /** In units from the current one. */
  offset: number;
}

const MONDAY = 1;
/** Longer after the day, "New Year's Eve tickets" are for the next one, and were bought today. */
const MAX_DAYS_SINCE_HOLIDAY = 31;

/** Reads "yesterday", "last Friday", "3 days ago" or "先月25日". */
export function readRelativeDate(
  words: readonly Word[],
  index: number,
  environment: Environment,
): DateReading {
  const { relativeDay } = getMeaning(words, index);
  if (relativeDay !== undefined) {
    return { value: shiftDays(environment.context.today, relativeDay), endIndex: index + 1 };
  }
  return (
    readHoliday(words, index, environment) ??
    readWeekday(words, index, environment) ??
    readDateInPeriod(words, index, environment) ??
    readTimeAgo(words, index, environment)
  );
}

function readHoliday(words: readonly Word[], index: number, { context }: Environment): DateReading {
  const { holiday } = getMeaning(words, index);
  if (!holiday) return undefined;
  const earliestDate = shiftDays(context.today, -MAX_DAYS_SINCE_HOLIDAY);
  const date = [earliestDate, context.today]
    .map((dateInYear) => `${getYear(dateInYear)}-${holiday}`)
    .find((candidate) => candidate >= earliestDate && candidate <= context.today);
  return date ? { value: date, endIndex: index + 1 } : undefined;
}

/** Reads "last week", "la semana pasada" or "先月". */
export function readPeriod(words: readonly Word[], index: number): Reading<Period> | undefined {
  const first = getMeaning(words, index);
  if (first.timeUnit && first.periodOffset !== undefined) {
    return { value: { unit: first.timeUnit, offset: first.periodOffset }, endIndex: index + 1 };
  }
  const second = getMeaning(words, index + 1);
  const unit = first.timeUnit ?? second.timeUnit;
  const offset = first.timeUnit ? second.periodOffset : first.periodOffset;
  return unit && offset !== undefined
    ? { value: { unit, offset }, endIndex: index + 2 }
    : undefined;
}

export function shiftDate(date: LocalDate, unit: TimeUnit, count: number): LocalDate {
  if (unit === 'day' || unit === 'week') return shiftDays(date, count * (unit === 'week' ? 7 : 1));
  return shiftMonths(date, count * (unit === 'year' ? 12 : 1));
}

function countDaysSince(weekday: number, date: LocalDate): number {
  return (toDate(date).getDay() - weekday + 7) % 7;
}

/** Returns the weekday in the Monday-to-Sunday week that is weekOffset weeks from today's. */
export function getDateInWeek(today: LocalDate, weekOffset: number, weekday: number): LocalDate {
  const daysFromMonday = (weekday - MONDAY + 7) % 7;
  return shiftDays(today, weekOffset * 7 - countDaysSince(MONDAY, today) + daysFromMonday);
}

function readWeekday(words: readonly Word[], index: number, environment: Environment): DateReading {
  const { today } = environment.context;
  const { periodOffset: leadingOffset, timeUnit } = getMeaning(words, index);
  const weekdayIndex = leadingOffset === undefined || timeUnit ? index : index + 1;
  const { weekday } = getMeaning(words, weekdayIndex);
  if (weekday === undefined) return undefined;

  let endIndex = weekdayIndex + 1;
  const week = readPeriod(words, skipJoiners(words, endIndex));
  if (week?.value.unit === 'week') {
    return { value: getDateInWeek(today, week.value.offset, weekday), endIndex: week.endIndex };
  }
  if (leadingOffset && environment.syntax.countsCalendarWeeks) {
    return { value: getDateInWeek(today, leadingOffset, weekday), endIndex };
  }
  const canTrail = leadingOffset === undefined && environment.syntax.headPosition === 'first';
  const trailingOffset = canTrail ? getMeaning(words, endIndex).periodOffset : undefined;
  if (trailingOffset) endIndex++;

  const offset = leadingOffset ?? trailingOffset ?? 0;
  const daysSince = countDaysSince(weekday, today);
  if (offset > 0) return { value: shiftDays(today, 7 - daysSince), endIndex };
  return { value: shiftDays(today, offset < 0 && daysSince === 0 ? -7 : -daysSince), endIndex };
}

function readDateInPeriod(
  words: readonly Word[],
  index: number,
  environment: Environment,
): DateReading {
  const period = readPeriod(words, index);
  if (!period) return undefined;
  const { today } = environment.context;
  const { unit, offset } = period.value;
  const detailIndex = skipJoiners(words, period.endIndex);
  const { weekday } = getMeaning(words, detailIndex);
  if (unit === 'week' && weekday !== undefined) {
    return { value: getDateInWeek(today, offset, weekday), endIndex: detailIndex + 1 };
  }
  const date = shiftDate(today, unit, offset);
  // "去年12月28号" names a month of the year, and "先月25日" only a day.
  const month = unit === 'year' ? readMonth(words, detailIndex, environment) : undefined;
  const hasMonth = month !== undefined || unit === 'month';
  const day = hasMonth ? readDay(words, month?.endIndex ?? detailIndex, environment) : undefined;
  const dateOfMonth = month ? createLocalDate(getYear(date), month.value, 1) : date;
  const dateInMonth = day?.isOrdinal && createDateInMonth(getMonth(dateOfMonth), day.value);
  if (dateInMonth) return { value: dateInMonth, endIndex: day.endIndex };
  // "rent for next month" and "先月の電気代" say what was paid for, and not when.
  const marker = getMeaning(
    words,
    environment.syntax.hasLeadingDates ? period.endIndex : index - 1,
  );
  const namesBill =
    unit !== 'week' && (offset > 0 || marker.dateJoiner || (marker.purpose && !marker.instrument));
  return namesBill ? undefined : { value: date, endIndex: period.endIndex };
}

function skipJoiners(words: readonly Word[], index: number): number {
  const { dateJoiner, datePrefix, dayPrefix } = getMeaning(words, index);
  if (!(dateJoiner ?? datePrefix ?? dayPrefix)) return index;
  return index + (getMeaning(words, index + 1).article ? 2 : 1);
}

function readTimeAgo(words: readonly Word[], index: number, environment: Environment): DateReading {
  const { agoPrefix } = getMeaning(words, index);
  const count = readSmallInteger(words, agoPrefix ? index + 1 : index, environment.syntax);
  const unit = count && getMeaning(words, count.endIndex).timeUnit;
  if (!count || !unit) return undefined;
  const { agoSuffix } = getMeaning(words, count.endIndex + 1);
  if (!agoPrefix && !agoSuffix) return undefined;
  return {
    value: shiftDate(environment.context.today, unit, -count.value),
    endIndex: count.endIndex + (agoSuffix ? 2 : 1),
  };
}
