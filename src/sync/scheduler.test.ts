import { createScheduler } from './scheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.restoreAllMocks());

/** Returns the time of each run during the first durationMs, when every run fails. */
async function listFailingRunTimes(randomValue, durationMs) {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const runTimes = [];
  const failRun = () => Promise.reject(runTimes.push(Date.now()));
  createScheduler(failRun, new AbortController().signal).requestRun();
  await jest.advanceTimersByTimeAsync(durationMs);
  return runTimes;
}

test('any number of triggers during a run queue one more', async () => {
  const run = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const { requestRun } = createScheduler(run, new AbortController().signal);

  for (let index = 0; index < 5; index++) requestRun();
  expect(run).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(run).toHaveBeenCalledTimes(2);
});

test('the delay doubles after each failure', async () => {
  expect(await listFailingRunTimes(1, 30_000)).toEqual([0, 2000, 6000, 14_000, 30_000]);
});

test('jitter shortens a delay by up to half', async () => {
  expect(await listFailingRunTimes(0, 7000)).toEqual([0, 1000, 3000, 7000]);
});

test('the delay stops growing at five minutes', async () => {
  const runTimes = await listFailingRunTimes(1, 3_600_000);

  expect(runTimes.at(-1) - runTimes.at(-2)).toBe(300_000);
});

test('a pending retry does not run after an abort', async () => {
  const lifetime = new AbortController();
  const run = jest.fn().mockRejectedValue(new Error());
  createScheduler(run, lifetime.signal).requestRun();

  lifetime.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(run).toHaveBeenCalledTimes(1);
});
