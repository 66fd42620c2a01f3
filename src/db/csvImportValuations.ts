import { and, eq, gt, isNull, lte } from 'drizzle-orm';

import { getAccountBalances } from './balances';
import { valuations } from './schema';
import type { Session } from './session';
import { deriveId } from '../domain/csv/plan/deriveId';
import type { ImportPlan, PlannedValuation } from '../domain/csv/plan/types';
import { type LocalDate, toLocalDate } from '../domain/dates';

/**
 * Returns a valuation on the day of creation for each existing account whose balance would
 * otherwise be replaced by an imported valuation from before that day.
 */
export async function planKeptValuations(
  session: Session,
  plan: ImportPlan,
  today: LocalDate,
): Promise<PlannedValuation[]> {
  const latestByAccountId = new Map<string, PlannedValuation>();
  for (const valuation of plan.valuations) {
    const { accountId, date, isStored } = valuation;
    if (!isStored && date <= today && date > (latestByAccountId.get(accountId)?.date ?? ''))
      latestByAccountId.set(accountId, valuation);
  }

  const keptValuations: PlannedValuation[] = [];
  for (const [accountId, latest] of latestByAccountId) {
    const existing = plan.accountById.get(accountId)?.existing;
    if (!existing) continue;
    const date = toLocalDate(new Date(existing.createdAt));
    if (latest.date >= date) continue;
    const laterValuationCount = await session.orm.$count(
      valuations,
      and(
        eq(valuations.accountId, accountId),
        gt(valuations.date, latest.date),
        lte(valuations.date, today),
        isNull(valuations.deletedAt),
      ),
    );
    if (laterValuationCount > 0) continue;
    const balances = await getAccountBalances(session, date);
    const value = balances.find(({ account }) => account.id === accountId)?.balance;
    if (value !== undefined)
      keptValuations.push({ ...latest, id: deriveId('keptValuation', accountId), date, value });
  }
  return keptValuations;
}
