import { randomUUID } from 'node:crypto';

import { test as baseTest } from '@playwright/test';

import { expect, getButton, openApp } from './browser';
import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/server';
import { startTemporaryServer } from '../../dev/temporaryServer';

/** Adds the `server` fixture: the real server, started only in a worker whose tests ask for it. */
export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
    async ({}, provideFixture) => {
      const server = await startTemporaryServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

/** Tests share a server, so each has users of its own. */
export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Opens the preview against server, in a browser context of its own, as a separate phone. */
export async function openPhone(browser, server, path, options) {
  const page = await (await browser.newContext()).newPage();
  await page.addInitScript((url) => localStorage.setItem('apiUrl', url), server.url);
  await openApp(page, path, options);
  return page;
}

export async function requestCode(page, email) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

/** Fills the open sign-in screen. Without server, the preview's fake server answers. */
export async function submitSignIn(page, email, server) {
  await requestCode(page, email);
  await page
    .getByLabel('6-digit code')
    .fill(server ? await server.readCode(email) : FAKE_SIGN_IN_CODE);
}
