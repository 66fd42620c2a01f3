import { getMinorUnitDigits } from '../../currencies';
import type { Environment } from '../environment';
import { isCjkScript } from '../text/tokenize';
import { getMeaning, isBoundaryWord, isContentWord, type NumberValue, type Word } from '../words';

/** A number that may be an amount, with the words up to its neighbors in the clause. */
interface Candidate {
  word: Word;
  number: NumberValue;
  wordsBefore: Word[];
  wordsAfter: Word[];
}

const MAX_QUANTITY = 36;
const MAX_PARTY_SIZE = 12;

/** Sets `amount` on the numbers that are prices, and leaves quantities and labels in the text. */
export function selectAmounts(words: readonly Word[], environment: Environment): Word[] {
  const amounts = new Map<Word, NumberValue>();
  const clauses = splitClauses(words);
  for (const clause of clauses) {
    const numberWords = clause.filter(isCandidateWord);
    const strongWords = numberWords.filter(({ number }) => number?.form !== 'weak');
    const candidates = listCandidates(clause, strongWords.length > 0 ? strongWords : numberWords);
    for (const { word, number } of selectInClause(candidates, environment))
      amounts.set(word, number);
  }
  return words.map((word) => (amounts.has(word) ? { ...word, amount: amounts.get(word) } : word));
}

function isCandidateWord({ number }: Word): boolean {
  return number !== undefined && number.form !== 'count';
}

/** Splits at a comma or conjunction only between complete items, so "dinner for 4, 120" is one. */
function splitClauses(words: readonly Word[]): Word[][] {
  const clauses: Word[][] = [];
  let clause: Word[] = [];
  let hasNumber = false;
  let hasContent = false;
  for (const word of words) {
    if (isBoundaryWord(word) && hasNumber && hasContent) {
      clauses.push(clause);
      clause = [];
      hasNumber = hasContent = false;
    }
    clause.push(word);
    hasNumber ||= isCandidateWord(word);
    hasContent ||= isContentWord(word) || word.mention !== undefined;
  }
  const lastClause = clauses.at(-1);
  if (lastClause && !hasContent) lastClause.push(...clause);
  else clauses.push(clause);
  return clauses;
}

function listCandidates(clause: readonly Word[], numberWords: readonly Word[]): Candidate[] {
  const candidates: Candidate[] = [];
  let gap: Word[] = [];
  for (const word of clause) {
    if (word.number && word === numberWords[candidates.length]) {
      const wordsBefore = gap;
      gap = [];
      candidates.push({ word, number: word.number, wordsBefore, wordsAfter: gap });
    } else {
      gap.push(word);
    }
  }
  return candidates;
}

function selectInClause(candidates: readonly Candidate[], environment: Environment): Candidate[] {
  const selected: Candidate[] = [];
  const last = candidates.at(-1);
  let quantity: Candidate | undefined;
  candidates.forEach((candidate, index) => {
    const previous = selected.at(-1) === candidates[index - 1] ? selected.at(-1) : undefined;
    const next = candidates[index + 1];
    if (previous && !next && isSpacedCents(previous, candidate, environment)) {
      const value = previous.number.value.plus(candidate.number.value.div(100));
      previous.number = { ...previous.number, value, isAmbiguous: true };
      // The note must not keep the cents.
      previous.word.end = candidate.word.end;
    } else if (next && !candidates[index + 2] && isSpacedCents(candidate, next, environment)) {
      selected.push(candidate);
    } else if (
      last &&
      candidate.number.form !== 'money' &&
      isNoAmount(candidate, previous, next, last)
    ) {
      quantity = candidate;
    } else {
      selected.push(applyUnitPrice(candidate, quantity));
      quantity = undefined;
    }
  });
  return selected;
}

function isNoAmount(
  candidate: Candidate,
  previous: Candidate | undefined,
  next: Candidate | undefined,
  last: Candidate,
): boolean {
  const { number, wordsBefore, wordsAfter } = candidate;
  const before = getMeaning(wordsBefore, wordsBefore.length - 1);
  const noun = isContentWord(wordsAfter[0]) ? wordsAfter[0] : undefined;
  const isQuantitySized = number.value.lte(MAX_QUANTITY);
  const hasSubjectBefore = wordsBefore.some(isContentWord);

  // "$54 for 3 shirts", "taxi 12 2 pizzas 28", "dinner 120 for 4"
  if (previous && !hasSubjectBefore && !wordsBefore.some(({ mention }) => mention)) {
    if (before.preposition ?? before.label) return true;
    if (noun && isQuantitySized && (next ?? isPlural(noun))) return true;
    if (!wordsAfter.some(isSubjectWord)) return true;
  }
  // "two coffees" has no amount, while "40 gas" has one.
  if (!next) {
    if (previous && before.label && !previous.wordsBefore.some(isContentWord)) return true;
    if (previous && before.preposition && noun && isQuantitySized) return true;
    return number.isSpelled && !hasSubjectBefore && noun !== undefined && number.value.lt(10);
  }

  // "dinner for 4 120", "taxes 2026 820"
  if (!wordsAfter.some(isSubjectWord)) {
    const nextIsQuantity =
      next.number.form !== 'money' &&
      (wordsAfter.at(-1)?.meaning.purpose ?? wordsAfter.at(-1)?.meaning.label) !== undefined &&
      next.number.value.lt(number.value);
    const nextStartsItem = next.wordsAfter.some(isSubjectWord) && next.number.form !== 'money';
    return (before.label ?? false) || !(nextIsQuantity || nextStartsItem);
  }
  // "bus 42 fare 2.75", but not "bus 3 taxi 20"
  if (before.label) return !startsOwnSubject(wordsAfter);
  // "2 coffees 9", but not "15 lunch 30 taxi"
  if (!hasSubjectBefore) {
    if (!noun)
      return (
        number.value.lte(MAX_PARTY_SIZE) &&
        before.purpose === true &&
        !previous &&
        !wordsAfter[0]?.meaning.purpose
      );
    return !hasSubjectAfter(last) || (next.number.currencies !== undefined && isQuantitySized);
  }
  if (number.value.gt(MAX_PARTY_SIZE)) return false;
  // "dinner with 3 friends 90", "dinner for 2 at Nobu 180", "Starbucks 2 lattes 11"
  if (before.preposition)
    return noun ? !before.purpose || isPlural(noun) : !startsOwnSubject(wordsAfter);
  if (before.isFunctionWord) return noun !== undefined && isPlural(noun);
  const followsMerchant = wordsBefore.at(-1)?.term?.source === 'merchant';
  return followsMerchant && noun !== undefined && isPlural(noun) && number.value.lte(4);
}

function isSubjectWord(word: Word): boolean {
  return isContentWord(word) || word.mention !== undefined;
}

function isPlural({ text, script }: Word): boolean {
  return !isCjkScript(script) && /[^su]s$/.test(text);
}

function startsOwnSubject(words: readonly Word[]): boolean {
  const word = words.find((candidate) => isContentWord(candidate) || candidate.meaning.preposition);
  return word?.term !== undefined && !word.meaning.generic && !word.meaning.preposition;
}

/** Tells "30 taxi" and "30 for taxi" from "9 at Starbucks". */
function hasSubjectAfter({ wordsAfter }: Candidate): boolean {
  const word = wordsAfter.find((after) => isContentWord(after) || after.meaning.preposition);
  if (!word || word.term?.source === 'merchant') return false;
  return !word.meaning.preposition || (word.meaning.purpose === true && !word.meaning.instrument);
}

/** Dictation can write "four fifty" as "4 50". */
function isSpacedCents(major: Candidate, cents: Candidate, environment: Environment): boolean {
  const currency =
    environment.accounts.defaultAccount?.currency ?? environment.context.baseCurrency;
  const before = getMeaning(major.wordsBefore, major.wordsBefore.length - 1);
  return (
    major.wordsAfter.length === 0 &&
    /^\d\d$/.test(cents.word.text) &&
    cents.word.tokens.length === 1 &&
    major.number.value.round().eq(major.number.value) &&
    !cents.wordsAfter.some(isContentWord) &&
    !(before.purpose ?? before.label ?? environment.syntax.hasLeadingDates) &&
    // A product's number, as in "Forerunner 55 99", follows a name that the vocabulary lacks.
    major.wordsBefore.at(-1)?.term !== undefined &&
    getMinorUnitDigits(currency) === 2
  );
}

/** Multiplies "3 beers at 7 each" and "3 x 7". */
function applyUnitPrice(price: Candidate, quantity: Candidate | undefined): Candidate {
  if (!quantity || !price.wordsAfter[0]?.meaning.unitPrice) return price;
  const value = price.number.value.times(quantity.number.value);
  return { ...price, number: { ...price.number, value } };
}
