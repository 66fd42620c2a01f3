import { fireEvent } from 'expo-router/testing-library';

import { getFiPlan, saveFiPlan } from '../../src/db/fiPlan';
import { addAccount, addTransaction, addTransfer } from '../support/factories';
import {
  advanceTime,
  createPhone,
  pressControl,
  pressKeys,
  renderApp,
  screen,
  setSwitch,
} from '../support/renderApp';

const MAY_FIRST = '2026-05-01';

/** One logged month that gives yearly spending of 36,000 and saving of 24,000. */
async function createPhoneWithLedger(options = {}) {
  const phone = await createPhone(options);
  const bank = await addAccount(phone.database, { name: 'Bank', kind: 'bank' });
  const input = { accountId: bank.id, date: MAY_FIRST };
  await addAccount(phone.database, { kind: 'investment', openingBalance: 225_000_00 });
  await addTransaction(phone.database, { ...input, type: 'income', amount: 5_000_00 });
  await addTransaction(phone.database, { ...input, amount: 2_000_00, note: 'Rent' });
  await addTransaction(phone.database, { ...input, amount: 1_000_00, note: 'Sofa' });
  return { phone, bank };
}

async function openPlan(changes = {}, options = {}) {
  const { phone } = await createPhoneWithLedger(options);
  await phone.database.write((session) => saveFiPlan(session, changes));
  await renderApp(phone, '/independence');
  return phone;
}

async function enterAmount(keys, submitLabel) {
  await pressKeys(keys);
  await pressControl(submitLabel);
}

async function adjustSlider(name, actionName) {
  const slider = await screen.findByRole('adjustable', { name });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

function findFiNumber(amount) {
  return screen.findByText(`Goal ${amount}`);
}

test('the card on Net Worth opens the plan', async () => {
  const { phone } = await createPhoneWithLedger();
  await renderApp(phone, '/net-worth');

  await pressControl('Independent by Apr 2040, $225,000 of $900,000 invested');

  expect(await screen.findByText('April 2040')).toBeOnTheScreen();
});

test('a new user gets a plan from three answers', async () => {
  await renderApp(await createPhone(), '/independence');

  await pressControl('Make my plan');
  await enterAmount('3000', 'Next');
  await enterAmount('2000', 'Next');
  await enterAmount('225000', 'Show my plan');

  expect(await screen.findByText('April 2040')).toBeOnTheScreen();
});

test('spending of zero is refused', async () => {
  await renderApp(await createPhone(), '/independence');

  await pressControl('Make my plan');
  await enterAmount('0', 'Next');

  expect(await screen.findByRole('alert')).toHaveTextContent('Spending must be above zero.');
});

test('a short ledger gets a note', async () => {
  await openPlan();

  expect(await screen.findByText(/Based on only 1 complete month/)).toBeOnTheScreen();
});

test('an override changes the FI number', async () => {
  await openPlan();

  await pressControl(/^Yearly spending/);
  await enterAmount('40000', 'Save');

  expect(await findFiNumber('$1,000,000')).toBeOnTheScreen();
});

test("an override can return to the ledger's figure", async () => {
  await openPlan({ annualSpendingOverride: 50_000_00 });

  await pressControl(/^Yearly spending/);
  await pressControl('Use $36,000 from my log');

  expect(await findFiNumber('$900,000')).toBeOnTheScreen();
});

test('one tap leaves out a one-off', async () => {
  await openPlan();

  await pressControl('Leave out one-offs');
  await setSwitch('Sofa', true);
  await pressControl('Close');

  expect(await findFiNumber('$600,000')).toBeOnTheScreen();
});

test('a loan that will be paid off leaves the FI number', async () => {
  const { phone, bank } = await createPhoneWithLedger();
  const loan = await addAccount(phone.database, { kind: 'loan' });
  await addTransfer(phone.database, bank, loan, { amount: 1_000_00, date: MAY_FIRST });
  await renderApp(phone, '/independence');
  await findFiNumber('$1,200,000');

  await setSwitch('Paid off by then', true);

  expect(await findFiNumber('$900,000')).toBeOnTheScreen();
});

test('another account can count', async () => {
  await openPlan();

  await pressControl(/^Accounts that count/);
  await setSwitch('Bank', true);
  await pressControl('Save');

  expect(
    await screen.findByRole('button', { name: 'Invested so far, $227,000' }),
  ).toBeOnTheScreen();
});

test('a screen reader can adjust the withdrawal rate', async () => {
  const phone = await openPlan();

  await pressControl(/^Withdrawal rate/);
  await adjustSlider('Per year', 'decrement');
  await pressControl('Save');

  expect((await phone.database.read(getFiPlan)).withdrawalBasisPoints).toBe(375);
});

test('the what-if slider moves the goal', async () => {
  await openPlan();

  await adjustSlider('Monthly spending', 'decrement');

  expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({ text: '$250 less' });
  expect(await findFiNumber('$825,000')).toBeOnTheScreen();
});

test('Coast FI appears once an age is given', async () => {
  await openPlan();

  await pressControl('Coast FI, Add your age to see it');
  await pressControl('Save');

  const name = 'Coast FI, $208,240 would do today, Reached';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the replay names its result and the worst starting year', async () => {
  await openPlan({ stockPercent: 50, retirementYearCount: 30 });

  const name = /^In 120 of 126 periods. The worst year to start was 1966/;
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('a balance at the FI number is already independent', async () => {
  await openPlan({ balanceOverride: 900_000_00 });

  expect(await screen.findByText('You made it')).toBeOnTheScreen();
});

test('a shrinking balance is not reachable', async () => {
  await openPlan({ annualSavingOverride: -20_000_00 });

  expect(await screen.findByText('At this pace, the goal is')).toBeOnTheScreen();
});

test('an account without a rate marks the plan as incomplete', async () => {
  const { phone } = await createPhoneWithLedger();
  const account = { name: 'Nisa', kind: 'investment', currency: 'JPY', openingBalance: 5 } as const;
  await addAccount(phone.database, account);
  phone.services.api.setOnline(false);

  await renderApp(phone, '/independence');

  expect(await screen.findByText(/Nisa/)).toBeOnTheScreen();
});

test('hidden amounts appear in no text or label, nor in the calculator', async () => {
  await openPlan({ birthYear: 1990 }, { settings: { areAmountsHidden: true } });

  await pressControl(/^Yearly spending/);

  const query = [/\$[1-9]/, { includeHiddenElements: true }] as const;
  expect([...screen.queryAllByText(...query), ...screen.queryAllByLabelText(...query)]).toEqual([]);
});

test('the method page says that the plan is an estimate', async () => {
  await openPlan();

  await pressControl('How it works');

  expect(await screen.findByRole('heading', { name: 'What it leaves out' })).toBeOnTheScreen();
  expect(screen.getByText(/This is an estimate/)).toBeOnTheScreen();
});
