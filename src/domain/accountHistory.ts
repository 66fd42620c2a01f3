import { type LocalDate, toLocalDate } from './dates';
import type { Period, PeriodEnd } from './historySpan';
import type { MinorUnits } from './money';
import type { AccountBalance } from './netWorth';

/** Signed sums of an account's postings in one period. */
export interface PeriodTotals {
  amount: MinorUnits;
  /** The part of amount that is transfers. */
  transferAmount: MinorUnits;
  /** The part of transferAmount whose other account is outside the history, such as a deleted one. */
  externalTransferAmount: MinorUnits;
  /** The part of amount that is in the investment income category. */
  investmentIncome: MinorUnits;
}

export interface PeriodValuation {
  date: LocalDate;
  value: MinorUnits;
  /** The sum of the period's postings that value already reflects. */
  precedingAmount: MinorUnits;
}

/** An account's balance at the start of a span, and its records in the span. */
export interface AccountActivity extends AccountBalance {
  /** The account counts from this date. */
  firstDate: LocalDate;
  totalsByPeriod: Map<Period, PeriodTotals>;
  /** Each list is oldest first. */
  valuationsByPeriod: Map<Period, PeriodValuation[]>;
}

export interface HistoryPoint {
  date: LocalDate;
  /** At the end of date. */
  value: MinorUnits;
}

/** The causes of the change since the previous point. Transfers within the history have none. */
export interface AccountPoint extends HistoryPoint {
  saved: MinorUnits;
  market: MinorUnits;
  other: MinorUnits;
}

export const EMPTY_TOTALS: PeriodTotals = {
  amount: 0,
  transferAmount: 0,
  externalTransferAmount: 0,
  investmentIncome: 0,
};

/** Returns the point of startDate, then one for each of periodEnds, in the account's currency. */
export function calculateAccountPoints(
  activity: AccountActivity,
  startDate: LocalDate,
  periodEnds: readonly PeriodEnd[],
): AccountPoint[] {
  const { account, firstDate, totalsByPeriod, valuationsByPeriod } = activity;
  const creationDate = toLocalDate(new Date(account.createdAt));
  let isCounted = firstDate <= startDate;
  let hasValuation = activity.latestValuation !== null;
  let balance = isCounted ? activity.balance : 0;
  const points = [{ date: startDate, value: balance, saved: 0, market: 0, other: 0 }];

  for (const { period, date } of periodEnds) {
    const totals = totalsByPeriod.get(period) ?? EMPTY_TOTALS;
    const saved = totals.amount - totals.transferAmount - totals.investmentIncome;
    let market = totals.investmentIncome;
    let other = totals.externalTransferAmount;

    if (!isCounted && firstDate <= date) {
      isCounted = true;
      balance = account.openingBalance;
      other += account.openingBalance;
    }
    for (const valuation of valuationsByPeriod.get(period) ?? []) {
      const previousValue = balance + valuation.precedingAmount;
      const adjustment = valuation.value - previousValue;
      // Such a valuation states what the account held when it was added, which is no gain.
      const isInitial = !hasValuation && (valuation.date <= creationDate || previousValue === 0);
      if (account.kind === 'investment' && !isInitial) market += adjustment;
      else other += adjustment;
      balance += adjustment;
      hasValuation = true;
    }
    balance += totals.amount;
    points.push({ date, value: balance, saved, market, other });
  }
  return points;
}
