import { and, between, eq, inArray, isNull } from 'drizzle-orm';

import { hasAccountRecords } from './accountQueries';
import { listCategories } from './categories';
import type { Database } from './database';
import { isAmongIds } from './records';
import { getRecordColumns } from './recordTables';
import { accounts, postings, transactions, valuations } from './schema';
import type { Session } from './session';
import { IS_VISIBLE_TRANSACTION } from './transactionFilter';
import { createSubtaskControl, forEachChunk, type TaskControl } from '../domain/chunks';
import { createPlan } from '../domain/csv/plan/createPlan';
import { matchTransactions, MAX_MATCH_DAY_DISTANCE } from '../domain/csv/plan/matchTransactions';
import type {
  ExistingPosting,
  ImportPlan,
  PlanContext,
  PlannedRecord,
} from '../domain/csv/plan/types';
import type { Reading } from '../domain/csv/types';
import { shiftDays } from '../domain/dates';

export type PlanOptions = Omit<PlanContext, 'accounts' | 'categories'>;

async function markStoredRecords(
  database: Database,
  table: typeof transactions | typeof valuations,
  records: readonly PlannedRecord[],
  control: TaskControl,
): Promise<void> {
  const isVisible = table === transactions ? IS_VISIBLE_TRANSACTION : isNull(table.deletedAt);
  await forEachChunk(records, control, async (chunk) => {
    const isStored = and(
      isAmongIds(
        table.id,
        chunk.map(({ id }) => id),
      ),
      isVisible,
    );
    const rows = await database.read(async ({ orm }) =>
      orm.select({ id: table.id }).from(table).where(isStored),
    );
    const storedIds = new Set(rows.map(({ id }) => id));
    for (const record of chunk) record.isStored = storedIds.has(record.id);
  });
}

/** Returns the postings that a transaction of plan which is not stored could match. */
async function listNearbyPostings(session: Session, plan: ImportPlan): Promise<ExistingPosting[]> {
  const dates = [
    ...new Set(plan.transactions.filter(({ isStored }) => !isStored).map(({ date }) => date)),
  ].sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  const accountIds = plan.assignments.flatMap(({ account }) => account.existing?.id ?? []);
  if (!firstDate || !lastDate || accountIds.length === 0) return [];
  const { transactionId, accountId, counterpartAccountId, date, amount, source } = postings;
  return session.orm
    .select({
      transactionId,
      accountId,
      counterpartAccountId,
      date,
      amount,
      source,
      note: transactions.note,
    })
    .from(postings)
    .innerJoin(transactions, eq(transactions.id, transactionId))
    .where(
      and(
        inArray(accountId, accountIds),
        between(
          date,
          shiftDays(firstDate, -MAX_MATCH_DAY_DISTANCE),
          shiftDays(lastDate, MAX_MATCH_DAY_DISTANCE),
        ),
      ),
    );
}

/** A file's opening balance never replaces one that the user's own records rest on. */
async function keepExistingOpeningBalances(session: Session, plan: ImportPlan): Promise<void> {
  for (const accountId of [...plan.openingBalances.keys()]) {
    const existing = plan.accountById.get(accountId)?.existing;
    if (
      existing &&
      (existing.openingBalance !== 0 || (await hasAccountRecords(session, accountId)))
    ) {
      plan.openingBalances.delete(accountId);
    }
  }
}

/** Plans the import of reading, and marks what the ledger has already. It writes nothing. */
export async function planImport(
  database: Database,
  reading: Pick<Reading, 'rows' | 'errors'>,
  options: PlanOptions,
  control: TaskControl = {},
): Promise<ImportPlan> {
  const ledger = await database.read(async (session) => ({
    accounts: await session.orm
      .select(getRecordColumns(accounts))
      .from(accounts)
      .orderBy(accounts.sortOrder),
    categories: await listCategories(session),
  }));
  const plan = await createPlan(
    reading,
    { ...options, ...ledger },
    createSubtaskControl(control, 0, 0.85),
  );
  const lookupControl = createSubtaskControl(control, 0.85, 1);
  await markStoredRecords(database, transactions, plan.transactions, lookupControl);
  await markStoredRecords(database, valuations, plan.valuations, lookupControl);
  await database.read((session) => keepExistingOpeningBalances(session, plan));
  const nearbyPostings = await database.read((session) => listNearbyPostings(session, plan));
  await matchTransactions(plan.transactions, nearbyPostings, { signal: control.signal });
  return plan;
}
