import { countAccountTransactions, listAccounts } from './accountQueries';
import {
  archiveAccount,
  deleteAccount,
  restoreAccount,
  unarchiveAccount,
  updateAccount,
} from './accounts';
import type { Database } from './database';
import { getPreferences, updatePreferences } from './preferences';
import { getMonthTotals } from './totals';
import { listTransactions } from './transactionQueries';
import { updateTransaction } from './transactions';
import { listValuations } from './valuations';
import {
  addAccount,
  addTransaction,
  addTransfer,
  addValuation,
  readBalance,
} from '../../tests/support/factories';
import { createTestDatabase, TEST_TODAY } from '../../tests/support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const readDefaultAccountId = async () => (await database.read(getPreferences)).defaultAccountId;
const readLedger = () =>
  database.read(async (session) => ({
    transactions: (await listTransactions(session, {}, { limit: 10 })).items,
    valuations: (await listValuations(session, {}, { limit: 10 })).items,
    totals: await getMonthTotals(session, '2026-06', TEST_TODAY),
  }));

test('accounts are listed in order of creation', async () => {
  await addAccount(database, { name: 'Wallet' });
  await addAccount(database, { name: ' Bank ' });

  expect((await database.read(listAccounts)).map(({ name }) => name)).toEqual(['Wallet', 'Bank']);
});

test('a market value becomes a valuation dated today', async () => {
  await addAccount(database, { kind: 'investment', marketValue: 10_000_00 });

  expect((await readLedger()).valuations).toMatchObject([{ value: 10_000_00, date: TEST_TODAY }]);
});

test('the transaction count includes incoming transfers', async () => {
  const cash = await addAccount(database);
  await addTransaction(database, { accountId: cash.id });
  await addTransfer(database, await addAccount(database), cash);

  expect(await database.read((session) => countAccountTransactions(session, cash.id))).toBe(2);
});

describe('updating', () => {
  test('an account with no records can change its currency and become a liability', async () => {
    const { id } = await addAccount(database);
    const changes = { currency: 'EUR', kind: 'loan' };

    expect(await database.write((session) => updateAccount(session, id, changes))).toMatchObject(
      changes,
    );
  });

  test('a transaction fixes the currency', async () => {
    const { id } = await addAccount(database);
    await addTransaction(database, { accountId: id });

    const write = database.write((session) => updateAccount(session, id, { currency: 'EUR' }));

    await expect(write).rejects.toMatchObject({ code: 'immutable', field: 'currency' });
  });

  test('a valuation keeps an asset from becoming a liability', async () => {
    const { id } = await addAccount(database, { marketValue: 100 });

    const write = database.write((session) => updateAccount(session, id, { kind: 'credit' }));

    await expect(write).rejects.toMatchObject({ code: 'immutable', field: 'kind' });
  });
});

describe('archiving', () => {
  test('keeps the balance', async () => {
    const { id } = await addAccount(database, { openingBalance: 700 });

    await database.write((session) => archiveAccount(session, id));

    expect(await readBalance(database, id)).toBe(700);
  });

  test('refuses new transactions', async () => {
    const { id } = await addAccount(database);
    await database.write((session) => archiveAccount(session, id));

    const write = addTransaction(database, { accountId: id });

    await expect(write).rejects.toMatchObject({ code: 'archived', field: 'accountId' });
  });

  test('keeps old transactions editable', async () => {
    const account = await addAccount(database);
    const { id } = await addTransaction(database, { accountId: account.id });
    await database.write((session) => archiveAccount(session, account.id));

    await database.write((session) => updateTransaction(session, id, { amount: 9 }));

    expect(await readBalance(database, account.id)).toBe(-9);
  });

  test('moves the default account, also after unarchiving', async () => {
    const cash = await addAccount(database);
    const bank = await addAccount(database);
    await database.write((session) => updatePreferences(session, { defaultAccountId: bank.id }));

    await database.write((session) => archiveAccount(session, bank.id));
    await database.write((session) => unarchiveAccount(session, bank.id));

    expect(await readDefaultAccountId()).toBe(cash.id);
  });
});

describe('deleting', () => {
  let bank, savings;

  beforeEach(async () => {
    savings = await addAccount(database);
    bank = await addAccount(database, { openingBalance: 1000_00 });
    await addTransfer(database, bank, savings, { amount: 300_00 });
    await addTransaction(database, { accountId: savings.id });
    await addValuation(database, { accountId: savings.id, value: 1 });
  });

  test('leaves the other account of a transfer at its balance', async () => {
    await database.write((session) => deleteAccount(session, savings.id));

    expect(await readBalance(database, bank.id)).toBe(700_00);
  });

  test('hides every record of the account but its transfers with a surviving one', async () => {
    await database.write((session) => deleteAccount(session, savings.id));

    expect(await readLedger()).toMatchObject({
      transactions: [{ type: 'transfer' }],
      valuations: [],
      totals: [],
    });
  });

  test('hides a transfer once both accounts are deleted', async () => {
    await database.write((session) => deleteAccount(session, savings.id));
    await database.write((session) => deleteAccount(session, bank.id));

    expect((await readLedger()).transactions).toEqual([]);
  });

  test('passes the default to the first active account', async () => {
    await database.write((session) => updatePreferences(session, { defaultAccountId: savings.id }));

    await database.write((session) => deleteAccount(session, savings.id));

    expect(await readDefaultAccountId()).toBe(bank.id);
  });

  test('is undone completely', async () => {
    const expected = await readLedger();
    await database.write((session) => deleteAccount(session, savings.id));

    await database.write((session) => restoreAccount(session, savings.id));

    expect(await readLedger()).toEqual(expected);
  });
});
