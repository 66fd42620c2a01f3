import { getTableName, type SQL, sql } from 'drizzle-orm';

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

function buildRecordJson(table: typeof accounts | typeof valuations): SQL {
  const pairs = Object.entries(getRecordColumns(table)).map(
    ([key, { name }]) => `'${key}', ${getTableName(table)}.${name}`,
  );
  return sql.raw(`json_object(${pairs.join()})`);
}

const ACCOUNT_JSON = buildRecordJson(accounts);
const VALUATION_JSON = buildRecordJson(valuations);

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
  const balanceExpression = sql`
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

  // Every write reads this again, and drizzle's query builder takes longer than the query.
  const rows = await session.orm.values<[string, MinorUnits, string | null]>(sql`
    select ${ACCOUNT_JSON}, ${balanceExpression}, iif(valuations.id is null, null, ${VALUATION_JSON})
    from accounts left join valuations on valuations.id = ${latestValuationId}
    where accounts.deleted_at is null
    order by ${ACCOUNT_ORDER}`);
  return rows.map(([accountJson, balance, valuationJson]) => ({
    account: JSON.parse(accountJson),
    balance,
    latestValuation: valuationJson === null ? null : JSON.parse(valuationJson),
  }));
}
