import {
  createLocalDate,
  getMonth,
  getMonthEnd,
  getMonthStart,
  getYear,
  type LocalDate,
  shiftDays,
} from '../../dates';
import type { Environment } from '../environment';
import type { TimeUnit } from '../grammar/types';
import type { DateRange } from '../types';
import { getMeaning, mergeWords, type Reading, type Word } from '../words';
import { readCardinal } from './cardinals';
import { readMonth, readYear } from './dateParts';
import { readBareDate } from './dates';
import { getDateInWeek, readPeriod, shiftDate } from './relativeDates';

type RangeReading = Reading<DateRange> | undefined;

const MAX_UNIT_COUNT = { day: 3660, week: 520, month: 600, year: 50 };

/** Merges each period of a question: "last month", "in March", "past 30 days", "since Monday". */
export function recognizePeriods(words: readonly Word[], environment: Environment): Word[] {
  const { today } = environment.context;
  return mergeWords(words, (index, word) => {
    let rangeIndex = word.meaning.since ? index + 1 : index;
    if (getMeaning(words, rangeIndex).dayPrefix && !readPeriod(words, rangeIndex)) rangeIndex++;
    const reading = readRange(words, rangeIndex, environment);
    if (!reading) return undefined;
    const hasSinceSuffix =
      environment.syntax.hasLeadingDates && getMeaning(words, reading.endIndex).since;
    const { startDate } = reading.value;
    const range =
      (word.meaning.since ?? hasSinceSuffix) ? { startDate, endDate: today } : reading.value;
    return { value: { range }, endIndex: reading.endIndex + (hasSinceSuffix ? 1 : 0) };
  });
}

/** Returns the calendar day, week, month or year that contains date. Weeks start on Monday. */
export function getCalendarRange(unit: TimeUnit, date: LocalDate): DateRange {
  switch (unit) {
    case 'day':
      return { startDate: date, endDate: date };
    case 'week':
      return { startDate: getDateInWeek(date, 0, 1), endDate: getDateInWeek(date, 0, 0) };
    case 'month':
      return { startDate: getMonthStart(getMonth(date)), endDate: getMonthEnd(getMonth(date)) };
    case 'year':
      return { startDate: `${getYear(date)}-01-01`, endDate: `${getYear(date)}-12-31` };
  }
}

function readRange(words: readonly Word[], index: number, environment: Environment): RangeReading {
  const period = readPeriod(words, index);
  const date = readBareDate(words, index, environment);
  // "last week" also reads as a date, which wins only when it is longer: "last week Friday".
  if (date && date.endIndex > (period?.endIndex ?? 0)) {
    return { value: getCalendarRange('day', date.value), endIndex: date.endIndex };
  }
  if (!period)
    return readNamedRange(words, index, environment) ?? readRollingRange(words, index, environment);

  const { unit, offset } = period.value;
  const dateInPeriod = shiftDate(environment.context.today, unit, offset);
  const month = unit === 'year' && readMonth(words, period.endIndex, environment);
  if (month) return createMonthRange(getYear(dateInPeriod), month.value, month.endIndex);
  return { value: getCalendarRange(unit, dateInPeriod), endIndex: period.endIndex };
}

function createMonthRange(year: number, month: number, endIndex: number): RangeReading {
  return { value: getCalendarRange('month', createLocalDate(year, month, 1)), endIndex };
}

/** Reads "March", "March 2026", "2026年3月" or "2026". */
function readNamedRange(
  words: readonly Word[],
  index: number,
  environment: Environment,
): RangeReading {
  const { today } = environment.context;
  const leadingYear = readYear(words, index, today);
  const month = readMonth(words, leadingYear?.endIndex ?? index, environment);
  if (!month) {
    const range = leadingYear && getCalendarRange('year', createLocalDate(leadingYear.value, 1, 1));
    return range && { value: range, endIndex: leadingYear.endIndex };
  }
  if (leadingYear) return createMonthRange(leadingYear.value, month.value, month.endIndex);

  const yearIndex = month.endIndex + (getMeaning(words, month.endIndex).dateJoiner ? 1 : 0);
  const year = readYear(words, yearIndex, today);
  if (year) return createMonthRange(year.value, month.value, year.endIndex);
  const currentYear = getYear(today);
  const period = readPeriod(words, yearIndex);
  if (period?.value.unit === 'year') {
    return createMonthRange(currentYear + period.value.offset, month.value, period.endIndex);
  }
  const hasStarted = createLocalDate(currentYear, month.value, 1) <= today;
  return createMonthRange(hasStarted ? currentYear : currentYear - 1, month.value, month.endIndex);
}

/** Reads "30 days" or "3 derniers mois" as the period that ends today. */
function readRollingRange(
  words: readonly Word[],
  index: number,
  { context, syntax }: Environment,
): RangeReading {
  const count = readCardinal(words, index, syntax);
  if (!count) return undefined;
  const { periodOffset, timeUnit } = getMeaning(words, count.endIndex);
  const unitIndex = count.endIndex + (periodOffset && !timeUnit ? 1 : 0);
  const unit = getMeaning(words, unitIndex).timeUnit;
  const unitCount = count.value.value.round().toNumber();
  if (!unit || unitCount < 1 || unitCount > MAX_UNIT_COUNT[unit]) return undefined;
  const startDate = shiftDays(shiftDate(context.today, unit, -unitCount), 1);
  return { value: { startDate, endDate: context.today }, endIndex: unitIndex + 1 };
}
