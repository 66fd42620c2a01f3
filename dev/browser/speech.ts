import type { SpeechRecognizer } from '../../src/services/speech';
import { createFakeSpeechRecognizer } from '../fakes/speech';

const SCRIPTS: Record<string, Parameters<typeof createFakeSpeechRecognizer>[0]> = {
  prompt: { availability: 'permissionNeeded' },
  denied: { availability: 'denied' },
  unavailable: { availability: 'unsupported' },
  download: { availability: 'downloadNeeded' },
  silent: { phrase: '' },
  interrupted: { failure: 'interrupted' },
};

/** `?speech=denied` selects one of SCRIPTS, and `?say=Lunch 15` sets the spoken phrase. */
export function createBrowserSpeechRecognizer(): SpeechRecognizer {
  const parameters = new URLSearchParams(location.search);
  return createFakeSpeechRecognizer({
    phrase: parameters.get('say') ?? undefined,
    ...SCRIPTS[parameters.get('speech') ?? ''],
  });
}
