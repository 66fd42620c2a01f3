import type { Currency } from '../currencies';
import { type Language, LANGUAGES } from '../languages';
import { normalizeText } from '../text';
import { findCurrency, isAmountCell } from './amountCells';
import { isDateCell } from './dateCells';
import { HEADER_NAMES, HEADER_STEMS, SECONDARY_AMOUNT_PATTERN } from './headerVocabulary';
import type { ColumnRole } from './types';

export interface HeaderMeaning {
  role: ColumnRole;
  /** Among the columns of one role, the lowest rank wins. */
  rank: number;
  /** null for a match by stem. */
  language: Language | null;
}

export const AMOUNT_ROLES: ColumnRole[] = ['amount', 'debit', 'credit'];

const MAX_NAME_LENGTH = 80;
const MAX_DATED_TITLE_ROW_COUNT = 4;
const QUALIFIED_NAME_RANK = 50;
const STEM_RANK = 100;
const QUALIFIER = /[([].*[)\]]/;
const TRAILING_UNIT =
  /(?:\b(?:in|en|em) )?(?<![a-z])([a-z]{3}|euros?|(?:r|us)?\p{Sc}|円|元)[\s)\]"]*$/u;

/** Folds case, accents, punctuation and German transliteration: `Waehrung` equals `Währung`. */
export function toHeaderKey(name: string): string {
  return normalizeText(name)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/([aou])e/g, '$1');
}

let meaningsByKey: Map<string, HeaderMeaning[]> | undefined;

function indexVocabulary(): Map<string, HeaderMeaning[]> {
  const index = new Map<string, HeaderMeaning[]>();
  for (const language of LANGUAGES) {
    for (const [role, names] of Object.entries(HEADER_NAMES[language])) {
      names.split(',').forEach((name, rank) => {
        const key = toHeaderKey(name);
        index.set(key, [...(index.get(key) ?? []), { role: role as ColumnRole, rank, language }]);
      });
    }
  }
  return index;
}

function findExactMeanings(name: string): HeaderMeaning[] | undefined {
  meaningsByKey ??= indexVocabulary();
  return meaningsByKey.get(toHeaderKey(name));
}

/** Returns the currency that ends a column name, as in `Withdrawals (SGD)` or `Umsatz in EUR`. */
export function findHeaderCurrency(name: string): Currency | null {
  return findCurrency(TRAILING_UNIT.exec(normalizeText(name))?.[1] ?? '');
}

/** Returns the roles that a column of this name can have. */
export function findHeaderMeanings(name: string): HeaderMeaning[] {
  if (name.length > MAX_NAME_LENGTH) return [];
  const text = normalizeText(name).replaceAll('_', ' ').trim();
  const textWithoutUnit = findHeaderCurrency(text) ? text.replace(TRAILING_UNIT, '') : text;
  const exactMeanings = findExactMeanings(text) ?? findExactMeanings(textWithoutUnit);
  if (exactMeanings) return exactMeanings;
  if (SECONDARY_AMOUNT_PATTERN.test(text)) return [];

  const qualifiedMeanings = findExactMeanings(text.replace(QUALIFIER, ''));
  const stems = HEADER_STEMS.filter(([, pattern]) => pattern.test(text)).map(([role]) => role);
  const isOnlyCurrency = findCurrency(text.replace(/\$$/, '')) !== null;
  const isSignedAmount = isOnlyCurrency || (stems.includes('debit') && stems.includes('credit'));
  const [stemRole] = isSignedAmount ? (['amount'] as const) : stems;
  if (qualifiedMeanings && stemRole !== 'debit' && stemRole !== 'credit') {
    return qualifiedMeanings.map((meaning) => ({
      ...meaning,
      rank: meaning.rank + QUALIFIED_NAME_RANK,
    }));
  }
  return stemRole ? [{ role: stemRole, rank: STEM_RANK, language: null }] : [];
}

/** Returns the language with the most column names in header. A tie goes to English. */
export function findHeaderLanguage(header: readonly string[]): Language {
  const meaningsByColumn = header.map(findHeaderMeanings);
  const counts = LANGUAGES.map(
    (language) =>
      meaningsByColumn.filter((meanings) => meanings.some((item) => item.language === language))
        .length,
  );
  return LANGUAGES[counts.indexOf(Math.max(...counts))] ?? 'en';
}

function hasValues(cells: readonly string[]): boolean {
  return cells.some((cell) => isDateCell(cell) || isAmountCell(cell));
}

/** Returns whether cells name a date column and a different column of amounts. */
export function isTransactionHeader(cells: readonly string[]): boolean {
  if (hasValues(cells)) return false;
  const rolesByColumn = cells.map((cell) => findHeaderMeanings(cell).map(({ role }) => role));
  const dateIndex = rolesByColumn.findIndex((roles) => roles.includes('date'));
  return (
    dateIndex >= 0 &&
    rolesByColumn.some(
      (roles, index) => index !== dateIndex && roles.some((role) => AMOUNT_ROLES.includes(role)),
    )
  );
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell.trim() !== '').length;
}

function isDataRow(cells: readonly string[]): boolean {
  return cells.some(isDateCell) && cells.some(isAmountCell);
}

/** Returns the index of the row above the data that has the most known column names, or -1. */
export function findNamedHeaderIndex(rows: readonly string[][]): number {
  let bestIndex = -1;
  let bestCount = 0;
  for (const [index, cells] of rows.entries()) {
    if (bestIndex >= 0 && isDataRow(cells)) break;
    if (!isTransactionHeader(cells)) continue;
    const count = cells.filter((cell) => findHeaderMeanings(cell).length > 0).length;
    if (count > bestCount) [bestIndex, bestCount] = [index, count];
  }
  return bestIndex;
}

/** Returns the index of the header among the first rows of a file, or -1 when it has none. */
export function findHeaderIndex(rows: readonly string[][]): number {
  const namedIndex = findNamedHeaderIndex(rows);
  // A title row can hold a date and a balance too, but not many in a row.
  const dataRowCount = rows.slice(0, Math.max(namedIndex, 0)).filter(isDataRow).length;
  if (namedIndex >= 0 && dataRowCount <= MAX_DATED_TITLE_ROW_COUNT) return namedIndex;

  // Unknown column names: the header is the fullest row of text above the first row of data.
  const dataIndex = rows.findIndex(isDataRow);
  const counts = rows
    .slice(0, dataIndex < 0 ? 1 : dataIndex)
    .map((cells) => (cells.some(isDateCell) ? 0 : countFilledCells(cells)));
  const maxCount = Math.max(0, ...counts);
  const index = counts.lastIndexOf(maxCount);
  const dataCellCount = countFilledCells(rows[dataIndex] ?? []);
  const isWideEnough = maxCount * 2 >= dataCellCount && (rows[index]?.length ?? 0) >= dataCellCount;
  return maxCount > 0 && isWideEnough ? index : -1;
}
