import { Mutex } from 'async-mutex';

import { startSyncEngine, type SyncEngine, type SyncStatus } from './engine';
import { assignOwner, type LocalDataChoice, type UserIdentity } from './ownership';
import type { Database } from '../db/database';
import { eraseAllData } from '../db/eraseAllData';
import { ledgerOwner, markOwnerSignedOut } from '../db/ledgerOwner';
import { countUnreadableRecords, retryUnreadableRecords } from '../db/pulledRecords';
import { ApiError, getApiFailure } from '../services/api/apiError';
import type { Services } from '../services/types';

export type SessionState =
  /** email is that of the user who signed out and kept their data on this phone. */
  | { status: 'guest'; email: string | null }
  /** expired follows a 401: the data stays, and the same user resumes by signing in again. */
  | { status: 'signedIn' | 'expired'; email: string };

export interface Credentials extends UserIdentity {
  token: string;
}

interface SessionManagerOptions extends Pick<Services, 'api' | 'tokenStore'> {
  database: Database;
  onSessionChange(state: SessionState): void;
  onSyncStatusChange(status: SyncStatus): void;
}

/** Owns the token and the sync engine. Its operations run one at a time, with sync stopped. */
export interface SessionManager extends Pick<SyncEngine, 'syncNow' | 'reconnect'> {
  /** Loads the stored session. Call it once, at launch. */
  restoreSession(): Promise<void>;
  signIn(credentials: Credentials, choice: LocalDataChoice): Promise<void>;
  /** Works offline, and for a guest. The cloud copy stays. */
  signOut(choice: LocalDataChoice): Promise<void>;
  /** Erases this phone only after the server has confirmed the deletion. */
  deleteUser(): Promise<void>;
  /** Sync is disabled until the first call. */
  setSyncEnabled(isEnabled: boolean): void;
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { database, api, tokenStore, onSessionChange, onSyncStatusChange } = options;
  const mutex = new Mutex();
  let token: string | null = null;
  let engine: SyncEngine | null = null;
  let isSyncEnabled = false;
  let isChangingSession = false;

  function updateEngine(): void {
    if (token === null || !isSyncEnabled || isChangingSession) {
      engine?.stop();
      engine = null;
      return;
    }
    const engineToken = token;
    engine ??= startSyncEngine({
      database,
      api,
      token,
      onStatusChange: onSyncStatusChange,
      // If the keychain keeps the token, the next launch gets the same 401.
      onUnauthorized: () => void expireToken(engineToken).catch(() => undefined),
    });
  }

  async function readSessionState(): Promise<SessionState> {
    const owner = await database.read(ledgerOwner.get);
    if (!owner?.isSignedIn) return { status: 'guest', email: owner?.email ?? null };
    return { status: token === null ? 'expired' : 'signedIn', email: owner.email };
  }

  function changeSession(operation: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      isChangingSession = true;
      updateEngine();
      try {
        await operation();
      } finally {
        isChangingSession = false;
        updateEngine();
        onSessionChange(await readSessionState());
      }
    });
  }

  async function clearToken(): Promise<void> {
    token = null;
    await tokenStore.setToken(null);
  }

  function expireToken(refusedToken: string): Promise<void> {
    return changeSession(async () => {
      if (token === refusedToken) await clearToken();
    });
  }

  /** After an erase, the write-ahead log still holds the erased pages. */
  async function truncateLog(): Promise<void> {
    await database.read((session) => session.orm.run('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  async function eraseDatabase(): Promise<void> {
    await database.write(eraseAllData);
    await truncateLog();
  }

  return {
    restoreSession: () =>
      changeSession(async () => {
        // The iOS keychain outlives a reinstall, so only the database says that a token is in use.
        if (!(await database.read(ledgerOwner.get))?.isSignedIn) return clearToken();
        token = await tokenStore.getToken();
        if (await database.read(countUnreadableRecords))
          await database.write(retryUnreadableRecords);
      }),

    signIn: (credentials, choice) =>
      changeSession(async () => {
        // In this order, no crash leaves one user's token beside another user's records.
        await clearToken();
        await database.write((session) => assignOwner(session, credentials, choice));
        if (choice === 'erase') await truncateLog();
        await tokenStore.setToken(credentials.token);
        token = credentials.token;
      }),

    signOut: (choice) =>
      changeSession(async () => {
        // Offline, the server's session expires by itself, and no copy of its token remains.
        if (token !== null) api.revokeToken(token).catch(() => undefined);
        token = null;
        if (choice === 'erase') await eraseDatabase();
        else await database.write(markOwnerSignedOut);
        await clearToken();
      }),

    deleteUser: () =>
      changeSession(async () => {
        if (token === null) throw new ApiError({ kind: 'unauthorized' });
        await api.deleteUser(token).catch(async (error) => {
          if (getApiFailure(error)?.kind === 'unauthorized') await clearToken();
          throw error;
        });
        await eraseDatabase();
        await clearToken();
      }),

    setSyncEnabled(isEnabled) {
      isSyncEnabled = isEnabled;
      updateEngine();
    },
    syncNow: () => engine?.syncNow(),
    reconnect: () => engine?.reconnect(),
  };
}
