import { randomUUID } from 'node:crypto';

import { openNodeSqliteConnection } from '../../dev/fakes/nodeSqlite';
import { type Database, type DatabaseOptions, openDatabase } from '../../src/db/database';
import { toDate } from '../../src/domain/dates';

export const TEST_TODAY = '2026-06-15';

/** Opens a migrated in-memory database in USD, whose clock stands at local noon of TEST_TODAY. */
export function createTestDatabase(options: Partial<DatabaseOptions> = {}): Promise<Database> {
  return openDatabase({
    connection: options.connection ?? openNodeSqliteConnection(),
    createId: randomUUID,
    getNow: () => toDate(TEST_TODAY),
    regionCurrency: 'USD',
    ...options,
  });
}
