import { fireEvent, within } from 'expo-router/testing-library';

import { listRecurringRules } from '../../src/db/recurringRules';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { enterPhrase } from '../support/assistant';
import { addAccount, addTransaction, readBalance, readTransactions } from '../support/factories';
import {
  advanceTime,
  createPhone,
  pressControl,
  pressKeys,
  renderApp,
  screen,
  typeText,
} from '../support/renderApp';
import { TEST_TODAY } from '../support/testDatabase';

async function launchWithCash() {
  const phone = await createPhone();
  const cash = await addAccount(phone.database, { openingBalance: 10000 });
  await renderApp(phone);
  return { phone, cash };
}

test('check 2: a typed phrase becomes an expense in the Log and lowers the balance', async () => {
  const { phone, cash } = await launchWithCash();

  await enterPhrase('Lunch $15');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Lunch, Cash, −$15.00' })).toBeOnTheScreen();
  expect(await readTransactions(phone.database)).toMatchObject([
    {
      type: 'expense',
      amount: 1500,
      categoryId: DEFAULT_CATEGORIES.food.id,
      date: TEST_TODAY,
      source: 'assistantText',
      rawPhrase: 'Lunch $15',
    },
  ]);
  expect(await readBalance(phone.database, cash.id)).toBe(8500);
});

test('check 3: two items in one phrase give two drafts and two rows', async () => {
  await launchWithCash();

  await enterPhrase('Taxi 30 coffee 4');
  expect(within(screen.getByLabelText('Taxi')).getByText('Transport')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('Coffee')).getByText('Food')).toBeOnTheScreen();
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Taxi, Cash, −$30.00' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Coffee, Cash, −$4.00' })).toBeOnTheScreen();
});

test('check 4: a phrase with no amount cannot be saved', async () => {
  await launchWithCash();

  await enterPhrase('Lunch');

  expect(screen.getByText('Amount needed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a missing amount is entered on the calculator', async () => {
  const { phone } = await launchWithCash();
  await enterPhrase('Lunch');

  await pressControl('Amount needed');
  await pressKeys('12.5×2');
  await pressControl('Done');
  await pressControl('Save');

  expect(await readTransactions(phone.database)).toMatchObject([{ note: 'Lunch', amount: 2500 }]);
});

test('with no account, the draft offers to create Cash and then saves into it', async () => {
  await renderApp(await createPhone());
  await enterPhrase('Lunch 15');

  await pressControl("Create 'Cash'");
  await screen.findByRole('button', { name: 'Account: Cash' });
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Lunch, Cash, −$15.00' })).toBeOnTheScreen();
});

test('an edit survives further typing', async () => {
  await launchWithCash();
  await enterPhrase('Taxi 30');
  await pressControl('Category: Transport');
  await pressControl('Travel', 'radio');

  await typeText('Phrase', 'Taxi 30 coffee 4');

  expect(within(screen.getByLabelText('Taxi')).getByText('Travel')).toBeOnTheScreen();
});

test('a corrected category is used for the same note next time', async () => {
  await launchWithCash();
  await enterPhrase('Zorblat 30');
  await pressControl('Category: Other, please check');
  await pressControl('Health', 'radio');
  await pressControl('Save');

  await enterPhrase('zorblat 12');

  expect(await screen.findByRole('button', { name: 'Category: Health' })).toBeOnTheScreen();
});

test('a removed draft is not saved', async () => {
  const { phone } = await launchWithCash();
  await enterPhrase('Taxi 30 coffee 4');

  await pressControl('Remove Taxi');
  await pressControl('Save');

  expect(await readTransactions(phone.database)).toMatchObject([{ note: 'Coffee' }]);
});

test('Discard clears the drafts and saves nothing', async () => {
  const { phone } = await launchWithCash();
  await enterPhrase('Lunch 15');

  await pressControl('Discard');

  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('');
  expect(await readTransactions(phone.database)).toEqual([]);
});

test('closing with unsaved drafts asks first, and can be declined', async () => {
  await launchWithCash();
  await enterPhrase('Lunch 15');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('Lunch 15');
});

test('a double tap on Save saves once', async () => {
  const { phone } = await launchWithCash();
  await enterPhrase('Lunch 15');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(0);

  expect(await readTransactions(phone.database)).toHaveLength(1);
});

test('Undo removes everything that the phrase saved', async () => {
  const { phone } = await launchWithCash();
  await enterPhrase('Taxi 30, rent 900 every month');
  await pressControl('Save');

  await pressControl('Undo');

  expect(await readTransactions(phone.database)).toEqual([]);
  expect(await phone.database.read(listRecurringRules)).toEqual([]);
});

test('the Log moves to the month of the saved entry', async () => {
  await launchWithCash();

  await enterPhrase('Lunch 15 on December 20');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Lunch, Cash, −$15.00' })).toBeOnTheScreen();
});

test('a phrase with a frequency saves a rule and its first occurrence', async () => {
  const { phone } = await launchWithCash();

  await enterPhrase('Rent 900 every month');
  expect(screen.getByRole('button', { name: 'Repeat: Every month' })).toBeOnTheScreen();
  await pressControl('Save');

  expect(await phone.database.read(listRecurringRules)).toMatchObject([{ frequency: 'monthly' }]);
  expect(await readTransactions(phone.database)).toMatchObject([
    { amount: 90000, source: 'recurring' },
  ]);
});

test('a transfer phrase moves money between the named accounts', async () => {
  const phone = await createPhone();
  const cash = await addAccount(phone.database);
  const savings = await addAccount(phone.database, { name: 'Savings', kind: 'bank' });
  await renderApp(phone);

  await enterPhrase('Transfer 200 from Savings to Cash');
  await pressControl('Save');

  expect(await readBalance(phone.database, cash.id)).toBe(20000);
  expect(await readBalance(phone.database, savings.id)).toBe(-20000);
});

test('a foreign amount with no rate asks for the amount charged and keeps the original', async () => {
  const { phone } = await launchWithCash();
  await enterPhrase('Dinner €40');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await pressControl('Amount charged');
  await pressKeys('44.1');
  await pressControl('Done');
  await pressControl('Save');

  expect(await readTransactions(phone.database)).toMatchObject([
    { amount: 4410, currency: 'USD', originalAmount: 4000, originalCurrency: 'EUR' },
  ]);
});

test('the empty sheet offers a frequent phrase', async () => {
  const phone = await createPhone();
  const { id: accountId } = await addAccount(phone.database);
  await addTransaction(phone.database, { accountId, note: 'Flat white', amount: 450 });
  await addTransaction(phone.database, { accountId, note: 'Flat white', amount: 450 });
  await renderApp(phone);

  await pressControl('Open the assistant');
  await pressControl('Flat white 4.50');

  expect(screen.getByRole('button', { name: 'Amount: −$4.50' })).toBeOnTheScreen();
});

test('a phrase over the item limit is refused with a message', async () => {
  await launchWithCash();

  await enterPhrase('tea 2, '.repeat(31));

  expect(screen.getByText(/Save up to 30 entries/)).toBeOnTheScreen();
});
