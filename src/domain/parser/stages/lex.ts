import type { Environment } from '../environment';
import { WORD_LIKE_CODES } from '../grammar/common';
import type { Lexicon } from '../grammar/lexicon';
import type { Meaning } from '../grammar/types';
import { findLongestTerm } from '../text/termIndex';
import { type Token, tokenizeText } from '../text/tokenize';
import { correctTypo } from '../text/typos';
import { NO_MEANING, type Word } from '../words';

const MAX_NUMBER_MORPHEME_LENGTH = 11;
const MAX_COMPOUND_NUMBER_LENGTH = 80;
/** Shorter near misses are names and other words, as "Frida" is. */
const MIN_DATE_TYPO_LENGTH = 6;

/**
 * Groups tokens into words by the longest match among grammar, vocabulary and account names, so
 * that "Five Guys" and "三明治" hold no number.
 */
export function lexPhrase(phrase: string, environment: Environment): Word[] {
  const tokens = tokenizeText(phrase);
  const words: Word[] = [];
  for (let index = 0, token = tokens[0]; token; token = tokens[index]) {
    const word = readWord(tokens, index, token, environment);
    index += word.tokens.length;
    if (isInsideKanaWord(word, words.at(-1))) {
      const { number } = word.meaning;
      word.meaning = number ? { number } : NO_MEANING;
    }
    if (word.script === 'letters' && word.meaning === NO_MEANING) {
      words.push(...interpretUnlistedWord(word, phrase, environment.lexicon));
    } else {
      words.push(word);
    }
  }
  return words;
}

function readWord(tokens: Token[], index: number, token: Token, environment: Environment): Word {
  const grammarMatch = findLongestTerm(environment.lexicon.meanings, tokens, index);
  const accountMatch = findLongestTerm(environment.accounts.byName, tokens, index);
  let termMatch =
    findLongestTerm(environment.user.keywords, tokens, index) ??
    findLongestTerm(environment.vocabulary, tokens, index);
  if (termMatch && endsWithAmount(tokens, index, termMatch.tokenCount)) termMatch = undefined;

  const tokenCount = Math.max(
    grammarMatch?.tokenCount ?? 1,
    accountMatch?.tokenCount ?? 1,
    termMatch?.tokenCount ?? 1,
  );
  const wordTokens = tokens.slice(index, index + tokenCount);
  const isName = tokenCount > 1 && token.script === 'digits';
  return {
    text: tokenCount === 1 ? token.text : wordTokens.map(({ text }) => text).join(' '),
    tokens: wordTokens,
    script: isName ? 'letters' : token.script,
    start: token.start,
    end: wordTokens[tokenCount - 1]?.end ?? token.end,
    hasSpaceBefore: token.hasSpaceBefore,
    meaning: grammarMatch?.tokenCount === tokenCount ? grammarMatch.value : NO_MEANING,
    term: termMatch?.tokenCount === tokenCount ? termMatch.value : undefined,
    namedAccount: accountMatch?.tokenCount === tokenCount ? accountMatch.value : undefined,
  };
}

/** "Super 8" is a motel in "Super 8 79", and a supermarket bill when no other number is given. */
function endsWithAmount(tokens: Token[], index: number, tokenCount: number): boolean {
  const lastToken = tokens[index + tokenCount - 1];
  if (lastToken?.script !== 'digits' || !lastToken.hasSpaceBefore) return false;
  return !tokens.some((token) => token !== lastToken && token.script === 'digits');
}

/** A lone hiragana after an unlisted one continues that word, and is no particle. */
function isInsideKanaWord(word: Word, previous: Word | undefined): boolean {
  if (word.script !== 'hiragana' || word.tokens.length > 1) return false;
  return (
    !previous ||
    (previous.script === 'hiragana' && previous.meaning === NO_MEANING && !previous.term)
  );
}

function interpretUnlistedWord(word: Word, phrase: string, lexicon: Lexicon): Word[] {
  const code = WORD_LIKE_CODES.has(word.text) && word.text.toUpperCase();
  if (code && phrase.startsWith(code, word.start)) {
    return [{ ...word, meaning: { currencies: [code], currencyPrefix: true } }];
  }
  if (word.term ?? word.namedAccount) return [word];

  const morphemes = lexicon.syntax.hasCompounds && splitCompoundNumber(word.text, lexicon);
  if (morphemes) {
    return morphemes.map((meaning, index) =>
      index === 0 ? { ...word, meaning } : { ...word, meaning, tokens: [] },
    );
  }
  const dateWord =
    word.text.length >= MIN_DATE_TYPO_LENGTH && correctTypo(lexicon.dateWords, word.text);
  const meaning = dateWord && lexicon.meanings.values.get(dateWord);
  return [meaning ? { ...word, meaning } : word];
}

/** Splits "vierhundertzwanzig" into its number words, or returns undefined for any other word. */
function splitCompoundNumber(text: string, lexicon: Lexicon): Meaning[] | undefined {
  if (text === '') return [];
  if (text.length > MAX_COMPOUND_NUMBER_LENGTH) return undefined;
  for (let length = Math.min(text.length, MAX_NUMBER_MORPHEME_LENGTH); length >= 3; length--) {
    const meaning = lexicon.meanings.values.get(text.slice(0, length));
    if (meaning && (meaning.number ?? meaning.scale ?? meaning.numberJoiner)) {
      const rest = splitCompoundNumber(text.slice(length), lexicon);
      if (rest) return [meaning, ...rest];
    }
  }
  return undefined;
}
