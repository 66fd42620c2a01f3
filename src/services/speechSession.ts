import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognition,
} from 'expo-speech-recognition';

import type { SpeechFailure, SpeechListener, SpeechSession } from './speech';

/** How long a stopped recognizer may take to deliver its last result. */
export const STOP_TIMEOUT_MS = 3000;
const VOLUME_INTERVAL_MS = 80;
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

function getFailure(code: ExpoSpeechRecognitionErrorCode): SpeechFailure | null {
  switch (code) {
    case 'not-allowed':
      return 'denied';
    case 'language-not-supported':
    case 'service-not-allowed':
      return 'unsupported';
    // Android can answer stop() with `client` instead of a final result.
    case 'client':
    case 'no-speech':
    case 'speech-timeout':
      return null;
    default:
      return 'interrupted';
  }
}

function toLevel(volume: number): number {
  return Math.min(Math.max((volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME), 0), 1);
}

/** Turns the native module's event sequences into one transcript and exactly one onEnd. */
export function startSpeechSession(languageTag: string, listener: SpeechListener): SpeechSession {
  let finalText = '';
  let interimText = '';
  let hasStarted = false;
  let isClosed = false;
  let stopTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const subscriptions = [
    recognition.addListener('start', () => {
      hasStarted = true;
      if (stopTimeoutId !== undefined) recognition.stop();
    }),
    recognition.addListener('result', ({ isFinal, results }) => {
      const text = results[0]?.transcript.trim();
      if (!text) return;
      if (isFinal) finalText = `${finalText} ${text}`.trim();
      interimText = isFinal ? '' : text;
      listener.onTranscript({ finalText, interimText });
    }),
    recognition.addListener('volumechange', ({ value }) => listener.onVolume(toLevel(value))),
    // `aborted`, and an `end` before `start`, are late events of the previous session.
    recognition.addListener('error', ({ error }) => {
      // iOS can emit an error with no `end` after it.
      if (error !== 'aborted') finishSession(getFailure(error));
    }),
    recognition.addListener('end', () => {
      if (hasStarted) finishSession(null);
    }),
  ];

  function abortSession(): void {
    if (isClosed) return;
    isClosed = true;
    clearTimeout(stopTimeoutId);
    for (const subscription of subscriptions) subscription.remove();
    recognition.abort();
  }

  function finishSession(failure: SpeechFailure | null): void {
    abortSession();
    listener.onEnd(`${finalText} ${interimText}`.trim(), failure);
  }

  function stopSession(): void {
    if (isClosed || stopTimeoutId !== undefined) return;
    stopTimeoutId = setTimeout(() => finishSession(null), STOP_TIMEOUT_MS);
    // A native stop that overtakes the native start would leave the microphone open.
    if (hasStarted) recognition.stop();
  }

  recognition.start({
    lang: languageTag,
    // On iOS this holds only with patches/expo-speech-recognition.
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    volumeChangeEventOptions: { enabled: true, intervalMillis: VOLUME_INTERVAL_MS },
  });
  return { stop: stopSession, abort: abortSession };
}
