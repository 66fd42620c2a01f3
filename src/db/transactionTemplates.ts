import { findRecord, requireRecord } from './records';
import type { Session } from './session';
import { getFallbackCategoryId } from '../domain/categories';
import { getMaxAmount, type MinorUnits } from '../domain/money';
import type { Account, CategoryType, TransactionTemplate } from '../domain/records';
import { ValidationError } from '../domain/validationError';

/** The currency is always the account's. Fields that do not apply to type are ignored. */
export type TemplateInput = Pick<TransactionTemplate, 'type' | 'amount' | 'accountId'> &
  Partial<Pick<TransactionTemplate, 'toAccountId' | 'toAmount' | 'categoryId' | 'note'>>;

async function resolveAccount(
  session: Session,
  id: string,
  field: 'accountId' | 'toAccountId',
  previous: TransactionTemplate | undefined,
): Promise<Account> {
  const account = await findRecord(session, 'account', id);
  if (account && (id === previous?.accountId || id === previous?.toAccountId)) return account;
  if (!account || account.deletedAt !== null) throw new ValidationError('notFound', field);
  if (account.status === 'archived') throw new ValidationError('archived', field);
  return account;
}

async function resolveCategoryId(
  session: Session,
  id: string | null | undefined,
  type: CategoryType,
  previous: TransactionTemplate | undefined,
): Promise<string> {
  if (!id) return getFallbackCategoryId(type);
  if (id === previous?.categoryId) return type === previous.type ? id : getFallbackCategoryId(type);
  const category = await requireRecord(session, 'category', id, 'categoryId');
  if (category.status === 'archived') throw new ValidationError('archived', 'categoryId');
  if (category.type !== type) throw new ValidationError('invalid', 'categoryId');
  return id;
}

function resolveToAmount(
  toAmount: MinorUnits | null | undefined,
  account: Account,
  toAccount: Account,
): MinorUnits | null {
  if (account.currency === toAccount.currency) return null;
  if (toAmount === null || toAmount === undefined)
    throw new ValidationError('required', 'toAmount');
  if (toAmount > getMaxAmount(toAccount.currency))
    throw new ValidationError('tooLarge', 'toAmount');
  return toAmount;
}

/**
 * Completes input and checks it against the accounts and category that it names. An edit may keep
 * an archived or deleted one that previous already had.
 */
export async function resolveTemplate(
  session: Session,
  input: TemplateInput,
  previous?: TransactionTemplate,
): Promise<TransactionTemplate> {
  const { type, amount, accountId, toAccountId, note = '' } = input;
  const account = await resolveAccount(session, accountId, 'accountId', previous);
  const common = { type, amount, accountId, currency: account.currency, note: note.trim() };

  if (type !== 'transfer') {
    if (account.deletedAt !== null) throw new ValidationError('notFound', 'accountId');
    const categoryId = await resolveCategoryId(session, input.categoryId, type, previous);
    return { ...common, categoryId, toAccountId: null, toAmount: null };
  }

  if (!toAccountId) throw new ValidationError('required', 'toAccountId');
  const toAccount = await resolveAccount(session, toAccountId, 'toAccountId', previous);
  // An import can record a fee as a smaller toAmount in the same currency, which no form shows.
  const isSameTransfer =
    previous?.amount === amount &&
    previous.accountId === accountId &&
    previous.toAccountId === toAccountId;
  const toAmount =
    resolveToAmount(input.toAmount, account, toAccount) ??
    (isSameTransfer ? previous.toAmount : null);
  return { ...common, categoryId: null, toAccountId, toAmount };
}
