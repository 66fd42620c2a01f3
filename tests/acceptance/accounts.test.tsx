import { getPreferences } from '../../src/db/preferences';
import {
  addAccount,
  addTransaction,
  addTransfer,
  addValuation,
  readBalance,
} from '../support/factories';
import {
  advanceTime,
  createPhone,
  pressControl,
  pressKeys,
  renderApp,
  screen,
  typeText,
} from '../support/renderApp';

async function openAccountWithHistory() {
  const phone = await createPhone();
  const old = await addAccount(phone.database, {
    name: 'Old checking',
    kind: 'bank',
    openingBalance: 51500,
  });
  const cash = await addAccount(phone.database, { openingBalance: 10000 });
  await addTransaction(phone.database, { accountId: old.id, amount: 1500, note: 'Lunch' });
  await renderApp(phone, '/accounts');
  await pressControl(/^Old checking/);
  return { phone, old, cash };
}

async function archiveOpenAccount() {
  await pressControl('Archive');
  await screen.findByText('Archive Old checking?');
  await pressControl('Archive');
  await screen.findByRole('button', { name: 'Unarchive' });
  await pressControl('Back');
}

async function deleteOpenAccount() {
  await pressControl('Delete');
  await pressControl('Delete account');
  await pressControl('Delete account and entries');
  await screen.findByText('Account deleted');
}

async function startAccount(name, kind) {
  await renderApp(await createPhone(), '/accounts');
  await pressControl('Create your first account');
  await typeText('Name', name);
  await pressControl(/^Kind/);
  await pressControl(kind, 'radio');
}

async function enterAmount(field, keys) {
  await pressControl(field);
  await pressKeys(keys);
  await pressControl('Done');
}

async function openBrokerage() {
  const phone = await createPhone();
  const { id } = await addAccount(phone.database, { name: 'Brokerage', kind: 'investment' });
  await addValuation(phone.database, { accountId: id, value: 1000000, date: '2026-03-01' });
  await renderApp(phone, `/account/${id}`);
  return { phone, id };
}

test('check 9: an archived account is missing from the account picker', async () => {
  await openAccountWithHistory();
  await archiveOpenAccount();

  await pressControl('Log', 'tab');
  await pressControl('Add entry');
  await pressControl(/^Account,/);

  expect(await screen.findAllByRole('radio', { name: /USD/ })).toHaveLength(1);
  expect(screen.queryByRole('radio', { name: /Old checking/ })).toBeNull();
});

test('check 9: an archived account still counts in net worth', async () => {
  await openAccountWithHistory();
  await archiveOpenAccount();

  await pressControl('Net Worth', 'tab');

  expect((await screen.findAllByText(/^\$600(\.00)?$/)).length).toBeGreaterThan(0);
});

test('check 9: an archived account is listed only under "Show archived"', async () => {
  await openAccountWithHistory();
  await archiveOpenAccount();
  expect(screen.queryByRole('button', { name: /^Old checking/ })).toBeNull();

  await pressControl('Show archived');

  expect(screen.getByRole('button', { name: /^Old checking, Archived/ })).toBeOnTheScreen();
});

test('check 10: Undo within 5 s restores a deleted account and its transactions', async () => {
  await openAccountWithHistory();
  await deleteOpenAccount();

  await advanceTime(4000);
  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Old checking.*\$500\.00/ })).toBeOnTheScreen();
  await pressControl('Log', 'tab');
  expect(await screen.findByRole('button', { name: /^Lunch/ })).toBeOnTheScreen();
});

test('Undo is gone after 5 s', async () => {
  await openAccountWithHistory();
  await deleteOpenAccount();

  await advanceTime(6000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('archiving the default account moves the default', async () => {
  const { phone, cash } = await openAccountWithHistory();

  await archiveOpenAccount();

  expect((await phone.database.read(getPreferences)).defaultAccountId).toBe(cash.id);
});

test('an account with no transactions is deleted after one confirmation', async () => {
  const phone = await createPhone();
  await addAccount(phone.database);
  await renderApp(phone, '/accounts');
  await pressControl(/^Cash/);

  await pressControl('Delete');
  await pressControl('Delete account');

  expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
});

test('a transfer to a deleted account stays visible from the other one', async () => {
  const { phone, old, cash } = await openAccountWithHistory();
  await addTransfer(phone.database, cash, old, { amount: 3000 });
  await deleteOpenAccount();

  await pressControl(/^Cash/);

  expect(await screen.findByText('To a deleted account')).toBeOnTheScreen();
});

test('an investment is added with its market value', async () => {
  await startAccount('Brokerage', 'Investment');

  await enterAmount(/^Market value/, '10000');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Brokerage.*\$10,000\.00/ })).toBeOnTheScreen();
});

test('a debt is entered and shown as a positive amount owed', async () => {
  await startAccount('Visa', 'Credit card');

  await enterAmount(/^Opening debt/, '1500');
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: /^Visa.*, \$1,500\.00, owed/ }),
  ).toBeOnTheScreen();
});

test('an opening balance of 80000 KRW shows as ₩80,000 whichever is set first', async () => {
  await startAccount('Won', 'Bank');

  await enterAmount(/^Opening balance/, '80000');
  await pressControl(/^Currency/);
  await typeText('Search currencies', 'krw');
  await pressControl(/KRW/, 'radio');
  await pressControl('Save');

  expect(await screen.findByText('₩80,000')).toBeOnTheScreen();
});

test('an overpaid card reads "in credit"', async () => {
  const phone = await createPhone();
  await addAccount(phone.database, { name: 'Visa', kind: 'credit', openingBalance: 2000 });

  await renderApp(phone, '/accounts');

  expect(await screen.findByRole('button', { name: /\$20\.00, in credit/ })).toBeOnTheScreen();
});

test('an account needs a name', async () => {
  await startAccount(' ', 'Bank');

  await pressControl('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test("an account's currency cannot be edited once it has a transaction", async () => {
  await openAccountWithHistory();

  await pressControl('Edit account');

  expect(await screen.findByText(/its currency is fixed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Currency/ })).toBeNull();
});

test('account search ignores case and accents', async () => {
  const phone = await createPhone();
  await addAccount(phone.database, { name: 'Épargne' });
  await addAccount(phone.database, { name: 'Wallet' });
  await renderApp(phone, '/accounts');

  await typeText('Search accounts', 'eparg');

  expect(screen.getByText('Épargne')).toBeOnTheScreen();
  expect(screen.queryByText('Wallet')).toBeNull();
});

test('a backdated valuation counts from its date', async () => {
  const { phone, id } = await openBrokerage();

  await pressControl('Update value');
  await pressKeys('10800');
  await pressControl(/^Date/);
  await pressControl(/^Yesterday/, 'radio');
  await pressControl('Save');

  expect(await readBalance(phone.database, id, '2026-06-13')).toBe(1000000);
  expect(await readBalance(phone.database, id, '2026-06-14')).toBe(1080000);
});

test('a valuation can be edited', async () => {
  const { phone, id } = await openBrokerage();

  await pressControl(/^Mar 1/);
  await pressKeys('9000');
  await pressControl('Save');

  expect(await readBalance(phone.database, id, '2026-03-01')).toBe(900000);
});

test('a valuation can be deleted', async () => {
  const { phone, id } = await openBrokerage();

  await pressControl(/^Mar 1/);
  await pressControl('Delete value');

  expect(await readBalance(phone.database, id)).toBe(0);
});

test('"Correct balance" on a loan stores the amount as debt', async () => {
  const phone = await createPhone();
  const { id } = await addAccount(phone.database, { kind: 'loan', openingBalance: -500000 });
  await renderApp(phone, `/account/${id}`);

  await pressControl('Correct balance');
  await pressKeys('4200');
  await pressControl('Save');

  expect(await readBalance(phone.database, id)).toBe(-420000);
});
