import type { CategoryTerm, CategoryTermIndex } from './vocabularyIndex';
import type { Syntax } from '../grammar/types';
import { findLongestTerm, type TermMatch } from '../text/termIndex';
import type { Token } from '../text/tokenize';

export interface CategoryMatch {
  term: CategoryTerm;
  tokenIndex: number;
  tokenCount: number;
  quality: 'exact' | 'inflected' | 'compound' | 'foreign' | 'typo';
}

const MIN_STEM_LENGTH = 3;
const MIN_COMPOUND_PART_LENGTH = 4;
const MAX_COMPOUND_LENGTH = 40;
const MAX_INFLECTED_TOKEN_COUNT = 3;
const MAX_EMBEDDED_KATAKANA_LENGTH = 2;

/** Returns the longest term at each position. Of two that are as long, the earlier index wins. */
export function matchTerms(
  tokens: readonly Token[],
  indexes: readonly CategoryTermIndex[],
  syntax: Syntax,
): CategoryMatch[] {
  const matches: CategoryMatch[] = [];
  for (let tokenIndex = 0; tokenIndex < tokens.length;) {
    let longest: CategoryMatch | undefined;
    for (const index of indexes) {
      const match = matchTermAt(tokens, tokenIndex, index, syntax);
      if (match && match.tokenCount > (longest?.tokenCount ?? 0)) longest = match;
    }
    const previous = matches.at(-1);
    const overlaps = previous && tokenIndex < previous.tokenIndex + previous.tokenCount;
    if (longest && (!overlaps || longest.tokenCount >= previous.tokenCount)) matches.push(longest);
    // With no spaces, a term can start inside the previous one: 买水, then 水果 in "买水果".
    tokenIndex += tokens[tokenIndex]?.script === 'han' ? 1 : (longest?.tokenCount ?? 1);
  }
  return matches;
}

function matchTermAt(
  tokens: readonly Token[],
  tokenIndex: number,
  index: CategoryTermIndex,
  syntax: Syntax,
): CategoryMatch | undefined {
  if (index.values.size === 0) return undefined;
  const exact = findLongestTerm(index, tokens, tokenIndex);
  const inflected = findInflectedTerm(tokens, tokenIndex, exact?.tokenCount ?? 0, index, syntax);
  const match = inflected ?? exact;
  if (!match || isInsideKatakanaWord(tokens, tokenIndex, match.tokenCount)) return undefined;
  const quality = inflected ? 'inflected' : 'exact';
  return { term: match.value, tokenIndex, tokenCount: match.tokenCount, quality };
}

/** Finds a term longer than minTokenCount whose last word is inflected: "bus tickets". */
function findInflectedTerm(
  tokens: readonly Token[],
  tokenIndex: number,
  minTokenCount: number,
  index: CategoryTermIndex,
  syntax: Syntax,
): TermMatch<CategoryTerm> | undefined {
  const firstKey = tokens[tokenIndex]?.key ?? '';
  const maxTokenCount = index.maxTokenCounts.has(firstKey) ? MAX_INFLECTED_TOKEN_COUNT : 1;
  let match: TermMatch<CategoryTerm> | undefined;
  let prefix = '';
  for (let tokenCount = 1; tokenCount <= maxTokenCount; tokenCount++) {
    const token = tokens[tokenIndex + tokenCount - 1];
    if (token?.script !== 'letters') break;
    const value = tokenCount > minTokenCount && findInflection(prefix, token.key, index, syntax);
    if (value) match = { value, tokenCount };
    prefix += `${token.key} `;
  }
  return match;
}

function findInflection(
  prefix: string,
  word: string,
  index: CategoryTermIndex,
  syntax: Syntax,
): CategoryTerm | undefined {
  for (const [suffix, replacement] of syntax.inflections) {
    const stemLength = word.length - suffix.length;
    if (stemLength < MIN_STEM_LENGTH || !word.endsWith(suffix)) continue;
    const term = index.values.get(prefix + word.slice(0, stemLength) + replacement);
    // A brand only gains or loses the "s" of a possessive.
    if (term && (term.source !== 'merchant' || suffix + replacement === 's')) return term;
  }
  return undefined;
}

/** パン is bread, but not inside ジャパン. */
function isInsideKatakanaWord(
  tokens: readonly Token[],
  tokenIndex: number,
  tokenCount: number,
): boolean {
  return (
    tokenCount <= MAX_EMBEDDED_KATAKANA_LENGTH &&
    tokens[tokenIndex]?.script === 'katakana' &&
    [tokenIndex, tokenIndex + tokenCount].some(
      (index) =>
        tokens[index]?.script === 'katakana' &&
        tokens[index - 1]?.script === 'katakana' &&
        tokens[index - 1]?.end === tokens[index]?.start,
    )
  );
}

/**
 * Returns the term of a compound's last part ("Geburtstags|geschenk"), or of its first part when
 * the last is unlisted or generic ("Zahnarzt|rechnung").
 */
export function matchCompound(
  word: string,
  index: CategoryTermIndex,
  syntax: Syntax,
  isGeneric: (part: string) => boolean,
): CategoryTerm | undefined {
  if (word.length > MAX_COMPOUND_LENGTH) return undefined;
  let head: CategoryTerm | undefined;
  for (
    let start = MIN_STEM_LENGTH;
    !head && start <= word.length - MIN_COMPOUND_PART_LENGTH;
    start++
  ) {
    const part = word.slice(start);
    const term = index.values.get(part) ?? findInflection('', part, index, syntax);
    if (term?.source === 'merchant' || !term) continue;
    if (!isGeneric(part)) return term;
    head = term;
  }
  return matchPrefix(word, index, MIN_COMPOUND_PART_LENGTH) ?? head;
}

/** Returns the longest term of at least minLength letters that starts word. */
export function matchPrefix(
  word: string,
  index: CategoryTermIndex,
  minLength: number,
): CategoryTerm | undefined {
  const maxLength = Math.min(word.length - MIN_STEM_LENGTH, MAX_COMPOUND_LENGTH);
  for (let length = maxLength; length >= minLength; length--) {
    const term = index.values.get(word.slice(0, length));
    if (term) return term;
  }
  return undefined;
}
