import { refreshRates } from './refreshRates';
import { addAccount, addTransaction } from '../../tests/support/factories';
import { createTestDatabase, TEST_TODAY } from '../../tests/support/testDatabase';
import { listRateTables } from '../db/rateTables';

const TOMORROW = '2026-06-16';
const rates = { EUR: 0.92 };

let database;
let api;
let euro;

beforeEach(async () => {
  database = await createTestDatabase();
  euro = await addAccount(database, { currency: 'EUR' });
  api = {
    getRates: jest.fn(async () => ({ date: TEST_TODAY, rates })),
    getRateHistory: jest.fn(async () => [{ date: '2026-05-01', rates }]),
  };
});
afterEach(() => database.close());

async function readTableDates() {
  return (await database.read(listRateTables)).map(({ date }) => date);
}

test('a second refresh on the same day makes no request', async () => {
  await refreshRates(database, api, TEST_TODAY);

  await refreshRates(database, api, TEST_TODAY);

  expect(api.getRates).toHaveBeenCalledTimes(1);
});

test("the next day's table replaces the month's earlier one", async () => {
  await refreshRates(database, api, TEST_TODAY);
  api.getRates.mockResolvedValue({ date: TOMORROW, rates });

  await refreshRates(database, api, TOMORROW);

  expect(await readTableDates()).toEqual([TOMORROW]);
});

test('a failed request is made again on the same day', async () => {
  api.getRates.mockRejectedValueOnce(new Error('offline'));
  await expect(refreshRates(database, api, TEST_TODAY)).rejects.toThrow('offline');

  await refreshRates(database, api, TEST_TODAY);

  expect(await readTableDates()).toEqual([TEST_TODAY]);
});

test('history is not requested for an account that starts this month', async () => {
  await refreshRates(database, api, TEST_TODAY);

  expect(api.getRateHistory).not.toHaveBeenCalled();
});

test('history is requested from the year of the first missing month', async () => {
  await addTransaction(database, { accountId: euro.id, date: '2024-11-20' });

  await refreshRates(database, api, TEST_TODAY);

  expect(api.getRateHistory.mock.calls).toEqual([[2024]]);
});

test('history is not requested again once every month is stored', async () => {
  await addTransaction(database, { accountId: euro.id, date: '2026-05-20' });
  await refreshRates(database, api, TEST_TODAY);

  await refreshRates(database, api, TOMORROW);

  expect(api.getRateHistory).toHaveBeenCalledTimes(1);
});

test('a month that the server lacks is requested once a day', async () => {
  await addTransaction(database, { accountId: euro.id, date: '2026-04-20' });
  await refreshRates(database, api, TEST_TODAY);

  await refreshRates(database, api, TEST_TODAY);

  expect(api.getRateHistory).toHaveBeenCalledTimes(1);
});

test('a failed history request keeps the latest table', async () => {
  await addTransaction(database, { accountId: euro.id, date: '2026-05-20' });
  api.getRateHistory.mockRejectedValue(new Error('offline'));

  await expect(refreshRates(database, api, TEST_TODAY)).rejects.toThrow('offline');

  expect(await readTableDates()).toEqual([TEST_TODAY]);
});
