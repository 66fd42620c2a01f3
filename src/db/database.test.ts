import { listAccounts } from './accountQueries';
import { createAccount } from './accounts';
import { listCategories } from './categories';
import type { SqliteConnection } from './connection';
import type { Database } from './database';
import { eraseAllData } from './eraseAllData';
import { getFiPlan, saveFiPlan } from './fiPlan';
import { defineMetadataEntry } from './metadata';
import { getPreferences, updatePreferences } from './preferences';
import { listRateTables, saveRateTables } from './rateTables';
import { toSyncRecord } from './records';
import { writeRecords } from './recordWrites';
import { openNodeSqliteConnection } from '../../dev/fakes/nodeSqlite';
import {
  addAccount,
  addTransaction,
  buildTransaction,
  readBalance,
} from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';

const CASH = { name: 'Cash', kind: 'cash', currency: 'USD' };
const cursorEntry = defineMetadataEntry<string>('cursor');

let connection: SqliteConnection;
let database: Database;

beforeEach(async () => {
  connection = openNodeSqliteConnection();
  database = await createTestDatabase({ connection, regionCurrency: 'EUR' });
});

async function dumpTables() {
  const names = await connection.query("select name from sqlite_master where type = 'table'");
  return Promise.all(names.map(([name]) => connection.query(`select * from ${name}`)));
}

test("a new ledger has the default categories and the region's currency", async () => {
  expect(await database.read(listCategories)).toHaveLength(22);
  expect(await database.read(getPreferences)).toEqual({
    baseCurrency: 'EUR',
    defaultAccountId: null,
  });
});

test('a failed write rolls back without affecting the writes that overlap it', async () => {
  const failWrite = () =>
    database.write(async (session) => {
      await createAccount(session, CASH);
      await new Promise(setImmediate);
      throw new Error('failed');
    });

  await Promise.allSettled([
    addAccount(database, { name: 'A' }),
    failWrite(),
    addAccount(database, { name: 'B' }),
  ]);

  expect((await database.read(listAccounts)).map(({ name }) => name)).toEqual(['A', 'B']);
});

test('a session cannot write after its transaction has ended', async () => {
  const session = await database.write(async (writeSession) => writeSession);

  await expect(createAccount(session, CASH)).rejects.toThrow();

  expect(await database.read(listAccounts)).toEqual([]);
});

test('subscribers learn of committed writes only, and whether they changed synced records', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await addAccount(database);
  await addAccount(database, { name: '' }).catch(() => undefined);
  await database.write((session) => cursorEntry.set(session, 'a'));

  expect(listener.mock.calls).toEqual([[{ hasLocalChanges: true }], [{ hasLocalChanges: false }]]);
});

describe('on a full disk', () => {
  let accountId, records;

  beforeEach(async () => {
    accountId = (await addAccount(database)).id;
    records = Array.from({ length: 500 }, () =>
      toSyncRecord('transaction', buildTransaction({ accountId })),
    );
    // SQLite raises a limit below the current size to the current size.
    await connection.query('PRAGMA max_page_count = 1');
  });

  test("a write fails with SQLite's error and leaves no partial change", async () => {
    const expected = await dumpTables();

    const write = database.write(async (session) => {
      await createAccount(session, CASH);
      await writeRecords(session, records);
    });

    await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(await dumpTables()).toEqual(expected);
  });

  test('a write that ignores the error commits nothing', async () => {
    const expected = await dumpTables();

    const write = database.write(async (session) => {
      await writeRecords(session, records).catch(() => undefined);
      await createAccount(session, CASH);
    });

    await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    expect(await dumpTables()).toEqual(expected);
  });

  test('writes succeed again once there is space', async () => {
    await database.write((session) => writeRecords(session, records)).catch(() => undefined);
    await connection.query('PRAGMA max_page_count = 100000');

    await database.write((session) => writeRecords(session, records));

    expect(await readBalance(database, accountId)).toBe(-500 * 1500);
  });
});

test('erasing leaves exactly the tables of a new install', async () => {
  const expected = await dumpTables();
  await addTransaction(database, {
    accountId: (await addAccount(database, { marketValue: 1 })).id,
  });
  await database.write(async (session) => {
    await updatePreferences(session, { baseCurrency: 'JPY' });
    await saveFiPlan(session, {});
    await saveRateTables(session, [{ date: '2026-06-01', rates: { EUR: 0.92 } }]);
    await cursorEntry.set(session, 'a');
  });

  await database.write(eraseAllData);

  expect(await dumpTables()).toEqual(expected);
});

test('a metadata entry holds its last value', async () => {
  await database.write((session) => cursorEntry.set(session, 'a'));
  await database.write((session) => cursorEntry.set(session, 'b'));

  expect(await database.read(cursorEntry.get)).toBe('b');
});

test('the latest rate table of each month is kept', async () => {
  const dates = ['2026-06-10', '2026-06-12', '2026-06-11', '2026-05-01'];

  await database.write((session) =>
    saveRateTables(
      session,
      dates.map((date) => ({ date, rates: { EUR: 0.92 } })),
    ),
  );

  expect((await database.read(listRateTables)).map(({ date }) => date)).toEqual([
    '2026-05-01',
    '2026-06-12',
  ]);
});

test('a saved plan keeps the defaults of its other fields', async () => {
  await database.write((session) => saveFiPlan(session, { birthYear: 1990 }));

  expect(await database.read(getFiPlan)).toMatchObject({
    birthYear: 1990,
    currency: 'EUR',
    withdrawalBasisPoints: 400,
    accountIds: null,
  });
});

test('a plan outside its bounds is refused', async () => {
  const write = database.write((session) => saveFiPlan(session, { withdrawalBasisPoints: 49 }));

  await expect(write).rejects.toMatchObject({ code: 'tooSmall', field: 'withdrawalBasisPoints' });
});
