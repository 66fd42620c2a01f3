import { calculateNetWorth } from './netWorth';
import { buildAccount } from '../../tests/support/factories';

const RATE_TABLE = { date: '2026-06-15', rates: { EUR: 0.92, IDR: 16_000 } };

function buildBalance(balance, overrides = {}) {
  return { account: buildAccount(overrides), balance, latestValuation: null };
}

test('net worth is assets less liabilities', () => {
  const balances = [
    buildBalance(5000_00, { kind: 'bank' }),
    buildBalance(10_000_00, { kind: 'investment' }),
    buildBalance(-1500_00, { kind: 'credit' }),
  ];

  expect(calculateNetWorth(balances, 'USD', undefined)).toMatchObject({
    assets: 15_000_00,
    liabilities: 1500_00,
    netWorth: 13_500_00,
  });
});

test('each kind that has an account gets a signed total', () => {
  const balances = [buildBalance(-5, { kind: 'loan' }), buildBalance(10), buildBalance(20)];

  expect(calculateNetWorth(balances, 'USD', undefined).byKind).toMatchObject([
    { kind: 'cash', total: 30 },
    { kind: 'loan', total: -5 },
  ]);
});

test('an overpaid card reduces liabilities', () => {
  const balances = [buildBalance(50_00, { kind: 'credit' })];

  expect(calculateNetWorth(balances, 'USD', undefined)).toMatchObject({
    assets: 0,
    liabilities: -50_00,
  });
});

test.each([
  ['EUR', 1000_00, 1086_96],
  ['IDR', 16_000_000_00, 1000_00],
])('a balance in %s is converted to the base currency', (currency, balance, expected) => {
  expect(calculateNetWorth([buildBalance(balance, { currency })], 'USD', RATE_TABLE).netWorth).toBe(
    expected,
  );
});

test('an account with no rate is left out and named', () => {
  const yen = buildBalance(50_000, { currency: 'JPY' });

  const netWorth = calculateNetWorth([buildBalance(100_00), yen], 'USD', RATE_TABLE);

  expect(netWorth).toMatchObject({ netWorth: 100_00, excludedAccounts: [yen.account] });
});
