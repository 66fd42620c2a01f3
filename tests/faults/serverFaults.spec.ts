import { expect, test } from '@playwright/test';

import { countStatuses, launchServerPhone, readNoteById, writeUntilAborted } from './phoneLoad';
import { startPostgresCluster } from './postgresCluster';
import { startTemporaryServer } from '../../dev/temporaryServer';
import { createEmail } from '../support/server';

const POSTGRES_BIN_DIRECTORY = process.env.POSTGRES_BIN_DIRECTORY;
const POSTGRES_PORT = Number(process.env.TEST_POSTGRES_PORT ?? 54330);
const PHONES_PER_USER = 3;
const RECOVERY_TIMEOUT_MS = 120_000;

test.describe.configure({ mode: 'default', timeout: 900_000 });

const expectPolled = (read) => expect.poll(read, { timeout: RECOVERY_TIMEOUT_MS });

async function launchUser(server, userIndex, signal) {
  const email = createEmail();
  const phones = [];
  for (let index = 0; index < PHONES_PER_USER; index++) {
    phones.push(await launchServerPhone(server, email));
  }
  const writes = phones.map((phone, index) =>
    writeUntilAborted(phone, userIndex * PHONES_PER_USER + index, signal),
  );
  return { email, phones, writes: Promise.all(writes) };
}

async function waitUntilEachSyncsAgain(phones) {
  const previousCounts = phones.map((phone) => countStatuses([phone], 'synced'));
  for (const [index, phone] of phones.entries()) {
    await expectPolled(() => countStatuses([phone], 'synced')).toBeGreaterThan(
      previousCounts[index],
    );
  }
}

/** Injects each fault while every phone writes. No phone is ever told to sync. */
async function expectNothingLost(server, userCount, faults) {
  const load = new AbortController();
  const users = [];
  const getPhones = () => users.flatMap(({ phones }) => phones);
  try {
    while (users.length < userCount)
      users.push(await launchUser(server, users.length, load.signal));
    for (const injectFault of faults) {
      await waitUntilEachSyncsAgain(getPhones());
      await injectFault();
    }
    load.abort();

    let writeCount = 0;
    for (const { email, phones, writes } of users) {
      const results = await writes;
      const expected = Object.fromEntries(results.flatMap(({ noteById }) => [...noteById]));
      for (const result of results) writeCount += result.writeCount;
      for (const phone of phones) await expectPolled(() => readNoteById(phone)).toEqual(expected);
      // A new phone shows that the server has every record too.
      phones.push(await launchServerPhone(server, email));
      await expectPolled(() => readNoteById(phones.at(-1))).toEqual(expected);
    }

    const failedRunCount = countStatuses(getPhones(), 'offline', 'failed');
    expect(failedRunCount).toBeGreaterThan(0);
    console.log({ faultCount: faults.length, writeCount, failedRunCount });
  } finally {
    load.abort();
    for (const { manager } of getPhones()) manager.setSyncEnabled(false);
    await server.stop();
  }
}

test('phones catch up after the server is killed and its database connections are cut', async () => {
  const server = await startTemporaryServer();

  await expectNothingLost(server, 1, [
    server.terminateDatabaseConnections,
    server.killAndRestart,
    server.terminateDatabaseConnections,
  ]);
});

test('phones catch up after PostgreSQL restarts or crashes and the server is killed', async () => {
  test.skip(!POSTGRES_BIN_DIRECTORY, 'Set POSTGRES_BIN_DIRECTORY to the directory of initdb');
  const cluster = await startPostgresCluster(POSTGRES_BIN_DIRECTORY, POSTGRES_PORT);
  try {
    const server = await startTemporaryServer(cluster.url);
    const faults = [
      () => cluster.restart('fast'),
      server.killAndRestart,
      () => cluster.restart('immediate'),
    ];

    await expectNothingLost(server, 4, [...faults, ...faults]);
  } finally {
    await cluster.remove();
  }
});
