import { getAccountFirstDates, listAccountActivities } from './accountActivity';
import { listAccounts } from './accountQueries';
import { listRateTables } from './rateTables';
import type { Session } from './session';
import { calculateAccountPoints, type HistoryPoint } from '../domain/accountHistory';
import type { Currency } from '../domain/currencies';
import type { LocalDate } from '../domain/dates';
import { getHistorySpan, type HistoryRange, listPeriodEnds } from '../domain/historySpan';
import {
  calculateNetWorthHistory,
  isConvertible,
  type NetWorthHistory,
} from '../domain/netWorthHistory';

/** Covers the accounts that the live net worth covers: those with a rate in the latest table. */
export async function getNetWorthHistory(
  session: Session,
  range: HistoryRange,
  today: LocalDate,
  baseCurrency: Currency,
): Promise<NetWorthHistory> {
  const accounts = await listAccounts(session);
  const hasForeignAccount = accounts.some(({ currency }) => currency !== baseCurrency);
  const rateTables = hasForeignAccount ? await listRateTables(session) : [];
  const firstDates = await getAccountFirstDates(session, today);
  for (const { id, currency } of accounts) {
    if (!isConvertible(currency, baseCurrency, rateTables.at(-1))) firstDates.delete(id);
  }

  const span = getHistorySpan(range, [...firstDates.values()].sort()[0] ?? today, today);
  const activities = await listAccountActivities(session, firstDates, span);
  return calculateNetWorthHistory(activities, span, baseCurrency, rateTables);
}

/** Returns signed balances in the account's currency; none for a deleted account. */
export async function getAccountHistory(
  session: Session,
  accountId: string,
  range: HistoryRange,
  today: LocalDate,
): Promise<HistoryPoint[]> {
  const firstDate = (await getAccountFirstDates(session, today)).get(accountId) ?? today;
  const span = getHistorySpan(range, firstDate, today);
  const [activity] = await listAccountActivities(session, new Map([[accountId, firstDate]]), span);
  return activity ? calculateAccountPoints(activity, span.startDate, listPeriodEnds(span)) : [];
}
