import { DEFAULT_CATEGORIES, getFallbackCategoryId } from '../../categories';
import type { CategoryType } from '../../records';
import { normalizeText } from '../../text';
import { findMatches } from '../categories/findMatches';
import { MIN_CERTAIN_SCORE, type RankedMatch, rankMatches } from '../categories/rankMatches';
import type { Environment } from '../environment';
import { type Token, tokenize } from '../text/tokenize';
import { isFieldWord, type Word } from '../words';
import type { Direction } from './classify';

export interface CategoryChoice {
  categoryId: string;
  type: CategoryType;
  /** none: the type's fallback, because nothing matched. */
  certainty: 'high' | 'low' | 'none';
}

/** A word in capitals or a reference number marks a bank's text: "SQ *BLUE BOTTLE #123". */
const STATEMENT_PATTERN = /[A-Z]{4}|[*#]|\d{4}/;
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

  const matches = rankWords(words, environment);
  const refundId = DEFAULT_CATEGORIES.refund.id;
  // "Bought shoes 60 with cashback" is rarer than "refund for the shoes I bought".
  const isRefund =
    direction.impliedCategory === 'refund' || matches[0]?.term.categoryId === refundId;
  const type = isRefund ? 'income' : (direction.type ?? inferType(matches));
  const match = matches.find(({ term }) => term.type === type);
  if (isRefund && match?.term.source !== 'user' && environment.user.typesById.has(refundId)) {
    return { categoryId: refundId, type, certainty: 'high' };
  }
  const salaryId = DEFAULT_CATEGORIES.salary.id;
  if (
    !match &&
    direction.impliedCategory === 'salary' &&
    environment.user.typesById.has(salaryId)
  ) {
    return { categoryId: salaryId, type, certainty: 'high' };
  }
  if (!match) return { categoryId: getFallbackCategoryId(type), type, certainty: 'none' };
  const certainty = match.score >= MIN_CERTAIN_SCORE ? 'high' : 'low';
  return { categoryId: match.term.categoryId, type, certainty };
}

/** A merchant pays as well as charges, so "Uber salary" is income. A guess never makes income. */
function inferType(matches: readonly RankedMatch[]): CategoryType {
  const match = matches.find(({ term }) => term.source !== 'merchant') ?? matches[0];
  const isReliable = match && (match.score >= MIN_CERTAIN_SCORE || match.quality === 'typo');
  return isReliable ? match.term.type : 'expense';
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
  const description = note.slice(0, MAX_DESCRIPTION_LENGTH);
  const matches = rankTokens(
    tokenize(description),
    environment,
    STATEMENT_PATTERN.test(description),
  );
  return (
    matches.find(({ term }) => term.type === type)?.term.categoryId ?? getFallbackCategoryId(type)
  );
}
