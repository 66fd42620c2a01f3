import type { BatchSize } from './batchSize';
import type { SyncContext } from './syncContext';
import type { SyncState } from '../db/schema';
import { countChangesInState, listRecordsInState, setSyncStateIfUnchanged } from '../db/syncStates';
import type { SyncRecord } from '../domain/records';
import { getApiFailure } from '../services/api/apiError';

/** The records that a response settled. The rest of the batch stays dirty and is sent again. */
interface BatchOutcome {
  settledRecords: SyncRecord[];
  syncState: SyncState;
}

async function sendBatch(
  { api, token }: SyncContext,
  records: SyncRecord[],
  batchSize: BatchSize,
): Promise<BatchOutcome> {
  const startTime = Date.now();
  try {
    await api.pushRecords(token, records);
    batchSize.recordSuccess(records.length, Date.now() - startTime);
    return { settledRecords: records, syncState: 'clean' };
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure?.kind === 'invalidRecords') {
      const invalidRecords = records.filter((_, index) => failure.indexes.includes(index));
      if (invalidRecords.length > 0)
        return { settledRecords: invalidRecords, syncState: 'rejected' };
    }
    if (failure?.kind === 'batchTooLarge') {
      batchSize.halve();
      return { settledRecords: records.length === 1 ? records : [], syncState: 'rejected' };
    }
    if (failure?.kind === 'timeout') batchSize.halve();
    throw error;
  }
}

/** Sends dirty records until none is left. */
export async function pushChanges(context: SyncContext, batchSize: BatchSize): Promise<void> {
  const { database, reportProgress } = context;
  let doneCount = 0;
  let totalCount: number | undefined;
  for (;;) {
    const limit = batchSize.get();
    const records = await database.read((session) => listRecordsInState(session, 'dirty', limit));
    if (records.length === 0) return;
    if (records.length === limit) {
      totalCount ??= await database.read((session) => countChangesInState(session, 'dirty'));
      reportProgress({
        direction: 'upload',
        doneCount: Math.min(doneCount, totalCount),
        totalCount,
      });
    }
    const { settledRecords, syncState } = await sendBatch(context, records, batchSize);
    await database.write((session) => setSyncStateIfUnchanged(session, settledRecords, syncState));
    doneCount += settledRecords.length;
  }
}
