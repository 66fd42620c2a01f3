import { captureScreen, expect, getButton, holdMic, openApp, test } from '../support/browser';

async function openAssistant(page, path = '/', options = { isDemo: true }) {
  await openApp(page, path, options);
  await getButton(page, 'Open the assistant').click();
  await expect(getButton(page, 'How much on food this month?')).toBeVisible();
}

async function typePhrase(page, phrase) {
  const field = page.getByRole('textbox', { name: 'Phrase' });
  await field.fill(phrase);
  // The field is out of view until the sheet has grown around the result.
  await expect(field).toBeInViewport({ ratio: 1 });
}

test('drafts', async ({ page }) => {
  await openAssistant(page);
  await captureScreen(page, 'assistant-empty');
  await typePhrase(page, 'Taxi 30 coffee 4');
  await captureScreen(page, 'assistant-drafts');
  await typePhrase(page, 'Dinner yesterday');
  await captureScreen(page, 'assistant-amount-needed');
  await getButton(page, 'Amount needed').click();
  await captureScreen(page, 'assistant-amount');
  await getButton(page, '9').click();
  await getButton(page, 'Done').click();
  await typePhrase(page, 'Dinner with Anna and Tom €40, zorblat 12, rent 1500 every month');
  await captureScreen(page, 'assistant-special-drafts');
  await typePhrase(page, 'Transfer 500 from Checking to Brokerage');
  await captureScreen(page, 'assistant-transfer');
  await typePhrase(page, 'Tea 3, bus 2, lunch 15, cinema 12, books 40, got paid 123456789');
  await captureScreen(page, 'assistant-many-drafts');
  await getButton(page, 'Save').click();
  await expect(page.getByText('6 entries saved')).toBeVisible();
  await captureScreen(page, 'assistant-saved');
});

test('first entry', async ({ page }) => {
  await openAssistant(page, '/', { isDemo: false });
  await captureScreen(page, 'assistant-examples');
  await typePhrase(page, 'Dinner €40');
  await captureScreen(page, 'assistant-no-account');
  await typePhrase(page, 'tea 2, '.repeat(31));
  await captureScreen(page, 'assistant-refused');
});

test('answers', async ({ page }) => {
  await openAssistant(page);
  await typePhrase(page, 'How much on food this month?');
  await expect(page.getByText('You spent')).toBeVisible();
  await captureScreen(page, 'assistant-answer-total');
  await typePhrase(page, "What's my net worth?");
  await captureScreen(page, 'assistant-answer-net-worth');
});

test('recording', async ({ page }) => {
  await openAssistant(page, `/?say=${'Dinner forty two yesterday, '.repeat(4)}`);
  await holdMic(page);
  await expect(page.getByText(/yesterday,/).first()).toBeVisible();
  await captureScreen(page, 'assistant-recording');
});

test('silence', async ({ page }) => {
  await openAssistant(page, '/?speech=silent', { isDemo: false });
  await holdMic(page);
  await expect(page.getByText('0:01 / 1:00')).toBeVisible();
  await page.mouse.up();
  await captureScreen(page, 'assistant-silence');
});

for (const state of ['denied', 'unavailable', 'download']) {
  test(`voice ${state}`, async ({ page }) => {
    await openAssistant(page, `/?speech=${state}`, { isDemo: false });
    await captureScreen(page, `assistant-voice-${state}`);
  });
}

test('onboarding', async ({ page }) => {
  await openApp(page, '/?speech=prompt', { settings: { isOnboardingDone: false } });
  await captureScreen(page, 'onboarding-intro');
  await getButton(page, 'Next').click();
  await captureScreen(page, 'onboarding-voice');
  await getButton(page, 'Turn on voice').click();
  await captureScreen(page, 'onboarding-sample');
  await getButton(page, 'Review and save it').click();
  await expect(getButton(page, "Create 'Cash'")).toBeVisible();
  await captureScreen(page, 'onboarding-review');
});

test('German on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/?speech=prompt', { settings: { language: 'de', isOnboardingDone: false } });
  await captureScreen(page, 'onboarding-intro-small');
  await getButton(page, 'Weiter').click();
  await captureScreen(page, 'onboarding-voice-small');
  await getButton(page, 'Überspringen').click();
  await getButton(page, 'Assistent öffnen').click();
  await page.getByRole('textbox', { name: 'Satz' }).fill('Mittagessen 15, Versicherung 1250,50');
  await captureScreen(page, 'assistant-no-account-small');
  await getButton(page, /anlegen$/).click();
  await page.getByRole('textbox', { name: 'Satz' }).fill('Abendessen 40 Pfund, Gehalt 123456789');
  await expect(getButton(page, 'Speichern')).toBeVisible();
  await captureScreen(page, 'assistant-drafts-small');
});
