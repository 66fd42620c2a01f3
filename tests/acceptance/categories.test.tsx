import { listCategories } from '../../src/db/categories';
import { DEFAULT_CATEGORIES } from '../../src/domain/categories';
import { addAccount, addTransaction } from '../support/factories';
import { createPhone, pressControl, renderApp, screen, typeText } from '../support/renderApp';

async function openCategory(name, phone) {
  await renderApp(phone, '/categories');
  await pressControl(name);
}

async function readCategory({ database }, predicate) {
  return (await database.read(listCategories)).find(predicate);
}

const isFood = ({ id }) => id === DEFAULT_CATEGORIES.food.id;

test('a new category is saved with its icon and keywords', async () => {
  const phone = await createPhone();
  await openCategory('Add category', phone);

  await typeText('Name', 'Hobbies');
  await pressControl('Change icon');
  await pressControl(/^Icon 1 of/, 'radio');
  await typeText('Keywords', 'yarn, paint');
  await pressControl('Save');

  expect(await readCategory(phone, ({ name }) => name === 'Hobbies')).toMatchObject({
    icon: DEFAULT_CATEGORIES.food.icon,
    keywords: ['yarn', 'paint'],
  });
});

test("another category's name is refused", async () => {
  await openCategory('Add category', await createPhone());

  await typeText('Name', 'food');
  await pressControl('Save');

  expect(screen.getByText('Another category has this name.')).toBeOnTheScreen();
});

test('a renamed category is listed under its new name', async () => {
  await openCategory('Food', await createPhone());

  await typeText('Name', 'Eating out');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Eating out' })).toBeOnTheScreen();
});

test('a default category keeps its translated name after a keyword is added', async () => {
  const phone = await createPhone();
  await openCategory('Food', phone);

  await typeText('Keywords', 'canteen');
  await pressControl('Add keyword');
  await pressControl('Save');

  expect(await readCategory(phone, isFood)).toMatchObject({ name: null, keywords: ['canteen'] });
});

test('a category in use can be archived but not deleted', async () => {
  const phone = await createPhone();
  const { id: accountId } = await addAccount(phone.database);
  await addTransaction(phone.database, { accountId, categoryId: DEFAULT_CATEGORIES.food.id });
  await openCategory('Food', phone);

  await pressControl(/^Archive/);

  expect(await readCategory(phone, isFood)).toMatchObject({ status: 'archived' });
  expect(screen.queryByRole('button', { name: 'Delete category' })).toBeNull();
});

test('an unused category is deleted', async () => {
  const phone = await createPhone();
  await openCategory('Food', phone);

  await pressControl('Delete category');

  expect(await readCategory(phone, isFood)).toBeUndefined();
});

test('Undo brings a deleted category back', async () => {
  await openCategory('Food', await createPhone());
  await pressControl('Delete category');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'Food' })).toBeOnTheScreen();
});

test('the fallback category cannot be archived', async () => {
  await openCategory('Other', await createPhone());

  expect(await screen.findByText(/this category always stays/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Archive/ })).toBeNull();
});
