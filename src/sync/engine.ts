import { createBatchSize } from './batchSize';
import { openLiveConnection } from './liveConnection';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { createScheduler } from './scheduler';
import { createSyncDatabase, type SyncContext, type SyncProgress } from './syncContext';
import type { Database } from '../db/database';
import { getApiFailure } from '../services/api/apiError';
import type { Api } from '../services/api/types';

const WRITE_DEBOUNCE_MS = 300;
const MAX_PUSH_SIZE = 1000;
/** Parsing and validating a page blocks the JavaScript thread, so pages stay below the API's limit. */
const MAX_PAGE_SIZE = 500;

export type SyncStatus =
  | { phase: 'stopped' }
  /** progress is set only while a transfer takes several requests. */
  | { phase: 'syncing'; progress?: SyncProgress }
  | { phase: 'synced'; completedAt: number }
  | { phase: 'offline' | 'failed' | 'recordLimitReached' };

export interface SyncEngineOptions {
  database: Database;
  api: Api;
  token: string;
  onStatusChange(status: SyncStatus): void;
  /** The server refused token. The engine has already stopped. */
  onUnauthorized(): void;
}

export interface SyncEngine {
  /** Runs without waiting for the debounce or the backoff. */
  syncNow(): void;
  /** Replaces the live socket and runs; for the foreground and a change of network. */
  reconnect(): void;
  /** Takes effect at once: a response that arrives later is dropped. */
  stop(): void;
}

function getFailureStatus(error: unknown): SyncStatus {
  const kind = getApiFailure(error)?.kind;
  if (kind === 'recordLimitReached') return { phase: kind };
  const isOffline = kind === 'offline' || kind === 'timeout' || kind === 'invalidResponse';
  return { phase: isOffline ? 'offline' : 'failed' };
}

/** Keeps database and the cloud copy of token's user in agreement, until it is stopped. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, api, token, onStatusChange } = options;
  const lifetime = new AbortController();
  const { signal } = lifetime;
  const pushSize = createBatchSize(MAX_PUSH_SIZE);
  const pageSize = createBatchSize(MAX_PAGE_SIZE);
  const context: SyncContext = {
    api,
    token,
    database: createSyncDatabase(database, signal),
    reportProgress: (progress) => reportStatus({ phase: 'syncing', progress }),
  };

  function reportStatus(status: SyncStatus): void {
    if (!signal.aborted) onStatusChange(status);
  }

  function stopEngine(): void {
    reportStatus({ phase: 'stopped' });
    lifetime.abort();
  }

  function onUnauthorized(): void {
    if (signal.aborted) return;
    stopEngine();
    options.onUnauthorized();
  }

  async function runSync(): Promise<void> {
    reportStatus({ phase: 'syncing' });
    try {
      await pushChanges(context, pushSize).catch(async (error) => {
        // A full cloud copy still delivers the other phones' changes.
        if (getApiFailure(error)?.kind === 'recordLimitReached')
          await pullChanges(context, pageSize);
        throw error;
      });
      await pullChanges(context, pageSize);
      reportStatus({ phase: 'synced', completedAt: Date.now() });
    } catch (error) {
      if (getApiFailure(error)?.kind === 'unauthorized') onUnauthorized();
      else reportStatus(getFailureStatus(error));
      throw error;
    }
  }

  const { requestRun, requestRunAfter } = createScheduler(runSync, signal);
  const unsubscribe = database.subscribe(({ hasLocalChanges }) => {
    if (hasLocalChanges) requestRunAfter(WRITE_DEBOUNCE_MS);
  });
  signal.addEventListener('abort', unsubscribe);
  const reopenSocket = openLiveConnection({
    api,
    token,
    signal,
    onSyncNeeded: requestRun,
    onUnauthorized,
  });
  requestRun();

  return {
    syncNow: requestRun,
    reconnect() {
      reopenSocket();
      requestRun();
    },
    stop: stopEngine,
  };
}
