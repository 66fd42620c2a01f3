import { eq } from 'drizzle-orm';

import { metadata } from './schema';
import type { Session, WriteSession } from './session';

export interface MetadataEntry<Value> {
  get(session: Session): Promise<Value | null>;
  /** null removes the entry. */
  set(session: WriteSession, value: Value | null): Promise<void>;
}

/** Declares a JSON value that is stored with the ledger, never syncs, and is erased with it. */
export function defineMetadataEntry<Value>(key: string): MetadataEntry<Value> {
  return {
    async get(session) {
      const [row] = await session.orm.select().from(metadata).where(eq(metadata.key, key));
      return row ? (row.value as Value) : null;
    },
    async set(session, value) {
      await session.orm.delete(metadata).where(eq(metadata.key, key));
      if (value !== null) await session.orm.insert(metadata).values({ key, value });
    },
  };
}
