import type { Translate } from './translate';
import { findDefaultCategoryKey } from '../domain/categories';
import type { Category } from '../domain/records';

/** A default category has a translated name until the user renames it. */
export function getCategoryName({ id, name }: Pick<Category, 'id' | 'name'>, t: Translate): string {
  return name ?? t(`common.defaultCategories.${findDefaultCategoryKey(id) ?? 'other'}`);
}
