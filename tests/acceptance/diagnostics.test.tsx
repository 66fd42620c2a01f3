import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';

import * as NetWorthRoute from '../../app/(tabs)/net-worth';
import {
  advanceTime,
  createPhone,
  pressControl,
  renderApp,
  screen,
  setSwitch,
} from '../support/renderApp';
import { createSignedInPhone, submitSignIn } from '../support/signIn';
import { addNotes, listCalls } from '../support/syncPhone';

jest.mock('../../app/(tabs)/net-worth', () => ({ __esModule: true, default: jest.fn(() => null) }));

const FLUSH_DELAY_MS = 30_000;

afterEach(() => jest.restoreAllMocks());

function listEvents(phone) {
  return listCalls(phone.services.api, 'sendEvents').flatMap(([events]) => events);
}

async function openCrashingScreen(phone) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  NetWorthRoute.default.mockImplementation(() => {
    throw new RangeError('Lunch 15');
  });
  await renderApp(phone);
  await pressControl('Net Worth', 'tab');
}

test('a guest makes no call, even after a crash', async () => {
  const phone = await createPhone();

  await openCrashingScreen(phone);
  await advanceTime(FLUSH_DELAY_MS);

  expect(phone.services.api.calls).toEqual([]);
});

test('a screen is reported by its name, without the record that it shows', async () => {
  const phone = await createSignedInPhone();
  const [{ accountId }] = await addNotes(phone, 'Lunch');
  await renderApp(phone);

  act(() => router.push(`/account/${accountId}`));
  await advanceTime(FLUSH_DELAY_MS);

  expect(listEvents(phone)).toEqual([
    { kind: 'screen', name: 'log' },
    { kind: 'screen', name: 'accountDetail' },
  ]);
});

test('opting out on the sign-in screen stops every event', async () => {
  const phone = await createPhone();
  await renderApp(phone, '/sign-in');

  await setSwitch('Share diagnostics', false);
  await submitSignIn();
  await screen.findByRole('tab', { name: 'Log' });
  await advanceTime(FLUSH_DELAY_MS);

  expect(listEvents(phone)).toEqual([]);
});

test("a render error is reported by its class's name", async () => {
  const phone = await createSignedInPhone();

  await openCrashingScreen(phone);

  expect(listEvents(phone)).toContainEqual({ kind: 'crash', name: 'RangeError' });
  expect(JSON.stringify(listEvents(phone))).not.toContain('Lunch');
});

test('the recovery screen leads back to Log', async () => {
  await openCrashingScreen(await createPhone());
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Log' })).toBeOnTheScreen();
});

test("an uncaught error is reported, and then reaches the platform's handler", async () => {
  const platformHandler = jest.fn();
  ErrorUtils.setGlobalHandler(platformHandler);
  const phone = await createSignedInPhone();
  await renderApp(phone);
  const error = new TypeError('Lunch 15');

  ErrorUtils.reportFatalError(error);
  await advanceTime(0);

  expect(listEvents(phone)).toContainEqual({ kind: 'crash', name: 'TypeError' });
  expect(platformHandler).toHaveBeenCalledWith(error, true);
});
