import type { Currency } from './currencies';
import { type MinorUnits, negateAmount, sumAmounts } from './money';
import { convertAmount, type RateTable } from './rates';
import {
  type Account,
  ACCOUNT_KINDS,
  type AccountKind,
  isLiabilityKind,
  type Valuation,
} from './records';

export interface AccountBalance {
  account: Account;
  /** Signed, in the account's currency: debt is negative. */
  balance: MinorUnits;
  /** The valuation that the balance starts from, or null when it starts from the opening balance. */
  latestValuation: Valuation | null;
}

export interface ConvertedAccountBalance extends AccountBalance {
  /** Signed, in the base currency. null when a rate is missing. */
  convertedBalance: MinorUnits | null;
}

export interface KindTotal {
  kind: AccountKind;
  /** Signed, in the base currency, without the accounts that lack a rate. */
  total: MinorUnits;
  accounts: ConvertedAccountBalance[];
}

export interface NetWorth {
  assets: MinorUnits;
  /** Positive for debt. */
  liabilities: MinorUnits;
  netWorth: MinorUnits;
  /** The kinds that have an account, in the order of ACCOUNT_KINDS. */
  byKind: KindTotal[];
  accounts: ConvertedAccountBalance[];
  /** The accounts that every total leaves out because a rate is missing. */
  excludedAccounts: Account[];
}

/** Leaves out the accounts that lack a rate. */
export function sumConvertedBalances(balances: readonly ConvertedAccountBalance[]): MinorUnits {
  return sumAmounts(balances.map(({ convertedBalance }) => convertedBalance ?? 0));
}

export function calculateNetWorth(
  balances: readonly AccountBalance[],
  baseCurrency: Currency,
  rateTable: RateTable | undefined,
): NetWorth {
  const accounts = balances.map((item) => ({
    ...item,
    convertedBalance: convertAmount(item.balance, item.account.currency, baseCurrency, rateTable),
  }));
  const byKind = ACCOUNT_KINDS.map((kind) => {
    const kindAccounts = accounts.filter(({ account }) => account.kind === kind);
    return { kind, total: sumConvertedBalances(kindAccounts), accounts: kindAccounts };
  }).filter((kindTotal) => kindTotal.accounts.length > 0);
  const netWorth = sumConvertedBalances(accounts);
  const liabilities = negateAmount(
    sumConvertedBalances(accounts.filter(({ account }) => isLiabilityKind(account.kind))),
  );
  const excludedAccounts = accounts
    .filter(({ convertedBalance }) => convertedBalance === null)
    .map(({ account }) => account);

  return {
    assets: netWorth + liabilities,
    liabilities,
    netWorth,
    byKind,
    accounts,
    excludedAccounts,
  };
}

/**
 * A liability is stored negative, but entered and shown as positive debt. The conversion is its own
 * inverse.
 */
export function applyKindSign(amount: MinorUnits, kind: AccountKind): MinorUnits {
  return isLiabilityKind(kind) ? negateAmount(amount) : amount;
}

/**
 * Returns each kind's fraction of kindTotals, which are all assets or all liabilities, largest
 * first. An overdrawn asset or a liability in credit has a share of 0.
 */
export function calculateKindShares(
  kindTotals: readonly KindTotal[],
): { kindTotal: KindTotal; share: number }[] {
  const getWeight = ({ kind, total }: KindTotal): MinorUnits =>
    Math.max(applyKindSign(total, kind), 0);
  const totalWeight = sumAmounts(kindTotals.map(getWeight));
  return kindTotals
    .map((kindTotal) => ({ kindTotal, share: totalWeight && getWeight(kindTotal) / totalWeight }))
    .sort((left, right) => right.share - left.share);
}
