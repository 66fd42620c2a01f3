import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { MAX_RECORDING_DURATION_MS } from '../constants/limits';
import { useServices } from '../contexts/services';
import type { SpeechFailure, SpeechSession, Transcript } from '../services/speech';

export const VOLUME_HISTORY_LENGTH = 36;
const SILENT_LEVELS: number[] = Array(VOLUME_HISTORY_LENGTH).fill(0);
const EMPTY_TRANSCRIPT: Transcript = { finalText: '', interimText: '' };

export type RecordingNotice = SpeechFailure | 'noSpeech' | 'timeLimit';

export interface Recording {
  isActive: boolean;
  transcript: Transcript;
  /** The latest volume levels from 0 to 1, oldest first. */
  levels: SharedValue<number[]>;
  /** Why the last recording ended early or gave no text. */
  notice: RecordingNotice | null;
  start(languageTag: string): void;
  stop(): void;
  clearNotice(): void;
}

/** Runs one recording at a time, and calls onText with each transcript that is not empty. */
export function useRecording(onText: (text: string) => void): Recording {
  const { speech } = useServices();
  const [languageTag, setLanguageTag] = useState<string | null>(null);
  const [transcript, setTranscript] = useState(EMPTY_TRANSCRIPT);
  const [notice, setNotice] = useState<RecordingNotice | null>(null);
  const levels = useSharedValue(SILENT_LEVELS);
  const sessionRef = useRef<SpeechSession>(null);
  const handleText = useEffectEvent(onText);
  const showLevels = useEffectEvent((recentLevels: number[]) => levels.set(recentLevels));

  useEffect(() => {
    if (languageTag === null) return;
    let stopReason: RecordingNotice | null = null;
    let recentLevels = SILENT_LEVELS;
    const session = speech.start(languageTag, {
      onTranscript: setTranscript,
      onVolume(level) {
        recentLevels = [...recentLevels.slice(1), level];
        showLevels(recentLevels);
      },
      onEnd(text, failure) {
        setLanguageTag(null);
        setNotice(failure ?? (text ? stopReason : 'noSpeech'));
        if (text) handleText(text);
      },
    });
    sessionRef.current = session;

    function stopSession(reason: RecordingNotice): void {
      stopReason = reason;
      session.stop();
    }
    const timeoutId = setTimeout(() => stopSession('timeLimit'), MAX_RECORDING_DURATION_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') stopSession('interrupted');
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
      session.abort();
      sessionRef.current = null;
    };
  }, [languageTag, speech]);

  return {
    isActive: languageTag !== null,
    transcript,
    levels,
    notice,
    start(tag) {
      setTranscript(EMPTY_TRANSCRIPT);
      setNotice(null);
      levels.set(SILENT_LEVELS);
      setLanguageTag(tag);
    },
    stop: () => sessionRef.current?.stop(),
    clearNotice: () => setNotice(null),
  };
}
