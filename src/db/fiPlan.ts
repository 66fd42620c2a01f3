import { getPreferences } from './preferences';
import { findUndeletedRecord, mergeChanges, saveRecord } from './records';
import type { Session, WriteSession } from './session';
import { FI_PLAN_ID, type FiPlanData } from '../domain/records';

export const DEFAULT_FI_PLAN: Omit<FiPlanData, 'currency'> = {
  annualSpendingOverride: null,
  annualSavingOverride: null,
  annualLoanPaymentOverride: null,
  balanceOverride: null,
  willPayOffLoans: false,
  realReturnBasisPoints: 500,
  withdrawalBasisPoints: 400,
  accountIds: null,
  birthYear: null,
  retirementAge: 65,
  stockPercent: 75,
  retirementYearCount: 40,
};

/** Returns the saved plan, else the defaults in the base currency. */
export async function getFiPlan(session: Session): Promise<FiPlanData> {
  const stored = await findUndeletedRecord(session, 'fiPlan', FI_PLAN_ID);
  return stored ?? { ...DEFAULT_FI_PLAN, currency: (await getPreferences(session)).baseCurrency };
}

export async function saveFiPlan(
  session: WriteSession,
  changes: Partial<FiPlanData>,
): Promise<void> {
  await saveRecord(session, 'fiPlan', FI_PLAN_ID, mergeChanges(await getFiPlan(session), changes));
}
