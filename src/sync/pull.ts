import type { BatchSize } from './batchSize';
import type { SyncContext } from './syncContext';
import { storePulledPage, syncCursor } from '../db/pulledRecords';
import { getApiFailure } from '../services/api/apiError';
import type { PullPage } from '../services/api/types';

/** A notification refetches every query, which a long download must not do after each page. */
const NOTIFICATION_INTERVAL_MS = 5000;

async function fetchNextPage(
  { api, token, database }: SyncContext,
  pageSize: BatchSize,
  countLimit: number | undefined,
): Promise<PullPage> {
  const since = await database.read(syncCursor.get);
  const startTime = Date.now();
  try {
    const page = await api.pullRecords(token, since, pageSize.get(), countLimit);
    pageSize.recordSuccess(page.records.length, Date.now() - startTime);
    return page;
  } catch (error) {
    if (getApiFailure(error)?.kind === 'timeout') pageSize.halve();
    throw error;
  }
}

/** Stores every record that the server received after the cursor. */
export async function pullChanges(context: SyncContext, pageSize: BatchSize): Promise<void> {
  const { database, reportProgress } = context;
  let doneCount = 0;
  let totalCount = 0;
  let hasUnnotifiedChanges = false;
  let notificationTime = -Infinity;
  try {
    for (;;) {
      // Only the first page needs the full count, for the progress bar.
      const page = await fetchNextPage(context, pageSize, doneCount > 0 ? 1 : undefined);
      if (page.records.length === 0) return;
      const hasChanges = await database.write((session) => storePulledPage(session, page));
      hasUnnotifiedChanges ||= hasChanges;
      if (!page.hasMore) return;

      doneCount += page.records.length;
      totalCount = Math.max(totalCount, doneCount + page.remainingCount);
      reportProgress({ direction: 'download', doneCount, totalCount });
      if (hasUnnotifiedChanges && Date.now() - notificationTime >= NOTIFICATION_INTERVAL_MS) {
        database.notifySubscribers();
        hasUnnotifiedChanges = false;
        notificationTime = Date.now();
      }
    }
  } finally {
    if (hasUnnotifiedChanges) database.notifySubscribers();
  }
}
