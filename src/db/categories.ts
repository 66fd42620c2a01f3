import { and, desc, eq, isNull, or, sql } from 'drizzle-orm';

import { isUndeletedAccount } from './accountQueries';
import { deleteRecord, mergeChanges, saveRecord } from './records';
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

const IS_IN_USE = sql`(
  exists (select 1 from monthly_totals
    where category_id = categories.id and ${isUndeletedAccount(monthlyTotals.accountId)})
  or exists (select 1 from recurring_rules
    where category_id = categories.id and recurring_rules.deleted_at is null))`;

/**
 * Returns active and archived categories: the defaults, the user's by name, then the fallbacks.
 * A deleted category is listed as archived while it is in use, which another phone or an undo can cause.
 */
export async function listCategories(session: Session): Promise<Category[]> {
  const storedRows = await session.orm
    .select(getRecordColumns(categories))
    .from(categories)
    .where(or(isNull(categories.deletedAt), IS_IN_USE))
    .orderBy(
      desc(categories.isDefault),
      sql`iif(${categories.isDefault}, ${categories.id}, ${categories.name}) collate nocase`,
    );
  const rows = storedRows.map((row): Category =>
    row.deletedAt ? { ...row, status: 'archived' } : row,
  );
  return [
    ...rows.filter(({ id }) => !isFallbackCategory(id)),
    ...rows.filter(({ id }) => isFallbackCategory(id)),
  ];
}

async function requireCategory(session: Session, id: string): Promise<Category> {
  const category = (await listCategories(session)).find((candidate) => candidate.id === id);
  if (!category) throw new ValidationError('notFound', 'id');
  return category;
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
  const category = await requireCategory(session, id);
  return saveRecord(session, 'category', id, mergeChanges(category, { name, icon, keywords }));
}

export async function archiveCategory(session: WriteSession, id: string): Promise<void> {
  if (isFallbackCategory(id)) throw new ValidationError('immutable', 'id');
  const category = await requireCategory(session, id);
  await saveRecord(session, 'category', id, { ...category, status: 'archived' });
}

export async function unarchiveCategory(session: WriteSession, id: string): Promise<void> {
  const category = await requireCategory(session, id);
  await saveRecord(session, 'category', id, { ...category, status: 'active' });
}

export async function deleteCategory(session: WriteSession, id: string): Promise<void> {
  if (isFallbackCategory(id)) throw new ValidationError('immutable', 'id');
  const { transactionCount, recurringRuleCount } = await getCategoryUsage(session, id);
  if (transactionCount + recurringRuleCount > 0) throw new ValidationError('inUse', 'id');
  await deleteRecord(session, 'category', id);
}
