import { sumEarlierTransactions } from './openingBalances';
import type {
  ImportPlan,
  PlannedAccount,
  PlannedCategory,
  PlannedTransaction,
  PlannedValuation,
} from './types';
import type { LocalDate } from '../../dates';
import { type MinorUnits, negateAmount } from '../../money';

export interface ImportDecisions {
  /** The ids of matched transactions that the user imports nevertheless. */
  rejectedMatchIds: ReadonlySet<string>;
  /** Offsets the opening balance by the transactions that predate it. */
  shouldKeepBalances: boolean;
}

export interface AccountChange {
  account: PlannedAccount;
  openingBalanceChange: MinorUnits;
  /** The date of the account's first imported record. */
  firstDate: LocalDate | undefined;
}

/** Everything that an import writes. */
export interface ImportChanges {
  /** Every account of the file. */
  accountIds: string[];
  /** The accounts to create, and those whose opening balance changes. */
  accounts: AccountChange[];
  categories: PlannedCategory[];
  transactions: PlannedTransaction[];
  valuations: PlannedValuation[];
  /** Whether shouldKeepBalances makes a difference. */
  hasEarlierTransactions: boolean;
}

export function selectChanges(plan: ImportPlan, decisions: ImportDecisions): ImportChanges {
  const transactions = plan.transactions.filter(
    ({ id, isStored, match }) => !isStored && (!match || decisions.rejectedMatchIds.has(id)),
  );
  const valuations = plan.valuations.filter(({ isStored }) => !isStored);

  const firstDateById = new Map<string, LocalDate>();
  const recordDate = (accountId: string | null, date: LocalDate): void => {
    if (accountId && date <= (firstDateById.get(accountId) ?? date))
      firstDateById.set(accountId, date);
  };
  for (const { accountId, toAccountId, date } of transactions) {
    recordDate(accountId, date);
    recordDate(toAccountId, date);
  }
  for (const { accountId, date } of valuations) recordDate(accountId, date);

  const earlierSums = sumEarlierTransactions(transactions, plan.accountById);
  for (const accountId of plan.openingBalances.keys()) earlierSums.delete(accountId);
  const accounts = [...plan.accountById.values()]
    .map((account) => {
      const offset = decisions.shouldKeepBalances
        ? negateAmount(earlierSums.get(account.id) ?? 0)
        : 0;
      const openingBalanceChange = plan.openingBalances.get(account.id) ?? offset;
      return { account, openingBalanceChange, firstDate: firstDateById.get(account.id) };
    })
    .filter(
      ({ account, openingBalanceChange, firstDate }) =>
        openingBalanceChange !== 0 || (!account.existing && firstDate),
    );

  const categoryIds = new Set(transactions.map(({ categoryId }) => categoryId));
  return {
    accountIds: plan.assignments.map(({ account }) => account.id),
    accounts,
    categories: plan.categories.filter(({ id }) => categoryIds.has(id)),
    transactions,
    valuations,
    hasEarlierTransactions: [...earlierSums.values()].some((sum) => sum !== 0),
  };
}
