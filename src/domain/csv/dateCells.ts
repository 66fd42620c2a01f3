import {
  createLocalDate,
  getMonth,
  getMonthEnd,
  isLocalDate,
  type LocalDate,
  shiftDays,
} from '../dates';
import { normalizeText } from '../text';
import { DATE_ORDERS, type DateOrder } from './types';

const MAX_CELL_LENGTH = 64;
/** Two-digit years up to this one are in the 2000s, as in POSIX strptime. */
const LAST_SHORT_YEAR = 68;
/** Day 0 of spreadsheet serial dates is 1899-12-30, which is this many days before 1970. */
const UNIX_EPOCH_SERIAL_NUMBER = 25_569;
const REIWA_YEAR_OFFSET = 2018;

/** The starts of month names in the app's languages, January first. */
const MONTH_PATTERNS = [
  /^(jan|ene)/,
  /^fe[bv]/,
  /^(mar|mrz|maer)/,
  /^a[pbv]r/,
  /^ma[yi]/,
  /^(jun|juin)/,
  /^(jul|juil)/,
  /^(aug|ago|aou)/,
  /^se[pt]/,
  /^(o[ck]t|out)/,
  /^nov/,
  /^(de[cz]|dic)/,
];

const TIME_SUFFIX = /[\st,]+(?:at )?(?:[上下]午|午[前後])?\d{1,2}[:h时時]\d{2}.*$/;
const WEEKDAY =
  /^[a-z-]+\.?,? (?=\d{1,2}\D+\d{1,2}\D+\d|\d{1,2}\D+[a-z]{3}|[a-z]{3})|\s*\([^\d)]+\)$/;
const NUMERIC_DATE = /^(\d{1,4}) ?[-/.年 ] ?(\d{1,2}) ?[-/.月 ] ?(\d{1,4})[日.]?$/;
const DAY_AND_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th|er)?\W*([a-z]+)\W*(\d{4}|\d{2})$/;
const MONTH_NAME_AND_DAY = /^([a-z]+)\W*(\d{1,2})(?:st|nd|rd|th)?\W+(\d{4}|\d{2})$/;
const YEAR_AND_MONTH_NAME = /^(\d{4})\W+([a-z]+)\W+(\d{1,2})$/;

/** Removes the time, the weekday and filler words. The date stays as written, in any time zone. */
export function cleanDateCell(text: string): string {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_CELL_LENGTH) return '';
  const foldedText = /^[ -~]*$/.test(trimmedText)
    ? trimmedText.toLowerCase()
    : normalizeText(trimmedText);
  return foldedText
    .replace(/^['="]+|"$/g, '')
    .replace(TIME_SUFFIX, '')
    .replace(/ del? /g, ' ')
    .replace(WEEKDAY, '')
    .replace(/^(?:令和|r)(\d{1,2})(?=\D)/, (_, year) => String(REIWA_YEAR_OFFSET + Number(year)));
}

function joinDate(year = '', month = '', day = ''): LocalDate | null {
  if ((year.length !== 2 && year.length !== 4) || day.length > 2) return null;
  const century = Number(year) <= LAST_SHORT_YEAR ? 2000 : 1900;
  const monthNumber = Number(month) || MONTH_PATTERNS.findIndex((name) => name.test(month)) + 1;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  const date = createLocalDate(fullYear, monthNumber, Number(day));
  return isLocalDate(date) ? date : null;
}

function joinInOrder([first, second, third]: string[], order: DateOrder): LocalDate | null {
  if (first?.length === 4 || order === 'yearFirst') return joinDate(first, second, third);
  return order === 'dayFirst' ? joinDate(third, second, first) : joinDate(third, first, second);
}

function parseWrittenDate(text: string, order: DateOrder): LocalDate | null {
  const numericParts = NUMERIC_DATE.exec(text);
  if (numericParts) {
    return joinInOrder(numericParts.slice(1), text.includes('年') ? 'yearFirst' : order);
  }
  const dayFirstParts = DAY_AND_MONTH_NAME.exec(text);
  if (dayFirstParts) return joinInOrder(dayFirstParts.slice(1), 'dayFirst');
  const otherParts = MONTH_NAME_AND_DAY.exec(text) ?? YEAR_AND_MONTH_NAME.exec(text);
  if (!otherParts) return null;
  return joinInOrder(otherParts.slice(1), 'monthFirst');
}

/** Reads `20240131`, `31012024`, `240131` and spreadsheet serial numbers. */
function parseBareNumber(text: string, order: DateOrder): LocalDate | null {
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) {
    return shiftDays('1970-01-01', Number(text.slice(0, 5)) - UNIX_EPOCH_SERIAL_NUMBER);
  }
  const [, year, month, day] = /^(\d{4})(\d{2})(\d{2})(?: ?\d{6})?$/.exec(text) ?? [];
  const orderedParts = /^(\d{2})(\d{2})(\d{2}|\d{4})$/.exec(text)?.slice(1) ?? [];
  return joinDate(year, month, day) ?? joinInOrder(orderedParts, order);
}

/** Reads the result of cleanDateCell. order decides only all-numeric dates. */
export function parseDate(cleanText: string, order: DateOrder): LocalDate | null {
  return parseWrittenDate(cleanText, order) ?? parseBareNumber(cleanText, order);
}

/** Reads a month with no day, such as `2024-01` or `jan 24`, as its last day. */
export function parseMonthEnd(cleanText: string): LocalDate | null {
  const yearFirstParts = /^(\d{4})[-/年](\d{1,2})月?$/.exec(cleanText);
  const monthFirstParts = /^(?:(\d{1,2})[-/](\d{4})|([a-z]+)\W+(\d{4}|\d{2}))$/.exec(cleanText);
  const [month, year] = monthFirstParts?.slice(1).filter(Boolean) ?? [];
  const firstDay = joinDate(yearFirstParts?.[1] ?? year, yearFirstParts?.[2] ?? month, '1');
  return firstDay && getMonthEnd(getMonth(firstDay));
}

/** Returns whether text is a date or month that no amount or reference number looks like. */
export function isDateCell(text: string): boolean {
  const cleanText = cleanDateCell(text);
  return (
    DATE_ORDERS.some((order) => parseWrittenDate(cleanText, order)) ||
    (/^20\d{6}$/.test(cleanText) && parseBareNumber(cleanText, 'yearFirst') !== null) ||
    parseMonthEnd(cleanText) !== null
  );
}
