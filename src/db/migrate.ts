import type { SqliteConnection } from './connection';
import migrations from './migrations/statements.json';
import { seedDefaults } from './seedDefaults';
import { runTransaction, type WriteContext } from './session';

export const SCHEMA_VERSION = migrations.length;

export type DatabaseOpenCode = 'newerVersion' | 'migrationFailed' | 'unreadable';

/** The database could not be opened, and its file is unchanged. */
export class DatabaseOpenError extends Error {
  override readonly name = 'DatabaseOpenError';
  readonly code: DatabaseOpenCode;

  constructor(code: DatabaseOpenCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.code = code;
  }
}

async function readSchemaVersion(connection: SqliteConnection): Promise<number> {
  try {
    const [row] = await connection.query('PRAGMA user_version');
    return Number(row?.[0]);
  } catch (error) {
    throw new DatabaseOpenError('unreadable', 'Cannot read user_version from the file', error);
  }
}

/** Applies the pending migrations and the defaults in one transaction. Returns the old version. */
export async function migrateDatabase(
  connection: SqliteConnection,
  context: WriteContext,
): Promise<number> {
  const version = await readSchemaVersion(connection);
  if (version === SCHEMA_VERSION) return version;
  if (version > SCHEMA_VERSION) {
    const message = `Schema version ${version} is newer than supported version ${SCHEMA_VERSION}`;
    throw new DatabaseOpenError('newerVersion', message);
  }

  try {
    await runTransaction(connection, async ({ orm }) => {
      for (const statement of migrations.slice(version).flat()) await orm.run(statement);
      await seedDefaults({ ...context, orm, hasLocalChanges: false });
      await orm.run(`PRAGMA user_version = ${SCHEMA_VERSION}`);
    });
  } catch (error) {
    const message = `Migration from schema version ${version} to ${SCHEMA_VERSION} failed`;
    throw new DatabaseOpenError('migrationFailed', message, error);
  }
  return version;
}
