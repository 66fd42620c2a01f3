import { countCodePoints, normalizeText } from './text';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
} from '../constants/limits';

export type NameError = 'required' | 'tooLong' | 'taken';
export type KeywordError = 'tooLong' | 'tooMany';

const KEYWORD_SEPARATOR = /[,，、]/;

/** Names compare without case and accents. */
export function findNameError(name: string, otherNames: readonly string[]): NameError | null {
  const trimmedName = name.trim();
  if (trimmedName === '') return 'required';
  if (countCodePoints(trimmedName) > MAX_CATEGORY_NAME_LENGTH) return 'tooLong';
  return otherNames.map(normalizeText).includes(normalizeText(trimmedName)) ? 'taken' : null;
}

/** Appends the comma-separated keywords in text, except those already present. */
export function appendKeywords(keywords: readonly string[], text: string): string[] {
  const result = [...keywords];
  for (const keyword of text.split(KEYWORD_SEPARATOR).map((part) => part.trim())) {
    const isPresent = result.map(normalizeText).includes(normalizeText(keyword));
    if (keyword !== '' && !isPresent) result.push(keyword);
  }
  return result;
}

export function findKeywordError(keywords: readonly string[]): KeywordError | null {
  if (keywords.some((keyword) => countCodePoints(keyword) > MAX_KEYWORD_LENGTH)) return 'tooLong';
  return keywords.length > MAX_KEYWORD_COUNT ? 'tooMany' : null;
}
