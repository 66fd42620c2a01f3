import { TextDecoder } from '@exodus/bytes/encoding.js';
import CRC32 from 'crc-32';
import { z } from 'zod';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  BackupError,
  type BackupErrorCode,
  type BackupSection,
  RECORDS_PER_SECTION,
} from './format';
import { reportProgress, type TaskControl } from '../chunks';
import type { Timestamp } from '../dates';
import type { RecordType, SyncRecord } from '../records';
import { rateTableSchema, RECORD_DATA_SCHEMAS } from '../recordSchemas';

const NEWLINE_BYTE = 0x0a;
/** Spares decoding a large foreign file that has no line break. */
const MAX_HEADER_BYTE_COUNT = 1024;

const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const headerSchema = z.object({ createdAt: z.iso.datetime({ precision: 3 }) });

const recordLineSchema = z.object({
  recordType: z.enum(Object.keys(RECORD_DATA_SCHEMAS) as RecordType[]),
  fields: z.array(z.string()),
  rows: z.array(z.custom<unknown[]>(Array.isArray)).max(RECORDS_PER_SECTION),
});
const rateLineSchema = z.object({ rateTables: z.array(rateTableSchema) });
const checksumLineSchema = z.object({ crc32: z.int() });
const lineSchema = z.union([recordLineSchema, rateLineSchema, checksumLineSchema]);

function parseLine<Line>(bytes: Uint8Array, schema: z.ZodType<Line>, code: BackupErrorCode): Line {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new BackupError(code);
  }
}

/** Returns the line that starts at offset, with its line break. It is empty if there is none. */
function sliceLine(bytes: Uint8Array, offset: number): Uint8Array {
  return bytes.subarray(offset, bytes.indexOf(NEWLINE_BYTE, offset) + 1);
}

function decodeRecords({
  recordType,
  fields,
  rows,
}: z.infer<typeof recordLineSchema>): SyncRecord[] {
  // Copying a complete object is faster than adding its keys one by one.
  const emptyData: Record<string, unknown> = Object.fromEntries(
    fields.map((field) => [field, null]),
  );
  return rows.map(([id, updatedAt, deletedAt, ...values]) => {
    const data = { ...emptyData };
    fields.forEach((field, index) => (data[field] = values[index]));
    return { recordType, id, updatedAt, deletedAt, data } as unknown as SyncRecord;
  });
}

/**
 * Passes each section to visitSection, so that only one is in memory, and returns when the file was
 * created. It leaves the records' fields unchecked, and compares the checksum after the last section.
 */
export async function readBackup(
  bytes: Uint8Array,
  control: TaskControl,
  visitSection: (section: BackupSection) => void | Promise<void>,
): Promise<Timestamp> {
  const headerLine = sliceLine(bytes.subarray(0, MAX_HEADER_BYTE_COUNT), 0);
  const { version } = parseLine(headerLine, identitySchema, 'notBackup');
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion');
  const { createdAt } = parseLine(headerLine, headerSchema, 'damaged');

  let checksum = CRC32.buf(headerLine);
  let offset = headerLine.length;
  while (true) {
    const lineBytes = sliceLine(bytes, offset);
    const line = parseLine(lineBytes, lineSchema, 'damaged');
    offset += lineBytes.length;
    if ('crc32' in line) {
      if (line.crc32 !== checksum >>> 0 || offset < bytes.length) throw new BackupError('damaged');
      return createdAt;
    }
    checksum = CRC32.buf(lineBytes, checksum);
    await visitSection(
      'rows' in line ? { recordType: line.recordType, records: decodeRecords(line) } : line,
    );
    await reportProgress(control, offset / bytes.length);
  }
}
