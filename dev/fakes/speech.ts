import type {
  SpeechAvailability,
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
  SpeechSession,
} from '../../src/services/speech';

interface FakeSpeechScript {
  availability?: SpeechAvailability;
  /** The user's answer to the permission prompt. */
  grantsPermission?: boolean;
  /** What the user says; an empty string is silence. */
  phrase?: string;
  /** Ends the session once the phrase has been spoken. */
  failure?: SpeechFailure;
}

const TICK_INTERVAL_MS = 80;
const TICKS_PER_WORD = 4;
const INTERIM_WORD_COUNT = 2;
const SILENCE_LEVEL = 0.05;

function playPhrase(
  phrase: string,
  failure: SpeechFailure | undefined,
  listener: SpeechListener,
): SpeechSession {
  const words = phrase.split(' ').filter(Boolean);
  let tickCount = 0;
  let spokenWords: string[] = [];

  function finishSession(endFailure: SpeechFailure | null): void {
    clearInterval(intervalId);
    listener.onEnd(spokenWords.join(' '), endFailure);
  }

  const intervalId = setInterval(() => {
    tickCount += 1;
    const isSpeaking = spokenWords.length < words.length;
    const speechLevel =
      0.2 + 0.8 * Math.abs(Math.sin(tickCount * 0.9) * Math.cos(tickCount * 0.23));
    listener.onVolume(isSpeaking ? speechLevel : SILENCE_LEVEL);
    if (!isSpeaking && failure) finishSession(failure);
    if (!isSpeaking || tickCount % TICKS_PER_WORD !== 0) return;
    spokenWords = words.slice(0, spokenWords.length + 1);
    listener.onTranscript({
      finalText: spokenWords.slice(0, -INTERIM_WORD_COUNT).join(' '),
      interimText: spokenWords.slice(-INTERIM_WORD_COUNT).join(' '),
    });
  }, TICK_INTERVAL_MS);

  return { stop: () => finishSession(null), abort: () => clearInterval(intervalId) };
}

/** Speaks the script's phrase word by word, about three words a second. */
export function createFakeSpeechRecognizer({
  availability = 'ready',
  grantsPermission = true,
  phrase = 'Dinner forty two yesterday and a taxi for eighteen',
  failure,
}: FakeSpeechScript = {}): SpeechRecognizer {
  let currentAvailability = availability;
  return {
    getStatus: async ({ locale }) => ({ availability: currentAvailability, languageTag: locale }),
    async requestPermission() {
      currentAvailability = grantsPermission ? 'ready' : 'denied';
    },
    async downloadLanguage() {
      currentAvailability = 'ready';
    },
    start: (_languageTag, listener) => playPhrase(phrase, failure, listener),
  };
}
