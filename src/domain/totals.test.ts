import { convertTotals } from './totals';

const RATE_TABLES = [
  { date: '2026-01-31', rates: { EUR: 1 / 1.05 } },
  { date: '2026-06-15', rates: { EUR: 1 / 1.2 } },
];

test('a past month is converted at its own rate', () => {
  const amounts = [{ month: '2026-01', type: 'expense', currency: 'EUR', amount: 20000 }];

  expect(convertTotals(amounts, 'USD', RATE_TABLES).expense).toBe(21000);
});

test('a currency with no rate is left out and named', () => {
  const amounts = [
    { month: '2026-06', type: 'income', currency: 'USD', amount: 10000 },
    { month: '2026-06', type: 'income', currency: 'JPY', amount: 50000 },
  ];

  expect(convertTotals(amounts, 'USD', RATE_TABLES)).toMatchObject({
    income: 10000,
    missingCurrencies: ['JPY'],
  });
});
