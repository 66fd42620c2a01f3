import { createRequiredContext } from './createRequiredContext';
import type { RateTable } from '../domain/rates';
import type { Account, Category, PreferencesData } from '../domain/records';

export type NamedCategory = Category & { name: string };

/** The small records that nearly every screen needs, loaded before the first one. */
export interface ReferenceData extends PreferencesData {
  /** Active and archived, in display order. */
  accounts: Account[];
  activeAccounts: Account[];
  accountById: Map<string, Account>;
  /** Active and archived, each under the name that the user sees. */
  categories: NamedCategory[];
  categoryById: Map<string, NamedCategory>;
  /** One table a month, in date order. */
  rateTables: RateTable[];
}

export const [ReferenceDataContext, useReferenceData] =
  createRequiredContext<ReferenceData>('ReferenceDataContext');
