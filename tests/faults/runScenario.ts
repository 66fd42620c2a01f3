import { openConnection, openDeterministicDatabase } from './ledgerDirectory';
import { SCENARIOS } from './scenarios';

/** With a cache this small, SQLite writes the pages of an open transaction to the file. */
const SHRINK_CACHE = 'PRAGMA cache_size = 2';

/** Runs a scenario's operation in directory, and awaits onStatement after each SQL statement. */
export async function runScenario(name, directory, input, onStatement = async () => {}) {
  const { prepare, run } = SCENARIOS[name];
  const storage = openConnection(directory);
  let isObserved = !prepare;
  const connection = {
    close: storage.close,
    async query(sql, parameters) {
      const rows = await storage.query(sql, parameters);
      if (isObserved) await onStatement(storage);
      return rows;
    },
  };

  await storage.query(SHRINK_CACHE);
  const database = await openDeterministicDatabase(connection, 'run');
  await storage.query(SHRINK_CACHE);
  isObserved = true;
  await run(database, { directory, input });
  await database.close();
}
