import { and, lte } from 'drizzle-orm';

import { defineMetadataEntry } from './metadata';
import { transactions } from './schema';
import type { Session, WriteSession } from './session';
import { IS_VISIBLE_TRANSACTION } from './transactionFilter';
import { type LocalDate, shiftMonths } from '../domain/dates';

const lastBackupDate = defineMetadataEntry<LocalDate>('lastBackupDate');
const reminderDismissalDate = defineMetadataEntry<LocalDate>('backupReminderDismissalDate');

/** Returns the date of the newest backup that this phone created or restored. */
export function getLastBackupDate(session: Session): Promise<LocalDate | null> {
  return lastBackupDate.get(session);
}

export async function recordBackupDate(session: WriteSession, date: LocalDate): Promise<void> {
  const storedDate = await lastBackupDate.get(session);
  if (storedDate === null || date > storedDate) await lastBackupDate.set(session, date);
}

export function dismissBackupReminder(session: WriteSession, today: LocalDate): Promise<void> {
  return reminderDismissalDate.set(session, today);
}

/** Due when a transaction is a month old, and the last month saw no backup and no dismissal. */
export async function isBackupReminderDue(session: Session, today: LocalDate): Promise<boolean> {
  const monthAgo = shiftMonths(today, -1);
  const dates = [await lastBackupDate.get(session), await reminderDismissalDate.get(session)];
  if (dates.some((date) => date !== null && date > monthAgo)) return false;
  const oldTransactions = await session.orm
    .select({ id: transactions.id })
    .from(transactions)
    .where(and(IS_VISIBLE_TRANSACTION, lte(transactions.date, monthAgo)))
    .limit(1);
  return oldTransactions.length > 0;
}
