// Runs a scenario once in each directory of a JSON job file, suspends each run after its own number
// of SQL statements, and sends itself SIGKILL. One process serves every run, as starting one is slow.

import { readFileSync } from 'node:fs';

import { runScenario } from './runScenario';

/** Garbage collection would close a connection, and so roll its transaction back cleanly. */
const suspendedConnections = [];

function runUntilStatement(name, input, { directory, statementCount }) {
  let remainingCount = statementCount;
  return new Promise((resolve, reject) => {
    const suspendAtLimit = async (connection) => {
      if (--remainingCount > 0) return;
      suspendedConnections.push(connection);
      resolve();
      await new Promise(() => {});
    };
    runScenario(name, directory, input, suspendAtLimit).then(
      () => reject(new Error(`Scenario "${name}" ended before statement ${statementCount}`)),
      reject,
    );
  });
}

async function runJobFile() {
  const { name, input, runs } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
  for (const run of runs) await runUntilStatement(name, input, run);
  process.kill(process.pid, 'SIGKILL');
}

void runJobFile();
