import { type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm';

import { getRecordColumns } from './recordTables';
import { transactions } from './schema';
import { joinColumnNames, selectRows } from './selectRows';
import type { Session } from './session';

export const TRANSACTION_COLUMNS = getRecordColumns(transactions);

export const SUMMARY_COLUMNS = {
  id: transactions.id,
  type: transactions.type,
  amount: transactions.amount,
  currency: transactions.currency,
  accountId: transactions.accountId,
  toAccountId: transactions.toAccountId,
  toAmount: transactions.toAmount,
  categoryId: transactions.categoryId,
  note: transactions.note,
  date: transactions.date,
};

/** Returns the newest transactions that match any of conditions, which must not overlap. */
export function selectTransactions<Selection extends typeof SUMMARY_COLUMNS>(
  session: Session,
  columns: Selection,
  conditions: readonly (SQL | undefined)[],
  limit: number,
): Promise<InferColumnsDataTypes<Selection>[]> {
  // A compound select sorts only by the columns that it returns.
  const names = joinColumnNames({ ...columns, createdAt: transactions.createdAt });
  const selects = conditions.map(
    (condition) => sql`select ${names} from transactions where ${condition}`,
  );
  // SQLite prepares a statement again whenever a limit is bound to it.
  const query = sql`${sql.join(selects, sql` union all `)}
    order by date desc, created_at desc, id desc limit ${sql.raw(String(limit))}`;
  return selectRows(session, columns, query);
}
