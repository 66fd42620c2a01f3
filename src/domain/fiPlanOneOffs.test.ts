import { selectLargestTransactions } from './fiPlanOneOffs';
import { buildTransaction } from '../../tests/support/factories';

test('transactions in different currencies rank by their converted amounts', () => {
  const yen = buildTransaction({ amount: 50_000, currency: 'JPY' });
  const dollars = buildTransaction({ amount: 400_00 });
  const rateTables = [{ date: yen.date, rates: { JPY: 150 } }];

  expect(selectLargestTransactions([yen, dollars], 'USD', rateTables)).toEqual([dollars, yen]);
});
