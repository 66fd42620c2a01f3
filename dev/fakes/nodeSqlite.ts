import BetterSqlite from 'better-sqlite3';

import { createConnection, type SqliteConnection, type SqlValue } from '../../src/db/connection';

/** Opens real SQLite in Node, for tests and benchmarks. */
export function openNodeSqliteConnection(path = ':memory:'): SqliteConnection {
  const database = new BetterSqlite(path);
  return createConnection({
    async prepare(sql) {
      const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
      return {
        async execute(parameters) {
          if (statement.reader) return statement.raw().all(...parameters);
          statement.run(...parameters);
          return [];
        },
        // better-sqlite3 finalizes a statement when it is garbage collected.
        async finalize() {},
      };
    },
    async close() {
      database.close();
    },
  });
}
