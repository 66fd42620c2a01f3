import { sumEarlierSides } from './openingBalances';
import type {
  CompletedTransfer,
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
  /** Keeps today's balance of each account that has imported records from before its creation. */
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
  /** The transfers that are written by editing a stored transaction. */
  completedTransfers: CompletedTransfer[];
  valuations: PlannedValuation[];
  keptValuations: PlannedValuation[];
  /** Whether shouldKeepBalances makes a difference. */
  hasEarlierRecords: boolean;
}

export function selectChanges(plan: ImportPlan, decisions: ImportDecisions): ImportChanges {
  const transactions: PlannedTransaction[] = [];
  const completedTransfers: CompletedTransfer[] = [];
  for (const transaction of plan.transactions) {
    const { id, isStored, match, completion } = transaction;
    if (isStored) continue;
    if (match && decisions.rejectedMatchIds.has(id)) transactions.push(transaction);
    else if (completion) completedTransfers.push({ ...transaction, completion });
    else if (!match) transactions.push(transaction);
  }
  const addedSides = [
    ...transactions.flatMap(({ sides }) => sides),
    ...completedTransfers.map(({ completion }) => completion.addedSide),
  ];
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
  for (const { completion } of completedTransfers)
    recordDate(completion.addedSide.accountId, completion.addedSide.date);
  for (const { accountId, date } of valuations) recordDate(accountId, date);

  const earlierSums = sumEarlierSides(addedSides, plan.accountById);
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
    completedTransfers,
    valuations,
    keptValuations: decisions.shouldKeepBalances ? plan.keptValuations : [],
    hasEarlierRecords:
      plan.keptValuations.length > 0 || [...earlierSums.values()].some((sum) => sum !== 0),
  };
}
