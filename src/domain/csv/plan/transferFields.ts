import { getPlaceholderAccountId } from './resolveAccounts';
import type { AccountAmount, TransferFields } from './types';

/** Returns the transfer between two sides of opposite sign. other defaults to the placeholder. */
export function buildTransferFields(
  side: AccountAmount,
  other: AccountAmount = {
    accountId: getPlaceholderAccountId(side.currency),
    currency: side.currency,
    amount: -side.amount,
  },
): TransferFields {
  const [source, destination] = side.amount < 0 ? [side, other] : [other, side];
  const isSameAmount =
    source.currency === destination.currency && destination.amount === -source.amount;
  return {
    type: 'transfer',
    amount: -source.amount,
    currency: source.currency,
    accountId: source.accountId,
    toAccountId: destination.accountId,
    toAmount: isSameAmount ? null : destination.amount,
    categoryId: null,
  };
}

export function pickTransferFields(transaction: TransferFields): TransferFields {
  const { type, amount, currency, accountId, toAccountId, toAmount, categoryId } = transaction;
  return { type, amount, currency, accountId, toAccountId, toAmount, categoryId };
}
