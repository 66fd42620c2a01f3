import fc from 'fast-check';

import {
  calculateCoastBalance,
  calculateTargetBalance,
  calculateYearsToCoast,
  calculateYearsToTarget,
  projectBalance,
} from './fiPlan';

const GROWTH = {
  balance: 200_000,
  annualSaving: 30_000,
  targetBalance: 1_000_000,
  realReturnRate: 0.05,
};

const growthArbitrary = fc.record({
  balance: fc.integer({ min: -100_000, max: 999_999 }),
  annualSaving: fc.integer({ min: -20_000, max: 200_000 }),
  targetBalance: fc.constant(1_000_000),
  realReturnRate: fc.integer({ min: -700, max: 2200 }).map((basisPoints) => basisPoints / 10_000),
});

describe('calculateYearsToTarget', () => {
  test.each([
    [10, 51.4],
    [50, 16.6],
    [70, 8.8],
  ])('saving %i%% of income from zero takes %f years', (savingPercent, expected) => {
    const yearCount = calculateYearsToTarget({
      balance: 0,
      annualSaving: savingPercent,
      targetBalance: calculateTargetBalance(100 - savingPercent, 0.04),
      realReturnRate: 0.05,
    });

    expect(yearCount).toBeCloseTo(expected, 1);
  });

  test('200,000 with 30,000 a year at 5% reaches 1,000,000 in 14.21 years', () => {
    expect(calculateYearsToTarget(GROWTH)).toBeCloseTo(14.21, 2);
  });

  test('is 0 when the balance is at the target', () => {
    expect(calculateYearsToTarget({ ...GROWTH, balance: 1_000_000, annualSaving: -5 })).toBe(0);
  });

  test('is linear with no return', () => {
    expect(calculateYearsToTarget({ ...GROWTH, annualSaving: 40_000, realReturnRate: 0 })).toBe(20);
  });

  test.each([
    ['nothing is invested or saved', { balance: 0, annualSaving: 0 }],
    ['withdrawals take the whole return', { annualSaving: -10_000 }],
    ['there is neither return nor saving', { annualSaving: 0, realReturnRate: 0 }],
    ['a negative return levels off below the target', { realReturnRate: -0.04 }],
  ])('is null when %s', (_, changes) => {
    expect(calculateYearsToTarget({ ...GROWTH, ...changes })).toBeNull();
  });

  test('falls in the year in which a year-by-year simulation passes the target', () => {
    fc.assert(
      fc.property(growthArbitrary, (growth) => {
        const yearCount = calculateYearsToTarget(growth) ?? Infinity;

        let balance = growth.balance;
        for (let year = 1; year <= 100 && Math.abs(year - yearCount) > 1e-6; year += 1) {
          balance = balance * (1 + growth.realReturnRate) + growth.annualSaving;
          expect(balance >= growth.targetBalance).toBe(year > yearCount);
        }
      }),
    );
  });
});

describe('Coast FI', () => {
  test('90,000 a year at 4%, with a 7% return for 20 years, needs 581,442.76', () => {
    const targetBalance = calculateTargetBalance(90_000_00, 0.04);

    expect(calculateCoastBalance({ targetBalance, realReturnRate: 0.07 }, 20)).toBe(581_442_76);
  });

  test('takes no years when the balance already suffices', () => {
    expect(calculateYearsToCoast(GROWTH, 40)).toBe(0);
  });

  test('is null when saving until retirement falls short', () => {
    expect(calculateYearsToCoast(GROWTH, 14)).toBeNull();
  });

  test.each([0.05, 0, -0.01])('growth alone then reaches the target at a rate of %f', (rate) => {
    const growth = { ...GROWTH, annualSaving: 50_000, realReturnRate: rate };

    const savingYearCount = calculateYearsToCoast(growth, 25);

    const balance = projectBalance(growth, savingYearCount);
    expect(balance * (1 + rate) ** (25 - savingYearCount)).toBeCloseTo(1_000_000, -1);
  });
});
