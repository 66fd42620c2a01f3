import { sql } from 'drizzle-orm';

import { isAmongIds, selectRecords } from './records';
import { type RecordInput, writeRecords } from './recordWrites';
import { transactions } from './schema';
import type { WriteSession } from './session';
import { pickTransferFields } from '../domain/csv/plan/transferFields';
import type { CompletedTransfer, TransferFields } from '../domain/csv/plan/types';
import type { Transaction } from '../domain/records';
import { ValidationError } from '../domain/validationError';

export interface TransactionEdit {
  transactionId: string;
  previousFields: TransferFields;
  fields: TransferFields;
}

async function getTransactionsById(
  session: WriteSession,
  ids: readonly string[],
): Promise<Map<string, Transaction>> {
  const clauses = sql`where ${isAmongIds(transactions.id, ids)} and deleted_at is null`;
  const records = await selectRecords(session, 'transaction', clauses);
  return new Map(records.map((record) => [record.id, record]));
}

function toEditedRecord(stored: Transaction, fields: TransferFields): RecordInput {
  const data = { ...stored, ...fields };
  return { recordType: 'transaction', id: stored.id, deletedAt: null, data };
}

/** Turns the stored transaction of each completion into the planned transfer. */
export async function completeTransfers(
  session: WriteSession,
  transfers: readonly CompletedTransfer[],
): Promise<TransactionEdit[]> {
  const ids = transfers.map(({ completion }) => completion.transactionId);
  const storedById = await getTransactionsById(session, ids);
  const records: RecordInput[] = [];
  const edits = transfers.map((transfer): TransactionEdit => {
    const { transactionId } = transfer.completion;
    const stored = storedById.get(transactionId);
    if (!stored) throw new ValidationError('notFound', 'transactionId');
    const fields = pickTransferFields(transfer);
    records.push(toEditedRecord(stored, fields));
    return { transactionId, previousFields: pickTransferFields(stored), fields };
  });
  await writeRecords(session, records);
  return edits;
}

/** Skips a transaction that was deleted, or whose accounts or amounts were edited, since. */
export async function revertTransactionEdits(
  session: WriteSession,
  edits: readonly TransactionEdit[],
): Promise<void> {
  const ids = edits.map(({ transactionId }) => transactionId);
  const storedById = await getTransactionsById(session, ids);
  const records = edits.flatMap(({ transactionId, previousFields, fields }) => {
    const stored = storedById.get(transactionId);
    const isUnchanged =
      stored && JSON.stringify(pickTransferFields(stored)) === JSON.stringify(fields);
    return isUnchanged ? toEditedRecord(stored, previousFields) : [];
  });
  await writeRecords(session, records);
}
