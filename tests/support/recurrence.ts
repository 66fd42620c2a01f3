import { addAccount, readTransactions } from './factories';
import { createTestDatabase, TEST_TODAY } from './testDatabase';
import type { Database } from '../../src/db/database';
import { catchUpOccurrences } from '../../src/db/occurrences';
import { createRecurringRule, type RecurringRuleInput } from '../../src/db/recurringRules';
import { toDate } from '../../src/domain/dates';

/** Adds rent of 1,500 on the first of each month from April 2026. */
export function addRecurringRule(
  database: Database,
  input: Partial<RecurringRuleInput> & { accountId: string },
) {
  const rent = { type: 'expense', amount: 150_000, note: 'Rent', frequency: 'monthly' } as const;
  return database.write((session) =>
    createRecurringRule(session, { ...rent, startDate: '2026-04-01', ...input }),
  );
}

export async function readTransactionsOldestFirst(database: Database) {
  return (await readTransactions(database)).reverse();
}

export async function readTransactionDates(database: Database) {
  return (await readTransactionsOldestFirst(database)).map(({ date }) => date);
}

/** A database whose clock launchOnDate moves, as a launch of the app on that date would. */
export async function createClockedDatabase() {
  let now = toDate(TEST_TODAY);
  const database = await createTestDatabase({ getNow: () => now });
  async function launchOnDate(date: string) {
    now = toDate(date);
    await catchUpOccurrences(database, date);
  }
  return { database, launchOnDate };
}

export async function createLedgerWithRule(input: Partial<RecurringRuleInput> = {}) {
  const { database, launchOnDate } = await createClockedDatabase();
  const account = await addAccount(database);
  const rule = await addRecurringRule(database, { accountId: account.id, ...input });
  return { database, launchOnDate, account, rule };
}
