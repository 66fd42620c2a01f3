import { deriveId } from './deriveId';
import type { PlanContext, PlannedCategory } from './types';
import { MAX_CATEGORY_NAME_LENGTH } from '../../../constants/limits';
import { DEFAULT_CATEGORIES, isFallbackCategory } from '../../categories';
import type { CategoryType } from '../../records';
import { normalizeText, truncateText } from '../../text';
import type { ImportRow } from '../types';

export interface CategoryResolver {
  /** The custom categories of Emberlog's own export that the ledger lacks. */
  newCategories: PlannedCategory[];
  resolveCategoryId(row: ImportRow, type: CategoryType): string;
}

function memoizeResolver(
  calculate: (text: string, type: CategoryType) => string,
): typeof calculate {
  const results = { expense: new Map<string, string>(), income: new Map<string, string>() };
  return (text, type) => {
    const result = results[type].get(text) ?? calculate(text, type);
    results[type].set(text, result);
    return result;
  };
}

export function createCategoryResolver(context: PlanContext): CategoryResolver {
  const newCategories: PlannedCategory[] = [];
  const toKey = (name: string, type: CategoryType): string => `${type}\n${normalizeText(name)}`;
  // A later entry replaces an earlier one, so a custom name beats a default's translation.
  const idByKey = new Map(
    [...context.categories]
      .sort((first, second) => Number(first.name !== null) - Number(second.name !== null))
      .flatMap((category) =>
        context
          .listCategoryNames(category)
          .map((name) => [toKey(name, category.type), category.id] as const),
      ),
  );
  const categorizeNote = memoizeResolver(context.categorizeNote);

  const resolveExportedName = memoizeResolver((fullName, type) => {
    const name = truncateText(fullName, MAX_CATEGORY_NAME_LENGTH).trim();
    const id = idByKey.get(toKey(name, type)) ?? deriveId('category', toKey(name, type));
    const isKnown = [...context.categories, ...newCategories].some(
      (category) => category.id === id,
    );
    if (!isKnown) newCategories.push({ id, name, type });
    return id;
  });

  const resolveForeignName = memoizeResolver((name, type) => {
    const id = idByKey.get(toKey(name, type)) ?? categorizeNote(name, type);
    const expenseId = idByKey.get(toKey(name, 'expense'));
    const isRefund = isFallbackCategory(id) && expenseId && !isFallbackCategory(expenseId);
    return isRefund ? DEFAULT_CATEGORIES.refund.id : id;
  });

  return {
    newCategories,
    resolveCategoryId({ category, note, exported }, type) {
      if (category === '') return categorizeNote(note, type);
      if (exported) return resolveExportedName(category, type);
      const id = resolveForeignName(category, type);
      return isFallbackCategory(id) ? categorizeNote(note, type) : id;
    },
  };
}
