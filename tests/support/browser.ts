import { expect, test } from '@playwright/test';

import { listAxeViolations, listLayoutProblems, listVisibleAmounts } from './audit';

/** The date of every browser test. */
const NOW = new Date('2027-01-13T12:00:00');

/**
 * Opens the preview at path, past the first run. isDemo fills an empty ledger with the demo data;
 * settings overrides device settings on the first load.
 */
export async function openApp(page, path = '/', { isDemo = false, settings = {} } = {}) {
  await page.clock.setSystemTime(NOW);
  await page.addInitScript(
    (state) => {
      if (localStorage.getItem('settings') === null) {
        localStorage.setItem('settings', JSON.stringify({ state, version: 0 }));
      }
    },
    { isWelcomeDone: true, isOnboardingDone: true, ...settings },
  );
  await page.goto(isDemo ? `${path}${path.includes('?') ? '&' : '?'}demo` : path);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Presses the mic and keeps it down, until page.mouse.up. */
export async function holdMic(page) {
  const mic = getButton(page, 'Record');
  // While the sheet slides in, hover would scroll it and aim at a position that the mic then leaves.
  await expect(mic).toBeInViewport({ ratio: 1 });
  await mic.hover();
  await page.mouse.down();
}

const ANIMATION_WAIT_MS = 500;
const VARIANTS = {
  light: {},
  dark: { theme: 'dark' },
  german: { language: 'de', viewport: { width: 320, height: 640 } },
  japanese: { language: 'ja', viewport: { width: 430, height: 932 }, theme: 'dark' },
  large: { fontScale: 2 },
  hidden: { areAmountsHidden: true },
};
const variantNames = (process.env.SCREENSHOT_VARIANTS ?? 'light,dark').split(',');

async function applyVariant(page, { viewport, fontScale = 1, ...settings }) {
  await page.setViewportSize(viewport);
  await page.evaluate(
    ([fontScale, settings]) => {
      window.preview.setFontScale(fontScale);
      window.preview.settingsStore.setState(settings);
    },
    [fontScale, settings],
  );
  await page.waitForTimeout(ANIMATION_WAIT_MS);
}

/**
 * Writes screenshots/<name>-<variant>.png of the current state, for each of VARIANTS that
 * SCREENSHOT_VARIANTS lists. With SCREENSHOT_AUDIT set, also prints the problems of each.
 */
export async function captureScreen(page, name) {
  const { theme, language, areAmountsHidden } = await page.evaluate(() =>
    window.preview.settingsStore.getState(),
  );
  const original = { viewport: page.viewportSize(), theme, language, areAmountsHidden };
  for (const variantName of variantNames) {
    await applyVariant(page, { ...original, ...VARIANTS[variantName] });
    await page.screenshot({ path: `screenshots/${name}-${variantName}.png` });
    if (!process.env.SCREENSHOT_AUDIT) continue;
    const problems = await listLayoutProblems(page);
    if (variantName === 'hidden') problems.push(...(await listVisibleAmounts(page)));
    if (['light', 'dark', 'japanese'].includes(variantName)) {
      problems.push(...(await listAxeViolations(page)));
    }
    for (const problem of problems) console.log(`${name}-${variantName}: ${problem}`);
  }
  await applyVariant(page, original);
}

export { expect, test };
