import { type SQL, sql } from 'drizzle-orm';

import type { Session } from './session';
import type { Transaction } from '../domain/records';

/** In the order that decodeTransaction reads them. */
const COLUMNS = sql.raw(`id, updated_at, deleted_at, type, amount, currency, account_id,
  to_account_id, to_amount, category_id, note, date, source, raw_phrase, original_amount,
  original_currency, is_one_off, recurring_rule_id, created_at`);

function decodeTransaction(row: unknown[]): Transaction {
  return {
    id: row[0],
    updatedAt: row[1],
    deletedAt: row[2],
    type: row[3],
    amount: row[4],
    currency: row[5],
    accountId: row[6],
    toAccountId: row[7],
    toAmount: row[8],
    categoryId: row[9],
    note: row[10],
    date: row[11],
    source: row[12],
    rawPhrase: row[13],
    originalAmount: row[14],
    originalCurrency: row[15],
    isOneOff: row[16] === 1,
    recurringRuleId: row[17],
    createdAt: row[18],
  } as Transaction;
}

/**
 * Returns the newest transactions that match any of conditions, which must not overlap.
 * The rows cross the native bridge as one JSON string, which is faster than a value a cell.
 */
export async function selectTransactions(
  session: Session,
  conditions: readonly (SQL | undefined)[],
  limit: number,
): Promise<Transaction[]> {
  const selects = conditions.map(
    (condition) => sql`select ${COLUMNS} from transactions where ${condition}`,
  );
  const [result] = await session.orm.values<[string]>(sql`
    select json_group_array(json_array(${COLUMNS})) from (
      ${sql.join(selects, sql` union all `)}
      order by date desc, created_at desc, id desc limit ${limit})`);
  const rows: unknown[][] = JSON.parse(result?.[0] ?? '[]');
  return rows.map(decodeTransaction);
}
