import { captureScreen, expect, getButton, openApp, test } from '../support/browser';
import { requestCode, submitSignIn } from '../support/server';

const EMAIL = 'sam@example.com';

test('email and code', async ({ page, context }) => {
  await openApp(page, '/sign-in');
  await captureScreen(page, 'sign-in-email');

  await context.setOffline(true);
  await page.getByLabel('Email', { exact: true }).fill(EMAIL);
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'sign-in-offline');

  await context.setOffline(false);
  await requestCode(page, EMAIL);
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('6-digit code').fill('481000');
  await captureScreen(page, 'sign-in-wrong-code');
});

test('keeping guest data and the first sync', async ({ page }) => {
  await openApp(page, '/sign-in', { isDemo: true });
  await page.evaluate(() => {
    const { server } = window.fakeApi;
    const { pullRecords } = server;
    server.pullRecords = (token, since, limit) =>
      Number(since) > 500 ? new Promise(() => {}) : pullRecords(token, since, limit);
  });
  await submitSignIn(page, EMAIL);
  await captureScreen(page, 'sign-in-keep-data');

  await getButton(page, "Don't keep it").click();
  await captureScreen(page, 'sign-in-erase-data');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep my data').click();
  await expect(page.getByText(/^750 of/)).toBeVisible();
  await captureScreen(page, 'sign-in-first-sync');
});

test('signing out and deleting', async ({ page }) => {
  await openApp(page, '/settings');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, EMAIL);
  await expect(page.getByText('Synced just now')).toBeVisible();
  await captureScreen(page, 'sync-synced');

  await getButton(page, 'Delete all data').click();
  await captureScreen(page, 'delete-scope');
  await getButton(page, 'Everywhere').click();
  await captureScreen(page, 'delete-everywhere');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'sign-out');
  await getButton(page, 'Keep data and sign out').click();
  await page.getByText('Signed out', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sync-signed-out');
});

test('sync problems and another user', async ({ page, context }) => {
  await openApp(page, '/settings', { isDemo: true });
  await captureScreen(page, 'sync-guest');
  await page.evaluate(() => {
    window.fakeApi.server.isRecordValid = ({ data }) =>
      !(data.note === 'Rent' && data.date > '2026-11');
  });
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, EMAIL);
  await getButton(page, 'Keep my data').click();
  await expect(page.getByText('Synced just now')).toBeVisible({ timeout: 60_000 });
  await getButton(page, 'Show').click();
  await captureScreen(page, 'sync-rejected');
  await page.keyboard.press('Escape');

  await context.setOffline(true);
  await captureScreen(page, 'sync-offline');

  await page.evaluate(() => window.fakeApi.server.endSessions());
  await context.setOffline(false);
  await captureScreen(page, 'sync-expired');

  await getButton(page, 'Sign in again').click();
  await submitSignIn(page, 'alex@example.com');
  await captureScreen(page, 'sign-in-other-user');
});

test('recovery', async ({ page }) => {
  await openApp(page, '/settings');
  await page.evaluate(() => {
    Intl.DateTimeFormat = undefined;
  });
  await page.getByRole('tab', { name: 'Log' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'recovery');
});
