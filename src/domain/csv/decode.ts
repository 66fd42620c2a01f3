import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { FileRefusedError } from './errors';
import { reportProgress, type TaskControl } from '../chunks';

/** The encodings that the user can choose, under chardet's names. */
export const ENCODINGS = [
  'UTF-8',
  'UTF-16LE',
  'UTF-16BE',
  'windows-1252',
  'ISO-8859-1',
  'Shift_JIS',
  'EUC-JP',
  'GB18030',
  'Big5',
  'EUC-KR',
  'windows-1251',
];

const CHUNK_BYTE_COUNT = 512 * 1024;
const SAMPLE_BYTE_COUNT = 4096;
const SAMPLE_REPEAT_COUNT = 8;
/** A byte below this is never part of a multibyte character. */
const MIN_TRAIL_BYTE = 0x30;

/** Returns the bytes around the first that is not ASCII, since chardet takes seconds on a file. */
function selectSample(bytes: Uint8Array): Uint8Array {
  const startIndex = Math.max(bytes.findIndex((byte) => byte > 0x7f) - SAMPLE_BYTE_COUNT / 4, 0);
  const sample = bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
  if (sample.length < SAMPLE_BYTE_COUNT) return sample;
  return sample.subarray(0, sample.findLastIndex((byte) => byte < MIN_TRAIL_BYTE) + 1);
}

export function detectEncoding(bytes: Uint8Array): string {
  // chardet's confidence grows with the number of multibyte characters, which a statement has few of.
  const sample = [...selectSample(bytes)];
  const encoding = detect(Uint8Array.from(Array(SAMPLE_REPEAT_COUNT).fill(sample).flat()));
  return encoding === 'ASCII' || encoding === null ? 'UTF-8' : encoding;
}

function createDecoder(encoding: string): InstanceType<typeof TextDecoder> {
  try {
    return new TextDecoder(encoding);
  } catch {
    // chardet also names encodings that TextDecoder lacks, such as UTF-32.
    throw new FileRefusedError('notText');
  }
}

/** Returns text with `\n` line ends, and without NUL and byte order marks. */
export async function decodeText(
  bytes: Uint8Array,
  encoding: string,
  control: TaskControl,
): Promise<string> {
  const decoder = createDecoder(encoding);
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    if (offset > 0) await reportProgress(control, 0);
    const endOffset = offset + CHUNK_BYTE_COUNT;
    text += decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length });
  }
  return text.replace(/\r\n?/g, '\n').replace(/[\0\ufeff]/g, '');
}
