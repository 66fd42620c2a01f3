import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { killScenario } from './killScenario';
import { dumpDatabase, loadCloudCopy, openConnection } from './ledgerDirectory';
import { runScenario } from './runScenario';
import { SCENARIOS } from './scenarios';
import { syncCursor } from '../../src/db/pulledRecords';
import { listRecordsInState } from '../../src/db/syncStates';
import { createTestDatabase } from '../support/testDatabase';

const RECORD_LIMIT = 10_000;
const TOTAL_KEY = 'month, account_id, type, category_id, counterpart_account_id, is_one_off';

const rootDirectory = mkdtempSync(join(tmpdir(), 'emberlog-kill-'));
const resultByName = {};

beforeAll(async () => {
  for (const name of Object.keys(SCENARIOS)) {
    resultByName[name] = await killScenario(name, join(rootDirectory, name));
  }
});
afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Opening a file recovers it, so each test works on a copy of what the kill left. */
function copyLedger(directory) {
  const copyDirectory = mkdtempSync(`${directory}-copy-`);
  cpSync(directory, copyDirectory, { recursive: true });
  return copyDirectory;
}

/** Opens the file as the app's next launch does, and closes it after read. */
async function readReopened(directory, read) {
  const connection = openConnection(copyLedger(directory));
  const database = await createTestDatabase({ connection });
  return read({ connection, database }).finally(database.close);
}

async function readDump(directory) {
  const connection = openConnection(copyLedger(directory));
  return dumpDatabase(connection).finally(connection.close);
}

async function expectIntactDatabase({ connection: { query } }) {
  expect(await query('PRAGMA integrity_check')).toEqual([['ok']]);
  expect(await query(`select * from monthly_totals order by ${TOTAL_KEY}`)).toEqual(
    await query(`select ${TOTAL_KEY}, sum(amount), count(*) from postings group by ${TOTAL_KEY}`),
  );
  expect(await query('select * from monthly_account_totals order by account_id, month')).toEqual(
    await query(`
      select account_id, month, sum(amount), sum(iif(type = 'transfer', amount, 0)), count(*)
      from postings group by account_id, month`),
  );
}

const listIds = (records) => records.map(({ id }) => id).sort();
const listCloudIds = (directory) => listIds(loadCloudCopy(directory).listRecords());

function readSyncState(directory) {
  return readReopened(directory, ({ database }) =>
    database.read(async (session) => ({
      cleanIds: listIds(await listRecordsInState(session, 'clean', RECORD_LIMIT)),
      cursor: await syncCursor.get(session),
    })),
  );
}

test.each(['migration', 'save', 'import', 'restore'])(
  'a killed %s leaves all of its changes or none',
  async (name) => {
    const { beforeDirectory, afterDirectory, killedDirectories } = resultByName[name];
    const outcomeByDump = new Map([
      [await readDump(beforeDirectory), 'none'],
      [await readDump(afterDirectory), 'all'],
    ]);

    const outcomes = new Set();
    for (const directory of killedDirectories) {
      outcomes.add(outcomeByDump.get(await readDump(directory)) ?? basename(directory));
    }

    expect(outcomes).toEqual(new Set(['none', 'all']));
  },
);

test.each(Object.keys(SCENARIOS))('a killed %s leaves an intact database', async (name) => {
  for (const directory of resultByName[name].killedDirectories) {
    await readReopened(directory, expectIntactDatabase);
  }
});

test('a killed push leaves no record clean that the cloud copy lacks', async () => {
  for (const directory of resultByName.push.killedDirectories) {
    const { cleanIds } = await readSyncState(directory);

    expect(listCloudIds(directory)).toEqual(expect.arrayContaining(cleanIds));
  }
});

test('a killed pull leaves exactly the records up to its cursor', async () => {
  for (const directory of resultByName.pull.killedDirectories) {
    const { cleanIds, cursor } = await readSyncState(directory);

    const { records } = loadCloudCopy(directory).getPage(null, Number(cursor));
    expect(cleanIds).toEqual(listIds(records));
  }
});

test.each(['push', 'pull'])('the next %s completes a killed one', async (name) => {
  const { afterDirectory, killedDirectories } = resultByName[name];
  const expected = await readSyncState(afterDirectory);

  for (const killedDirectory of killedDirectories) {
    const directory = copyLedger(killedDirectory);
    await runScenario(name, directory);

    expect(await readSyncState(directory)).toEqual(expected);
    expect(listCloudIds(directory)).toEqual(expected.cleanIds);
  }
});
