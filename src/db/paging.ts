import { desc, type SQL, sql } from 'drizzle-orm';

import type { transactions, valuations } from './schema';
import type { LocalDate } from '../domain/dates';

type DatedTable = typeof transactions | typeof valuations;

/** The previous page's last item. */
export interface PageCursor {
  date: LocalDate;
  id: string;
}

export interface PageOptions {
  limit: number;
  cursor?: PageCursor | null;
}

export interface Page<Item> {
  items: Item[];
  /** null on the last page. */
  nextCursor: PageCursor | null;
}

export function orderNewestFirst(table: DatedTable): SQL[] {
  return [desc(table.date), desc(table.createdAt), desc(table.id)];
}

export function isAfterCursor(table: DatedTable, cursor: PageOptions['cursor']): SQL | undefined {
  if (!cursor) return undefined;
  const { date, id } = cursor;
  // Looking this up spares every listed row a field that no screen shows. An edit never changes it.
  const createdAt = sql`(select created_at from ${table} where id = ${id})`;
  return sql`(${table.date}, ${table.createdAt}, ${table.id}) < (${date}, ${createdAt}, ${id})`;
}

/** rows holds up to limit + 1 items; the extra one shows that another page follows. */
export function createPage<Item extends PageCursor>(rows: Item[], limit: number): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? { date: last.date, id: last.id } : null,
  };
}
