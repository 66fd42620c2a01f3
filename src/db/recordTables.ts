import { getTableColumns } from 'drizzle-orm';

import {
  accounts,
  categories,
  fiPlans,
  preferences,
  recurringRules,
  transactions,
  valuations,
} from './schema';
import type { RecordType } from '../domain/records';

/** In dependency order: a record refers only to types before its own. */
export const RECORD_TABLES = {
  account: accounts,
  category: categories,
  preferences,
  fiPlan: fiPlans,
  recurringRule: recurringRules,
  valuation: valuations,
  transaction: transactions,
} satisfies Record<RecordType, unknown>;

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

export type RecordTable = (typeof RECORD_TABLES)[RecordType];

type RecordColumns<Table extends RecordTable> = Omit<
  Table['_']['columns'],
  'syncState' | 'normalizedNote'
>;

/** Returns the columns that make up a domain record, without those that only this phone keeps. */
export function getRecordColumns<Table extends RecordTable>(table: Table): RecordColumns<Table> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key]) => key !== 'syncState' && key !== 'normalizedNote',
  );
  return Object.fromEntries(columns) as RecordColumns<Table>;
}
