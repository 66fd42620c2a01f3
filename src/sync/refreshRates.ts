import type { Database } from '../db/database';
import { findMissingRateMonth, rateHistoryFetchDate, ratesFetchDate } from '../db/rateStatus';
import { saveRateTables } from '../db/rateTables';
import { getYear, type LocalDate } from '../domain/dates';
import type { Api } from '../services/api/types';

async function refreshLatestRates(database: Database, api: Api, today: LocalDate): Promise<void> {
  if ((await database.read(ratesFetchDate.get)) === today) return;
  const table = await api.getRates();
  await database.write(async (session) => {
    await saveRateTables(session, [table]);
    await ratesFetchDate.set(session, today);
  });
}

async function refreshRateHistory(database: Database, api: Api, today: LocalDate): Promise<void> {
  if ((await database.read(rateHistoryFetchDate.get)) === today) return;
  const missingMonth = await database.read((session) => findMissingRateMonth(session, today));
  if (missingMonth === null) return;
  const tables = await api.getRateHistory(getYear(missingMonth));
  await database.write(async (session) => {
    await saveRateTables(session, tables);
    await rateHistoryFetchDate.set(session, today);
  });
}

/**
 * Fetches the latest table, then any missing months. Each request is skipped once it has succeeded
 * today. Rejects with the first failure, and keeps what arrived before it.
 */
export async function refreshRates(database: Database, api: Api, today: LocalDate): Promise<void> {
  await refreshLatestRates(database, api, today);
  await refreshRateHistory(database, api, today);
}
