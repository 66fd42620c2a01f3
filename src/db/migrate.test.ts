import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listAccounts } from './accountQueries';
import type { SqliteConnection } from './connection';
import { SCHEMA_VERSION } from './migrate';
import { openNodeSqliteConnection } from '../../dev/fakes/nodeSqlite';
import { addAccount } from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';

let directory: string;
let path: string;
let connection: SqliteConnection;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'emberlog-test-'));
  path = join(directory, 'ledger.db');
  connection = openNodeSqliteConnection(path);
});

afterEach(async () => {
  await connection.close();
  rmSync(directory, { recursive: true });
});

test('a reopened file keeps its records and is not new', async () => {
  const database = await createTestDatabase({ connection });
  const account = await addAccount(database);
  await database.close();
  connection = openNodeSqliteConnection(path);

  const reopened = await createTestDatabase({ connection });

  expect([database.isNew, reopened.isNew]).toEqual([true, false]);
  expect(await reopened.read(listAccounts)).toEqual([account]);
});

test('every commit is synced to a write-ahead log', async () => {
  const synchronousFull = 2;

  await createTestDatabase({ connection });

  expect(await connection.query('PRAGMA journal_mode')).toEqual([['wal']]);
  expect(await connection.query('PRAGMA synchronous')).toEqual([[synchronousFull]]);
});

test.each([
  ['newerVersion', () => connection.query(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`)],
  ['migrationFailed', () => connection.query('CREATE TABLE valuations (conflict)')],
  ['unreadable', () => writeFileSync(path, 'not a database'.repeat(100))],
])('%s leaves the file untouched', async (code, prepareFile) => {
  await prepareFile();
  const expected = readFileSync(path);

  await expect(createTestDatabase({ connection })).rejects.toMatchObject({
    name: 'DatabaseOpenError',
    code,
  });

  expect(readFileSync(path).equals(expected)).toBe(true);
});
