import { and, type Column, eq, type SQL, sql } from 'drizzle-orm';

import { getRecordColumns, RECORD_TABLES, type RecordTable } from './recordTables';
import { type RecordInput, setRecordsDeleted, writeRecords } from './recordWrites';
import { selectRows } from './selectRows';
import type { Session, WriteSession } from './session';
import type { RecordDataByType, RecordMetadata, RecordType, SyncRecord } from '../domain/records';
import { ValidationError } from '../domain/validationError';

export type StoredRecord<Type extends RecordType> = RecordMetadata & RecordDataByType[Type];

export interface RecordPageOptions {
  limit: number;
  /** The id of the previous page's last record. */
  afterId?: string;
  /** A condition on RECORD_TABLES[recordType]. */
  where?: SQL;
}

/** Binds ids as one parameter, so their number is not limited. */
export function isAmongIds(column: Column, ids: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

/** Returns the records that clauses select, such as a "where" and a "limit". */
export async function selectRecords<Type extends RecordType>(
  session: Session,
  recordType: Type,
  clauses: SQL,
): Promise<StoredRecord<Type>[]> {
  const table: RecordTable = RECORD_TABLES[recordType];
  const query = sql`select * from ${table} ${clauses}`;
  return (await selectRows(session, getRecordColumns(table), query)) as StoredRecord<Type>[];
}

/**
 * Returns a page of records in insertion order, deleted ones included. That order roughly follows
 * the dates, so a copy written in it keeps a month's rows on neighboring pages of the file.
 */
export function listRecords<Type extends RecordType>(
  session: Session,
  recordType: Type,
  { limit, afterId, where }: RecordPageOptions,
): Promise<StoredRecord<Type>[]> {
  const afterRowId =
    afterId === undefined
      ? 0
      : sql`(select rowid from ${RECORD_TABLES[recordType]} where id = ${afterId})`;
  const condition = and(sql`rowid > ${afterRowId}`, where);
  return selectRecords(session, recordType, sql`where ${condition} order by rowid limit ${limit}`);
}

export function toSyncRecord<Type extends RecordType>(
  recordType: Type,
  { id, updatedAt, deletedAt, ...data }: StoredRecord<Type>,
): SyncRecord {
  return { recordType, id, updatedAt, deletedAt, data } as unknown as SyncRecord;
}

/** Returns the record even if it is deleted, and null if this phone never had it. */
export async function findRecord<Type extends RecordType>(
  session: Session,
  recordType: Type,
  id: string,
): Promise<StoredRecord<Type> | null> {
  const [record] = await selectRecords(session, recordType, sql`where id = ${id}`);
  return record ?? null;
}

/** Returns null if the record is absent or deleted. */
export async function findUndeletedRecord<Type extends RecordType>(
  session: Session,
  recordType: Type,
  id: string,
): Promise<StoredRecord<Type> | null> {
  const record = await findRecord(session, recordType, id);
  return record?.deletedAt === null ? record : null;
}

/** Throws a notFound ValidationError for field if the record is absent or deleted. */
export async function requireRecord<Type extends RecordType>(
  session: Session,
  recordType: Type,
  id: string,
  field = 'id',
): Promise<StoredRecord<Type>> {
  const record = await findUndeletedRecord(session, recordType, id);
  if (!record) throw new ValidationError('notFound', field);
  return record;
}

/** Inserts or overwrites one record as a local write, and returns it as stored. */
export async function saveRecord<Type extends RecordType>(
  session: WriteSession,
  recordType: Type,
  id: string,
  data: RecordDataByType[Type],
): Promise<StoredRecord<Type>> {
  await writeRecords(session, [{ recordType, id, deletedAt: null, data } as RecordInput]);
  return requireRecord(session, recordType, id);
}

/** Returns record with changes applied. A change of undefined keeps the record's value. */
export function mergeChanges<Data extends object>(
  record: Data,
  changes: NoInfer<Partial<Data>>,
): Data {
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedChanges) };
}

export function deleteRecord(
  session: WriteSession,
  recordType: RecordType,
  id: string,
): Promise<void> {
  return setRecordsDeleted(session, recordType, eq(RECORD_TABLES[recordType].id, id), true);
}

export function restoreRecord(
  session: WriteSession,
  recordType: RecordType,
  id: string,
): Promise<void> {
  return setRecordsDeleted(session, recordType, eq(RECORD_TABLES[recordType].id, id), false);
}
