import { and, eq, isNull } from 'drizzle-orm';

import { isUndeletedAccount } from './accountQueries';
import { getNextCreatedAt } from './creationTime';
import { createPage, isAfterCursor, orderNewestFirst, type Page, type PageOptions } from './paging';
import { deleteRecord, mergeChanges, requireRecord, restoreRecord, saveRecord } from './records';
import { getRecordColumns } from './recordTables';
import { valuations } from './schema';
import type { Session, WriteSession } from './session';
import { getMaxBalance } from '../domain/money';
import type { Valuation, ValuationData } from '../domain/records';
import { ValidationError } from '../domain/validationError';

export type ValuationInput = Omit<ValuationData, 'createdAt'>;
export type ValuationChanges = Partial<Pick<ValuationData, 'value' | 'date'>>;

export interface ValuationFilter {
  /** Omitted, the list covers every account. */
  accountId?: string;
}

async function saveValuation(
  session: WriteSession,
  id: string,
  data: ValuationData,
): Promise<Valuation> {
  const { currency } = await requireRecord(session, 'account', data.accountId, 'accountId');
  if (Math.abs(data.value) > getMaxBalance(currency))
    throw new ValidationError('tooLarge', 'value');
  return saveRecord(session, 'valuation', id, data);
}

export async function createValuation(
  session: WriteSession,
  input: ValuationInput,
): Promise<Valuation> {
  const createdAt = await getNextCreatedAt(session, input.date);
  return saveValuation(session, session.createId(), { ...input, createdAt });
}

export async function updateValuation(
  session: WriteSession,
  id: string,
  { value, date }: ValuationChanges,
): Promise<Valuation> {
  const valuation = await requireRecord(session, 'valuation', id);
  return saveValuation(session, id, mergeChanges(valuation, { value, date }));
}

export function deleteValuation(session: WriteSession, id: string): Promise<void> {
  return deleteRecord(session, 'valuation', id);
}

export function restoreValuation(session: WriteSession, id: string): Promise<void> {
  return restoreRecord(session, 'valuation', id);
}

/** Returns a page of valuations, newest first. */
export async function listValuations(
  session: Session,
  { accountId }: ValuationFilter,
  { limit, cursor }: PageOptions,
): Promise<Page<Valuation>> {
  const rows = await session.orm
    .select(getRecordColumns(valuations))
    .from(valuations)
    .where(
      and(
        isNull(valuations.deletedAt),
        isUndeletedAccount(valuations.accountId),
        accountId ? eq(valuations.accountId, accountId) : undefined,
        isAfterCursor(valuations, cursor),
      ),
    )
    .orderBy(...orderNewestFirst(valuations))
    .limit(limit + 1);
  return createPage(rows, limit);
}
