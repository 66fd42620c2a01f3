import { deleteAccount } from './accounts';
import { saveFiPlan } from './fiPlan';
import { getRateStatus } from './rateStatus';
import { addAccount, addTransaction } from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';

let database;
beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

async function readHasSecondCurrency() {
  return (await database.read(getRateStatus)).hasSecondCurrency;
}

test('a ledger in its base currency has no second currency', async () => {
  const cash = await addAccount(database);
  await addTransaction(database, { accountId: cash.id });

  expect(await readHasSecondCurrency()).toBe(false);
});

test('a foreign account is a second currency', async () => {
  await addAccount(database, { currency: 'EUR' });

  expect(await readHasSecondCurrency()).toBe(true);
});

test('a deleted foreign account is no second currency', async () => {
  const euro = await addAccount(database, { currency: 'EUR' });
  await database.write((session) => deleteAccount(session, euro.id));

  expect(await readHasSecondCurrency()).toBe(false);
});

test('an original amount in a foreign currency is a second currency', async () => {
  const cash = await addAccount(database);
  await addTransaction(database, {
    accountId: cash.id,
    originalAmount: 40_00,
    originalCurrency: 'EUR',
  });

  expect(await readHasSecondCurrency()).toBe(true);
});

test('an FI plan with no amount of its own has no currency in use', async () => {
  await database.write((session) => saveFiPlan(session, { currency: 'EUR' }));

  expect(await readHasSecondCurrency()).toBe(false);
});

test('an FI plan override in a foreign currency is a second currency', async () => {
  await database.write((session) => saveFiPlan(session, { currency: 'EUR', balanceOverride: 100 }));

  expect(await readHasSecondCurrency()).toBe(true);
});
