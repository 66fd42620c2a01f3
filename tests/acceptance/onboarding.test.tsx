import { createFakeSpeechRecognizer } from '../../dev/fakes/speech';
import { useSettings } from '../../src/stores/settings';
import { readTransactions } from '../support/assistant';
import { createPhone, press, renderApp, screen, typeText } from '../support/renderApp';

async function continueAsNewGuest() {
  const speech = createFakeSpeechRecognizer({ availability: 'permissionNeeded' });
  jest.spyOn(speech, 'requestPermission');
  const phone = await createPhone({
    settings: { isWelcomeDone: false, isOnboardingDone: false },
    services: { speech },
  });
  await renderApp(phone);
  await press('Continue as guest');
  return phone;
}

async function openSamplePage() {
  const phone = await continueAsNewGuest();
  await press('Next');
  await press('Not now');
  return phone;
}

test('check 1: a guest finishes onboarding and sees the empty Log, with no sign-in', async () => {
  const phone = await openSamplePage();

  await press('Get started');

  expect(await screen.findByText(/^No entries yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign in')).not.toBeOnTheScreen();
  expect(await readTransactions(phone)).toEqual([]);
});

test('Skip ends onboarding for good', async () => {
  await continueAsNewGuest();

  await press('Skip');

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
  expect(useSettings.getState().isOnboardingDone).toBe(true);
});

test('the second page asks for permission and moves on', async () => {
  const phone = await continueAsNewGuest();
  await press('Next');

  await press('Turn on voice');

  expect(await screen.findByRole('heading', { name: 'Give it a try' })).toBeOnTheScreen();
  expect(phone.services.speech.requestPermission).toHaveBeenCalledTimes(1);
});

test('the sample phrase runs through the parser', async () => {
  await openSamplePage();

  await typeText('Phrase', 'Bus 2.75 yesterday');

  expect(screen.getByText('Transport · Yesterday')).toBeOnTheScreen();
  expect(screen.getByText('−$2.75')).toBeOnTheScreen();
});

test('the sample phrase is saved once the user confirms it', async () => {
  const phone = await openSamplePage();

  await press('Review and save it');
  await press("Create 'Cash'");
  await screen.findByRole('button', { name: 'Account: Cash' });
  await press('Save');

  expect(await readTransactions(phone)).toMatchObject([{ note: 'Groceries', amount: 5400 }]);
});
