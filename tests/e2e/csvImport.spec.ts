import { loadCsvFixture } from '../fixtures/csv';
import { expect, getButton, openApp, test } from '../support/browser';
import { chooseCsvFile, createLargeStatement } from '../support/browserImport';

test('an import can be undone after a restart', async ({ page }) => {
  await openApp(page, '/import');
  await chooseCsvFile(page, 'mufg.csv', loadCsvFixture('mufg'));
  await getButton(page, 'Import 2 entries').click();
  await expect(getButton(page, 'Mufg, Bank, ¥348,720')).toBeVisible();

  await page.reload();
  await getButton(page, 'Undo this import').click();
  await getButton(page, 'Undo import').click();
  await expect(page.getByText('Import undone')).toBeVisible();

  await chooseCsvFile(page, 'mufg.csv', loadCsvFixture('mufg'));
  await expect(getButton(page, 'New, 2')).toBeVisible();
});

test('a large import keeps drawing, and canceling it adds nothing', async ({ page }) => {
  await openApp(page, '/import');
  await chooseCsvFile(page, 'history.csv', createLargeStatement(60_000));
  await getButton(page, 'Import 60,000 entries').click({ timeout: 60_000 });
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );

  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Import 60,000 entries')).toBeVisible();

  await page.reload();
  await chooseCsvFile(page, 'history.csv', createLargeStatement(10));
  await expect(getButton(page, 'Already here, 0')).toBeVisible();
});
