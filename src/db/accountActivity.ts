import { type SQL, sql } from 'drizzle-orm';

import { getAccountBalances, IS_POSTING_BEFORE_VALUATION } from './balances';
import type { Session } from './session';
import { type AccountActivity, EMPTY_TOTALS } from '../domain/accountHistory';
import { DEFAULT_CATEGORIES } from '../domain/categories';
import {
  getMonth,
  getMonthEnd,
  getMonthStart,
  type LocalDate,
  shiftDays,
  toLocalDate,
} from '../domain/dates';
import { getPeriod, type HistorySpan, type Period } from '../domain/historySpan';
import type { MinorUnits } from '../domain/money';

const IS_INVESTMENT_INCOME = sql`
  type = 'income' and category_id = ${DEFAULT_CATEGORIES.investmentIncome.id}`;

type TotalsRow = [
  accountId: string,
  period: Period,
  amount: MinorUnits,
  transferAmount: MinorUnits,
  externalTransferAmount: MinorUnits,
  investmentIncome: MinorUnits,
];
type ValuationRow = [
  accountId: string,
  date: LocalDate,
  value: MinorUnits,
  isFollowingAmount: 0 | 1,
  /** The sum of the period's postings before the valuation, or after it if isFollowingAmount. */
  amount: MinorUnits,
];

/** Returns the date from which each undeleted account counts: its creation or its first record. */
export async function getAccountFirstDates(
  session: Session,
  today: LocalDate,
): Promise<Map<string, LocalDate>> {
  const rows = await session.orm.values<[string, string, ...(LocalDate | null)[]]>(sql`
    select id, created_at,
      (select min(date) from transactions where account_id = accounts.id and deleted_at is null),
      (select min(date) from transactions where to_account_id = accounts.id and deleted_at is null),
      (select min(date) from valuations where account_id = accounts.id and deleted_at is null)
    from accounts where deleted_at is null`);
  return new Map(
    rows.map(([id, createdAt, ...recordDates]) => {
      // Another phone's clock or time zone can put the creation after today.
      const dates = [today, toLocalDate(new Date(createdAt)), ...recordDates];
      return [id, dates.filter((date) => date !== null).sort()[0] ?? today];
    }),
  );
}

function buildPeriodExpression(date: SQL, { resolution }: HistorySpan): SQL {
  return resolution === 'day' ? date : sql`substr(${date}, 1, 7)`;
}

/** Selects TotalsRows; the rows of one account and period add up to its totals. */
function buildTotalsQuery(accountIds: string[], span: HistorySpan): SQL {
  const { startDate, endDate } = span;
  // An empty category_id marks a transfer, and leads the index of monthly_totals.
  const isExternalTransfer = sql`category_id = '' and type = 'transfer'
    and counterpart_account_id not in ${accountIds}`;
  const selectPostings = (sign: 1 | -1, firstDate: LocalDate, lastDate: LocalDate): SQL => sql`
    select account_id, ${buildPeriodExpression(sql`date`, span)}, ${sign} * total(amount),
      ${sign} * total(amount) filter (where type = 'transfer'),
      ${sign} * total(amount) filter (where ${isExternalTransfer}),
      ${sign} * total(amount) filter (where ${IS_INVESTMENT_INCOME})
    from postings
    where account_id in ${accountIds} and date between ${firstDate} and ${lastDate}
    group by 1, 2`;
  if (span.resolution === 'day') return selectPostings(1, shiftDays(startDate, 1), endDate);

  // The totals of every month, less the postings of the first and last month outside the span.
  const [startMonth, endMonth] = [getMonth(startDate), getMonth(endDate)];
  const isInSpan = sql`month between ${startMonth} and ${endMonth}`;
  return sql`
    select account_id, month, amount, transfer_amount, 0, 0 from monthly_account_totals
    where ${isInSpan}
    union all
    select account_id, month, 0, 0, amount, 0 from monthly_totals
    where ${isExternalTransfer} and ${isInSpan}
    union all
    select account_id, month, 0, 0, 0, amount from monthly_totals
    where ${IS_INVESTMENT_INCOME} and ${isInSpan}
    union all ${selectPostings(-1, getMonthStart(startMonth), startDate)}
    union all ${selectPostings(-1, shiftDays(endDate, 1), getMonthEnd(endMonth))}`;
}

/** The rows cross the native bridge as one JSON string, which is faster than a value a cell. */
async function selectTotalsRows(session: Session, query: SQL): Promise<TotalsRow[]> {
  const columns = sql.raw('account_id, period, amount, transfers, external_transfers, income');
  const [result] = await session.orm.values<[string]>(sql`
    with totals (${columns}) as (${query})
    select json_group_array(json_array(${columns})) from totals`);
  return JSON.parse(result?.[0] ?? '[]');
}

/** Selects ValuationRows. Each sums the postings on the shorter side of its valuation only. */
function buildValuationsQuery(accountIds: string[], span: HistorySpan): SQL {
  const periodStart = buildPeriodExpression(sql`valuations.date`, span);
  const periodEnd = span.resolution === 'day' ? periodStart : sql`${periodStart} || '-31'`;
  // See getAccountBalances for "limit -1".
  const sumPostings = (condition: SQL): SQL => sql`(
    select total(amount) from (
      select amount from postings where account_id = valuations.account_id and ${condition}
      limit -1))`;
  const precedingAmount = sumPostings(sql`
    postings.date >= max(${periodStart}, ${shiftDays(span.startDate, 1)})
    and ${IS_POSTING_BEFORE_VALUATION}`);
  const followingAmount = sumPostings(sql`
    postings.date between valuations.date and min(${periodEnd}, ${span.endDate})
    and not (${IS_POSTING_BEFORE_VALUATION})`);
  const isLateInMonth = sql`substr(valuations.date, 9) > '15'`;
  return sql`
    select account_id, date, value, ${isLateInMonth},
      iif(${isLateInMonth}, ${followingAmount}, ${precedingAmount})
    from valuations
    where account_id in ${accountIds} and deleted_at is null
      and date > ${span.startDate} and date <= ${span.endDate}
    order by date, created_at, id`;
}

/** Returns the activity in span of each account that is a key of firstDates. */
export async function listAccountActivities(
  session: Session,
  firstDates: ReadonlyMap<string, LocalDate>,
  span: HistorySpan,
): Promise<AccountActivity[]> {
  const activityById = new Map<string, AccountActivity>();
  for (const startBalance of await getAccountBalances(session, span.startDate)) {
    const { id } = startBalance.account;
    const firstDate = firstDates.get(id);
    if (!firstDate) continue;
    activityById.set(id, {
      ...startBalance,
      firstDate,
      totalsByPeriod: new Map(),
      valuationsByPeriod: new Map(),
    });
  }

  const accountIds = [...activityById.keys()];
  for (const row of await selectTotalsRows(session, buildTotalsQuery(accountIds, span))) {
    const [id, period, amount, transferAmount, externalTransferAmount, investmentIncome] = row;
    const totalsByPeriod = activityById.get(id)?.totalsByPeriod;
    const totals = totalsByPeriod?.get(period) ?? EMPTY_TOTALS;
    totalsByPeriod?.set(period, {
      amount: totals.amount + amount,
      transferAmount: totals.transferAmount + transferAmount,
      externalTransferAmount: totals.externalTransferAmount + externalTransferAmount,
      investmentIncome: totals.investmentIncome + investmentIncome,
    });
  }
  const valuationRows = await session.orm.values<ValuationRow>(
    buildValuationsQuery(accountIds, span),
  );
  for (const [id, date, value, isFollowingAmount, amount] of valuationRows) {
    const activity = activityById.get(id);
    const period = getPeriod(date, span);
    const periodAmount = activity?.totalsByPeriod.get(period)?.amount ?? 0;
    const precedingAmount = isFollowingAmount ? periodAmount - amount : amount;
    const earlierValuations = activity?.valuationsByPeriod.get(period) ?? [];
    activity?.valuationsByPeriod.set(period, [
      ...earlierValuations,
      { date, value, precedingAmount },
    ]);
  }
  return [...activityById.values()];
}
