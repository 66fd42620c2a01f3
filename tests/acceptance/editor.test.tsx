import { fireEvent } from 'expo-router/testing-library';

import { saveRateTables } from '../../src/db/rateTables';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import {
  addAccount,
  addTransaction,
  addTransfer,
  readBalance,
  readTransactions,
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
import { TEST_TODAY } from '../support/testDatabase';

async function openNewEntry() {
  const phone = await createPhone();
  const cash = await addAccount(phone.database, { openingBalance: 10000 });
  await renderApp(phone);
  await pressControl('Add entry');
  return { phone, cash };
}

async function openStoredEntry(input = {}, phoneOptions = {}) {
  const phone = await createPhone(phoneOptions);
  const cash = await addAccount(phone.database, { openingBalance: 10000 });
  await addTransaction(phone.database, { accountId: cash.id, note: 'Lunch', ...input });
  await renderApp(phone);
  await pressControl(/^Lunch/);
  return { phone, cash };
}

async function openTransfer({ destinationCurrency = 'USD', rates = null } = {}) {
  const phone = await createPhone();
  const bank = await addAccount(phone.database, {
    name: 'Bank',
    kind: 'bank',
    openingBalance: 100000,
  });
  const cash = await addAccount(phone.database, { currency: destinationCurrency });
  if (rates)
    await phone.database.write((session) => saveRateTables(session, [{ date: TEST_TODAY, rates }]));
  await renderApp(phone);
  await pressControl('Add entry');
  await pressControl('Transfer', 'radio');
  await pressKeys('200');
  return { phone, bank, cash };
}

/** Makes SQLite report a full disk as soon as a transaction row has been written. */
async function fillDisk(connection) {
  await connection.query('CREATE TABLE filler (bytes)');
  await connection.query(`CREATE TRIGGER fill_disk AFTER INSERT ON transactions
    BEGIN INSERT INTO filler VALUES (zeroblob(1000000)); END`);
  await connection.query('PRAGMA max_page_count = 1');
}

async function chooseDestination(name) {
  await pressControl(/^To,/);
  await pressControl(name, 'radio');
}

test('check 6: 12.5 × 2 = gives 25.00', async () => {
  await openNewEntry();

  await pressKeys('12.5×2=');

  expect(screen.getByText('12.5 × 2')).toBeOnTheScreen();
  expect(screen.getByText('$25.00')).toBeOnTheScreen();
});

test('check 6: 5 ÷ 0 shows Error and blocks Save', async () => {
  await openNewEntry();

  await pressKeys('5÷0');

  expect(screen.getByText('Error')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('check 7: a transfer moves money and leaves net worth unchanged', async () => {
  await openTransfer();

  await chooseDestination(/^Cash/);
  await pressControl('Save');

  await pressControl('Accounts', 'tab');
  expect(await screen.findByRole('button', { name: /^Bank.*\$800\.00/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Cash.*\$200\.00/ })).toBeOnTheScreen();
  await pressControl('Net Worth', 'tab');
  expect((await screen.findAllByText(/^\$1,000(\.00)?$/)).length).toBeGreaterThan(0);
});

test('a new entry is saved with its category, date and note', async () => {
  const { phone } = await openNewEntry();

  await pressKeys('15');
  await pressControl(/^Category/);
  await pressControl('Transport', 'radio');
  await pressControl(/^Date/);
  await pressControl(/^Yesterday/, 'radio');
  await typeText('Note', 'Taxi');
  await pressControl('Save');

  expect(await readTransactions(phone.database)).toMatchObject([
    {
      amount: 1500,
      categoryId: DEFAULT_CATEGORIES.transport.id,
      date: '2026-06-14',
      note: 'Taxi',
      source: 'manual',
    },
  ]);
});

test('the date picker sets any date, and the Log moves to its month', async () => {
  await openNewEntry();

  await pressKeys('15');
  await pressControl(/^Date/);
  await pressControl('Pick a date');
  await typeText('YYYY-MM-DD', '2026-03-02');
  await pressControl('Save');

  expect(await screen.findByText('Monday, March 2')).toBeOnTheScreen();
});

test('saving with no amount says so', async () => {
  await openNewEntry();

  await pressControl('Save');

  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
});

test('a note over the limit says so', async () => {
  await openNewEntry();

  await typeText('Note', 'a'.repeat(201));

  expect(screen.getByText('Use at most 200 characters.')).toBeOnTheScreen();
});

test('a transfer to its own account says so', async () => {
  await openTransfer();

  await chooseDestination(/^Bank/);

  expect(await screen.findByText('Choose two different accounts.')).toBeOnTheScreen();
});

test('a transfer between currencies is prefilled at the cached rate', async () => {
  const { phone, cash } = await openTransfer({ destinationCurrency: 'EUR', rates: { EUR: 0.92 } });

  await chooseDestination(/^Cash/);
  await pressControl('Save');

  expect(await readBalance(phone.database, cash.id)).toBe(18400);
});

test('a transfer between currencies with no rate asks for the amount received', async () => {
  await openTransfer({ destinationCurrency: 'EUR' });

  await chooseDestination(/^Cash/);
  await pressControl('Save');

  expect(screen.getByText('Enter the amount received.')).toBeOnTheScreen();
});

test("editing a transfer's note keeps the amount that it received", async () => {
  const phone = await createPhone();
  const bank = await addAccount(phone.database, { name: 'Bank' });
  const euros = await addAccount(phone.database, { name: 'Euros', currency: 'EUR' });
  await addTransfer(phone.database, bank, euros, { amount: 10000, toAmount: 9000 });
  await renderApp(phone);

  await pressControl(/^Transfer/);
  await typeText('Note', 'Holiday');
  await pressControl('Save');

  expect(await readTransactions(phone.database)).toMatchObject([
    { note: 'Holiday', toAmount: 9000 },
  ]);
});

test('changing only the category in German keeps 7,40 €', async () => {
  const phone = await createPhone({ locale: 'de-DE' });
  const cash = await addAccount(phone.database, { currency: 'EUR' });
  await addTransaction(phone.database, { accountId: cash.id, amount: 740, note: 'Brot' });
  await renderApp(phone);

  await pressControl(/^Brot/);
  await pressControl(/^Kategorie/);
  await pressControl('Lebensmittel', 'radio');
  await pressControl('Speichern');

  expect(await readTransactions(phone.database)).toMatchObject([
    { amount: 740, categoryId: DEFAULT_CATEGORIES.groceries.id },
  ]);
});

test('a double tap on Save saves once', async () => {
  const { phone } = await openNewEntry();
  await pressKeys('15');
  const button = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(100);

  expect(await readTransactions(phone.database)).toHaveLength(1);
});

test('leaving with unsaved changes asks first', async () => {
  await openNewEntry();
  await pressKeys('15');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByText('$15.00')).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  await openStoredEntry();

  await pressControl('Delete entry');
  await screen.findByText('No entries yet.');
  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Lunch/ })).toBeOnTheScreen();
});

test('a full disk shows a message, keeps the input and changes nothing', async () => {
  const { phone, cash } = await openNewEntry();
  await pressKeys('15');
  await typeText('Note', 'Lunch');
  await fillDisk(phone.connection);

  await pressControl('Save');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lunch');
  expect(await readBalance(phone.database, cash.id)).toBe(10000);
});

describe('with amounts hidden', () => {
  const phoneOptions = { settings: { areAmountsHidden: true } };

  test('a stored amount is masked', async () => {
    await openStoredEntry({}, phoneOptions);

    expect(await screen.findByRole('button', { name: '••••' })).toBeOnTheScreen();
  });

  test('a typed amount shows', async () => {
    await openStoredEntry({}, phoneOptions);

    await pressControl('••••');
    await pressKeys('7');

    expect(await screen.findByText('$7.00')).toBeOnTheScreen();
  });
});
