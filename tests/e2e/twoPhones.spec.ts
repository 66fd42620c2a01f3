import { expect, getButton } from '../support/browser';
import { createEmail, openPhone, submitSignIn, test } from '../support/server';

async function openSignedInPhone(browser, server, email) {
  const page = await openPhone(browser, server, '/sign-in');
  await submitSignIn(page, email, server);
  await expect(page.getByRole('heading', { name: 'Log' })).toBeVisible();
  return page;
}

/** Saves phrase in a ledger that has no account yet. */
async function saveFirstEntry(page, phrase) {
  await getButton(page, 'Open the assistant').click();
  await page.getByLabel('Phrase').fill(phrase);
  await getButton(page, "Create 'Cash'").click();
  await getButton(page, /^Save/).click();
  await expect(page.getByText('1 entry saved')).toBeVisible();
}

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test('an entry made on one phone appears on the other with no refresh', async ({
  browser,
  server,
}) => {
  const email = createEmail();
  const phoneA = await openSignedInPhone(browser, server, email);
  const phoneB = await openSignedInPhone(browser, server, email);

  await saveFirstEntry(phoneA, 'Ramen 15');

  await expect(getButton(phoneB, /Ramen.*15\.00/)).toBeVisible();
});

test('an entry made offline reaches the other phone after the reconnect', async ({
  browser,
  server,
}) => {
  const email = createEmail();
  const phoneA = await openSignedInPhone(browser, server, email);
  const phoneB = await openSignedInPhone(browser, server, email);
  await phoneA.context().setOffline(true);
  await saveFirstEntry(phoneA, 'Ramen 15');
  await phoneA.getByRole('tab', { name: 'Settings' }).click();
  await expect(phoneA.getByText(/Offline · \d changes waiting/)).toBeVisible();

  await phoneA.context().setOffline(false);

  await expect(getButton(phoneB, /Ramen.*15\.00/)).toBeVisible();
});

test('deleting everywhere signs the other phone out at once', async ({ browser, server }) => {
  const email = createEmail();
  const phoneA = await openSignedInPhone(browser, server, email);
  const phoneB = await openSignedInPhone(browser, server, email);
  for (const page of [phoneA, phoneB]) await page.getByRole('tab', { name: 'Settings' }).click();

  await getButton(phoneA, 'Delete all data').click();
  await getButton(phoneA, 'Everywhere').click();
  await getButton(phoneA.getByRole('alertdialog'), 'Delete all data').click();

  await expect(phoneA.getByText('Guest', { exact: true })).toBeVisible();
  await expect(getButton(phoneB, 'Sign in again')).toBeVisible();
});

test('no event or log line carries an amount, note or phrase', async ({ browser, server }) => {
  const page = await openSignedInPhone(browser, server, createEmail());
  const eventsRequest = page.waitForRequest(
    (request) => request.method() === 'POST' && request.url().endsWith('/events'),
    { timeout: 60_000 },
  );

  await saveFirstEntry(page, 'Ramen 7654321.98');

  const request = await eventsRequest;
  expect((await request.response()).status()).toBe(204);
  expect(request.headers()).not.toHaveProperty('authorization');
  expect(request.postData() + server.getOutput()).not.toMatch(/ramen|7654321/i);
});
