import {
  archiveCategory,
  createCategory,
  deleteCategory,
  listCategories,
  updateCategory,
} from './categories';
import type { Database } from './database';
import { addAccount, addTransaction } from '../../tests/support/factories';
import { createTestDatabase } from '../../tests/support/testDatabase';
import { DEFAULT_CATEGORIES } from '../domain/categories';

const { food, other, otherIncome } = DEFAULT_CATEGORIES;

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const readCategoryIds = async () => (await database.read(listCategories)).map(({ id }) => id);

test('a new category is listed after the defaults and before the fallbacks', async () => {
  const { id } = await database.write((session) =>
    createCategory(session, { name: 'Pets', type: 'expense', icon: 'paw' }),
  );

  expect((await readCategoryIds()).slice(-3)).toEqual([id, other.id, otherIncome.id]);
});

test('adding keywords to a default category keeps its translated name', async () => {
  const category = await database.write((session) =>
    updateCategory(session, food.id, { keywords: ['ramen'] }),
  );

  expect(category).toMatchObject({ name: null, icon: food.icon, keywords: ['ramen'] });
});

test('an unused category can be deleted', async () => {
  await database.write((session) => deleteCategory(session, food.id));

  expect(await readCategoryIds()).not.toContain(food.id);
});

test('a category in use cannot be deleted', async () => {
  await addTransaction(database, {
    accountId: (await addAccount(database)).id,
    categoryId: food.id,
  });

  const write = database.write((session) => deleteCategory(session, food.id));

  await expect(write).rejects.toMatchObject({ code: 'inUse' });
});

test('an archived category takes no new transaction', async () => {
  const account = await addAccount(database);
  await database.write((session) => archiveCategory(session, food.id));

  const write = addTransaction(database, { accountId: account.id, categoryId: food.id });

  await expect(write).rejects.toMatchObject({ code: 'archived', field: 'categoryId' });
});

test.each([archiveCategory, deleteCategory])(
  '%p refuses a fallback category',
  async (operation) => {
    const write = database.write((session) => operation(session, other.id));

    await expect(write).rejects.toMatchObject({ code: 'immutable' });
  },
);
