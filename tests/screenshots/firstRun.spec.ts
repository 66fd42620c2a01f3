import { captureScreen, openApp, test } from '../support/browser';

test('welcome', async ({ page }) => {
  await openApp(page, '/', { settings: { isWelcomeDone: false } });
  await captureScreen(page, 'welcome');
});
