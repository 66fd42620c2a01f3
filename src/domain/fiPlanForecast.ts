import { type Currency, getMinorUnitDigits } from './currencies';
import {
  calculateCoastBalance,
  calculateTargetBalance,
  calculateYearsToCoast,
  calculateYearsToTarget,
  type GrowthToTarget,
  toRate,
} from './fiPlan';
import { MONTHS_PER_YEAR } from './fiPlanCashFlow';
import type { Figures } from './fiPlanFigures';
import type { MinorUnits } from './money';
import type { FiPlanData } from './records';

/** A target that is further away counts as unreachable. */
const MAX_YEAR_COUNT = 100;
const MILESTONE_FRACTIONS = [0.25, 0.5, 0.75, 1];
/** The what-if slider runs this many steps to each side. */
export const WHAT_IF_STEP_COUNT = 20;
/** Keeps the slider's range within 40% of monthly spending. */
const MAX_WHAT_IF_STEP_FRACTION = 0.02;

/** 0 is reached already; null is unreachable. */
export type MonthsToTarget = number | null;

export interface Forecast extends GrowthToTarget {
  /** What the withdrawals must cover: spending, and loan payments that will continue. */
  annualSpending: MinorUnits;
  withdrawalRate: number;
  /** In whole percent as a fraction, rounded down so that 100% means reached. */
  progress: number;
  monthCount: MonthsToTarget;
}

export interface Milestone {
  balance: MinorUnits;
  monthCount: MonthsToTarget;
}

function toMonthCount(yearCount: number | null): MonthsToTarget {
  if (yearCount === null || yearCount > MAX_YEAR_COUNT) return null;
  return Math.ceil(yearCount * MONTHS_PER_YEAR);
}

export function calculateMonthsToTarget(growth: GrowthToTarget): MonthsToTarget {
  return toMonthCount(calculateYearsToTarget(growth));
}

/** Returns null while spending or saving is unknown. */
export function createForecast(figures: Figures, plan: FiPlanData): Forecast | null {
  if (!figures.spending || figures.saving === null) return null;
  const loanPayments = plan.willPayOffLoans ? 0 : (figures.loanPayments ?? 0);
  const annualSpending = figures.spending + loanPayments;
  const withdrawalRate = toRate(plan.withdrawalBasisPoints);
  const growth = {
    balance: figures.balance ?? 0,
    annualSaving: figures.saving,
    targetBalance: calculateTargetBalance(annualSpending, withdrawalRate),
    realReturnRate: toRate(plan.realReturnBasisPoints),
  };
  const percent = Math.floor((100 * growth.balance) / growth.targetBalance);
  return {
    ...growth,
    annualSpending,
    withdrawalRate,
    progress: Math.min(Math.max(percent, 0), 100) / 100,
    monthCount: calculateMonthsToTarget(growth),
  };
}

export function listMilestones(forecast: Forecast): (Milestone & { fraction: number })[] {
  return MILESTONE_FRACTIONS.map((fraction) => {
    const balance = Math.round(forecast.targetBalance * fraction);
    const monthCount = calculateMonthsToTarget({ ...forecast, targetBalance: balance });
    return { fraction, balance, monthCount };
  });
}

/** Its balance is the one that would suffice today. Returns null until the plan has a birthYear. */
export function calculateCoastMilestone(
  forecast: Forecast,
  { birthYear, retirementAge }: Pick<FiPlanData, 'birthYear' | 'retirementAge'>,
  currentYear: number,
): Milestone | null {
  if (birthYear === null) return null;
  const yearCount = Math.max(birthYear + retirementAge - currentYear, 0);
  return {
    balance: calculateCoastBalance(forecast, yearCount),
    monthCount: toMonthCount(calculateYearsToCoast(forecast, yearCount)),
  };
}

/** Returns a round monthly amount (1, 2 or 5 times a power of ten) of at least one major unit. */
export function calculateWhatIfStep(annualSpending: MinorUnits, currency: Currency): MinorUnits {
  const maxStep = Math.max(
    (annualSpending / MONTHS_PER_YEAR) * MAX_WHAT_IF_STEP_FRACTION,
    10 ** getMinorUnitDigits(currency),
  );
  const magnitude = 10 ** Math.floor(Math.log10(maxStep));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= maxStep) ?? 1);
}

/** A change in spending moves both the target and, by the opposite amount, the saving. */
export function calculateWhatIf(forecast: Forecast, monthlySpendingChange: MinorUnits): Milestone {
  const annualChange = Math.max(monthlySpendingChange * MONTHS_PER_YEAR, -forecast.annualSpending);
  const annualSaving = forecast.annualSaving - annualChange;
  const targetBalance = calculateTargetBalance(
    forecast.annualSpending + annualChange,
    forecast.withdrawalRate,
  );
  return {
    balance: targetBalance,
    monthCount: calculateMonthsToTarget({ ...forecast, annualSaving, targetBalance }),
  };
}
