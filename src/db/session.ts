import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from './connection';
import type { Currency } from '../domain/currencies';
import { type LocalDate, type Timestamp, toLocalDate } from '../domain/dates';

/** Exclusive use of the connection, valid until the callback that received it settles. */
export interface Session {
  /** Rows of a raw `sql` query are arrays: read them with `orm.values`. */
  orm: SqliteRemoteDatabase;
}

export interface WriteContext {
  regionCurrency: Currency;
  createId(): string;
  getNow(): Date;
  /** Returns a `createdAt` value, strictly increasing so that records keep their creation order. */
  createTimestamp(): Timestamp;
}

export interface WriteSession extends Session, WriteContext {
  /** Set when a record becomes dirty; subscribers receive it after the commit. */
  hasLocalChanges: boolean;
}

export function getToday(session: WriteSession): LocalDate {
  return toLocalDate(session.getNow());
}

/**
 * Runs operation's statements one at a time. After a statement fails, or operation settles, every
 * later statement is refused: SQLite may have rolled back already, and would commit it alone.
 */
export async function runSession<Result>(
  connection: SqliteConnection,
  operation: (session: Session) => Promise<Result>,
): Promise<Result> {
  let lastStatement: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  const orm = drizzle(async (sql, parameters, method) => {
    if (isClosed) throw new Error('The database session was used after its callback settled');
    const statement = lastStatement.then(() => connection.query(sql, parameters));
    lastStatement = statement;
    const rows = await statement;
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });

  try {
    return await operation({ orm });
  } catch (error) {
    // drizzle's wrapper hides SQLite's error and quotes the parameters, which are financial data.
    throw error instanceof DrizzleQueryError ? error.cause : error;
  } finally {
    isClosed = true;
    await lastStatement.catch(() => undefined);
  }
}

/** Runs operation in one SQL transaction, which any error rolls back. */
export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: (session: Session) => Promise<Result>,
): Promise<Result> {
  try {
    return await runSession(connection, async (session) => {
      await session.orm.run('BEGIN IMMEDIATE');
      const result = await operation(session);
      await session.orm.run('COMMIT');
      return result;
    });
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back and ROLLBACK itself fails.
    await connection.query('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
