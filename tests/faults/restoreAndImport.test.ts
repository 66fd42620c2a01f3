import { createFakeServer } from '../../dev/fakes/server';
import { exportCsv } from '../../src/db/csvExport';
import { undoImport } from '../../src/db/csvImport';
import { catchUpOccurrences } from '../../src/db/occurrences';
import { deleteTransaction, updateTransaction } from '../../src/db/transactions';
import { getOccurrenceId } from '../../src/domain/recurrence';
import { createBackupText, restoreBackupText } from '../support/backup';
import { getTestCategoryName, importCsv } from '../support/csvImport';
import { addAccount, addTransaction, readBalance } from '../support/factories';
import { createLedgerWithRule, readTransactionsOldestFirst } from '../support/recurrence';
import {
  addNotes,
  launchPhone,
  launchSignedInPhone,
  signIn,
  waitForSync,
} from '../support/syncPhone';
import { createTestDatabase, TEST_TODAY } from '../support/testDatabase';

const readNotes = async (database) =>
  (await readTransactionsOldestFirst(database)).map(({ note }) => note);

async function exportCsvText(database) {
  const chunks = [];
  await database.read((session) =>
    exportCsv(session, getTestCategoryName, (text) => chunks.push(text)),
  );
  return chunks.join('');
}

describe('an old backup and a newer cloud copy', () => {
  let server;
  let oldPhone;
  let backupText;

  beforeEach(async () => {
    // A backup and a restore yield to the interface with a timer.
    jest.useFakeTimers({ advanceTimers: true });
    server = createFakeServer();
    oldPhone = await launchSignedInPhone(server);
    const [lunch, taxi] = await addNotes(oldPhone, 'Lunch', 'Taxi');
    backupText = await createBackupText(oldPhone.database);
    await waitForSync();
    await oldPhone.database.write(async (session) => {
      await updateTransaction(session, lunch.id, { note: 'Dinner' });
      await deleteTransaction(session, taxi.id);
    });
    await waitForSync();
  });
  afterEach(() => jest.useRealTimers());

  test("a guest's restore followed by a sign-in reverts no later change", async () => {
    const newPhone = await launchPhone(server);
    await restoreBackupText(newPhone.database, backupText);

    await signIn(newPhone);

    expect(await readNotes(oldPhone.database)).toEqual(['Dinner']);
  });

  test('a signed-in restore reverts the other phones', async () => {
    const newPhone = await launchSignedInPhone(server);

    await restoreBackupText(newPhone.database, backupText);
    await waitForSync();

    expect(await readNotes(oldPhone.database)).toEqual(['Lunch', 'Taxi']);
  });
});

test.each([
  ['edited', (session, id) => updateTransaction(session, id, { note: 'Edited' })],
  ['deleted', deleteTransaction],
])(
  'a restore resets an occurrence that came due and was %s after the backup',
  async (_, change) => {
    const { database, launchOnDate, rule } = await createLedgerWithRule({
      startDate: '2026-07-01',
    });
    const backupText = await createBackupText(database);
    await launchOnDate('2026-07-02');
    await database.write((session) => change(session, getOccurrenceId(rule.id, '2026-07-01')));

    await restoreBackupText(database, backupText);

    expect(await readNotes(database)).toEqual(['Rent']);
  },
);

test('undoing an import that preceded a restore deletes no restored record', async () => {
  const database = await createTestDatabase();
  const { id } = await addTransaction(database, {
    accountId: (await addAccount(database)).id,
    note: 'Lunch',
  });
  const [backupText, csvText] = [await createBackupText(database), await exportCsvText(database)];
  await database.write((session) => deleteTransaction(session, id));
  await importCsv(database, csvText);
  await restoreBackupText(database, backupText);

  await database.write(undoImport);

  expect(await readNotes(database)).toEqual(['Lunch']);
});

test('an occurrence that an import brought back is no longer due', async () => {
  const { database, rule } = await createLedgerWithRule();
  const csvText = await exportCsvText(database);
  await database.write((session) =>
    deleteTransaction(session, getOccurrenceId(rule.id, '2026-05-01')),
  );
  await importCsv(database, csvText);
  const listener = jest.fn();
  database.subscribe(listener);

  await catchUpOccurrences(database, TEST_TODAY);

  expect(listener).not.toHaveBeenCalled();
});

test('editing the note of an imported transfer with a fee keeps the amount received', async () => {
  const database = await createTestDatabase();
  const lines = [
    'Date,Title,Category,Account,Amount,Currency,Type,Transfer Amount,Transfer Currency,To Account,Receive Amount,Receive Currency,Description,Due Date,ID',
    '2026-03-03T08:00:00,,,Bank,0,USD,TRANSFER,100.00,USD,Cash,97.00,USD,,,i1',
  ];
  await importCsv(database, lines.join('\n'));
  const [{ id, toAccountId }] = await readTransactionsOldestFirst(database);

  await database.write((session) => updateTransaction(session, id, { note: 'Top-up' }));

  expect(await readBalance(database, toAccountId)).toBe(9700);
});
