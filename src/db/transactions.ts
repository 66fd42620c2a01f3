import { getNextCreatedAt } from './creationTime';
import {
  deleteRecord,
  findRecord,
  mergeChanges,
  requireRecord,
  restoreRecord,
  saveRecord,
} from './records';
import type { WriteSession } from './session';
import { resolveTemplate, type TemplateInput } from './transactionTemplates';
import type { Transaction, TransactionData } from '../domain/records';
import { ValidationError } from '../domain/validationError';

export const DEFAULT_TRANSACTION_DETAILS = {
  source: 'manual',
  rawPhrase: null,
  originalAmount: null,
  originalCurrency: null,
  isOneOff: false,
  recurringRuleId: null,
} as const;

type TransactionDetails = Pick<TransactionData, keyof typeof DEFAULT_TRANSACTION_DETAILS>;

export type TransactionInput = TemplateInput &
  Pick<TransactionData, 'date'> &
  Partial<TransactionDetails>;

export type TransactionChanges = Partial<TransactionInput>;

export async function createTransaction(
  session: WriteSession,
  input: TransactionInput,
): Promise<Transaction> {
  return saveRecord(session, 'transaction', session.createId(), {
    ...mergeChanges<TransactionDetails>(DEFAULT_TRANSACTION_DETAILS, input),
    ...(await resolveTemplate(session, input)),
    date: input.date,
    createdAt: await getNextCreatedAt(session, input.date),
  });
}

export async function updateTransaction(
  session: WriteSession,
  id: string,
  changes: TransactionChanges,
): Promise<Transaction> {
  const previous = await requireRecord(session, 'transaction', id);
  const updated = mergeChanges(previous, changes);
  const template = await resolveTemplate(session, updated, previous);
  return saveRecord(session, 'transaction', id, { ...updated, ...template });
}

export function deleteTransaction(session: WriteSession, id: string): Promise<void> {
  return deleteRecord(session, 'transaction', id);
}

export async function restoreTransaction(session: WriteSession, id: string): Promise<void> {
  const transaction = await findRecord(session, 'transaction', id);
  if (!transaction) throw new ValidationError('notFound', 'id');
  // Deleting an account's only transaction unlocks its currency, which may have changed since.
  const account = await findRecord(session, 'account', transaction.accountId);
  if (account?.currency !== transaction.currency) throw new ValidationError('invalid', 'currency');
  await restoreRecord(session, 'transaction', id);
}
