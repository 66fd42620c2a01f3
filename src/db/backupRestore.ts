import { and, isNull, sql } from 'drizzle-orm';

import { recordBackupDate } from './backupReminder';
import { clearLastImport } from './csvImport';
import { ledgerOwner } from './ledgerOwner';
import { MIN_EDIT_TIMESTAMP, reconcileOccurrences, resetEditedOccurrences } from './occurrences';
import { saveRateTables } from './rateTables';
import { isAmongIds, selectRecords } from './records';
import { RECORD_TABLES, RECORD_TYPES } from './recordTables';
import { reviseRecords, setRecordsDeleted, writeDatedRecords, writeRecords } from './recordWrites';
import { transactions } from './schema';
import { selectRows } from './selectRows';
import { getToday, type WriteSession } from './session';
import { type RecordSection, RECORDS_PER_SECTION } from '../domain/backup/format';
import type { ValidatedBackup } from '../domain/backup/inspect';
import { readBackup } from '../domain/backup/reader';
import { createSubtaskControl, reportProgress, type TaskControl } from '../domain/chunks';
import type { RecordMetadata, RecordType, SyncRecord } from '../domain/records';

/** The share of the progress bar for writing the file's records; deleting the others takes the rest. */
const WRITE_FRACTION = 0.9;

function isEqualToStored(record: SyncRecord, stored: RecordMetadata): boolean {
  return (
    (record.deletedAt === null) === (stored.deletedAt === null) &&
    Object.entries(record.data).every(([field, value]) => {
      const storedValue: unknown = Reflect.get(stored, field);
      return value === storedValue || JSON.stringify(value) === JSON.stringify(storedValue);
    })
  );
}

async function writeDifferingRecords(
  session: WriteSession,
  { recordType, records }: RecordSection,
  isGuest: boolean,
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const condition = isAmongIds(RECORD_TABLES[recordType].id, ids);
  const storedRecords = await selectRecords(session, recordType, sql`where ${condition}`);
  const storedById = new Map(storedRecords.map((stored) => [stored.id, stored]));

  const differingRecords = records.filter((record) => {
    const stored = storedById.get(record.id);
    return !stored || !isEqualToStored(record, stored);
  });
  // Dated now, an old backup would overwrite the newer cloud copy when the guest signs in.
  if (isGuest) return writeDatedRecords(session, differingRecords);

  const edits: SyncRecord[] = [];
  // Written as an edit, an occurrence would no longer follow its rule's end date.
  const uneditedOccurrences: SyncRecord[] = [];
  for (const record of differingRecords) {
    const stored = storedById.get(record.id);
    const isUnedited =
      recordType === 'transaction' &&
      [record, stored ?? record].every(({ updatedAt }) => updatedAt < MIN_EDIT_TIMESTAMP);
    (isUnedited ? uneditedOccurrences : edits).push(record);
  }
  await writeRecords(session, edits);
  await reviseRecords(session, uneditedOccurrences);
}

/** Returns the undeleted records that the backup lacks. */
async function listSurplusIds(
  session: WriteSession,
  recordType: RecordType,
  backupIds: Record<RecordType, Set<string>>,
): Promise<string[]> {
  const table = RECORD_TABLES[recordType];
  // What a rule in the backup has created since is due either way, as it would be in an empty app.
  const isNotDueOccurrence = sql`not (
    ${transactions.updatedAt} < ${MIN_EDIT_TIMESTAMP} and ${transactions.recurringRuleId} is not null
    and ${isAmongIds(transactions.recurringRuleId, [...backupIds.recurringRule])})`;
  const condition = and(
    isNull(table.deletedAt),
    recordType === 'transaction' ? isNotDueOccurrence : undefined,
  );
  const query = sql`select id from ${table} where ${condition}`;
  const rows = await selectRows(session, { id: table.id }, query);
  return rows.map(({ id }) => id).filter((id) => !backupIds[recordType].has(id));
}

/**
 * Makes the ledger equal to backup by local writes, so that sync carries them to other phones.
 * Records that already match are left alone.
 */
export async function restoreBackup(
  session: WriteSession,
  backup: ValidatedBackup,
  control: TaskControl = {},
): Promise<void> {
  const backupIds = Object.fromEntries(
    RECORD_TYPES.map((recordType) => [recordType, new Set()]),
  ) as Record<RecordType, Set<string>>;
  const isGuest = (await ledgerOwner.get(session)) === null;

  await readBackup(backup.bytes, createSubtaskControl(control, 0, WRITE_FRACTION), (section) => {
    if ('rateTables' in section) return saveRateTables(session, section.rateTables);
    for (const { id } of section.records) backupIds[section.recordType].add(id);
    return writeDifferingRecords(session, section, isGuest);
  });

  const deletionControl = createSubtaskControl(control, WRITE_FRACTION, 1);
  for (const recordType of RECORD_TYPES) {
    const surplusIds = await listSurplusIds(session, recordType, backupIds);
    for (let offset = 0; offset < surplusIds.length; offset += RECORDS_PER_SECTION) {
      const ids = surplusIds.slice(offset, offset + RECORDS_PER_SECTION);
      const condition = isAmongIds(RECORD_TABLES[recordType].id, ids);
      await setRecordsDeleted(session, recordType, condition, true);
      await reportProgress(deletionControl, offset / surplusIds.length);
    }
  }

  const today = getToday(session);
  await resetEditedOccurrences(session, today, backupIds.transaction);
  await reconcileOccurrences(session, today);
  await clearLastImport(session);
  await recordBackupDate(session, backup.date);
}
