import { createFakeServer } from '../../dev/fakes/server';
import { updateAccount } from '../../src/db/accounts';
import { getAccountBalances } from '../../src/db/balances';
import {
  createCategory,
  deleteCategory,
  listCategories,
  unarchiveCategory,
} from '../../src/db/categories';
import { toSyncRecord } from '../../src/db/records';
import { writeRecords } from '../../src/db/recordWrites';
import { listRecurringRules } from '../../src/db/recurringRules';
import { countUnsyncedChanges } from '../../src/db/syncStates';
import { addAccount, addTransaction, addTransfer, buildTransaction } from '../support/factories';
import { addRecurringRule } from '../support/recurrence';
import { launchSignedInPhone, waitForSync } from '../support/syncPhone';
import { TEST_TODAY } from '../support/testDatabase';

let first;
let second;
let cash;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(`${TEST_TODAY}T12:00:00`) });
  const server = createFakeServer();
  first = await launchSignedInPhone(server);
  second = await launchSignedInPhone(server);
  cash = await addAccount(first.database);
  await waitForSync();
});

/** Runs edit while both phones are offline, and then lets them sync. */
async function editOffline(edit) {
  for (const { api } of [first, second]) api.setOnline(false);
  await edit();
  for (const { api } of [first, second]) api.setOnline(true);
  await waitForSync();
}

async function readBalances({ database }) {
  const balances = await database.read((session) => getAccountBalances(session, TEST_TODAY));
  return balances
    .map(({ account, balance }) => `${account.name} ${balance} ${account.currency}`)
    .sort();
}

async function expectBalancesOnBothPhones(...expected) {
  expect(await readBalances(first)).toEqual(expected);
  expect(await readBalances(second)).toEqual(expected);
}

describe("one phone changes an account's currency", () => {
  const changeCashToYen = () =>
    first.database.write((session) => updateAccount(session, cash.id, { currency: 'JPY' }));

  test("the other's transaction keeps its currency", async () => {
    await editOffline(async () => {
      await changeCashToYen();
      await addTransaction(first.database, { accountId: cash.id, amount: 300 });
      await addTransaction(second.database, { accountId: cash.id, amount: 1500 });
    });

    await expectBalancesOnBothPhones('Cash -1500 USD', 'Cash -300 JPY');
  });

  test("the other's transfer into it keeps its currency", async () => {
    await editOffline(async () => {
      await changeCashToYen();
      const bank = await addAccount(second.database, { name: 'Bank' });
      await addTransfer(second.database, bank, cash, { amount: 1500 });
    });

    await expectBalancesOnBothPhones('Bank -1500 USD', 'Cash 0 JPY', 'Cash 1500 USD');
  });

  test("the other's recurring rule leaves the account", async () => {
    await editOffline(async () => {
      await changeCashToYen();
      await addRecurringRule(second.database, { accountId: cash.id, startDate: '2026-07-01' });
    });

    const [rule] = await first.database.read(listRecurringRules);
    expect(rule.accountId).not.toBe(cash.id);
  });

  test("its own transaction keeps its currency when the other's later rename wins", async () => {
    await editOffline(async () => {
      await changeCashToYen();
      await addTransaction(first.database, { accountId: cash.id, amount: 300 });
      jest.advanceTimersByTime(1000);
      await second.database.write((session) => updateAccount(session, cash.id, { name: 'Wallet' }));
    });

    await expectBalancesOnBothPhones('Wallet -300 JPY', 'Wallet 0 USD');
  });

  test('transactions that a pull delivers pages before the account stay in it', async () => {
    second.api.setOnline(false);
    await changeCashToYen();
    const records = Array.from({ length: 600 }, () =>
      toSyncRecord(
        'transaction',
        buildTransaction({ accountId: cash.id, currency: 'JPY', amount: 1 }),
      ),
    );
    await first.database.write((session) => writeRecords(session, records));
    await waitForSync();
    await first.database.write((session) => updateAccount(session, cash.id, { name: 'Wallet' }));
    await waitForSync();

    second.api.setOnline(true);
    await waitForSync();

    await expectBalancesOnBothPhones('Wallet -600 JPY');
  });

  test('the correction is uploaded', async () => {
    await editOffline(async () => {
      await changeCashToYen();
      await addTransaction(second.database, { accountId: cash.id });
    });

    expect(await second.database.read(countUnsyncedChanges)).toBe(0);
  });
});

describe('one phone deletes a category that the other uses', () => {
  let pets;
  const findPets = async ({ database }) =>
    (await database.read(listCategories)).find(({ id }) => id === pets.id);

  beforeEach(async () => {
    pets = await first.database.write((session) =>
      createCategory(session, { name: 'Pets', type: 'expense', icon: 'dog' }),
    );
    await waitForSync();
    await editOffline(async () => {
      await first.database.write((session) => deleteCategory(session, pets.id));
      await addTransaction(second.database, { accountId: cash.id, categoryId: pets.id });
    });
  });

  test('the category is listed as archived', async () => {
    expect(await findPets(second)).toMatchObject({ name: 'Pets', status: 'archived' });
  });

  test('the category can be unarchived', async () => {
    await second.database.write((session) => unarchiveCategory(session, pets.id));
    await waitForSync();

    expect(await findPets(first)).toMatchObject({ status: 'active', deletedAt: null });
  });
});
