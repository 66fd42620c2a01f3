import { findDefaultCategoryKey, isFallbackCategory } from '../../categories';
import type { CategoryType } from '../../records';
import { createTermIndex, splitTerm, updateTerm } from '../text/termIndex';
import type { ParserCategory } from '../types';
import type { CategoryTerm, CategoryTermIndex } from './vocabularyIndex';

export interface UserIndex {
  /** The user's keywords and the names of their own categories. */
  keywords: CategoryTermIndex;
  /** These rank as ordinary words, or the name "Food" would claim "dog food". */
  defaultNames: CategoryTermIndex;
  /** Holds the active categories only. */
  typesById: Map<string, CategoryType>;
}

export function createUserIndex(categories: readonly ParserCategory[]): UserIndex {
  const keywords = createTermIndex<CategoryTerm>('key');
  const defaultNames = createTermIndex<CategoryTerm>('key');
  for (const { id: categoryId, type, name, keywords: categoryKeywords } of categories) {
    const userTerm: CategoryTerm = { categoryId, type, source: 'user' };
    if (!findDefaultCategoryKey(categoryId)) {
      updateTerm(keywords, splitTerm(name, 'key'), (current) => current ?? userTerm);
    } else if (!isFallbackCategory(categoryId)) {
      updateTerm(defaultNames, splitTerm(name, 'key'), () => ({
        categoryId,
        type,
        source: 'word',
      }));
    }
    for (const keyword of categoryKeywords) {
      updateTerm(keywords, splitTerm(keyword, 'key'), () => userTerm);
    }
  }
  return {
    keywords,
    defaultNames,
    typesById: new Map(categories.map(({ id, type }) => [id, type])),
  };
}
