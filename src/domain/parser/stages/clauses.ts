import {
  isBoundaryWord,
  isContentWord,
  isSubjectWord,
  looksPlural,
  type NumberValue,
  type Word,
} from '../words';

/** A number that may be an amount, with the words up to its neighbors in the clause. */
export interface Candidate {
  word: Word;
  number: NumberValue;
  wordsBefore: Word[];
  wordsAfter: Word[];
}

const MAX_LIST_QUANTITY = 6;

/** Returns the candidates of each clause. A weak number is one only in a clause with no other. */
export function listCandidatesByClause(words: readonly Word[]): Candidate[][] {
  return splitClauses(words).map((clause) => {
    const numberWords = clause.filter(isCandidateWord);
    const strongWords = numberWords.filter(({ number }) => number?.form !== 'weak');
    return listCandidates(clause, strongWords.length > 0 ? strongWords : numberWords);
  });
}

function isCandidateWord({ number }: Word): boolean {
  return number !== undefined && number.form !== 'count';
}

/** Splits at a comma or conjunction only between complete items, so "dinner for 4, 120" is one. */
function splitClauses(words: readonly Word[]): Word[][] {
  const clauses: Word[][] = [];
  let clause: Word[] = [];
  let hasNumber = false;
  let hasSubject = false;
  words.forEach((word, index) => {
    if (isBoundaryWord(word) && hasNumber && hasSubject && !continuesItem(words, index)) {
      clauses.push(clause);
      clause = [];
      hasNumber = hasSubject = false;
    }
    clause.push(word);
    hasNumber ||= isCandidateWord(word);
    hasSubject ||= isSubjectWord(word);
  });
  return [...clauses, clause];
}

function continuesItem(words: readonly Word[], index: number): boolean {
  return precedesLoneNumber(words, index) || continuesCountedList(words, index);
}

/** True at the "and" of "2 beers and a pizza 25" and of "3 Brötchen und 2 Kaffee 9". */
function continuesCountedList(words: readonly Word[], index: number): boolean {
  const count = words[index - 2];
  const isSmall = count?.number?.form === 'plain' && count.number.magnitude <= MAX_LIST_QUANTITY;
  if (!isSmall || !isContentWord(words[index - 1]) || isContentWord(words[index - 3])) return false;
  return looksPlural(words[index - 1]) || words[index + 1]?.number?.form === 'plain';
}

/** True at the first comma of "2 coffees, 9, taxi 12", but not between two evident prices. */
function precedesLoneNumber(words: readonly Word[], index: number): boolean {
  const following = words[index + 2];
  const isLone =
    words[index + 1]?.number !== undefined && (!following || isBoundaryWord(following));
  return isLone && words[index]?.meaning.conjunction === undefined;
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
