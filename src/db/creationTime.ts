import { sql } from 'drizzle-orm';

import type { WriteSession } from './session';
import type { LocalDate, Timestamp } from '../domain/dates';

/**
 * Returns a createdAt that is later than that of every transaction and valuation dated date. Their
 * order decides a balance, so it must hold when this clock went back or another phone's is ahead.
 */
export async function getNextCreatedAt(session: WriteSession, date: LocalDate): Promise<Timestamp> {
  const now = session.createTimestamp();
  const [row] = await session.orm.values<[Timestamp | null]>(sql`
    select max(created_at) from (
      select max(created_at) as created_at from transactions
      where date = ${date} and deleted_at is null
      union all
      select max(created_at) from valuations where date = ${date} and deleted_at is null)`);
  const latest = row?.[0];
  return latest && latest >= now ? new Date(Date.parse(latest) + 1).toISOString() : now;
}
