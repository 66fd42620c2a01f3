import { updateAccount } from './accounts';
import type { Database } from './database';
import { getTransaction, getTransactionMonthRange } from './transactionQueries';
import {
  createTransaction,
  deleteTransaction,
  restoreTransaction,
  updateTransaction,
} from './transactions';
import { addAccount, addTransaction, addTransfer } from '../../tests/support/factories';
import { createTestDatabase, TEST_TODAY } from '../../tests/support/testDatabase';
import { DEFAULT_CATEGORIES } from '../domain/categories';

const { food, salary, other, otherIncome } = DEFAULT_CATEGORIES;

let database: Database;
let cash;

beforeEach(async () => {
  database = await createTestDatabase();
  cash = await addAccount(database);
});

const readTransaction = (id) => database.read((session) => getTransaction(session, id));

test('every field reads back as it was written', async () => {
  const input = {
    accountId: cash.id,
    amount: 43_48,
    categoryId: food.id,
    note: `Dinner "Léa's" 🍝\n\\ 100%`,
    source: 'assistantVoice',
    rawPhrase: 'Dinner €40',
    originalAmount: 40_00,
    originalCurrency: 'EUR',
    isOneOff: true,
    recurringRuleId: cash.id,
  };

  const created = await addTransaction(database, input);

  expect(created).toMatchObject({ ...input, currency: 'USD' });
  expect(await readTransaction(created.id)).toEqual(created);
});

test('a note that looks like JSON or a number stays text', async () => {
  const { id } = await addTransaction(database, {
    accountId: cash.id,
    note: '[1]',
    rawPhrase: '007',
  });

  expect(await readTransaction(id)).toMatchObject({ note: '[1]', rawPhrase: '007' });
});

test('a transaction with no category takes the fallback', async () => {
  expect((await addTransaction(database, { accountId: cash.id })).categoryId).toBe(other.id);
});

test('a note of 200 emoji fits, since the limit counts code points', async () => {
  const note = '🍝'.repeat(200);

  expect((await addTransaction(database, { accountId: cash.id, note })).note).toBe(note);
});

test('NUL and unpaired surrogates are removed from a note', async () => {
  const { note } = await addTransaction(database, { accountId: cash.id, note: 'a\0b\ud83c' });

  expect(note).toBe('ab');
});

test.each([
  ['amount', 'tooSmall', { amount: 0 }],
  ['amount', 'tooLarge', { amount: 1_000_000_000_00 }],
  ['amount', 'invalid', { amount: 1.5 }],
  ['date', 'invalid', { date: '2026-02-30' }],
  ['note', 'tooLong', { note: 'a'.repeat(201) }],
  ['accountId', 'notFound', { accountId: food.id }],
  ['categoryId', 'invalid', { categoryId: salary.id }],
  ['toAccountId', 'required', { type: 'transfer' }],
  ['originalAmount', 'invalid', { originalAmount: 5 }],
])('%s is refused as %s', async (field, code, input) => {
  const write = addTransaction(database, { accountId: cash.id, ...input });

  await expect(write).rejects.toMatchObject({ name: 'ValidationError', field, code });
});

test('a transfer to its own account is refused', async () => {
  await expect(addTransfer(database, cash, cash)).rejects.toMatchObject({ code: 'sameAccount' });
});

test('a transfer between currencies needs toAmount', async () => {
  const write = addTransfer(database, cash, await addAccount(database, { currency: 'EUR' }));

  await expect(write).rejects.toMatchObject({ code: 'required', field: 'toAmount' });
});

test('one invalid transaction saves none of its batch', async () => {
  const inputs = [30_00, 0].map((amount) => ({
    type: 'expense',
    amount,
    accountId: cash.id,
    date: TEST_TODAY,
  }));

  const write = database.write(async (session) => {
    for (const input of inputs) await createTransaction(session, input);
  });

  await expect(write).rejects.toThrow();
  expect(await database.read(getTransactionMonthRange)).toBeNull();
});

test('changing a transfer into an expense clears its destination', async () => {
  const { id } = await addTransfer(database, cash, await addAccount(database));

  const updated = await database.write((session) =>
    updateTransaction(session, id, { type: 'expense' }),
  );

  expect(updated).toMatchObject({ toAccountId: null, categoryId: other.id });
});

test('changing an expense into income drops its expense category', async () => {
  const { id } = await addTransaction(database, { accountId: cash.id, categoryId: food.id });

  const updated = await database.write((session) =>
    updateTransaction(session, id, { type: 'income' }),
  );

  expect(updated.categoryId).toBe(otherIncome.id);
});

test('a deleted transaction is absent until it is restored', async () => {
  const { id } = await addTransaction(database, { accountId: cash.id });

  await database.write((session) => deleteTransaction(session, id));
  expect(await readTransaction(id)).toBeNull();

  await database.write((session) => restoreTransaction(session, id));
  expect(await readTransaction(id)).toMatchObject({ id, deletedAt: null });
});

test('a transaction is not restored into an account whose currency has changed', async () => {
  const { id } = await addTransaction(database, { accountId: cash.id });
  await database.write((session) => deleteTransaction(session, id));
  await database.write((session) => updateAccount(session, cash.id, { currency: 'JPY' }));

  const write = database.write((session) => restoreTransaction(session, id));

  await expect(write).rejects.toMatchObject({ field: 'currency' });
});
