import { seedDemoLedger } from '../../dev/demoLedger';
import { createFakeServer, FAKE_SIGN_IN_CODE } from '../../dev/fakes/server';
import { toSyncRecord } from '../../src/db/records';
import { readFailure } from '../support/apiFailure';
import { expect } from '../support/browser';
import { buildTransaction } from '../support/factories';
import { createEmail, test } from '../support/server';
import { readSyncRecords } from '../support/syncPhone';
import { createTestDatabase, TEST_TODAY } from '../support/testDatabase';

const EARLIER = '2026-06-15T08:00:00.000Z';
const LATER = '2026-06-15T10:00:00.000Z';

const TESTS_BY_SERVER = {
  real: test,
  fake: test.extend({
    server: [
      { api: createFakeServer(), readCode: async () => FAKE_SIGN_IN_CODE },
      { scope: 'worker' },
    ],
  }),
};

async function signIn({ api, readCode }, email = createEmail()) {
  await api.requestCode(email, 'en');
  const { token, userId } = await api.verifyCode(email, await readCode(email.toLowerCase()));
  return {
    email,
    token,
    userId,
    push: (...records) => api.pushRecords(token, records),
    pull: (since = null, limit = 1000) => api.pullRecords(token, since, limit),
  };
}

function buildRecord(overrides) {
  return toSyncRecord('transaction', buildTransaction(overrides));
}

function reviseRecord(record, updatedAt, note) {
  return { ...record, updatedAt, data: { ...record.data, note } };
}

/** Returns the socket's events, once it has sent its first message. */
async function openSocket({ api }, { token }) {
  const events = [];
  api.openLiveSocket(token, {
    onChange: () => events.push('changed'),
    onClose: (reason) => events.push(reason),
  });
  await expect.poll(() => events).toEqual(['changed']);
  return events;
}

for (const [name, test] of Object.entries(TESTS_BY_SERVER)) {
  test.describe(`the ${name} server`, () => {
    test('refuses a wrong code', async ({ server: { api, readCode } }) => {
      const email = createEmail();
      await api.requestCode(email, 'en');
      const wrongCode = (await readCode(email)) === '000000' ? '000001' : '000000';

      expect(await readFailure(api.verifyCode(email, wrongCode))).toEqual({ kind: 'wrongCode' });
    });

    test('accepts a code once', async ({ server: { api, readCode } }) => {
      const email = createEmail();
      await api.requestCode(email, 'en');
      const code = await readCode(email);
      await api.verifyCode(email, code);

      expect(await readFailure(api.verifyCode(email, code))).toEqual({ kind: 'expiredCode' });
    });

    test('compares addresses without case', async ({ server }) => {
      const { email, userId } = await signIn(server);

      expect(await signIn(server, email.toUpperCase())).toMatchObject({ userId });
    });

    test('returns the records of a whole ledger unchanged', async ({ server }) => {
      const database = await createTestDatabase();
      await seedDemoLedger(database, TEST_TODAY);
      const records = (await readSyncRecords({ database })).slice(0, 1000);
      const user = await signIn(server);

      await user.push(...records);

      expect((await user.pull()).records).toEqual(records);
    });

    test('stores a version only if it is newer', async ({ server }) => {
      const user = await signIn(server);
      const record = buildRecord({ updatedAt: LATER });
      await user.push(record);

      await user.push(reviseRecord(record, EARLIER, 'Older'));
      await user.push(reviseRecord(record, LATER, 'Tied'));

      expect((await user.pull()).records).toEqual([record]);
    });

    test('delivers an old edit that was uploaded after the cursor', async ({ server }) => {
      const user = await signIn(server);
      await user.push(buildRecord({ updatedAt: LATER }));
      const { nextSince } = await user.pull();
      const lateRecord = buildRecord({ updatedAt: EARLIER });

      await user.push(lateRecord);

      expect((await user.pull(nextSince)).records).toEqual([lateRecord]);
    });

    test('pages through one batch with no gap or repeat', async ({ server }) => {
      const user = await signIn(server);
      const records = [buildRecord(), buildRecord(), buildRecord()];
      await user.push(...records);

      const firstPage = await user.pull(null, 2);
      const lastPage = await user.pull(firstPage.nextSince, 2);
      const emptyPage = await user.pull(lastPage.nextSince, 2);

      expect(firstPage).toMatchObject({
        records: records.slice(0, 2),
        hasMore: true,
        remainingCount: 1,
      });
      expect(lastPage).toMatchObject({
        records: records.slice(2),
        hasMore: false,
        remainingCount: 0,
      });
      expect(emptyPage).toMatchObject({ records: [], nextSince: lastPage.nextSince });
    });

    test('names each invalid record, and stores none of the batch', async ({ server }) => {
      const user = await signIn(server);

      const push = user.push(
        buildRecord(),
        buildRecord({ amount: 0 }),
        buildRecord({ date: 'soon' }),
      );

      expect(await readFailure(push)).toEqual({ kind: 'invalidRecords', indexes: [1, 2] });
      expect((await user.pull()).records).toEqual([]);
    });

    test('refuses a batch of more than 1,000 records', async ({ server }) => {
      const user = await signIn(server);

      const push = user.push(...Array.from({ length: 1001 }, () => buildRecord()));

      expect(await readFailure(push)).toEqual({ kind: 'batchTooLarge' });
    });

    test("lets no user read or overwrite another's record, even with the same id", async ({
      server,
    }) => {
      const [firstUser, secondUser] = [await signIn(server), await signIn(server)];
      const record = buildRecord({ updatedAt: EARLIER });
      const sameIdRecord = reviseRecord(record, LATER, 'Other user');

      await firstUser.push(record, buildRecord());
      await secondUser.push(sameIdRecord);

      expect((await firstUser.pull()).records[0]).toEqual(record);
      expect((await secondUser.pull()).records).toEqual([sameIdRecord]);
    });

    test("announces a push on the user's other session", async ({ server }) => {
      const user = await signIn(server);
      const events = await openSocket(server, await signIn(server, user.email));

      await user.push(buildRecord());

      await expect.poll(() => events).toEqual(['changed', 'changed']);
    });

    test('ends a revoked session and its socket', async ({ server }) => {
      const user = await signIn(server);
      const events = await openSocket(server, user);

      await server.api.revokeToken(user.token);

      expect(await readFailure(user.pull())).toEqual({ kind: 'unauthorized' });
      await expect.poll(() => events.at(-1)).toBe('unauthorized');
    });

    test('gives a deleted user a new id and no records', async ({ server }) => {
      const user = await signIn(server);
      await user.push(buildRecord());

      await server.api.deleteUser(user.token);

      const newUser = await signIn(server, user.email);
      expect(newUser.userId).not.toBe(user.userId);
      expect((await newUser.pull()).records).toEqual([]);
    });

    test('serves the latest rates', async ({ server: { api } }) => {
      expect((await api.getRates()).rates).toMatchObject({ EUR: 0.92, GBP: 0.79 });
    });

    test('serves one rate table a month from the given year', async ({ server: { api } }) => {
      const tables = await api.getRateHistory(2024);

      expect(tables.slice(0, 2).map(({ date }) => date)).toEqual(['2024-01-01', '2024-02-01']);
    });

    test('accepts each kind of event', async ({ server: { api } }) => {
      const request = api.sendEvents([
        { kind: 'screen', name: 'log' },
        { kind: 'feature', name: 'csvExport' },
        { kind: 'crash', name: 'TypeError' },
      ]);

      await expect(request).resolves.toBeUndefined();
    });
  });
}
