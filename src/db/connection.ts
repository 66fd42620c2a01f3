export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each an array of column values. */
  query(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export interface PreparedStatement {
  /** Steps the statement to its end, and returns its rows. */
  execute(parameters: SqlValue[]): Promise<SqlValue[][]>;
  finalize(): Promise<void>;
}

export interface SqliteDriver {
  prepare(sql: string): Promise<PreparedStatement>;
  /** Also finalizes the remaining statements. */
  close(): Promise<void>;
}

export const MAX_CACHED_STATEMENT_COUNT = 100;

/** Reuses recent statements, since preparing one takes longer than running most of them. */
export function createConnection(driver: SqliteDriver): SqliteConnection {
  /** The least recently used comes first. A running statement is absent. */
  const idleStatements = new Map<string, PreparedStatement>();

  async function releaseStatement(sql: string, statement: PreparedStatement): Promise<void> {
    idleStatements.set(sql, statement);
    for (const [oldestSql, oldestStatement] of idleStatements) {
      if (idleStatements.size <= MAX_CACHED_STATEMENT_COUNT) return;
      idleStatements.delete(oldestSql);
      await oldestStatement.finalize();
    }
  }

  return {
    async query(sql, parameters = []) {
      const statement = idleStatements.get(sql) ?? (await driver.prepare(sql));
      idleStatements.delete(sql);
      const rows = await statement.execute(parameters).catch(async (error: unknown) => {
        // finalize fails only by repeating the statement's error.
        await statement.finalize().catch(() => undefined);
        throw error;
      });
      await releaseStatement(sql, statement);
      return rows;
    },
    close() {
      idleStatements.clear();
      return driver.close();
    },
  };
}
