import type { Database } from './database';
import { getLearnedCategoryIds, listFrequentPhrases } from './suggestions';
import { updateTransaction } from './transactions';
import { addAccount, addTransaction } from '../../tests/support/factories';
import { createTestDatabase, TEST_TODAY } from '../../tests/support/testDatabase';
import { DEFAULT_CATEGORIES } from '../domain/categories';

const { food, health, other } = DEFAULT_CATEGORIES;

let database: Database;
let addExpense;

beforeEach(async () => {
  database = await createTestDatabase();
  const { id } = await addAccount(database);
  addExpense = (input) => addTransaction(database, { accountId: id, ...input });
});

test('correcting an older transaction teaches its category', async () => {
  const { id } = await addExpense({ note: 'Açaí', categoryId: food.id });
  await addExpense({ note: 'ACAI', categoryId: food.id });

  await database.write((session) => updateTransaction(session, id, { categoryId: health.id }));

  expect(await database.read(getLearnedCategoryIds)).toEqual(new Map([['acai', health.id]]));
});

test('the fallback category is not learned', async () => {
  await addExpense({ note: 'Gizmo', categoryId: other.id });

  expect((await database.read(getLearnedCategoryIds)).size).toBe(0);
});

test('frequent phrases are the repeated notes, most used first, at their latest amount', async () => {
  for (const amount of [4_00, 4_50, 5_00]) await addExpense({ note: 'Coffee', amount });
  for (const amount of [16_00, 15_00]) await addExpense({ note: 'Lunch', amount });
  await addExpense({ note: 'Sofa' });

  expect(await database.read((session) => listFrequentPhrases(session, TEST_TODAY, 5))).toEqual([
    { note: 'Coffee', amount: 5_00, currency: 'USD' },
    { note: 'Lunch', amount: 15_00, currency: 'USD' },
  ]);
});
