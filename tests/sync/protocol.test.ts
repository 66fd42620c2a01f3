import { createFakeServer } from '../../dev/fakes/server';
import { listCategories, updateCategory } from '../../src/db/categories';
import { getPreferences, updatePreferences } from '../../src/db/preferences';
import { countUnreadableRecords, syncCursor } from '../../src/db/pulledRecords';
import { toSyncRecord } from '../../src/db/records';
import { writeRecords } from '../../src/db/recordWrites';
import { countChangesInState, countUnsyncedChanges } from '../../src/db/syncStates';
import { updateTransaction } from '../../src/db/transactions';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { syncRecordSchema } from '../../src/domain/recordSchemas';
import { ApiError } from '../../src/services/api/apiError';
import { buildTransaction } from '../support/factories';
import {
  addNotes,
  EMAIL,
  holdResponses,
  launchPhone,
  launchSignedInPhone,
  listCalls,
  readCloudNotes,
  readNotes,
  refuseNote,
  waitForSync,
} from '../support/syncPhone';

const HOUR_MS = 3_600_000;

let server;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-06-15T08:00:00Z') });
  server = createFakeServer();
});
afterEach(() => jest.restoreAllMocks());

function editNote({ database }, id, note) {
  return database.write((session) => updateTransaction(session, id, { note }));
}

function buildRecords(count, overrides = {}) {
  return Array.from({ length: count }, () =>
    toSyncRecord('transaction', buildTransaction(overrides)),
  );
}

function countRejected({ database }) {
  return database.read((session) => countChangesInState(session, 'rejected'));
}

describe('conflicts', () => {
  test('an edit made offline at 09:00 and uploaded at 11:00 reaches a phone that synced at 10:00', async () => {
    const [phoneA, phoneB] = [await launchSignedInPhone(server), await launchSignedInPhone(server)];
    const [{ id }] = await addNotes(phoneA, 'Lunch');
    await waitForSync();
    phoneA.api.setOnline(false);
    jest.setSystemTime(new Date('2026-06-15T09:00:00Z'));
    await editNote(phoneA, id, 'Brunch');
    jest.setSystemTime(new Date('2026-06-15T10:00:00Z'));
    await addNotes(phoneB, 'Taxi');
    await waitForSync();

    jest.setSystemTime(new Date('2026-06-15T11:00:00Z'));
    phoneA.api.setOnline(true);
    await waitForSync();

    expect(await readNotes(phoneB)).toEqual(['Brunch', 'Taxi']);
  });

  test('a later edit beats one from a phone whose clock is an hour ahead', async () => {
    const phoneA = await launchSignedInPhone(server, { clockOffsetMs: HOUR_MS });
    const phoneB = await launchSignedInPhone(server);
    const [{ id }] = await addNotes(phoneA, 'From A');
    await waitForSync();

    await editNote(phoneB, id, 'From B');
    await waitForSync();

    expect([await readNotes(phoneA), await readNotes(phoneB)]).toEqual([['From B'], ['From B']]);
  });

  test('a second phone duplicates no default category and undoes no rename', async () => {
    const phoneA = await launchSignedInPhone(server);
    await phoneA.database.write((session) =>
      updateCategory(session, DEFAULT_CATEGORIES.food.id, { name: 'Eating out' }),
    );
    await waitForSync();

    const phoneB = await launchSignedInPhone(server);

    for (const { database } of [phoneA, phoneB]) {
      const categories = await database.read(listCategories);
      expect(categories).toHaveLength(Object.keys(DEFAULT_CATEGORIES).length);
      expect(categories.flatMap(({ name }) => name ?? [])).toEqual(['Eating out']);
    }
  });

  test.each([
    ['came from its region', () => {}],
    ['the user chose', (session) => updatePreferences(session, { baseCurrency: 'EUR' })],
  ])('a second phone adopts a base currency that %s', async (_, writePreferences) => {
    const phoneA = await launchSignedInPhone(server, { regionCurrency: 'EUR' });
    await phoneA.database.write(writePreferences);
    await waitForSync();

    const phoneB = await launchSignedInPhone(server, { regionCurrency: 'JPY' });

    expect(await phoneB.database.read(getPreferences)).toMatchObject({ baseCurrency: 'EUR' });
  });
});

describe('push', () => {
  test('an edit made while its record is in flight is sent too', async () => {
    const phone = await launchSignedInPhone(server);
    const releaseResponses = holdResponses(server, 'pushRecords');
    const [{ id }] = await addNotes(phone, 'First');
    await waitForSync();

    await editNote(phone, id, 'Second');
    await releaseResponses();

    expect(readCloudNotes(server)).toEqual(['Second']);
  });

  test('one invalid record does not hold up the others', async () => {
    const phone = await launchSignedInPhone(server);
    refuseNote(server, 'Refused');

    await addNotes(phone, 'Lunch', 'Refused', 'Taxi');
    await waitForSync();

    expect(readCloudNotes(server)).toEqual(['Lunch', 'Taxi']);
    expect(await countRejected(phone)).toBe(1);
  });

  test('a rejected record is sent again after its next edit', async () => {
    const phone = await launchSignedInPhone(server);
    refuseNote(server, 'Refused');
    const [{ id }] = await addNotes(phone, 'Refused');
    await waitForSync();

    await editNote(phone, id, 'Fixed');
    await waitForSync();

    expect(readCloudNotes(server)).toEqual(['Fixed']);
    expect(await countRejected(phone)).toBe(0);
  });

  test('a 422 does not set aside a version written after the request', async () => {
    const phone = await launchSignedInPhone(server);
    refuseNote(server, 'Refused');
    const releaseResponses = holdResponses(server, 'pushRecords');
    const [{ id }] = await addNotes(phone, 'Refused');
    await waitForSync();

    await editNote(phone, id, 'Fixed');
    await releaseResponses();

    expect(readCloudNotes(server)).toEqual(['Fixed']);
  });

  test.each(['timeout', 'batchTooLarge'])(
    'batches start at 250 and halve after %s',
    async (kind) => {
      const phone = await launchSignedInPhone(server);
      const { pushRecords } = server;
      server.pushRecords = (token, records) =>
        records.length > 200 ? Promise.reject(new ApiError({ kind })) : pushRecords(token, records);
      phone.api.calls.length = 0;

      await phone.database.write((session) => writeRecords(session, buildRecords(300)));
      await jest.advanceTimersByTimeAsync(60_000);

      const batchSizes = listCalls(phone.api, 'pushRecords').map(([, records]) => records.length);
      expect(batchSizes.slice(0, 2)).toEqual([250, 125]);
      expect(readCloudNotes(server)).toHaveLength(300);
    },
  );

  test('a full cloud copy keeps changes waiting, and still delivers those of other phones', async () => {
    const phone = await launchSignedInPhone(server);
    server.pushRecords = () => Promise.reject(new ApiError({ kind: 'recordLimitReached' }));
    server.getCloudCopy(EMAIL).storeRecords(buildRecords(1, { note: 'Remote' }));

    await addNotes(phone, 'Local');
    await waitForSync();

    expect(await readNotes(phone)).toEqual(['Local', 'Remote']);
    expect(await phone.database.read(countUnsyncedChanges)).toBe(2);
    expect(phone.statuses.at(-1)).toEqual({ phase: 'recordLimitReached' });
  });
});

describe('pull', () => {
  test('a long download reports its progress', async () => {
    server.getCloudCopy(EMAIL).storeRecords(buildRecords(977));

    const phone = await launchSignedInPhone(server);

    expect(phone.statuses.flatMap(({ progress }) => progress ?? [])).toEqual([
      { direction: 'download', doneCount: 250, totalCount: 1000 },
      { direction: 'download', doneCount: 750, totalCount: 1000 },
    ]);
  });

  test('a long download notifies subscribers after its first and last page only', async () => {
    const phone = await launchSignedInPhone(server);
    server.getCloudCopy(EMAIL).storeRecords(buildRecords(2500));
    const listener = jest.fn();
    phone.database.subscribe(listener);

    phone.manager.syncNow();
    await waitForSync();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('an empty pull causes no notification and no further request', async () => {
    const phone = await launchSignedInPhone(server);
    const listener = jest.fn();
    phone.database.subscribe(listener);
    phone.api.calls.length = 0;

    phone.manager.syncNow();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.api.calls.map(({ method }) => method)).toEqual(['pullRecords']);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a page whose cursor cannot be stored is not stored either', async () => {
    const phone = await launchSignedInPhone(server);
    server.getCloudCopy(EMAIL).storeRecords(buildRecords(1));
    jest.spyOn(syncCursor, 'set').mockRejectedValue(new Error('The disk is full'));

    phone.manager.syncNow();
    await waitForSync();

    expect(await readNotes(phone)).toEqual([]);
    expect(phone.statuses.at(-1)).toEqual({ phase: 'failed' });
  });

  test('a record that this release cannot read does not hold up its page', async () => {
    const [readable, unreadable] = buildRecords(2);
    server.getCloudCopy(EMAIL).storeRecords([{ ...unreadable, recordType: 'budget' }, readable]);

    const phone = await launchSignedInPhone(server);

    expect(await readNotes(phone)).toEqual(['Lunch']);
    expect(await phone.database.read(countUnreadableRecords)).toBe(1);
  });

  test('an unreadable record is applied at launch by a release that can read it', async () => {
    const records = buildRecords(1, { note: 'From a newer release' });
    server.getCloudCopy(EMAIL).storeRecords(records);
    const { safeParse } = syncRecordSchema;
    const olderSchema = jest
      .spyOn(syncRecordSchema, 'safeParse')
      .mockImplementation((record) => safeParse(record.id === records[0].id ? null : record));
    const { connection, tokenStore, manager } = await launchSignedInPhone(server);
    manager.setSyncEnabled(false);
    olderSchema.mockRestore();

    const phone = await launchPhone(server, { connection, tokenStore });

    expect(await readNotes(phone)).toEqual(['From a newer release']);
    expect(await phone.database.read(countUnreadableRecords)).toBe(0);
  });

  test('a readable version replaces an unreadable one', async () => {
    const [record] = buildRecords(1);
    const cloudCopy = server.getCloudCopy(EMAIL);
    cloudCopy.storeRecords([{ ...record, data: { ...record.data, source: 'watch' } }]);
    const phone = await launchSignedInPhone(server);

    cloudCopy.storeRecords([{ ...record, updatedAt: '2026-06-16T00:00:00.000Z' }]);
    phone.manager.syncNow();
    await waitForSync();

    expect(await phone.database.read(countUnreadableRecords)).toBe(0);
  });
});

describe('triggers', () => {
  test('a burst of writes is pushed in one request', async () => {
    const phone = await launchSignedInPhone(server);
    phone.api.calls.length = 0;

    await addNotes(phone, 'Lunch', 'Taxi', 'Coffee');
    await waitForSync();

    expect(listCalls(phone.api, 'pushRecords')).toHaveLength(1);
  });

  test('a live socket that failed is opened again', async () => {
    const { openLiveSocket } = server;
    jest
      .spyOn(server, 'openLiveSocket')
      .mockImplementationOnce((_, listener) => {
        setTimeout(() => listener.onClose('disconnected'));
        return () => {};
      })
      .mockImplementation(openLiveSocket);
    const [phoneA, phoneB] = [await launchSignedInPhone(server), await launchSignedInPhone(server)];

    await addNotes(phoneB, 'Lunch');
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readNotes(phoneA)).toEqual(['Lunch']);
  });

  test('nothing is sent while sync is switched off', async () => {
    const phone = await launchSignedInPhone(server);
    phone.manager.setSyncEnabled(false);
    phone.api.calls.length = 0;

    await addNotes(phone, 'Lunch');
    phone.api.setOnline(true);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.api.calls).toEqual([]);
  });
});
