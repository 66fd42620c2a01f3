import { validate as isUuid } from 'uuid';

import { createRowIdDeriver } from './deriveId';
import type { CategoryResolver } from './resolveCategories';
import { buildTransferFields } from './transferFields';
import { getTransferHint, isInternalTransfer } from './transferHints';
import type {
  PlannedSide,
  PlannedTransaction,
  PlannedValuation,
  ResolvedRow,
  TransferFields,
} from './types';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { getMaxAmount, negateAmount, toMinorUnits } from '../../money';
import { isLiabilityKind } from '../../records';
import { truncateText } from '../../text';
import type { ImportRow } from '../types';

/** Returns the other side of a transfer, if resolved settles its account and amount. */
function describeOtherSide(resolved: ResolvedRow): PlannedSide | undefined {
  const { row, account, amount, otherAccount, otherAmount, otherRow = row } = resolved;
  if (!otherAccount || otherAccount.id === account.id) return undefined;
  const { id, currency } = otherAccount;
  const unsignedAmount = otherAmount || (currency === account.currency ? Math.abs(amount) : 0);
  if (unsignedAmount === 0) return undefined;
  return {
    accountId: id,
    currency,
    amount: -Math.sign(amount) * unsignedAmount,
    date: otherRow.date,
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
  accountNames: ReadonlySet<string>,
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

  function deriveSideId({ accountId, date, amount }: PlannedSide, { note }: ImportRow): string {
    return deriveRowId('transaction', accountId, date, amount, note);
  }

  function describeFlow(
    { accountId, currency, amount }: PlannedSide,
    row: ImportRow,
  ): TransferFields {
    const type = amount < 0 ? 'expense' : 'income';
    const categoryId = categories.resolveCategoryId(row, type);
    return {
      type,
      amount: Math.abs(amount),
      currency,
      accountId,
      toAccountId: null,
      toAmount: null,
      categoryId,
    };
  }

  return (resolved) => {
    const { row, account, amount, otherRow } = resolved;
    const side: PlannedSide = {
      accountId: account.id,
      currency: account.currency,
      amount,
      date: row.date,
    };
    side.rowId = takeExportedId(row) ?? deriveSideId(side, row);
    const otherSide = describeOtherSide(resolved);
    if (otherSide && otherRow) otherSide.rowId = deriveSideId(otherSide, otherRow);
    const isTransfer = otherSide !== undefined || isInternalTransfer(resolved);
    return {
      id: side.rowId,
      sides: otherSide ? [side, otherSide] : [side],
      transferHint: otherRow ? 'marked' : getTransferHint(resolved, accountNames),
      line: row.line,
      isStored: false,
      date: row.date,
      note: truncateText(row.note, MAX_NOTE_LENGTH),
      source: 'import',
      rawPhrase: null,
      isOneOff: row.exported?.isOneOff ?? false,
      recurringRuleId: null,
      ...(isTransfer ? buildTransferFields(side, otherSide) : describeFlow(side, row)),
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
