import {
  calculateCoastMilestone,
  calculateWhatIf,
  calculateWhatIfStep,
  createForecast,
  listMilestones,
} from './fiPlanForecast';
import { createProjection } from './fiPlanProjection';
import { DEFAULT_FI_PLAN } from '../db/fiPlan';

function buildForecast(figures = {}, plan = {}) {
  return createForecast(
    { spending: 40_000_00, loanPayments: 0, saving: 30_000_00, balance: 200_000_00, ...figures },
    { ...DEFAULT_FI_PLAN, currency: 'USD', ...plan },
  );
}

describe('createForecast', () => {
  test('rounds 14.21 years up to whole months', () => {
    expect(buildForecast()).toMatchObject({ targetBalance: 1_000_000_00, monthCount: 171 });
  });

  test('counts loan payments as spending', () => {
    expect(buildForecast({ loanPayments: 12_000_00 }).targetBalance).toBe(1_300_000_00);
  });

  test('leaves out the payments of loans that will be paid off', () => {
    const forecast = buildForecast({ loanPayments: 12_000_00 }, { willPayOffLoans: true });

    expect(forecast.targetBalance).toBe(1_000_000_00);
  });

  test('shows 99% until the target is reached', () => {
    expect(buildForecast({ balance: 999_999_99 }).progress).toBe(0.99);
  });

  test('treats a target over 100 years away as unreachable', () => {
    expect(buildForecast({ balance: 1_00, saving: 0 }).monthCount).toBeNull();
  });

  test.each(['spending', 'saving'])('is null while %s is unknown', (name) => {
    expect(buildForecast({ [name]: null })).toBeNull();
  });
});

describe('milestones', () => {
  test('mark each quarter of the way', () => {
    const milestones = listMilestones(buildForecast({ balance: 250_000_00 }));

    expect(milestones.map(({ balance, monthCount }) => [balance, monthCount])).toEqual([
      [250_000_00, 0],
      [500_000_00, 64],
      [750_000_00, 114],
      [1_000_000_00, 156],
    ]);
  });

  test('Coast FI discounts the target over the years until retirement', () => {
    const forecast = buildForecast({ spending: 90_000_00 }, { realReturnBasisPoints: 700 });

    const coast = calculateCoastMilestone(forecast, { birthYear: 1981, retirementAge: 65 }, 2026);

    expect(coast.balance).toBe(581_442_76);
  });

  test('Coast FI is the target itself past the retirement age', () => {
    const ages = { birthYear: 1950, retirementAge: 65 };

    expect(calculateCoastMilestone(buildForecast(), ages, 2026).balance).toBe(1_000_000_00);
  });
});

describe('what-if', () => {
  test('spending less lowers the target and raises the saving', () => {
    const expected = buildForecast({ spending: 37_600_00, saving: 32_400_00 });

    expect(calculateWhatIf(buildForecast(), -200_00)).toEqual({
      balance: expected.targetBalance,
      monthCount: expected.monthCount,
    });
  });

  test.each([
    [42_000_00, 'USD', 50_00],
    [3_600_000, 'JPY', 5_000],
    [120_00, 'USD', 1_00],
  ])('yearly spending of %i %s steps by %i', (annualSpending, currency, expected) => {
    expect(calculateWhatIfStep(annualSpending, currency)).toBe(expected);
  });
});

describe('createProjection', () => {
  test('dates the band at 2 points of return to each side', () => {
    expect(createProjection(buildForecast())).toMatchObject({
      lowReturnMonthCount: buildForecast({}, { realReturnBasisPoints: 300 }).monthCount,
      highReturnMonthCount: buildForecast({}, { realReturnBasisPoints: 700 }).monthCount,
    });
  });

  test('runs past the target', () => {
    const { balances } = createProjection(buildForecast());

    expect(balances.at(-1).expected).toBeGreaterThan(1_000_000_00);
  });

  test('stops a shrinking balance at zero', () => {
    const { balances } = createProjection(buildForecast({ saving: -50_000_00 }));

    expect(balances.at(-1)).toEqual({ expected: 0, lower: 0, upper: 0 });
  });
});
