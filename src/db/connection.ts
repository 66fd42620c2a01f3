export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each an array of column values. */
  query(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
