import { and, isNotNull, isNull, ne } from 'drizzle-orm';

import { getAccountFirstDates } from './accountActivity';
import { isUndeletedAccount, listAccounts } from './accountQueries';
import { getFiPlan } from './fiPlan';
import { defineMetadataEntry } from './metadata';
import { getPreferences } from './preferences';
import { rateTables, transactions } from './schema';
import type { Session } from './session';
import { FIRST_RATE_MONTH } from '../constants/limits';
import { addToMonth, getMonth, type LocalDate, type Month } from '../domain/dates';
import { OVERRIDE_FIELDS } from '../domain/fiPlanFigures';

/** The local dates of the last successful requests. */
export const ratesFetchDate = defineMetadataEntry<LocalDate>('ratesFetchDate');
export const rateHistoryFetchDate = defineMetadataEntry<LocalDate>('rateHistoryFetchDate');

export interface RateStatus {
  hasSecondCurrency: boolean;
  fetchDate: LocalDate | null;
  tableCount: number;
}

/** Returns whether an account, a plan's override or an original amount is outside the base currency. */
async function hasSecondCurrency(session: Session): Promise<boolean> {
  const { baseCurrency } = await getPreferences(session);
  const plan = await getFiPlan(session);
  const hasOverride = Object.values(OVERRIDE_FIELDS).some((field) => plan[field] !== null);
  const records = [...(await listAccounts(session)), ...(hasOverride ? [plan] : [])];
  if (records.some(({ currency }) => currency !== baseCurrency)) return true;
  const convertedTransactions = await session.orm
    .select({ id: transactions.id })
    .from(transactions)
    .where(
      and(
        isNotNull(transactions.originalCurrency),
        ne(transactions.originalCurrency, baseCurrency),
        isNull(transactions.deletedAt),
        isUndeletedAccount(transactions.accountId),
      ),
    )
    .limit(1);
  return convertedTransactions.length > 0;
}

export async function getRateStatus(session: Session): Promise<RateStatus> {
  return {
    hasSecondCurrency: await hasSecondCurrency(session),
    fetchDate: await ratesFetchDate.get(session),
    tableCount: await session.orm.$count(rateTables),
  };
}

/** Returns the first complete month that has a foreign-currency account and no rate table. */
export async function findMissingRateMonth(
  session: Session,
  today: LocalDate,
): Promise<Month | null> {
  const { baseCurrency } = await getPreferences(session);
  const firstDates = await getAccountFirstDates(session, today);
  const [firstDate = today] = (await listAccounts(session))
    .filter(({ currency }) => currency !== baseCurrency)
    .map(({ id }) => firstDates.get(id) ?? today)
    .sort();
  const rows = await session.orm.select({ month: rateTables.month }).from(rateTables);
  const storedMonths = new Set(rows.map(({ month }) => month));

  let month = getMonth(firstDate) > FIRST_RATE_MONTH ? getMonth(firstDate) : FIRST_RATE_MONTH;
  while (storedMonths.has(month)) month = addToMonth(month, 1);
  return month < getMonth(today) ? month : null;
}
