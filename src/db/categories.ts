import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { isUndeletedAccount } from './accountQueries';
import { deleteRecord, mergeChanges, requireRecord, saveRecord } from './records';
import { getRecordColumns } from './recordTables';
import { categories, monthlyTotals, recurringRules } from './schema';
import type { Session, WriteSession } from './session';
import { isFallbackCategory } from '../domain/categories';
import type { Category, CategoryData } from '../domain/records';
import { ValidationError } from '../domain/validationError';

export interface CategoryInput extends Pick<CategoryData, 'type' | 'icon'> {
  name: string;
  keywords?: string[];
}

export type CategoryChanges = Partial<Pick<CategoryData, 'name' | 'icon' | 'keywords'>>;

export interface CategoryUsage {
  transactionCount: number;
  recurringRuleCount: number;
}

/** Returns active and archived categories: the defaults, the user's by name, then the fallbacks. */
export async function listCategories(session: Session): Promise<Category[]> {
  const rows = await session.orm
    .select(getRecordColumns(categories))
    .from(categories)
    .where(isNull(categories.deletedAt))
    .orderBy(
      desc(categories.isDefault),
      sql`iif(${categories.isDefault}, ${categories.id}, ${categories.name}) collate nocase`,
    );
  return [
    ...rows.filter(({ id }) => !isFallbackCategory(id)),
    ...rows.filter(({ id }) => isFallbackCategory(id)),
  ];
}

export async function getCategoryUsage(session: Session, id: string): Promise<CategoryUsage> {
  const [row] = await session.orm
    .select({ count: sql<number>`total(${monthlyTotals.transactionCount})` })
    .from(monthlyTotals)
    .where(and(eq(monthlyTotals.categoryId, id), isUndeletedAccount(monthlyTotals.accountId)));
  const recurringRuleCount = await session.orm.$count(
    recurringRules,
    and(eq(recurringRules.categoryId, id), isNull(recurringRules.deletedAt)),
  );
  return { transactionCount: row?.count ?? 0, recurringRuleCount };
}

export function createCategory(
  session: WriteSession,
  { name, type, icon, keywords = [] }: CategoryInput,
): Promise<Category> {
  const data: CategoryData = { name, type, icon, keywords, isDefault: false, status: 'active' };
  return saveRecord(session, 'category', session.createId(), data);
}

export async function updateCategory(
  session: WriteSession,
  id: string,
  { name, icon, keywords }: CategoryChanges,
): Promise<Category> {
  const category = await requireRecord(session, 'category', id);
  return saveRecord(session, 'category', id, mergeChanges(category, { name, icon, keywords }));
}

export async function archiveCategory(session: WriteSession, id: string): Promise<void> {
  if (isFallbackCategory(id)) throw new ValidationError('immutable', 'id');
  const category = await requireRecord(session, 'category', id);
  await saveRecord(session, 'category', id, { ...category, status: 'archived' });
}

export async function unarchiveCategory(session: WriteSession, id: string): Promise<void> {
  const category = await requireRecord(session, 'category', id);
  await saveRecord(session, 'category', id, { ...category, status: 'active' });
}

export async function deleteCategory(session: WriteSession, id: string): Promise<void> {
  if (isFallbackCategory(id)) throw new ValidationError('immutable', 'id');
  const { transactionCount, recurringRuleCount } = await getCategoryUsage(session, id);
  if (transactionCount + recurringRuleCount > 0) throw new ValidationError('inUse', 'id');
  await deleteRecord(session, 'category', id);
}
