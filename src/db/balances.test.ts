import { getAccountBalances } from './balances';
import type { Database } from './database';
import { monthlyAccountTotals } from './schema';
import { getMonthTotals } from './totals';
import { deleteValuation, restoreValuation, updateValuation } from './valuations';
import {
  addAccount,
  addTransaction,
  addTransfer,
  addValuation,
  readBalance,
} from '../../tests/support/factories';
import { createTestDatabase, TEST_TODAY } from '../../tests/support/testDatabase';
import { calculateNetWorth } from '../domain/netWorth';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const readBalances = () => database.read((session) => getAccountBalances(session, TEST_TODAY));
const readNetWorth = async () => calculateNetWorth(await readBalances(), 'USD', undefined).netWorth;

test('a balance is the opening balance plus income and transfers in, less spending and transfers out', async () => {
  const bank = await addAccount(database, { openingBalance: 1000 });
  const cash = await addAccount(database);
  await addTransaction(database, { accountId: bank.id, type: 'income', amount: 500 });
  await addTransaction(database, { accountId: bank.id, amount: 30 });
  await addTransfer(database, bank, cash, { amount: 200 });
  await addTransfer(database, cash, bank, { amount: 4 });

  expect(await readBalance(database, bank.id)).toBe(1274);
});

test('a future transaction counts from its date', async () => {
  const cash = await addAccount(database);
  await addTransaction(database, { accountId: cash.id, amount: 100, date: '2026-06-16' });

  expect(await readBalance(database, cash.id, '2026-06-15')).toBe(0);
  expect(await readBalance(database, cash.id, '2026-06-16')).toBe(-100);
});

test('a transfer between currencies credits toAmount', async () => {
  const dollars = await addAccount(database);
  const euros = await addAccount(database, { currency: 'EUR' });

  await addTransfer(database, dollars, euros, { amount: 100_00, toAmount: 92_00 });

  expect((await readBalances()).map(({ balance }) => balance)).toEqual([-100_00, 92_00]);
});

test('totals past the 64-bit range give a balance instead of an overflow error', async () => {
  const { id: accountId } = await addAccount(database);
  const total = { accountId, amount: 2 ** 62, transferAmount: 0, transactionCount: 1 };
  const totals = ['2026-01', '2026-02'].map((month) => ({ ...total, month }));
  await database.write(async ({ orm }) => orm.insert(monthlyAccountTotals).values(totals));

  expect(await readBalance(database, accountId)).toBe(2 ** 63);
});

describe('a card with 1,500 of debt and a purchase of 100', () => {
  let bank, card;

  beforeEach(async () => {
    bank = await addAccount(database, { kind: 'bank', openingBalance: 5000_00 });
    card = await addAccount(database, { kind: 'credit', openingBalance: -1500_00 });
    await addTransaction(database, { accountId: card.id, amount: 100_00 });
  });

  test('owes 1,600, then 1,100 after a payment of 500', async () => {
    expect(await readBalance(database, card.id)).toBe(-1600_00);

    await addTransfer(database, bank, card, { amount: 500_00 });

    expect(await readBalance(database, card.id)).toBe(-1100_00);
  });

  test('does not count the payment as spending', async () => {
    await addTransfer(database, bank, card, { amount: 500_00 });

    const totals = await database.read((session) => getMonthTotals(session, '2026-06', TEST_TODAY));

    expect(totals).toMatchObject([{ type: 'expense', amount: 100_00 }]);
  });

  test('keeps net worth through the payment', async () => {
    await addTransfer(database, bank, card, { amount: 500_00 });

    expect(await readNetWorth()).toBe(3400_00);
  });
});

describe('valuations', () => {
  let accountId;

  beforeEach(async () => {
    accountId = (await addAccount(database, { kind: 'investment' })).id;
  });

  test('a transfer adds to the latest valuation until the next one replaces it', async () => {
    const bank = await addAccount(database);
    await addValuation(database, { accountId, value: 10_000_00, date: '2026-03-01' });
    await addValuation(database, { accountId, value: 10_800_00, date: '2026-03-31' });
    const transfer = { accountId: bank.id, toAccountId: accountId, date: '2026-03-15' };
    await addTransaction(database, { ...transfer, type: 'transfer', amount: 500_00 });

    expect(await readBalance(database, accountId, '2026-03-15')).toBe(10_500_00);
    expect(await readBalance(database, accountId, '2026-03-31')).toBe(10_800_00);
  });

  test('on the same day, only transactions created after the valuation count', async () => {
    await addTransaction(database, { accountId, amount: 1 });
    await addValuation(database, { accountId, value: 1000 });
    await addTransaction(database, { accountId, amount: 20 });

    expect(await readBalance(database, accountId)).toBe(980);
  });

  test.each(['import', 'recurring'])(
    'source %s sorts before a same-day valuation',
    async (source) => {
      await addValuation(database, { accountId, value: 1000 });

      await addTransaction(database, { accountId, source });

      expect(await readBalance(database, accountId)).toBe(1000);
    },
  );

  test('backdating the latest valuation makes the other one current', async () => {
    const first = await addValuation(database, { accountId, value: 1000, date: '2026-05-01' });
    const second = await addValuation(database, { accountId, value: 2000 });

    await database.write((session) => updateValuation(session, second.id, { date: '2026-01-01' }));

    expect(await readBalances()).toMatchObject([{ balance: 1000, latestValuation: first }]);
  });

  test('a deleted valuation stops counting until it is restored', async () => {
    const { id } = await addValuation(database, { accountId, value: 1000 });

    await database.write((session) => deleteValuation(session, id));
    expect(await readBalances()).toMatchObject([{ balance: 0, latestValuation: null }]);

    await database.write((session) => restoreValuation(session, id));
    expect(await readBalance(database, accountId)).toBe(1000);
  });

  test('a value past the limit of the currency is refused', async () => {
    const write = addValuation(database, { accountId, value: 999_999_999_990_01 });

    await expect(write).rejects.toMatchObject({ code: 'tooLarge', field: 'value' });
  });
});
