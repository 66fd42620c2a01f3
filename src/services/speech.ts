import type { AppLocale } from '../i18n/locale';

export type SpeechAvailability =
  | 'ready'
  /** The system can still show its permission prompt. */
  | 'permissionNeeded'
  | 'denied'
  /** The language's on-device model is not installed, and the platform can fetch it. */
  | 'downloadNeeded'
  | 'unsupported';

export interface SpeechStatus {
  availability: SpeechAvailability;
  /** The recognizer's own tag for the app's language, to pass to start and downloadLanguage. */
  languageTag: string;
}

export type SpeechFailure = 'denied' | 'unsupported' | 'interrupted';

export interface Transcript {
  finalText: string;
  /** The words after finalText, which the recognizer may still revise. */
  interimText: string;
}

export interface SpeechListener {
  onTranscript(transcript: Transcript): void;
  /** level is from 0 to 1. */
  onVolume(level: number): void;
  /** Called once, with everything recognized so far, even after a failure. */
  onEnd(text: string, failure: SpeechFailure | null): void;
}

export interface SpeechSession {
  /** Closes the microphone; onEnd follows. */
  stop(): void;
  /** Closes the microphone and never calls the listener again. */
  abort(): void;
}

/** On-device speech recognition. No implementation stores audio or sends it anywhere. */
export interface SpeechRecognizer {
  getStatus(appLocale: AppLocale): Promise<SpeechStatus>;
  requestPermission(): Promise<void>;
  downloadLanguage(languageTag: string): Promise<void>;
  start(languageTag: string, listener: SpeechListener): SpeechSession;
}
