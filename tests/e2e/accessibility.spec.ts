import { listAxeViolations, listLayoutProblems, listVisibleAmounts } from '../support/audit';
import { expect, getButton, openApp, test } from '../support/browser';

/** Opens each main screen in turn, and collects what listProblems finds on it. */
async function auditMainScreens(page, listProblems) {
  const problems = [];

  async function auditScreen(name, loadedElement) {
    await expect(loadedElement).toBeVisible();
    problems.push(...(await listProblems(page)).map((problem) => `${name}: ${problem}`));
  }

  function openTab(name) {
    return page.getByRole('tab', { name }).click();
  }

  await auditScreen('Log', getButton(page, /^Freelance design/));
  await getButton(page, /^Freelance design/).click();
  await auditScreen('editor', getButton(page, 'Delete entry'));
  await getButton(page, 'Close').click();
  await openTab('Accounts');
  await auditScreen('Accounts', getButton(page, /^Brokerage/));
  await getButton(page, /^Brokerage/).click();
  await auditScreen('account', page.getByRole('img', { name: /^Chart/ }));
  await getButton(page, 'Back').click();
  await openTab('Net Worth');
  await auditScreen('Net Worth', page.getByRole('img', { name: /^Chart/ }));
  await getButton(page, /^Independent by/).click();
  await auditScreen('Independence', page.getByRole('heading', { name: 'Projection' }));
  await getButton(page, 'Back').click();
  await openTab('Settings');
  await auditScreen('Settings', getButton(page, /^Theme/));
  await openTab('Log');
  await getButton(page, 'Open the assistant').click();
  await auditScreen('assistant', getButton(page, 'How much on food this month?'));
  return problems;
}

// A fade in progress would lower the contrast that axe measures.
test.use({ reducedMotion: 'reduce' });

for (const theme of ['light', 'dark']) {
  test(`the main screens pass axe in the ${theme} theme`, async ({ page }) => {
    await openApp(page, '/', { isDemo: true, settings: { theme } });

    expect(await auditMainScreens(page, listAxeViolations)).toEqual([]);
  });
}

test('the main screens fit 200% text and keep 44 pt targets', async ({ page }) => {
  await openApp(page, '/', { isDemo: true });
  await page.evaluate(() => window.preview.setFontScale(2));

  expect(await auditMainScreens(page, listLayoutProblems)).toEqual([]);
});

test('the main screens show no amount while amounts are hidden', async ({ page }) => {
  await openApp(page, '/', { isDemo: true, settings: { areAmountsHidden: true } });

  expect(await auditMainScreens(page, listVisibleAmounts)).toEqual([]);
});
