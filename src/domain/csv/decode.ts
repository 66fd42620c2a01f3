import { TextDecoder } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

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

const SAMPLE_BYTE_COUNT = 32 * 1024;

/** chardet gives UTF-8 at least this when the sample has multibyte sequences and all are valid. */
const VALID_UTF8_CONFIDENCE = 80;

/** Returns chardet's matches, best first. It reads a sample, as a whole file takes seconds. */
export function listLikelyEncodings(bytes: Uint8Array): string[] {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  const sampleStart = firstNonAsciiIndex < SAMPLE_BYTE_COUNT / 2 ? 0 : firstNonAsciiIndex & ~0xff;
  const matches = analyse(bytes.subarray(sampleStart, sampleStart + SAMPLE_BYTE_COUNT));
  // On English text with one accent, the letter statistics of Latin-1 outscore valid UTF-8.
  if (
    matches.some(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE)
  ) {
    return ['UTF-8'];
  }
  return matches
    .map(({ name }) => (name === 'ASCII' ? 'UTF-8' : name))
    .filter((name) => ENCODINGS.includes(name));
}

/** Returns text with `\n` line ends, and without NUL and byte order marks. */
export function decodeText(bytes: Uint8Array, encoding: string): string {
  return new TextDecoder(encoding)
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(/[\0\ufeff]/g, '');
}
