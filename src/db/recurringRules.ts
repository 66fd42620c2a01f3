import { isNull } from 'drizzle-orm';

import { reconcileOccurrences } from './occurrences';
import { mergeChanges, requireRecord, saveRecord } from './records';
import { getRecordColumns } from './recordTables';
import { writeRecords } from './recordWrites';
import { recurringRules } from './schema';
import { getToday, type Session, type WriteSession } from './session';
import { resolveTemplate, type TemplateInput } from './transactionTemplates';
import { MAX_CATCH_UP_COUNT } from '../constants/limits';
import { type LocalDate, shiftDays } from '../domain/dates';
import type { RecurringRule, RecurringRuleData } from '../domain/records';
import { listDueDates } from '../domain/recurrence';
import { ValidationError } from '../domain/validationError';

export type RecurringRuleInput = TemplateInput & Pick<RecurringRuleData, 'frequency' | 'startDate'>;

export type RecurringRuleChanges = Partial<RecurringRuleInput>;

async function saveRule(
  session: WriteSession,
  id: string,
  data: RecurringRuleData,
): Promise<RecurringRule> {
  const rule = await saveRecord(session, 'recurringRule', id, data);
  await reconcileOccurrences(session, getToday(session), id);
  return rule;
}

/** Creates what is due, and returns the rule with activeFromDate at tomorrow, ready for a change. */
async function prepareRuleChange(session: WriteSession, id: string): Promise<RecurringRule> {
  const today = getToday(session);
  await reconcileOccurrences(session, today, id);
  const rule = await requireRecord(session, 'recurringRule', id);
  return { ...rule, activeFromDate: shiftDays(today, 1) };
}

/** Returns every undeleted rule, paused and ended ones included, oldest first. */
export async function listRecurringRules(session: Session): Promise<RecurringRule[]> {
  return session.orm
    .select(getRecordColumns(recurringRules))
    .from(recurringRules)
    .where(isNull(recurringRules.deletedAt))
    .orderBy(recurringRules.createdAt, recurringRules.id);
}

/** Also creates the occurrences from startDate to today, at most MAX_CATCH_UP_COUNT of them. */
export async function createRecurringRule(
  session: WriteSession,
  input: RecurringRuleInput,
): Promise<RecurringRule> {
  const { frequency, startDate } = input;
  const rule = await saveRule(session, session.createId(), {
    ...(await resolveTemplate(session, input)),
    frequency,
    startDate,
    activeFromDate: startDate,
    endDate: null,
    status: 'active',
    createdAt: session.createTimestamp(),
  });
  // Checked after saveRule has validated the dates; the error rolls the write back.
  if (listDueDates(rule, getToday(session)).length > MAX_CATCH_UP_COUNT) {
    throw new ValidationError('tooSmall', 'startDate');
  }
  return rule;
}

/** Applies changes from tomorrow, or from today if that is the new startDate. */
export async function updateRecurringRule(
  session: WriteSession,
  id: string,
  changes: RecurringRuleChanges,
): Promise<RecurringRule> {
  const previous = await prepareRuleChange(session, id);
  const updated = mergeChanges(previous, changes);
  if (updated.startDate !== previous.startDate) {
    const today = getToday(session);
    if (updated.startDate < today) throw new ValidationError('tooSmall', 'startDate');
    if (updated.startDate === today) updated.activeFromDate = today;
  }
  return saveRule(session, id, {
    ...updated,
    ...(await resolveTemplate(session, updated, previous)),
  });
}

export async function pauseRecurringRule(session: WriteSession, id: string): Promise<void> {
  await saveRule(session, id, { ...(await prepareRuleChange(session, id)), status: 'paused' });
}

/** Skips the dates that passed during the pause. Refused while an account is archived or deleted. */
export async function resumeRecurringRule(session: WriteSession, id: string): Promise<void> {
  const rule = await requireRecord(session, 'recurringRule', id);
  // An archived category stays valid for a rule that already has it, so only accounts are checked.
  await resolveTemplate(session, { ...rule, categoryId: null });
  const today = getToday(session);
  const activeFromDate = rule.activeFromDate > today ? rule.activeFromDate : today;
  await saveRule(session, id, { ...rule, status: 'active', activeFromDate });
}

/** Deletes the unedited occurrences after endDate. null makes the rule repeat again from tomorrow. */
export async function setRecurringRuleEnd(
  session: WriteSession,
  id: string,
  endDate: LocalDate | null,
): Promise<void> {
  await saveRule(session, id, { ...(await prepareRuleChange(session, id)), endDate });
}

/** The occurrences up to today stay in the ledger. */
export async function deleteRecurringRule(session: WriteSession, id: string): Promise<void> {
  const data = await prepareRuleChange(session, id);
  const deletedAt = session.getNow().toISOString();
  await writeRecords(session, [{ recordType: 'recurringRule', id, deletedAt, data }]);
}
