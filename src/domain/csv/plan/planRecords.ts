import { validate as isUuid } from 'uuid';

import { createRowIdDeriver } from './deriveId';
import { createPlaceholderAccount } from './resolveAccounts';
import type { CategoryResolver } from './resolveCategories';
import type { PlannedTransaction, PlannedValuation, ResolvedRow } from './types';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { getMaxAmount, negateAmount, toMinorUnits } from '../../money';
import { isLiabilityKind, type TransactionTemplate } from '../../records';
import { truncateText } from '../../text';
import type { ImportRow } from '../types';

type Sides = Omit<TransactionTemplate, 'note' | 'categoryId'>;

/** Returns a transfer if the row settles what the other account received, else a plain flow. */
function describeSides({ row, account, amount, otherAccount, otherAmount }: ResolvedRow): Sides {
  const isOneSided = row.exported && row.isTransfer && !otherAccount;
  const other = isOneSided ? createPlaceholderAccount(account.currency) : otherAccount;
  const isSameCurrency = other?.currency === account.currency;
  const ownAmount = Math.abs(amount);
  const otherSideAmount = otherAmount || (isSameCurrency ? ownAmount : 0);
  if (!other || other.id === account.id || otherSideAmount === 0) {
    const type = amount < 0 ? 'expense' : 'income';
    const { id, currency } = account;
    return { type, amount: ownAmount, currency, accountId: id, toAccountId: null, toAmount: null };
  }
  const [source, destination] = amount < 0 ? [account, other] : [other, account];
  const [sentAmount, receivedAmount] =
    amount < 0 ? [ownAmount, otherSideAmount] : [otherSideAmount, ownAmount];
  return {
    type: 'transfer',
    amount: sentAmount,
    currency: source.currency,
    accountId: source.id,
    toAccountId: destination.id,
    toAmount: isSameCurrency && receivedAmount === sentAmount ? null : receivedAmount,
  };
}

function describeOriginalAmount({
  exported,
}: ImportRow): Pick<PlannedTransaction, 'originalAmount' | 'originalCurrency'> {
  const currency = exported?.originalCurrency;
  const amount = currency ? toMinorUnits(exported.originalAmount ?? '0', currency) : 0;
  return currency && amount > 0 && amount <= getMaxAmount(currency)
    ? { originalAmount: amount, originalCurrency: currency }
    : { originalAmount: null, originalCurrency: null };
}

export function createTransactionPlanner(
  categories: CategoryResolver,
): (resolved: ResolvedRow) => PlannedTransaction {
  const deriveRowId = createRowIdDeriver();
  const usedExportedIds = new Set<string>();

  /** A row that was copied in a spreadsheet repeats an id, and is a transaction of its own. */
  function takeExportedId({ exported }: ImportRow): string | undefined {
    const id = exported?.id.toLowerCase();
    if (!id || !isUuid(id) || usedExportedIds.has(id)) return undefined;
    usedExportedIds.add(id);
    return id;
  }

  return (resolved) => {
    const { row, account, amount } = resolved;
    const sides = describeSides(resolved);
    return {
      id: takeExportedId(row) ?? deriveRowId('transaction', account.id, row.date, amount, row.note),
      line: row.line,
      isStored: false,
      date: row.date,
      note: truncateText(row.note, MAX_NOTE_LENGTH),
      categoryId: sides.type === 'transfer' ? null : categories.resolveCategoryId(row, sides.type),
      source: 'import',
      rawPhrase: null,
      isOneOff: row.exported?.isOneOff ?? false,
      recurringRuleId: null,
      ...sides,
      ...describeOriginalAmount(row),
    };
  };
}

/** A spreadsheet often lists debt as a positive number. Then the account's values are negated. */
export function createValuationPlanner(
  rows: readonly ResolvedRow[],
): (resolved: ResolvedRow) => PlannedValuation {
  const deriveRowId = createRowIdDeriver();
  const signSumById = new Map<string, number>();
  for (const { account, amount } of rows) {
    signSumById.set(account.id, (signSumById.get(account.id) ?? 0) + Math.sign(amount));
  }
  return ({ row, account, amount }) => {
    const isPositiveDebt = isLiabilityKind(account.kind) && (signSumById.get(account.id) ?? 0) > 0;
    const value = isPositiveDebt ? negateAmount(amount) : amount;
    return {
      id: deriveRowId('valuation', account.id, row.date, value),
      line: row.line,
      isStored: false,
      accountId: account.id,
      date: row.date,
      value,
      currency: account.currency,
    };
  };
}
