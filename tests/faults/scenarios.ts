import { loadCloudCopy, storeCloudRecords } from './ledgerDirectory';
import { listAccounts } from '../../src/db/accountQueries';
import { saveDrafts } from '../../src/db/drafts';
import { toSyncRecord } from '../../src/db/records';
import { writeRecords } from '../../src/db/recordWrites';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { shiftDays } from '../../src/domain/dates';
import { pullChanges } from '../../src/sync/pull';
import { pushChanges } from '../../src/sync/push';
import { createSyncDatabase } from '../../src/sync/syncContext';
import { createBackupText, restoreBackupText } from '../support/backup';
import { importCsv } from '../support/csvImport';
import { addAccount, buildAccount, buildTransaction } from '../support/factories';
import { createTestDatabase, TEST_TODAY } from '../support/testDatabase';

/** Above the 1,000 records of one statement, so that an import or a restore takes several. */
const BULK_RECORD_COUNT = 1100;
const LEDGER_RECORD_COUNT = 300;
const SYNC_BATCH_SIZE = 100;

const fixedBatchSize = { get: () => SYNC_BATCH_SIZE, halve() {}, recordSuccess() {} };

function buildTransactionRecords(accountId, count) {
  return Array.from({ length: count }, (_, index) => {
    const date = shiftDays(TEST_TODAY, -index);
    return toSyncRecord('transaction', buildTransaction({ accountId, date, amount: index + 1 }));
  });
}

async function fillLedger(database, transactionCount = LEDGER_RECORD_COUNT) {
  const { id } = await addAccount(database);
  const records = buildTransactionRecords(id, transactionCount);
  await database.write((session) => writeRecords(session, records));
}

async function saveThreeDrafts(database) {
  const [account] = await database.read(listAccounts);
  const draft = {
    type: 'expense',
    amount: 1500,
    currency: 'USD',
    statedCurrency: 'USD',
    account,
    categoryId: DEFAULT_CATEGORIES.food.id,
    date: TEST_TODAY,
    note: 'Lunch',
  };
  const drafts = [draft, { ...draft, frequency: 'weekly', date: '2026-05-01' }, draft];
  await database.write((session) =>
    saveDrafts(session, { drafts, phrase: 'Lunch 15', source: 'assistantText' }),
  );
}

function buildStatement() {
  const lines = Array.from(
    { length: BULK_RECORD_COUNT },
    (_, index) => `${shiftDays(TEST_TODAY, -index)},Shop ${index},-${index + 1}.25`,
  );
  return ['Date,Description,Amount', ...lines].join('\n');
}

async function createOtherLedgerBackup() {
  const database = await createTestDatabase();
  await fillLedger(database, BULK_RECORD_COUNT);
  return createBackupText(database);
}

function createSyncContext(database, directory) {
  const api = {
    pushRecords: async (_token, records) => storeCloudRecords(directory, records),
    pullRecords: async (_token, since, limit) => loadCloudCopy(directory).getPage(since, limit),
  };
  const syncDatabase = createSyncDatabase(database, new AbortController().signal);
  return { api, token: '', database: syncDatabase, reportProgress() {} };
}

/**
 * prepare builds the state before the operation, and may return the operation's input. With no
 * prepare, the file does not exist, and opening it is the operation.
 */
export const SCENARIOS = {
  migration: { run: async () => {} },
  save: { prepare: (database) => fillLedger(database), run: saveThreeDrafts },
  import: {
    prepare: (database) => fillLedger(database).then(buildStatement),
    run: (database, { input }) => importCsv(database, input),
  },
  restore: {
    prepare: (database) => fillLedger(database).then(createOtherLedgerBackup),
    run: (database, { input }) => restoreBackupText(database, input),
  },
  push: {
    async prepare(database, directory) {
      await fillLedger(database);
      storeCloudRecords(directory, []);
    },
    run: (database, { directory }) =>
      pushChanges(createSyncContext(database, directory), fixedBatchSize),
  },
  pull: {
    async prepare(_database, directory) {
      const account = buildAccount();
      const records = buildTransactionRecords(account.id, LEDGER_RECORD_COUNT);
      storeCloudRecords(directory, [toSyncRecord('account', account), ...records]);
    },
    run: (database, { directory }) =>
      pullChanges(createSyncContext(database, directory), fixedBatchSize),
  },
};
