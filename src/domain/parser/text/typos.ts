/** Candidate words, grouped by first letter and length. A typo rarely changes the first letter. */
export type TypoIndex = Map<string, string[]>;

const MIN_WORD_LENGTH = 4;
/** Shorter words that differ in one letter are usually different words, as "bottle" and "battle". */
const MIN_SUBSTITUTION_LENGTH = 7;

export function createTypoIndex(words: Iterable<string>): TypoIndex {
  const index: TypoIndex = new Map();
  for (const word of words) {
    if (word.length < MIN_WORD_LENGTH || word.includes(' ')) continue;
    const groupKey = `${word[0]}${word.length}`;
    const group = index.get(groupKey);
    if (group) group.push(word);
    else index.set(groupKey, [word]);
  }
  return index;
}

/** Returns an indexed word at one insertion, deletion, substitution or transposition from word. */
export function correctTypo(index: TypoIndex, word: string): string | undefined {
  if (word.length < MIN_WORD_LENGTH) return undefined;
  for (const length of [word.length + 1, word.length, word.length - 1]) {
    const candidates = index.get(`${word[0]}${length}`);
    const correction = candidates?.find((candidate) => isOneEditApart(word, candidate));
    if (correction) return correction;
  }
  return undefined;
}

function isOneEditApart(word: string, candidate: string): boolean {
  let index = 1;
  while (index < word.length && word[index] === candidate[index]) index++;
  if (word.length < candidate.length) return candidate.endsWith(word.slice(index));
  if (word.length > candidate.length) {
    // "taxxi" is a typo, and "paint" is no pint.
    const isPlausible = candidate.length > MIN_WORD_LENGTH || word[index] === word[index - 1];
    return isPlausible && word.endsWith(candidate.slice(index));
  }
  if (word[index] === candidate[index + 1] && word[index + 1] === candidate[index]) {
    return word.endsWith(candidate.slice(index + 2));
  }
  return word.length >= MIN_SUBSTITUTION_LENGTH && word.endsWith(candidate.slice(index + 1));
}
