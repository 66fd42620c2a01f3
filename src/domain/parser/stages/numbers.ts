import Big from 'big.js';

import { getMinorUnitDigits } from '../../currencies';
import type { Syntax } from '../grammar/types';
import { isCjkScript } from '../text/tokenize';
import {
  getMeaning,
  isContentWord,
  isNumeral,
  mergeWords,
  type NumberValue,
  type Reading,
  type Word,
} from '../words';
import { readCardinal } from './cardinals';
import { readCents, readSubunits } from './cents';

/** Dictation writes "twelve fifty" as a time. */
const CLOCK_TIME = /^\d{1,2}:\d\d$/;
const MAX_MODEL_NUMBER = 30;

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
  const isArticle = getMeaning(words, numberIndex).article && endIndex === numberIndex + 1;
  const hasMinorUnit = !currencies?.[0] || getMinorUnitDigits(currencies[0]) > 0;
  if (hasMinorUnit && !isArticle && !cardinal.value.threeDecimalValue && value.round().eq(value)) {
    const cents = readCents(words, endIndex, { hasCurrency, isSpelled }, syntax);
    if (cents) {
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
  const { threeDecimalValue } = cardinal.value;
  return { value: { value, threeDecimalValue, currencies, form, isSpelled }, endIndex };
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

/** Grades a number that has no currency. Returns undefined for a character of an ordinary word. */
function gradeNumber(
  words: readonly Word[],
  startIndex: number,
  endIndex: number,
  value: Big,
  isFormatted: boolean,
): NumberValue['form'] | undefined {
  const word = words[startIndex];
  const previous = words[startIndex - 1];
  const next = words[endIndex];
  if (!word) return undefined;
  if (word.script === 'hiragana' && words.length > endIndex - startIndex) return undefined;
  if (isCounted(words, endIndex)) return 'count';
  if (isFormatted) return 'money';
  if (previous?.meaning.modelName && value.lte(MAX_MODEL_NUMBER)) return 'count';

  if (isCjkScript(word.script)) {
    const isLoneCharacter = endIndex === startIndex + 1;
    if (!isLoneCharacter || !isContentWord(next) || next?.hasSpaceBefore) return 'plain';
    // "打车十咖啡八" has amounts; "千葉" and "万达" have none.
    return previous?.term && next?.term ? 'plain' : undefined;
  }
  if (word.script !== 'digits') return 'plain';
  const touchesPrevious = previous?.script === 'letters' && previous.end === word.start;
  const touchesNext = next?.script === 'letters' && !next.hasSpaceBefore && !next.term;
  const isCode = word.text.startsWith('0') || word.text.length > 9;
  return (touchesPrevious && !previous.term) || touchesNext || isCode ? 'weak' : 'plain';
}

function isCounted(words: readonly Word[], index: number): boolean {
  const word = words[index];
  if (!word) return false;
  const { counter, timeUnit, periodOffset, ordinalSuffix } = word.meaning;
  if (ordinalSuffix && word.text !== '.' && !word.hasSpaceBefore) return true;
  // A CJK counter touches its number: "1200 本屋" is no count of books.
  if (isCjkScript(word.script) && word.hasSpaceBefore) return false;
  return counter ?? (timeUnit !== undefined && periodOffset === undefined);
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
