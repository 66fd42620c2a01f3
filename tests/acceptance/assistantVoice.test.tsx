import { openSettings } from 'expo-linking';
import { act, fireEvent } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { createFakeSpeechRecognizer } from '../../dev/fakes/speech';
import { MAX_RECORDING_DURATION_MS } from '../../src/constants/limits';
import { addAccount, readTransactions } from '../support/factories';
import {
  advanceTime,
  createPhone,
  pressControl,
  renderApp,
  screen,
  typeText,
} from '../support/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const SPEAKING_DURATION_MS = 2000;

async function openWithSpeech(script) {
  const phone = await createPhone({ services: { speech: createFakeSpeechRecognizer(script) } });
  await addAccount(phone.database);
  await renderApp(phone);
  await pressControl('Open the assistant');
  await advanceTime(0);
  return phone;
}

function getMic() {
  return screen.getByRole('button', { name: /^(Record|Finish recording)$/ });
}

async function holdMic(durationMs = SPEAKING_DURATION_MS) {
  fireEvent(getMic(), 'pressIn');
  await advanceTime(durationMs);
}

async function releaseMic() {
  fireEvent(getMic(), 'pressOut');
  await advanceTime(0);
}

test('check 5: with the microphone denied, the mic is disabled and typing works', async () => {
  const phone = await openWithSpeech({ availability: 'denied' });

  await pressControl('Open Settings');
  await typeText('Phrase', 'Lunch 15');
  expect(getMic()).toBeDisabled();
  await pressControl('Save');

  expect(openSettings).toHaveBeenCalled();
  expect(await readTransactions(phone.database)).toMatchObject([{ note: 'Lunch' }]);
});

test('a spoken phrase goes from hold to a saved row', async () => {
  const phone = await openWithSpeech({ phrase: 'Lunch twelve fifty' });

  await holdMic();
  await releaseMic();
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Lunch, Cash, −$12.50' })).toBeOnTheScreen();
  expect(await readTransactions(phone.database)).toMatchObject([
    { source: 'assistantVoice', rawPhrase: 'Lunch twelve fifty' },
  ]);
});

test('a recording shows the live transcript and the elapsed time', async () => {
  await openWithSpeech({ phrase: 'Lunch twelve fifty' });

  await holdMic();

  expect(screen.getByText('Lunch twelve fifty')).toBeOnTheScreen();
  expect(screen.getByText('0:02 / 1:00')).toBeOnTheScreen();
});

test('a tap leaves the recording on', async () => {
  await openWithSpeech({ phrase: 'Lunch 15' });

  await holdMic(100);
  await releaseMic();

  expect(screen.getByText('Tap to finish')).toBeOnTheScreen();
});

test("a screen reader's activation starts and stops the recording", async () => {
  await openWithSpeech({ phrase: 'Lunch 15' });
  const activation = { nativeEvent: { actionName: 'activate' } };

  fireEvent(getMic(), 'accessibilityAction', activation);
  await advanceTime(SPEAKING_DURATION_MS);
  fireEvent(getMic(), 'accessibilityAction', activation);

  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('Lunch 15');
});

test('a recording adds to the unsaved drafts', async () => {
  await openWithSpeech({ phrase: 'taxi 30' });
  await typeText('Phrase', 'Lunch 15');

  await holdMic();
  await releaseMic();

  expect(screen.getByRole('heading', { name: '2 entries' })).toBeOnTheScreen();
});

test('a recording stops at 60 s and keeps its text', async () => {
  await openWithSpeech({ phrase: 'Lunch 15' });

  await holdMic(MAX_RECORDING_DURATION_MS);

  expect(screen.getByText(/Recording stops after a minute/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('Lunch 15');
});

test('an empty transcript is reported', async () => {
  await openWithSpeech({ phrase: '' });

  await holdMic();
  await releaseMic();

  expect(screen.getByText(/^Didn't catch that/)).toBeOnTheScreen();
});

test('an interruption keeps what was heard', async () => {
  await openWithSpeech({ phrase: 'Lunch 15', failure: 'interrupted' });

  await holdMic();

  expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('Lunch 15');
});

test('going to the background ends the recording', async () => {
  await openWithSpeech({ phrase: 'Lunch 15' });
  await holdMic();
  const [, handleAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  act(() => handleAppState('background'));

  expect(screen.queryByText('Listening')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('Lunch 15');
});

test('the first press asks for permission, and a refusal disables the mic', async () => {
  await openWithSpeech({ availability: 'permissionNeeded', grantsPermission: false });

  await holdMic(0);

  expect(await screen.findByText('The microphone is off.')).toBeOnTheScreen();
  expect(getMic()).toBeDisabled();
});

test('a language that the phone cannot recognize disables the mic, with the reason', async () => {
  await openWithSpeech({ availability: 'unsupported' });

  expect(await screen.findByText(/can't recognize English/)).toBeOnTheScreen();
  expect(getMic()).toBeDisabled();
});

test('downloading the language enables the mic', async () => {
  await openWithSpeech({ availability: 'downloadNeeded' });

  await pressControl('Download');

  expect(await screen.findByRole('button', { name: 'Record', disabled: false })).toBeOnTheScreen();
});
