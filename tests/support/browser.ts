import { expect, test } from '@playwright/test';

/** The date of the design boards and of every browser test. */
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

const ANIMATION_WAIT_MS = 600;

/** Writes screenshots/<name>-light.png and screenshots/<name>-dark.png of the current state. */
export async function captureScreen(page, name) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
}

export { expect, test };
