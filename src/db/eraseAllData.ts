import { RECORD_TABLES } from './recordTables';
import { metadata, rateTables } from './schema';
import { seedDefaults } from './seedDefaults';
import type { WriteSession } from './session';

/** Returns the database to the state of a new install. It leaves no deletion to sync. */
export async function eraseAllData(session: WriteSession): Promise<void> {
  for (const table of [...Object.values(RECORD_TABLES), rateTables, metadata]) {
    await session.orm.delete(table);
  }
  await seedDefaults(session);
}
