import { act, fireEvent } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addAccount, addTransaction } from '../support/factories';
import { createPhone, pressControl, renderApp, screen } from '../support/renderApp';

async function createPhoneWithAccounts() {
  const phone = await createPhone();
  await addAccount(phone.database, { kind: 'bank', openingBalance: 5000_00 });
  await addAccount(phone.database, { kind: 'investment', marketValue: 10_000_00 });
  await addAccount(phone.database, { kind: 'credit', openingBalance: -1500_00 });
  return phone;
}

/** Bank falls from 4,900 on January 10 to 4,700 on June 1. */
async function createPhoneWithHistory() {
  const phone = await createPhone();
  const bank = await addAccount(phone.database, { kind: 'bank', openingBalance: 5000_00 });
  await addTransaction(phone.database, { accountId: bank.id, amount: 100_00, date: '2026-01-10' });
  await addTransaction(phone.database, { accountId: bank.id, amount: 50_00, date: '2026-02-01' });
  await addTransaction(phone.database, { accountId: bank.id, amount: 150_00, date: '2026-06-01' });
  return phone;
}

test('check 8: Net Worth shows assets, liabilities and their difference', async () => {
  const phone = await createPhoneWithAccounts();

  await renderApp(phone, '/net-worth');

  expect(await screen.findByLabelText('Assets, $15,000.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Liabilities, $1,500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net worth, $13,500.00')).toBeOnTheScreen();
});

test('each kind shows its share of the assets', async () => {
  const phone = await createPhoneWithAccounts();

  await renderApp(phone, '/net-worth');

  expect(await screen.findByText('67% of assets')).toBeOnTheScreen();
});

test('with no account, Net Worth asks for one', async () => {
  await renderApp(await createPhone(), '/net-worth');

  expect(await screen.findByText('Add an account to see your net worth.')).toBeOnTheScreen();
});

test('the chart has a text alternative', async () => {
  await renderApp(await createPhoneWithHistory(), '/net-worth');

  expect(
    await screen.findByRole('img', { name: /from \$4,900.00 on January 10, 2026 to \$4,700.00/ }),
  ).toBeOnTheScreen();
});

test('choosing a range shows its change', async () => {
  await renderApp(await createPhoneWithHistory(), '/net-worth');

  await pressControl('3M', 'radio');

  expect(await screen.findByText('−$150.00 since Mar 15, 2026')).toBeOnTheScreen();
});

test('dragging over the chart shows the value under the finger', async () => {
  await renderApp(await createPhoneWithHistory(), '/net-worth');
  const chart = await screen.findByRole('img', { name: /^Chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  act(() => getByGestureTestId('chartDrag').handlers.onStart({ x: 0 }));

  expect(screen.getByText('Jan 10, 2026 · $4,900.00')).toBeOnTheScreen();
});

test('hiding amounts leaves no amount in any text or label', async () => {
  await renderApp(await createPhoneWithHistory(), '/net-worth');
  await screen.findByText('What changed');

  await pressControl('Hide amounts');

  expect(screen.getByLabelText('Net worth, ••••')).toBeOnTheScreen();
  expect(screen.queryAllByText(/\$|% of/)).toEqual([]);
  expect(screen.queryAllByLabelText(/\$/)).toEqual([]);
});

test('Insights is announced as coming soon', async () => {
  await renderApp(await createPhoneWithAccounts(), '/net-worth');

  expect(await screen.findByText(/Coming soon/)).toBeOnTheScreen();
});
