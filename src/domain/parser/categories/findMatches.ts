import type { Environment } from '../environment';
import { matchCharacterTypo } from './characterTypos';
import { type CategoryMatch, matchCompound, matchPrefix, matchTerms } from './matchTerms';
import { type CategoryTerm, getTypoIndex, getVocabularyIndex } from './vocabularyIndex';
import type { Token } from '../text/tokenize';
import { correctTypo } from '../text/typos';

/** A way to find a term for a word that the vocabulary does not list. */
interface Guess {
  quality: CategoryMatch['quality'];
  findTerm: (word: string, nextWord: string, environment: Environment) => CategoryTerm | undefined;
}

const MIN_FOREIGN_WORD_LENGTH = 4;
const MIN_GLUED_TERM_LENGTH = 6;

const COMPOUND: Guess = {
  quality: 'compound',
  findTerm: (word, _, environment) =>
    matchCompound(word, environment.vocabulary, environment.syntax, (part) =>
      isGeneric(part, environment),
    ),
};
/** "wal mart" */
const SPLIT_WORD: Guess = {
  quality: 'compound',
  findTerm: (word, nextWord, { vocabulary }) =>
    word.length + nextWord.length >= MIN_GLUED_TERM_LENGTH
      ? vocabulary.values.get(word + nextWord)
      : undefined,
};
const ENGLISH_WORD: Guess = {
  quality: 'foreign',
  findTerm: (word, _, { language }) =>
    language !== 'en' && word.length >= MIN_FOREIGN_WORD_LENGTH
      ? getVocabularyIndex('en').values.get(word)
      : undefined,
};
const TYPO: Guess = {
  quality: 'typo',
  findTerm: (word, _, { language, vocabulary }) =>
    vocabulary.values.get(correctTypo(getTypoIndex(language), word) ?? ''),
};
/** "starbucksstore" */
const GLUED_WORD: Guess = {
  quality: 'typo',
  findTerm: (word, _, { vocabulary }) => matchPrefix(word, vocabulary, MIN_GLUED_TERM_LENGTH),
};

/** From the most to the least reliable. A bank makes no typos. */
const PHRASE_GUESSES = [SPLIT_WORD, ENGLISH_WORD, TYPO, GLUED_WORD];
const STATEMENT_GUESSES = [SPLIT_WORD, GLUED_WORD, ENGLISH_WORD];

/** Returns the terms of active categories in tokens, and guesses only when none is specific. */
export function findMatches(
  tokens: readonly Token[],
  environment: Environment,
  isStatement: boolean,
): CategoryMatch[] {
  const { user, vocabulary, syntax, lexicon } = environment;
  const listedMatches = matchTerms(tokens, [vocabulary, user.defaultNames], syntax);
  const isMatched = tokens.map(() => false);
  for (const { tokenIndex, tokenCount } of listedMatches)
    isMatched.fill(true, tokenIndex, tokenIndex + tokenCount);

  function isActive({ term }: CategoryMatch): boolean {
    return user.typesById.has(term.categoryId);
  }

  function isSpecific({ tokenIndex, tokenCount, term }: CategoryMatch): boolean {
    return (
      term.source === 'user' ||
      tokenCount > 1 ||
      !isGeneric(tokens[tokenIndex]?.key ?? '', environment)
    );
  }

  function applyGuess({ quality, findTerm }: Guess): CategoryMatch[] {
    const guesses = tokens.flatMap(({ key, script }, tokenIndex) => {
      if (script !== 'letters' || isMatched[tokenIndex] || lexicon.meanings.values.has(key))
        return [];
      const term = findTerm(key, tokens[tokenIndex + 1]?.key ?? '', environment);
      return term ? { term, tokenIndex, tokenCount: 1, quality } : [];
    });
    return guesses.filter(isActive);
  }

  const matches = [
    ...matchTerms(tokens, [user.keywords], syntax),
    ...listedMatches.filter(isActive),
  ];
  if (syntax.hasCompounds) matches.push(...applyGuess(COMPOUND));
  for (const guess of isStatement ? STATEMENT_GUESSES : PHRASE_GUESSES) {
    if (matches.some(isSpecific)) break;
    matches.push(...applyGuess(guess));
  }
  if (matches.length > 0 || isStatement) return matches;
  return matchCharacterTypo(tokens, environment.language).filter(isActive);
}

function isGeneric(word: string, { lexicon }: Environment): boolean {
  const meaning = lexicon.meanings.values.get(word);
  return meaning?.generic ?? meaning?.statementNoise ?? false;
}
