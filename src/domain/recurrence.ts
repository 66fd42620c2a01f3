import { v5 as createNameBasedUuid } from 'uuid';

import {
  countDaysBetween,
  countMonthsBetween,
  getMonth,
  type LocalDate,
  shiftDays,
  shiftMonths,
} from './dates';
import type { RecurringRule, RecurringRuleData } from './records';
import { MAX_DATE } from '../constants/limits';

export type Schedule = Pick<
  RecurringRuleData,
  'frequency' | 'startDate' | 'activeFromDate' | 'endDate'
>;

const DAYS_PER_WEEK = 7;
const MONTHS_PER_PERIOD = { monthly: 1, yearly: 12 } as const;

/** Counts from startDate each time, so a day clamped in February returns to the 31st in March. */
function getScheduledDate({ frequency, startDate }: Schedule, index: number): LocalDate {
  return frequency === 'weekly'
    ? shiftDays(startDate, index * DAYS_PER_WEEK)
    : shiftMonths(startDate, index * MONTHS_PER_PERIOD[frequency]);
}

/** Returns the index of the first scheduled date on or after fromDate and activeFromDate. */
function findFirstIndex(schedule: Schedule, fromDate: LocalDate): number {
  const { frequency, startDate, activeFromDate } = schedule;
  const date = fromDate > activeFromDate ? fromDate : activeFromDate;
  const periodCount =
    frequency === 'weekly'
      ? countDaysBetween(startDate, date) / DAYS_PER_WEEK
      : countMonthsBetween(getMonth(startDate), getMonth(date)) / MONTHS_PER_PERIOD[frequency];
  const index = Math.max(0, Math.floor(periodCount));
  return getScheduledDate(schedule, index) < date ? index + 1 : index;
}

/** Returns the first scheduled date on or after fromDate, or null if the schedule ends before it. */
export function findScheduledDate(schedule: Schedule, fromDate: LocalDate): LocalDate | null {
  const date = getScheduledDate(schedule, findFirstIndex(schedule, fromDate));
  return date <= (schedule.endDate ?? MAX_DATE) ? date : null;
}

/** Returns the first scheduled date after today, or null if the schedule has ended. */
export function findNextDate(schedule: Schedule, today: LocalDate): LocalDate | null {
  return findScheduledDate(schedule, shiftDays(today, 1));
}

/** Returns the scheduled dates from activeFromDate to the earlier of today and endDate. */
export function listDueDates(schedule: Schedule, today: LocalDate): LocalDate[] {
  const { activeFromDate, endDate } = schedule;
  const lastDate = endDate !== null && endDate < today ? endDate : today;
  const dates: LocalDate[] = [];
  for (let index = findFirstIndex(schedule, activeFromDate); ; index++) {
    const date = getScheduledDate(schedule, index);
    if (date > lastDate) return dates;
    dates.push(date);
  }
}

export const RULE_STATES = ['active', 'paused', 'ended'] as const;
export type RuleState = (typeof RULE_STATES)[number];

export function listRuleAccountIds({ accountId, toAccountId }: RecurringRuleData): string[] {
  return toAccountId === null ? [accountId] : [accountId, toAccountId];
}

export interface RuleOverview {
  rule: RecurringRule;
  state: RuleState;
  /** null once the rule has ended. */
  nextDate: LocalDate | null;
  /** An account of the rule is archived or deleted, which pauses it. */
  isAccountUnavailable: boolean;
}

export function createRuleOverview(
  rule: RecurringRule,
  activeAccountIds: readonly string[],
  today: LocalDate,
): RuleOverview {
  const nextDate = findNextDate(rule, today);
  const isAccountUnavailable = listRuleAccountIds(rule).some(
    (id) => !activeAccountIds.includes(id),
  );
  const status = isAccountUnavailable ? 'paused' : rule.status;
  return { rule, state: nextDate === null ? 'ended' : status, nextDate, isAccountUnavailable };
}

/** The namespace of occurrence ids. Changing it would duplicate every existing occurrence. */
const OCCURRENCE_NAMESPACE = 'e3be7106-0cc0-4000-8000-000000000001';

/** Every phone derives the same id, so sync never duplicates an occurrence. */
export function getOccurrenceId(ruleId: string, scheduledDate: LocalDate): string {
  return createNameBasedUuid(`${ruleId}/${scheduledDate}`, OCCURRENCE_NAMESPACE);
}
