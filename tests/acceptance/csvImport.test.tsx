import { fireEvent } from 'expo-router/testing-library';

import { listAccounts } from '../../src/db/accountQueries';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { createStatement, importCsv } from '../support/csvImport';
import { addAccount, addTransaction, readBalance, readTransactions } from '../support/factories';
import {
  advanceTime,
  createPhone,
  pressControl,
  renderApp,
  screen,
  typeText,
} from '../support/renderApp';

const STATEMENT = createStatement(
  '2026-06-10,STARBUCKS 0412,-4.50',
  '2026-06-12,ACME PAYROLL,2000',
);

let phone;
let checking;

beforeEach(async () => {
  phone = await createPhone();
  checking = await addAccount(phone.database, {
    name: 'Checking',
    kind: 'bank',
    openingBalance: 10_000,
  });
});

async function chooseFile(content, name = 'statement.csv') {
  phone.services.files.setPickedFile(name, content);
  await renderApp(phone, '/import');
  await pressControl('Choose a file');
}

async function importReviewedRows(buttonName = /^Import \d/) {
  await pressControl(buttonName);
  await screen.findByText('Import complete');
  return readTransactions(phone.database);
}

test('a statement is categorized and imported with no mapping', async () => {
  await chooseFile(STATEMENT);

  expect(await importReviewedRows('Import 2 entries')).toMatchObject([
    { accountId: checking.id, amount: 200_000, categoryId: DEFAULT_CATEGORIES.salary.id },
    { accountId: checking.id, amount: 450, categoryId: DEFAULT_CATEGORIES.food.id },
  ]);
});

test("a category in another of the app's languages is recognized", async () => {
  await chooseFile('Datum;Text;Kategorie;Betrag\n10.06.2026;X;Versicherungen;-4,50');

  expect(await importReviewedRows()).toMatchObject([
    { categoryId: DEFAULT_CATEGORIES.insurance.id },
  ]);
});

test("today's balance stays when the rows predate the opening balance", async () => {
  await chooseFile(STATEMENT);

  await importReviewedRows();

  expect(await readBalance(phone.database, checking.id)).toBe(10_000);
});

test('an ambiguous date blocks the import until it is answered', async () => {
  await chooseFile(createStatement('03/04/2026,Tea,-3'));
  expect(await screen.findByRole('button', { name: 'Answer above to continue' })).toBeDisabled();

  await pressControl('Apr 3, 2026');

  expect(await importReviewedRows()).toMatchObject([{ date: '2026-04-03' }]);
});

test('a file with unknown columns imports through the mapping', async () => {
  await chooseFile('A;B;C;D\n14.03.2026;Kahvila;99,00;4,20');

  await pressControl(/^Amount/);
  await pressControl(/^Money out/);
  await pressControl(/^D,/, 'radio');
  await advanceTime(500);
  await pressControl('Done');

  expect(await importReviewedRows()).toMatchObject([
    { type: 'expense', amount: 420, note: 'Kahvila' },
  ]);
});

test('the rows can go to a new account', async () => {
  await chooseFile(STATEMENT);

  await pressControl(/^Into account/);
  await pressControl('New account', 'radio');
  await typeText('Name', 'Joint');
  await pressControl('Use a new account');
  await screen.findByRole('button', { name: /^Into account, Joint/ });
  const [{ accountId }] = await importReviewedRows();

  expect(await phone.database.read(listAccounts)).toMatchObject([
    {},
    { id: accountId, name: 'Joint' },
  ]);
});

test("a bank's next file goes to the account that took its last one", async () => {
  await addAccount(phone.database, { name: 'Joint', kind: 'bank' });
  await chooseFile(STATEMENT);
  await pressControl(/^Into account/);
  await pressControl(/^Joint/, 'radio');
  await screen.findByRole('button', { name: /^Into account, Joint/ });
  await importReviewedRows();

  await pressControl('Import another file');

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
});

test('an unreadable row is listed with its line and cause', async () => {
  await chooseFile(`${STATEMENT}\n2026-06-13,Hotel,pending`);

  expect(await screen.findByText('Line 4')).toBeOnTheScreen();
  expect(screen.getByText("“pending” isn't an amount")).toBeOnTheScreen();
});

test('a row that matches a logged transaction is imported only on request', async () => {
  await addTransaction(phone.database, {
    accountId: checking.id,
    amount: 450,
    date: '2026-06-09',
    note: 'Coffee',
  });
  await chooseFile(STATEMENT);

  await pressControl('Already here, 1');
  await pressControl(/Matches “Coffee”, Jun 9/, 'checkbox');
  await pressControl('Close');

  expect(await importReviewedRows('Import 2 entries')).toHaveLength(3);
});

test('canceling a running import adds nothing and returns to the review', async () => {
  await chooseFile(createStatement(...Array(4001).fill('2026-06-10,Tea,-3')));
  const importButton = await screen.findByRole(
    'button',
    { name: 'Import 4,001 entries' },
    { timeout: 20_000 },
  );

  fireEvent.press(importButton);
  await pressControl('Cancel');

  expect(await screen.findByRole('button', { name: 'Import 4,001 entries' })).toBeOnTheScreen();
  expect(await readTransactions(phone.database)).toEqual([]);
});

test('a failed write shows a message and keeps the review', async () => {
  await chooseFile(STATEMENT);
  await screen.findByText('Preview');
  await phone.connection.query('PRAGMA query_only = ON');

  await pressControl('Import 2 entries');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeOnTheScreen();
});

test('an import from before the launch can be undone', async () => {
  await importCsv(phone.database, STATEMENT);
  await renderApp(phone, '/import');

  await pressControl('Undo this import');
  await pressControl('Undo import');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  expect(await readTransactions(phone.database)).toEqual([]);
});

test('an oversized file is refused without being read', async () => {
  const readBytes = jest.fn();
  phone.services.files.pickFile = async () => ({ name: 'huge.csv', byteCount: 2 ** 30, readBytes });
  await renderApp(phone, '/import');

  await pressControl('Choose a file');

  expect(await screen.findByText(/larger than 50 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});
