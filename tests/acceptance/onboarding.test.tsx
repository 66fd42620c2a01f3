import { createFakeSpeechRecognizer } from '../../dev/fakes/speech';
import { useSettings } from '../../src/stores/settings';
import { readTransactions } from '../support/factories';
import { createPhone, pressControl, renderApp, screen, typeText } from '../support/renderApp';

async function continueAsNewGuest() {
  const speech = createFakeSpeechRecognizer({ availability: 'permissionNeeded' });
  jest.spyOn(speech, 'requestPermission');
  const phone = await createPhone({
    settings: { isWelcomeDone: false, isOnboardingDone: false },
    services: { speech },
  });
  await renderApp(phone);
  await pressControl('Continue as guest');
  return phone;
}

async function openSamplePage() {
  const phone = await continueAsNewGuest();
  await pressControl('Next');
  await pressControl('Not now');
  return phone;
}

test('check 1: a guest finishes onboarding and sees the empty Log, with no sign-in', async () => {
  const phone = await openSamplePage();

  await pressControl('Get started');

  expect(await screen.findByText(/^No entries yet/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign in')).not.toBeOnTheScreen();
  expect(await readTransactions(phone.database)).toEqual([]);
});

test('Skip ends onboarding for good', async () => {
  await continueAsNewGuest();

  await pressControl('Skip');

  expect(await screen.findByRole('tab', { name: 'Log' })).toBeOnTheScreen();
  expect(useSettings.getState().isOnboardingDone).toBe(true);
});

test('the second page asks for permission and moves on', async () => {
  const phone = await continueAsNewGuest();
  await pressControl('Next');

  await pressControl('Turn on voice');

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

  await pressControl('Review and save it');
  await pressControl("Create 'Cash'");
  await screen.findByRole('button', { name: 'Account: Cash' });
  await pressControl('Save');

  expect(await readTransactions(phone.database)).toMatchObject([
    { note: 'Groceries', amount: 5400 },
  ]);
});
