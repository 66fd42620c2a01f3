import { listAccounts } from './accountQueries';
import { deleteAccount, updateAccount } from './accounts';
import { lastImportEntry, undoImport } from './csvImport';
import { loadCsvFixture } from '../../tests/fixtures/csv';
import {
  createStatement,
  importCsv,
  planCsv,
  readBalancesByName,
} from '../../tests/support/csvImport';
import {
  addAccount,
  addTransaction,
  addTransfer,
  readBalance,
  readTransactions,
} from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';
import { DEFAULT_CATEGORIES } from '../domain/categories';
import { TaskCanceledError } from '../domain/chunks';

const LUNCH = createStatement('2026-06-10,NOODLE BAR,-15.00');

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const addChecking = (input) => addAccount(database, { name: 'Checking', kind: 'bank', ...input });

describe('accounts and transfers', () => {
  test.each([
    ['mint', { Visa: 24588, Checking: -30000 }],
    ['ynab', { Checking: 69588, Savings: 25000 }],
    ['monarch', { Checking: -30412, Savings: 25000 }],
    ['actual-budget', { Checking: -33000, Savings: 25000 }],
    ['cashew', { Bank: -11230, Cash: 9200 }],
    ['ivy-wallet', { Bank: 240000, Cash: 8750 }],
    ['monefy', { Card: 90000, Cash: 8750 }],
    ['money-forward', { 財布: 9050, みどり銀行: -10000 }],
    ['wise', { 'Statement EUR': 69000, 'Statement JPY': 48000 }],
  ])('the %s file creates its accounts and one transfer', async (name, expectedBalances) => {
    await importCsv(database, loadCsvFixture(name));

    const transactions = await readTransactions(database);
    expect(transactions.filter(({ type }) => type === 'transfer')).toHaveLength(1);
    expect(await readBalancesByName(database)).toEqual(expectedBalances);
  });

  test('equal and opposite amounts alone are not a transfer', async () => {
    await importCsv(
      database,
      'Date,Account,Payee,Amount\n2026-06-01,A,Shop,-50\n2026-06-01,B,Kim,50',
    );

    expect((await readTransactions(database)).map(({ type }) => type)).toEqual([
      'income',
      'expense',
    ]);
  });

  test('a statement goes to the account that the user chose', async () => {
    const wallet = await addAccount(database);
    const [{ key }] = (await planCsv(database, LUNCH)).assignments;

    await importCsv(database, LUNCH, { accountChoices: { [key]: { accountId: wallet.id } } });

    expect(await readTransactions(database)).toMatchObject([{ accountId: wallet.id }]);
  });

  test('rows in another currency never enter an account of the same name', async () => {
    await addChecking();

    await importCsv(database, 'Date,Account,Payee,Amount,Currency\n2026-06-01,Checking,Tea,-3,EUR');

    expect(await readBalancesByName(database)).toEqual({ Checking: 0, 'Checking EUR': -300 });
  });

  test("a deleted account's transactions stay deleted", async () => {
    await importCsv(database, LUNCH);
    const [account] = await database.read(listAccounts);
    await database.write((session) => deleteAccount(session, account.id));

    await importCsv(database, createStatement('2026-06-11,Tea,-3'));

    expect(await readTransactions(database)).toMatchObject([{ note: 'Tea' }]);
  });
});

describe('categories', () => {
  const readCategoryId = async () => (await readTransactions(database))[0].categoryId;

  test("a file's category is matched by name", async () => {
    await importCsv(database, 'Date,Payee,Category,Amount\n2026-06-01,Shop,GROCERIES,-5');

    expect(await readCategoryId()).toBe(DEFAULT_CATEGORIES.groceries.id);
  });

  test('an inflow in an expense category is a refund', async () => {
    await importCsv(database, 'Date,Payee,Category,Amount\n2026-06-01,Shop,Groceries,5');

    expect(await readCategoryId()).toBe(DEFAULT_CATEGORIES.refund.id);
  });

  test('a row with no category goes through the categorizer', async () => {
    await importCsv(database, LUNCH, { categorizeNote: () => DEFAULT_CATEGORIES.food.id });

    expect(await readCategoryId()).toBe(DEFAULT_CATEGORIES.food.id);
  });
});

describe('duplicates', () => {
  test('a second import of a file changes nothing', async () => {
    await importCsv(database, loadCsvFixture('ynab'));
    const balances = await readBalancesByName(database);

    const summary = await importCsv(database, loadCsvFixture('ynab'));

    expect(summary).toMatchObject({ transactionCount: 0, accountCount: 0 });
    expect(await readBalancesByName(database)).toEqual(balances);
  });

  test('two phones derive the same ids from a file', async () => {
    const otherDatabase = await createTestDatabase();

    await importCsv(database, LUNCH);
    await importCsv(otherDatabase, LUNCH);

    expect(await readTransactions(otherDatabase)).toEqual(await readTransactions(database));
  });

  test('identical rows of one file all count', async () => {
    await importCsv(database, createStatement('2026-06-10,Tea,-3', '2026-06-10,Tea,-3'));

    expect(await readTransactions(database)).toHaveLength(2);
  });

  test.each([
    ['2026-06-07', 0],
    ['2026-06-13', 0],
    ['2026-06-06', 1],
  ])('an equal transaction logged on %s leaves %i new', async (date, transactionCount) => {
    await addTransaction(database, { accountId: (await addChecking()).id, date });

    expect(await importCsv(database, LUNCH)).toMatchObject({ transactionCount });
  });

  test('a logged transaction matches only the nearest row', async () => {
    await addTransaction(database, { accountId: (await addChecking()).id, date: '2026-06-10' });

    const plan = await planCsv(database, createStatement('2026-06-08,A,-15', '2026-06-11,B,-15'));

    expect(plan.transactions.map(({ match }) => match !== undefined)).toEqual([false, true]);
  });

  test('a logged transfer matches the row of either account', async () => {
    await addTransfer(database, await addAccount(database), await addChecking(), {
      date: '2026-06-10',
    });

    const summary = await importCsv(database, createStatement('2026-06-11,DEPOSIT,15'));

    expect(summary.transactionCount).toBe(0);
  });

  test('a rejected match is imported', async () => {
    await addTransaction(database, { accountId: (await addChecking()).id, date: '2026-06-10' });
    const [{ id }] = (await planCsv(database, LUNCH)).transactions;

    await importCsv(database, LUNCH, { rejectedMatchIds: new Set([id]) });

    expect(await readTransactions(database)).toHaveLength(2);
  });
});

describe('balances', () => {
  test.each([
    [true, 100_000],
    [false, 98_500],
  ])(
    'with shouldKeepBalances %s, rows before the opening balance give %i',
    async (shouldKeepBalances, expected) => {
      const { id } = await addChecking({ openingBalance: 100_000 });

      await importCsv(database, LUNCH, { shouldKeepBalances });

      expect(await readBalance(database, id)).toBe(expected);
    },
  );

  test('a new account ends at the running balance of its statement', async () => {
    await importCsv(database, loadCsvFixture('chase-checking'));

    expect(await readBalancesByName(database)).toEqual({ Statement: 291_200 });
  });

  test('the next statement adds to an account that an import created', async () => {
    await importCsv(database, LUNCH);

    await importCsv(database, createStatement('2026-06-12,Tea,-3'));

    expect(await readBalancesByName(database)).toEqual({ Statement: -1800 });
  });

  test('a net worth spreadsheet becomes valuations, with debt negative', async () => {
    await importCsv(database, loadCsvFixture('net-worth-spreadsheet'));

    expect(await readBalancesByName(database)).toEqual({
      Checking: 340_000,
      Brokerage: 4_125_000,
      'Credit card': -50_000,
      Mortgage: -17_940_000,
    });
  });
});

test('a long note is shortened and counted', async () => {
  const plan = await planCsv(database, createStatement(`2026-06-10,${'🍜'.repeat(201)},-15`));

  expect(plan).toMatchObject({ shortenedRowCount: 1, transactions: [{ note: '🍜'.repeat(200) }] });
});

test('canceling in the middle leaves nothing behind', async () => {
  const file = createStatement(...Array(2500).fill('2026-06-10,Tea,-3'));

  await expect(importCsv(database, file, { signal: AbortSignal.abort() })).rejects.toThrow(
    TaskCanceledError,
  );

  expect(await readTransactions(database)).toEqual([]);
  expect(await database.read(listAccounts)).toEqual([]);
});

describe('undo', () => {
  test.each(['ynab', 'net-worth-spreadsheet'])(
    'removes everything that the %s file added',
    async (name) => {
      await importCsv(database, loadCsvFixture(name));

      await database.write(undoImport);

      expect(await readTransactions(database)).toEqual([]);
      expect(await database.read(listAccounts)).toEqual([]);
      expect(await database.read(lastImportEntry.get)).toBeNull();
    },
  );

  test('restores the opening balance', async () => {
    await addChecking({ openingBalance: 100_000 });
    await importCsv(database, LUNCH);

    await database.write(undoImport);

    expect(await database.read(listAccounts)).toMatchObject([{ openingBalance: 100_000 }]);
  });

  test('keeps an opening balance that the user has edited since', async () => {
    const { id } = await addChecking({ openingBalance: 100_000 });
    await importCsv(database, LUNCH);
    await database.write((session) => updateAccount(session, id, { openingBalance: 5 }));

    await database.write(undoImport);

    expect(await readBalance(database, id)).toBe(5);
  });

  test('keeps a created account that the user has used since', async () => {
    await importCsv(database, LUNCH);
    const [{ id }] = await database.read(listAccounts);
    await addTransaction(database, { accountId: id, amount: 700 });

    await database.write(undoImport);

    expect(await readBalance(database, id)).toBe(-700);
  });

  test('lets the same file be imported again', async () => {
    await addChecking();
    await importCsv(database, LUNCH);
    await database.write(undoImport);

    await importCsv(database, LUNCH);

    expect(await readTransactions(database)).toHaveLength(1);
  });
});
