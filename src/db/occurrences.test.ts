import { listRecords, toSyncRecord } from './records';
import { RECORD_TYPES } from './recordTables';
import { applyRemoteRecords } from './recordWrites';
import { pauseRecurringRule, setRecurringRuleEnd, updateRecurringRule } from './recurringRules';
import { deleteTransaction, updateTransaction } from './transactions';
import {
  createClockedDatabase,
  createLedgerWithRule,
  readTransactionsOldestFirst,
} from '../../tests/support/recurrence';
import { getOccurrenceId } from '../domain/recurrence';

/** Applies the sync rules: the server keeps a strictly newer record, and a pull wins ties. */
async function syncPhone(serverRecords, { database }) {
  for (const recordType of RECORD_TYPES) {
    const rows = await database.read((session) => listRecords(session, recordType, { limit: 100 }));
    for (const row of rows) {
      const isNewer = row.updatedAt > (serverRecords.get(row.id)?.updatedAt ?? '');
      if (isNewer) serverRecords.set(row.id, toSyncRecord(recordType, row));
    }
  }
  await database.write((session) => applyRemoteRecords(session, [...serverRecords.values()]));
}

/** Two phones that share a monthly rule from June 1, in sync on June 15. */
async function createPhones() {
  const serverRecords = new Map();
  const first = await createLedgerWithRule({ startDate: '2026-06-01' });
  const second = await createClockedDatabase();
  await syncPhone(serverRecords, first);
  await syncPhone(serverRecords, second);

  /** Syncs both phones on July 5, the second one first, and returns the occurrences on each. */
  async function syncAndRead() {
    for (const phone of [second, first, second, first, second]) {
      await phone.launchOnDate('2026-07-05');
      await syncPhone(serverRecords, phone);
    }
    const ledgers = await Promise.all(
      [first, second].map(({ database }) => readTransactionsOldestFirst(database)),
    );
    return ledgers.map((ledger) => ledger.map(({ date, amount }) => `${date} ${amount}`));
  }
  const ruleId = first.rule.id;
  return { first, second, ruleId, julyId: getOccurrenceId(ruleId, '2026-07-01'), syncAndRead };
}

const JUNE = '2026-06-01 150000';
const onBothPhones = (...occurrences) => [occurrences, occurrences];

test('two phones create one occurrence for a date', async () => {
  const { syncAndRead } = await createPhones();

  expect(await syncAndRead()).toEqual(onBothPhones(JUNE, '2026-07-01 150000'));
});

test('a late phone does not revive a deleted occurrence', async () => {
  const { first, julyId, syncAndRead } = await createPhones();
  await first.launchOnDate('2026-07-01');

  await first.database.write((session) => deleteTransaction(session, julyId));

  expect(await syncAndRead()).toEqual(onBothPhones(JUNE));
});

test('a late phone does not overwrite an edited occurrence', async () => {
  const { first, julyId, syncAndRead } = await createPhones();
  await first.launchOnDate('2026-07-01');

  await first.database.write((session) => updateTransaction(session, julyId, { amount: 99 }));

  expect(await syncAndRead()).toEqual(onBothPhones(JUNE, '2026-07-01 99'));
});

test("a late phone's occurrence past the end is removed", async () => {
  const { first, ruleId, syncAndRead } = await createPhones();
  await first.launchOnDate('2026-06-20');

  await first.database.write((session) => setRecurringRuleEnd(session, ruleId, '2026-06-20'));

  expect(await syncAndRead()).toEqual(onBothPhones(JUNE));
});

test("a late phone's occurrence during a pause is removed", async () => {
  const { first, ruleId, syncAndRead } = await createPhones();
  await first.launchOnDate('2026-06-20');

  await first.database.write((session) => pauseRecurringRule(session, ruleId));

  expect(await syncAndRead()).toEqual(onBothPhones(JUNE));
});

test("a late phone's occurrence takes the rule's new amount", async () => {
  const { first, ruleId, syncAndRead } = await createPhones();
  await first.launchOnDate('2026-06-20');

  await first.database.write((session) => updateRecurringRule(session, ruleId, { amount: 7 }));

  expect(await syncAndRead()).toEqual(onBothPhones(JUNE, '2026-07-01 7'));
});

test('a later cleanup loses to an earlier edit on another phone', async () => {
  const { first, second, ruleId, julyId, syncAndRead } = await createPhones();
  await second.launchOnDate('2026-07-01');
  await second.database.write((session) => updateTransaction(session, julyId, { amount: 99 }));
  await first.launchOnDate('2026-07-04');

  await first.database.write((session) => setRecurringRuleEnd(session, ruleId, '2026-06-20'));

  expect(await syncAndRead()).toEqual(onBothPhones(JUNE, '2026-07-01 99'));
});
