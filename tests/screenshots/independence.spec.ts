import { captureScreen, expect, getButton, openApp, test } from '../support/browser';

async function enterAmount(page, digits, submitLabel) {
  for (const digit of digits) await getButton(page, digit).click();
  await getButton(page, submitLabel).click();
}

async function answerQuestions(page, { spending, saving, balance }) {
  await openApp(page, '/independence');
  await getButton(page, 'Make my plan').click();
  await enterAmount(page, spending, 'Next');
  await enterAmount(page, saving, 'Next');
  await enterAmount(page, balance, 'Show my plan');
  await expect(page.getByRole('heading', { name: 'Projection' })).toBeVisible();
}

async function scrollToHeading(page, name) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('plan', async ({ page }) => {
  await openApp(page, '/independence', { isDemo: true });
  await expect(page.getByRole('heading', { name: 'Projection' })).toBeVisible();
  await captureScreen(page, 'independence');
  await scrollToHeading(page, 'Assumptions');
  await captureScreen(page, 'independence-assumptions');
  await scrollToHeading(page, 'Would it have lasted?');
  await captureScreen(page, 'independence-replay');
});

const SHEET_BUTTONS = {
  spending: /^Yearly spending/,
  'one-offs': /^Leave out one-offs/,
  accounts: /^Accounts that count/,
  return: /^Return after inflation/,
  coast: /^Coast FI/,
  replay: /stocks, 40 years$/,
};

test('sheets', async ({ page }) => {
  await openApp(page, '/independence', { isDemo: true });
  for (const [name, buttonName] of Object.entries(SHEET_BUTTONS)) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `independence-sheet-${name}`);
    await getButton(page, 'Close').click({ position: { x: 10, y: 10 } });
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('no data', async ({ page }) => {
  await openApp(page, '/independence');
  await captureScreen(page, 'independence-empty');
  await getButton(page, 'Make my plan').click();
  await enterAmount(page, '3000', 'Next');
  await captureScreen(page, 'independence-setup');
});

test('already independent', async ({ page }) => {
  await answerQuestions(page, { spending: '2500', saving: '0', balance: '900000' });
  await captureScreen(page, 'independence-reached');
});

test('not reachable', async ({ page }) => {
  await answerQuestions(page, { spending: '3000', saving: '0', balance: '2000' });
  await captureScreen(page, 'independence-unreachable');
});

test('hidden amounts', async ({ page }) => {
  await openApp(page, '/independence', { isDemo: true, settings: { areAmountsHidden: true } });
  await expect(page.getByRole('progressbar', { name: /%/ })).toBeVisible();
  await captureScreen(page, 'independence-hidden');
});

test('German on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 1900 });
  await openApp(page, '/independence', { isDemo: true, settings: { language: 'de' } });
  await expect(page.getByRole('progressbar', { name: /%/ })).toBeVisible();
  await captureScreen(page, 'independence-german');
});

test('method', async ({ page }) => {
  await openApp(page, '/independence');
  await getButton(page, 'How it works').click();
  await captureScreen(page, 'independence-method');
});
