import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { removeUnstorableCharacters, truncateText } from '../../text';
import { isCjkScript } from '../text/tokenize';
import { isFieldWord, type Word } from '../words';

const CLOSING_MARKS: Record<string, string> = { '(': ')', '[': ']', '「': '」' };

/** Returns the item's words in the user's spelling, without its fields and filler words. */
export function createNote(words: readonly Word[], phrase: string): string {
  const fragments = splitFragments(words);
  const text = fragments
    .map((fragment, index) => trimFragment(fragment, index === 0))
    .filter((fragment) => fragment.length > 0)
    .map((fragment) => closeBrackets(phrase.slice(fragment[0]?.start, fragment.at(-1)?.end)))
    .join(' ');
  const note = removeUnstorableCharacters(text).replace(/\s+/g, ' ').trim();
  return truncateText(capitalizeNote(note), MAX_NOTE_LENGTH);
}

/** Returns the runs between field words that hold more than function words. */
function splitFragments(words: readonly Word[]): Word[][] {
  const fragments: Word[][] = [[]];
  let fieldEnd = 0;
  for (const word of words) {
    if (isFieldWord(word)) {
      fragments.push([]);
      fieldEnd = word.end;
    } else if (word.start >= fieldEnd) {
      fragments.at(-1)?.push(word);
    }
  }
  return fragments.filter((fragment) =>
    fragment.some((word) => isNoteWord(word) && !word.meaning.refundParticle),
  );
}

function isNoteWord({ meaning, term }: Word): boolean {
  // An interval that cannot recur stays whole in the note: "every 2 weeks".
  if (meaning.article && meaning.frequency) return true;
  // "Got paid" is a verb and also the whole subject.
  return !meaning.isFunctionWord || (term?.type === 'income' && !meaning.preposition);
}

/** A preposition stays in "donated 50 TO the Red Cross" and in "给妈妈买礼物". */
function trimFragment(fragment: Word[], isFirst: boolean): Word[] {
  const startIndex = fragment.findIndex(
    (word) =>
      isNoteWord(word) ||
      (isCjkScript(word.script)
        ? word.script === 'han' && word.meaning.destination
        : !isFirst && word.meaning.preposition),
  );
  const endIndex = fragment.findLastIndex(isNoteWord) + 1;
  return fragment.slice(startIndex, endIndex);
}

/** The tokenizer skips brackets, so a fragment can end just before its closing one. */
function closeBrackets(text: string): string {
  const openingMark = /([([「])[^()[\]「」]*$/.exec(text)?.[1];
  return openingMark ? text + CLOSING_MARKS[openingMark] : text;
}

/** Leaves a name such as "iPhone" or "eBay" as typed. */
function capitalizeNote(text: string): string {
  if (/^\p{Ll}\p{Lu}/u.test(text)) return text;
  return text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}
