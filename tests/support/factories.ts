import { randomUUID } from 'node:crypto';

import { TEST_TODAY } from './testDatabase';
import { type AccountInput, createAccount } from '../../src/db/accounts';
import { getAccountBalances } from '../../src/db/balances';
import type { Database } from '../../src/db/database';
import { listTransactions } from '../../src/db/transactionQueries';
import {
  createTransaction,
  DEFAULT_TRANSACTION_DETAILS,
  type TransactionInput,
} from '../../src/db/transactions';
import { createValuation, type ValuationInput } from '../../src/db/valuations';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import type { ParsedDraft } from '../../src/domain/parser/types';
import type { Account, Transaction } from '../../src/domain/records';

const TIMESTAMP = `${TEST_TODAY}T09:00:00.000Z`;

// A build function returns a plain record. An add function writes one through its repository.

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: randomUUID(),
    updatedAt: TIMESTAMP,
    deletedAt: null,
    name: 'Cash',
    kind: 'cash',
    currency: 'USD',
    openingBalance: 0,
    status: 'active',
    sortOrder: 0,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<Transaction> = {}): Transaction {
  return {
    id: randomUUID(),
    updatedAt: TIMESTAMP,
    deletedAt: null,
    type: 'expense',
    amount: 1500,
    currency: 'USD',
    accountId: randomUUID(),
    toAccountId: null,
    toAmount: null,
    categoryId: DEFAULT_CATEGORIES.food.id,
    note: 'Lunch',
    date: TEST_TODAY,
    ...DEFAULT_TRANSACTION_DETAILS,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildParsedDraft(overrides: Partial<ParsedDraft> = {}): ParsedDraft {
  return {
    type: 'expense',
    amount: '15',
    currency: 'USD',
    isCurrencyNamed: false,
    categoryId: DEFAULT_CATEGORIES.food.id,
    accountId: null,
    toAccountId: null,
    date: TEST_TODAY,
    note: 'Lunch',
    frequency: null,
    confidence: 1,
    doubtfulFields: [],
    ...overrides,
  };
}

export function addAccount(database: Database, input: Partial<AccountInput> = {}) {
  return database.write((session) =>
    createAccount(session, { name: 'Cash', kind: 'cash', currency: 'USD', ...input }),
  );
}

export function addTransaction(
  database: Database,
  input: Partial<TransactionInput> & { accountId: string },
) {
  return database.write((session) =>
    createTransaction(session, { type: 'expense', amount: 1500, date: TEST_TODAY, ...input }),
  );
}

export function addTransfer(
  database: Database,
  source: Account,
  destination: Account,
  input: Partial<TransactionInput> = {},
) {
  const accountIds = { accountId: source.id, toAccountId: destination.id };
  return addTransaction(database, { type: 'transfer', ...accountIds, ...input });
}

export function addValuation(
  database: Database,
  input: Omit<ValuationInput, 'date'> & { date?: string },
) {
  return database.write((session) => createValuation(session, { date: TEST_TODAY, ...input }));
}

export async function readBalance(database: Database, accountId: string, date = TEST_TODAY) {
  const balances = await database.read((session) => getAccountBalances(session, date));
  return balances.find(({ account }) => account.id === accountId)?.balance;
}

/** Returns the visible transactions, newest first. */
export async function readTransactions(database: Database) {
  const page = await database.read((session) => listTransactions(session, {}, { limit: 10_000 }));
  return page.items;
}
