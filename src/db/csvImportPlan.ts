import { and, between, eq, inArray, isNull, or } from 'drizzle-orm';

import { hasAccountRecords } from './accountQueries';
import { listCategories } from './categories';
import { planKeptValuations } from './csvImportValuations';
import type { Database } from './database';
import { isAmongIds } from './records';
import { getRecordColumns } from './recordTables';
import { accounts, postings, transactions, valuations } from './schema';
import type { Session } from './session';
import { IS_VISIBLE_TRANSACTION } from './transactionFilter';
import {
  createSubtaskControl,
  forEachChunk,
  forEachInTimeSlices,
  type TaskControl,
} from '../domain/chunks';
import { createPlan } from '../domain/csv/plan/createPlan';
import { matchTransactions } from '../domain/csv/plan/matchTransactions';
import { MAX_TRANSFER_DAY_DISTANCE } from '../domain/csv/plan/transferHints';
import type { ExistingPosting, ImportPlan, PlanContext } from '../domain/csv/plan/types';
import type { Reading } from '../domain/csv/types';
import { type LocalDate, shiftDays } from '../domain/dates';

export interface PlanOptions extends Omit<PlanContext, 'accounts' | 'categories'> {
  today: LocalDate;
}

/** Returns the rows that selectChunk finds for ids, which it receives a chunk at a time. */
async function selectInChunks<Row>(
  database: Database,
  ids: readonly string[],
  control: TaskControl,
  selectChunk: (session: Session, ids: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  await forEachChunk(ids, control, async (chunk) => {
    rows.push(...(await database.read((session) => selectChunk(session, chunk))));
  });
  return rows;
}

async function markStoredValuations(
  database: Database,
  plan: ImportPlan,
  control: TaskControl,
): Promise<void> {
  const ids = plan.valuations.map(({ id }) => id);
  const rows = await selectInChunks(database, ids, control, async ({ orm }, chunk) =>
    orm
      .select({ id: valuations.id })
      .from(valuations)
      .where(and(isAmongIds(valuations.id, chunk), isNull(valuations.deletedAt))),
  );
  const storedIds = new Set(rows.map(({ id }) => id));
  for (const valuation of plan.valuations) valuation.isStored = storedIds.has(valuation.id);
}

/** A transaction is stored when each of its rows is, as a record or as a stored transfer's side. */
async function markStoredTransactions(
  database: Database,
  plan: ImportPlan,
  control: TaskControl,
): Promise<void> {
  const ids = plan.transactions.flatMap(({ sides }) => sides.flatMap(({ rowId }) => rowId ?? []));
  const { id, accountId, toAccountId } = transactions;
  const rows = await selectInChunks(database, ids, control, async ({ orm }, chunk) =>
    orm
      .select({ id, accountId, toAccountId })
      .from(transactions)
      .where(and(isAmongIds(id, chunk), IS_VISIBLE_TRANSACTION)),
  );
  const storedById = new Map(rows.map((row) => [row.id, row]));
  await forEachInTimeSlices(plan.transactions, { signal: control.signal }, (transaction) => {
    const { sides } = transaction;
    const storedAccountIds = sides.flatMap(({ rowId = '' }) => {
      const stored = storedById.get(rowId);
      return stored ? [stored.accountId, stored.toAccountId] : [];
    });
    for (const side of sides) side.isStored = storedById.has(side.rowId ?? '');
    transaction.isStored = sides.every(
      (side) => !side.rowId || side.isStored || storedAccountIds.includes(side.accountId),
    );
  });
}

/** Returns the postings that a transaction of plan which is not stored could match or pair with. */
async function listNearbyPostings(session: Session, plan: ImportPlan): Promise<ExistingPosting[]> {
  const sides = plan.transactions.flatMap(({ isStored, sides }) => (isStored ? [] : sides));
  const dates = [...new Set(sides.map(({ date }) => date))].sort();
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (!firstDate || !lastDate) return [];
  const accountIds = plan.assignments.map(({ account }) => account.id);
  const { transactionId, accountId, counterpartAccountId, categoryId, date, amount, source } =
    postings;
  return session.orm
    .select({
      transactionId,
      accountId,
      counterpartAccountId,
      categoryId,
      date,
      amount,
      source,
      currency: accounts.currency,
      note: transactions.note,
    })
    .from(postings)
    .innerJoin(transactions, eq(transactions.id, transactionId))
    .innerJoin(accounts, eq(accounts.id, accountId))
    .where(
      and(
        isNull(accounts.deletedAt),
        or(inArray(accountId, accountIds), eq(source, 'import')),
        between(
          date,
          shiftDays(firstDate, -MAX_TRANSFER_DAY_DISTANCE),
          shiftDays(lastDate, MAX_TRANSFER_DAY_DISTANCE),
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
  await markStoredTransactions(database, plan, lookupControl);
  await markStoredValuations(database, plan, lookupControl);
  plan.keptValuations = await database.read((session) =>
    planKeptValuations(session, plan, options.today),
  );
  await database.read((session) => keepExistingOpeningBalances(session, plan));
  const nearbyPostings = await database.read((session) => listNearbyPostings(session, plan));
  await matchTransactions(plan.transactions, nearbyPostings, options.categorizeNote, {
    signal: control.signal,
  });
  return plan;
}
