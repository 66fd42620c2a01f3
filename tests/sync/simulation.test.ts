import { writeRandomEdit } from './randomEdits';
import { CrashError, createSimulatedPhone } from './simulatedPhone';
import { createFakeServer } from '../../dev/fakes/server';
import { createSeededRandom } from '../../dev/seededRandom';
import { countUnsyncedChanges } from '../../src/db/syncStates';
import { ValidationError } from '../../src/domain/validationError';
import { EMAIL, readSyncRecords } from '../support/syncPhone';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 0);
const PHONE_COUNT = 3;
const STEP_COUNT = 80;
/** Longer than the longest backoff, so that the phones converge with no trigger from the test. */
const RECOVERY_DURATION_MS = 10 * 60_000;

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Returns every version that a phone committed. */
async function runRandomSteps(phones, getRandomInteger) {
  const versions = [];
  for (let step = 0; step < STEP_COUNT; step++) {
    const phone = phones[getRandomInteger(phones.length)];
    await phone.relaunchIfCrashed();
    const actionIndex = getRandomInteger(10);
    if (actionIndex === 0) phone.setOnline(!phone.isOnline);
    else if (actionIndex === 1) phone.stepsUntilCrash = getRandomInteger(40);
    else {
      try {
        const { before, after } = await phone.process.database.write((session) =>
          writeRandomEdit(session, getRandomInteger),
        );
        // An edit that changed the record must beat the version that it replaced, whatever the clock.
        if (before && after.updatedAt <= before.updatedAt) expect(after).toEqual(before);
        versions.push(after);
      } catch (error) {
        if (!(error instanceof ValidationError || error instanceof CrashError)) throw error;
      }
    }
    await jest.advanceTimersByTimeAsync(getRandomInteger(600));
  }
  return versions;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each(Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index))(
  'three phones converge on the newest version of every record (seed %i)',
  async (seed) => {
    const getRandomInteger = createSeededRandom(seed);
    jest.useFakeTimers({ now: new Date('2026-06-15T12:00:00Z') });
    jest.spyOn(Math, 'random').mockImplementation(() => getRandomInteger(1000) / 1000);
    const server = createFakeServer();
    const phones = [];
    while (phones.length < PHONE_COUNT)
      phones.push(await createSimulatedPhone(server, getRandomInteger));
    for (const phone of phones) phone.isLossy = true;

    const versions = await runRandomSteps(phones, getRandomInteger);
    for (const phone of phones) {
      Object.assign(phone, { isLossy: false, stepsUntilCrash: Infinity });
      if (!phone.isOnline) phone.setOnline(true);
      await phone.relaunchIfCrashed();
    }
    await jest.advanceTimersByTimeAsync(RECOVERY_DURATION_MS);

    const cloudRecords = indexById(server.getCloudCopy(EMAIL).listRecords());
    for (const id of new Set(versions.map((version) => version.id))) {
      const recordVersions = versions.filter((version) => version.id === id);
      const newestTime = recordVersions
        .map(({ updatedAt }) => updatedAt)
        .sort()
        .at(-1);
      expect(recordVersions.filter(({ updatedAt }) => updatedAt === newestTime)).toContainEqual(
        cloudRecords[id],
      );
    }
    for (const phone of phones) {
      expect(indexById(await readSyncRecords(phone.process))).toEqual(cloudRecords);
      expect(await phone.process.database.read(countUnsyncedChanges)).toBe(0);
      await phone.close();
    }
  },
);
