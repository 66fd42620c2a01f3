import type { WordList } from './types';

/** Numbers the space-separated entries of text; `|` separates the spellings of one entry. */
export function listSequence(
  firstValue: number,
  step: number,
  text: string,
): Record<number, WordList> {
  const entries = text.trim().split(/\s+/);
  return Object.fromEntries(
    entries.map((entry, index) => [firstValue + index * step, entry.replaceAll('|', ',')]),
  );
}

/** Returns the space-separated entries of text; `|` separates the spellings of one entry. */
export function listNames(text: string): WordList[] {
  return Object.values(listSequence(0, 1, text));
}
