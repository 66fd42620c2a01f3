import { toRate } from './fiPlan';
import historicalReturns from './historicalReturns.json';
import type { FiPlanData } from './records';

type AnnualReturns = (typeof historicalReturns.years)[number];

export interface ReplayOptions {
  /** The fraction of the initial balance withdrawn at the start of each year, in real terms. */
  withdrawalRate: number;
  /** From 0 to 1; the rest is bonds. Rebalanced every year. */
  stockShare: number;
  yearCount: number;
}

export interface ReplayedPeriod {
  startYear: number;
  /** The number of withdrawals paid in full. */
  fundedYearCount: number;
  /** A multiple of the initial balance: what remained at the end, or at the first shortfall. */
  finalBalance: number;
}

export interface Replay {
  /** In order of startYear. */
  periods: ReplayedPeriod[];
  successCount: number;
  /** The period that ran out soonest, else the one that ended lowest. */
  worstPeriod: ReplayedPeriod;
}

function replayPeriod(
  returns: readonly AnnualReturns[],
  { withdrawalRate, stockShare }: ReplayOptions,
): Omit<ReplayedPeriod, 'startYear'> {
  let balance = 1;
  let fundedYearCount = 0;
  for (const { stockReturn, bondReturn } of returns) {
    if (balance < withdrawalRate) break;
    const portfolioReturn = stockShare * stockReturn + (1 - stockShare) * bondReturn;
    balance = (balance - withdrawalRate) * (1 + portfolioReturn);
    fundedYearCount += 1;
  }
  return { fundedYearCount, finalBalance: balance };
}

function selectWorsePeriod(left: ReplayedPeriod, right: ReplayedPeriod): ReplayedPeriod {
  const order =
    left.fundedYearCount - right.fundedYearCount || left.finalBalance - right.finalBalance;
  return order <= 0 ? left : right;
}

/** Replays the withdrawals over every run of yearCount consecutive years since 1871. */
export function replayWithdrawals(options: ReplayOptions): Replay {
  const { years } = historicalReturns;
  const { yearCount } = options;
  const periods = years.slice(0, years.length - yearCount + 1).map(({ year }, index) => ({
    startYear: year,
    ...replayPeriod(years.slice(index, index + yearCount), options),
  }));
  return {
    periods,
    successCount: periods.filter(({ fundedYearCount }) => fundedYearCount === yearCount).length,
    worstPeriod: periods.reduce(selectWorsePeriod),
  };
}

export function replayPlan(plan: FiPlanData): Replay {
  return replayWithdrawals({
    withdrawalRate: toRate(plan.withdrawalBasisPoints),
    stockShare: plan.stockPercent / 100,
    yearCount: plan.retirementYearCount,
  });
}
