import { captureScreen, getButton, openApp, test } from '../support/browser';

async function deleteEntry(page) {
  await openApp(page, '/', { isDemo: true });
  await getButton(page, /^Lunch/)
    .first()
    .click();
  await getButton(page, 'Delete entry').click();
}

test('a toast beside a sheet', async ({ page }) => {
  await deleteEntry(page);
  await getButton(page, 'Open the assistant').click();
  await captureScreen(page, 'toast-sheet');
});

test('a toast above a footer', async ({ page }) => {
  await deleteEntry(page);
  await getButton(page, 'Add entry').click();
  await captureScreen(page, 'toast-footer');
});

// An open dialog keeps its language, so the variants of the other specs show it in English.
test('German dialogs on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/accounts', { isDemo: true, settings: { language: 'de' } });
  await getButton(page, /^Brokerage/).click();
  await getButton(page, 'Löschen').click();
  await getButton(page, 'Konto löschen').click();
  await captureScreen(page, 'account-delete-small');
  await getButton(page, 'Abbrechen').click();
  await getButton(page, 'Zurück').click();
  await page.getByRole('tab', { name: 'Einstellungen' }).click();
  await getButton(page, 'Alle Daten löschen').click();
  await captureScreen(page, 'delete-all-small');
});
