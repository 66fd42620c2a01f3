import { eq, isNull, sql } from 'drizzle-orm';

import { ACCOUNT_ORDER } from './accountQueries';
import { getRecordColumns } from './recordTables';
import { accounts, valuations } from './schema';
import type { Session } from './session';
import { getMonth, getMonthEnd, type LocalDate } from '../domain/dates';
import type { MinorUnits } from '../domain/money';
import type { AccountBalance } from '../domain/netWorth';

/**
 * The condition that a row of `valuations` already reflects a row of `postings`. On the same day,
 * imported and recurring transactions come first, and the others in order of creation.
 */
export const IS_POSTING_BEFORE_VALUATION = sql`
  postings.date <= valuations.date and (
    postings.date < valuations.date
    or postings.source in ('import', 'recurring')
    or postings.created_at <= valuations.created_at)`;

/**
 * Returns the balance of every undeleted account at the end of date, in display order.
 *
 * A balance is the latest valuation (else the opening balance) plus the totals of the months from
 * that valuation's to date's, less the postings of those two months that fall outside the span.
 */
export async function getAccountBalances(
  session: Session,
  date: LocalDate,
): Promise<AccountBalance[]> {
  const month = getMonth(date);
  const latestValuationId = sql`(
    select id from valuations
    where account_id = accounts.id and date <= ${date} and deleted_at is null
    order by date desc, created_at desc, id desc limit 1)`;
  // SQLite reaches the account indexes through the postings view only from a query with no
  // aggregate; "limit -1" keeps the inner query from being merged into the outer one.
  const balance = sql<MinorUnits>`
    coalesce(valuations.value, accounts.opening_balance)
    + (select total(amount) from monthly_account_totals
       where account_id = accounts.id
         and month between coalesce(substr(valuations.date, 1, 7), '') and ${month})
    - (select total(amount) from (
        select amount from postings
        where account_id = accounts.id
          and postings.date >= substr(valuations.date, 1, 7) and ${IS_POSTING_BEFORE_VALUATION}
        limit -1))
    - (select total(amount) from (
        select amount from postings
        where account_id = accounts.id
          and postings.date > ${date} and postings.date <= ${getMonthEnd(month)}
        limit -1))`;

  return session.orm
    .select({
      account: getRecordColumns(accounts),
      balance,
      latestValuation: getRecordColumns(valuations),
    })
    .from(accounts)
    .leftJoin(valuations, eq(valuations.id, latestValuationId))
    .where(isNull(accounts.deletedAt))
    .orderBy(...ACCOUNT_ORDER);
}
