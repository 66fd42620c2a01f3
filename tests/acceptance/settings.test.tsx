import { fireEvent } from 'expo-router/testing-library';
import * as ReactNative from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme';
import { getPreferences } from '../../src/db/preferences';
import { useSettings } from '../../src/stores/settings';
import { addAccount, addTransaction } from '../support/factories';
import { createPhone, pressControl, renderApp, screen } from '../support/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '9.8.7', scheme: 'emberlog' } },
}));

afterEach(() => jest.restoreAllMocks());

async function findHeading(name) {
  return (await screen.findAllByRole('heading', { name }))[0];
}

test('check 12: Light overrides a dark system theme on every tab', async () => {
  jest.spyOn(ReactNative, 'useColorScheme').mockReturnValue('dark');
  await renderApp(await createPhone(), '/settings');
  expect(await findHeading('Settings')).toHaveStyle({ color: DARK_THEME.colors.text });

  await pressControl(/^Theme/);
  await pressControl('Light', 'radio');

  for (const name of ['Log', 'Accounts', 'Net Worth', 'Settings']) {
    await pressControl(name, 'tab');
    expect(await findHeading(name)).toHaveStyle({ color: LIGHT_THEME.colors.text });
  }
});

test('choosing a language translates the screen', async () => {
  await renderApp(await createPhone(), '/settings');

  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');

  expect(await screen.findByText('Basiswährung')).toBeOnTheScreen();
});

test("the base currency starts as the region's", async () => {
  await renderApp(await createPhone({ locale: 'en-GB' }), '/settings');

  expect(screen.getByRole('button', { name: 'Base currency, GBP' })).toBeOnTheScreen();
});

test('a chosen base currency is saved', async () => {
  const phone = await createPhone();
  await renderApp(phone, '/settings');

  await pressControl(/^Base currency/);
  await pressControl('Euro, EUR', 'radio');

  expect(await phone.database.read(getPreferences)).toMatchObject({ baseCurrency: 'EUR' });
});

test('a chosen default account is shown', async () => {
  const phone = await createPhone();
  await addAccount(phone.database);
  await addAccount(phone.database, { name: 'Visa', kind: 'credit' });
  await renderApp(phone, '/settings');

  await pressControl(/^Default account/);
  await pressControl(/^Visa/, 'radio');

  expect(await screen.findByRole('button', { name: 'Default account, Visa' })).toBeOnTheScreen();
});

test('Export CSV shares the entries', async () => {
  const phone = await createPhone();
  const { id: accountId } = await addAccount(phone.database);
  await addTransaction(phone.database, { accountId, note: 'Ramen' });
  await renderApp(phone, '/settings');

  await pressControl('Export CSV');

  expect(phone.services.files.sharedFiles[0].text).toContain('Ramen');
});

test("the privacy page describes this platform's own backup", async () => {
  await renderApp(await createPhone(), '/settings');

  await pressControl('What leaves this phone');

  const expectedText = ReactNative.Platform.OS === 'ios' ? /iCloud Backup/ : /Android's backup/;
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("pressing a switch's row toggles it", async () => {
  await renderApp(await createPhone(), '/settings');

  fireEvent.press(await screen.findByText('Hide amounts'));

  expect(useSettings.getState().areAmountsHidden).toBe(true);
});

test("Settings shows the app's version", async () => {
  await renderApp(await createPhone(), '/settings');

  expect(await screen.findByText('Version 9.8.7')).toBeOnTheScreen();
});
