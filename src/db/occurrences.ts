import { and, eq, gt, gte, lt, or } from 'drizzle-orm';

import { listAccounts } from './accountQueries';
import type { Database } from './database';
import { isAmongIds } from './records';
import { getRecordColumns } from './recordTables';
import {
  insertRecordsIfAbsent,
  type RecordInput,
  reviseRecords,
  writeRecords,
} from './recordWrites';
import { accounts, recurringRules, transactions } from './schema';
import type { Session, WriteSession } from './session';
import { DEFAULT_TRANSACTION_DETAILS } from './transactions';
import { MAX_CATCH_UP_COUNT, MAX_DATE } from '../constants/limits';
import { type LocalDate, shiftDays, type Timestamp } from '../domain/dates';
import type { RecurringRule } from '../domain/records';
import {
  findScheduledDate,
  getOccurrenceId,
  listDueDates,
  listRuleAccountIds,
} from '../domain/recurrence';

/**
 * The app inserts an occurrence at the epoch and revises it in steps of 1 ms, while a user's edit
 * takes the current time. An updatedAt below this bound therefore marks an unedited occurrence.
 */
export const MIN_EDIT_TIMESTAMP: Timestamp = '1971-01-01T00:00:00.000Z';

interface PendingWrites {
  insertions: RecordInput[];
  revisions: RecordInput[];
}

function isRunning(rule: RecurringRule): boolean {
  return rule.status === 'active' && rule.deletedAt === null;
}

/** createdAt is the rule's updatedAt, which identifies the version of the rule that was applied. */
function buildOccurrence(rule: RecurringRule, date: LocalDate): RecordInput {
  const isScheduled = isRunning(rule) && findScheduledDate(rule, date) === date;
  return {
    recordType: 'transaction',
    id: getOccurrenceId(rule.id, date),
    deletedAt: isScheduled ? null : rule.updatedAt,
    data: {
      ...rule,
      ...DEFAULT_TRANSACTION_DETAILS,
      date,
      source: 'recurring',
      recurringRuleId: rule.id,
      createdAt: rule.updatedAt,
    },
  };
}

/** Returns the due dates that have no occurrence, oldest first. A deleted occurrence counts as one. */
async function listMissingDates(
  session: Session,
  rule: RecurringRule,
  today: LocalDate,
): Promise<LocalDate[]> {
  const dueDates = isRunning(rule) ? listDueDates(rule, today) : [];
  if (dueDates.length === 0) return [];
  // An unedited occurrence still has its scheduled date, which saves hashing that date's id.
  const unedited = await session.orm
    .select({ date: transactions.date })
    .from(transactions)
    .where(
      and(
        eq(transactions.recurringRuleId, rule.id),
        lt(transactions.updatedAt, MIN_EDIT_TIMESTAMP),
      ),
    );
  const uneditedDates = new Set(unedited.map(({ date }) => date));
  const dateById = new Map(
    dueDates
      .filter((date) => !uneditedDates.has(date))
      .map((date) => [getOccurrenceId(rule.id, date), date]),
  );
  // The others are found by id, since an occurrence that an import wrote again names no rule.
  const stored = await session.orm
    .select({ id: transactions.id })
    .from(transactions)
    .where(isAmongIds(transactions.id, [...dateById.keys()]));
  for (const { id } of stored) dateById.delete(id);
  return [...dateById.values()].slice(0, MAX_CATCH_UP_COUNT);
}

/** Returns the dates of unedited occurrences that an older version of rule made, and this one governs. */
async function listOutdatedDates(session: Session, rule: RecurringRule): Promise<LocalDate[]> {
  const rows = await session.orm
    .select({ date: transactions.date })
    .from(transactions)
    .where(
      and(
        eq(transactions.recurringRuleId, rule.id),
        or(
          gte(transactions.date, rule.activeFromDate),
          gt(transactions.date, rule.endDate ?? MAX_DATE),
        ),
        lt(transactions.updatedAt, MIN_EDIT_TIMESTAMP),
        lt(transactions.createdAt, rule.updatedAt),
      ),
    );
  return rows.map(({ date }) => date);
}

function buildPausedRule(rule: RecurringRule, today: LocalDate): RecordInput {
  const data = { ...rule, status: 'paused', activeFromDate: shiftDays(today, 1) } as const;
  return { recordType: 'recurringRule', id: rule.id, deletedAt: null, data };
}

async function listPendingWrites(
  session: Session,
  today: LocalDate,
  ruleId?: string,
): Promise<PendingWrites> {
  const rules = await session.orm
    .select(getRecordColumns(recurringRules))
    .from(recurringRules)
    .where(ruleId === undefined ? undefined : eq(recurringRules.id, ruleId));
  const storedAccounts = await session.orm.select().from(accounts);
  const writes: PendingWrites = { insertions: [], revisions: [] };

  for (const rule of rules) {
    const accountIds = listRuleAccountIds(rule);
    const ruleAccounts = storedAccounts.filter(({ id }) => accountIds.includes(id));
    // A pull can deliver a rule before its accounts.
    if (ruleAccounts.length < accountIds.length) continue;

    const outdatedDates = await listOutdatedDates(session, rule);
    writes.revisions.push(...outdatedDates.map((date) => buildOccurrence(rule, date)));

    const missingDates = await listMissingDates(session, rule, today);
    if (ruleAccounts.every(({ status, deletedAt }) => status === 'active' && deletedAt === null)) {
      writes.insertions.push(...missingDates.map((date) => buildOccurrence(rule, date)));
    } else if (missingDates.length > 0) {
      // The pause is stored only once a date is missed, so an undone delete leaves the rule as it was.
      writes.revisions.push(buildPausedRule(rule, today));
    }
  }
  return writes;
}

/** Makes the occurrences of ruleId, or of every rule, agree with their rule up to today. */
export async function reconcileOccurrences(
  session: WriteSession,
  today: LocalDate,
  ruleId?: string,
): Promise<void> {
  const { insertions, revisions } = await listPendingWrites(session, today, ruleId);
  await insertRecordsIfAbsent(session, insertions);
  await reviseRecords(session, revisions);
}

/** Overwrites each due occurrence that the user edited or deleted, except those in keptIds. */
export async function resetEditedOccurrences(
  session: WriteSession,
  today: LocalDate,
  keptIds: ReadonlySet<string>,
): Promise<void> {
  const rules = await session.orm.select(getRecordColumns(recurringRules)).from(recurringRules);
  const activeAccountIds = (await listAccounts(session))
    .filter(({ status }) => status === 'active')
    .map(({ id }) => id);
  for (const rule of rules.filter(isRunning)) {
    if (!listRuleAccountIds(rule).every((id) => activeAccountIds.includes(id))) continue;
    const edited = await session.orm
      .select({ id: transactions.id })
      .from(transactions)
      .where(
        and(
          eq(transactions.recurringRuleId, rule.id),
          gte(transactions.updatedAt, MIN_EDIT_TIMESTAMP),
        ),
      );
    const resetIds = new Set(edited.map(({ id }) => id).filter((id) => !keptIds.has(id)));
    const occurrences = listDueDates(rule, today).map((date) => buildOccurrence(rule, date));
    await writeRecords(
      session,
      occurrences.filter(({ id }) => resetIds.has(id)),
    );
  }
}

/** Opens a write only if something is due, since each commit refreshes every screen. */
export async function catchUpOccurrences(database: Database, today: LocalDate): Promise<void> {
  const { insertions, revisions } = await database.read((session) =>
    listPendingWrites(session, today),
  );
  if (insertions.length + revisions.length === 0) return;
  await database.write((session) => reconcileOccurrences(session, today));
}
