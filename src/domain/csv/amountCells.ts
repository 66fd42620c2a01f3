import Big from 'big.js';

import { type Currency, isCurrency } from '../currencies';
import type { DecimalMark } from './types';

export interface AmountCell {
  /** The unsigned number as written, without grouping spaces. */
  digits: string;
  isNegative: boolean;
  /** Whether the cell ends or starts with a mark such as `CR` or `S`. */
  hasDirectionMark: boolean;
  currency: Currency | null;
  /** The mark that digits proves, `unknown` for `1.234`, and `none` for an integer. */
  decimalMark: DecimalMark | 'unknown' | 'none';
}

const MAX_CELL_LENGTH = 48;
const CELL_PARTS =
  /^([^\d]*?)([.,]?\d(?:[\d.,'’ ]*\d)?(?:e[+-]?\d{1,2})?)(?:[.,]-{0,2}(?=\s*\p{Sc}?$))?([^\d]*)$/iu;
const NEGATIVE_SIGN = /[-−–—‐‑▲△]|\(.*\)/;
const SIGN_CHARACTERS = /[-−–—‐‑▲△+()'"=]/g;
const DEBIT_MARK = /^(dr|db|d|s)$/;
const CREDIT_MARK = /^(cr|c|h)$/;
/** Symbols that several currencies share. The account's currency applies. */
const SHARED_SYMBOL = /^([a-z]{0,2}\p{Sc}|kr\.?|fr\.?|rs\.?|r|\\)$/u;
const NUMBER_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/i,
};

const CURRENCY_BY_NAME = new Map(
  Object.entries({
    EUR: '€ euro euros',
    GBP: '£',
    USD: 'us$ 美元',
    BRL: 'r$',
    JPY: '円 日本円 日元',
    CNY: '元 rmb 人民币 人民币元',
    INR: '₹',
    KRW: '₩',
    PLN: 'zł',
    CZK: 'kč',
    HUF: 'ft',
  }).flatMap(([currency, names]) => names.split(' ').map((name) => [name, currency] as const)),
);

/** Returns the currency of an ISO code, or of a symbol or name that only one currency uses. */
export function findCurrency(text: string): Currency | null {
  const code = text.toUpperCase();
  return isCurrency(code) ? code : (CURRENCY_BY_NAME.get(text.toLowerCase()) ?? null);
}

export function isSharedCurrencySymbol(text: string): boolean {
  return SHARED_SYMBOL.test(text.toLowerCase());
}

function findDecimalMark(digits: string): AmountCell['decimalMark'] | null {
  const fitsDot = NUMBER_PATTERNS['.'].test(digits);
  const fitsComma = NUMBER_PATTERNS[','].test(digits);
  if (fitsDot && fitsComma) return /[.,]/.test(digits) ? 'unknown' : 'none';
  if (fitsDot) return '.';
  return fitsComma ? ',' : null;
}

/** Splits a cell such as `(1,234.50)`, `12,5 € S` or `$-49.25`. Returns null for anything else. */
export function parseAmountCell(text: string): AmountCell | null {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_CELL_LENGTH) return null;
  const [, prefix = '', number, suffix = ''] = CELL_PARTS.exec(trimmedText.normalize('NFKC')) ?? [];
  const digits = number?.replace(/['’ ](?=\d{3}(\D|$))/g, '');
  const decimalMark = digits && findDecimalMark(digits);
  if (!digits || !decimalMark) return null;

  const affixes = `${prefix} ${suffix}`.toLowerCase();
  const isNegative = NEGATIVE_SIGN.test(affixes);
  const cell: AmountCell = {
    digits,
    decimalMark,
    isNegative,
    hasDirectionMark: false,
    currency: null,
  };
  for (const word of affixes.replace(SIGN_CHARACTERS, ' ').match(/\S+/g) ?? []) {
    if (DEBIT_MARK.test(word) || CREDIT_MARK.test(word)) {
      cell.hasDirectionMark = true;
      cell.isNegative = DEBIT_MARK.test(word);
    } else if (findCurrency(word)) {
      cell.currency = findCurrency(word);
    } else if (!isSharedCurrencySymbol(word)) {
      return null;
    }
  }
  return cell;
}

export function isAmountCell(text: string): boolean {
  return parseAmountCell(text) !== null;
}

/** Returns whether text is empty or a dash that stands for no amount. */
export function isBlankAmount(text: string): boolean {
  return /^[\s\p{Sc}\p{Pd}]*$/u.test(text);
}

/** Returns the signed value. columnMark applies when the cell does not prove its own mark. */
export function toAmountValue(cell: AmountCell, columnMark: DecimalMark): Big {
  const mark = cell.decimalMark === 'unknown' ? columnMark : cell.decimalMark;
  const decimalText =
    mark === ','
      ? cell.digits.replaceAll('.', '').replace(',', '.')
      : cell.digits.replaceAll(',', '');
  return Big(cell.isNegative ? `-${decimalText}` : decimalText);
}
