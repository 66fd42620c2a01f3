import { count, sql } from 'drizzle-orm';

import { transactions } from './schema';
import type { Session } from './session';
import { buildFilterCondition, type TransactionFilter } from './transactionFilter';
import type { Currency } from '../domain/currencies';
import { getMonthEnd, getMonthStart, type LocalDate, type Month } from '../domain/dates';
import type { MinorUnits } from '../domain/money';
import type { CategoryType, TransactionType } from '../domain/records';

/** One group of transactions. Convert amount at the rate table of month. */
export interface TransactionTotal {
  month: Month;
  type: TransactionType;
  currency: Currency;
  /** Positive for every type. */
  amount: MinorUnits;
  transactionCount: number;
}

// These queries use total() because sum() throws on integer overflow.

/** Returns the totals of everything that listTransactions returns for filter. */
export async function getTransactionTotals(
  session: Session,
  filter: TransactionFilter,
): Promise<TransactionTotal[]> {
  const month = sql<Month>`substr(${transactions.date}, 1, 7)`;
  return session.orm
    .select({
      month,
      type: transactions.type,
      currency: transactions.currency,
      amount: sql<MinorUnits>`total(${transactions.amount})`,
      transactionCount: count(),
    })
    .from(transactions)
    .where(buildFilterCondition(filter))
    .groupBy(month, transactions.type, transactions.currency);
}

/** Returns the month's income and spending, without transfers or transactions dated after today. */
export async function getMonthTotals(
  session: Session,
  month: Month,
  today: LocalDate,
): Promise<TransactionTotal[]> {
  if (getMonthStart(month) > today) return [];
  const rows = await session.orm.values<[CategoryType, Currency, MinorUnits, number]>(sql`
    select type, currency, abs(total(amount)), total(transaction_count)
    from (
      select account_id, type, total(amount) as amount, total(transaction_count) as transaction_count
      from monthly_totals where month = ${month} group by account_id, type
      union all
      select account_id, type, -amount, -1 from postings
      where date > ${today} and date <= ${getMonthEnd(month)}
    )
    cross join accounts on accounts.id = account_id
    where type <> 'transfer' and accounts.deleted_at is null
    group by type, currency
    having total(transaction_count) > 0`);
  return rows.map(([type, currency, amount, transactionCount]) => ({
    month,
    type,
    currency,
    amount,
    transactionCount,
  }));
}
