import type { Environment } from '../environment';
import { type CategoryMatch, matchCompound, matchPrefix, matchTerms } from './matchTerms';
import { type CategoryTerm, getTypoIndex, getVocabularyIndex } from './vocabularyIndex';
import type { Token } from '../text/tokenize';
import { correctTypo } from '../text/typos';

const MIN_FOREIGN_WORD_LENGTH = 4;
const MIN_GLUED_MERCHANT_LENGTH = 6;

/** Returns the matches of the first method that finds any, from the most to the least reliable. */
export function findMatches(
  tokens: readonly Token[],
  environment: Environment,
  isStatement: boolean,
): CategoryMatch[] {
  const { user, vocabulary, syntax, language, lexicon } = environment;

  function isGeneric(word: string): boolean {
    return lexicon.meanings.values.get(word)?.generic ?? false;
  }

  function isActive({ term }: CategoryMatch): boolean {
    return user.typesById.has(term.categoryId);
  }

  /** Applies findTerm to each word that is neither grammar nor matched already. */
  function matchOtherWords(
    quality: CategoryMatch['quality'],
    findTerm: (word: string) => CategoryTerm | undefined,
  ): CategoryMatch[] {
    return tokens.flatMap(({ key, script }, tokenIndex) => {
      const isUnknown = script === 'letters' && !matchedIndexes.has(tokenIndex);
      const term = isUnknown && !lexicon.meanings.values.has(key) && findTerm(key);
      return term && user.typesById.has(term.categoryId)
        ? { term, tokenIndex, tokenCount: 1, quality }
        : [];
    });
  }

  const matches = matchTerms(tokens, [vocabulary, user.defaultNames], syntax);
  const matchedIndexes = new Set<number>();
  for (const { tokenIndex, tokenCount } of matches) {
    for (let offset = 0; offset < tokenCount; offset++) matchedIndexes.add(tokenIndex + offset);
  }
  const found = [...matchTerms(tokens, [user.keywords], syntax), ...matches.filter(isActive)];
  if (syntax.hasCompounds) {
    found.push(
      ...matchOtherWords('compound', (word) => matchCompound(word, vocabulary, syntax, isGeneric)),
    );
  }
  if (
    found.some(
      ({ tokenIndex, tokenCount }) => tokenCount > 1 || !isGeneric(tokens[tokenIndex]?.key ?? ''),
    )
  ) {
    return found;
  }

  let guesses: CategoryMatch[] = [];
  if (language !== 'en') {
    guesses = matchOtherWords('foreign', (word) =>
      word.length < MIN_FOREIGN_WORD_LENGTH ? undefined : getVocabularyIndex('en').values.get(word),
    );
  }
  if (guesses.length === 0 && !isStatement) {
    guesses = matchOtherWords('typo', (word) =>
      vocabulary.values.get(correctTypo(getTypoIndex(language), word) ?? ''),
    );
  }
  if (guesses.length === 0) {
    guesses = matchOtherWords('compound', (word) =>
      matchPrefix(word, vocabulary, MIN_GLUED_MERCHANT_LENGTH),
    );
  }
  return [...found, ...guesses];
}
