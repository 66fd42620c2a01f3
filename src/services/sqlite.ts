import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../db/connection';

const DATABASE_FILE_NAME = 'emberlog.db';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    async query(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        // finalizeAsync fails only by repeating the statement's error, which it would mask.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
