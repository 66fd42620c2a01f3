import { dismissBackupReminder, isBackupReminderDue, recordBackupDate } from './backupReminder';
import { addAccount, addTransaction } from '../../tests/support/factories';
import { createTestDatabase, TEST_TODAY } from '../../tests/support/testDatabase';

async function createLedgerSince(date) {
  const database = await createTestDatabase();
  await addTransaction(database, { accountId: (await addAccount(database)).id, date });
  return database;
}

const readIsDue = (database) =>
  database.read((session) => isBackupReminderDue(session, TEST_TODAY));

test.each([
  ['2026-05-16', false],
  ['2026-05-15', true],
])('with a first transaction on %s, due is %s', async (date, isDue) => {
  expect(await readIsDue(await createLedgerSince(date))).toBe(isDue);
});

test.each([
  ['backup', recordBackupDate, '2026-05-16', false],
  ['backup', recordBackupDate, '2026-05-15', true],
  ['dismissal', dismissBackupReminder, '2026-05-16', false],
  ['dismissal', dismissBackupReminder, '2026-05-15', true],
])('a %s silences the reminder for one month (case %#)', async (_, recordDate, date, isDue) => {
  const database = await createLedgerSince('2026-01-01');

  await database.write((session) => recordDate(session, date));

  expect(await readIsDue(database)).toBe(isDue);
});
