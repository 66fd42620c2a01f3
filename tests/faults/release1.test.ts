import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openConnection } from './ledgerDirectory';
import { getAccountBalances } from '../../src/db/balances';
import { ledgerOwner } from '../../src/db/ledgerOwner';
import { catchUpOccurrences } from '../../src/db/occurrences';
import { listRateTables } from '../../src/db/rateTables';
import { countUnsyncedChanges } from '../../src/db/syncStates';
import undeletedRecords from '../fixtures/release-1/undeletedRecords.json';
import { restoreBackupText } from '../support/backup';
import { readSyncRecords } from '../support/syncPhone';
import { createTestDatabase, TEST_TODAY } from '../support/testDatabase';

// Users hold files like these. If a test here fails, fix the code: never regenerate a fixture.

const FIXTURE_DIRECTORY = join(__dirname, '..', 'fixtures', 'release-1');

const BALANCES = {
  Bank: 253_100,
  財布: 35_000,
  Broker: 1_105_000,
  Gold: 12_345,
  Card: -155_582,
  Mortgage: -9_980_000,
};

let directory;
let database;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'emberlog-release-'));
});
afterEach(async () => {
  await database.close();
  rmSync(directory, { recursive: true });
});

async function openFrozenDatabase() {
  copyFileSync(join(FIXTURE_DIRECTORY, 'emberlog.db'), join(directory, 'emberlog.db'));
  database = await createTestDatabase({ connection: openConnection(directory) });
}

async function restoreFrozenBackup() {
  database = await createTestDatabase();
  await restoreBackupText(database, readFileSync(join(FIXTURE_DIRECTORY, 'backup.jsonl'), 'utf8'));
}

async function readBalanceByName(date) {
  const balances = await database.read((session) => getAccountBalances(session, date));
  return Object.fromEntries(balances.map(({ account, balance }) => [account.name, balance]));
}

describe.each([
  ['database', openFrozenDatabase],
  ['backup', restoreFrozenBackup],
])('the %s of release 1', (_name, loadFixture) => {
  beforeEach(() => loadFixture());

  test('has its exact balances', async () => {
    expect(await readBalanceByName(TEST_TODAY)).toEqual(BALANCES);
  });

  test('has every field of every record', async () => {
    const records = await readSyncRecords({ database });

    expect(records.filter(({ deletedAt }) => deletedAt === null)).toMatchObject(undeletedRecords);
  });

  test('has its rate tables', async () => {
    expect(await database.read(listRateTables)).toEqual([
      { date: '2026-05-29', rates: { EUR: 0.91, JPY: 149, KWD: 0.306 } },
      { date: '2026-06-15', rates: { EUR: 0.92, JPY: 150, KWD: 0.307 } },
    ]);
  });

  test('continues its recurring rules without repeating an occurrence', async () => {
    const [upcomingAmount, rentAmount] = [5000, 150_000];

    await catchUpOccurrences(database, '2026-07-01');

    expect(await readBalanceByName('2026-07-01')).toEqual({
      ...BALANCES,
      Bank: BALANCES.Bank - upcomingAmount - rentAmount,
    });
  });
});

test('the database of release 1 keeps its owner', async () => {
  await openFrozenDatabase();

  const owner = await database.read(ledgerOwner.get);

  expect(owner).toMatchObject({ email: 'sam@example.com', isSignedIn: true });
});

test('the database of release 1 keeps its unsynced changes', async () => {
  await openFrozenDatabase();

  expect(await database.read(countUnsyncedChanges)).toBe(2);
});
