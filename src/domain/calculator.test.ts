import fc from 'fast-check';

import { createCalculatorState, evaluateAmount, pressKey } from './calculator';

function pressKeys(keys, { currency = 'USD', initialAmount = null, range = 'amount' } = {}) {
  const state = keys.reduce(
    (current, key) => pressKey(current, key, currency),
    createCalculatorState(initialAmount, currency),
  );
  return evaluateAmount(state, currency, range);
}

test.each([
  ['77.99', 7799],
  ['32.98', 3298],
  ['19.49', 1949],
  ['1.2.5', 125],
  ['8+*2=', 1600],
  ['2+3*4=', 1400],
  ['12.5*2=', 2500],
  ['1/3*3', 100],
  ['0.01/3*1.5', 1],
  ['1.005', 101],
  ['.5', 50],
  ['5.', 500],
  ['5*', 500],
  ['2+3=*4', 2000],
  ['2+3=7', 700],
  ['999999999.99', 99999999999],
])('keys %s give %i cents', (keys, expected) => {
  expect(pressKeys([...keys])).toEqual({ amount: expected, error: null });
});

test.each([
  ['', 'empty'],
  ['5/0', 'divisionByZero'],
  ['0', 'notPositive'],
  ['0.004', 'notPositive'],
  ['3-5', 'notPositive'],
  ['1000000000', 'tooLarge'],
])('keys "%s" give the error %s', (keys, expected) => {
  expect(pressKeys([...keys]).error).toBe(expected);
});

test('a currency with three decimals keeps all three', () => {
  expect(pressKeys([...'12.345'], { currency: 'KWD' }).amount).toBe(12345);
});

test('a balance may be negative', () => {
  expect(pressKeys([...'-20'], { range: 'balance' })).toEqual({ amount: -2000, error: null });
});

test('a digit replaces a prefilled amount', () => {
  expect(pressKeys(['9'], { initialAmount: 740 }).amount).toBe(900);
});

test('backspace edits a prefilled amount', () => {
  expect(pressKeys(['backspace'], { initialAmount: 745 }).amount).toBe(740);
});

test('any key sequence gives a safe integer or an error', () => {
  const key = fc.constantFrom(...'0123456789.+-*/=', 'backspace', 'clear');
  fc.assert(
    fc.property(fc.array(key, { maxLength: 200, size: 'max' }), (keys) => {
      const { amount, error } = pressKeys(keys);
      expect(error !== null || Number.isSafeInteger(amount)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
