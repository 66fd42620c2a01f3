import Big from 'big.js';

import { getMinorUnitDigits } from '../../currencies';
import type { Syntax } from '../grammar/types';
import {
  getMeaning,
  isNumeral,
  mergeWords,
  type NumberValue,
  type Reading,
  type Word,
} from '../words';
import { readCardinal } from './cardinals';
import { readCents, readSubunits } from './cents';
import { gradeNumber, isCounted } from './gradeNumber';

/** Dictation writes "twelve fifty" as a time. */
const CLOCK_TIME = /^\d{1,2}:\d\d$/;

const MAX_SPACED_MAJOR_PART = 30;

/** Merges each number with its currency and cents, and grades how much it looks like money. */
export function recognizeNumbers(words: readonly Word[], syntax: Syntax): Word[] {
  return mergeWords(words, (index, word) => {
    if (!isNumeral(word) && !word.meaning.currencyPrefix && !word.meaning.half) return undefined;
    const reading = readNumber(words, index, syntax) ?? readClockTime(words, index);
    return reading && { value: { number: reading.value }, endIndex: reading.endIndex };
  });
}

function readNumber(
  words: readonly Word[],
  startIndex: number,
  syntax: Syntax,
): Reading<NumberValue> | undefined {
  const prefix = getMeaning(words, startIndex);
  const numberIndex = prefix.currencyPrefix ? startIndex + 1 : startIndex;
  const isSpelled = words[numberIndex]?.script !== 'digits';
  const cardinal = readCardinal(words, numberIndex, syntax);
  if (!cardinal) return undefined;

  const subunits = readSubunits(words, numberIndex, syntax);
  if (subunits && subunits.endIndex > cardinal.endIndex) {
    const { currencies } = getMeaning(words, subunits.endIndex - 1);
    return { ...subunits, value: { value: subunits.value, currencies, form: 'money', isSpelled } };
  }

  let { value, isFormatted } = cardinal.value;
  let { endIndex } = cardinal;
  let currencies = prefix.currencyPrefix ? prefix.currencies : undefined;
  function readCurrencySuffix(): boolean {
    const suffixIndex = findCurrencySuffix(words, endIndex);
    if (suffixIndex === undefined) return false;
    const suffixCurrencies = getMeaning(words, suffixIndex).currencies;
    if (!currencies?.length || suffixCurrencies?.length === 1) currencies = suffixCurrencies;
    endIndex = suffixIndex + 1;
    return true;
  }

  const hasCurrency = readCurrencySuffix();
  let isSpokenPair = false;
  const isArticle = getMeaning(words, numberIndex).article && endIndex === numberIndex + 1;
  const hasMinorUnit = !currencies?.[0] || getMinorUnitDigits(currencies[0]) > 0;
  if (hasMinorUnit && !isArticle && !cardinal.value.threeDecimalValue && value.round().eq(value)) {
    const previous = words[startIndex - 1];
    const followsTerm =
      previous?.term?.source === 'word' &&
      !previous.meaning.routeName &&
      !previous.meaning.label &&
      !syntax.hasLeadingDates &&
      value.lt(MAX_SPACED_MAJOR_PART);
    const cents = readCents(words, endIndex, { hasCurrency, isSpelled, followsTerm }, syntax);
    if (cents) {
      isSpokenPair = !hasCurrency && !getMeaning(words, cents.endIndex - 1).subunit;
      value = value.plus(cents.value);
      endIndex = cents.endIndex;
      isFormatted = true;
    }
  }
  // "twelve fifty EUROS", "二十块人民币"
  readCurrencySuffix();
  if (isArticle && words.length > 1) return undefined;

  const form = currencies ? 'money' : gradeNumber(words, startIndex, endIndex, value, isFormatted);
  if (!form) return undefined;
  // The unit of "2 nights" is no subject of its own.
  const unit = form === 'count' && isCounted(words, endIndex) ? words[endIndex] : undefined;
  if (unit && !unit.term && !unit.meaning.isFunctionWord) endIndex++;
  const { threeDecimalValue } = cardinal.value;
  return {
    value: { value, threeDecimalValue, currencies, form, isSpelled, isSpokenPair },
    endIndex,
  };
}

/** Returns the index of the currency that belongs to the number that ends before index. */
function findCurrencySuffix(words: readonly Word[], index: number): number | undefined {
  // "dos millones DE pesos"
  const isLinked = getMeaning(words, index - 1).scale && getMeaning(words, index).dateJoiner;
  const suffixIndex = isLinked ? index + 1 : index;
  const suffix = words[suffixIndex];
  if (!suffix?.meaning.currencies) return undefined;
  const next = words[suffixIndex + 1];
  // The abbreviation "e" for euro is also a conjunction or the start of "e-mail".
  if (suffix.text.length === 1 && suffix.script === 'letters' && suffix.hasSpaceBefore) {
    return undefined;
  }
  // In "Forever 21 $36", the symbol belongs to the next number.
  const leadsNextNumber =
    suffix.meaning.currencyPrefix &&
    suffix.hasSpaceBefore &&
    next?.script === 'digits' &&
    (!next.hasSpaceBefore || suffix.text === 'r $');
  return leadsNextNumber ? undefined : suffixIndex;
}

function readClockTime(words: readonly Word[], index: number): Reading<NumberValue> | undefined {
  const text = words[index]?.text ?? '';
  if (!CLOCK_TIME.test(text)) return undefined;
  const isTime = isCounted(words, index + 1) || getMeaning(words, index - 1).label;
  const value = Big(text.replace(':', '.'));
  return {
    value: { value, form: isTime ? 'count' : 'weak', isSpelled: false },
    endIndex: index + 1,
  };
}
