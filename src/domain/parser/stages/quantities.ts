import type { Meaning } from '../grammar/types';
import { isContentWord, isSubjectWord, looksPlural, NO_MEANING, type Word } from '../words';
import type { Candidate } from './clauses';
import { MAX_PARTY_SIZE } from './digits';

export interface Neighbors {
  /** The previous candidate, when it is an amount. */
  previous: Candidate | undefined;
  next: Candidate | undefined;
  /** The clause's last number has a subject after it, as in "15 lunch 30 taxi". */
  areAmountsFirst: boolean;
}

const MAX_QUANTITY = 36;
const MAX_ORDER_SIZE = 4;

/** Returns whether a bare integer counts or labels something, and so is no price. */
export function isQuantityOrLabel(candidate: Candidate, neighbors: Neighbors): boolean {
  const { previous, next } = neighbors;
  const hasSubjectBefore = candidate.wordsBefore.some(isSubjectWord);
  if (previous && !hasSubjectBefore && isExtraAfterAmount(candidate, next)) return true;
  if (!next) return isExtraAtEnd(candidate, previous);
  if (!candidate.wordsAfter.some(isSubjectWord)) return yieldsToNextNumber(candidate, next);

  const { label, routeName } = getMeaningBefore(candidate);
  // "size 10 sneakers 95" and "bus 42 fare 2.75", but not "bus 3 taxi 20"
  if (label ?? routeName) return label ?? !startsOwnSubject(candidate.wordsAfter);
  return hasSubjectBefore
    ? isInnerQuantity(candidate, previous)
    : isLeadingQuantity(candidate, next, neighbors.areAmountsFirst);
}

export function getMeaningBefore({ wordsBefore }: Candidate): Meaning {
  return wordsBefore.at(-1)?.meaning ?? NO_MEANING;
}

/** Returns the word that the number would count. */
function getNoun({ wordsAfter }: Candidate): Word | undefined {
  return isContentWord(wordsAfter[0]) ? wordsAfter[0] : undefined;
}

/** A small number before a plural: "2 coffees". */
export function countsPlural(candidate: Candidate): boolean {
  return looksPlural(getNoun(candidate)) && candidate.number.magnitude <= MAX_QUANTITY;
}

/** "$54 for 3 shirts", "dinner 120 for 4", "taxi 12 2 pizzas 28" */
function isExtraAfterAmount(candidate: Candidate, next: Candidate | undefined): boolean {
  const { preposition, label } = getMeaningBefore(candidate);
  if (preposition ?? label) return true;
  if (!candidate.wordsAfter.some(isSubjectWord)) return true;
  const startsCountedItem =
    next && getNoun(candidate) && candidate.number.magnitude <= MAX_QUANTITY;
  return startsCountedItem ? true : countsPlural(candidate);
}

/** "$20 for bus 42", "60 on dinner for 2", "90 dinner with 3 friends", "two coffees", "2 bus tickets" */
function isExtraAtEnd(candidate: Candidate, previous: Candidate | undefined): boolean {
  const { number, wordsBefore } = candidate;
  const { label, routeName, preposition } = getMeaningBefore(candidate);
  if (!previous) {
    if (wordsBefore.some(isContentWord) || !getNoun(candidate)) return false;
    if (number.isSpelled) return number.magnitude < 10;
    const isOrder = number.magnitude <= MAX_ORDER_SIZE && wordsBefore.length === 0;
    return isOrder && candidate.wordsAfter.slice(0, 2).some(looksPlural);
  }
  if (preposition && getNoun(candidate) && number.magnitude <= MAX_QUANTITY) return true;
  // The words between the two numbers are the previous amount's only subject.
  if (previous.wordsBefore.some(isSubjectWord) || candidate.wordsAfter.some(isSubjectWord)) {
    return label === true && !getNoun(candidate) && number.magnitude <= MAX_QUANTITY;
  }
  if (label ?? routeName) return true;
  return (
    wordsBefore.filter(isSubjectWord).length < 2 ||
    (preposition === true && number.magnitude <= MAX_PARTY_SIZE)
  );
}

/** Of two numbers with no subject between them, the second is the price: "dinner for 4 120". */
function yieldsToNextNumber(candidate: Candidate, next: Candidate): boolean {
  const { label, routeName, purpose } = getMeaningBefore(candidate);
  const isSmaller = candidate.number.magnitude < next.number.magnitude;
  if (label ?? (purpose && isSmaller && candidate.number.magnitude <= MAX_PARTY_SIZE)) return true;
  if (next.number.form === 'money')
    return candidate.wordsBefore.length === 0 || !hasSubjectAfter(next);
  if (next.wordsAfter.some(isSubjectWord)) return !hasSubjectAfter(next);
  const beforeNext = getMeaningBefore(next);
  return routeName ?? (isSmaller || !(beforeNext.purpose ?? beforeNext.label));
}

/** "2 coffees 9" and "for 4 dinner 120", but not "15 lunch 30 taxi" or "20 for lunch taxi 30" */
function isLeadingQuantity(
  candidate: Candidate,
  next: Candidate,
  areAmountsFirst: boolean,
): boolean {
  if (!getNoun(candidate)) return false;
  if (!areAmountsFirst) return true;
  return next.number.currencies !== undefined && countsPlural(candidate);
}

/** "dinner with 3 friends 90", "dinner for 2 at Nobu 180", "Starbucks 2 lattes 11" */
function isInnerQuantity(candidate: Candidate, previous: Candidate | undefined): boolean {
  const { number, wordsBefore, wordsAfter } = candidate;
  if (number.magnitude > MAX_PARTY_SIZE) return false;
  const { preposition, purpose, isFunctionWord, conjunction, separator } =
    getMeaningBefore(candidate);
  // "3 croissants and 2 coffees 9"
  if (conjunction ?? separator) return !previous;
  if (preposition && !getNoun(candidate))
    return !startsOwnSubject(wordsAfter) && !wordsAfter.some(({ meaning }) => meaning.spendVerb);
  if (preposition && !purpose) return true;
  if (isFunctionWord) return countsPlural(candidate);
  const followsMerchant = wordsBefore.at(-1)?.term?.source === 'merchant';
  return followsMerchant && countsPlural(candidate) && number.magnitude <= MAX_ORDER_SIZE;
}

function findLeadingWord(words: readonly Word[]): Word | undefined {
  return words.find((word) => isContentWord(word) || word.meaning.preposition);
}

function startsOwnSubject(words: readonly Word[]): boolean {
  const word = findLeadingWord(words);
  return word?.term !== undefined && !word.meaning.generic && !word.meaning.preposition;
}

/** Tells "30 taxi" and "30 for taxi" from "9 at Starbucks". */
export function hasSubjectAfter({ wordsAfter }: Candidate): boolean {
  const word = findLeadingWord(wordsAfter);
  const subject = wordsAfter.find(isContentWord);
  if (!word || !subject) return false;
  if (word === subject) return true;
  return word.meaning.purpose === true && subject.term?.source === 'word';
}
