import { act } from 'expo-router/testing-library';

import { updatePreferences } from '../../src/db/preferences';
import { ratesFetchDate } from '../../src/db/rateStatus';
import { saveRateTables } from '../../src/db/rateTables';
import { addAccount, addTransaction } from '../support/factories';
import { advanceTime, createPhone, pressControl, renderApp, screen } from '../support/renderApp';
import { TEST_TODAY } from '../support/testDatabase';

const YESTERDAY = '2026-06-14';
const DAY_MS = 24 * 60 * 60_000;

async function createPhoneWithEuros() {
  const phone = await createPhone();
  await addAccount(phone.database, { name: 'Berlin', currency: 'EUR', openingBalance: 1000_00 });
  phone.services.api.server.getRates = async () => ({ date: TEST_TODAY, rates: { EUR: 0.8 } });
  return phone;
}

function cacheYesterdaysRates({ database }) {
  return database.write(async (session) => {
    await saveRateTables(session, [{ date: YESTERDAY, rates: { EUR: 0.92 } }]);
    await ratesFetchDate.set(session, YESTERDAY);
  });
}

async function skipToTomorrow() {
  jest.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(60_000);
}

test("check 11: offline, the total uses yesterday's rates and the banner shows their date", async () => {
  const phone = await createPhoneWithEuros();
  await cacheYesterdaysRates(phone);
  phone.services.api.setOnline(false);

  await renderApp(phone, '/net-worth');

  expect(await screen.findByText('Using exchange rates from Jun 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net worth, $1,086.96')).toBeOnTheScreen();
});

test('reconnecting replaces stale rates and removes the banner', async () => {
  const phone = await createPhoneWithEuros();
  await cacheYesterdaysRates(phone);
  phone.services.api.setOnline(false);
  await renderApp(phone, '/net-worth');
  await screen.findByText(/Using exchange rates/);

  act(() => phone.services.api.setOnline(true));

  expect(await screen.findByLabelText('Net worth, $1,250.00')).toBeOnTheScreen();
  expect(screen.queryByText(/Using exchange rates/)).toBeNull();
});

test('with no rate, the total is marked incomplete and names the account left out', async () => {
  const phone = await createPhoneWithEuros();
  await addAccount(phone.database, { openingBalance: 100_00 });
  phone.services.api.setOnline(false);

  await renderApp(phone, '/net-worth');

  expect(await screen.findByLabelText('Net worth (incomplete), $100.00')).toBeOnTheScreen();
  expect(screen.getByText('Rate unavailable. The total leaves out Berlin.')).toBeOnTheScreen();
});

test('a failed retry says so', async () => {
  const phone = await createPhoneWithEuros();
  phone.services.api.setOnline(false);
  await renderApp(phone, '/net-worth');

  await pressControl('Try again');

  expect(await screen.findByText(/Couldn't get exchange rates/)).toBeOnTheScreen();
});

test('an open app fetches rates once each day', async () => {
  const phone = await createPhoneWithEuros();
  await renderApp(phone, '/net-worth');
  await screen.findByLabelText('Net worth, $1,250.00');

  await skipToTomorrow();
  await advanceTime(60_000);

  expect(phone.services.api.calls).toEqual([
    { method: 'getRates', parameters: [] },
    { method: 'getRates', parameters: [] },
  ]);
});

test('a cached table converts to a new base currency offline', async () => {
  const phone = await createPhone();
  await addAccount(phone.database, { openingBalance: 100_00 });
  await cacheYesterdaysRates(phone);
  await phone.database.write((session) => updatePreferences(session, { baseCurrency: 'EUR' }));
  phone.services.api.setOnline(false);

  await renderApp(phone, '/net-worth');

  expect(await screen.findByLabelText('Net worth, €92.00')).toBeOnTheScreen();
});

test('a single-currency guest makes no network call', async () => {
  const phone = await createPhone({ locale: 'en-GB' });
  const cash = await addAccount(phone.database, { currency: 'GBP' });
  await addTransaction(phone.database, { accountId: cash.id, date: '2024-03-01' });
  await renderApp(phone);

  for (const tab of ['Accounts', 'Net Worth', 'Settings', 'Log']) await pressControl(tab, 'tab');
  act(() => phone.services.api.setOnline(true));
  await skipToTomorrow();

  expect(phone.services.api.calls).toEqual([]);
});
