import Papa from 'papaparse';

import type { TaskControl } from '../chunks';
import { isDateCell } from './dateCells';
import { decodeText, detectEncoding } from './decode';
import { FileRefusedError } from './errors';
import { findHeaderIndex, findNamedHeaderIndex, isTransactionHeader } from './headers';
import { alignLaterSections, type Grid, joinDateParts, transposeDateColumns } from './reshapeTable';
import { splitRows } from './splitRows';
import type { Table, TableRow } from './types';
import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '../../constants/limits';

const DELIMITERS = ['\t', ';', '|', ','];

export interface TableOptions {
  encoding?: string;
  delimiter?: string;
}

const MAX_TITLE_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 200;
const SAMPLE_LENGTH = 32 * 1024;
/** How ZIP (Excel, Numbers), PDF and old Excel files and common images start, read as Latin-1. */
const BINARY_SIGNATURE = /^(PK\x03\x04|%PDF|\xd0\xcf\x11\xe0|\x89PNG|\xff\xd8\xff)/;

function listFirstLines(text: string): string[] {
  return text.slice(0, SAMPLE_LENGTH).split('\n', MAX_TITLE_ROW_COUNT);
}

function splitAtAnyDelimiter(line: string): string[] {
  return line.replaceAll('"', '').split(/[\t;|,]/, MAX_COLUMN_COUNT);
}

function findHeaderLine(text: string): string | undefined {
  const lines = listFirstLines(text);
  return lines[findNamedHeaderIndex(lines.map(splitAtAnyDelimiter))];
}

/** Title rows mislead papaparse's guess, so it is shown the header line, else the dated lines. */
function guessDelimiter(text: string): string {
  const lines = listFirstLines(text);
  const datedLines = lines.filter((line) => splitAtAnyDelimiter(line).some(isDateCell));
  const sample =
    findHeaderLine(text) ?? (datedLines.length > 0 ? datedLines : lines).slice(-10).join('\n');
  return Papa.parse(sample, { delimitersToGuess: DELIMITERS, skipEmptyLines: true }).meta.delimiter;
}

/** In a file written as `a, "b"`, papaparse would take the quotes for part of the text. */
function removePadding(text: string): string {
  const isPadded = /[,;] /.test(findHeaderLine(text) ?? '');
  return isPadded ? text.replace(/([,;]) +"(?![,;\n])/g, '$1"') : text;
}

function separateHeader(allRows: TableRow[]): Grid {
  const firstRows = allRows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .map(({ cells }) => cells.slice(0, MAX_COLUMN_COUNT));
  const headerIndex = findHeaderIndex(firstRows);
  const header = firstRows[headerIndex]?.map((cell) => cell.trim()) ?? [];
  const grid = { header, rows: allRows.slice(headerIndex + 1) };
  if (!isTransactionHeader(header)) return transposeDateColumns(allRows) ?? grid;
  return joinDateParts(alignLaterSections(grid));
}

/** Decodes and splits a file, and finds its header. Throws FileRefusedError. */
export async function readTable(
  bytes: Uint8Array,
  options: TableOptions = {},
  control: TaskControl = {},
): Promise<Table> {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) throw new FileRefusedError('fileTooLarge');
  if (BINARY_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, 4)))) {
    throw new FileRefusedError('notText');
  }
  const encoding = options.encoding ?? detectEncoding(bytes);
  const text = await decodeText(bytes, encoding, control);
  const delimiter = options.delimiter ?? guessDelimiter(text);
  const maxRowCount = MAX_IMPORT_ROW_COUNT + MAX_TITLE_ROW_COUNT;
  const allRows = await splitRows(removePadding(text), delimiter, maxRowCount, control);
  const { header, rows } = separateHeader(allRows);
  if (rows.length === 0) throw new FileRefusedError('noRows');
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw new FileRefusedError('tooManyRows');
  const rowLengths = rows.slice(0, MAX_TITLE_ROW_COUNT).map(({ cells }) => cells.length);
  const columnCount = header.length || Math.min(Math.max(...rowLengths), MAX_COLUMN_COUNT);
  return { encoding, delimiter, header, columnCount, rows };
}
