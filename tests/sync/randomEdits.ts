import { createAccount, deleteAccount, restoreAccount, updateAccount } from '../../src/db/accounts';
import { updateCategory } from '../../src/db/categories';
import { updatePreferences } from '../../src/db/preferences';
import { findRecord, listRecords, toSyncRecord } from '../../src/db/records';
import {
  createTransaction,
  deleteTransaction,
  restoreTransaction,
  updateTransaction,
} from '../../src/db/transactions';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { PREFERENCES_ID } from '../../src/domain/records';
import { TEST_TODAY } from '../support/testDatabase';

/** Few targets, so that phones often edit the same record. */
const TARGET_COUNT = 3;

/** Makes one edit through the real repositories. Returns the record before and after it. */
export async function writeRandomEdit(session, getRandomInteger) {
  const pickItem = (items) => items[getRandomInteger(items.length)];
  const pickId = async (recordType) =>
    pickItem(await listRecords(session, recordType, { limit: TARGET_COUNT }))?.id;
  const text = `Edit ${getRandomInteger(1_000_000)}`;
  const accountId = await pickId('account');
  const transactionId = await pickId('transaction');
  const categoryId = DEFAULT_CATEGORIES.food.id;
  const amount = 1 + getRandomInteger(10_000);

  const edits = [
    ['category', categoryId, () => updateCategory(session, categoryId, { name: text })],
    [
      'preferences',
      PREFERENCES_ID,
      () => updatePreferences(session, { baseCurrency: pickItem(['USD', 'EUR', 'JPY']) }),
    ],
    ['account', null, () => createAccount(session, { name: text, kind: 'cash', currency: 'USD' })],
  ];
  if (accountId) {
    const input = { type: 'expense', amount, accountId, date: TEST_TODAY, note: text };
    edits.push(
      ['account', accountId, () => updateAccount(session, accountId, { name: text })],
      [
        'account',
        accountId,
        () => pickItem([deleteAccount, restoreAccount, restoreAccount])(session, accountId),
      ],
      ['transaction', null, () => createTransaction(session, input)],
      ['transaction', null, () => createTransaction(session, { ...input, type: 'income' })],
    );
  }
  if (transactionId) {
    edits.push(
      [
        'transaction',
        transactionId,
        () => updateTransaction(session, transactionId, { note: text }),
      ],
      ['transaction', transactionId, () => updateTransaction(session, transactionId, { amount })],
      ['transaction', transactionId, () => deleteTransaction(session, transactionId)],
      ['transaction', transactionId, () => restoreTransaction(session, transactionId)],
    );
  }

  const [recordType, id, writeEdit] = pickItem(edits);
  const readRecord = async (recordId) =>
    toSyncRecord(recordType, await findRecord(session, recordType, recordId));
  const before = id && (await readRecord(id));
  const created = await writeEdit();
  return { before, after: await readRecord(id ?? created.id) };
}
