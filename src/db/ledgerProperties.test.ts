import fc from 'fast-check';

import { deleteAccount, restoreAccount } from './accounts';
import { getAccountBalances } from './balances';
import { listRecords } from './records';
import { monthlyAccountTotals, monthlyTotals } from './schema';
import { getMonthTotals, getTransactionTotals } from './totals';
import { addTransaction } from '../../tests/support/factories';
import {
  createRandomLedger,
  dateArbitrary,
  operationsArbitrary,
} from '../../tests/support/randomLedger';
import { TEST_TODAY } from '../../tests/support/testDatabase';
import { getMonth, getMonthStart } from '../domain/dates';
import { sumAmounts } from '../domain/money';
import { calculateNetWorth } from '../domain/netWorth';

function checkProperty(predicate) {
  const property = fc.asyncProperty(
    operationsArbitrary,
    dateArbitrary,
    async (operations, date) => {
      const ledger = await createRandomLedger(operations);
      await predicate({ ...ledger, date }).finally(ledger.database.close);
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 40 });
}

async function scanRecords(database, recordType) {
  const records = await database.read((session) =>
    listRecords(session, recordType, { limit: 100 }),
  );
  return records.filter(({ deletedAt }) => deletedAt === null);
}

async function scanPostings(database) {
  return (await scanRecords(database, 'transaction')).flatMap((transaction) => {
    const { type, amount, accountId, toAccountId, toAmount, categoryId, date } = transaction;
    const common = {
      ...transaction,
      month: getMonth(date),
      categoryId: categoryId ?? '',
      transactionCount: 1,
    };
    const postings = [
      {
        ...common,
        counterpartAccountId: toAccountId ?? '',
        amount: type === 'income' ? amount : -amount,
      },
    ];
    if (type === 'transfer') {
      postings.push({
        ...common,
        accountId: toAccountId,
        counterpartAccountId: accountId,
        amount: toAmount ?? amount,
      });
    }
    return postings.map((posting) => ({
      ...posting,
      transferAmount: type === 'transfer' ? posting.amount : 0,
    }));
  });
}

function sumByKey(rows, keyFields, sumFields) {
  const sums = {};
  for (const row of rows) {
    const key = keyFields.map((field) => row[field]).join();
    sums[key] = sumFields.map((field, index) => (sums[key]?.[index] ?? 0) + row[field]);
  }
  return sums;
}

function getSortKey({ date, source, createdAt }) {
  return source === 'import' || source === 'recurring' ? date : `${date} ${createdAt}`;
}

async function scanBalance(database, account, date) {
  const records = [...(await scanPostings(database)), ...(await scanRecords(database, 'valuation'))]
    .filter((record) => record.accountId === account.id && record.date <= date)
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  const valuationIndex = records.findLastIndex((record) => 'value' in record);
  const laterAmounts = records.slice(valuationIndex + 1).map(({ amount }) => amount);
  return (records[valuationIndex]?.value ?? account.openingBalance) + sumAmounts(laterAmounts);
}

const readBalances = (database, date) =>
  database.read((session) => getAccountBalances(session, date));

test.each([
  [
    'monthlyTotals',
    monthlyTotals,
    ['month', 'accountId', 'type', 'categoryId', 'counterpartAccountId', 'isOneOff'],
    ['amount', 'transactionCount'],
  ],
  [
    'monthlyAccountTotals',
    monthlyAccountTotals,
    ['month', 'accountId'],
    ['amount', 'transferAmount', 'transactionCount'],
  ],
])(
  '%s equals a full scan after any edits, deletes and undos',
  (_name, table, keyFields, sumFields) =>
    checkProperty(async ({ database }) => {
      const expected = sumByKey(await scanPostings(database), keyFields, sumFields);

      const rows = await database.read(async ({ orm }) => orm.select().from(table));

      expect(sumByKey(rows, keyFields, sumFields)).toEqual(expected);
    }),
);

test('the balance at a date equals a full scan', () =>
  checkProperty(async ({ database, date }) => {
    for (const { account, balance } of await readBalances(database, date)) {
      expect(balance).toBe(await scanBalance(database, account, date));
    }
  }));

test("a month's totals equal those of its transactions up to today", () =>
  checkProperty(async ({ database, date }) => {
    const filter = { startDate: getMonthStart(getMonth(date)), endDate: date };
    const expected = await database.read((session) => getTransactionTotals(session, filter));

    const totals = await database.read((session) => getMonthTotals(session, getMonth(date), date));

    expect(totals).toEqual(expected.filter(({ type }) => type !== 'transfer'));
  }));

test('deleting an account changes no other balance', () =>
  checkProperty(async ({ database, accountIds: [deletedId], date }) => {
    const balances = await readBalances(database, date);

    await database.write((session) => deleteAccount(session, deletedId));

    expect(await readBalances(database, date)).toEqual(
      balances.filter(({ account }) => account.id !== deletedId),
    );
  }));

test('a same-currency transfer after every valuation keeps net worth', () =>
  checkProperty(async ({ database, accountIds: [accountId, toAccountId] }) => {
    const readNetWorth = async () =>
      calculateNetWorth(await readBalances(database, TEST_TODAY), 'USD', undefined).netWorth;
    await database.write((session) => restoreAccount(session, accountId));
    await database.write((session) => restoreAccount(session, toAccountId));
    const expected = await readNetWorth();

    await addTransaction(database, { type: 'transfer', accountId, toAccountId });

    expect(await readNetWorth()).toBe(expected);
  }));
