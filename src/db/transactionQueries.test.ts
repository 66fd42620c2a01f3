import type { Database } from './database';
import { getTransactionTotals } from './totals';
import { getTransactionMonthRange, listTransactions } from './transactionQueries';
import { addAccount, addTransaction, addTransfer } from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';
import { DEFAULT_CATEGORIES } from '../domain/categories';

let database: Database;
let cash;

beforeEach(async () => {
  database = await createTestDatabase();
  cash = await addAccount(database);
});

const addExpense = (input) => addTransaction(database, { accountId: cash.id, ...input });

async function readNotePages(filter, limit = 10) {
  const pages = [];
  let cursor = null;
  do {
    const page = await database.read((session) =>
      listTransactions(session, filter, { limit, cursor }),
    );
    pages.push(page.items.map(({ note }) => note));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

test('pages run newest first, by date and then creation', async () => {
  await addExpense({ note: 'c', date: '2026-06-02' });
  await addExpense({ note: 'd', date: '2026-06-01' });
  await addExpense({ note: 'a', date: '2026-06-03' });
  await addExpense({ note: 'b', date: '2026-06-02' });

  expect(await readNotePages({}, 2)).toEqual([
    ['a', 'b'],
    ['c', 'd'],
  ]);
});

test("an account's pages interleave both sides of its transfers", async () => {
  const bank = await addAccount(database);
  await addTransfer(database, cash, bank, { note: 'out' });
  await addTransfer(database, bank, cash, { note: 'in' });
  await addTransaction(database, { accountId: bank.id, note: 'unrelated' });
  await addExpense({ note: 'lunch' });

  expect(await readNotePages({ accountId: cash.id }, 2)).toEqual([['lunch', 'in'], ['out']]);
});

test.each([
  { startDate: '2026-05-31', endDate: '2026-05-31' },
  { categoryId: DEFAULT_CATEGORIES.salary.id },
  { type: 'income' },
])('the filter %j selects only its matches', async (filter) => {
  await addExpense({ note: 'earlier', date: '2026-05-30' });
  await addExpense({ note: 'later', date: '2026-06-01' });
  const categoryId = DEFAULT_CATEGORIES.salary.id;
  await addExpense({ note: 'match', date: '2026-05-31', type: 'income', categoryId });

  expect(await readNotePages(filter)).toEqual([['match']]);
});

test.each([
  ['CAFE', 'Café Müller'],
  ['muller café', 'Café Müller'],
  ['%', '50% off'],
  ['_', 'a_b'],
  ['\\', 'a\\b'],
])('a search for %s finds only %s', async (searchText, expected) => {
  for (const note of ['Café Müller', '50% off', 'a_b', 'a\\b']) await addExpense({ note });

  expect(await readNotePages({ searchText })).toEqual([[expected]]);
});

test('the totals of a filter are split by month and currency', async () => {
  const euros = await addAccount(database, { currency: 'EUR' });
  await addExpense({ note: 'tea', amount: 1, date: '2026-05-01' });
  await addExpense({ note: 'tea', amount: 20 });
  await addExpense({ note: 'tea', amount: 300 });
  await addExpense({ note: 'tea', amount: 4000, accountId: euros.id });
  await addExpense({ note: 'taxi' });

  const totals = await database.read((session) =>
    getTransactionTotals(session, { searchText: 'tea' }),
  );

  expect(totals).toMatchObject([
    { month: '2026-05', currency: 'USD', amount: 1, transactionCount: 1 },
    { month: '2026-06', currency: 'EUR', amount: 4000, transactionCount: 1 },
    { month: '2026-06', currency: 'USD', amount: 320, transactionCount: 2 },
  ]);
});

test('the month range reaches the last upcoming transaction', async () => {
  await addExpense({ date: '2024-02-29' });
  await addExpense({ date: '2026-09-01' });

  expect(await database.read(getTransactionMonthRange)).toEqual({
    firstMonth: '2024-02',
    lastMonth: '2026-09',
  });
});
