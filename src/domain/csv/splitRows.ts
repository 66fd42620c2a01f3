import Papa from 'papaparse';

import { reportProgress, type TaskControl } from '../chunks';
import { FileRefusedError } from './errors';
import type { TableRow } from './types';

const CHUNK_LENGTH = 128 * 1024;

interface ParsedRow {
  cells: string[];
  endOffset: number;
  hasQuoteError: boolean;
}

function parseChunk(chunk: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(chunk, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) =>
      rows.push({ cells: data, endOffset: meta.cursor, hasQuoteError: errors.length > 0 }),
  });
  return rows;
}

function countLines(cells: string[]): number {
  return cells.reduce(
    (lineCount, cell) =>
      cell.includes('\n') ? lineCount + cell.split('\n').length - 1 : lineCount,
    1,
  );
}

/** Returns the non-blank rows of text, whose lines end with `\n`. */
export async function splitRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
  control: TaskControl,
): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let line = 1;
  let offset = 0;
  let chunkLength = CHUNK_LENGTH;
  for (;;) {
    const isLastChunk = offset + chunkLength >= text.length;
    const parsedRows = parseChunk(text.slice(offset, offset + chunkLength), delimiter);
    // The chunk's end cuts its last row, so the next chunk starts with that row.
    if (!isLastChunk) parsedRows.pop();
    for (const { cells, hasQuoteError } of parsedRows) {
      const lineCount = countLines(cells);
      if (cells.some((cell) => cell.trim() !== '')) {
        rows.push({ line, cells, hasUnclosedQuote: hasQuoteError && lineCount > 1 });
      }
      line += lineCount;
    }
    if (rows.length > maxRowCount) throw new FileRefusedError('tooManyRows');
    if (isLastChunk) return rows;
    offset += parsedRows.at(-1)?.endOffset ?? 0;
    chunkLength = parsedRows.length > 0 ? CHUNK_LENGTH : chunkLength * 2;
    await reportProgress(control, offset / text.length);
  }
}
