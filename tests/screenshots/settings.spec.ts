import { captureScreen, expect, getButton, openApp, test } from '../support/browser';

async function scrollTo(page, text) {
  await page.getByText(text).last().scrollIntoViewIfNeeded();
}

async function pickBackupFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a backup file').click();
  await (await chooser).setFiles(file);
}

test('settings and privacy', async ({ page }) => {
  await openApp(page, '/settings', { isDemo: true });
  await captureScreen(page, 'settings');
  await getButton(page, /^Theme/).click();
  await captureScreen(page, 'settings-theme');
  await page.getByRole('radio', { name: 'System' }).click();
  await scrollTo(page, /^Version/);
  await captureScreen(page, 'settings-end');
  await getButton(page, 'What leaves this phone').click();
  await captureScreen(page, 'privacy');
  await scrollTo(page, /^The names of screens/);
  await captureScreen(page, 'privacy-end');
});

test('categories', async ({ page }) => {
  await openApp(page, '/categories', { isDemo: true });
  await getButton(page, /^Food/).click();
  await page.getByRole('textbox', { name: 'Keywords' }).fill('canteen, Joe’s Diner, bento');
  await getButton(page, 'Add keyword').click();
  await captureScreen(page, 'category-editor');
  await getButton(page, 'Change icon').click();
  await expect(page.getByRole('radio', { name: /^Icon 1 of/ })).toBeInViewport();
  await captureScreen(page, 'category-icons');
  await page.getByRole('radio', { name: /^Icon 1 of/ }).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'categories');
  await getButton(page, 'Add category').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'category-new-error');
});

test('no recurring entries', async ({ page }) => {
  await openApp(page, '/recurring');
  await captureScreen(page, 'recurring-empty');
});

test('recurring entries', async ({ page }) => {
  await openApp(page, '/recurring', { isDemo: true });
  await getButton(page, /^Gym/).click();
  await getButton(page, /^Pause/).click();
  await captureScreen(page, 'recurring');
  await getButton(page, /^Rent/).click();
  await captureScreen(page, 'recurring-actions');
  await getButton(page, /^Edit/).click();
  await captureScreen(page, 'recurring-editor');
});

test('backup and restore', async ({ page }) => {
  await openApp(page, '/', { isDemo: true });
  await page.clock.setSystemTime(new Date('2027-04-13T12:00:00'));
  await page.reload();
  await expect(getButton(page, /^Netflix/)).toBeVisible();
  await captureScreen(page, 'backup-reminder');
  await getButton(page, /^Back up your entries/).click();
  await captureScreen(page, 'backup');
  const download = page.waitForEvent('download');
  await getButton(page, 'Create backup').click();
  const backupPath = await (await download).path();
  await pickBackupFile(page, { name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from('a,b\n') });
  await captureScreen(page, 'backup-refused');
  await pickBackupFile(page, backupPath);
  await expect(page.getByText('In this file')).toBeVisible();
  await captureScreen(page, 'backup-review');
  await getButton(page, 'Restore this backup').click();
  await captureScreen(page, 'backup-confirmation');
  await getButton(page, 'Replace my data').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
});

test('backup progress', async ({ page }) => {
  test.skip(Boolean(process.env.SCREENSHOT_AUDIT), 'axe needs the timers that this test pauses');
  await openApp(page, '/backup', { isDemo: true });
  await expect(getButton(page, 'Create backup')).toBeVisible();
  // The export waits on a timer after each section, so a paused clock holds it at its first one.
  await page.clock.pauseAt(new Date('2027-01-13T13:00:00'));
  await getButton(page, 'Create backup').click();
  await captureScreen(page, 'backup-progress');
});

test('app lock', async ({ page }) => {
  // Playwright dismisses the preview's prompt, which leaves the app locked.
  await openApp(page, '/', { settings: { isAppLockEnabled: true } });
  await captureScreen(page, 'app-lock');
});
