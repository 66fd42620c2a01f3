import { and, asc, desc, eq, type SQL } from 'drizzle-orm';

import { createPage, isAfterCursor, type Page, type PageOptions } from './paging';
import { transactions } from './schema';
import { selectTransactions, SUMMARY_COLUMNS, TRANSACTION_COLUMNS } from './selectTransactions';
import type { Session } from './session';
import {
  buildFilterCondition,
  IS_VISIBLE_TRANSACTION,
  type TransactionFilter,
} from './transactionFilter';
import { getMonth, type Month } from '../domain/dates';
import type { Transaction, TransactionSummary } from '../domain/records';

export interface MonthRange {
  firstMonth: Month;
  lastMonth: Month;
}

/** Returns null if the transaction is absent, deleted, or hidden with its deleted account. */
export async function getTransaction(session: Session, id: string): Promise<Transaction | null> {
  const condition = and(eq(transactions.id, id), IS_VISIBLE_TRANSACTION);
  const [transaction] = await selectTransactions(session, TRANSACTION_COLUMNS, [condition], 1);
  return transaction ?? null;
}

function buildPageConditions(
  { accountId, ...otherFields }: TransactionFilter,
  cursor: PageOptions['cursor'],
): (SQL | undefined)[] {
  const condition = and(isAfterCursor(transactions, cursor), buildFilterCondition(otherFields));
  if (!accountId) return [condition];
  // One condition for each side of a transfer lets each page on its own index.
  return [transactions.accountId, transactions.toAccountId].map((column) =>
    and(eq(column, accountId), condition),
  );
}

/** Returns a page of the transactions that match filter, newest first. */
export async function listTransactions(
  session: Session,
  filter: TransactionFilter,
  { limit, cursor }: PageOptions,
): Promise<Page<Transaction>> {
  const conditions = buildPageConditions(filter, cursor);
  const rows = await selectTransactions(session, TRANSACTION_COLUMNS, conditions, limit + 1);
  return createPage(rows, limit);
}

/** Returns the page of listTransactions with only the fields that a list row shows. */
export async function listTransactionSummaries(
  session: Session,
  filter: TransactionFilter,
  { limit, cursor }: PageOptions,
): Promise<Page<TransactionSummary>> {
  const conditions = buildPageConditions(filter, cursor);
  const rows = await selectTransactions(session, SUMMARY_COLUMNS, conditions, limit + 1);
  return createPage(rows, limit);
}

/** Returns the first and last month that have a transaction, upcoming ones included. */
export async function getTransactionMonthRange(session: Session): Promise<MonthRange | null> {
  const selectFirstDate = (order: SQL) =>
    session.orm
      .select({ date: transactions.date })
      .from(transactions)
      .where(IS_VISIBLE_TRANSACTION)
      .orderBy(order)
      .limit(1);
  const [first] = await selectFirstDate(asc(transactions.date));
  const [last] = await selectFirstDate(desc(transactions.date));
  if (!first || !last) return null;
  return { firstMonth: getMonth(first.date), lastMonth: getMonth(last.date) };
}
