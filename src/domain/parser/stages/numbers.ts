import Big from 'big.js';

import { type Currency, getMinorUnitDigits } from '../../currencies';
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

type NumberReading = Reading<NumberValue> | undefined;

/** Dictation writes "twelve fifty" as a time. */
const CLOCK_TIME = /^\d{1,2}:\d\d$/;

/** Merges each number with its currency and cents, and grades how much it looks like money. */
export function recognizeNumbers(words: readonly Word[], syntax: Syntax): Word[] {
  return mergeWords(words, (index, word) => {
    if (!isNumeral(word) && !word.meaning.currencyPrefix && !word.meaning.half) return undefined;
    const reading = readMoney(words, index, syntax) ?? readClockTime(words, index);
    return reading && { value: { number: reading.value }, endIndex: reading.endIndex };
  });
}

function createNumber(value: Big, form: NumberValue['form'], isSpelled: boolean): NumberValue {
  return { value, magnitude: value.toNumber(), form, isSpelled };
}

/** Reads [currency] number [currency] [cents] [currency]. */
function readMoney(words: readonly Word[], startIndex: number, syntax: Syntax): NumberReading {
  const prefix = getMeaning(words, startIndex);
  const numberIndex = prefix.currencyPrefix ? startIndex + 1 : startIndex;
  const cardinal = readCardinal(words, numberIndex, syntax);
  if (!cardinal) return undefined;
  const isSpelled = words[numberIndex]?.script !== 'digits';
  const subunits =
    getMeaning(words, cardinal.endIndex).subunit && readSubunits(words, numberIndex, syntax);
  if (subunits)
    return { value: createNumber(subunits.value, 'money', isSpelled), endIndex: subunits.endIndex };

  const suffix = readCurrencySuffix(words, cardinal.endIndex);
  const isArticle = getMeaning(words, numberIndex).article && cardinal.endIndex === numberIndex + 1;
  if (isArticle && !suffix && words.length > 1) return undefined;

  const { value, isFormatted, threeDecimalValue } = cardinal.value;
  const number = createNumber(value, 'money', isSpelled);
  number.threeDecimalValue = threeDecimalValue;
  number.currencies = chooseCurrencies(prefix.currencyPrefix && prefix.currencies, suffix?.value);
  const endIndex = suffix?.endIndex ?? cardinal.endIndex;
  const majorPart = { number, hasSuffix: suffix !== undefined, previous: words[startIndex - 1] };
  const cents = canTakeCents(number) && readCents(words, endIndex, majorPart, syntax);
  if (cents) return addCents(words, number, cents, !suffix);
  if (number.currencies) return extendCurrency(words, number, endIndex);

  const form = gradeNumber(words, startIndex, endIndex, number.magnitude, isFormatted);
  // The unit of "2 nights" is no subject of its own.
  const unit = form === 'count' && isCounted(words, endIndex) ? words[endIndex] : undefined;
  const includesUnit = unit && !unit.term && !unit.meaning.isFunctionWord;
  return form && { value: { ...number, form }, endIndex: includesUnit ? endIndex + 1 : endIndex };
}

function canTakeCents({ magnitude, threeDecimalValue, currencies }: NumberValue): boolean {
  const hasMinorUnit = !currencies?.[0] || getMinorUnitDigits(currencies[0]) > 0;
  return hasMinorUnit && !threeDecimalValue && Number.isInteger(magnitude);
}

function addCents(
  words: readonly Word[],
  number: NumberValue,
  cents: Reading<Big>,
  isUnmarked: boolean,
): NumberReading {
  const value = number.value.plus(cents.value);
  const isSpokenPair = isUnmarked && !getMeaning(words, cents.endIndex - 1).subunit;
  return extendCurrency(
    words,
    { ...number, value, magnitude: value.toNumber(), isSpokenPair },
    cents.endIndex,
  );
}

/** Adds the last word of "twelve fifty euros" or "二十块人民币". */
function extendCurrency(words: readonly Word[], number: NumberValue, index: number): NumberReading {
  const suffix = readCurrencySuffix(words, index);
  if (!suffix) return { value: number, endIndex: index };
  const currencies = chooseCurrencies(number.currencies, suffix.value);
  return { value: { ...number, currencies }, endIndex: suffix.endIndex };
}

/** Prefers the more specific of two: "$15 CAD" is in CAD. */
function chooseCurrencies(
  first: readonly Currency[] | undefined,
  second: readonly Currency[] | undefined,
): readonly Currency[] | undefined {
  return !first?.length || second?.length === 1 ? (second ?? first) : first;
}

function readCurrencySuffix(
  words: readonly Word[],
  index: number,
): Reading<readonly Currency[]> | undefined {
  // "dos millones DE pesos"
  const isLinked = getMeaning(words, index).dateJoiner && getMeaning(words, index - 1).scale;
  const suffixIndex = isLinked ? index + 1 : index;
  const suffix = words[suffixIndex];
  if (!suffix?.meaning.currencies) return undefined;
  // The "e" of "12e" is a euro; after a space, it is a conjunction or starts "e-bike".
  const isLoneLetter = suffix.text.length === 1 && suffix.script === 'letters';
  // In "Forever 21 $36" and "pra 4 R$ 280", the symbol belongs to the next number.
  const next = words[suffixIndex + 1];
  const leadsNextNumber =
    suffix.meaning.currencyPrefix &&
    next?.script === 'digits' &&
    (!next.hasSpaceBefore || suffix.tokens.length > 1);
  if (suffix.hasSpaceBefore && (isLoneLetter || leadsNextNumber)) return undefined;
  return { value: suffix.meaning.currencies, endIndex: suffixIndex + 1 };
}

function readClockTime(words: readonly Word[], index: number): NumberReading {
  const text = words[index]?.text ?? '';
  if (!CLOCK_TIME.test(text)) return undefined;
  const isTime = isCounted(words, index + 1) || getMeaning(words, index - 1).label;
  const number = createNumber(Big(text.replace(':', '.')), isTime ? 'count' : 'weak', false);
  return { value: number, endIndex: index + 1 };
}
