import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { addAccount, addTransaction, addTransfer } from '../support/factories';
import {
  advanceTime,
  createPhone,
  pressControl,
  renderApp,
  screen,
  typeText,
} from '../support/renderApp';

async function openLog(inputs = []) {
  const phone = await createPhone();
  const cash = await addAccount(phone.database);
  for (const input of inputs)
    await addTransaction(phone.database, { accountId: cash.id, ...input });
  await renderApp(phone);
  return { phone, cash };
}

test("the summary shows the month's income, expenses and what is left", async () => {
  await openLog([
    { type: 'income', amount: 300000, date: '2026-06-01' },
    { amount: 1500 },
    { amount: 3000 },
    { amount: 9900, date: '2026-05-31' },
  ]);

  expect(await screen.findByText('+$2,955.00')).toBeOnTheScreen();
  expect(screen.getByText('$3,000.00')).toBeOnTheScreen();
  expect(screen.getByText('$45.00')).toBeOnTheScreen();
});

test('a transfer is neither income nor spending', async () => {
  const phone = await createPhone();
  await addTransfer(
    phone.database,
    await addAccount(phone.database),
    await addAccount(phone.database, { name: 'Bank' }),
  );

  await renderApp(phone);

  await screen.findByText('Cash → Bank');
  expect(screen.getAllByText('$0.00')).toHaveLength(3);
});

test('the month switcher stops at the current month', async () => {
  await openLog();

  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('the month switcher reaches a future entry, which is listed as upcoming', async () => {
  await openLog([{ date: '2026-07-01' }]);
  await advanceTime(100);

  await pressControl('Next month');

  expect(await screen.findByText('Upcoming · Wednesday, July 1')).toBeOnTheScreen();
});

test('the Log jumps to any month', async () => {
  await openLog([{ date: '2025-02-10', note: 'Ski pass' }]);

  await pressControl(/Go to a month/);
  await pressControl('Previous year');
  await pressControl('February 2025', 'radio');

  expect(await screen.findByText('Ski pass')).toBeOnTheScreen();
});

test('"Today" moves on at midnight while the app stays open', async () => {
  await openLog([{ note: 'Lunch' }]);
  await screen.findByText('Today');

  jest.setSystemTime(new Date(2026, 5, 16, 0, 1));
  await advanceTime(60_000);

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
});

test('search covers all history, ignores case and accents, and totals its matches', async () => {
  await openLog([
    { note: 'Café Central', amount: 400, date: '2024-01-05' },
    { note: 'CAFE', amount: 350 },
    { note: 'Taxi', amount: 3000 },
  ]);

  await pressControl('Search');
  await typeText('Search notes', 'cafe');

  expect(await screen.findByText('2 entries')).toBeOnTheScreen();
  expect(screen.getByText('−$7.50')).toBeOnTheScreen();
});

test('search filters by category', async () => {
  await openLog([{ note: 'Taxi', categoryId: DEFAULT_CATEGORIES.transport.id }, { note: 'Lunch' }]);

  await pressControl('Search');
  await pressControl('Category');
  await pressControl('Transport', 'radio');

  expect(await screen.findByText('Taxi')).toBeOnTheScreen();
  expect(screen.queryByText('Lunch')).toBeNull();
});
