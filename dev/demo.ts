import { seedDemoLedger } from './demoLedger';
import { openDatabase } from '../src/db/database';
import { toLocalDate } from '../src/domain/dates';
import type { Services } from '../src/services/types';

/** Fills a new database with the demo ledger before the app opens it. An existing one is kept. */
export function addDemoData(services: Services): Services {
  return {
    ...services,
    async openSqliteConnection() {
      const connection = await services.openSqliteConnection();
      const database = await openDatabase({
        connection,
        createId: services.createId,
        getNow: () => new Date(),
        regionCurrency: 'USD',
      });
      if (database.isNew) await seedDemoLedger(database, toLocalDate(new Date()));
      return connection;
    },
  };
}
