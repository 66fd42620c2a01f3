import type { DefaultCategoryKey } from '../src/domain/categories';
import type { Currency } from '../src/domain/currencies';
import type { MinorUnits } from '../src/domain/money';
import type { AccountKind } from '../src/domain/records';

export interface DemoAccount {
  name: string;
  kind: AccountKind;
  currency: Currency;
  openingBalance: MinorUnits;
  /** Today's market value of an investment; earlier valuations are derived from it. */
  finalValue?: MinorUnits;
}

function defineAccount(name: string, kind: AccountKind, openingBalance: MinorUnits): DemoAccount {
  return { name, kind, currency: 'USD', openingBalance };
}

export const DEMO_ACCOUNTS = {
  cash: defineAccount('Cash', 'cash', 240_00),
  checking: defineAccount('Checking', 'bank', 6_400_00),
  savings: defineAccount('Savings', 'bank', 14_000_00),
  euro: { ...defineAccount('Euro account', 'bank', 5_200_00), currency: 'EUR' },
  brokerage: { ...defineAccount('Brokerage', 'investment', 0), finalValue: 226_480_00 },
  retirement: { ...defineAccount('Retirement', 'investment', 0), finalValue: 147_920_00 },
  visa: defineAccount('Visa', 'credit', 0),
} satisfies Record<string, DemoAccount>;

export type DemoAccountKey = keyof typeof DEMO_ACCOUNTS;

export type DemoItem = [
  note: string,
  amount: MinorUnits,
  category: DefaultCategoryKey,
  account: DemoAccountKey,
];

export const MONTHLY_ITEMS: [dayOfMonth: number, ...DemoItem][] = [
  [1, 'Salary', 6_900_00, 'salary', 'checking'],
  [1, 'Rent', 1_650_00, 'housing', 'checking'],
  [4, 'Gym', 39_00, 'health', 'visa'],
  [6, 'Netflix', 15_49, 'subscriptions', 'visa'],
  [9, 'Internet', 55_00, 'utilities', 'checking'],
  [12, 'Car insurance', 96_00, 'insurance', 'checking'],
  [16, 'Electricity', 84_20, 'utilities', 'checking'],
  [19, 'Spotify', 11_99, 'subscriptions', 'visa'],
  [22, 'Phone', 30_00, 'utilities', 'visa'],
  [28, 'Interest', 58_40, 'investmentIncome', 'savings'],
];

/** The monthly items that also have a recurring rule. */
export const RECURRING_NOTES = ['Salary', 'Rent', 'Gym', 'Netflix', 'Internet'];

/** Transfers from Checking on the second of each month. */
export const MONTHLY_TRANSFERS: [note: string, amount: MinorUnits, account: DemoAccountKey][] = [
  ['Index funds', 2_000_00, 'brokerage'],
  ['Retirement contribution', 1_150_00, 'retirement'],
  ['Emergency fund', 250_00, 'savings'],
];

/** Each amount is a mean, from which a purchase varies by up to 30%. */
export const OCCASIONAL_ITEMS: [yearlyCount: number, ...DemoItem][] = [
  [170, 'Coffee', 4_50, 'food', 'cash'],
  [140, 'Lunch', 15_00, 'food', 'visa'],
  [36, 'Dinner out', 46_00, 'food', 'visa'],
  [62, 'Groceries', 64_00, 'groceries', 'visa'],
  [24, 'Farmers market', 22_00, 'groceries', 'cash'],
  [24, 'Taxi', 24_00, 'transport', 'visa'],
  [26, 'Gas', 42_00, 'transport', 'visa'],
  [22, 'Amazon', 44_00, 'shopping', 'visa'],
  [7, 'Clothes', 78_00, 'shopping', 'visa'],
  [14, 'Cinema', 19_00, 'entertainment', 'visa'],
  [12, 'Pharmacy', 21_00, 'health', 'visa'],
  [9, 'Haircut', 32_00, 'personalCare', 'visa'],
  [10, 'Books', 23_00, 'education', 'visa'],
  [7, 'Birthday gift', 55_00, 'gifts', 'visa'],
  [4, 'Flight', 420_00, 'travel', 'visa'],
  [5, 'Hotel', 290_00, 'travel', 'visa'],
  [4, 'Train in Europe', 85_00, 'travel', 'euro'],
  [4, 'Returned order', 38_00, 'refund', 'visa'],
];

/** Today's items, then yesterday's, in place of random ones. */
export const LATEST_ITEMS: DemoItem[][] = [
  [
    ['Coffee', 4_00, 'food', 'cash'],
    ['Taxi', 30_00, 'transport', 'visa'],
    ['Lunch', 15_00, 'food', 'visa'],
  ],
  [
    ['Groceries', 86_40, 'groceries', 'visa'],
    ['Cinema', 24_00, 'entertainment', 'visa'],
    ['Freelance design', 450_00, 'business', 'checking'],
  ],
];

export const DEMO_RATES = { AUD: 1.52, CAD: 1.37, CHF: 0.88, EUR: 0.92, GBP: 0.79, JPY: 150 };
