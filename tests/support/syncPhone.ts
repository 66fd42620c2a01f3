import { randomUUID } from 'node:crypto';

import { addAccount, addTransaction, buildTransaction } from './factories';
import { createTestDatabase } from './testDatabase';
import { createFakeApi } from '../../dev/fakes/api';
import { openNodeSqliteConnection } from '../../dev/fakes/nodeSqlite';
import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/server';
import { createFakeTokenStore } from '../../dev/fakes/tokenStore';
import { listRecords, toSyncRecord } from '../../src/db/records';
import { RECORD_TYPES } from '../../src/db/recordTables';
import { updateTransaction } from '../../src/db/transactions';
import { createSessionManager } from '../../src/sync/sessionManager';

export const HOUR_MS = 3_600_000;
export const EMAIL = 'sam@example.com';
export const OTHER_EMAIL = 'alex@example.com';

export async function requestCredentials(server, email = EMAIL) {
  await server.requestCode(email, 'en');
  return { ...(await server.verifyCode(email, FAKE_SIGN_IN_CODE)), email };
}

/** Advances Jest's fake timers past the write debounce, so that every due sync completes. */
export function waitForSync() {
  return jest.advanceTimersByTimeAsync(500);
}

/**
 * Launches the real database and sync code without screens. Pass an earlier phone's connection and
 * tokenStore to relaunch it.
 */
export async function launchPhone(
  server,
  {
    api = createFakeApi(server),
    connection = openNodeSqliteConnection(),
    tokenStore = createFakeTokenStore(),
    clockOffsetMs = 0,
    regionCurrency = 'USD',
    createId = randomUUID,
  } = {},
) {
  const getNow = () => new Date(Date.now() + clockOffsetMs);
  const database = await createTestDatabase({ connection, getNow, regionCurrency, createId });
  const phone = { api, connection, tokenStore, database, session: null, statuses: [] };
  phone.manager = createSessionManager({
    database,
    api,
    tokenStore,
    onSessionChange: (session) => (phone.session = session),
    onSyncStatusChange: (status) => phone.statuses.push(status),
  });
  api.subscribeToReconnect(phone.manager.reconnect);
  await phone.manager.restoreSession();
  phone.manager.setSyncEnabled(true);
  return phone;
}

export async function signIn(phone, { email = EMAIL, choice = 'keep' } = {}) {
  await phone.manager.signIn(await requestCredentials(phone.api.server, email), choice);
  await waitForSync();
}

export async function launchSignedInPhone(server, options = {}) {
  const phone = await launchPhone(server, options);
  await signIn(phone, options);
  return phone;
}

/** Returns every record of the given types, deleted ones included, as sync sends them. */
export function readSyncRecords({ database }, recordTypes = RECORD_TYPES) {
  return database.read(async (session) => {
    const records = [];
    for (const recordType of recordTypes) {
      const rows = await listRecords(session, recordType, { limit: 1_000_000 });
      rows.sort((left, right) => (left.id < right.id ? -1 : 1));
      records.push(...rows.map((row) => toSyncRecord(recordType, row)));
    }
    return records;
  });
}

/** Adds an account with one transaction for each note, and returns the transactions. */
export async function addNotes({ database }, ...notes) {
  const { id: accountId } = await addAccount(database);
  const transactions = [];
  for (const note of notes) transactions.push(await addTransaction(database, { accountId, note }));
  return transactions;
}

export function editNote({ database }, id, note) {
  return database.write((session) => updateTransaction(session, id, { note }));
}

export function buildTransactionRecords(count, overrides = {}) {
  return Array.from({ length: count }, () =>
    toSyncRecord('transaction', buildTransaction(overrides)),
  );
}

export async function readNotes(phone) {
  return (await readSyncRecords(phone, ['transaction'])).map(({ data }) => data.note).sort();
}

export function readCloudNotes(server, email = EMAIL) {
  const records = server.getCloudCopy(email).listRecords();
  return records
    .flatMap(({ recordType, data }) => (recordType === 'transaction' ? [data.note] : []))
    .sort();
}

export function listCalls(api, method) {
  return api.calls.filter((call) => call.method === method).map((call) => call.parameters);
}

/** Makes the server answer method at once but deliver the response only when the result is called. */
export function holdResponses(server, method) {
  const handleRequest = server[method];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  server[method] = (...parameters) => handleRequest(...parameters).finally(() => released);
  return async () => {
    server[method] = handleRequest;
    release();
    await waitForSync();
  };
}

/** Makes the server answer 422 for each record with this note. */
export function refuseNote(server, note) {
  server.isRecordValid = ({ data }) => data.note !== note;
}
