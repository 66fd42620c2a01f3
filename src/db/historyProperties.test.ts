import fc from 'fast-check';

import { listAccounts } from './accountQueries';
import { updateAccount } from './accounts';
import { getAccountBalances } from './balances';
import { getAccountHistory, getNetWorthHistory } from './history';
import { getLatestRateTable, saveRateTables } from './rateTables';
import { listRecords } from './records';
import {
  createRandomLedger,
  dateArbitrary,
  operationsArbitrary,
} from '../../tests/support/randomLedger';
import { HISTORY_RANGES } from '../domain/historySpan';
import { sumAmounts } from '../domain/money';
import { calculateNetWorth } from '../domain/netWorth';
import { calculateChange } from '../domain/netWorthHistory';

/** The later dates give monthly points, and ranges that start on a day that has records. */
const todayArbitrary = fc.oneof(
  dateArbitrary,
  fc.constantFrom('2026-04-15', '2026-09-20', '2026-12-31', '2027-01-15', '2027-01-31'),
);
const rateTablesArbitrary = fc.array(
  fc.record({
    date: todayArbitrary,
    rates: fc.dictionary(
      fc.constantFrom('EUR', 'JPY'),
      fc.integer({ min: 500, max: 160_000 }).map((thousandths) => thousandths / 1000),
      { noNullPrototype: true },
    ),
  }),
);
const scenarioArbitrary = fc.record({
  operations: operationsArbitrary,
  rateTables: rateTablesArbitrary,
  today: todayArbitrary,
  range: fc.constantFrom(...HISTORY_RANGES),
  baseCurrency: fc.constantFrom('USD', 'EUR', 'JPY'),
});

function checkProperty(predicate, overrides = {}) {
  const property = fc.asyncProperty(scenarioArbitrary, async (generated) => {
    const scenario = { ...generated, ...overrides };
    const { operations, rateTables, range, today, baseCurrency } = scenario;
    const { database } = await createRandomLedger(operations);
    await database.write(async (session) => {
      await saveRateTables(session, rateTables);
      const [account] = await listAccounts(session);
      if (account) await updateAccount(session, account.id, { kind: 'investment' });
    });
    await database
      .read(async (session) => {
        const history = await getNetWorthHistory(session, range, today, baseCurrency);
        await predicate({ ...scenario, session, history });
      })
      .finally(database.close);
  });
  return fc.assert(property, { seed: 1, numRuns: 60 });
}

const WITHOUT_RATES = { rateTables: [], baseCurrency: 'USD' };

test('the last point equals the live net worth', () =>
  checkProperty(async ({ session, history, today, baseCurrency }) => {
    const balances = await getAccountBalances(session, today);
    const { netWorth } = calculateNetWorth(
      balances,
      baseCurrency,
      await getLatestRateTable(session),
    );

    expect(history.points.at(-1)).toEqual({ date: today, value: netWorth });
  }));

test('the parts of the change add up exactly', () =>
  checkProperty(async ({ history }) => {
    expect(sumAmounts(Object.values(history.change))).toBe(calculateChange(history.points));
  }));

test('with one currency, the other parts explain the whole change', () =>
  checkProperty(async ({ history }) => {
    expect(history.change.currency).toBe(0);
  }, WITHOUT_RATES));

test('the saved part equals a full scan of income and spending', () =>
  checkProperty(async ({ session, history, today }) => {
    const accountIds = (await listAccounts(session))
      .filter(({ currency }) => currency === 'USD')
      .map(({ id }) => id);
    const amounts = (await listRecords(session, 'transaction', { limit: 100 }))
      .filter(({ deletedAt, accountId }) => deletedAt === null && accountIds.includes(accountId))
      .filter(({ date }) => date > history.points[0].date && date <= today)
      .map(({ type, amount }) => ({ income: amount, expense: -amount, transfer: 0 })[type]);

    expect(history.change.saved).toBe(sumAmounts(amounts));
  }, WITHOUT_RATES));

test("each point of an account's history equals its balance on that date", () =>
  checkProperty(async ({ session, range, today }) => {
    const [account] = await listAccounts(session);
    if (!account) return;
    for (const { date, value } of await getAccountHistory(session, account.id, range, today)) {
      const [{ balance }] = await getAccountBalances(session, date);

      expect({ date, value }).toEqual({ date, value: balance });
    }
  }));
