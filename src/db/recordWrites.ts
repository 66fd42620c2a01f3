import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';

import { RECORD_TABLES, RECORD_TYPES, type RecordTable } from './recordTables';
import type { SyncState } from './schema';
import type { WriteSession } from './session';
import { EPOCH_TIMESTAMP, type Timestamp } from '../domain/dates';
import type { RecordDataByType, RecordType, SyncRecord } from '../domain/records';
import { parseOrThrow, syncRecordSchema } from '../domain/recordSchemas';
import { normalizeText } from '../domain/text';

/** A SyncRecord before the write that gives it its updatedAt. */
export type RecordInput = {
  [Type in RecordType]: {
    recordType: Type;
    id: string;
    deletedAt: Timestamp | null;
    data: RecordDataByType[Type];
  };
}[RecordType];

/** Each batch is one statement and one parameter, so it crosses the native bridge once. */
const BATCH_SIZE = 1000;

const STORED_TIMESTAMP_PLUS_1_MS = `strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds')`;

/** Each takes the assignments that overwrite a stored row, updated_at excepted. */
const CONFLICT_ACTIONS = {
  supersede: (assignments: string) =>
    `do update set ${assignments},
     updated_at = max(excluded.updated_at, ${STORED_TIMESTAMP_PLUS_1_MS})`,
  keepStored: () => 'do nothing',
  keepNewest: (assignments: string) =>
    `do update set ${assignments}, updated_at = excluded.updated_at
     where excluded.updated_at >= updated_at`,
};

interface UpsertOptions {
  onConflict: keyof typeof CONFLICT_ACTIONS;
  syncState: SyncState;
  /** Replaces each record's own updatedAt. */
  updatedAt?: Timestamp;
}

function parseRecord(record: RecordInput, updatedAt: Timestamp | undefined): SyncRecord {
  const { recordType, id, deletedAt, data } = record;
  const stampedRecord = updatedAt ? { recordType, id, updatedAt, deletedAt, data } : record;
  return parseOrThrow(syncRecordSchema, stampedRecord);
}

function encodeRows(table: RecordTable, records: SyncRecord[], syncState: SyncState): string {
  const columns = Object.entries(getTableColumns(table));
  const rows = records.map((record) => {
    const { id, updatedAt, deletedAt, data } = record;
    const normalizedNote = record.recordType === 'transaction' && normalizeText(record.data.note);
    const row: Record<string, unknown> = {
      id,
      updatedAt,
      deletedAt,
      syncState,
      normalizedNote,
      ...data,
    };
    return columns.map(([key, column]) =>
      row[key] === null ? null : column.mapToDriverValue(row[key]),
    );
  });
  return JSON.stringify(rows);
}

function buildUpsert(table: RecordTable, records: SyncRecord[], options: UpsertOptions): SQL {
  const names = Object.values(getTableColumns(table)).map((column) => column.name);
  const values = names.map((_, index) => `cells ->> ${index}`);
  const assignments = names
    .filter((name) => name !== 'id' && name !== 'updated_at')
    .map((name) => `${name} = excluded.${name}`);
  // The offset keeps the subquery from being merged, so each row is parsed once, not once a column.
  // Without "where true", SQLite would parse "on conflict" as a join constraint.
  return sql`
    insert into ${sql.raw(`${getTableName(table)} (${names.join()})`)}
    select ${sql.raw(values.join())}
    from (
      select jsonb(value) as cells from json_each(${encodeRows(table, records, options.syncState)})
      limit -1 offset 0)
    where true
    on conflict (id) ${sql.raw(CONFLICT_ACTIONS[options.onConflict](assignments.join()))}`;
}

/** Returns the number of rows written. */
async function upsertRecords(
  session: WriteSession,
  records: readonly RecordInput[],
  options: UpsertOptions,
): Promise<number> {
  let writtenCount = 0;
  for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
    const batch = records
      .slice(offset, offset + BATCH_SIZE)
      .map((record) => parseRecord(record, options.updatedAt));
    for (const recordType of RECORD_TYPES) {
      const typeBatch = batch.filter((record) => record.recordType === recordType);
      if (typeBatch.length === 0) continue;
      await session.orm.run(buildUpsert(RECORD_TABLES[recordType], typeBatch, options));
      const [row] = await session.orm.values<[number]>('select changes()');
      writtenCount += row?.[0] ?? 0;
    }
  }
  if (writtenCount > 0 && options.syncState === 'dirty') session.hasLocalChanges = true;
  return writtenCount;
}

/**
 * Inserts or overwrites any number of records as the user's own edit: each becomes dirty, with an
 * updatedAt later than the version that it replaces. It checks each record's schema, but no rule
 * that involves another record.
 */
export async function writeRecords(
  session: WriteSession,
  records: readonly RecordInput[],
): Promise<void> {
  const updatedAt = session.getNow().toISOString();
  await upsertRecords(session, records, { onConflict: 'supersede', syncState: 'dirty', updatedAt });
}

/**
 * Inserts records that the app creates by itself. Their updatedAt is the epoch, so they lose to
 * any edit on any phone. Returns the number that were absent.
 */
export function insertRecordsIfAbsent(
  session: WriteSession,
  records: readonly RecordInput[],
): Promise<number> {
  return upsertRecords(session, records, {
    onConflict: 'keepStored',
    syncState: 'dirty',
    updatedAt: EPOCH_TIMESTAMP,
  });
}

/**
 * Overwrites records that the app corrects by itself. Each updatedAt advances by only 1 ms, so the
 * correction replaces the stored version on every phone, and loses to any later edit on any phone.
 */
export async function reviseRecords(
  session: WriteSession,
  records: readonly RecordInput[],
): Promise<void> {
  await upsertRecords(session, records, {
    onConflict: 'supersede',
    syncState: 'dirty',
    updatedAt: EPOCH_TIMESTAMP,
  });
}

/**
 * Writes records as local changes that keep their own updatedAt, unless the stored version is as
 * new. They therefore lose to any later version in a cloud copy.
 */
export async function writeDatedRecords(
  session: WriteSession,
  records: readonly SyncRecord[],
): Promise<void> {
  await upsertRecords(session, records, { onConflict: 'supersede', syncState: 'dirty' });
}

/** Stores pulled records as clean, unless the local version is newer. Returns the number stored. */
export function applyRemoteRecords(
  session: WriteSession,
  records: readonly SyncRecord[],
): Promise<number> {
  return upsertRecords(session, records, { onConflict: 'keepNewest', syncState: 'clean' });
}

/** Sets or clears deletedAt, as a local write, on the rows that match condition. */
export async function setRecordsDeleted(
  session: WriteSession,
  recordType: RecordType,
  condition: SQL,
  isDeleted: boolean,
): Promise<void> {
  const table = RECORD_TABLES[recordType];
  const now = session.getNow().toISOString();
  await session.orm
    .update(table)
    .set({
      deletedAt: isDeleted ? now : null,
      updatedAt: sql`max(${now}, ${sql.raw(STORED_TIMESTAMP_PLUS_1_MS)})`,
      syncState: 'dirty',
    })
    .where(sql`(${condition}) and (${table.deletedAt} is null) = ${Number(isDeleted)}`);
  session.hasLocalChanges = true;
}
