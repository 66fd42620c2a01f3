import { projectBalance } from './fiPlan';
import { MONTHS_PER_YEAR } from './fiPlanCashFlow';
import { calculateMonthsToTarget, type Forecast, type MonthsToTarget } from './fiPlanForecast';

/** The band spans this much of return to each side. */
export const RETURN_SPREAD = 0.02;
/** The time axis has this many equal intervals, each a whole number of years. */
export const AXIS_INTERVAL_COUNT = 3;
const SEGMENT_COUNT = 36;
/** Extends the time axis past the target, so that the band crosses the goal line too. */
const HORIZON_FACTOR = 1.3;
const DEFAULT_YEAR_COUNT = 30;

export interface ProjectedBalance {
  expected: number;
  lower: number;
  upper: number;
}

export interface Projection {
  yearCount: number;
  /** Evenly spaced from today to yearCount, and never below zero. */
  balances: ProjectedBalance[];
  lowReturnMonthCount: MonthsToTarget;
  highReturnMonthCount: MonthsToTarget;
}

function calculateYearCount({ monthCount }: Forecast): number {
  if (monthCount === null || monthCount === 0) return DEFAULT_YEAR_COUNT;
  const minYearCount = (monthCount / MONTHS_PER_YEAR) * HORIZON_FACTOR;
  return Math.ceil(minYearCount / AXIS_INTERVAL_COUNT) * AXIS_INTERVAL_COUNT;
}

export function createProjection(forecast: Forecast): Projection {
  const yearCount = calculateYearCount(forecast);
  const lowReturn = { ...forecast, realReturnRate: forecast.realReturnRate - RETURN_SPREAD };
  const highReturn = { ...forecast, realReturnRate: forecast.realReturnRate + RETURN_SPREAD };
  const balances = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const projectScenario = (scenario: Forecast): number =>
      Math.max(projectBalance(scenario, (yearCount * index) / SEGMENT_COUNT), 0);
    return {
      expected: projectScenario(forecast),
      lower: projectScenario(lowReturn),
      upper: projectScenario(highReturn),
    };
  });
  return {
    yearCount,
    balances,
    lowReturnMonthCount: calculateMonthsToTarget(lowReturn),
    highReturnMonthCount: calculateMonthsToTarget(highReturn),
  };
}
