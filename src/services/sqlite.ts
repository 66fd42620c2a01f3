import { openDatabaseAsync } from 'expo-sqlite';

import { createConnection, type SqliteConnection, type SqlValue } from '../db/connection';

const DATABASE_FILE_NAME = 'emberlog.db';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return createConnection({
    async prepare(sql) {
      const statement = await database.prepareAsync(sql);
      return {
        async execute(parameters) {
          const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters);
          return (await result.getAllAsync()) as SqlValue[][];
        },
        finalize: () => statement.finalizeAsync(),
      };
    },
    close: () => database.closeAsync(),
  });
}
