import { archiveAccount, deleteAccount, restoreAccount, unarchiveAccount } from './accounts';
import {
  deleteRecurringRule,
  listRecurringRules,
  pauseRecurringRule,
  resumeRecurringRule,
  setRecurringRuleEnd,
  updateRecurringRule,
} from './recurringRules';
import { deleteTransaction, updateTransaction } from './transactions';
import { readBalance } from '../../tests/support/factories';
import {
  createLedgerWithRule,
  readTransactionDates,
  readTransactionsOldestFirst,
} from '../../tests/support/recurrence';
import { MAX_CATCH_UP_COUNT } from '../constants/limits';
import { getOccurrenceId } from '../domain/recurrence';

const DATES_TO_JUNE = ['2026-04-01', '2026-05-01', '2026-06-01'];

describe('creating occurrences', () => {
  test('a new rule creates the occurrences due by today', async () => {
    const { database, account } = await createLedgerWithRule();

    expect(await readBalance(database, account.id)).toBe(-450_000);
  });

  test('a later launch creates each missed occurrence', async () => {
    const { database, launchOnDate } = await createLedgerWithRule();

    await launchOnDate('2026-08-01');

    expect(await readTransactionDates(database)).toEqual([
      ...DATES_TO_JUNE,
      '2026-07-01',
      '2026-08-01',
    ]);
  });

  test('a launch with nothing due commits nothing', async () => {
    const { database, launchOnDate } = await createLedgerWithRule();
    const onCommit = jest.fn();
    database.subscribe(onCommit);

    await launchOnDate('2026-06-30');

    expect(onCommit).not.toHaveBeenCalled();
  });

  test('a deleted occurrence is not created again', async () => {
    const { database, launchOnDate, rule } = await createLedgerWithRule();
    await database.write((session) =>
      deleteTransaction(session, getOccurrenceId(rule.id, '2026-05-01')),
    );

    await launchOnDate('2026-06-16');

    expect(await readTransactionDates(database)).toEqual(['2026-04-01', '2026-06-01']);
  });

  test('an occurrence moved to a later scheduled date does not replace that one', async () => {
    const { database, launchOnDate, rule } = await createLedgerWithRule({
      startDate: '2026-06-01',
    });
    const id = getOccurrenceId(rule.id, '2026-06-01');
    await database.write((session) => updateTransaction(session, id, { date: '2026-07-01' }));

    await launchOnDate('2026-07-01');

    expect(await readTransactionDates(database)).toEqual(['2026-07-01', '2026-07-01']);
  });

  test('a rule with more than MAX_CATCH_UP_COUNT due dates is refused', async () => {
    const creation = createLedgerWithRule({ frequency: 'weekly', startDate: '2010-01-01' });

    await expect(creation).rejects.toMatchObject({ code: 'tooSmall', field: 'startDate' });
  });

  test('one launch creates at most MAX_CATCH_UP_COUNT occurrences of a rule', async () => {
    const { database, launchOnDate } = await createLedgerWithRule({
      frequency: 'weekly',
      startDate: '2026-07-01',
    });

    await launchOnDate('2040-01-01');

    expect(await readTransactionsOldestFirst(database)).toHaveLength(MAX_CATCH_UP_COUNT);
  });
});

describe('changing a rule', () => {
  test('an edit changes only later occurrences', async () => {
    const { database, launchOnDate, rule } = await createLedgerWithRule({
      startDate: '2026-06-15',
    });

    await database.write((session) => updateRecurringRule(session, rule.id, { amount: 160_000 }));
    await launchOnDate('2026-07-15');

    expect((await readTransactionsOldestFirst(database)).map(({ amount }) => amount)).toEqual([
      150_000, 160_000,
    ]);
  });

  test('a new startDate in the past is refused', async () => {
    const { database, rule } = await createLedgerWithRule();

    const update = database.write((session) =>
      updateRecurringRule(session, rule.id, { startDate: '2026-06-02' }),
    );

    await expect(update).rejects.toMatchObject({ code: 'tooSmall', field: 'startDate' });
  });

  test('resuming skips the dates of the pause', async () => {
    const { database, launchOnDate, rule } = await createLedgerWithRule();
    await database.write((session) => pauseRecurringRule(session, rule.id));
    await launchOnDate('2026-08-10');

    await database.write((session) => resumeRecurringRule(session, rule.id));
    await launchOnDate('2026-09-01');

    expect(await readTransactionDates(database)).toEqual([...DATES_TO_JUNE, '2026-09-01']);
  });

  test("pausing keeps today's occurrence", async () => {
    const { database, launchOnDate, rule } = await createLedgerWithRule({
      startDate: '2026-06-15',
    });

    await database.write((session) => pauseRecurringRule(session, rule.id));
    await launchOnDate('2026-07-20');

    expect(await readTransactionDates(database)).toEqual(['2026-06-15']);
  });

  test('a past end date removes unedited occurrences and keeps an edited one', async () => {
    const { database, rule } = await createLedgerWithRule();
    const id = getOccurrenceId(rule.id, '2026-06-01');
    await database.write((session) => updateTransaction(session, id, { amount: 100 }));

    await database.write((session) => setRecurringRuleEnd(session, rule.id, '2026-04-20'));

    expect(await readTransactionDates(database)).toEqual(['2026-04-01', '2026-06-01']);
  });

  test('a deleted rule keeps its occurrences and creates no more', async () => {
    const { database, launchOnDate, rule } = await createLedgerWithRule();

    await database.write((session) => deleteRecurringRule(session, rule.id));
    await launchOnDate('2026-09-01');

    expect(await readTransactionDates(database)).toEqual(DATES_TO_JUNE);
  });
});

describe('an unavailable account', () => {
  test.each([
    ['archived', archiveAccount],
    ['deleted', deleteAccount],
  ])('a rule on an %s account pauses', async (_, removeAccount) => {
    const { database, launchOnDate, account } = await createLedgerWithRule();
    await database.write((session) => removeAccount(session, account.id));

    await launchOnDate('2026-07-02');

    expect(await database.read(listRecurringRules)).toMatchObject([{ status: 'paused' }]);
  });

  test('unarchiving creates nothing for the archived months', async () => {
    const { database, launchOnDate, account } = await createLedgerWithRule();
    await database.write((session) => archiveAccount(session, account.id));
    await launchOnDate('2026-08-10');

    await database.write((session) => unarchiveAccount(session, account.id));
    await launchOnDate('2026-08-11');

    expect(await readTransactionDates(database)).toEqual(DATES_TO_JUNE);
  });

  test('an undone delete leaves the rule running', async () => {
    const { database, launchOnDate, account } = await createLedgerWithRule();
    await database.write((session) => deleteAccount(session, account.id));
    await launchOnDate('2026-06-15');

    await database.write((session) => restoreAccount(session, account.id));
    await launchOnDate('2026-07-01');

    expect(await readTransactionDates(database)).toEqual([...DATES_TO_JUNE, '2026-07-01']);
  });

  test('resuming is refused while the account is archived', async () => {
    const { database, account, rule } = await createLedgerWithRule();
    await database.write((session) => archiveAccount(session, account.id));

    const resumption = database.write((session) => resumeRecurringRule(session, rule.id));

    await expect(resumption).rejects.toMatchObject({ code: 'archived' });
  });
});
