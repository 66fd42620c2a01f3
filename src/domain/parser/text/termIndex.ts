import { type Token, tokenizeText } from './tokenize';

/** Maps terms of one or more tokens to values. */
export interface TermIndex<Value> {
  /** Keyed by the term's tokens joined with spaces. */
  values: Map<string, Value>;
  /** The token count of the longest term that starts with each token, when above 1. */
  maxTokenCounts: Map<string, number>;
  tokenField: 'text' | 'key';
}

export interface TermMatch<Value> {
  value: Value;
  tokenCount: number;
}

const PLAIN_TERM = /^[A-Za-z]+(?: [A-Za-z]+)*$/;
const HAN_TERM = /^[\u4e00-\u9fff]+$/;

export function createTermIndex<Value>(tokenField: 'text' | 'key'): TermIndex<Value> {
  return { values: new Map(), maxTokenCounts: new Map(), tokenField };
}

/** Returns the tokens of term. Most terms skip the tokenizer, which dominates indexing time. */
export function splitTerm(term: string, tokenField: 'text' | 'key'): string[] {
  if (PLAIN_TERM.test(term)) return term.toLowerCase().split(' ');
  if (HAN_TERM.test(term)) return term.split('');
  return tokenizeText(term).map((token) => token[tokenField]);
}

/** Stores what getValue returns for the term's current value. */
export function updateTerm<Value>(
  index: TermIndex<Value>,
  parts: readonly string[],
  getValue: (currentValue: Value | undefined) => Value,
): void {
  const firstPart = parts[0];
  if (firstPart === undefined) return;
  const key = parts.join(' ');
  index.values.set(key, getValue(index.values.get(key)));
  if (parts.length > (index.maxTokenCounts.get(firstPart) ?? 1)) {
    index.maxTokenCounts.set(firstPart, parts.length);
  }
}

export function findLongestTerm<Value>(
  index: TermIndex<Value>,
  tokens: readonly Token[],
  startIndex: number,
): TermMatch<Value> | undefined {
  let key = tokens[startIndex]?.[index.tokenField] ?? '';
  const maxTokenCount = index.maxTokenCounts.get(key) ?? 1;
  let match: TermMatch<Value> | undefined;
  for (let tokenCount = 1; ; tokenCount++) {
    const value = index.values.get(key);
    if (value !== undefined) match = { value, tokenCount };
    const nextToken = tokens[startIndex + tokenCount];
    if (!nextToken || tokenCount === maxTokenCount) return match;
    key += ` ${nextToken[index.tokenField]}`;
  }
}
