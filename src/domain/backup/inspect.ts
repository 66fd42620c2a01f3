import { BackupError } from './format';
import { readBackup } from './reader';
import type { TaskControl } from '../chunks';
import { type LocalDate, toLocalDate } from '../dates';
import type { SyncRecord } from '../records';
import { syncRecordSchema } from '../recordSchemas';

/** Counts of what the user would see after a restore. */
export interface BackupContents {
  accountCount: number;
  transactionCount: number;
  valuationCount: number;
  categoryCount: number;
  recurringRuleCount: number;
}

/** A file that passed every check. */
export interface ValidatedBackup extends BackupContents {
  bytes: Uint8Array;
  date: LocalDate;
}

/** Checks the whole file and counts its contents, or throws a BackupError. */
export async function inspectBackup(
  bytes: Uint8Array,
  control: TaskControl = {},
): Promise<ValidatedBackup> {
  const counts = { account: 0, category: 0, recurringRule: 0, valuation: 0, transaction: 0 };
  // Accounts precede the records that refer to them.
  const accountIds = new Set<string | null>();

  function countRecord(record: SyncRecord): void {
    const { recordType, data } = record;
    if (recordType === 'preferences' || recordType === 'fiPlan') return;
    if (recordType === 'account') accountIds.add(record.id);
    const isOfDeletedAccount =
      (recordType === 'valuation' && !accountIds.has(data.accountId)) ||
      (recordType === 'transaction' &&
        !accountIds.has(data.accountId) &&
        !accountIds.has(data.toAccountId));
    if (!isOfDeletedAccount) counts[recordType]++;
  }

  const createdAt = await readBackup(bytes, control, (section) => {
    if (!('records' in section)) return;
    for (const record of section.records) {
      if (!syncRecordSchema.safeParse(record).success) throw new BackupError('damaged');
      if (record.deletedAt === null) countRecord(record);
    }
  });
  return {
    bytes,
    date: toLocalDate(new Date(createdAt)),
    accountCount: counts.account,
    transactionCount: counts.transaction,
    valuationCount: counts.valuation,
    categoryCount: counts.category,
    recurringRuleCount: counts.recurringRule,
  };
}
