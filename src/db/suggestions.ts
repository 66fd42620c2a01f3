import { and, desc, eq, lte, ne, sql } from 'drizzle-orm';

import { orderNewestFirst } from './paging';
import { IS_USER_ENTERED, transactions } from './schema';
import type { Session } from './session';
import { IS_VISIBLE_TRANSACTION } from './transactionFilter';
import { getFallbackCategoryId } from '../domain/categories';
import type { LocalDate } from '../domain/dates';
import { CATEGORY_TYPES, type Transaction, TRANSACTION_SOURCES } from '../domain/records';

export type FrequentPhrase = Pick<Transaction, 'note' | 'amount' | 'currency'>;

/** Counted for each source, so that a large import cannot displace what the user entered. */
const LEARNING_ROW_COUNT = 2000;
const PHRASE_ROW_COUNT = 300;
const MIN_PHRASE_USE_COUNT = 2;

/**
 * Maps normalizeText(note) to the active category that the user last gave that note. A fallback
 * category is left out: it means that nothing matched, and must not override a later keyword.
 */
export async function getLearnedCategoryIds(session: Session): Promise<Map<string, string>> {
  const recentRowsBySource = TRANSACTION_SOURCES.map(
    (source) => sql`select * from (
      select normalized_note, category_id, updated_at, created_at from transactions
      where source = ${source} and ${IS_VISIBLE_TRANSACTION}
      order by updated_at desc limit ${LEARNING_ROW_COUNT})`,
  );
  // SQLite takes category_id from the row that holds the maximum.
  const rows = await session.orm.values<[string, string]>(sql`
    select normalized_note, category_id, max(updated_at || created_at)
    from (${sql.join(recentRowsBySource, sql` union all `)})
    where normalized_note <> ''
      and category_id not in ${CATEGORY_TYPES.map(getFallbackCategoryId)}
      and category_id in (select id from categories where deleted_at is null and status = 'active')
    group by normalized_note`);
  return new Map(rows);
}

/** Returns the notes that the user repeats most in recent expenses, each with its latest amount. */
export async function listFrequentPhrases(
  session: Session,
  today: LocalDate,
  limit: number,
): Promise<FrequentPhrase[]> {
  const recentExpenses = session.orm
    .select()
    .from(transactions)
    .where(
      and(
        lte(transactions.date, today),
        eq(transactions.type, 'expense'),
        ne(transactions.note, ''),
        IS_USER_ENTERED,
        IS_VISIBLE_TRANSACTION,
      ),
    )
    .orderBy(...orderNewestFirst(transactions))
    .limit(PHRASE_ROW_COUNT)
    .as('recent_expenses');
  const { note, amount, currency, normalizedNote, date, createdAt } = recentExpenses;
  // SQLite takes the ungrouped columns from the row that holds the maximum.
  return session.orm
    .select({ note, amount, currency })
    .from(recentExpenses)
    .groupBy(normalizedNote)
    .having(sql`count(*) >= ${MIN_PHRASE_USE_COUNT}`)
    .orderBy(desc(sql`count(*)`), desc(sql`max(${date} || ${createdAt})`))
    .limit(limit);
}
