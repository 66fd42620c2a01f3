import { expect, getButton, holdMic, openApp, test } from '../support/browser';

test('a new guest records a phrase and finds it after a reload', async ({ page }) => {
  await openApp(page, '/', { settings: { isWelcomeDone: false, isOnboardingDone: false } });
  await getButton(page, 'Continue as guest').click();
  await getButton(page, 'Skip').click();

  await getButton(page, 'Open the assistant').click();
  await page.getByRole('textbox', { name: 'Phrase' }).pressSequentially('Taxi 30 coffee 4');
  await getButton(page, "Create 'Cash'").click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('2 entries saved')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Taxi, Cash, −$30.00')).toBeVisible();
  await expect(getButton(page, 'Coffee, Cash, −$4.00')).toBeVisible();
  await page.getByRole('tab', { name: 'Accounts' }).click();
  await expect(getButton(page, /^Cash.*−\$34\.00/)).toBeVisible();
});

test('a phrase spoken while the mic is held is saved', async ({ page }) => {
  await openApp(page, '/?say=Lunch fifteen');
  await getButton(page, 'Open the assistant').click();
  await expect(getButton(page, 'How much on food this month?')).toBeVisible();

  await holdMic(page);
  await expect(page.getByText('Lunch fifteen')).toBeVisible();
  await page.mouse.up();
  await getButton(page, "Create 'Cash'").click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Lunch, Cash, −$15.00')).toBeVisible();
});
