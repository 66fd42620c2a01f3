import { gt } from 'drizzle-orm';

import { defineMetadataEntry } from './metadata';
import { RECORD_TABLES } from './recordTables';
import type { Session, WriteSession } from './session';
import { EPOCH_TIMESTAMP } from '../domain/dates';

export interface LedgerOwner {
  userId: string;
  /** Lowercase. */
  email: string;
  /** false after a sign-out that kept the data. A 401 leaves it true. */
  isSignedIn: boolean;
}

/** Absent in a guest's database. */
export const ledgerOwner = defineMetadataEntry<LedgerOwner>('ledgerOwner');

/** Whether the user wrote any record: those that the app creates by itself are dated the epoch. */
export async function hasUserRecords(session: Session): Promise<boolean> {
  for (const table of Object.values(RECORD_TABLES)) {
    const rows = await session.orm
      .select({ id: table.id })
      .from(table)
      .where(gt(table.updatedAt, EPOCH_TIMESTAMP))
      .limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}

export async function markOwnerSignedOut(session: WriteSession): Promise<void> {
  const owner = await ledgerOwner.get(session);
  await ledgerOwner.set(session, owner && { ...owner, isSignedIn: false });
}
