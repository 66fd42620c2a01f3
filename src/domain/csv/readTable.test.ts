import { TaskCanceledError } from '../chunks';
import { readTable } from './readTable';
import { readCsv } from '../../../tests/fixtures/csv';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '../../constants/limits';

const HEADER = 'Date,Description,Amount\n';
const CLEAN_TEXT = `${HEADER}2026-03-04,Café,-4.50\n2026-03-05,Rent,"-1,200.00"\n`;

test.each([
  ['Windows line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['old Mac line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
  ['title rows', `Statement; March\nPrinted 2026-03-31\n\n${CLEAN_TEXT}`],
  ['a repeated header', CLEAN_TEXT.replace('2026-03-05', `\n${HEADER}2026-03-05`)],
  ['a total and a footer', `${CLEAN_TEXT}Total,,"-1,204.50"\nPage 1 of 1\n`],
  ['spaces after separators', CLEAN_TEXT.replace(/,(?!200)/g, ', ')],
  ['semicolons', 'sep=;\nDate;Description;Amount\n04.03.26;Café;-4,50\n05.03.26;Rent;-1.200,00'],
  ['Latin-1', Buffer.from(CLEAN_TEXT, 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
])('a file with %s reads like the clean one', async (_, file) => {
  expect(await readCsv(file)).toMatchObject({
    errors: [],
    questions: [],
    rows: [
      { date: '2026-03-04', note: 'Café', amount: '-4.5' },
      { date: '2026-03-05', note: 'Rent', amount: '-1200' },
    ],
  });
});

test('finds the encoding of an accent that first occurs deep in the file', async () => {
  const text = `${HEADER}${'2026-03-04,Tea,-1\n'.repeat(5000)}2026-03-05,Café,-2`;

  const { rows } = await readTable(Buffer.from(text, 'latin1'));

  expect(rows.at(-1).cells[1]).toBe('Café');
});

test('keeps quoted line breaks and line numbers across chunks', async () => {
  const { rows } = await readTable(Buffer.from(HEADER + '2026-03-04,"a\nb",-1\n'.repeat(20_000)));

  expect(new Set(rows.map(({ cells }) => cells.join()))).toEqual(new Set(['2026-03-04,a\nb,-1']));
  expect(rows.at(-1).line).toBe(40_000);
});

test.each([
  ['fileTooLarge', () => new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)],
  ['tooManyRows', () => Buffer.from(HEADER + '2026-03-04,A,1\n'.repeat(MAX_IMPORT_ROW_COUNT + 1))],
  ['noRows', () => Buffer.from(HEADER)],
  ['notText', () => Buffer.from('PK\x03\x04workbook')],
])('refuses a file with %s', async (code, createBytes) => {
  await expect(readTable(createBytes())).rejects.toMatchObject({ code });
});

test('stops when it is canceled', async () => {
  const bytes = Buffer.from(HEADER + '2026-03-04,A,1\n'.repeat(20_000));

  await expect(readTable(bytes, {}, { signal: AbortSignal.abort() })).rejects.toThrow(
    TaskCanceledError,
  );
});
