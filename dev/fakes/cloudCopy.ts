import type { SyncRecord } from '../../src/domain/records';
import type { PullPage } from '../../src/services/api/types';

/** One user's records on the fake server. */
export interface FakeCloudCopy {
  /** Stores the records that are newer than their stored version, and returns their number. */
  storeRecords(records: SyncRecord[]): number;
  getPage(since: string | null, limit: number): PullPage;
  listRecords(): SyncRecord[];
}

export function createFakeCloudCopy(): FakeCloudCopy {
  /** In syncedAt order, since a Map iterates in insertion order. */
  const rowByKey = new Map<string, { record: SyncRecord; syncedAt: number }>();
  let lastSyncedAt = 0;

  return {
    storeRecords(records) {
      const previousSyncedAt = lastSyncedAt;
      for (const record of records) {
        const key = `${record.recordType}/${record.id}`;
        const storedRecord = rowByKey.get(key)?.record;
        if (storedRecord && storedRecord.updatedAt >= record.updatedAt) continue;
        rowByKey.delete(key);
        rowByKey.set(key, { record, syncedAt: ++lastSyncedAt });
      }
      return lastSyncedAt - previousSyncedAt;
    },
    getPage(since, limit) {
      const newerRows = [...rowByKey.values()].filter(({ syncedAt }) => syncedAt > Number(since));
      const rows = newerRows.slice(0, limit);
      return {
        records: rows.map(({ record }) => record),
        nextSince: String(rows.at(-1)?.syncedAt ?? Number(since)),
        hasMore: newerRows.length > limit,
        remainingCount: newerRows.length - rows.length,
      };
    },
    listRecords: () => [...rowByKey.values()].map(({ record }) => record),
  };
}
