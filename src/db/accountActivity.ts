import { type SQL, sql } from 'drizzle-orm';

import { getAccountBalances, IS_POSTING_BEFORE_VALUATION } from './balances';
import type { Session } from './session';
import type { AccountActivity } from '../domain/accountHistory';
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
type ValuationRow = [accountId: string, date: LocalDate, value: MinorUnits, preceding: MinorUnits];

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

/** Whole months come from the monthly totals; only days and the two partial months read postings. */
function buildTotalsQuery(accountIds: string[], span: HistorySpan): SQL {
  const { startDate, endDate } = span;
  const isExternalTransfer = sql`type = 'transfer' and counterpart_account_id not in ${accountIds}`;
  const period = buildPeriodExpression(sql`date`, span);
  const selectPostingTotals = (firstDate: LocalDate, lastDate: LocalDate): SQL => sql`
    select account_id, ${period}, total(amount),
      total(amount) filter (where type = 'transfer'),
      total(amount) filter (where ${isExternalTransfer}),
      total(amount) filter (where ${IS_INVESTMENT_INCOME})
    from postings
    where account_id in ${accountIds} and date between ${firstDate} and ${lastDate}
    group by 1, 2`;
  if (span.resolution === 'day') return selectPostingTotals(shiftDays(startDate, 1), endDate);

  const [startMonth, endMonth] = [getMonth(startDate), getMonth(endDate)];
  const selectMonthlyTotal = (condition: SQL): SQL => sql`(
    select total(amount) from monthly_totals
    where month = totals.month and account_id = totals.account_id and ${condition})`;
  return sql`
    ${selectPostingTotals(shiftDays(startDate, 1), getMonthEnd(startMonth))}
    union all
    select account_id, month, amount, transfer_amount,
      ${selectMonthlyTotal(isExternalTransfer)}, ${selectMonthlyTotal(IS_INVESTMENT_INCOME)}
    from monthly_account_totals as totals
    where account_id in ${accountIds} and month > ${startMonth} and month < ${endMonth}
    union all
    ${selectPostingTotals(getMonthStart(endMonth), endDate)}`;
}

function buildValuationsQuery(accountIds: string[], span: HistorySpan): SQL {
  const periodStart = buildPeriodExpression(sql`valuations.date`, span);
  // See getAccountBalances for "limit -1".
  return sql`
    select account_id, date, value,
      (select total(amount) from (
        select amount from postings
        where account_id = valuations.account_id
          and postings.date >= max(${periodStart}, ${shiftDays(span.startDate, 1)})
          and ${IS_POSTING_BEFORE_VALUATION}
        limit -1))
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
  for (const row of await session.orm.values<TotalsRow>(buildTotalsQuery(accountIds, span))) {
    const [id, period, amount, transferAmount, externalTransferAmount, investmentIncome] = row;
    const totals = { amount, transferAmount, externalTransferAmount, investmentIncome };
    activityById.get(id)?.totalsByPeriod.set(period, totals);
  }
  const valuationRows = await session.orm.values<ValuationRow>(
    buildValuationsQuery(accountIds, span),
  );
  for (const [id, date, value, precedingAmount] of valuationRows) {
    const valuationsByPeriod = activityById.get(id)?.valuationsByPeriod;
    const period = getPeriod(date, span);
    const earlierValuations = valuationsByPeriod?.get(period) ?? [];
    valuationsByPeriod?.set(period, [...earlierValuations, { date, value, precedingAmount }]);
  }
  return [...activityById.values()];
}
