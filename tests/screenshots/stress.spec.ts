import { captureScreen, expect, getButton, openApp, test } from '../support/browser';

// Tall, so that one picture holds most of a screen.
test.use({ viewport: { width: 390, height: 1000 } });

function openStressLedger(page, path) {
  return openApp(page, `${path}?demo=stress`);
}

test('log and editor', async ({ page }) => {
  await openStressLedger(page, '/');
  await captureScreen(page, 'stress-log');
  await getButton(page, /^Anniversary/)
    .first()
    .click();
  await captureScreen(page, 'stress-editor');
  await getButton(page, /^Category/).click();
  await captureScreen(page, 'stress-editor-category');
  await page.keyboard.press('Escape');
  await getButton(page, /^Account/).click();
  await captureScreen(page, 'stress-editor-account');
});

test('assistant', async ({ page }) => {
  await openStressLedger(page, '/');
  await getButton(page, 'Open the assistant').click();
  const field = page.getByRole('textbox', { name: 'Phrase' });
  await field.fill('Dinner with the whole family at the old harbor 999999999.99');
  await captureScreen(page, 'stress-draft');
  await field.fill('How much did I spend this month?');
  await expect(page.getByText('You spent')).toBeVisible();
  await captureScreen(page, 'stress-answer');
});

test('search', async ({ page }) => {
  await openStressLedger(page, '/search');
  await page.getByLabel('Search notes').fill('dinner');
  await captureScreen(page, 'stress-search');
});

test('accounts', async ({ page }) => {
  await openStressLedger(page, '/accounts');
  await captureScreen(page, 'stress-accounts');
  await getButton(page, /^Wertpapier/).click();
  await captureScreen(page, 'stress-account');
  await getButton(page, 'Update value').click();
  await captureScreen(page, 'stress-valuation');
});

for (const route of ['net-worth', 'independence', 'check-in', 'recurring', 'settings']) {
  test(route, async ({ page }) => {
    await openStressLedger(page, `/${route}`);
    await captureScreen(page, `stress-${route}`);
  });
}
