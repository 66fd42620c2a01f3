import { hasAccountRecords } from './accountQueries';
import { getNextSortOrder } from './accounts';
import { getCategoryUsage } from './categories';
import { completeTransfers, revertTransactionEdits, type TransactionEdit } from './csvImportEdits';
import { defineMetadataEntry } from './metadata';
import {
  deleteRecord,
  findUndeletedRecord,
  isAmongIds,
  requireRecord,
  saveRecord,
} from './records';
import { type RecordInput, setRecordsDeleted, writeRecords } from './recordWrites';
import { transactions, valuations } from './schema';
import type { WriteSession } from './session';
import { DEFAULT_CATEGORIES } from '../domain/categories';
import { forEachChunk, type TaskControl } from '../domain/chunks';
import type { AccountChange, ImportChanges } from '../domain/csv/plan/selectChanges';
import type {
  PlannedCategory,
  PlannedTransaction,
  PlannedValuation,
} from '../domain/csv/plan/types';
import { type Timestamp, toDate } from '../domain/dates';
import type { MinorUnits } from '../domain/money';

export interface ImportSummary {
  fileName: string;
  importedAt: Timestamp;
  transactionCount: number;
  valuationCount: number;
  /** The number of accounts that the import created. */
  accountCount: number;
  /** Every account that the file's rows belong to. */
  accountIds: string[];
}

interface OpeningBalanceEdit {
  accountId: string;
  previousValue: MinorUnits;
  value: MinorUnits;
}

interface UndoLog {
  transactionIds: string[];
  valuationIds: string[];
  accountIds: string[];
  categoryIds: string[];
  openingBalanceEdits: OpeningBalanceEdit[];
  transactionEdits: TransactionEdit[];
}

/** The import that undoImport would revert. */
export const lastImportEntry = defineMetadataEntry<ImportSummary>('lastImport');
/** Apart from the summary, since it holds up to 250,000 ids. */
const undoLogEntry = defineMetadataEntry<UndoLog>('lastImportUndoLog');

async function createAccounts(session: WriteSession, changes: AccountChange[]): Promise<void> {
  const firstSortOrder = await getNextSortOrder(session);
  const now = session.createTimestamp();
  const records = changes.map(
    ({ account, openingBalanceChange, firstDate }, index): RecordInput => {
      const { id, name, kind, currency, isPlaceholder } = account;
      return {
        recordType: 'account',
        id,
        deletedAt: isPlaceholder ? now : null,
        data: {
          name,
          kind,
          currency,
          openingBalance: openingBalanceChange,
          status: 'active',
          sortOrder: firstSortOrder + index,
          // The opening balance dates from the first row, so the next statement adds to the balance.
          createdAt: firstDate ? toDate(firstDate).toISOString() : now,
        },
      };
    },
  );
  await writeRecords(session, records);
}

async function editOpeningBalance(
  session: WriteSession,
  change: AccountChange,
): Promise<OpeningBalanceEdit> {
  const account = await requireRecord(session, 'account', change.account.id, 'accountId');
  const value = account.openingBalance + change.openingBalanceChange;
  await saveRecord(session, 'account', account.id, { ...account, openingBalance: value });
  return { accountId: account.id, previousValue: account.openingBalance, value };
}

function toCategoryRecord({ id, name, type }: PlannedCategory): RecordInput {
  const { icon } = DEFAULT_CATEGORIES[type === 'income' ? 'otherIncome' : 'other'];
  const data = { name, type, icon, keywords: [], isDefault: false, status: 'active' as const };
  return { recordType: 'category', id, deletedAt: null, data };
}

/** The record schemas drop the fields that belong to the plan. */
function toDatedRecord(
  planned: PlannedTransaction | PlannedValuation,
  createdAt: Timestamp,
): RecordInput {
  const metadata = { id: planned.id, deletedAt: null };
  return 'value' in planned
    ? { ...metadata, recordType: 'valuation', data: { ...planned, createdAt } }
    : { ...metadata, recordType: 'transaction', data: { ...planned, createdAt } };
}

/** Writes changes. Aborting control.signal throws, which rolls back the session's transaction. */
export async function commitImport(
  session: WriteSession,
  changes: ImportChanges,
  file: { name: string; isNewestFirst: boolean },
  control: TaskControl = {},
): Promise<ImportSummary> {
  const newAccounts = changes.accounts.filter(({ account }) => !account.existing);
  await createAccounts(session, newAccounts);
  const openingBalanceEdits: OpeningBalanceEdit[] = [];
  for (const change of changes.accounts.filter(({ account }) => account.existing)) {
    openingBalanceEdits.push(await editOpeningBalance(session, change));
  }
  await writeRecords(session, changes.categories.map(toCategoryRecord));
  const transactionEdits = await completeTransfers(session, changes.completedTransfers);

  // createdAt orders the records of one day, so the oldest is written first.
  const addedValuations = [...changes.valuations, ...changes.keptValuations];
  const records = [...changes.transactions, ...addedValuations];
  if (file.isNewestFirst) records.reverse();
  await forEachChunk(records, control, async (chunk) => {
    await writeRecords(
      session,
      chunk.map((record) => toDatedRecord(record, session.createTimestamp())),
    );
  });

  const accountIds = newAccounts
    .filter(({ account }) => !account.isPlaceholder)
    .map(({ account }) => account.id);
  const summary: ImportSummary = {
    fileName: file.name,
    importedAt: session.getNow().toISOString(),
    transactionCount: changes.transactions.length + transactionEdits.length,
    valuationCount: changes.valuations.length,
    accountCount: accountIds.length,
    accountIds: changes.accountIds,
  };
  await lastImportEntry.set(session, summary);
  await undoLogEntry.set(session, {
    transactionIds: changes.transactions.map(({ id }) => id),
    valuationIds: addedValuations.map(({ id }) => id),
    accountIds,
    categoryIds: changes.categories.map(({ id }) => id),
    openingBalanceEdits,
    transactionEdits,
  });
  return summary;
}

/** Ends the chance to undo the last import. */
export async function clearLastImport(session: WriteSession): Promise<void> {
  await lastImportEntry.set(session, null);
  await undoLogEntry.set(session, null);
}

/** Reverts the last import. It keeps an account, category or balance that the user built on since. */
export async function undoImport(session: WriteSession): Promise<void> {
  const log = await undoLogEntry.get(session);
  if (!log) return;
  await setRecordsDeleted(
    session,
    'transaction',
    isAmongIds(transactions.id, log.transactionIds),
    true,
  );
  await setRecordsDeleted(session, 'valuation', isAmongIds(valuations.id, log.valuationIds), true);
  await revertTransactionEdits(session, log.transactionEdits);
  for (const { accountId, previousValue, value } of log.openingBalanceEdits) {
    const account = await findUndeletedRecord(session, 'account', accountId);
    if (account?.openingBalance !== value) continue;
    await saveRecord(session, 'account', accountId, { ...account, openingBalance: previousValue });
  }
  for (const id of log.accountIds) {
    if (!(await hasAccountRecords(session, id))) await deleteRecord(session, 'account', id);
  }
  for (const id of log.categoryIds) {
    const { transactionCount, recurringRuleCount } = await getCategoryUsage(session, id);
    if (transactionCount + recurringRuleCount === 0) await deleteRecord(session, 'category', id);
  }
  await clearLastImport(session);
}
