import { createFakeServer } from '../../dev/fakes/server';
import {
  addNotes,
  HOUR_MS,
  launchSignedInPhone,
  listCalls,
  readNotes,
  waitForSync,
} from '../support/syncPhone';

let server;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-06-15T08:00:00Z') });
  server = createFakeServer();
});
afterEach(() => jest.restoreAllMocks());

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
