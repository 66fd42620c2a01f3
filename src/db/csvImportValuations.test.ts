import { undoImport } from './csvImport';
import { listValuations } from './valuations';
import { importCsv, readBalancesByName } from '../../tests/support/csvImport';
import {
  addAccount,
  addTransaction,
  addValuation,
  readBalance,
} from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';

const SPREADSHEET = 'Date,Checking,Mortgage\n2024-01-31,400,200000\n2024-02-29,500,199000';

let database;
let checking;

beforeEach(async () => {
  database = await createTestDatabase();
  checking = await addAccount(database, { name: 'Checking', kind: 'bank', openingBalance: 90_000 });
  await addAccount(database, { name: 'Mortgage', kind: 'loan', openingBalance: -15_000_000 });
});

async function readValuations(filter = {}) {
  return (await database.read((session) => listValuations(session, filter, { limit: 100 }))).items;
}

test.each([
  [true, { Checking: 90_000, Mortgage: -15_000_000 }],
  [false, { Checking: 50_000, Mortgage: -19_900_000 }],
])('with shouldKeepBalances %s, old valuations give %j', async (shouldKeepBalances, expected) => {
  await importCsv(database, SPREADSHEET, { shouldKeepBalances });

  expect(await readBalancesByName(database)).toEqual(expected);
});

test('old valuations become the history', async () => {
  await importCsv(database, SPREADSHEET);

  expect(await readBalance(database, checking.id, '2024-03-01')).toBe(50_000);
});

test('the kept balance includes logged transactions once', async () => {
  await addTransaction(database, { accountId: checking.id, amount: 1000, date: '2026-06-01' });
  await addTransaction(database, { accountId: checking.id, amount: 500 });

  await importCsv(database, SPREADSHEET);

  expect(await readBalance(database, checking.id)).toBe(88_500);
});

test('an account with a later valuation gets only those of the file', async () => {
  await addValuation(database, { accountId: checking.id, value: 70_000, date: '2025-01-01' });

  await importCsv(database, SPREADSHEET);

  expect(await readValuations({ accountId: checking.id })).toHaveLength(3);
});

test.each([
  ['2026-06-15', 60_000],
  ['2026-06-30', 90_000],
])("a file that ends on %s makes today's balance %i", async (date, expected) => {
  await importCsv(database, `${SPREADSHEET}\n${date},600,140000`);

  expect(await readBalance(database, checking.id)).toBe(expected);
});

test('undo removes the valuations that kept the balances', async () => {
  await importCsv(database, SPREADSHEET);

  await database.write(undoImport);

  expect(await readValuations()).toEqual([]);
});
