import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openConnection, openDeterministicDatabase } from './ledgerDirectory';
import { runScenario } from './runScenario';
import { SCENARIOS } from './scenarios';
import { createSeededRandom } from '../../dev/seededRandom';

const KILL_POINT_COUNT = Number(process.env.KILL_POINT_COUNT ?? 6);
const KILL_SEED = Number(process.env.KILL_SEED ?? 1);

/** Always includes the last two statements, which are on either side of a user action's commit. */
function selectKillPoints(statementCount) {
  const getRandomInteger = createSeededRandom(KILL_SEED);
  const killPoints = new Set([statementCount - 1, statementCount]);
  while (killPoints.size < Math.min(KILL_POINT_COUNT, statementCount)) {
    killPoints.add(1 + getRandomInteger(statementCount));
  }
  return [...killPoints];
}

async function prepareScenario(name, directory) {
  mkdirSync(directory, { recursive: true });
  const { prepare } = SCENARIOS[name];
  if (!prepare) return undefined;
  const database = await openDeterministicDatabase(openConnection(directory), 'prepare');
  return prepare(database, directory).finally(database.close);
}

/** Returns ledger directories from before the operation, after it, and after a kill at each point. */
export async function killScenario(name, rootDirectory) {
  const beforeDirectory = join(rootDirectory, 'before');
  const input = await prepareScenario(name, beforeDirectory);
  function copyPreparedLedger(copyName) {
    const directory = join(rootDirectory, copyName);
    cpSync(beforeDirectory, directory, { recursive: true });
    return directory;
  }

  const afterDirectory = copyPreparedLedger('after');
  let totalStatementCount = 0;
  await runScenario(name, afterDirectory, input, async () => void totalStatementCount++);

  const runs = selectKillPoints(totalStatementCount).map((statementCount) => ({
    statementCount,
    directory: copyPreparedLedger(`killed-after-statement-${statementCount}`),
  }));
  const jobPath = join(rootDirectory, 'job.json');
  writeFileSync(jobPath, JSON.stringify({ name, input, runs }));
  const scriptPath = join(__dirname, 'killedProcess.ts');
  const { signal, stderr } = spawnSync(process.execPath, ['-r', 'tsx/cjs', scriptPath, jobPath]);
  if (signal !== 'SIGKILL') throw new Error(`The child process exited without SIGKILL:\n${stderr}`);

  return { beforeDirectory, afterDirectory, killedDirectories: runs.map((run) => run.directory) };
}
