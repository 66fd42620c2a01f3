import { captureScreen, expect, getButton, openApp, test } from '../support/browser';

const CHART_NAME = /^Chart/;

/** Replaces the in-memory server with one whose rates routes handleRoute answers. */
async function routeRates(page, handleRoute) {
  await page.addInitScript(() => localStorage.setItem('apiUrl', `${location.origin}/api`));
  await page.route('**/api/rates**', handleRoute);
}

async function openDemoNetWorth(page) {
  await openApp(page, '/net-worth', { isDemo: true });
  await expect(page.getByRole('img', { name: CHART_NAME })).toBeVisible();
}

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView());
}

test('net worth', async ({ page }) => {
  await openDemoNetWorth(page);
  await expect(page.getByText(/^Using exchange rates/)).toBeHidden();
  await captureScreen(page, 'net-worth');

  await scrollToText(page, 'What changed');
  await captureScreen(page, 'net-worth-kinds');

  await scrollToText(page, 'Coming soon');
  await captureScreen(page, 'net-worth-end');
});

test('a point under the finger', async ({ page }) => {
  await openDemoNetWorth(page);
  await page.getByRole('radio', { name: '3M' }).click();
  const { x, y } = await page.getByRole('img', { name: CHART_NAME }).boundingBox();
  await page.mouse.move(x + 100, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 40, { steps: 10 });
  await expect(page.getByText(/^Dec \d+, 2026 · \$/)).toBeVisible();
  await captureScreen(page, 'net-worth-selected-point');
});

test('hidden amounts', async ({ page }) => {
  await openDemoNetWorth(page);
  await getButton(page, 'Hide amounts').click();
  await captureScreen(page, 'net-worth-hidden');
});

test('stale rates', async ({ page }) => {
  await routeRates(page, (route) => route.abort());
  await openDemoNetWorth(page);
  await expect(page.getByText(/^Using exchange rates/)).toBeVisible();
  await captureScreen(page, 'net-worth-stale-rates');
});

test('a missing rate', async ({ page }) => {
  const json = { base: 'USD', date: '2027-01-13', rates: { GBP: 0.79 } };
  await routeRates(page, (route) => route.fulfill({ json }));
  await openDemoNetWorth(page);
  await expect(page.getByText('Net worth (incomplete)')).toBeVisible();
  await captureScreen(page, 'net-worth-missing-rate');
});

test('no account, then the first day', async ({ page }) => {
  await openApp(page, '/net-worth');
  await captureScreen(page, 'net-worth-empty');

  await getButton(page, 'Add account').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Wallet');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your history starts today')).toBeVisible();
  await captureScreen(page, 'net-worth-first-day');
});

test("a liability's history", async ({ page }) => {
  await openApp(page, '/accounts', { isDemo: true });
  await getButton(page, /^Visa/).click();
  await page.getByRole('radio', { name: '3M' }).click();
  await expect(page.getByText(/since Oct 13, 2026$/)).toBeVisible();
  await captureScreen(page, 'account-history-liability');
});

test.describe('German on a small phone', () => {
  test.use({ viewport: { width: 320, height: 1400 }, locale: 'de-DE' });

  test('net worth', async ({ page }) => {
    await openApp(page, '/net-worth', { isDemo: true });
    await expect(page.getByRole('img', { name: /^Diagramm/ })).toBeVisible();
    await captureScreen(page, 'net-worth-small-german');
  });
});
