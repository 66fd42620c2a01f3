import { captureScreen, expect, getButton, openApp, test } from '../support/browser';

function setDatabaseFault(page, fault) {
  return page.evaluate((value) => localStorage.setItem('databaseFault', value), fault);
}

for (const [fault, state] of Object.entries({ hang: 'loading', error: 'load-error' })) {
  test(state, async ({ page }) => {
    await openApp(page, '/settings', { isDemo: true });
    await setDatabaseFault(page, fault);
    for (const tab of ['Log', 'Accounts', 'Net Worth']) {
      await page.getByRole('tab', { name: tab }).click();
      await captureScreen(page, `${state}-${tab.toLowerCase().replace(' ', '-')}`);
    }
  });
}

test('database error', async ({ page }) => {
  await openApp(page);
  await setDatabaseFault(page, 'error');
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'database-error');
});
