import { render } from '@testing-library/react-native';

import { OccurrenceScheduler } from '../../src/components/recurring/OccurrenceScheduler';
import { DatabaseContext } from '../../src/contexts/database';
import { TodayContext } from '../../src/contexts/today';
import { archiveAccount } from '../../src/db/accounts';
import { toSyncRecord } from '../../src/db/records';
import { applyRemoteRecords } from '../../src/db/recordWrites';
import { listRecurringRules } from '../../src/db/recurringRules';
import { toDate } from '../../src/domain/dates';
import { addAccount } from '../support/factories';
import {
  addRecurringRule,
  createLedgerWithRule,
  readTransactionDates,
} from '../support/recurrence';
import {
  advanceTime,
  createPhone,
  pressControl,
  pressKeys,
  renderApp,
  screen,
  typeText,
} from '../support/renderApp';
import { TEST_TODAY } from '../support/testDatabase';

async function createPhoneWithRule(input = {}) {
  const phone = await createPhone();
  const account = await addAccount(phone.database);
  await addRecurringRule(phone.database, {
    accountId: account.id,
    startDate: '2026-06-01',
    ...input,
  });
  return { ...phone, account };
}

test('a new rule logs its first entry and is listed with its next date', async () => {
  const phone = await createPhone();
  await addAccount(phone.database);
  await renderApp(phone, '/recurring');

  await pressControl('Add recurring entry');
  await pressKeys('12');
  await pressControl('Save');

  expect(await screen.findByText(/Next Jul 15/)).toBeOnTheScreen();
  expect(await readTransactionDates(phone.database)).toEqual(['2026-06-15']);
});

test('due entries are created when the app opens', async () => {
  const phone = await createPhoneWithRule();
  jest.setSystemTime(toDate('2026-07-03'));

  await renderApp(phone);

  expect(await screen.findByText('Rent')).toBeOnTheScreen();
});

test('due entries are created when the day changes while the app is open', async () => {
  const phone = await createPhoneWithRule({ startDate: '2026-06-16' });
  await renderApp(phone);

  jest.setSystemTime(toDate('2026-06-16'));
  await advanceTime(60_000);

  expect(await screen.findByText('Rent')).toBeOnTheScreen();
});

test('due entries are created after a pull delivers a rule', async () => {
  const phone = await createPhone();
  const otherPhone = await createLedgerWithRule({ startDate: '2026-06-01' });
  const records = [
    toSyncRecord('account', otherPhone.account),
    toSyncRecord('recurringRule', otherPhone.rule),
  ];
  render(
    <DatabaseContext value={phone.database}>
      <TodayContext value={TEST_TODAY}>
        <OccurrenceScheduler />
      </TodayContext>
    </DatabaseContext>,
  );

  await phone.database.write((session) => applyRemoteRecords(session, records));
  await advanceTime(2000);

  expect(await readTransactionDates(phone.database)).toEqual(['2026-06-01']);
});

test('editing a rule for the 31st keeps its day', async () => {
  const phone = await createPhoneWithRule({ startDate: '2026-05-31' });
  await renderApp(phone, '/recurring');
  await pressControl(/^Rent/);
  await pressControl(/^Edit/);

  await typeText('Note', 'Flat');
  await pressControl('Save');

  expect(await phone.database.read(listRecurringRules)).toMatchObject([
    { note: 'Flat', startDate: '2026-05-31' },
  ]);
});

test('a paused rule moves under Paused', async () => {
  await renderApp(await createPhoneWithRule(), '/recurring');

  await pressControl(/^Rent/);
  await pressControl(/^Pause/);

  expect(await screen.findByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
});

test('a rule ended today moves under Ended', async () => {
  await renderApp(await createPhoneWithRule(), '/recurring');

  await pressControl(/^Rent/);
  await pressControl(/^End/);
  await pressControl(/^Today/, 'radio');

  expect(await screen.findByRole('heading', { name: 'Ended' })).toBeOnTheScreen();
});

test('a rule on an archived account says why it is paused', async () => {
  const phone = await createPhoneWithRule();
  await phone.database.write((session) => archiveAccount(session, phone.account.id));

  await renderApp(phone, '/recurring');

  expect(await screen.findByText(/Its account is archived or deleted/)).toBeOnTheScreen();
});
