import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { deleteRecord, listRecords, toSyncRecord } from './records';
import { applyRemoteRecords, insertRecordsIfAbsent, writeRecords } from './recordWrites';
import { accounts } from './schema';
import {
  addAccount,
  buildAccount,
  buildTransaction,
  readBalance,
} from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';
import { EPOCH_TIMESTAMP } from '../domain/dates';

const NOW = '2026-06-15T12:00:00.000Z';
const FUTURE = '2026-06-15T13:59:59.999Z';
const FUTURE_PLUS_1_MS = '2026-06-15T14:00:00.000Z';
const ACCOUNT = buildAccount();

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase({ getNow: () => new Date(NOW) });
});

const writeAccount = (operation, overrides = {}) =>
  database.write((session) =>
    operation(session, [toSyncRecord('account', { ...ACCOUNT, ...overrides })]),
  );
const readAccountRow = () =>
  database.read(async ({ orm }) =>
    orm.select().from(accounts).where(eq(accounts.id, ACCOUNT.id)).get(),
  );

test('a local write is dirty and stamped with the clock', async () => {
  await writeAccount(writeRecords);

  expect(await readAccountRow()).toMatchObject({ updatedAt: NOW, syncState: 'dirty' });
});

test('a local write is stamped after a version from a clock that runs ahead', async () => {
  await writeAccount(applyRemoteRecords, { updatedAt: FUTURE });

  await writeAccount(writeRecords);

  expect(await readAccountRow()).toMatchObject({ updatedAt: FUTURE_PLUS_1_MS, syncState: 'dirty' });
});

test('a deletion is stamped after a version from a clock that runs ahead', async () => {
  await writeAccount(applyRemoteRecords, { updatedAt: FUTURE });

  await database.write((session) => deleteRecord(session, 'account', ACCOUNT.id));

  expect(await readAccountRow()).toMatchObject({
    updatedAt: FUTURE_PLUS_1_MS,
    deletedAt: NOW,
    syncState: 'dirty',
  });
});

test('a record that the app creates is dirty at the epoch', async () => {
  await writeAccount(insertRecordsIfAbsent);

  expect(await readAccountRow()).toMatchObject({ updatedAt: EPOCH_TIMESTAMP, syncState: 'dirty' });
});

test('a record that the app creates does not revive a deleted one', async () => {
  await writeAccount(writeRecords, { deletedAt: NOW });

  expect(await writeAccount(insertRecordsIfAbsent)).toBe(0);
  expect((await readAccountRow()).deletedAt).toBe(NOW);
});

test('a remote record wins a tie and becomes clean', async () => {
  await writeAccount(writeRecords);

  await writeAccount(applyRemoteRecords, { name: 'Remote', updatedAt: NOW });

  expect(await readAccountRow()).toMatchObject({ name: 'Remote', syncState: 'clean' });
});

test('an older remote record changes nothing', async () => {
  await writeAccount(writeRecords);

  await writeAccount(applyRemoteRecords, { name: 'Remote', updatedAt: EPOCH_TIMESTAMP });

  expect(await readAccountRow()).toMatchObject({ name: 'Cash', syncState: 'dirty' });
});

test('transactions that arrive before their account count once it arrives', async () => {
  const record = toSyncRecord(
    'transaction',
    buildTransaction({ accountId: ACCOUNT.id, amount: 7 }),
  );
  await database.write((session) => applyRemoteRecords(session, [record]));

  await writeAccount(applyRemoteRecords);

  expect(await readBalance(database, ACCOUNT.id)).toBe(-7);
});

test('a write of several batches reads back page by page', async () => {
  const { id: accountId } = await addAccount(database);
  const records = Array.from({ length: 2500 }, () =>
    toSyncRecord('transaction', buildTransaction({ accountId, updatedAt: NOW })),
  );
  await database.write((session) => writeRecords(session, records));

  const stored = await database.read(async (session) => {
    const firstPage = await listRecords(session, 'transaction', { limit: 2000 });
    const afterId = firstPage.at(-1).id;
    return [...firstPage, ...(await listRecords(session, 'transaction', { limit: 2000, afterId }))];
  });

  expect(stored.map((record) => toSyncRecord('transaction', record))).toEqual(records);
});
