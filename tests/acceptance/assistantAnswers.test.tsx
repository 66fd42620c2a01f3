import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { shiftDays, shiftMonths } from '../../src/domain/dates';
import { enterPhrase } from '../support/assistant';
import { addAccount, addTransaction } from '../support/factories';
import { createPhone, renderApp, screen } from '../support/renderApp';
import { TEST_TODAY } from '../support/testDatabase';

const { food, transport } = DEFAULT_CATEGORIES;

async function launchWithLedger() {
  const phone = await createPhone();
  const { id: accountId } = await addAccount(phone.database, { openingBalance: 50000 });
  await addAccount(phone.database, { name: 'Visa', kind: 'credit', openingBalance: -12000 });
  for (const input of [
    { amount: 1500, categoryId: food.id, note: 'Lunch' },
    { amount: 450, categoryId: food.id, note: 'Coffee' },
    { amount: 3000, categoryId: transport.id },
    { amount: 700, categoryId: food.id, date: shiftMonths(TEST_TODAY, -1) },
    { amount: 900, categoryId: food.id, date: shiftDays(TEST_TODAY, 1) },
  ]) {
    await addTransaction(phone.database, { accountId, ...input });
  }
  await renderApp(phone);
  return phone;
}

test.each([
  ['How much on food this month?', '$19.50'],
  ['How much did I spend on food last month?', '$7.00'],
  ['How much on coffee this month?', '$4.50'],
  ["What's my Cash balance?", '$443.50'],
  ['How much do I owe on Visa?', '$120.00'],
  ["What's my net worth?", '$323.50'],
])('"%s" is answered with %s', async (question, amount) => {
  await launchWithLedger();

  await enterPhrase(question);

  expect(await screen.findByText(amount)).toBeOnTheScreen();
});

test('a question creates no draft', async () => {
  await launchWithLedger();

  await enterPhrase('How much did I spend in the last 30 days?');

  expect(await screen.findByText('You spent')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});
