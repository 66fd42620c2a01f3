import Big from 'big.js';

import type { Currency } from './currencies';
import { addToMonth, getMonth, type LocalDate, type Month } from './dates';
import type { MinorUnits } from './money';
import type { RateTable } from './rates';
import type { TransactionType } from './records';
import { convertTotals } from './totals';

export const MONTHS_PER_YEAR = 12;
/** A ledger that starts after this day of the month has missed too much of that month. */
const LATEST_START_DAY = 7;

/** Inclusive. Empty when firstMonth is after lastMonth. */
export interface CashFlowPeriod {
  firstMonth: Month;
  lastMonth: Month;
}

export interface MonthlyCashFlow {
  month: Month;
  /** expense is net of refunds, income is without investment income, transfer is loan payments. */
  type: TransactionType;
  currency: Currency;
  amount: MinorUnits;
}

export interface AnnualCashFlow {
  /** The number of months that the figures are scaled from. */
  monthCount: number;
  /** null when the period has no spending. */
  spending: MinorUnits | null;
  /** null unless the period has both income and spending. */
  saving: MinorUnits | null;
  loanPayments: MinorUnits;
}

/** Returns the last 12 complete months, less those that the ledger does not cover. */
export function getCashFlowPeriod(ledgerStartDate: LocalDate, today: LocalDate): CashFlowPeriod {
  const isStartMonthCovered = Number(ledgerStartDate.slice(8)) <= LATEST_START_DAY;
  const firstCoveredMonth = addToMonth(getMonth(ledgerStartDate), isStartMonthCovered ? 0 : 1);
  const earliestMonth = addToMonth(getMonth(today), -MONTHS_PER_YEAR);
  return {
    firstMonth: firstCoveredMonth > earliestMonth ? firstCoveredMonth : earliestMonth,
    lastMonth: addToMonth(getMonth(today), -1),
  };
}

/** Scales flows to a year. A month with no flow was not logged, so it does not lower the mean. */
export function annualizeCashFlows(
  flows: readonly MonthlyCashFlow[],
  currency: Currency,
  rateTables: readonly RateTable[],
): AnnualCashFlow {
  const monthCount = new Set(flows.map(({ month }) => month)).size;
  if (monthCount === 0) return { monthCount, spending: null, saving: null, loanPayments: 0 };

  const { income, expense, transfer } = convertTotals(flows, currency, rateTables);
  const annualizeAmount = (amount: MinorUnits): MinorUnits =>
    Big(amount).times(MONTHS_PER_YEAR).div(monthCount).round(0, Big.roundHalfUp).toNumber();
  return {
    monthCount,
    spending: expense > 0 ? annualizeAmount(expense) : null,
    saving: expense > 0 && income > 0 ? annualizeAmount(income - expense - transfer) : null,
    loanPayments: annualizeAmount(transfer),
  };
}
