import type { CategoryMatch } from './matchTerms';
import { type CategoryTerm, getVocabularyIndex } from './vocabularyIndex';
import type { Language } from '../../languages';
import { memoizeByLanguage } from '../memoizeByLanguage';
import { isCjkScript, type Token } from '../text/tokenize';

interface Candidate {
  characters: string[];
  term: CategoryTerm;
}

const MIN_LENGTH = 2;
const MAX_LENGTH = 8;
const MIN_AGREEING_SHARE = 2 / 3;

function getGroupKey(characters: readonly string[]): string {
  return `${characters[0]}${characters.length}`;
}

const getCandidateGroups = memoizeByLanguage((language) => {
  const groups = new Map<string, Candidate[]>();
  for (const [key, term] of getVocabularyIndex(language).values) {
    const characters = key.split(' ');
    const group = groups.get(getGroupKey(characters)) ?? [];
    group.push({ characters, term });
    groups.set(getGroupKey(characters), group);
  }
  return groups;
});

/**
 * Matches a short Chinese or Japanese note in which the input method chose one wrong character, as
 * in 咖非 for 咖啡. Most of the terms that it could be must share a category.
 */
export function matchCharacterTypo(tokens: readonly Token[], language: Language): CategoryMatch[] {
  const isShortWord = tokens.length >= MIN_LENGTH && tokens.length <= MAX_LENGTH;
  if (!isShortWord || !tokens.every(({ script }) => isCjkScript(script))) return [];
  const keys = tokens.map(({ key }) => key);
  const terms = (getCandidateGroups(language).get(getGroupKey(keys)) ?? [])
    .filter(({ characters }) => characters.filter((key, index) => key !== keys[index]).length === 1)
    .map(({ term }) => term);
  const term = terms.find(
    ({ categoryId }) =>
      terms.filter((other) => other.categoryId === categoryId).length >=
      terms.length * MIN_AGREEING_SHARE,
  );
  return term?.type === 'expense'
    ? [{ term, tokenIndex: 0, tokenCount: tokens.length, quality: 'typo' }]
    : [];
}
