import type { Currency } from './currencies';
import { annualizeCashFlows, type CashFlowPeriod, type MonthlyCashFlow } from './fiPlanCashFlow';
import { getMaxBalance, type MinorUnits } from './money';
import { type AccountBalance, calculateNetWorth } from './netWorth';
import { convertAmount, type RateTable } from './rates';
import type { Account, FiPlanData, TransactionType } from './records';
import { convertTotals } from './totals';

export const OVERRIDE_FIELDS = {
  spending: 'annualSpendingOverride',
  loanPayments: 'annualLoanPaymentOverride',
  saving: 'annualSavingOverride',
  balance: 'balanceOverride',
} as const;

export type FigureName = keyof typeof OVERRIDE_FIELDS;
/** Yearly amounts, except balance. null is unknown. */
export type Figures = Record<FigureName, MinorUnits | null>;
export type FigureError = 'notPositive' | 'negative' | 'tooLarge';

/** Everything that the plan reads from the database. */
export interface FiLedger {
  plan: FiPlanData;
  period: CashFlowPeriod;
  flows: MonthlyCashFlow[];
  balances: AccountBalance[];
}

export interface ResolvedFiPlan {
  /** Its currency is that of every amount here. */
  plan: FiPlanData;
  period: CashFlowPeriod;
  monthCount: number;
  ledgerFigures: Figures;
  /** ledgerFigures with the plan's overrides applied. */
  figures: Figures;
  countedAccounts: Account[];
  /** Currencies that a figure in use leaves out because they have no rate. */
  missingCurrencies: Currency[];
}

/**
 * Restates the overrides in currency. Without a rate the plan keeps its own currency, in which
 * they are still right.
 */
function convertPlan(plan: FiPlanData, currency: Currency, table?: RateTable): FiPlanData {
  const convertedPlan = { ...plan, currency };
  for (const field of Object.values(OVERRIDE_FIELDS)) {
    const amount = plan[field];
    if (amount === null) continue;
    convertedPlan[field] = convertAmount(amount, plan.currency, currency, table);
    if (convertedPlan[field] === null) return plan;
  }
  return convertedPlan;
}

function isCountedAccount(accountIds: readonly string[] | null, { id, kind }: Account): boolean {
  return accountIds ? accountIds.includes(id) : kind === 'investment';
}

/** Returns whether a figure that is not overridden depends on the flows of type. */
function isFlowTypeUsed(plan: FiPlanData, type: TransactionType): boolean {
  return (
    plan.annualSavingOverride === null ||
    (type === 'expense' && plan.annualSpendingOverride === null) ||
    (type === 'transfer' && plan.annualLoanPaymentOverride === null)
  );
}

export function resolveFiPlan(
  { plan: storedPlan, period, flows, balances }: FiLedger,
  baseCurrency: Currency,
  rateTables: readonly RateTable[],
): ResolvedFiPlan {
  const latestTable = rateTables.at(-1);
  const plan = convertPlan(storedPlan, baseCurrency, latestTable);
  const { monthCount, ...cashFlow } = annualizeCashFlows(flows, plan.currency, rateTables);
  const countedBalances = balances.filter(({ account }) =>
    isCountedAccount(plan.accountIds, account),
  );
  const portfolio = calculateNetWorth(countedBalances, plan.currency, latestTable);
  const balance = countedBalances.length > 0 ? portfolio.netWorth : null;

  const usedFlows = flows.filter(({ type }) => isFlowTypeUsed(plan, type));
  const excludedAccounts = plan.balanceOverride === null ? portfolio.excludedAccounts : [];
  const missingCurrencies = new Set([
    ...convertTotals(usedFlows, plan.currency, rateTables).missingCurrencies,
    ...excludedAccounts.map(({ currency }) => currency),
  ]);

  return {
    plan,
    period,
    monthCount,
    ledgerFigures: { ...cashFlow, balance },
    figures: {
      spending: plan.annualSpendingOverride ?? cashFlow.spending,
      loanPayments: plan.annualLoanPaymentOverride ?? cashFlow.loanPayments,
      saving: plan.annualSavingOverride ?? cashFlow.saving,
      balance: plan.balanceOverride ?? balance,
    },
    countedAccounts: countedBalances.map(({ account }) => account),
    missingCurrencies: [...missingCurrencies],
  };
}

/** Returns the changes that set overrides, given in plan's currency. null clears an override. */
export function createOverrideChanges(plan: FiPlanData, overrides: Partial<Figures>): FiPlanData {
  // The overrides share one currency, so the untouched ones are stored again as converted.
  const changes = { ...plan };
  for (const name of Object.keys(overrides) as FigureName[]) {
    changes[OVERRIDE_FIELDS[name]] = overrides[name] ?? null;
  }
  return changes;
}

/** Returns the changes that take the balance from the accounts in accountIds. */
export function createAccountChanges(
  accounts: readonly Account[],
  accountIds: string[],
): Partial<FiPlanData> {
  // Storing the default selection as null keeps counting investment accounts that are added later.
  const isDefault = accounts.every(
    (account) => isCountedAccount(accountIds, account) === isCountedAccount(null, account),
  );
  return {
    accountIds: isDefault ? null : accountIds,
    ...(accountIds.length > 0 && { balanceOverride: null }),
  };
}

export function isCashFlowFromLedger(plan: FiPlanData): boolean {
  return plan.annualSpendingOverride === null || plan.annualSavingOverride === null;
}

export function validateFigure(
  name: FigureName,
  amount: MinorUnits,
  currency: Currency,
): FigureError | null {
  if (Math.abs(amount) > getMaxBalance(currency)) return 'tooLarge';
  if (name === 'spending' && amount <= 0) return 'notPositive';
  if (name === 'loanPayments' && amount < 0) return 'negative';
  return null;
}
