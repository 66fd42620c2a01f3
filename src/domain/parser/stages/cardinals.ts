import Big from 'big.js';

import type { Syntax } from '../grammar/types';
import { getMeaning, isContentWord, isNumeral, type Reading, type Word } from '../words';
import { type DigitsValue, parseDigits, readDigits, readHanDigits } from './digits';

/** One summand of a number: "two hundred" and "six" in "two hundred and six". */
interface Summand {
  value: Big;
  /** The scale word that produced it, or 1. */
  scale: number;
  /** A later summand must be below this: 10 after "twenty", 0 after "five". */
  limit: number;
}

const MAX_WORD_COUNT = 40;
const MAX_FRACTION_DIGIT_COUNT = 6;

/** Reads a number in digits, words or both: "1.2k", "mil e duzentos", "1万2千", "two point five". */
export function readCardinal(
  words: readonly Word[],
  startIndex: number,
  syntax: Syntax,
): Reading<DigitsValue> | undefined {
  const digits = readDigits(words, startIndex, syntax) ?? readHanDigits(words, startIndex);
  let index = digits?.endIndex ?? startIndex;
  if (digits && !continuesDigits(words, index)) return digits;

  const summands: Summand[] = [];
  if (digits) {
    summands.push({
      value: digits.value.threeDecimalValue ?? digits.value.value,
      scale: 1,
      limit: 0,
    });
  }
  const isKana = words[startIndex]?.script === 'hiragana';
  // In "母に千円", に is a particle and not the kana for two.
  while (index < startIndex + MAX_WORD_COUNT && (words[index]?.script === 'hiragana') === isKana) {
    const nextIndex =
      applyScale(summands, words, index) ??
      applyFraction(summands, words, index, syntax) ??
      applyHalf(summands, words, index) ??
      applySummand(summands, words, index, syntax);
    if (nextIndex === undefined) break;
    index = nextIndex;
  }
  if (index === (digits?.endIndex ?? startIndex)) return digits;
  const value = sumValues(summands);
  // "4k" can also be a monitor's resolution.
  const isFormatted =
    digits !== undefined && (digits.value.isFormatted || !getMeaning(words, index - 1).scaleSuffix);
  return { value: { value, isFormatted }, endIndex: index };
}

function continuesDigits(words: readonly Word[], index: number): boolean {
  const { scale, subunit, decimalPoint, numberJoiner } = getMeaning(words, index);
  // The French "cents" is a subunit after digits.
  return scale ? !subunit : (decimalPoint ?? numberJoiner ?? false);
}

function sumValues(summands: readonly Summand[]): Big {
  return summands.reduce((total, { value }) => total.plus(value), Big(0));
}

function applyScale(
  summands: Summand[],
  words: readonly Word[],
  index: number,
): number | undefined {
  const { scale, scaleSuffix, subunit } = getMeaning(words, index);
  if (!scale || (scaleSuffix && summands.length === 0)) return undefined;
  const factorIndex = summands.findLastIndex((summand) => summand.scale >= scale) + 1;
  if (summands[factorIndex - 1]?.scale === scale) return undefined;
  const factor = factorIndex < summands.length ? sumValues(summands.slice(factorIndex)) : Big(1);
  if ((scale === 10 && factor.gte(10)) || (subunit && (factor.eq(10) || factor.gte(20))))
    return undefined;
  summands.splice(factorIndex, Infinity, { value: factor.times(scale), scale, limit: scale });
  return index + 1;
}

/** Reads "point five", "coma cero tres" or "vírgula vinte e oito". */
function applyFraction(
  summands: Summand[],
  words: readonly Word[],
  index: number,
  syntax: Syntax,
): number | undefined {
  if (!getMeaning(words, index).decimalPoint || summands.length === 0) return undefined;
  let fractionDigits = '';
  let endIndex = index + 1;
  while (fractionDigits.length < MAX_FRACTION_DIGIT_COUNT) {
    const part = readSmallInteger(words, endIndex, syntax);
    if (!part) break;
    fractionDigits += words[endIndex]?.script === 'digits' ? words[endIndex]?.text : part.value;
    endIndex = part.endIndex;
  }
  if (fractionDigits === '') return undefined;
  summands.push({ value: Big(`0.${fractionDigits}`), scale: 1, limit: 0 });
  return endIndex;
}

/** Reads "and a half" after a number, or "half" before a scale. */
function applyHalf(summands: Summand[], words: readonly Word[], index: number): number | undefined {
  const last = summands.at(-1);
  const halfIndex = last && getMeaning(words, index).numberJoiner ? index + 1 : index;
  if (!getMeaning(words, halfIndex).half) return undefined;
  if (last ? halfIndex === index : !getMeaning(words, index + 1).scale) return undefined;
  summands.push({ value: Big(last?.scale ?? 1).div(2), scale: 1, limit: 0 });
  return halfIndex + 1;
}

function applySummand(
  summands: Summand[],
  words: readonly Word[],
  index: number,
  syntax: Syntax,
): number | undefined {
  const last = summands.at(-1);
  // The zero of "一百零五" only marks a skipped position.
  const { numberJoiner, number } = getMeaning(words, index);
  const isJoined = last !== undefined && (numberJoiner ?? (number === 0 && last.limit > 10));
  const valueIndex = isJoined ? index + 1 : index;
  const word = words[valueIndex];
  const value =
    word?.script === 'digits'
      ? parseDigits(word.text, syntax)?.value.toNumber()
      : word?.meaning.number;
  if (!word || value === undefined) return undefined;

  const next = words[valueIndex + 1];
  if (last) {
    const isTensAfterUnits = syntax.hasCompounds && isJoined && last.value.lt(10) && isTens(value);
    if (!isTensAfterUnits && value >= last.limit) return undefined;
    // "rent 2k 3 coffees 9" and "twenty and a coffee" start another item.
    if (word.script === 'digits' && word.hasSpaceBefore && !endsNumber(next)) return undefined;
    if (word.meaning.article && !syntax.hasCompounds && !endsNumber(next)) return undefined;
  }
  const mayOmitUnit = syntax.omitsLastUnit ?? (word.script === 'digits' && !word.hasSpaceBefore);
  const omitsUnit = mayOmitUnit && last && !isJoined && value < 10 && !next?.meaning.scale;
  // German puts the tens last, so "neunundvierzig neunundneunzig" is two numbers.
  const isComplete = omitsUnit || (syntax.hasCompounds && isTens(value));
  summands.push({
    value: omitsUnit ? Big(value).times(last.scale).div(10) : Big(value),
    scale: 1,
    limit: isComplete ? 0 : getSummandLimit(value),
  });
  return valueIndex + 1;
}

function endsNumber(next: Word | undefined): boolean {
  return !isContentWord(next) || isNumeral(next) || next?.meaning.currencies !== undefined;
}

function isTens(value: number): boolean {
  return value >= 20 && value < 100 && value % 10 === 0;
}

function getSummandLimit(value: number): number {
  if (value === 0 || value % 10 !== 0) return 0;
  return value % 100 === 0 ? 100 : 10;
}

/** Reads an integer below 100, such as a day of the month or a count of cents. */
export function readSmallInteger(
  words: readonly Word[],
  startIndex: number,
  syntax: Syntax,
): Reading<number> | undefined {
  const word = words[startIndex];
  if (word?.script === 'digits') {
    return /^\d\d?$/.test(word.text)
      ? { value: Number(word.text), endIndex: startIndex + 1 }
      : undefined;
  }
  if (!isNumeral(word)) return undefined;
  const summands: Summand[] = [];
  let reading: Reading<number> | undefined;
  for (let index: number | undefined = startIndex; words[index]?.script === word?.script;) {
    index = applyScale(summands, words, index) ?? applySummand(summands, words, index, syntax);
    const value = sumValues(summands).toNumber();
    if (index === undefined || value >= 100 || !Number.isInteger(value)) break;
    reading = { value, endIndex: index };
  }
  return reading;
}
