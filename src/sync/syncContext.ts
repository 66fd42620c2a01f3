import type { Database } from '../db/database';
import type { Session, WriteSession } from '../db/session';
import type { Api } from '../services/api/types';

export interface SyncProgress {
  direction: 'upload' | 'download';
  doneCount: number;
  totalCount: number;
}

/** What a push or a pull works with. */
export interface SyncContext {
  api: Api;
  token: string;
  database: SyncDatabase;
  reportProgress(progress: SyncProgress): void;
}

export interface SyncDatabase extends Pick<Database, 'read' | 'notifySubscribers'> {
  /** Silent, since most of sync's writes change nothing that a screen shows. */
  write<Result>(operation: (session: WriteSession) => Promise<Result>): Promise<Result>;
}

/**
 * Refuses every operation once signal is aborted. The check runs under the database's mutex, so a
 * late response cannot be stored, nor a record read, after an erase or a change of owner.
 */
export function createSyncDatabase(database: Database, signal: AbortSignal): SyncDatabase {
  function guardOperation<Kind extends Session, Result>(
    operation: (session: Kind) => Promise<Result>,
  ): (session: Kind) => Promise<Result> {
    return async (session) => {
      if (signal.aborted) throw new Error('Sync was stopped before this database operation');
      const result = await operation(session);
      if (signal.aborted) throw new Error('Sync was stopped during this database operation');
      return result;
    };
  }
  return {
    read: (operation) => database.read(guardOperation(operation)),
    write: (operation) => database.write(guardOperation(operation), { isSilent: true }),
    notifySubscribers: database.notifySubscribers,
  };
}
