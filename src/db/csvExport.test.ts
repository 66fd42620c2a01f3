import fc from 'fast-check';

import { listAccounts } from './accountQueries';
import { deleteAccount } from './accounts';
import { createCategory, listCategories } from './categories';
import { exportCsv } from './csvExport';
import { getTestCategoryName, importCsv } from '../../tests/support/csvImport';
import {
  addAccount,
  addTransaction,
  addTransfer,
  readTransactions,
} from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';
import { shiftDays } from '../domain/dates';
import { TRANSACTION_TYPES } from '../domain/records';

async function readExport(database) {
  const chunks = [];
  await database.read((session) =>
    exportCsv(session, getTestCategoryName, (text) => chunks.push(text)),
  );
  return chunks.join('');
}

/** Replaces ids that an import assigns anew with what they stand for. */
async function describeLedger(database) {
  const accounts = await database.read(listAccounts);
  const categories = await database.read(listCategories);
  const describeAccount = (id) => {
    const account = accounts.find((candidate) => candidate.id === id);
    return account && [account.name, account.kind, account.currency];
  };
  return (await readTransactions(database)).map((transaction) => ({
    ...transaction,
    accountId: describeAccount(transaction.accountId),
    toAccountId: describeAccount(transaction.toAccountId),
    categoryId: categories
      .filter(({ id }) => id === transaction.categoryId)
      .map(getTestCategoryName),
    source: null,
    createdAt: null,
    updatedAt: null,
  }));
}

test('writes a byte order mark, ISO dates, dot decimals and both sides of a transfer', async () => {
  const database = await createTestDatabase();
  const euros = await addAccount(database, { name: 'Giro', kind: 'bank', currency: 'EUR' });
  const yen = await addAccount(database, { name: 'Wallet', currency: 'JPY' });
  const { id } = await addTransfer(database, euros, yen, { amount: 123_450, toAmount: 200_000 });

  expect((await readExport(database)).split('\r\n')).toEqual([
    '\ufeffDate,Type,Amount,Currency,Account,Category,Note,To account,To amount,To currency,Original amount,Original currency,One-off,Account kind,To account kind,ID',
    `2026-06-15,transfer,-1234.50,EUR,Giro,,,Wallet,200000,JPY,,,,bank,cash,${id}`,
    '',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'keeps the note %s as text in a spreadsheet',
  async (note) => {
    const database = await createTestDatabase();
    await addTransaction(database, { accountId: (await addAccount(database)).id, note });

    expect(await readExport(database)).toContain(`,'${note},`);
  },
);

test('importing an export into its own ledger adds nothing', async () => {
  const database = await createTestDatabase();
  await addTransaction(database, { accountId: (await addAccount(database)).id });

  const summary = await importCsv(database, await readExport(database));

  expect(summary).toMatchObject({ transactionCount: 0, accountCount: 0 });
});

test('accounts that share a name stay apart', async () => {
  const [database, emptyDatabase] = [await createTestDatabase(), await createTestDatabase()];
  await addTransfer(database, await addAccount(database), await addAccount(database));

  await importCsv(emptyDatabase, await readExport(database));

  expect(await emptyDatabase.read(listAccounts)).toMatchObject([
    { name: 'Cash' },
    { name: 'Cash (2)' },
  ]);
});

const ACCOUNTS = [
  { name: 'Cash', currency: 'USD' },
  { name: '=Visa, "gold"', kind: 'credit', currency: 'USD' },
  { name: '12345678', kind: 'investment', currency: 'JPY' },
  { name: 'Dinar', kind: 'loan', currency: 'KWD' },
  { name: 'Closed', currency: 'USD' },
];
const NOTE_PARTS = [
  ',',
  ', ',
  '"',
  '\n',
  '🍜',
  ';',
  '\t',
  "'",
  '=',
  '-',
  ' ',
  'é',
  'Total',
  'Starting Balance',
  '日',
];

const transactionArbitrary = fc.record({
  type: fc.constantFrom(...TRANSACTION_TYPES),
  accountIndexes: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 2, maxLength: 2 }),
  amount: fc.integer({ min: 1, max: 999_999_999 }),
  toAmount: fc.integer({ min: 1, max: 999_999_999 }),
  date: fc.integer({ min: -40, max: 40 }).map((dayCount) => shiftDays('2026-06-01', dayCount)),
  note: fc.array(fc.constantFrom(...NOTE_PARTS), { maxLength: 8 }).map((parts) => parts.join('')),
  hasCustomCategory: fc.boolean(),
  hasOriginalAmount: fc.boolean(),
  isOneOff: fc.boolean(),
});

async function createLedger(inputs) {
  const database = await createTestDatabase();
  const accounts = [];
  for (const account of ACCOUNTS) accounts.push(await addAccount(database, account));
  const category = await database.write((session) =>
    createCategory(session, { name: 'Transfer', type: 'expense', icon: 'paw' }),
  );
  for (const { accountIndexes, hasCustomCategory, hasOriginalAmount, ...input } of inputs) {
    const [accountId, toAccountId] = accountIndexes.map((index) => accounts[index].id);
    const categoryId = hasCustomCategory && input.type === 'expense' ? category.id : null;
    const original = hasOriginalAmount && { originalAmount: 4000, originalCurrency: 'EUR' };
    // A transfer with the deleted account keeps only the amount of its surviving side.
    const hasHiddenSide =
      accountIndexes.includes(4) && accountIndexes.some((index) => index === 2 || index === 3);
    const type = hasHiddenSide ? 'income' : input.type;
    await addTransaction(database, {
      ...input,
      ...original,
      type,
      accountId,
      toAccountId,
      categoryId: hasHiddenSide ? null : categoryId,
    });
  }
  await addTransaction(database, { accountId: accounts[0].id });
  await database.write((session) => deleteAccount(session, accounts[4].id));
  return database;
}

test('export then import into an empty ledger reproduces every transaction, in order', async () => {
  const property = fc.asyncProperty(
    fc.array(transactionArbitrary, { maxLength: 12 }),
    async (inputs) => {
      const [database, emptyDatabase] = [await createLedger(inputs), await createTestDatabase()];

      await importCsv(emptyDatabase, await readExport(database));

      expect(await describeLedger(emptyDatabase)).toEqual(await describeLedger(database));
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 100 });
});
