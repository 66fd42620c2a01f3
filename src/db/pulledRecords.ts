import { resolveCurrencyConflicts } from './currencyConflicts';
import { defineMetadataEntry } from './metadata';
import { applyRemoteRecords } from './recordWrites';
import type { Session, WriteSession } from './session';
import type { SyncRecord } from '../domain/records';
import { syncRecordSchema } from '../domain/recordSchemas';
import { ValidationError } from '../domain/validationError';
import type { PullPage } from '../services/api/types';

type PulledRecord = PullPage['records'][number];

/** The nextSince of the last stored page. It is opaque: a Date would drop its microseconds. */
export const syncCursor = defineMetadataEntry<string>('syncCursor');

/**
 * Pulled records that this release cannot read, such as those of a newer release on another phone.
 * The cursor moves past them, so they are kept until a later release can.
 */
const unreadableRecords = defineMetadataEntry<PulledRecord[]>('unreadableRecords');

function getRecordKey({ recordType, id }: PulledRecord): string {
  return `${recordType}/${id}`;
}

async function applyReadableRecords(
  session: WriteSession,
  records: PulledRecord[],
): Promise<{ appliedCount: number; unreadable: PulledRecord[] }> {
  try {
    // It validates each record, so the usual page is not validated twice.
    return {
      appliedCount: await applyRemoteRecords(session, records as SyncRecord[]),
      unreadable: [],
    };
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    const unreadable = new Set(
      records.filter((record) => !syncRecordSchema.safeParse(record).success),
    );
    const readable = records.filter((record) => !unreadable.has(record)) as SyncRecord[];
    return {
      appliedCount: await applyRemoteRecords(session, readable),
      unreadable: [...unreadable],
    };
  }
}

/** Stores a page together with its cursor. Returns whether it changed anything that a screen shows. */
export async function storePulledPage(session: WriteSession, page: PullPage): Promise<boolean> {
  const { records, nextSince } = page;
  const { appliedCount, unreadable } = await applyReadableRecords(session, records);
  const previous = (await unreadableRecords.get(session)) ?? [];
  if (previous.length + unreadable.length > 0) {
    const pulledKeys = new Set(records.map(getRecordKey));
    const remaining = previous.filter((record) => !pulledKeys.has(getRecordKey(record)));
    await unreadableRecords.set(session, [...remaining, ...unreadable]);
  }
  await resolveCurrencyConflicts(session, page);
  await syncCursor.set(session, nextSince);
  return appliedCount + unreadable.length > 0;
}

export async function countUnreadableRecords(session: Session): Promise<number> {
  return (await unreadableRecords.get(session))?.length ?? 0;
}

/** Applies the kept records that this release can read. */
export async function retryUnreadableRecords(session: WriteSession): Promise<void> {
  const records = (await unreadableRecords.get(session)) ?? [];
  await unreadableRecords.set(session, (await applyReadableRecords(session, records)).unreadable);
}

/** Makes the next pull start from the first record. */
export async function resetPullState(session: WriteSession): Promise<void> {
  await syncCursor.set(session, null);
  await unreadableRecords.set(session, null);
}
