import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '../../src/db/connection';

/** Opens real SQLite in Node, for tests and benchmarks. */
export function openNodeSqliteConnection(path = ':memory:'): SqliteConnection {
  const database = new BetterSqlite(path);
  return {
    async query(sql, parameters = []) {
      const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
