import { max } from 'drizzle-orm';

import { hasAccountRecords } from './accountQueries';
import { replaceDefaultAccount } from './preferences';
import { deleteRecord, mergeChanges, requireRecord, restoreRecord, saveRecord } from './records';
import { accounts } from './schema';
import { getToday, type Session, type WriteSession } from './session';
import { createValuation } from './valuations';
import type { MinorUnits } from '../domain/money';
import { type Account, type AccountData, isLiabilityKind } from '../domain/records';
import { ValidationError } from '../domain/validationError';

export interface AccountInput extends Pick<AccountData, 'name' | 'kind' | 'currency'> {
  /** Signed: debt is negative. Defaults to 0. */
  openingBalance?: MinorUnits;
  /** Becomes a valuation dated today. */
  marketValue?: MinorUnits | null;
}

export type AccountChanges = Partial<Omit<AccountData, 'status' | 'createdAt'>>;

/** Returns the sortOrder that puts a new account after every stored one. */
export async function getNextSortOrder(session: Session): Promise<number> {
  const [last] = await session.orm.select({ sortOrder: max(accounts.sortOrder) }).from(accounts);
  return (last?.sortOrder ?? -1) + 1;
}

export async function createAccount(
  session: WriteSession,
  { name, kind, currency, openingBalance = 0, marketValue = null }: AccountInput,
): Promise<Account> {
  const account = await saveRecord(session, 'account', session.createId(), {
    name,
    kind,
    currency,
    openingBalance,
    status: 'active',
    sortOrder: await getNextSortOrder(session),
    createdAt: session.createTimestamp(),
  });
  if (marketValue !== null) {
    const date = getToday(session);
    await createValuation(session, { accountId: account.id, value: marketValue, date });
  }
  return account;
}

/** The currency, and whether the account is a liability, are fixed once it has records. */
export async function updateAccount(
  session: WriteSession,
  id: string,
  changes: AccountChanges,
): Promise<Account> {
  const account = await requireRecord(session, 'account', id);
  const updated = mergeChanges(account, changes);
  if (await hasAccountRecords(session, id)) {
    if (updated.currency !== account.currency) throw new ValidationError('immutable', 'currency');
    if (isLiabilityKind(updated.kind) !== isLiabilityKind(account.kind)) {
      throw new ValidationError('immutable', 'kind');
    }
  }
  return saveRecord(session, 'account', id, updated);
}

export async function archiveAccount(session: WriteSession, id: string): Promise<void> {
  const account = await requireRecord(session, 'account', id);
  await saveRecord(session, 'account', id, { ...account, status: 'archived' });
  await replaceDefaultAccount(session, id);
}

export async function unarchiveAccount(session: WriteSession, id: string): Promise<void> {
  const account = await requireRecord(session, 'account', id);
  await saveRecord(session, 'account', id, { ...account, status: 'active' });
}

/** Writes only the account's deletedAt; queries hide its transactions and valuations. */
export function deleteAccount(session: WriteSession, id: string): Promise<void> {
  return deleteRecord(session, 'account', id);
}

export function restoreAccount(session: WriteSession, id: string): Promise<void> {
  return restoreRecord(session, 'account', id);
}
