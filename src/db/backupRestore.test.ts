import fc from 'fast-check';

import { deleteAccount } from './accounts';
import { getAccountBalances } from './balances';
import { getFiPlan, saveFiPlan } from './fiPlan';
import { getPreferences, updatePreferences } from './preferences';
import { listRateTables, saveRateTables } from './rateTables';
import { findRecord, toSyncRecord } from './records';
import { writeRecords } from './recordWrites';
import { setRecurringRuleEnd } from './recurringRules';
import { deleteTransaction, updateTransaction } from './transactions';
import { createBackupText, restoreBackupText } from '../../tests/support/backup';
import {
  addAccount,
  addTransaction,
  buildTransaction,
  readBalance,
} from '../../tests/support/factories';
import {
  createRandomLedger,
  dateArbitrary,
  operationsArbitrary,
} from '../../tests/support/randomLedger';
import {
  createLedgerWithRule,
  readTransactionDates,
  readTransactionsOldestFirst,
} from '../../tests/support/recurrence';
import { createTestDatabase } from '../../tests/support/testDatabase';
import { RECORDS_PER_SECTION } from '../domain/backup/format';
import { TaskCanceledError } from '../domain/chunks';
import { getOccurrenceId } from '../domain/recurrence';

const noteArbitrary = fc
  .array(fc.constantFrom('a', 'ü', ',', '"', "'", '\\', '\n', '\r\n', '\u2028', '🍜', '=', '昼'))
  .map((parts) => parts.join(''));

async function readLedger(database, date) {
  const balances = await database.read((session) => getAccountBalances(session, date));
  return {
    transactions: (await readTransactionsOldestFirst(database)).map((row) => ({
      ...row,
      updatedAt: null,
    })),
    balances: balances.map(({ account, balance }) => [account.id, balance]),
  };
}

async function createSmallLedger() {
  const database = await createTestDatabase();
  const account = await addAccount(database);
  const transaction = await addTransaction(database, { accountId: account.id });
  return { database, account, transaction, backupText: await createBackupText(database) };
}

async function copyThroughBackup(source) {
  const target = await createTestDatabase();
  await restoreBackupText(target, await createBackupText(source));
  return target;
}

describe('a round trip', () => {
  test('reproduces every transaction and balance in an empty app', async () => {
    const property = fc.asyncProperty(
      operationsArbitrary,
      noteArbitrary,
      dateArbitrary,
      async (operations, note, date) => {
        const { database } = await createRandomLedger(operations);
        await addTransaction(database, { accountId: (await addAccount(database)).id, note });

        const target = await copyThroughBackup(database);

        expect(await readLedger(target, date)).toEqual(await readLedger(database, date));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('replaces any other ledger', async () => {
    const property = fc.asyncProperty(
      operationsArbitrary,
      operationsArbitrary,
      dateArbitrary,
      async (sourceOperations, targetOperations, date) => {
        const source = (await createRandomLedger(sourceOperations)).database;
        const target = (await createRandomLedger(targetOperations)).database;

        await restoreBackupText(target, await createBackupText(source));

        expect(await readLedger(target, date)).toEqual(await readLedger(source, date));
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 15 });
  });

  test('keeps every transaction of a ledger longer than one section', async () => {
    const { database, account } = await createSmallLedger();
    const records = Array.from({ length: 2 * RECORDS_PER_SECTION }, () =>
      toSyncRecord('transaction', buildTransaction({ accountId: account.id })),
    );
    await database.write((session) => writeRecords(session, records));

    const target = await copyThroughBackup(database);

    expect(await readTransactionsOldestFirst(target)).toHaveLength(records.length + 1);
  });

  test('keeps the preferences, the plan and the rates', async () => {
    const database = await createTestDatabase();
    const table = { date: '2026-06-01', rates: { EUR: 0.92 } };
    await database.write(async (session) => {
      await updatePreferences(session, { baseCurrency: 'EUR' });
      await saveFiPlan(session, { birthYear: 1990 });
      await saveRateTables(session, [table]);
    });

    const target = await copyThroughBackup(database);

    expect(await target.read(getPreferences)).toMatchObject({ baseCurrency: 'EUR' });
    expect(await target.read(getFiPlan)).toMatchObject({ birthYear: 1990 });
    expect(await target.read(listRateTables)).toEqual([table]);
  });
});

describe('restoring over the same ledger', () => {
  test('undoes a deleted account', async () => {
    const { database, account, backupText } = await createSmallLedger();
    await database.write((session) => deleteAccount(session, account.id));

    await restoreBackupText(database, backupText);

    expect(await readBalance(database, account.id)).toBe(-1500);
  });

  test('gives a reverted record a newer updatedAt, so that other phones follow', async () => {
    const { database, transaction, backupText } = await createSmallLedger();
    const edited = await database.write((session) =>
      updateTransaction(session, transaction.id, { amount: 1 }),
    );

    await restoreBackupText(database, backupText);

    const [restored] = await readTransactionsOldestFirst(database);
    expect(restored.amount).toBe(1500);
    expect(restored.updatedAt > edited.updatedAt).toBe(true);
  });

  test('leaves a deletion to sync for a record that the backup lacks', async () => {
    const { database, account, backupText } = await createSmallLedger();
    const { id } = await addTransaction(database, { accountId: account.id });

    await restoreBackupText(database, backupText);

    const record = await database.read((session) => findRecord(session, 'transaction', id));
    expect(record.deletedAt).toEqual(expect.any(String));
  });

  test('writes no record when nothing differs', async () => {
    const { database, backupText } = await createSmallLedger();
    const onCommit = jest.fn();
    database.subscribe(onCommit);

    await restoreBackupText(database, backupText);

    expect(onCommit.mock.calls).toEqual([[{ hasLocalChanges: false }]]);
  });
});

test('a canceled restore changes nothing', async () => {
  const { backupText } = await createSmallLedger();
  const target = await createTestDatabase();
  const textBefore = await createBackupText(target);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.8 && controller.abort();

  const restoration = restoreBackupText(target, backupText, {
    signal: controller.signal,
    onProgress,
  });

  await expect(restoration).rejects.toThrow(TaskCanceledError);
  expect(await createBackupText(target)).toBe(textBefore);
});

describe('recurring rules', () => {
  test('a deleted occurrence stays deleted in an empty app', async () => {
    const { database, rule } = await createLedgerWithRule();
    await database.write((session) =>
      deleteTransaction(session, getOccurrenceId(rule.id, '2026-05-01')),
    );

    const target = await copyThroughBackup(database);

    expect(await readTransactionDates(target)).toEqual(['2026-04-01', '2026-06-01']);
  });

  test('an occurrence that came due after the backup stays', async () => {
    const { database, launchOnDate } = await createLedgerWithRule({ startDate: '2026-06-01' });
    const backupText = await createBackupText(database);
    await launchOnDate('2026-07-02');

    await restoreBackupText(database, backupText);

    expect(await readTransactionDates(database)).toEqual(['2026-06-01', '2026-07-01']);
  });

  test("a restored occurrence still follows its rule's end", async () => {
    const { database, rule } = await createLedgerWithRule();
    const target = await copyThroughBackup(database);

    await target.write((session) => setRecurringRuleEnd(session, rule.id, '2026-04-20'));

    expect(await readTransactionDates(target)).toEqual(['2026-04-01']);
  });
});
