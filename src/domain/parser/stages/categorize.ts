import { DEFAULT_CATEGORIES, getFallbackCategoryId } from '../../categories';
import type { CategoryType } from '../../records';
import { normalizeText } from '../../text';
import { findMatches } from '../categories/findMatches';
import { MIN_CERTAIN_SCORE, type RankedMatch, rankMatches } from '../categories/rankMatches';
import type { CategoryTerm } from '../categories/vocabularyIndex';
import type { Environment } from '../environment';
import { type Token, tokenizeText } from '../text/tokenize';
import { isFieldWord, type Word } from '../words';
import type { Direction } from './classify';

export interface CategoryChoice {
  categoryId: string;
  type: CategoryType;
  /** none: the type's fallback, because nothing matched. */
  certainty: 'high' | 'low' | 'none';
}

/** A word in capitals or a reference number marks a bank's text: "SQ *BLUE BOTTLE #123". */
const STATEMENT_PATTERN = /[A-Z]{4}|[*#]/;
/** A bank's rows for one merchant differ only in these numbers and dates. */
const REFERENCE_NUMBER = /#\d+|\d{4,}|\d\d[./]\d\d/g;
const MAX_CACHED_DESCRIPTION_COUNT = 10_000;
/** The merchant comes early in a description, and the rest is references. */
const MAX_DESCRIPTION_LENGTH = 300;

export function rankWords(words: readonly Word[], environment: Environment): RankedMatch[] {
  const tokens = words.flatMap((word) => (isFieldWord(word) ? [] : word.tokens));
  return rankTokens(tokens, environment, false);
}

function rankTokens(
  tokens: readonly Token[],
  environment: Environment,
  isStatement: boolean,
): RankedMatch[] {
  return rankMatches(
    findMatches(tokens, environment, isStatement),
    tokens,
    environment,
    isStatement,
  );
}

/** Chooses an item's category, and with it the type where the verbs leave that open. */
export function categorizeItem(
  words: readonly Word[],
  note: string,
  direction: Direction,
  environment: Environment,
): CategoryChoice {
  const learned = findLearnedCategory(note, environment);
  if (learned && (direction.type ?? learned.type) === learned.type) return learned;

  const matches = rankWords(words, environment).filter(
    (match) => !isRefundTerm(match.term) || !mentionsLoan(words, environment),
  );
  // "Refund for the shoes I bought" is a refund in spite of its verb.
  const namesRefund = isRefundTerm(matches[0]?.term);
  const impliedCategory = namesRefund ? 'refund' : direction.impliedCategory;
  const type = impliedCategory ? 'income' : (direction.type ?? inferType(matches, direction));
  const match = matches.find(({ term }) => term.type === type);

  const impliedId = impliedCategory && DEFAULT_CATEGORIES[impliedCategory].id;
  const yieldsToMatch =
    impliedCategory === 'refund' ? match?.term.source === 'user' : match !== undefined;
  if (impliedId && !yieldsToMatch && environment.user.typesById.has(impliedId)) {
    return { categoryId: impliedId, type, certainty: 'high' };
  }
  if (!match) return { categoryId: getFallbackCategoryId(type), type, certainty: 'none' };
  const certainty = match.score >= MIN_CERTAIN_SCORE ? 'high' : 'low';
  return { categoryId: match.term.categoryId, type, certainty };
}

function isRefundTerm(term: CategoryTerm | undefined): boolean {
  return term?.categoryId === DEFAULT_CATEGORIES.refund.id;
}

/** The "remboursement" of a loan is a repayment, and no refund. */
function mentionsLoan(words: readonly Word[], { lexicon }: Environment): boolean {
  return words.some(
    ({ tokens, term }) =>
      !isRefundTerm(term) &&
      lexicon.meanings.values.get(tokens[0]?.text ?? '')?.accountHint === 'loan',
  );
}

function inferType(matches: readonly RankedMatch[], { suggestsIncome }: Direction): CategoryType {
  // A merchant pays as well as charges, so "Uber salary" is income.
  const match = matches.find(({ term }) => term.source !== 'merchant') ?? matches[0];
  if (match && match.score >= MIN_CERTAIN_SCORE) return match.term.type;
  if (suggestsIncome && !match) return 'income';
  // A generic word, such as "work" or "business", is too weak to make income.
  return match?.quality === 'typo' ? match.term.type : 'expense';
}

function findLearnedCategory(
  note: string,
  { context, user }: Environment,
): CategoryChoice | undefined {
  if (note === '' || context.learnedCategoryIds.size === 0) return undefined;
  const categoryId = context.learnedCategoryIds.get(normalizeText(note)) ?? '';
  const type = user.typesById.get(categoryId);
  return type && { categoryId, type, certainty: 'high' };
}

export function categorizeNote(note: string, type: CategoryType, environment: Environment): string {
  const learned = findLearnedCategory(note, environment);
  if (learned?.type === type) return learned.categoryId;
  const description = note.slice(0, MAX_DESCRIPTION_LENGTH).replace(REFERENCE_NUMBER, '#');
  const { descriptionMatches } = environment;
  let matches = descriptionMatches.get(description);
  if (!matches) {
    matches = rankTokens(
      tokenizeText(description),
      environment,
      STATEMENT_PATTERN.test(description),
    );
    if (descriptionMatches.size < MAX_CACHED_DESCRIPTION_COUNT)
      descriptionMatches.set(description, matches);
  }
  return (
    matches.find(({ term }) => term.type === type)?.term.categoryId ?? getFallbackCategoryId(type)
  );
}
