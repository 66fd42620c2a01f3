import { loadCsvFixture } from '../fixtures/csv';
import { captureScreen, expect, getButton, openApp, test } from '../support/browser';
import { chooseCsvFile, createLargeStatement } from '../support/browserImport';

const STATEMENT = `Posted Date,Description,Debit,Credit
13/01/2027,Corner Market,54.12,
12/01/2027,City Power,88.00,
11/01/2027,Shell,41.30,
08/01/2027,Acme Payroll,,2125.00
07/01/2027,Netflix,15.49,
06/01/2027,Hotel deposit,pending,
05/01/2027,Starbucks,4.50,`;

test('statement', async ({ page }) => {
  await openApp(page, '/import', { isDemo: true });
  await captureScreen(page, 'import-start');
  await chooseCsvFile(page, 'statement.csv', STATEMENT);
  await expect(getButton(page, /^Import \d/)).toBeVisible();
  await captureScreen(page, 'import-review');
  await getButton(page, /^Amount/).click();
  await captureScreen(page, 'import-amount');
  await getButton(page, /^Money out/).click();
  await captureScreen(page, 'import-columns');
  await page.getByRole('radio', { name: /^Debit/ }).click();
  await getButton(page, 'Done').click();
  await getButton(page, /^Import \d/).click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await captureScreen(page, 'import-done');

  await chooseCsvFile(
    page,
    'statement.csv',
    STATEMENT.replace('Shell', 'SHELL 0412'),
    'Import another file',
  );
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
  await getButton(page, /^Already here/).click();
  await captureScreen(page, 'import-duplicates');

  await page.reload();
  await expect(page.getByText('Last import')).toBeVisible();
  await captureScreen(page, 'import-last');
  await getButton(page, 'Undo this import').click();
  await captureScreen(page, 'import-undo');
});

test('question and new account', async ({ page }) => {
  await openApp(page, '/import');
  await chooseCsvFile(
    page,
    'checking_2026.csv',
    `Date,Description,Amount\n03/04/2026,${'Long note '.repeat(25)},-12.50\nsoon,Rent,-900`,
  );
  await expect(page.getByText(/^Which day/)).toBeVisible();
  await captureScreen(page, 'import-question');
  await getButton(page, /^Into account/).click();
  await captureScreen(page, 'import-new-account');
});

test('unnamed columns', async ({ page }) => {
  await openApp(page, '/import');
  await chooseCsvFile(page, 'wells-fargo.csv', loadCsvFixture('wells-fargo'));
  await expect(getButton(page, 'They look right')).toBeVisible();
  await captureScreen(page, 'import-unnamed-columns');
  await getButton(page, /^More/).click();
  await captureScreen(page, 'import-more');
});

test('rows that need a look', async ({ page }) => {
  await openApp(page, '/import');
  await chooseCsvFile(page, 'alipay.csv', loadCsvFixture('alipay'));
  await getButton(page, /^Need a look/).click();
  await captureScreen(page, 'import-errors');
});

for (const name of ['ynab', 'net-worth-spreadsheet']) {
  test(name, async ({ page }) => {
    await openApp(page, '/import');
    await chooseCsvFile(page, `${name}.csv`, loadCsvFixture(name));
    await expect(getButton(page, /^Import \d/)).toBeVisible();
    await captureScreen(page, `import-${name}`);
  });
}

test('German on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 844 });
  await openApp(page, '/import', { settings: { language: 'de' } });
  await chooseCsvFile(page, 'Umsatzanzeige.csv', loadCsvFixture('ing'), 'Datei auswählen');
  await expect(page.getByText('Vorschau')).toBeVisible();
  await captureScreen(page, 'import-german');
});

test('progress', async ({ page }) => {
  await openApp(page, '/import');
  await chooseCsvFile(page, 'history.csv', createLargeStatement(100_000));
  await getButton(page, /^Import \d/).click({ timeout: 60_000 });
  await captureScreen(page, 'import-progress');
});

test('refusal', async ({ page }) => {
  await openApp(page, '/import');
  await chooseCsvFile(page, 'budget.xlsx', 'PK\x03\x04');
  await captureScreen(page, 'import-refusal');
});
