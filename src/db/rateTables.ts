import { desc, lte } from 'drizzle-orm';

import { rateTables } from './schema';
import type { Session, WriteSession } from './session';
import { getMonth } from '../domain/dates';
import type { RateTable } from '../domain/rates';

const RATE_TABLE_COLUMNS = { date: rateTables.date, rates: rateTables.rates };

/** Keeps the latest table of each month. */
export async function saveRateTables(
  session: WriteSession,
  tables: readonly RateTable[],
): Promise<void> {
  for (const { date, rates } of tables) {
    await session.orm
      .insert(rateTables)
      .values({ month: getMonth(date), date, rates })
      .onConflictDoUpdate({
        target: rateTables.month,
        set: { date, rates },
        setWhere: lte(rateTables.date, date),
      });
  }
}

/** Returns the tables in date order, as findRateTable expects. */
export async function listRateTables(session: Session): Promise<RateTable[]> {
  return session.orm.select(RATE_TABLE_COLUMNS).from(rateTables).orderBy(rateTables.month);
}

export async function getLatestRateTable(session: Session): Promise<RateTable | undefined> {
  const [table] = await session.orm
    .select(RATE_TABLE_COLUMNS)
    .from(rateTables)
    .orderBy(desc(rateTables.month))
    .limit(1);
  return table;
}
