import type { Currency } from './currencies';
import { type MinorUnits, toMajorUnits, toMinorUnits } from './money';
import { type AccountBalance, applyKindSign } from './netWorth';
import type { AccountData } from './records';

export interface AccountFormValues extends Pick<AccountData, 'name' | 'kind' | 'currency'> {
  /** As the user sees it: debt is positive. */
  openingBalance: MinorUnits;
  marketValue: MinorUnits | null;
}

export function createAccountFormValues({
  account,
  balance,
  latestValuation,
}: AccountBalance): AccountFormValues {
  const { name, kind, currency } = account;
  const openingBalance = applyKindSign(account.openingBalance, kind);
  return { name, kind, currency, openingBalance, marketValue: latestValuation ? balance : null };
}

/** Keeps the figures that the user typed: 100.00 USD becomes 100 JPY, not 10,000. */
export function changeCurrency(values: AccountFormValues, currency: Currency): AccountFormValues {
  const rescaleAmount = (amount: MinorUnits): MinorUnits =>
    toMinorUnits(toMajorUnits(amount, values.currency), currency);
  return {
    ...values,
    currency,
    openingBalance: rescaleAmount(values.openingBalance),
    marketValue: values.marketValue === null ? null : rescaleAmount(values.marketValue),
  };
}

/** Returns the values as stored. marketValue is set only when it needs a new valuation. */
export function toAccountInput(
  values: AccountFormValues,
  initial: AccountFormValues,
): AccountFormValues {
  const hasNewValue = values.kind === 'investment' && values.marketValue !== initial.marketValue;
  return {
    ...values,
    openingBalance: applyKindSign(values.openingBalance, values.kind),
    marketValue: hasNewValue ? values.marketValue : null,
  };
}
