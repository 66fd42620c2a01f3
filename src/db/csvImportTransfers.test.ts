import { undoImport } from './csvImport';
import { importCsv, planCsv, readBalancesByName } from '../../tests/support/csvImport';
import { addAccount, addTransaction, readTransactions } from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';

const createFile = (...lines) => ['Date,Account,Payee,Category,Amount', ...lines].join('\n');
const OUTFLOW = '2026-05-30,Checking,To savings,Transfer,-250';
const INFLOW = '2026-06-02,Savings,From checking,Transfer,250';
const PAIR_FILE = createFile(OUTFLOW, INFLOW);
const CHECKING_FILE = createFile('2026-06-01,Checking,Transfer to Visa,,-500');
const AUTOPAY_FILE = createFile('2026-06-01,Checking,CARD AUTOPAY,,-500');
const VISA_FILE = createFile(
  '2026-06-05,Visa,PAYMENT - THANK YOU,,500',
  '2026-06-06,Visa,Shop,,-500',
);

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function importFiles(...files) {
  for (const file of files) await importCsv(database, file);
}

async function readTotalsByType() {
  const totals = { expense: 0, income: 0, transfer: 0 };
  for (const { type, amount } of await readTransactions(database)) totals[type] += amount;
  return totals;
}

function testImportSequence(files, expectedTotals, expectedBalances) {
  test('gives one transfer', async () => {
    await importFiles(...files);

    expect(await readTotalsByType()).toEqual(expectedTotals);
    expect(await readBalancesByName(database)).toEqual(expectedBalances);
  });

  test.each([0, 1])('importing file %i again adds nothing', async (index) => {
    await importFiles(...files);

    expect(await importCsv(database, files[index])).toMatchObject({ transactionCount: 0 });
  });

  test('undo restores the state after the first file', async () => {
    await importFiles(files[0]);
    const transactions = await readTransactions(database);
    const balances = await readBalancesByName(database);
    await importFiles(files[1]);

    await database.write(undoImport);

    expect(await readTransactions(database)).toEqual(
      transactions.map((transaction) => ({ ...transaction, updatedAt: expect.any(String) })),
    );
    expect(await readBalancesByName(database)).toEqual(balances);
  });
}

describe.each([
  ['the outflow, then both rows', [createFile(OUTFLOW), PAIR_FILE]],
  ['the inflow, then both rows', [createFile(INFLOW), PAIR_FILE]],
  ['the outflow, then the inflow', [createFile(OUTFLOW), createFile(INFLOW)]],
  ['the inflow, then the outflow', [createFile(INFLOW), createFile(OUTFLOW)]],
])('%s', (_, files) => {
  testImportSequence(
    files,
    { expense: 0, income: 0, transfer: 25_000 },
    { Checking: -25_000, Savings: 25_000 },
  );
});

describe.each([
  ['a checking statement, then a card statement', [CHECKING_FILE, VISA_FILE]],
  ['a card statement, then a checking statement', [VISA_FILE, CHECKING_FILE]],
  ['an unmarked outflow, then a card payment', [AUTOPAY_FILE, VISA_FILE]],
  ['a card payment, then an unmarked outflow', [VISA_FILE, AUTOPAY_FILE]],
])('%s', (_, files) => {
  testImportSequence(
    files,
    { expense: 50_000, income: 0, transfer: 50_000 },
    { Checking: -50_000, Visa: 0 },
  );
});

describe('a pair whose outflow the user logged as an expense', () => {
  let expense;

  beforeEach(async () => {
    const { id } = await addAccount(database, { name: 'Checking', kind: 'bank' });
    expense = await addTransaction(database, { accountId: id, amount: 25_000, date: '2026-05-28' });
  });

  test('is offered as a match', async () => {
    const { transactions } = await planCsv(database, PAIR_FILE);

    expect(transactions).toMatchObject([{ match: { transactionId: expense.id } }]);
  });

  test('completes the expense, once', async () => {
    await importFiles(PAIR_FILE, PAIR_FILE);

    expect(await readTransactions(database)).toMatchObject([{ id: expense.id, type: 'transfer' }]);
    expect(await readBalancesByName(database)).toEqual({ Checking: -25_000, Savings: 25_000 });
  });

  test('is added beside the expense when the match is rejected', async () => {
    const [{ id }] = (await planCsv(database, PAIR_FILE)).transactions;

    await importCsv(database, PAIR_FILE, { rejectedMatchIds: new Set([id]) });

    expect(await readTotalsByType()).toEqual({ expense: 25_000, income: 0, transfer: 25_000 });
  });
});

test('a pair whose outflow went to a third account adds only its inflow', async () => {
  await importFiles(createFile(OUTFLOW, '2026-05-30,Broker,Deposit,Transfer,250'));

  await importFiles(PAIR_FILE, PAIR_FILE);

  expect(await readBalancesByName(database)).toEqual({
    Checking: -25_000,
    Broker: 25_000,
    Savings: 25_000,
  });
});

test('an inflow that pairs with a nearer outflow in a later file counts once', async () => {
  const brokerOutflow = '2026-06-01,Broker,To savings,Transfer,-250';
  const laterFile = createFile(OUTFLOW, brokerOutflow, INFLOW);

  await importFiles(PAIR_FILE, laterFile, laterFile);

  expect(await readBalancesByName(database)).toEqual({
    Checking: -25_000,
    Broker: -25_000,
    Savings: 25_000,
  });
});

test('a second transfer of the same amount days later is new', async () => {
  await importFiles(PAIR_FILE, createFile('2026-06-01,Checking,To savings,Transfer,-250'));

  expect(await readBalancesByName(database)).toMatchObject({ Checking: -50_000 });
});

test('completing a transfer keeps the balances that the user entered', async () => {
  await addAccount(database, { name: 'Checking', kind: 'bank', openingBalance: 90_000 });
  await addAccount(database, { name: 'Savings', kind: 'bank', openingBalance: 70_000 });

  await importFiles(createFile(OUTFLOW), PAIR_FILE);

  expect(await readBalancesByName(database)).toEqual({ Checking: 90_000, Savings: 70_000 });
});

test.each([
  ['has an ordinary category', '2026-06-01,Checking,Market,Groceries,-250'],
  ['is five days away', '2026-05-28,Checking,Withdrawal,,-250'],
])('an imported outflow that %s is not paired', async (_, line) => {
  await importFiles(createFile(line), createFile(INFLOW));

  expect(await readTotalsByType()).toMatchObject({ expense: 25_000 });
});

test.each([
  ['Checking,To savings,Transfer,-250', 'transfer'],
  ['Checking,Bank,Credit Card Payment,-250', 'transfer'],
  ['Visa,PAYMENT - THANK YOU,,250', 'transfer'],
  ['Visa,Payment received,,250', 'transfer'],
  ['Checking,Payment received,,250', 'income'],
  ['Checking,Überweisung Miete,,-250', 'expense'],
  ['Checking,Alquiler,Transferencia,-250', 'expense'],
])('with no other side, %s has type %s', async (cells, type) => {
  await importFiles(createFile(`2026-06-01,${cells}`));

  const [accountName, , , amount] = cells.split(',');
  expect(await readTransactions(database)).toMatchObject([{ type }]);
  expect(await readBalancesByName(database)).toEqual({ [accountName]: amount * 100 });
});

test('the inflow of an imported pair adds nothing', async () => {
  await importFiles(PAIR_FILE);

  expect(await importCsv(database, createFile(INFLOW))).toMatchObject({ transactionCount: 0 });
});
