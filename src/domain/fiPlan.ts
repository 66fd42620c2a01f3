import Big from 'big.js';

import type { MinorUnits } from './money';

const BASIS_POINTS_PER_UNIT = 10_000;

export interface Growth {
  balance: number;
  /** Added at the end of each year. */
  annualSaving: number;
  /** A fraction: 0.05 is 5%. */
  realReturnRate: number;
}

export interface GrowthToTarget extends Growth {
  targetBalance: number;
}

export function toRate(basisPoints: number): number {
  return basisPoints / BASIS_POINTS_PER_UNIT;
}

/** Returns the FI number: the balance whose yearly withdrawal equals annualSpending. */
export function calculateTargetBalance(
  annualSpending: MinorUnits,
  withdrawalRate: number,
): MinorUnits {
  return Big(annualSpending).div(withdrawalRate).round(0, Big.roundHalfUp).toNumber();
}

/** Returns the unrounded balance after yearCount years, which may be fractional. */
export function projectBalance(
  { balance, annualSaving, realReturnRate }: Growth,
  yearCount: number,
): number {
  if (realReturnRate === 0) return balance + annualSaving * yearCount;
  const gainRate = (1 + realReturnRate) ** yearCount - 1;
  return balance * (1 + gainRate) + (annualSaving * gainRate) / realReturnRate;
}

/** The inverse of projectBalance. Returns null when the balance never reaches targetBalance. */
export function calculateYearsToTarget({
  balance,
  annualSaving,
  targetBalance,
  realReturnRate,
}: GrowthToTarget): number | null {
  if (balance >= targetBalance) return 0;
  const initialIncrease = balance * realReturnRate + annualSaving;
  // Under a negative return the balance levels off where the loss equals the saving.
  const increaseAtTarget = targetBalance * realReturnRate + annualSaving;
  if (initialIncrease <= 0 || increaseAtTarget <= 0) return null;

  const linearYearCount = (targetBalance - balance) / initialIncrease;
  if (realReturnRate === 0) return linearYearCount;
  return Math.log1p(linearYearCount * realReturnRate) / Math.log1p(realReturnRate);
}

/** Returns the balance that grows to targetBalance in yearCount years with no further saving. */
export function calculateCoastBalance(
  { targetBalance, realReturnRate }: Pick<GrowthToTarget, 'targetBalance' | 'realReturnRate'>,
  yearCount: number,
): MinorUnits {
  return Math.round(targetBalance / (1 + realReturnRate) ** yearCount);
}

/**
 * Returns the years of saving after which growth alone reaches targetBalance at yearCount, or null
 * when saving for all of yearCount falls short.
 */
export function calculateYearsToCoast(growth: GrowthToTarget, yearCount: number): number | null {
  const { balance, annualSaving, realReturnRate } = growth;
  const shortfall = calculateCoastBalance(growth, yearCount) - balance;
  if (shortfall <= 0) return 0;
  if (projectBalance(growth, yearCount) < growth.targetBalance) return null;

  // Solves for the term of the annuity whose present value is shortfall.
  const linearYearCount = shortfall / annualSaving;
  if (realReturnRate === 0) return linearYearCount;
  return -Math.log1p(-linearYearCount * realReturnRate) / Math.log1p(realReturnRate);
}
