import { DEFAULT_CATEGORIES } from '../../categories';
import type { Environment } from '../environment';
import type { Meaning } from '../grammar/types';
import { findLongestTerm } from '../text/termIndex';
import { isCjkScript, type Token } from '../text/tokenize';
import { NO_MEANING } from '../words';
import type { CategoryMatch } from './matchTerms';

export interface RankedMatch extends CategoryMatch {
  score: number;
}

const BASE_SCORE = 10;
/** A match below this score marks the category as doubtful. */
export const MIN_CERTAIN_SCORE = 7;

const SCORE_ADJUSTMENTS = {
  userKeyword: 100,
  /** "Amazon REFUND", "car INSURANCE", "GIFT for the cook" */
  dominantCategory: 4,
  /** "CVS SHAMPOO": a store that sells everything says less than the item. */
  generalStore: -2,
  /** A bank's description names the merchant, and then a street or a town. */
  statementMerchant: 6,
  /** "taxi to the AIRPORT" */
  afterPreposition: -3,
  generic: -5,
  singleCharacter: -2,
  exact: 0,
  inflected: 0,
  compound: -1,
  foreign: -2,
  typo: -4,
};

const { refund, insurance, gifts, shopping, groceries, health } = DEFAULT_CATEGORIES;
const DOMINANT_CATEGORY_IDS = new Set([refund.id, insurance.id, gifts.id]);
const GENERAL_STORE_CATEGORY_IDS = new Set([shopping.id, groceries.id, health.id]);

/** Sorts matches from the best. A tie goes to the head noun, or to a statement's first word. */
export function rankMatches(
  matches: readonly CategoryMatch[],
  tokens: readonly Token[],
  environment: Environment,
  isStatement: boolean,
): RankedMatch[] {
  const modifierIndex =
    matches.length > 1 ? findModifierIndex(matches, tokens, environment) : Infinity;
  const direction = isStatement || environment.syntax.headPosition === 'first' ? 1 : -1;
  return matches
    .flatMap((match) => {
      const meaning = getMatchMeaning(match, tokens, environment);
      const isUserTerm = match.term.source === 'user';
      if (isStatement && meaning.statementNoise && !isUserTerm) return [];
      let score = scoreMatch(match, meaning, tokens, isStatement);
      if (match.tokenIndex > modifierIndex) score += SCORE_ADJUSTMENTS.afterPreposition;
      return { ...match, score };
    })
    .sort(
      (left, right) => right.score - left.score || direction * (left.tokenIndex - right.tokenIndex),
    );
}

function getMatchMeaning(
  { tokenIndex, tokenCount }: CategoryMatch,
  tokens: readonly Token[],
  { lexicon }: Environment,
): Meaning {
  const grammarMatch = findLongestTerm(lexicon.meanings, tokens, tokenIndex);
  return grammarMatch?.tokenCount === tokenCount ? grammarMatch.value : NO_MEANING;
}

function scoreMatch(
  match: CategoryMatch,
  meaning: Meaning,
  tokens: readonly Token[],
  isStatement: boolean,
): number {
  const { source, categoryId } = match.term;
  if (source === 'user') return SCORE_ADJUSTMENTS.userKeyword + match.tokenCount;
  let score = BASE_SCORE + SCORE_ADJUSTMENTS[match.quality];
  if (meaning.generic) return score + SCORE_ADJUSTMENTS.generic;
  if (source === 'merchant') {
    if (isStatement) score += SCORE_ADJUSTMENTS.statementMerchant;
    else if (GENERAL_STORE_CATEGORY_IDS.has(categoryId)) score += SCORE_ADJUSTMENTS.generalStore;
  } else if (DOMINANT_CATEGORY_IDS.has(categoryId)) {
    score += SCORE_ADJUSTMENTS.dominantCategory;
  }
  const script = tokens[match.tokenIndex]?.script ?? 'symbol';
  if (match.tokenCount === 1 && isCjkScript(script)) score += SCORE_ADJUSTMENTS.singleCharacter;
  return score;
}

/** Returns the index of the first preposition that follows a specific match, else Infinity. */
function findModifierIndex(
  matches: readonly CategoryMatch[],
  tokens: readonly Token[],
  environment: Environment,
): number {
  if (environment.syntax.hasPostpositions) return Infinity;
  const matchesByIndex = new Map(matches.map((match) => [match.tokenIndex, match]));
  let headMatch: CategoryMatch | undefined;
  for (let index = 0; index < tokens.length;) {
    const match = matchesByIndex.get(index);
    if (match && !getMatchMeaning(match, tokens, environment).generic) headMatch = match;
    const meaning = match
      ? undefined
      : findLongestTerm(environment.lexicon.meanings, tokens, index)?.value;
    // In "Costco for gas", the purpose says more than the store.
    const namesPurpose =
      meaning?.purpose &&
      GENERAL_STORE_CATEGORY_IDS.has(headMatch?.term.categoryId ?? '') &&
      headMatch?.term.source === 'merchant';
    if (headMatch && meaning?.preposition && !namesPurpose) return index;
    index += match?.tokenCount ?? 1;
  }
  return Infinity;
}
