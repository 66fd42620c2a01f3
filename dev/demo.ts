import { seedDemoLedger } from './demoLedger';
import { seedStressLedger } from './stressLedger';
import { openDatabase } from '../src/db/database';
import { toLocalDate } from '../src/domain/dates';
import type { Services } from '../src/services/types';

/** Fills a new database with the demo or `stress` ledger before the app opens it. */
export function addDemoData(services: Services, ledgerName: string | null): Services {
  const seedLedger = ledgerName === 'stress' ? seedStressLedger : seedDemoLedger;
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
      if (database.isNew) await seedLedger(database, toLocalDate(new Date()));
      return connection;
    },
  };
}
