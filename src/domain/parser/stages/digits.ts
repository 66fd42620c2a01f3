import Big from 'big.js';

import type { Syntax } from '../grammar/types';
import { getMeaning, type Reading, type Word } from '../words';

export interface DigitsValue {
  value: Big;
  /** Has a decimal or a group separator. */
  isFormatted: boolean;
  /** The other reading of a decimal separator before exactly three digits. */
  threeDecimalValue?: Big;
}

/** A longer numeral is a card or reference number. */
const MAX_NUMERAL_LENGTH = 19;
const INTEGER = /^\d+$/;
/** Groups of three, or the Indian groups of two, then optional decimals after the other mark. */
const GROUPED = /^([1-9]\d{0,2}([.,'])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const DECIMAL = /^(\d*)[.,'](\d+)$/;
const LEADING_GROUP = /^[1-9]\d{0,2}$/;
const FOLLOWING_GROUP = /^\d{3}(?:[.,]\d{1,3})?$/;
const MIN_HAN_DIGIT_COUNT = 3;
export const MAX_PARTY_SIZE = 12;

/** Reads a numeral in any locale's format. Returns undefined for a time, a date or a code. */
export function parseDigits(text: string, syntax: Syntax): DigitsValue | undefined {
  if (text.length > MAX_NUMERAL_LENGTH) return undefined;
  if (INTEGER.test(text)) return { value: Big(text), isFormatted: false };

  const decimal = DECIMAL.exec(text);
  const decimalValue = decimal ? Big(`0${decimal[1]}.${decimal[2]}`) : undefined;
  const grouped = GROUPED.exec(text);
  if (!grouped) return decimalValue && { value: decimalValue, isFormatted: true };
  return {
    value: Big(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`),
    isFormatted: true,
    threeDecimalValue: grouped[2] === syntax.decimalSeparator ? decimalValue : undefined,
  };
}

/** Reads the numeral at index, with the groups that follow it after spaces, as in "1 234,56". */
export function readDigits(
  words: readonly Word[],
  index: number,
  syntax: Syntax,
): Reading<DigitsValue> | undefined {
  const word = words[index];
  if (word?.script !== 'digits') return undefined;
  let text = word.text;
  let endIndex = index + 1;
  if (startsSpacedGroups(words, index, syntax)) {
    while (INTEGER.test(text) && text.length < MAX_NUMERAL_LENGTH && isGroup(words, endIndex)) {
      text += words[endIndex++]?.text;
    }
  }
  const value = parseDigits(text, syntax);
  if (value && endIndex > index + 1) value.isFormatted = true;
  return value && { value, endIndex };
}

/** Reads a number that is spelled digit by digit, as "二〇五〇". Two digits are a range: "两三". */
export function readHanDigits(
  words: readonly Word[],
  index: number,
): Reading<DigitsValue> | undefined {
  let text = '';
  for (
    let word = words[index];
    word?.script === 'han' && text.length < MAX_NUMERAL_LENGTH;
    word = words[index + text.length]
  ) {
    const digit = word.meaning.number;
    if (digit === undefined || digit > 9) break;
    text += digit;
  }
  const endIndex = index + text.length;
  if (text.length < MIN_HAN_DIGIT_COUNT || getMeaning(words, endIndex).scale) return undefined;
  return { value: { value: Big(text), isFormatted: false }, endIndex };
}

function isGroup(words: readonly Word[], index: number): boolean {
  const word = words[index];
  return (
    word?.script === 'digits' &&
    FOLLOWING_GROUP.test(word.text) &&
    word.start - 1 === words[index - 1]?.end &&
    !getMeaning(words, index + 1).counter
  );
}

function startsSpacedGroups(words: readonly Word[], index: number, syntax: Syntax): boolean {
  const text = words[index]?.text ?? '';
  if (!isGroup(words, index + 1) || !LEADING_GROUP.test(text)) return false;
  const group = words[index + 1]?.text ?? '';
  if (group.startsWith('0')) return true;
  const previous = getMeaning(words, index - 1);
  if (!syntax.groupsDigitsWithSpace || previous.label || previous.routeName) return false;
  if (previous.modelName) return text.length === 1;
  // "dîner pour 4 128" has a party size; "vélo pour 2 500" has none.
  const isPartySize = previous.purpose && text !== '1' && Number(text) <= MAX_PARTY_SIZE;
  return !isPartySize || group.endsWith('00');
}
