import { isCjkScript } from '../text/tokenize';
import { isContentWord, type NumberValue, type Word } from '../words';

const MAX_MODEL_NUMBER = 30;
const MAX_ITEM_COUNT = 100;
/** A longer numeral is a phone or reference number. */
const MAX_AMOUNT_DIGIT_COUNT = 9;

/** Grades a number that has no currency. Returns undefined for a character of an ordinary word. */
export function gradeNumber(
  words: readonly Word[],
  startIndex: number,
  endIndex: number,
  magnitude: number,
  isFormatted: boolean,
): NumberValue['form'] | undefined {
  const word = words[startIndex];
  const previous = words[startIndex - 1];
  const next = words[endIndex];
  if (!word) return undefined;
  if (word.script === 'hiragana' && words.length > endIndex - startIndex) return undefined;
  // 本 counts bottles in "2本", and is a book in "タクシー1500本1200".
  const precedesItem = next?.term !== undefined && magnitude > MAX_ITEM_COUNT;
  if (isCounted(words, endIndex) && !precedesItem) return 'count';
  if (isFormatted) return 'money';
  if (previous?.meaning.modelName && magnitude <= MAX_MODEL_NUMBER) return 'count';

  if (isCjkScript(word.script)) {
    const isLoneCharacter = endIndex === startIndex + 1;
    if (!isLoneCharacter || !isContentWord(next) || next?.hasSpaceBefore) return 'plain';
    // "打车十咖啡八" has amounts; "千葉" and "万达" have none.
    return previous?.term && next?.term ? 'plain' : undefined;
  }
  if (word.script !== 'digits') return 'plain';
  const touchesPrevious = previous?.script === 'letters' && previous.end === word.start;
  const touchesNext = next?.script === 'letters' && !next.hasSpaceBefore && !next.term;
  const isCode = word.text.startsWith('0') || word.text.length > MAX_AMOUNT_DIGIT_COUNT;
  return (touchesPrevious && !previous.term) || touchesNext || isCode ? 'weak' : 'plain';
}

export function isCounted(words: readonly Word[], index: number): boolean {
  const word = words[index];
  if (!word) return false;
  const { counter, timeUnit, periodOffset, ordinalSuffix } = word.meaning;
  if (ordinalSuffix && word.text !== '.' && !word.hasSpaceBefore) return true;
  // A CJK counter touches its number: "1200 本屋" is no count of books.
  if (isCjkScript(word.script) && word.hasSpaceBefore) return false;
  return counter ?? (timeUnit !== undefined && periodOffset === undefined);
}
