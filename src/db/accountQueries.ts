import { and, type Column, eq, getTableName, isNull, or, type SQL, sql } from 'drizzle-orm';

import { selectRecords } from './records';
import { monthlyAccountTotals, recurringRules, valuations } from './schema';
import type { Session } from './session';
import type { Account } from '../domain/records';

export const ACCOUNT_ORDER = sql`accounts.sort_order, accounts.created_at, accounts.id`;

/** The condition that accountId names an account that is present and not deleted. */
export function isUndeletedAccount(accountId: Column): SQL {
  // The unary plus keeps SQLite from choosing an account index over the one that gives the order.
  const column = `${getTableName(accountId.table)}.${accountId.name}`;
  return sql.raw(`+${column} in (select id from accounts where deleted_at is null)`);
}

/** Returns active and archived accounts, in display order. */
export function listAccounts(session: Session): Promise<Account[]> {
  const clauses = sql`where deleted_at is null order by ${ACCOUNT_ORDER}`;
  return selectRecords(session, 'account', clauses);
}

/** Counts the account's transactions, transfers in either direction included. */
export async function countAccountTransactions(session: Session, id: string): Promise<number> {
  const [row] = await session.orm
    .select({ count: sql<number>`total(${monthlyAccountTotals.transactionCount})` })
    .from(monthlyAccountTotals)
    .where(eq(monthlyAccountTotals.accountId, id));
  return row?.count ?? 0;
}

/** Returns whether a transaction, valuation or recurring rule holds an amount for the account. */
export async function hasAccountRecords(session: Session, id: string): Promise<boolean> {
  const transactionCount = await countAccountTransactions(session, id);
  const valuationCount = await session.orm.$count(
    valuations,
    and(eq(valuations.accountId, id), isNull(valuations.deletedAt)),
  );
  const ruleCount = await session.orm.$count(
    recurringRules,
    and(
      or(eq(recurringRules.accountId, id), eq(recurringRules.toAccountId, id)),
      isNull(recurringRules.deletedAt),
    ),
  );
  return transactionCount + valuationCount + ruleCount > 0;
}
