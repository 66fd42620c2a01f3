import Big from 'big.js';

import type { Meaning, Syntax } from '../grammar/types';
import {
  getMeaning,
  isBoundaryWord,
  isContentWord,
  looksPlural,
  type NumberValue,
  type Reading,
  type Word,
} from '../words';
import { readSmallInteger } from './cardinals';

export interface MajorPart {
  number: NumberValue;
  /** A currency word stands between the major part and the cents. */
  hasSuffix: boolean;
  /** The word before the number. */
  previous: Word | undefined;
}

/** In "coffee 4 50", other digits are likelier a price that follows a quantity: "pizza 2 28". */
const COMMON_CENTS = new Set(['25', '49', '50', '75', '90', '95', '99']);
const MAX_SPACED_MAJOR_PART = 30;

/**
 * Reads the fraction that follows a whole amount, with a subunit ("and 25 cents", "五毛二") or
 * without one ("twelve FIFTY", "8 Euro 95", "cuatro CON CINCUENTA").
 */
export function readCents(
  words: readonly Word[],
  index: number,
  majorPart: MajorPart,
  syntax: Syntax,
): Reading<Big> | undefined {
  const joiner = getMeaning(words, index);
  const startIndex = (joiner.numberJoiner ?? joiner.centsJoiner) ? index + 1 : index;
  const word = words[startIndex];
  if (!word || word.script === 'hiragana') return undefined;
  if (joiner.numberJoiner && word.meaning.half)
    return { value: Big('0.5'), endIndex: startIndex + 1 };
  const subunits = readSubunits(words, startIndex, syntax);
  if (subunits) return subunits;

  const hasZeroWord = word.meaning.number === 0;
  const cents = readSmallInteger(words, hasZeroWord ? startIndex + 1 : startIndex, syntax);
  if (!cents || claimsNumber(getMeaning(words, cents.endIndex), majorPart)) return undefined;
  const { endIndex } = cents;
  const hasTwoDigits = hasZeroWord || cents.value >= 10 || word.text.startsWith('0');
  if (syntax.omitsLastUnit) {
    const isAttached = majorPart.hasSuffix && !word.hasSpaceBefore;
    return isAttached
      ? { value: Big(cents.value).div(hasTwoDigits ? 100 : 10), endIndex }
      : undefined;
  }

  const isCents = hasTwoDigits
    ? areCents(word, joiner, majorPart, words.slice(endIndex, endIndex + 2))
    : majorPart.hasSuffix && !word.meaning.article && endsItem(words[endIndex]);
  return isCents ? { value: Big(cents.value).div(100), endIndex } : undefined;
}

/** Returns whether the word after a number shows that it is a number of its own. */
function claimsNumber(meaning: Meaning, { hasSuffix }: MajorPart): boolean {
  const isSecondCurrency = hasSuffix && meaning.currencies !== undefined && !meaning.currencyPrefix;
  return isSecondCurrency || (meaning.counter ?? meaning.timeUnit ?? meaning.scale) !== undefined;
}

function endsItem(next: Word | undefined): boolean {
  return !next || isBoundaryWord(next);
}

/** Decides for a two-digit number that starts at word and has no subunit. */
function areCents(
  word: Word,
  joiner: Meaning,
  majorPart: MajorPart,
  [next, afterNext]: Word[],
): boolean {
  const { number, hasSuffix, previous } = majorPart;
  // "cena 90 con 12 amigos"
  if (joiner.centsJoiner) return !looksPlural(next) || next?.meaning.currencies !== undefined;
  if (word.script !== 'digits') return hasSuffix || number.isSpelled || endsItem(next);
  // "20 euros y 15 de propina"
  if (joiner.numberJoiner) return hasSuffix && endsItem(next);
  // In "20 euros 12 eggs 4", the 12 counts the eggs.
  if (hasSuffix) return !(isContentWord(next) && afterNext?.script === 'digits');

  if (number.currencies) return endsItem(next);

  const followsItem =
    previous?.term?.source === 'word' && !(previous.meaning.label ?? previous.meaning.routeName);
  const isPriceLike = COMMON_CENTS.has(word.text) && number.magnitude < MAX_SPACED_MAJOR_PART;
  return followsItem && isPriceLike && previous.script === 'letters' && endsItem(next);
}

/** Reads "75 cents", "两毛五" or "两角五分". */
export function readSubunits(
  words: readonly Word[],
  index: number,
  syntax: Syntax,
): Reading<Big> | undefined {
  const count = readSmallInteger(words, index, syntax);
  const subunit = count && getMeaning(words, count.endIndex).subunit;
  if (!count || !subunit) return undefined;
  const value = Big(count.value).div(subunit);
  const endIndex = count.endIndex + 1;

  const hundredths = subunit === 10 ? readSmallInteger(words, endIndex, syntax) : undefined;
  if (!hundredths || hundredths.value >= 10) return { value, endIndex };
  const hasUnit = getMeaning(words, hundredths.endIndex).subunit === 100;
  return {
    value: value.plus(Big(hundredths.value).div(100)),
    endIndex: hundredths.endIndex + (hasUnit ? 1 : 0),
  };
}
