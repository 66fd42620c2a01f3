import { captureScreen, getButton, openApp, test } from '../support/browser';

test('first account', async ({ page }) => {
  await openApp(page, '/accounts');
  await captureScreen(page, 'accounts-empty');
  await getButton(page, 'Create your first account').click();
  await getButton(page, /^Kind/).click();
  await captureScreen(page, 'account-editor-kind');
  await page.getByRole('radio', { name: 'Investment' }).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'account-editor-error');
  await page.getByLabel('Name').fill('Brokerage');
  await getButton(page, /^Currency/).click();
  await captureScreen(page, 'account-editor-currency');
  await page.getByRole('radio', { name: 'US Dollar' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, /^Brokerage/).click();
  await captureScreen(page, 'account-empty');
});

test('account detail', async ({ page }) => {
  await openApp(page, '/accounts', { isDemo: true });
  await captureScreen(page, 'accounts');
  await getButton(page, /^Brokerage/).click();
  await captureScreen(page, 'account-investment');
  await getButton(page, 'Update value').click();
  await captureScreen(page, 'account-valuation');
  await page.keyboard.press('Escape');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-delete');
  await getButton(page, 'Archive instead').click();
  await captureScreen(page, 'account-archived');
  await getButton(page, 'Back').click();
  await getButton(page, /^Visa/).click();
  await captureScreen(page, 'account-credit');
  await getButton(page, 'Edit account').click();
  await captureScreen(page, 'account-editor-locked');
});

test('check-in', async ({ page }) => {
  await openApp(page, '/check-in', { isDemo: true });
  await page.getByRole('checkbox', { name: 'Cash is right' }).click();
  await getButton(page, /^Savings/).click();
  for (const key of [...'18250', 'Done']) await getButton(page, key).click();
  await captureScreen(page, 'check-in');
});
