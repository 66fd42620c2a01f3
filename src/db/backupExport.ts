import { isNotNull, isNull, or, type SQL } from 'drizzle-orm';

import { listRateTables } from './rateTables';
import { listRecords, toSyncRecord } from './records';
import { RECORD_TABLES, RECORD_TYPES } from './recordTables';
import { transactions } from './schema';
import type { Session } from './session';
import { RECORDS_PER_SECTION } from '../domain/backup/format';
import { createBackupWriter } from '../domain/backup/writer';
import { reportProgress, type TaskControl } from '../domain/chunks';
import type { Timestamp } from '../domain/dates';
import type { RecordType } from '../domain/records';

/** Leaves out deleted transactions, except occurrences, which their rule would create again. */
function getBackupCondition(recordType: RecordType): SQL | undefined {
  if (recordType !== 'transaction') return undefined;
  return or(isNull(transactions.deletedAt), isNotNull(transactions.recurringRuleId));
}

/** Streams the ledger to appendText. One session gives one consistent state, even during a sync. */
export async function exportBackup(
  session: Session,
  appendText: (text: string) => void,
  createdAt: Timestamp,
  control: TaskControl = {},
): Promise<void> {
  let totalCount = 0;
  for (const recordType of RECORD_TYPES) {
    totalCount += await session.orm.$count(
      RECORD_TABLES[recordType],
      getBackupCondition(recordType),
    );
  }

  const writer = createBackupWriter(appendText, createdAt);
  let writtenCount = 0;
  for (const recordType of RECORD_TYPES) {
    const options = { where: getBackupCondition(recordType), limit: RECORDS_PER_SECTION };
    let page = await listRecords(session, recordType, options);
    while (page.length > 0) {
      const records = page.map((record) => toSyncRecord(recordType, record));
      writer.writeSection({ recordType, records });
      writtenCount += page.length;
      await reportProgress(control, writtenCount / totalCount);
      page = await listRecords(session, recordType, { ...options, afterId: page.at(-1)?.id });
    }
  }
  writer.writeSection({ rateTables: await listRateTables(session) });
  writer.writeChecksum();
}
