import fc from 'fast-check';

import { addAccount } from './factories';
import { createTestDatabase } from './testDatabase';
import { deleteAccount, restoreAccount } from '../../src/db/accounts';
import type { WriteSession } from '../../src/db/session';
import {
  createTransaction,
  deleteTransaction,
  restoreTransaction,
  updateTransaction,
} from '../../src/db/transactions';
import { createValuation, deleteValuation } from '../../src/db/valuations';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { TRANSACTION_SOURCES, TRANSACTION_TYPES } from '../../src/domain/records';
import { ValidationError } from '../../src/domain/validationError';

const ACCOUNT_CURRENCIES = ['USD', 'USD', 'USD', 'EUR'];

/** Few dates, so that records often share a day, and both edges of a month. */
export const dateArbitrary = fc.constantFrom(
  '2025-12-31',
  '2026-01-01',
  '2026-01-15',
  '2026-01-31',
  '2026-02-01',
  '2026-04-10',
);

const operationArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 2, arbitrary: fc.constant('create') },
    { weight: 2, arbitrary: fc.constantFrom('update', 'delete', 'restore', 'addValuation') },
    { weight: 1, arbitrary: fc.constantFrom('deleteValuation', 'deleteAccount', 'restoreAccount') },
  ),
  targetIndex: fc.nat(),
  accountIndex: fc.nat(),
  toAccountIndex: fc.nat(),
  fields: fc.record({
    type: fc.constantFrom(...TRANSACTION_TYPES),
    amount: fc.integer({ min: 1, max: 99_999_999_999 }),
    toAmount: fc.integer({ min: 1, max: 100_000 }),
    categoryId: fc.constantFrom(null, null, DEFAULT_CATEGORIES.food.id),
    date: dateArbitrary,
    source: fc.constantFrom(...TRANSACTION_SOURCES),
    isOneOff: fc.boolean(),
  }),
});

export const operationsArbitrary = fc.array(operationArbitrary, {
  minLength: 10,
  maxLength: 50,
  size: 'max',
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const pickId = (ids: string[], index: number) => ids[index % ids.length] ?? '';

/** Applies operations to four accounts through the repositories, skipping those that they refuse. */
export async function createRandomLedger(operations: Operation[]) {
  const database = await createTestDatabase();
  const accountIds: string[] = [];
  const transactionIds: string[] = [];
  const valuationIds: string[] = [];
  for (const currency of ACCOUNT_CURRENCIES) {
    accountIds.push((await addAccount(database, { currency, openingBalance: 1000 })).id);
  }

  function applyOperation(session: WriteSession, operation: Operation): Promise<unknown> {
    const { kind, targetIndex, accountIndex, toAccountIndex, fields } = operation;
    const accountId = pickId(accountIds, accountIndex);
    const transactionId = pickId(transactionIds, targetIndex);
    const input = { ...fields, accountId, toAccountId: pickId(accountIds, toAccountIndex) };
    const valuation = { accountId, value: fields.amount, date: fields.date };
    return {
      create: async () => transactionIds.push((await createTransaction(session, input)).id),
      update: () => updateTransaction(session, transactionId, input),
      delete: () => deleteTransaction(session, transactionId),
      restore: () => restoreTransaction(session, transactionId),
      addValuation: async () => valuationIds.push((await createValuation(session, valuation)).id),
      deleteValuation: () => deleteValuation(session, pickId(valuationIds, targetIndex)),
      deleteAccount: () => deleteAccount(session, accountId),
      restoreAccount: () => restoreAccount(session, accountId),
    }[kind]();
  }

  for (const operation of operations) {
    try {
      await database.write((session) => applyOperation(session, operation));
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
    }
  }
  return { database, accountIds };
}
