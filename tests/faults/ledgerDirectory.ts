import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { v5 as createNameBasedUuid } from 'uuid';

import { createFakeCloudCopy } from '../../dev/fakes/cloudCopy';
import { openNodeSqliteConnection } from '../../dev/fakes/nodeSqlite';
import { createTestDatabase } from '../support/testDatabase';

// A ledger directory holds what outlives the app's process: its database file and its cloud copy.

export function openConnection(directory: string) {
  return openNodeSqliteConnection(join(directory, 'emberlog.db'));
}

/** Its ids depend only on idPrefix, so that each run of an operation writes the same rows. */
export function openDeterministicDatabase(connection, idPrefix: string) {
  let idCount = 0;
  const createId = () => createNameBasedUuid(`${idPrefix}${idCount++}`, createNameBasedUuid.URL);
  return createTestDatabase({ connection, createId });
}

export function storeCloudRecords(directory: string, records) {
  appendFileSync(join(directory, 'cloud.jsonl'), `${JSON.stringify(records)}\n`);
}

export function loadCloudCopy(directory: string) {
  const cloudCopy = createFakeCloudCopy();
  const text = readFileSync(join(directory, 'cloud.jsonl'), 'utf8');
  for (const line of text.trim().split('\n')) cloudCopy.storeRecords(JSON.parse(line));
  return cloudCopy;
}

/** Returns the schema version and every row of every table. */
export async function dumpDatabase(connection) {
  const dump = { version: await connection.query('PRAGMA user_version') };
  const tables = await connection.query("select name from sqlite_schema where type = 'table'");
  for (const [name] of tables) dump[name] = await connection.query(`select * from ${name}`);
  return JSON.stringify(dump);
}
