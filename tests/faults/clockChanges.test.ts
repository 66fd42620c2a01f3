import { openNodeSqliteConnection } from '../../dev/fakes/nodeSqlite';
import { addAccount, addTransaction, addValuation, readBalance } from '../support/factories';
import { createTestDatabase, TEST_TODAY } from '../support/testDatabase';

// A record from a phone whose clock is ahead has the same effect as this phone's clock going back.

let earlierLaunch;
let laterLaunch;
let accountId;

beforeEach(async () => {
  const connection = openNodeSqliteConnection();
  const launchAt = (time) =>
    createTestDatabase({ connection, getNow: () => new Date(`${TEST_TODAY}T${time}`) });
  earlierLaunch = await launchAt('14:00');
  laterLaunch = await launchAt('13:00');
  accountId = (await addAccount(earlierLaunch)).id;
});

test('a transaction counts after a valuation made before the clock went back', async () => {
  await addValuation(earlierLaunch, { accountId, value: 10_000 });

  await addTransaction(laterLaunch, { accountId, amount: 1500 });

  expect(await readBalance(laterLaunch, accountId)).toBe(8500);
});

test('a valuation includes a transaction made before the clock went back', async () => {
  await addTransaction(earlierLaunch, { accountId, amount: 1500 });

  await addValuation(laterLaunch, { accountId, value: 10_000 });

  expect(await readBalance(laterLaunch, accountId)).toBe(10_000);
});

test('a valuation replaces one made before the clock went back', async () => {
  await addValuation(earlierLaunch, { accountId, value: 10_000 });

  await addValuation(laterLaunch, { accountId, value: 12_000 });

  expect(await readBalance(laterLaunch, accountId)).toBe(12_000);
});
