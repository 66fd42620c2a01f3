import { createFakeServer } from '../../dev/fakes/server';
import { countUnreadableRecords, syncCursor } from '../../src/db/pulledRecords';
import { syncRecordSchema } from '../../src/domain/recordSchemas';
import {
  buildTransactionRecords,
  EMAIL,
  HOUR_MS,
  launchPhone,
  launchSignedInPhone,
  readNotes,
  waitForSync,
} from '../support/syncPhone';

let server;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-06-15T08:00:00Z') });
  server = createFakeServer();
});
afterEach(() => jest.restoreAllMocks());

test('a long download reports its progress', async () => {
  server.getCloudCopy(EMAIL).storeRecords(buildTransactionRecords(977));

  const phone = await launchSignedInPhone(server);

  expect(phone.statuses.flatMap(({ progress }) => progress ?? [])).toEqual([
    { direction: 'download', doneCount: 250, totalCount: 1000 },
    { direction: 'download', doneCount: 750, totalCount: 1000 },
  ]);
});

test('a long download notifies subscribers after its first and last page only', async () => {
  const phone = await launchSignedInPhone(server);
  server.getCloudCopy(EMAIL).storeRecords(buildTransactionRecords(2500));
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
  server.getCloudCopy(EMAIL).storeRecords(buildTransactionRecords(1));
  jest.spyOn(syncCursor, 'set').mockRejectedValue(new Error('The disk is full'));

  phone.manager.syncNow();
  await waitForSync();

  expect(await readNotes(phone)).toEqual([]);
  expect(phone.statuses.at(-1)).toEqual({ phase: 'failed' });
});

test('a record that this release cannot read does not hold up its page', async () => {
  const [readable, unreadable] = buildTransactionRecords(2);
  server.getCloudCopy(EMAIL).storeRecords([{ ...unreadable, recordType: 'budget' }, readable]);

  const phone = await launchSignedInPhone(server);

  expect(await readNotes(phone)).toEqual(['Lunch']);
  expect(await phone.database.read(countUnreadableRecords)).toBe(1);
});

test('an unreadable record is applied at launch by a release that can read it', async () => {
  const records = buildTransactionRecords(1, { note: 'From a newer release' });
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
  const [record] = buildTransactionRecords(1);
  const cloudCopy = server.getCloudCopy(EMAIL);
  cloudCopy.storeRecords([{ ...record, data: { ...record.data, source: 'watch' } }]);
  const phone = await launchSignedInPhone(server);

  cloudCopy.storeRecords([{ ...record, updatedAt: '2026-06-16T00:00:00.000Z' }]);
  phone.manager.syncNow();
  await waitForSync();

  expect(await phone.database.read(countUnreadableRecords)).toBe(0);
});
