import CRC32 from 'crc-32';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  type BackupSection,
  type RecordSection,
} from './format';
import { MAX_BACKUP_BYTE_COUNT } from '../../constants/limits';
import type { Timestamp } from '../dates';

export interface BackupWriter {
  writeSection(section: BackupSection): void;
  /** Ends the file. A file without this line reads as damaged. */
  writeChecksum(): void;
}

/** Names each field once instead of once a record, which halves the file. */
function encodeRecords({ recordType, records }: RecordSection): object {
  return {
    recordType,
    fields: Object.keys(records[0]?.data ?? {}),
    rows: records.map(({ id, updatedAt, deletedAt, data }) => [
      id,
      updatedAt,
      deletedAt,
      ...Object.values(data),
    ]),
  };
}

/** Writes the header at once. Throws tooLarge instead of producing a file that restore refuses. */
export function createBackupWriter(
  appendText: (text: string) => void,
  createdAt: Timestamp,
): BackupWriter {
  const encoder = new TextEncoder();
  let checksum = 0;
  let byteCount = 0;

  function writeLine(value: object): void {
    const line = `${JSON.stringify(value)}\n`;
    const bytes = encoder.encode(line);
    byteCount += bytes.length;
    if (byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError('tooLarge');
    checksum = CRC32.buf(bytes, checksum);
    appendText(line);
  }

  writeLine({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt });
  return {
    writeSection: (section) => writeLine('records' in section ? encodeRecords(section) : section),
    writeChecksum: () => writeLine({ crc32: checksum >>> 0 }),
  };
}
