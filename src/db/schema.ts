import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';

import type { RateTable } from '../domain/rates';
import {
  ACCOUNT_KINDS,
  CATEGORY_TYPES,
  FREQUENCIES,
  RULE_STATUSES,
  STATUSES,
  TRANSACTION_SOURCES,
  TRANSACTION_TYPES,
} from '../domain/records';

// A pull can deliver a transaction before its account, so no table has a foreign key.

/** dirty awaits a push; rejected was refused by the server and awaits its next write. */
const SYNC_STATES = ['clean', 'dirty', 'rejected'] as const;
export type SyncState = (typeof SYNC_STATES)[number];

const IS_NOT_DELETED = sql`deleted_at is null`;
/** A query must repeat this exact condition to use the partial index that has it. */
export const IS_USER_ENTERED = sql`source not in ('import', 'recurring')`;

const recordColumns = {
  id: text('id').primaryKey(),
  updatedAt: text('updated_at').notNull(),
  deletedAt: text('deleted_at'),
  syncState: text('sync_state', { enum: SYNC_STATES }).notNull(),
};

const templateColumns = {
  type: text('type', { enum: TRANSACTION_TYPES }).notNull(),
  amount: integer('amount').notNull(),
  currency: text('currency').notNull(),
  accountId: text('account_id').notNull(),
  toAccountId: text('to_account_id'),
  toAmount: integer('to_amount'),
  categoryId: text('category_id'),
  note: text('note').notNull(),
};

export const accounts = sqliteTable(
  'accounts',
  {
    ...recordColumns,
    name: text('name').notNull(),
    kind: text('kind', { enum: ACCOUNT_KINDS }).notNull(),
    currency: text('currency').notNull(),
    openingBalance: integer('opening_balance').notNull(),
    status: text('status', { enum: STATUSES }).notNull(),
    sortOrder: integer('sort_order').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('accounts_by_sync_state').on(table.syncState)],
);

export const categories = sqliteTable(
  'categories',
  {
    ...recordColumns,
    name: text('name'),
    type: text('type', { enum: CATEGORY_TYPES }).notNull(),
    icon: text('icon').notNull(),
    keywords: text('keywords', { mode: 'json' }).$type<string[]>().notNull(),
    isDefault: integer('is_default', { mode: 'boolean' }).notNull(),
    status: text('status', { enum: STATUSES }).notNull(),
  },
  (table) => [index('categories_by_sync_state').on(table.syncState)],
);

export const transactions = sqliteTable(
  'transactions',
  {
    ...recordColumns,
    ...templateColumns,
    date: text('date').notNull(),
    source: text('source', { enum: TRANSACTION_SOURCES }).notNull(),
    rawPhrase: text('raw_phrase'),
    originalAmount: integer('original_amount'),
    originalCurrency: text('original_currency'),
    isOneOff: integer('is_one_off', { mode: 'boolean' }).notNull(),
    recurringRuleId: text('recurring_rule_id'),
    createdAt: text('created_at').notNull(),
    normalizedNote: text('normalized_note').notNull(),
  },
  (table) => [
    index('transactions_by_sync_state').on(table.syncState),
    // With the note in the index, a search reads only the matching rows from the table.
    index('transactions_by_date')
      .on(table.date, table.createdAt, table.id, table.normalizedNote)
      .where(IS_NOT_DELETED),
    // With the amounts in these two, a sum of postings reads no row from the table.
    index('transactions_by_account')
      .on(table.accountId, table.date, table.type, table.amount)
      .where(IS_NOT_DELETED),
    index('transactions_by_to_account')
      .on(table.toAccountId, table.date, table.amount, table.toAmount)
      .where(sql`${IS_NOT_DELETED} and to_account_id is not null`),
    index('user_entered_transactions_by_date')
      .on(table.date, table.createdAt, table.id)
      .where(sql`${IS_NOT_DELETED} and ${IS_USER_ENTERED}`),
    index('transactions_by_source').on(table.source, table.updatedAt).where(IS_NOT_DELETED),
    index('transactions_by_recurring_rule')
      .on(table.recurringRuleId, table.date)
      .where(sql`recurring_rule_id is not null`),
    index('transactions_by_original_currency')
      .on(table.originalCurrency)
      .where(sql`original_currency is not null`),
  ],
);

export const valuations = sqliteTable(
  'valuations',
  {
    ...recordColumns,
    accountId: text('account_id').notNull(),
    value: integer('value').notNull(),
    date: text('date').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('valuations_by_sync_state').on(table.syncState),
    index('valuations_by_date').on(table.date, table.createdAt, table.id).where(IS_NOT_DELETED),
    index('valuations_by_account')
      .on(table.accountId, table.date, table.createdAt, table.id)
      .where(IS_NOT_DELETED),
  ],
);

export const preferences = sqliteTable('preferences', {
  ...recordColumns,
  baseCurrency: text('base_currency').notNull(),
  defaultAccountId: text('default_account_id'),
});

export const fiPlans = sqliteTable('fi_plans', {
  ...recordColumns,
  currency: text('currency').notNull(),
  annualSpendingOverride: integer('annual_spending_override'),
  annualSavingOverride: integer('annual_saving_override'),
  annualLoanPaymentOverride: integer('annual_loan_payment_override'),
  balanceOverride: integer('balance_override'),
  willPayOffLoans: integer('will_pay_off_loans', { mode: 'boolean' }).notNull(),
  realReturnBasisPoints: integer('real_return_basis_points').notNull(),
  withdrawalBasisPoints: integer('withdrawal_basis_points').notNull(),
  accountIds: text('account_ids', { mode: 'json' }).$type<string[]>(),
  birthYear: integer('birth_year'),
  retirementAge: integer('retirement_age').notNull(),
  stockPercent: integer('stock_percent').notNull(),
  retirementYearCount: integer('retirement_year_count').notNull(),
});

export const recurringRules = sqliteTable(
  'recurring_rules',
  {
    ...recordColumns,
    ...templateColumns,
    frequency: text('frequency', { enum: FREQUENCIES }).notNull(),
    startDate: text('start_date').notNull(),
    activeFromDate: text('active_from_date').notNull(),
    endDate: text('end_date'),
    status: text('status', { enum: RULE_STATUSES }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [index('recurring_rules_by_sync_state').on(table.syncState)],
);

const postingColumns = {
  month: text('month').notNull(),
  accountId: text('account_id').notNull(),
  type: text('type', { enum: TRANSACTION_TYPES }).notNull(),
  /** Empty on transfers, since a primary key treats every null as distinct. */
  categoryId: text('category_id').notNull(),
  /** The other account of a transfer, else empty. */
  counterpartAccountId: text('counterpart_account_id').notNull(),
  isOneOff: integer('is_one_off', { mode: 'boolean' }).notNull(),
  /** The signed change to the balance of accountId, in its currency. */
  amount: integer('amount').notNull(),
};

/**
 * Each undeleted transaction's effect on each account: one row, or two for a transfer.
 * Defined in migrations/0000_initial.sql. Like the totals, it keeps the rows of deleted accounts.
 */
export const postings = sqliteView('postings', {
  ...postingColumns,
  transactionId: text('transaction_id').notNull(),
  date: text('date').notNull(),
  source: text('source', { enum: TRANSACTION_SOURCES }).notNull(),
  createdAt: text('created_at').notNull(),
}).existing();

/** Sums of postings, maintained by triggers. */
export const monthlyTotals = sqliteTable(
  'monthly_totals',
  { ...postingColumns, transactionCount: integer('transaction_count').notNull() },
  (table) => [
    primaryKey({
      columns: [
        table.month,
        table.accountId,
        table.type,
        table.categoryId,
        table.counterpartAccountId,
        table.isOneOff,
      ],
    }),
    index('monthly_totals_by_category').on(table.categoryId, table.counterpartAccountId),
  ],
);

/** monthlyTotals summed over categories, so that a balance reads one row a month. */
export const monthlyAccountTotals = sqliteTable(
  'monthly_account_totals',
  {
    accountId: text('account_id').notNull(),
    month: text('month').notNull(),
    /** The signed change to the balance. */
    amount: integer('amount').notNull(),
    /** The part of amount that transfers account for; the rest is income less spending. */
    transferAmount: integer('transfer_amount').notNull(),
    transactionCount: integer('transaction_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.month] })],
);

export const rateTables = sqliteTable('rate_tables', {
  month: text('month').primaryKey(),
  date: text('date').notNull(),
  rates: text('rates', { mode: 'json' }).$type<RateTable['rates']>().notNull(),
});

/** State of this phone that must commit together with records, such as the sync cursor. */
export const metadata = sqliteTable('metadata', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
