import { act } from 'expo-router/testing-library';

import {
  advanceTime,
  createPhone,
  pressControl,
  renderApp,
  screen,
  setSwitch,
} from '../support/renderApp';
import { createSignedInPhone, submitSignIn } from '../support/signIn';
import { addNotes, readCloudNotes, readNotes, refuseNote } from '../support/syncPhone';

/** Opens Settings on a signed-in phone that has written one account and the entry "Lunch". */
async function openSettings({ arrangeApi = () => {}, settings } = {}) {
  const phone = await createSignedInPhone({ settings });
  const { api } = phone.services;
  await addNotes(phone, 'Lunch');
  arrangeApi(api);
  await renderApp(phone, '/settings');
  await advanceTime(500);
  return { phone, api, server: api.server };
}

const OFFLINE = { arrangeApi: (api) => api.setOnline(false) };

describe('the status', () => {
  test('says when everything is synced', async () => {
    await openSettings();

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  test('counts the changes that wait offline, until the phone reconnects', async () => {
    const { api } = await openSettings(OFFLINE);
    expect(await screen.findByText('Offline · 2 changes waiting')).toBeOnTheScreen();

    act(() => api.setOnline(true));

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  test('lists a rejected record', async () => {
    await openSettings({ arrangeApi: ({ server }) => refuseNote(server, 'Lunch') });
    expect(await screen.findByText("1 change couldn't be synced.")).toBeOnTheScreen();

    await pressControl('Show');

    expect(await screen.findByText('Entry · Jun 15, 2026')).toBeOnTheScreen();
  });

  test('asks to sign in again after a 401, and sync then resumes', async () => {
    const { server } = await openSettings({ arrangeApi: ({ server }) => server.endSessions() });

    await pressControl('Sign in again');
    await submitSignIn();

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
    expect(readCloudNotes(server)).toEqual(['Lunch']);
  });
});

test('switching sync on uploads what waited', async () => {
  const { server } = await openSettings({ settings: { isSyncEnabled: false } });
  expect(await screen.findByText('Sync is off · 2 changes waiting')).toBeOnTheScreen();

  await setSwitch('Cloud sync', true);
  await advanceTime(500);

  expect(readCloudNotes(server)).toEqual(['Lunch']);
});

describe('signing out', () => {
  test('shows the number of unsynced changes, and can keep the data', async () => {
    const { phone } = await openSettings(OFFLINE);
    await pressControl('Sign out');
    expect(await screen.findByText(/2 changes aren't synced yet/)).toBeOnTheScreen();

    await pressControl('Keep data and sign out');

    expect(await screen.findByText('Signed out')).toBeOnTheScreen();
    expect(await readNotes(phone)).toEqual(['Lunch']);
  });

  test('can remove synced data from the phone', async () => {
    const { phone, server } = await openSettings();

    await pressControl('Sign out');
    await pressControl('Remove data and sign out');

    expect(await screen.findByText('Guest')).toBeOnTheScreen();
    expect([await readNotes(phone), readCloudNotes(server)]).toEqual([[], ['Lunch']]);
  });

  test('asks again before it removes unsynced changes', async () => {
    const { phone } = await openSettings(OFFLINE);

    await pressControl('Sign out');
    await pressControl('Remove data and sign out');

    expect(await screen.findByText(/2 changes aren't in your cloud copy/)).toBeOnTheScreen();
    expect(await readNotes(phone)).toEqual(['Lunch']);
  });
});

describe('Delete all data', () => {
  test("erases a guest's phone with no request", async () => {
    const phone = await createPhone();
    await addNotes(phone, 'Lunch');
    await renderApp(phone, '/settings');

    await pressControl('Delete all data');
    await screen.findByText('Delete everything on this phone?');
    await pressControl('Delete all data');

    expect(await screen.findByText('Your data was deleted.')).toBeOnTheScreen();
    expect(await readNotes(phone)).toEqual([]);
    expect(phone.services.api.calls).toEqual([]);
  });

  test.each([
    ['This phone', ['Lunch']],
    ['Everywhere', []],
  ])('"%s" signs out and leaves %j in the cloud', async (scope, expectedCloudNotes) => {
    const { phone, server } = await openSettings();

    for (const name of ['Delete all data', scope, 'Delete all data']) await pressControl(name);

    expect(await screen.findByText('Guest')).toBeOnTheScreen();
    expect([await readNotes(phone), readCloudNotes(server)]).toEqual([[], expectedCloudNotes]);
  });

  test('"Everywhere" erases nothing offline', async () => {
    const { phone } = await openSettings(OFFLINE);

    for (const name of ['Delete all data', 'Everywhere', 'Delete all data'])
      await pressControl(name);

    expect(await screen.findByText(/this phone wasn't erased/)).toBeOnTheScreen();
    expect(await readNotes(phone)).toEqual(['Lunch']);
  });
});
