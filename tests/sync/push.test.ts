import { createFakeServer } from '../../dev/fakes/server';
import { writeRecords } from '../../src/db/recordWrites';
import { countChangesInState, countUnsyncedChanges } from '../../src/db/syncStates';
import { ApiError } from '../../src/services/api/apiError';
import {
  addNotes,
  buildTransactionRecords,
  editNote,
  EMAIL,
  holdResponses,
  launchSignedInPhone,
  listCalls,
  readCloudNotes,
  readNotes,
  refuseNote,
  waitForSync,
} from '../support/syncPhone';

let server;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-06-15T08:00:00Z') });
  server = createFakeServer();
});

function countRejectedChanges({ database }) {
  return database.read((session) => countChangesInState(session, 'rejected'));
}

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
  expect(await countRejectedChanges(phone)).toBe(1);
});

test('a rejected record is sent again after its next edit', async () => {
  const phone = await launchSignedInPhone(server);
  refuseNote(server, 'Refused');
  const [{ id }] = await addNotes(phone, 'Refused');
  await waitForSync();

  await editNote(phone, id, 'Fixed');
  await waitForSync();

  expect(readCloudNotes(server)).toEqual(['Fixed']);
  expect(await countRejectedChanges(phone)).toBe(0);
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

test.each(['timeout', 'batchTooLarge'])('batches start at 250 and halve after %s', async (kind) => {
  const phone = await launchSignedInPhone(server);
  const { pushRecords } = server;
  server.pushRecords = (token, records) =>
    records.length > 200 ? Promise.reject(new ApiError({ kind })) : pushRecords(token, records);
  phone.api.calls.length = 0;

  await phone.database.write((session) => writeRecords(session, buildTransactionRecords(300)));
  await jest.advanceTimersByTimeAsync(60_000);

  const batchSizes = listCalls(phone.api, 'pushRecords').map(([, records]) => records.length);
  expect(batchSizes.slice(0, 2)).toEqual([250, 125]);
  expect(readCloudNotes(server)).toHaveLength(300);
});

test('a full cloud copy keeps changes waiting, and still delivers those of other phones', async () => {
  const phone = await launchSignedInPhone(server);
  server.pushRecords = () => Promise.reject(new ApiError({ kind: 'recordLimitReached' }));
  server.getCloudCopy(EMAIL).storeRecords(buildTransactionRecords(1, { note: 'Remote' }));

  await addNotes(phone, 'Local');
  await waitForSync();

  expect(await readNotes(phone)).toEqual(['Local', 'Remote']);
  expect(await phone.database.read(countUnsyncedChanges)).toBe(2);
  expect(phone.statuses.at(-1)).toEqual({ phase: 'recordLimitReached' });
});
