import { createFakeServer } from '../../dev/fakes/server';
import { listCategories, updateCategory } from '../../src/db/categories';
import { getPreferences, updatePreferences } from '../../src/db/preferences';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import {
  addNotes,
  editNote,
  HOUR_MS,
  launchSignedInPhone,
  readNotes,
  waitForSync,
} from '../support/syncPhone';

let server;
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-06-15T08:00:00Z') });
  server = createFakeServer();
});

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
