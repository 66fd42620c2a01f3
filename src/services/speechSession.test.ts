import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';

import { startSpeechSession, STOP_TIMEOUT_MS } from './speechSession';

const mockEmitter = new EventEmitter();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener(name, listener) {
      mockEmitter.on(`native-${name}`, listener);
      return { remove: () => mockEmitter.off(`native-${name}`, listener) };
    },
  },
}));

function emitNativeEvent(name, payload = {}) {
  mockEmitter.emit(`native-${name}`, payload);
}

function emitResult(transcript, isFinal) {
  emitNativeEvent('result', { isFinal, results: transcript === null ? [] : [{ transcript }] });
}

function requestSession() {
  const listener = { onTranscript: jest.fn(), onVolume: jest.fn(), onEnd: jest.fn() };
  return { listener, session: startSpeechSession('en-US', listener) };
}

function startSession() {
  const result = requestSession();
  emitNativeEvent('start');
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockEmitter.removeAllListeners();
});

test('recognition is requested on the device, with no recording kept', () => {
  startSession();

  const [options] = jest.mocked(recognition.start).mock.lastCall!;
  expect(options).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true });
  expect(options.recordingOptions).toBeUndefined();
});

test('final results are concatenated, and an empty last one is ignored', () => {
  const { listener } = startSession();

  emitResult('Lunch 15', true);
  emitResult(' taxi 30', true);
  emitResult(null, true);
  emitNativeEvent('end');

  expect(listener.onEnd.mock.calls).toEqual([['Lunch 15 taxi 30', null]]);
});

test('an interim result replaces the previous interim one', () => {
  const { listener } = startSession();

  emitResult('Lunch 15', true);
  emitResult('tax', false);
  emitResult('taxi', false);

  expect(listener.onTranscript).toHaveBeenLastCalledWith({
    finalText: 'Lunch 15',
    interimText: 'taxi',
  });
});

test('a stop that ends in a client error still gives the last interim transcript', () => {
  const { listener, session } = startSession();
  emitResult('Lunch 15', true);
  emitResult('taxi 30', false);

  session.stop();
  emitNativeEvent('error', { error: 'client' });
  emitNativeEvent('end');

  expect(listener.onEnd.mock.calls).toEqual([['Lunch 15 taxi 30', null]]);
});

test.each([
  ['not-allowed', 'denied'],
  ['language-not-supported', 'unsupported'],
  ['service-not-allowed', 'unsupported'],
  ['interrupted', 'interrupted'],
  ['audio-capture', 'interrupted'],
  ['no-speech', null],
])('error %s with no end event finishes the session as %s', (error, failure) => {
  const { listener } = requestSession();

  emitNativeEvent('error', { error });

  expect(listener.onEnd.mock.calls).toEqual([['', failure]]);
});

test('an aborted session reports nothing', () => {
  const { listener, session } = startSession();
  emitResult('Lunch', false);

  session.abort();
  emitNativeEvent('error', { error: 'aborted' });
  emitNativeEvent('end');

  expect(recognition.abort).toHaveBeenCalledTimes(1);
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('late events of an aborted session do not end the next one', () => {
  startSession().session.abort();
  const { listener } = requestSession();

  emitNativeEvent('error', { error: 'aborted' });
  emitNativeEvent('end');

  expect(listener.onEnd).not.toHaveBeenCalled();
});

test('a stop before the native start is sent after it', () => {
  const { session } = requestSession();

  session.stop();
  expect(recognition.stop).not.toHaveBeenCalled();
  emitNativeEvent('start');

  expect(recognition.stop).toHaveBeenCalledTimes(1);
});

test('a recognizer that never answers a stop is aborted, and its text is kept', () => {
  const { listener, session } = startSession();
  emitResult('Lunch 15', false);

  session.stop();
  jest.advanceTimersByTime(STOP_TIMEOUT_MS);

  expect(recognition.abort).toHaveBeenCalled();
  expect(listener.onEnd.mock.calls).toEqual([['Lunch 15', null]]);
});

test.each([
  [-20, 0],
  [4, 0.5],
  [25, 1],
])('volume %d becomes level %d', (value, level) => {
  const { listener } = startSession();

  emitNativeEvent('volumechange', { value });

  expect(listener.onVolume).toHaveBeenCalledWith(level);
});
