import { and, eq, gte, lte, or, type SQL, sql } from 'drizzle-orm';

import { isUndeletedAccount } from './accountQueries';
import { transactions } from './schema';
import { MAX_NOTE_LENGTH } from '../constants/limits';
import type { LocalDate } from '../domain/dates';
import type { TransactionType } from '../domain/records';
import { normalizeText, removeUnstorableCharacters, truncateText } from '../domain/text';

/** An omitted or null field matches everything. */
export interface TransactionFilter {
  startDate?: LocalDate | null;
  /** Inclusive. */
  endDate?: LocalDate | null;
  /** Matches either side of a transfer. */
  accountId?: string | null;
  categoryId?: string | null;
  type?: TransactionType | null;
  /** Each word must occur in the note, whatever its case and accents. */
  searchText?: string | null;
}

/** A transfer stays visible while either of its accounts survives. */
export const IS_VISIBLE_TRANSACTION = sql`${transactions.deletedAt} is null and (
  ${isUndeletedAccount(transactions.accountId)} or ${isUndeletedAccount(transactions.toAccountId)})`;

function buildSearchConditions(searchText: string): SQL[] {
  const text = truncateText(removeUnstorableCharacters(searchText), MAX_NOTE_LENGTH);
  const words = normalizeText(text).match(/\S+/g) ?? [];
  return words.map((word) => {
    const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
    return sql`${transactions.normalizedNote} like ${pattern} escape '\\'`;
  });
}

/** Returns the condition for the visible transactions that match filter. */
export function buildFilterCondition(filter: TransactionFilter): SQL | undefined {
  const { startDate, endDate, accountId, categoryId, type, searchText } = filter;
  return and(
    startDate ? gte(transactions.date, startDate) : undefined,
    endDate ? lte(transactions.date, endDate) : undefined,
    accountId
      ? or(eq(transactions.accountId, accountId), eq(transactions.toAccountId, accountId))
      : undefined,
    categoryId ? eq(transactions.categoryId, categoryId) : undefined,
    type ? eq(transactions.type, type) : undefined,
    ...buildSearchConditions(searchText ?? ''),
    IS_VISIBLE_TRANSACTION,
  );
}
