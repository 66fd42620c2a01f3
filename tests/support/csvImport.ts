import { TEST_TODAY } from './testDatabase';
import { getAccountBalances } from '../../src/db/balances';
import { commitImport } from '../../src/db/csvImport';
import { planImport, type PlanOptions } from '../../src/db/csvImportPlan';
import type { Database } from '../../src/db/database';
import { findDefaultCategoryKey, getFallbackCategoryId } from '../../src/domain/categories';
import { type ImportDecisions, selectChanges } from '../../src/domain/csv/plan/selectChanges';
import type { Category } from '../../src/domain/records';
import { readCsv } from '../fixtures/csv';

type CsvFile = string | Uint8Array;

/** Names a default category by its key, so that these tests need no translations. */
export function getTestCategoryName(category: Category) {
  return category.name ?? findDefaultCategoryKey(category.id) ?? '';
}

export async function planCsv(
  database: Database,
  file: CsvFile,
  options: Partial<PlanOptions> = {},
) {
  return planImport(database, await readCsv(file), {
    listCategoryNames: (category) => [getTestCategoryName(category)],
    categorizeNote: (_, type) => getFallbackCategoryId(type),
    baseCurrency: 'USD',
    defaultAccountName: 'Statement',
    isCardStatement: false,
    accountChoices: {},
    previousAccountIds: {},
    today: TEST_TODAY,
    ...options,
  });
}

export async function importCsv(
  database: Database,
  file: CsvFile,
  options: Partial<PlanOptions & ImportDecisions> & { signal?: AbortSignal } = {},
) {
  const plan = await planCsv(database, file, options);
  const changes = selectChanges(plan, {
    rejectedMatchIds: new Set(),
    shouldKeepBalances: true,
    ...options,
  });
  const fileInfo = { name: 'statement.csv', isNewestFirst: plan.isNewestFirst };
  return database.write((session) => commitImport(session, changes, fileInfo, options));
}

export function createStatement(...lines: string[]) {
  return ['Date,Description,Amount', ...lines].join('\n');
}

export async function readBalancesByName(database: Database) {
  const balances = await database.read((session) => getAccountBalances(session, TEST_TODAY));
  return Object.fromEntries(balances.map(({ account, balance }) => [account.name, balance]));
}
