import { Mutex } from 'async-mutex';

import type { SqliteConnection } from './connection';
import { migrateDatabase } from './migrate';
import { runSession, runTransaction, type Session, type WriteSession } from './session';
import type { Currency } from '../domain/currencies';
import type { Timestamp } from '../domain/dates';

export interface DatabaseOptions {
  connection: SqliteConnection;
  /** Returns a lowercase UUID. */
  createId(): string;
  getNow(): Date;
  /** The base currency of a new ledger. */
  regionCurrency: Currency;
}

export interface DatabaseChange {
  /** Whether the write left synced records to push. */
  hasLocalChanges: boolean;
}

/** Calling read or write inside either callback deadlocks: pass the session down instead. */
export interface Database {
  /** Whether this call of openDatabase created the schema. */
  isNew: boolean;
  read<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
  /**
   * Runs operation in one SQL transaction. A silent write calls the subscribers only if it left
   * records to push.
   */
  write<Result>(
    operation: (session: WriteSession) => Promise<Result>,
    options?: { isSilent: boolean },
  ): Promise<Result>;
  /** Calls the subscribers once for a series of silent writes. */
  notifySubscribers(): void;
  /** Calls listener after each committed write. Returns the function that unsubscribes it. */
  subscribe(listener: (change: DatabaseChange) => void): () => void;
  close(): Promise<void>;
}

const PRAGMAS = [
  'journal_mode = WAL',
  // A commit survives power loss only with both: fsync on iOS does not flush the drive's cache.
  'synchronous = FULL',
  'fullfsync = ON',
  // Overwrites erased rows, which would otherwise stay readable in free pages.
  'secure_delete = ON',
  // A bulk write revisits index pages and journals each statement; the cache size is in KiB.
  'cache_size = -16000',
  'temp_store = MEMORY',
];

function createMonotonicClock(getNow: () => Date): () => Timestamp {
  let lastTime = 0;
  return () => {
    lastTime = Math.max(getNow().getTime(), lastTime + 1);
    return new Date(lastTime).toISOString();
  };
}

/** Throws DatabaseOpenError when the file is unreadable, newer than the app, or fails to migrate. */
export async function openDatabase({ connection, ...options }: DatabaseOptions): Promise<Database> {
  const context = { ...options, createTimestamp: createMonotonicClock(options.getNow) };
  // Switching to WAL rewrites the file's header, so it waits until the file is accepted.
  const previousVersion = await migrateDatabase(connection, context);
  for (const pragma of PRAGMAS) await connection.query(`PRAGMA ${pragma}`);

  const mutex = new Mutex();
  const listeners = new Set<(change: DatabaseChange) => void>();
  const publishChange = (change: DatabaseChange) =>
    listeners.forEach((listener) => listener(change));

  return {
    isNew: previousVersion === 0,
    read: (operation) => mutex.runExclusive(() => runSession(connection, operation)),
    async write(operation, writeOptions) {
      const { result, hasLocalChanges } = await mutex.runExclusive(() =>
        runTransaction(connection, async ({ orm }) => {
          const session: WriteSession = { ...context, orm, hasLocalChanges: false };
          return { result: await operation(session), hasLocalChanges: session.hasLocalChanges };
        }),
      );
      if (hasLocalChanges || !writeOptions?.isSilent) publishChange({ hasLocalChanges });
      return result;
    },
    notifySubscribers: () => publishChange({ hasLocalChanges: false }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
