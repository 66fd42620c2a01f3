import { insertRecordsIfAbsent, type RecordInput } from './recordWrites';
import type { WriteSession } from './session';
import { DEFAULT_CATEGORIES } from '../domain/categories';
import { PREFERENCES_ID } from '../domain/records';

export async function seedDefaults(session: WriteSession): Promise<void> {
  const categoryRecords = Object.values(DEFAULT_CATEGORIES).map(
    ({ id, type, icon }): RecordInput => ({
      recordType: 'category',
      id,
      deletedAt: null,
      data: { name: null, type, icon, keywords: [], isDefault: true, status: 'active' },
    }),
  );
  const preferencesRecord: RecordInput = {
    recordType: 'preferences',
    id: PREFERENCES_ID,
    deletedAt: null,
    data: { baseCurrency: session.regionCurrency, defaultAccountId: null },
  };
  await insertRecordsIfAbsent(session, [...categoryRecords, preferencesRecord]);
}
