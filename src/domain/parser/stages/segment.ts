import type { LocalDate } from '../../dates';
import type { Syntax } from '../grammar/types';
import {
  type AccountMention,
  getMeaning,
  isBoundaryWord,
  isContentWord,
  type Word,
} from '../words';

/** The words of one transaction. */
export interface Item {
  words: Word[];
  /** Its own date, or one that the phrase gives for several items. */
  date: LocalDate | undefined;
  /** An account that the phrase gives once for all items. */
  sharedMention: AccountMention | undefined;
  /** The last verb before it says income: "received 100 from Ann and 50 from Bob". */
  followsIncomeVerb: boolean;
}

/** Splits a phrase into one item for each amount, and a last one that may have none. */
export function segmentItems(words: readonly Word[], syntax: Syntax): Item[] {
  const amountIndexes = words.flatMap((word, index) => (word.amount ? [index] : []));
  const datesLead =
    syntax.hasLeadingDates ?? words.slice(0, amountIndexes[0]).some(({ date }) => date);
  const groups: Word[][] = [];
  let startIndex = 0;
  amountIndexes.forEach((amountIndex, itemIndex) => {
    const nextAmountIndex = amountIndexes[itemIndex + 1];
    if (nextAmountIndex === undefined) return;
    const gap = words.slice(amountIndex + 1, nextAmountIndex);
    const nextGap = words.slice(nextAmountIndex + 1, amountIndexes[itemIndex + 2]);
    const cutIndex = words.slice(startIndex, amountIndex).some(isContentWord)
      ? findCutAfterSubject(gap, datesLead, syntax)
      : findCutAfterAmount(gap, nextGap);
    groups.push(words.slice(startIndex, amountIndex + 1 + cutIndex));
    startIndex = amountIndex + 1 + cutIndex;
  });
  return shareFields([...groups, ...splitUnpricedItem(words.slice(startIndex))]);
}

/** "dinner 42 and a taxi" ends with an item whose amount is still needed. */
function splitUnpricedItem(words: Word[]): Word[][] {
  const amountIndex = words.findIndex(({ amount }) => amount);
  const hasSubject = amountIndex > 0 && words.slice(0, amountIndex).some(isContentWord);
  const cutIndex = words.findIndex(
    (word, index) => index > amountIndex && (word.meaning.conjunction ?? isContentWord(word)),
  );
  if (!hasSubject || !getMeaning(words, cutIndex).conjunction) return [words];
  const trailingWords = words.slice(cutIndex);
  const namesItem = trailingWords.some(({ term, meaning }) => term && !meaning.generic);
  return namesItem ? [words.slice(0, cutIndex), trailingWords] : [words];
}

/** The left item already has its subject, so it keeps only its trailing details from gap. */
function findCutAfterSubject(gap: readonly Word[], datesLead: boolean, syntax: Syntax): number {
  const subjectIndex = gap.findLastIndex(isContentWord);
  const leadingWords = subjectIndex < 0 ? gap : gap.slice(0, subjectIndex);
  const separatorIndex = leadingWords.findIndex(({ meaning }) => meaning.separator);
  if (separatorIndex >= 0) return separatorIndex;
  // The "and" of "4 at Joe's and taxi 9" separates items; that of "4 fish and chips 9" does not.
  const conjunctionIndex = leadingWords.findIndex(isBoundaryWord);
  if (conjunctionIndex >= 0 && !isContentWord(gap[0])) return conjunctionIndex;
  return countTrailingDetails(gap, subjectIndex, datesLead, syntax);
}

/** Counts the words at the start of gap that describe the item before it. */
function countTrailingDetails(
  gap: readonly Word[],
  subjectIndex: number,
  datesLead: boolean,
  syntax: Syntax,
): number {
  let cutIndex = 0;
  for (let word = gap[0]; word; word = gap[cutIndex]) {
    const isTrailingVerb = syntax.hasPostpositions && !isContentWord(word) && !word.date;
    const isDetail =
      word.mention ?? word.frequency ?? word.meaning.unitPrice ?? (word.date && !datesLead);
    if (isDetail || isTrailingVerb) {
      cutIndex++;
      continue;
    }
    // "lunch 15 at Chipotle taxi 30"
    const objectIndex = cutIndex + (getMeaning(gap, cutIndex + 1).article ? 2 : 1);
    if (!word.meaning.preposition || objectIndex >= subjectIndex) break;
    cutIndex = objectIndex + 1;
  }
  return cutIndex;
}

/** The left item starts with its amount, so its subject is in gap. */
function findCutAfterAmount(gap: readonly Word[], nextGap: readonly Word[]): number {
  const separatorIndex = gap.findLastIndex(({ meaning }) => meaning.separator);
  const boundaryIndex = separatorIndex > 0 ? separatorIndex : gap.findLastIndex(isBoundaryWord);
  if (boundaryIndex >= 0) return boundaryIndex;
  // "20 for lunch taxi 30"
  const subjectIndex = gap.findLastIndex(isContentWord);
  if (!nextGap.some(isContentWord) && subjectIndex >= 0) {
    const hasOwnSubject = gap
      .slice(0, subjectIndex)
      .some((word) => isContentWord(word) || word.mention);
    if (hasOwnSubject) return subjectIndex;
  }
  return gap.findLastIndex((word) => !word.meaning.isFunctionWord) + 1;
}

function shareFields(groups: readonly Word[][]): Item[] {
  const leadingWords = takeDetails(groups[0] ?? []);
  const trailingWords = takeDetails([...(groups.at(-1) ?? [])].reverse());
  const mentionWords = groups.flat().filter(({ mention }) => mention);
  const sharedMentionWord = [...leadingWords, ...trailingWords].find(({ mention }) => mention);
  const sharedMention = mentionWords.length === 1 ? sharedMentionWord?.mention : undefined;

  const dateCount = groups.filter((words) => words.some(({ date }) => date)).length;
  let date = dateCount === 1 ? trailingWords.find((word) => word.date)?.date : undefined;
  let lastVerb: Word | undefined;
  return groups.map((words) => {
    date = words.find((word) => word.date)?.date ?? date;
    const followsIncomeVerb = lastVerb?.meaning.incomeVerb ?? false;
    lastVerb = words.findLast(({ meaning }) => meaning.incomeVerb ?? meaning.spendVerb) ?? lastVerb;
    return { words, date, sharedMention, followsIncomeVerb };
  });
}

/** Returns the words before the first subject or amount. */
function takeDetails(words: readonly Word[]): Word[] {
  const endIndex = words.findIndex((word) => isContentWord(word) || word.amount);
  return words.slice(0, Math.max(endIndex, 0));
}
