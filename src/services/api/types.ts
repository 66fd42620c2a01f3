import type { components } from './generated';
import type { Language } from '../../domain/languages';
import type { RateTable } from '../../domain/rates';
import type { SyncRecord } from '../../domain/records';

export type ApiSchemas = components['schemas'];

export type SignInGrant = ApiSchemas['VerifyResponse'];
export type DiagnosticEvent = ApiSchemas['EventBatch']['events'][number];
export type ScreenName = ApiSchemas['ScreenEvent']['name'];
export type FeatureName = ApiSchemas['FeatureEvent']['name'];

export interface PullPage extends Omit<ApiSchemas['PullResponse'], 'records'> {
  /** The caller validates each record, so that an invalid one does not fail its page. */
  records: { recordType: string; id: string }[];
}

export interface LiveListener {
  onChange(): void;
  onClose(reason: 'unauthorized' | 'disconnected'): void;
}

/** The server's routes. Every method that returns a promise rejects with ApiError. */
export interface Api {
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignInGrant>;
  revokeToken(token: string): Promise<void>;
  deleteUser(token: string): Promise<void>;
  pushRecords(token: string, records: SyncRecord[]): Promise<void>;
  /** since is an earlier page's nextSince, or null to start from the first record. */
  /** remainingCount may stop at countLimit, which saves the server from counting every record. */
  pullRecords(
    token: string,
    since: string | null,
    limit: number,
    countLimit?: number,
  ): Promise<PullPage>;
  /** Returns the function that closes the socket, after which listener is not called. */
  openLiveSocket(token: string, listener: LiveListener): () => void;
  /** Returns the latest table, against RATE_BASE_CURRENCY. */
  getRates(): Promise<RateTable>;
  /** Returns one table for each complete month since January of fromYear, oldest first. */
  getRateHistory(fromYear: number): Promise<RateTable[]>;
  sendEvents(events: DiagnosticEvent[]): Promise<void>;
}
