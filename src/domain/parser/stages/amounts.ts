import type { NumberValue, Word } from '../words';
import { type Candidate, listCandidatesByClause } from './clauses';
import { countsPlural, getMeaningBefore, hasSubjectAfter, isQuantityOrLabel } from './quantities';

const TIMES_SIGNS = ['x', '×'];

/** Sets `amount` on the numbers that are prices, and leaves quantities and labels in the text. */
export function selectAmounts(words: readonly Word[]): Word[] {
  const amounts = new Map(listCandidatesByClause(words).flatMap(selectInClause));
  return words.map((word) => (amounts.has(word) ? { ...word, amount: amounts.get(word) } : word));
}

function selectInClause(candidates: readonly Candidate[]): [Word, NumberValue][] {
  const last = candidates.at(-1);
  const areAmountsFirst = last !== undefined && hasSubjectAfter(last);
  const amounts: [Word, NumberValue][] = [];
  let previous: Candidate | undefined;
  let skipped: Candidate | undefined;
  candidates.forEach((candidate, index) => {
    const neighbors = { previous, next: candidates[index + 1], areAmountsFirst };
    if (candidate.number.form !== 'money' && isQuantityOrLabel(candidate, neighbors)) {
      skipped = candidate;
      previous = undefined;
    } else {
      amounts.push([candidate.word, createAmount(candidate, skipped)]);
      skipped = undefined;
      previous = candidate;
    }
  });
  return amounts;
}

/** skipped is the number before the candidate, when that one is no amount. */
function createAmount(candidate: Candidate, skipped: Candidate | undefined): NumberValue {
  const { number, wordsBefore, wordsAfter } = candidate;
  // "3 x 7", "3 beers at 7 each"
  let quantity = wordsAfter[0]?.meaning.unitPrice ? skipped?.number : undefined;
  if (TIMES_SIGNS.includes(wordsBefore.at(-1)?.text ?? '')) quantity = wordsBefore.at(-2)?.number;
  if (quantity) return { ...number, value: number.value.times(quantity.value) };

  // Nothing explains the first number of "pizza 2 28", and "12 eggs" may have no price at all.
  const before = skipped && getMeaningBefore(skipped);
  const isUnexplained =
    wordsBefore.length === 0 && before && !before.isFunctionWord && !before.label;
  const mayBeQuantity = !wordsBefore.length && countsPlural(candidate);
  return number.form === 'plain' && (isUnexplained || mayBeQuantity)
    ? { ...number, isAmbiguous: true }
    : number;
}
