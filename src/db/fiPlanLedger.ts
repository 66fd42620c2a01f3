import { and, ne, type SQL, sql } from 'drizzle-orm';

import { getAccountBalances } from './balances';
import { getFiPlan } from './fiPlan';
import { transactions } from './schema';
import { selectTransactions, TRANSACTION_COLUMNS } from './selectTransactions';
import type { Session } from './session';
import { IS_VISIBLE_TRANSACTION } from './transactionFilter';
import { DEFAULT_CATEGORIES } from '../domain/categories';
import type { Currency } from '../domain/currencies';
import { getMonthEnd, getMonthStart, type LocalDate, type Month } from '../domain/dates';
import {
  type CashFlowPeriod,
  getCashFlowPeriod,
  type MonthlyCashFlow,
} from '../domain/fiPlanCashFlow';
import type { FiLedger } from '../domain/fiPlanFigures';
import type { MinorUnits } from '../domain/money';
import type { Transaction, TransactionType } from '../domain/records';

/** A transaction that repeats this often in the period, with one note and amount, is routine. */
const ROUTINE_REPEAT_COUNT = 3;

/**
 * The condition that a posting, or a total of postings, joined to its account is a cash flow. A
 * loan counts only by the payments into it, which already cover the interest booked on it. Any
 * other account counts by its income and expenses, so paying off a card adds nothing.
 */
const IS_CASH_FLOW = sql`
  accounts.deleted_at is null
  and category_id <> ${DEFAULT_CATEGORIES.investmentIncome.id}
  and iif(
    accounts.kind = 'loan',
    type = 'transfer' and amount > 0
      and counterpart_account_id not in (select id from accounts where kind = 'loan'),
    type <> 'transfer')`;

const FLOW_COLUMNS = sql`month, type, category_id, currency, amount, is_one_off`;

function buildDateCondition({ firstMonth, lastMonth }: CashFlowPeriod): SQL {
  return sql`date between ${getMonthStart(firstMonth)} and ${getMonthEnd(lastMonth)}`;
}

async function findLedgerStartDate(session: Session): Promise<LocalDate | undefined> {
  const [first] = await session.orm
    .select({ date: transactions.date })
    .from(transactions)
    .where(and(IS_VISIBLE_TRANSACTION, ne(transactions.type, 'transfer')))
    .orderBy(transactions.date)
    .limit(1);
  return first?.date;
}

async function listMonthlyCashFlows(
  session: Session,
  period: CashFlowPeriod,
  loanIds: readonly string[],
): Promise<MonthlyCashFlow[]> {
  const { firstMonth, lastMonth } = period;
  // A monthly total nets a loan payment against money borrowed in that month, so the few payments
  // are read from the postings. SQLite uses the account indexes only for literal loanIds.
  const rows = await session.orm.values<[Month, TransactionType, Currency, MinorUnits]>(sql`
    select
      month,
      iif(category_id = ${DEFAULT_CATEGORIES.refund.id}, 'expense', type) as flow_type,
      currency,
      total(amount)
    from (
      select ${FLOW_COLUMNS} from monthly_totals cross join accounts on accounts.id = account_id
      where month between ${firstMonth} and ${lastMonth} and kind <> 'loan' and ${IS_CASH_FLOW}
      union all
      select ${FLOW_COLUMNS} from postings cross join accounts on accounts.id = account_id
      where account_id in ${loanIds} and ${buildDateCondition(period)} and ${IS_CASH_FLOW})
    where not is_one_off
    group by month, flow_type, currency`);
  return rows.map(([month, type, currency, balanceChange]) => ({
    month,
    type,
    currency,
    amount: type === 'expense' ? -balanceChange : balanceChange,
  }));
}

export async function getFiLedger(session: Session, today: LocalDate): Promise<FiLedger> {
  const period = getCashFlowPeriod((await findLedgerStartDate(session)) ?? today, today);
  const balances = await getAccountBalances(session, today);
  const loanIds = balances.flatMap(({ account }) => (account.kind === 'loan' ? [account.id] : []));
  return {
    plan: await getFiPlan(session),
    period,
    flows: await listMonthlyCashFlows(session, period, loanIds),
    balances,
  };
}

/**
 * Returns the period's largest cash flows that are not routine, whether marked as one-off or not:
 * up to limit for each type and currency.
 */
export function listOneOffCandidates(
  session: Session,
  period: CashFlowPeriod,
  limit: number,
): Promise<Transaction[]> {
  const condition = sql`id in (
    with flows as (
      select transaction_id, type, currency, abs(amount) as amount, is_one_off
      from postings cross join accounts on accounts.id = account_id
      where ${buildDateCondition(period)} and ${IS_CASH_FLOW}
    ), counted_flows as (
      select flows.*,
        count(*) over (partition by flows.amount, normalized_note) as repeat_count
      from flows cross join transactions on transactions.id = transaction_id
    ), ranked_flows as (
      select transaction_id,
        row_number() over (partition by type, currency order by amount desc, transaction_id) as rank
      from counted_flows where repeat_count < ${ROUTINE_REPEAT_COUNT} or is_one_off
    )
    select transaction_id from ranked_flows where rank <= ${limit})`;
  return selectTransactions(session, TRANSACTION_COLUMNS, [condition], Number.MAX_SAFE_INTEGER);
}
