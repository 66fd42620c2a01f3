import {
  DEMO_ACCOUNTS,
  DEMO_RATES,
  type DemoAccount,
  type DemoAccountKey,
  type DemoItem,
  LATEST_ITEMS,
  MONTHLY_ITEMS,
  MONTHLY_TRANSFERS,
  OCCASIONAL_ITEMS,
  RECURRING_NOTES,
} from './demoProfile';
import { createSeededRandom } from './seededRandom';
import { listAccounts } from '../src/db/accountQueries';
import { recordBackupDate } from '../src/db/backupReminder';
import type { Database } from '../src/db/database';
import { updatePreferences } from '../src/db/preferences';
import { saveRateTables } from '../src/db/rateTables';
import { type RecordInput, writeRecords } from '../src/db/recordWrites';
import { DEFAULT_TRANSACTION_DETAILS } from '../src/db/transactions';
import { DEFAULT_CATEGORIES } from '../src/domain/categories';
import {
  addToMonth,
  countDaysBetween,
  getMonth,
  getMonthEnd,
  getMonthStart,
  type LocalDate,
  type Month,
  shiftDays,
  type Timestamp,
} from '../src/domain/dates';
import { type MinorUnits, sumAmounts } from '../src/domain/money';
import type { RateTable } from '../src/domain/rates';
import type { TransactionTemplate } from '../src/domain/records';

const MONTH_COUNT = 37;
const TRANSFER_DAY = 2;
const BACKUP_AGE_DAYS = 3;
const ACCOUNT_KEYS = Object.keys(DEMO_ACCOUNTS) as DemoAccountKey[];

type DatedTemplate = TransactionTemplate & { date: LocalDate };

function createDemoId(series: number, index: number): string {
  return `de300000-000${series}-4000-8000-${String(index).padStart(12, '0')}`;
}

function getAccountId(key: DemoAccountKey): string {
  return createDemoId(0, ACCOUNT_KEYS.indexOf(key));
}

/** Earlier than any instant of date in any time zone, so that what the user adds sorts later. */
function createTimestamp(date: LocalDate, offsetMs: number): Timestamp {
  return new Date(Date.parse(shiftDays(date, -1)) + offsetMs).toISOString();
}

function buildItem([note, amount, categoryKey, accountKey]: DemoItem): TransactionTemplate {
  const { id: categoryId, type } = DEFAULT_CATEGORIES[categoryKey];
  const { currency } = DEMO_ACCOUNTS[accountKey];
  const accountId = getAccountId(accountKey);
  return { type, amount, currency, accountId, toAccountId: null, toAmount: null, categoryId, note };
}

function buildTransfer(note: string, amount: MinorUnits, to: DemoAccountKey): TransactionTemplate {
  const item = buildItem([note, amount, 'other', 'checking']);
  return { ...item, type: 'transfer', toAccountId: getAccountId(to), categoryId: null };
}

function sumSpending(templates: DatedTemplate[], key: DemoAccountKey, month: Month): MinorUnits {
  const accountId = getAccountId(key);
  return sumAmounts(
    templates
      .filter((template) => template.accountId === accountId && getMonth(template.date) === month)
      .map(({ type, amount }) => (type === 'income' ? -amount : amount)),
  );
}

function generateTemplates(startDate: LocalDate, today: LocalDate): DatedTemplate[] {
  const getRandomInteger = createSeededRandom(7);
  const pickOccasionalItems = () =>
    OCCASIONAL_ITEMS.filter(([yearlyCount]) => getRandomInteger(365) < yearlyCount).map(
      ([, note, mean, category, account]): DemoItem => {
        const amount = Math.round((mean * (700 + getRandomInteger(601))) / 10_000) * 10;
        return [note, amount, category, account];
      },
    );

  const templates: DatedTemplate[] = [];
  for (let age = countDaysBetween(startDate, today); age >= 0; age--) {
    const date = shiftDays(today, -age);
    const dayOfMonth = Number(date.slice(8));
    const monthlyItems = MONTHLY_ITEMS.filter(([day]) => day === dayOfMonth);
    const dayTemplates = monthlyItems.map(([, ...item]) => buildItem(item));
    if (dayOfMonth === TRANSFER_DAY) {
      const lastMonth = addToMonth(getMonth(date), -1);
      const transfers = [
        ...MONTHLY_TRANSFERS.map((transfer) => buildTransfer(...transfer)),
        buildTransfer('Card payment', sumSpending(templates, 'visa', lastMonth), 'visa'),
        buildTransfer('ATM', sumSpending(templates, 'cash', lastMonth), 'cash'),
      ];
      dayTemplates.push(...transfers.filter(({ amount }) => amount > 0));
    }
    dayTemplates.push(...(LATEST_ITEMS[age] ?? pickOccasionalItems()).map(buildItem));
    templates.push(...dayTemplates.map((template) => ({ ...template, date })));
  }
  return templates;
}

/** Walks back from each investment's final value, undoing a month's return and contribution. */
function generateValuations(startDate: LocalDate, today: LocalDate): RecordInput[] {
  const monthEnds = Array.from({ length: MONTH_COUNT - 1 }, (_, index) =>
    getMonthEnd(addToMonth(getMonth(today), -1 - index)),
  );
  return MONTHLY_TRANSFERS.flatMap(([, contribution, key], accountIndex) => {
    const { finalValue }: DemoAccount = DEMO_ACCOUNTS[key];
    if (finalValue === undefined) return [];
    const getRandomInteger = createSeededRandom(11);
    let value = finalValue;
    return [today, ...monthEnds, startDate].map((date, index): RecordInput => {
      const createdAt = createTimestamp(date, 60_000);
      const data = { accountId: getAccountId(key), value, date, createdAt };
      const growthFactor = 1 + (getRandomInteger(57) - 22) / 1000;
      value = Math.round((value / growthFactor - contribution) / 100) * 100;
      const id = createDemoId(2 + accountIndex, index);
      return { recordType: 'valuation', id, deletedAt: null, data };
    });
  });
}

/** The rules start next month, after the last of the generated monthly items. */
function generateRecurringRules(today: LocalDate): RecordInput[] {
  const nextMonthStart = getMonthStart(addToMonth(getMonth(today), 1));
  const items = MONTHLY_ITEMS.filter(([, note]) => RECURRING_NOTES.includes(note));
  return items.map(([day, ...item], index): RecordInput => {
    const startDate = shiftDays(nextMonthStart, day - 1);
    return {
      recordType: 'recurringRule',
      id: createDemoId(9, index),
      deletedAt: null,
      data: {
        ...buildItem(item),
        frequency: 'monthly',
        startDate,
        activeFromDate: startDate,
        endDate: null,
        status: 'active',
        createdAt: createTimestamp(today, index),
      },
    };
  });
}

function generateRateTables(today: LocalDate): RateTable[] {
  return Array.from({ length: MONTH_COUNT }, (_, age) => ({
    date: getMonthStart(addToMonth(getMonth(today), -age)),
    rates: { ...DEMO_RATES, EUR: DEMO_RATES.EUR + Math.round(Math.sin(age / 4) * 30) / 1000 },
  }));
}

function generateRecords(today: LocalDate): RecordInput[] {
  const startDate = getMonthStart(addToMonth(getMonth(today), 1 - MONTH_COUNT));
  const accounts = ACCOUNT_KEYS.map((key, sortOrder): RecordInput => {
    const { name, kind, currency, openingBalance } = DEMO_ACCOUNTS[key];
    const createdAt = `${startDate}T12:00:00.000Z`;
    return {
      recordType: 'account',
      id: getAccountId(key),
      deletedAt: null,
      data: { name, kind, currency, openingBalance, status: 'active', sortOrder, createdAt },
    };
  });
  const transactions = generateTemplates(startDate, today).map((template, index): RecordInput => ({
    recordType: 'transaction',
    id: createDemoId(1, index),
    deletedAt: null,
    data: {
      ...DEFAULT_TRANSACTION_DETAILS,
      ...template,
      createdAt: createTimestamp(template.date, index),
    },
  }));
  return [
    ...accounts,
    ...generateValuations(startDate, today),
    ...transactions,
    ...generateRecurringRules(today),
  ];
}

/** Writes three years of a saver's ledger, ending on today. Does nothing if an account exists. */
export function seedDemoLedger(database: Database, today: LocalDate): Promise<void> {
  return database.write(async (session) => {
    if ((await listAccounts(session)).length > 0) return;
    await writeRecords(session, generateRecords(today));
    await saveRateTables(session, generateRateTables(today));
    await recordBackupDate(session, shiftDays(today, -BACKUP_AGE_DAYS));
    await updatePreferences(session, {
      baseCurrency: 'USD',
      defaultAccountId: getAccountId('cash'),
    });
  });
}
