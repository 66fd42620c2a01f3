import { deleteAccount } from './accounts';
import { getAccountHistory, getNetWorthHistory } from './history';
import { saveRateTables } from './rateTables';
import {
  addAccount,
  addTransaction,
  addTransfer,
  addValuation,
} from '../../tests/support/factories';
import { createTestDatabase, TEST_TODAY } from '../../tests/support/testDatabase';
import { DEFAULT_CATEGORIES } from '../domain/categories';
import { toDate } from '../domain/dates';

const START_DATE = '2025-01-10';
const NO_CHANGE = { saved: 0, market: 0, currency: 0, other: 0 };

let database;
let currentDate;
let bank;

beforeEach(async () => {
  currentDate = START_DATE;
  database = await createTestDatabase({ getNow: () => toDate(currentDate) });
  bank = await addAccount(database, { kind: 'bank', openingBalance: 1000_00 });
});
afterEach(() => database.close());

function readHistory(range = 'all', today = TEST_TODAY) {
  return database.read((session) => getNetWorthHistory(session, range, today, 'USD'));
}

async function readValue(date) {
  return (await readHistory()).points.find((point) => point.date === date)?.value;
}

function addRates(ratesByDate) {
  const tables = Object.entries(ratesByDate).map(([date, rates]) => ({ date, rates }));
  return database.write((session) => saveRateTables(session, tables));
}

describe('points', () => {
  test('a year has its first day, each month end and today', async () => {
    const { points } = await readHistory('oneYear');

    const dates = points.map(({ date }) => date);
    expect(dates).toHaveLength(14);
    expect(dates.slice(0, 2)).toEqual(['2025-06-15', '2025-06-30']);
    expect(dates.slice(-2)).toEqual(['2026-05-31', TEST_TODAY]);
  });

  test('three months have a point a day', async () => {
    expect((await readHistory('threeMonths')).points).toHaveLength(93);
  });

  test('a young ledger has a point a day in any range', async () => {
    const { points } = await readHistory('fiveYears', '2025-01-12');

    expect(points.map(({ date }) => date)).toEqual([START_DATE, '2025-01-11', '2025-01-12']);
  });

  test('a ledger that starts today has one point', async () => {
    expect(await readHistory('all', START_DATE)).toEqual({
      points: [{ date: START_DATE, value: 1000_00 }],
      change: NO_CHANGE,
    });
  });

  test('an account counts from its creation', async () => {
    currentDate = '2026-03-05';
    await addAccount(database, { openingBalance: 50_00 });

    expect(await readValue('2026-02-28')).toBe(1000_00);
    expect(await readValue('2026-03-31')).toBe(1050_00);
  });

  test('an account counts from a record dated before its creation', async () => {
    currentDate = TEST_TODAY;
    const cash = await addAccount(database, { openingBalance: 50_00 });
    await addTransaction(database, { accountId: cash.id, amount: 10_00, date: '2026-03-05' });

    expect(await readValue('2026-02-28')).toBe(1000_00);
    expect(await readValue('2026-03-31')).toBe(1040_00);
  });

  test('an upcoming transaction is in no point', async () => {
    await addTransaction(database, { accountId: bank.id, date: '2026-06-16' });

    expect(await readValue(TEST_TODAY)).toBe(1000_00);
  });

  test("an account's history is in its own currency and needs no rate", async () => {
    const euro = await addAccount(database, { currency: 'EUR', openingBalance: 70_00 });

    const points = await database.read((session) =>
      getAccountHistory(session, euro.id, 'all', START_DATE),
    );

    expect(points).toMatchObject([{ date: START_DATE, value: 70_00 }]);
  });
});

describe('the split of a change', () => {
  const date = '2026-03-05';

  test('income less spending is saved', async () => {
    await addTransaction(database, { accountId: bank.id, type: 'income', amount: 300_00, date });
    await addTransaction(database, { accountId: bank.id, amount: 120_00, date });

    expect((await readHistory()).change).toEqual({ ...NO_CHANGE, saved: 180_00 });
  });

  test("an investment's gain beyond its deposits is the market", async () => {
    const fund = await addAccount(database, { kind: 'investment', marketValue: 10_000_00 });
    await addTransfer(database, bank, fund, { amount: 500_00, date });
    await addValuation(database, { accountId: fund.id, value: 10_800_00, date: '2026-03-31' });

    expect((await readHistory()).change).toEqual({ ...NO_CHANGE, market: 300_00 });
  });

  test.each(['all', 'threeMonths'])('investment income is the market (%s)', async (range) => {
    const categoryId = DEFAULT_CATEGORIES.investmentIncome.id;
    const dividend = { type: 'income', categoryId, amount: 40_00, date: '2026-05-05' };
    await addTransaction(database, { accountId: bank.id, ...dividend });

    expect((await readHistory(range)).change).toEqual({ ...NO_CHANGE, market: 40_00 });
  });

  test('the market value of a newly added investment is no gain', async () => {
    currentDate = date;
    await addAccount(database, { kind: 'investment', openingBalance: 80_00, marketValue: 100_00 });

    expect((await readHistory()).change).toEqual({ ...NO_CHANGE, other: 100_00 });
  });

  test('the first valuation of an empty investment is no gain', async () => {
    const fund = await addAccount(database, { kind: 'investment' });
    await addValuation(database, { accountId: fund.id, value: 100_00, date });

    expect((await readHistory()).change).toEqual({ ...NO_CHANGE, other: 100_00 });
  });

  test('a corrected balance is in the other part', async () => {
    await addValuation(database, { accountId: bank.id, value: 990_00, date });

    expect((await readHistory()).change).toEqual({ ...NO_CHANGE, other: -10_00 });
  });

  test('a transfer to a deleted account is in the other part', async () => {
    const savings = await addAccount(database);
    await addTransfer(database, bank, savings, { amount: 300_00, date });
    await database.write((session) => deleteAccount(session, savings.id));

    expect((await readHistory()).change).toEqual({ ...NO_CHANGE, other: -300_00 });
  });
});

describe('exchange rates', () => {
  let euro;
  beforeEach(async () => {
    euro = await addAccount(database, { currency: 'EUR', openingBalance: 1000_00 });
  });

  test('a moving rate is currency movement', async () => {
    await addRates({ [START_DATE]: { EUR: 1 }, [TEST_TODAY]: { EUR: 0.8 } });

    expect((await readHistory()).change).toEqual({ ...NO_CHANGE, currency: 250_00 });
  });

  test("200 EUR spent at 1.05 stays $210 when today's rate is 1.20", async () => {
    await addRates({ '2026-03-01': { EUR: 1 / 1.05 }, [TEST_TODAY]: { EUR: 1 / 1.2 } });
    await addTransaction(database, { accountId: euro.id, amount: 200_00, date: '2026-03-05' });

    expect((await readHistory()).change.saved).toBe(-210_00);
  });

  test('a month whose table lacks the currency uses the nearest that has it', async () => {
    await addRates({ '2026-03-01': { GBP: 0.7 }, [TEST_TODAY]: { EUR: 0.8 } });

    expect(await readValue('2026-03-31')).toBe(2250_00);
  });

  test('an account with no rate is left out of every point', async () => {
    const { points } = await readHistory();

    expect(new Set(points.map(({ value }) => value))).toEqual(new Set([1000_00]));
  });
});
