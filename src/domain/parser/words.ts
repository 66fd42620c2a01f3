import type Big from 'big.js';

import type { Currency } from '../currencies';
import type { LocalDate } from '../dates';
import type { Frequency } from '../records';
import type { CategoryTerm } from './categories/vocabularyIndex';
import type { Meaning, WordClass } from './grammar/types';
import type { Script, Token } from './text/tokenize';
import type { DateRange, ParserAccount } from './types';

export interface NumberValue {
  value: Big;
  /** value as a float, for comparing with thresholds only. */
  magnitude: number;
  /** The reading of "12.345" in a currency with three decimals. */
  threeDecimalValue?: Big;
  /** The currencies that its symbol or name can mean; empty for the account's. */
  currencies?: readonly Currency[];
  /**
   * money: has a currency, decimals or a scale. plain: a bare integer. weak: probably part of a
   * name or a time, as in "PS5" or "7:30". count: never an amount.
   */
  form: 'money' | 'plain' | 'weak' | 'count';
  isSpelled: boolean;
  /** Two numbers in a row, as "fourteen fifty": 14.50, or 1,450 for a rent. */
  isSpokenPair?: boolean;
  isAmbiguous?: boolean;
}

export interface AccountMention {
  account: ParserAccount;
  /** The meaning of the preposition that governs it, or an empty one. */
  marker: Meaning;
}

/** One unit of a phrase. Each stage merges the words that it recognizes and sets one field. */
export interface Word {
  /** Normalized. */
  text: string;
  tokens: readonly Token[];
  /** The script of the first token; `symbol` once a stage has merged the word. */
  script: Script;
  start: number;
  end: number;
  hasSpaceBefore: boolean;
  meaning: Meaning;
  /** Set when the word is a term of the category vocabulary. */
  term?: CategoryTerm;
  /** Set when the word is the whole name of an account. */
  namedAccount?: ParserAccount;

  date?: LocalDate;
  range?: DateRange;
  frequency?: Frequency;
  number?: NumberValue;
  /** A number that was chosen as an item's amount. */
  amount?: NumberValue;
  mention?: AccountMention;
}

/** What a reader found at an index, and the index after it. */
export interface Reading<Value> {
  value: Value;
  endIndex: number;
}

export const NO_MEANING: Meaning = {};

export function getMeaning(words: readonly Word[], index: number): Meaning {
  return words[index]?.meaning ?? NO_MEANING;
}

/** Returns whether the word fills a field of the draft other than the note. */
export function isFieldWord(word: Word): boolean {
  return (word.amount ?? word.date ?? word.mention ?? word.frequency ?? word.range) !== undefined;
}

/** Returns whether the word says what a transaction was for. */
export function isContentWord(word: Word | undefined): boolean {
  return word !== undefined && !word.meaning.isFunctionWord && !word.number && !isFieldWord(word);
}

/** An account is the subject of a transfer. */
export function isSubjectWord(word: Word): boolean {
  return isContentWord(word) || word.mention !== undefined;
}

export function hasWordClass(words: readonly Word[], wordClass: WordClass): boolean {
  return words.some(({ meaning }) => meaning[wordClass]);
}

export function isBoundaryWord(word: Word): boolean {
  return word.meaning.separator ?? word.meaning.conjunction ?? false;
}

export function looksPlural(word: Word | undefined): boolean {
  return word !== undefined && /[^su]s$/.test(word.text);
}

export function isNumeral(word: Word | undefined): boolean {
  return (
    word !== undefined &&
    (word.script === 'digits' || (word.meaning.number ?? word.meaning.scale) !== undefined)
  );
}

/** Replaces each run that readRun recognizes with one word that has the fields it returns. */
export function mergeWords(
  words: readonly Word[],
  readRun: (index: number, word: Word) => Reading<Partial<Word>> | undefined,
): Word[] {
  const mergedWords: Word[] = [];
  for (let index = 0, word = words[0]; word; word = words[index]) {
    const reading = readRun(index, word);
    if (reading) {
      const run = words.slice(index, reading.endIndex);
      mergedWords.push({
        text: word.text,
        tokens: run.length === 1 ? word.tokens : run.flatMap(({ tokens }) => tokens),
        script: 'symbol',
        start: word.start,
        end: run.at(-1)?.end ?? word.end,
        hasSpaceBefore: word.hasSpaceBefore,
        meaning: NO_MEANING,
        ...reading.value,
      });
    } else {
      mergedWords.push(word);
    }
    index = reading?.endIndex ?? index + 1;
  }
  return mergedWords;
}
