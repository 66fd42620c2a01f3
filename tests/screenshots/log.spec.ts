import { captureScreen, getButton, openApp, test } from '../support/browser';

test('empty log', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'log-empty');
  await getButton(page, 'Add entry').click();
  await captureScreen(page, 'editor-no-account');
});

test('log and search', async ({ page }) => {
  await openApp(page, '/', { isDemo: true });
  await captureScreen(page, 'log');
  await getButton(page, /Go to a month/).click();
  await captureScreen(page, 'log-months');
  await getButton(page, 'This month').click();
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-start');
  await page.getByLabel('Search notes').fill('lunch');
  await captureScreen(page, 'search-results');
  await page.getByLabel('Search notes').fill('zeppelin');
  await captureScreen(page, 'search-empty');
});

test('editor', async ({ page }) => {
  await openApp(page, '/', { isDemo: true });
  await getButton(page, 'Add entry').click();
  for (const key of ['1', '2', 'Decimal point', '5', 'Multiply', '2'])
    await getButton(page, key).click();
  await captureScreen(page, 'editor-new');
  await getButton(page, /^Category/).click();
  await captureScreen(page, 'editor-category');
  await page.getByRole('radio', { name: 'Food' }).click();
  await getButton(page, /^Date/).click();
  await captureScreen(page, 'editor-date');
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await page.getByRole('radio', { name: 'Transfer' }).click();
  await getButton(page, /^To,/).click();
  await captureScreen(page, 'editor-account');
  await page.getByRole('radio', { name: 'Euro account' }).click();
  await captureScreen(page, 'editor-transfer');
  for (const key of ['Divide', '0']) await getButton(page, key).click();
  await captureScreen(page, 'editor-error');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'editor-discard');
});

test('stored entry', async ({ page }) => {
  await openApp(page, '/', { isDemo: true });
  await getButton(page, /−\$/).first().click();
  await captureScreen(page, 'editor-stored');
  await getButton(page, 'Delete entry').click();
  await captureScreen(page, 'log-undo');
});

test('unknown link', async ({ page }) => {
  await openApp(page, '/unknown');
  await captureScreen(page, 'not-found');
});
