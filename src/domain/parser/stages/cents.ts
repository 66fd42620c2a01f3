import Big from 'big.js';

import type { Syntax } from '../grammar/types';
import { getMeaning, isBoundaryWord, isContentWord, type Reading, type Word } from '../words';
import { readSmallInteger } from './cardinals';

interface MajorPart {
  /** A currency word stands between the major part and the cents. */
  hasCurrency: boolean;
  isSpelled: boolean;
  /** It follows an item's name, as in "coffee 4 50". */
  followsTerm: boolean;
}

/** After a space, other digits are likelier a price that follows a quantity: "pizza 2 28". */
const COMMON_CENTS = new Set([25, 49, 50, 75, 90, 95, 99]);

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
  const { numberJoiner, centsJoiner } = getMeaning(words, index);
  const startIndex = (numberJoiner ?? centsJoiner) ? index + 1 : index;
  if (numberJoiner && getMeaning(words, startIndex).half) {
    return { value: Big('0.5'), endIndex: startIndex + 1 };
  }
  const subunits = readSubunits(words, startIndex, syntax);
  if (subunits) return subunits;

  const hasLeadingZero = getMeaning(words, startIndex).number === 0;
  const cents = readSmallInteger(words, hasLeadingZero ? startIndex + 1 : startIndex, syntax);
  const word = words[startIndex];
  if (!cents || !word || word.script === 'hiragana') return undefined;
  const next = words[cents.endIndex];
  const { counter, timeUnit, scale, currencies, currencyPrefix } = getMeaning(
    words,
    cents.endIndex,
  );
  if (counter ?? timeUnit ?? scale) return undefined;
  if (currencies && majorPart.hasCurrency && !currencyPrefix) return undefined;

  const hasTwoDigits = hasLeadingZero || cents.value >= 10 || word.text.startsWith('0');
  if (syntax.omitsLastUnit) {
    if (!majorPart.hasCurrency || word.hasSpaceBefore) return undefined;
    return { value: Big(cents.value).div(hasTwoDigits ? 100 : 10), endIndex: cents.endIndex };
  }

  const isLast = !next || isBoundaryWord(next);
  let isCents: boolean;
  if (!hasTwoDigits) isCents = isLast && majorPart.hasCurrency && !word.meaning.article;
  else if (numberJoiner && isLast) isCents = majorPart.hasCurrency || word.script !== 'digits';
  else if (word.script !== 'digits') isCents = majorPart.hasCurrency || majorPart.isSpelled;
  else if (centsJoiner) isCents = true;
  else if (numberJoiner) isCents = false;
  else if (!majorPart.hasCurrency)
    isCents = majorPart.followsTerm && isLast && COMMON_CENTS.has(cents.value);
  else isCents = !startsQuantity(words, cents.endIndex);
  return isCents ? { value: Big(cents.value).div(100), endIndex: cents.endIndex } : undefined;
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

/** In "20 euros 12 eggs 4", the 12 counts the eggs. */
function startsQuantity(words: readonly Word[], index: number): boolean {
  return isContentWord(words[index]) && words[index + 1]?.script === 'digits';
}
