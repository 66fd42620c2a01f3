import type { RateTable } from '../rates';
import type { RecordType, SyncRecord } from '../records';

export const BACKUP_FORMAT = 'emberlog-backup';
export const BACKUP_VERSION = 1;

/** Between 1 and RECORDS_PER_SECTION records of one type. */
export interface RecordSection {
  recordType: RecordType;
  records: SyncRecord[];
}

export interface RateSection {
  rateTables: RateTable[];
}

/** One line of a backup file, between its header and its checksum. See docs/backup.md. */
export type BackupSection = RecordSection | RateSection;

export const RECORDS_PER_SECTION = 1000;

export type BackupErrorCode = 'notBackup' | 'newerVersion' | 'damaged' | 'tooLarge';

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode) {
    super(`The backup file was refused with code "${code}"`);
    this.code = code;
  }
}
