import {
  DEFAULT_CATEGORIES,
  DEFAULT_CATEGORY_KEYS,
  type DefaultCategoryKey,
} from '../../categories';
import type { CategoryType } from '../../records';
import { memoizeByLanguage } from '../memoizeByLanguage';
import { createTermIndex, splitTerm, type TermIndex, updateTerm } from '../text/termIndex';
import { createTypoIndex, type TypoIndex } from '../text/typos';
import { loadMerchants, loadVocabulary } from '../vocabulary';

export interface CategoryTerm {
  categoryId: string;
  type: CategoryType;
  source: 'word' | 'merchant' | 'user';
}

export type CategoryTermIndex = TermIndex<CategoryTerm>;

const FIRST_NON_LATIN_CHARACTER = '\u0250';

/** The everyday words and the merchants of a language. A word wins over a merchant of its name. */
export const getVocabularyIndex = memoizeByLanguage((language) => {
  const index = createTermIndex<CategoryTerm>('key');
  addTerms(index, loadVocabulary(language), 'word');
  addTerms(index, loadMerchants(language), 'merchant');
  return index;
});

/** Built on the first word that nothing else matches. */
export const getTypoIndex = memoizeByLanguage((language): TypoIndex =>
  createTypoIndex(getVocabularyIndex(language).values.keys()),
);

function addTerms(
  index: CategoryTermIndex,
  termsByCategory: Record<DefaultCategoryKey, string[]>,
  source: CategoryTerm['source'],
): void {
  for (const key of DEFAULT_CATEGORY_KEYS) {
    const { id, type } = DEFAULT_CATEGORIES[key];
    const categoryTerm: CategoryTerm = { categoryId: id, type, source };
    const keepFirst = (current: CategoryTerm | undefined): CategoryTerm => current ?? categoryTerm;
    for (const term of termsByCategory[key]) {
      const parts = splitTerm(term, 'key');
      updateTerm(index, parts, keepFirst);
      // "Burger King" is also typed, and printed by banks, as "burgerking".
      if (parts.length > 1 && parts.every((part) => part < FIRST_NON_LATIN_CHARACTER)) {
        updateTerm(index, [parts.join('')], keepFirst);
      }
    }
  }
}
