import { and, count, eq, gt, ne, sql } from 'drizzle-orm';

import { selectRecords, toSyncRecord } from './records';
import { RECORD_TABLES, RECORD_TYPES } from './recordTables';
import type { SyncState } from './schema';
import type { Session, WriteSession } from './session';
import { EPOCH_TIMESTAMP } from '../domain/dates';
import type { SyncRecord } from '../domain/records';

/** Returns up to limit records, each type after the types that it refers to. */
export async function listRecordsInState(
  session: Session,
  syncState: SyncState,
  limit: number,
): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const recordType of RECORD_TYPES) {
    if (records.length === limit) break;
    // Ordering by id, as listRecords does, would sort every dirty row again for each batch.
    const clauses = sql`where sync_state = ${syncState} limit ${limit - records.length}`;
    const rows = await selectRecords(session, recordType, clauses);
    records.push(...rows.map((row) => toSyncRecord(recordType, row)));
  }
  return records;
}

/** Counts the user's own changes, without the records that the app creates by itself. */
export async function countChangesInState(session: Session, syncState: SyncState): Promise<number> {
  let changeCount = 0;
  for (const table of Object.values(RECORD_TABLES)) {
    const [row] = await session.orm
      .select({ rowCount: count() })
      .from(table)
      .where(and(eq(table.syncState, syncState), gt(table.updatedAt, EPOCH_TIMESTAMP)));
    changeCount += row?.rowCount ?? 0;
  }
  return changeCount;
}

/** Skips a record that was written again since it was read, which therefore stays dirty. */
export async function setSyncStateIfUnchanged(
  session: WriteSession,
  records: readonly SyncRecord[],
  syncState: SyncState,
): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    const versions = records
      .filter((record) => record.recordType === recordType)
      .map(({ id, updatedAt }) => [id, updatedAt]);
    if (versions.length === 0) continue;
    const table = RECORD_TABLES[recordType];
    await session.orm.update(table).set({ syncState }).where(sql`
      (${table.id}, ${table.updatedAt})
      in (select value ->> 0, value ->> 1 from json_each(${JSON.stringify(versions)}))`);
  }
}

/** Keeps each updatedAt, so that a newer version on the server still wins. */
export async function markAllRecordsDirty(session: WriteSession): Promise<void> {
  for (const table of Object.values(RECORD_TABLES)) {
    await session.orm.update(table).set({ syncState: 'dirty' }).where(ne(table.syncState, 'dirty'));
  }
}

/** Counts the user's changes that the cloud copy lacks. */
export async function countUnsyncedChanges(session: Session): Promise<number> {
  return (
    (await countChangesInState(session, 'dirty')) + (await countChangesInState(session, 'rejected'))
  );
}
