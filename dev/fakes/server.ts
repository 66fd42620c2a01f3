import { createFakeCloudCopy, type FakeCloudCopy } from './cloudCopy';
import { getFakeRateHistory, getFakeRates } from './rates';
import type { SyncRecord } from '../../src/domain/records';
import { syncRecordSchema } from '../../src/domain/recordSchemas';
import { ApiError } from '../../src/services/api/apiError';
import type { Api, LiveListener } from '../../src/services/api/types';

/** The fake server sends this code to every address. */
export const FAKE_SIGN_IN_CODE = '481516';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_BATCH_SIZE = 1000;

export interface FakeServer extends Api {
  /** Creates the user if the address has none. */
  getCloudCopy(email: string): FakeCloudCopy;
  /** Replace it to make the server refuse other records. */
  isRecordValid(record: SyncRecord): boolean;
  /** Ends every session, as their expiry does. */
  endSessions(): void;
}

/** The server in memory, with no rate limits. It discards diagnostics. */
export function createFakeServer(): FakeServer {
  const codeExpiryByEmail = new Map<string, number>();
  const userIdByEmail = new Map<string, string>();
  const userIdByToken = new Map<string, string>();
  const cloudCopyByUserId = new Map<string, FakeCloudCopy>();
  const tokenByListener = new Map<LiveListener, string>();
  let lastId = 0;

  function ensureUserId(email: string): string {
    const userId = userIdByEmail.get(email.toLowerCase()) ?? `user-${++lastId}`;
    userIdByEmail.set(email.toLowerCase(), userId);
    return userId;
  }

  function ensureCloudCopy(userId: string): FakeCloudCopy {
    const cloudCopy = cloudCopyByUserId.get(userId) ?? createFakeCloudCopy();
    cloudCopyByUserId.set(userId, cloudCopy);
    return cloudCopy;
  }

  function authenticateToken(token: string): string {
    const userId = userIdByToken.get(token);
    if (!userId) throw new ApiError({ kind: 'unauthorized' });
    return userId;
  }

  /** Also closes the socket of each ended session. */
  function notifyListeners(isChanged: (token: string) => boolean): void {
    for (const [listener, token] of [...tokenByListener]) {
      if (!userIdByToken.has(token)) {
        tokenByListener.delete(listener);
        listener.onClose('unauthorized');
      } else if (isChanged(token)) {
        listener.onChange();
      }
    }
  }

  function endSessions(tokens: string[]): void {
    for (const token of tokens) userIdByToken.delete(token);
    notifyListeners(() => false);
  }

  const server: FakeServer = {
    isRecordValid: (record) => syncRecordSchema.safeParse(record).success,
    getCloudCopy: (email) => ensureCloudCopy(ensureUserId(email)),
    endSessions: () => endSessions([...userIdByToken.keys()]),

    async requestCode(email) {
      codeExpiryByEmail.set(email.toLowerCase(), Date.now() + CODE_LIFETIME_MS);
    },
    async verifyCode(email, code) {
      const expiry = codeExpiryByEmail.get(email.toLowerCase()) ?? 0;
      if (expiry <= Date.now()) throw new ApiError({ kind: 'expiredCode' });
      if (code !== FAKE_SIGN_IN_CODE) throw new ApiError({ kind: 'wrongCode' });
      codeExpiryByEmail.delete(email.toLowerCase());
      const grant = { userId: ensureUserId(email), token: `token-${++lastId}` };
      userIdByToken.set(grant.token, grant.userId);
      return grant;
    },
    async revokeToken(token) {
      authenticateToken(token);
      endSessions([token]);
    },
    async deleteUser(token) {
      const userId = authenticateToken(token);
      cloudCopyByUserId.delete(userId);
      for (const [email, id] of userIdByEmail) if (id === userId) userIdByEmail.delete(email);
      endSessions([...userIdByToken.keys()].filter((other) => userIdByToken.get(other) === userId));
    },
    async pushRecords(token, records) {
      const userId = authenticateToken(token);
      if (records.length > MAX_BATCH_SIZE) throw new ApiError({ kind: 'batchTooLarge' });
      const indexes = records.flatMap((record, index) =>
        server.isRecordValid(record) ? [] : [index],
      );
      if (indexes.length > 0) throw new ApiError({ kind: 'invalidRecords', indexes });
      if (ensureCloudCopy(userId).storeRecords(records) === 0) return;
      notifyListeners((other) => userIdByToken.get(other) === userId);
    },
    pullRecords: async (token, since, limit) =>
      ensureCloudCopy(authenticateToken(token)).getPage(since, limit),
    openLiveSocket(token, listener) {
      tokenByListener.set(listener, token);
      void Promise.resolve().then(() => notifyListeners((other) => other === token));
      return () => void tokenByListener.delete(listener);
    },
    getRates: async () => getFakeRates(),
    getRateHistory: async (fromYear) => getFakeRateHistory(fromYear),
    async sendEvents() {},
  };
  return server;
}
