import { listAxeViolations, listLayoutProblems, listVisibleAmounts } from '../support/audit';
import { expect, getButton, openApp, test } from '../support/browser';

/** Opens each main screen in turn, and calls checkScreen on it. */
async function visitMainScreens(page, checkScreen) {
  async function auditScreen(name, loadedElement) {
    await expect(loadedElement).toBeVisible();
    await test.step(name, checkScreen);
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
}

// A fade in progress would lower the contrast that axe measures.
test.use({ reducedMotion: 'reduce' });

for (const theme of ['light', 'dark']) {
  test(`the main screens pass axe in the ${theme} theme`, async ({ page }) => {
    await openApp(page, '/', { isDemo: true, settings: { theme } });

    await visitMainScreens(page, async () => expect(await listAxeViolations(page)).toEqual([]));
  });
}

test('the main screens fit 200% text and keep 44 pt targets', async ({ page }) => {
  await openApp(page, '/', { isDemo: true });
  await page.evaluate(() => window.preview.setFontScale(2));

  // A figure shrinks to fit only after its container has been measured.
  await visitMainScreens(page, () => expect.poll(() => listLayoutProblems(page)).toEqual([]));
});

test('the main screens show no amount while amounts are hidden', async ({ page }) => {
  await openApp(page, '/', { isDemo: true, settings: { areAmountsHidden: true } });

  await visitMainScreens(page, async () => expect(await listVisibleAmounts(page)).toEqual([]));
});
