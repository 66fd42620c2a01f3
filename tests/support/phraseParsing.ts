import { createPhraseContext } from '../../scripts/phraseContext';
import { findDefaultCategoryKey } from '../../src/domain/categories';
import { createPhraseParser } from '../../src/domain/parser';
import type { ParserContext } from '../../src/domain/parser/types';

/** Today is Wednesday 2027-01-13; the accounts are Cash, Checking, Savings, Visa and Brokerage. */
export function createTestParser(locale = 'en-US', overrides: Partial<ParserContext> = {}) {
  return createPhraseParser({ ...createPhraseContext(locale), ...overrides });
}

/** Returns the drafts, each with `category`: its default category's key, else its category id. */
export function parseDrafts(phrase: string, locale?: string, overrides?: Partial<ParserContext>) {
  const result = createTestParser(locale, overrides).parsePhrase(phrase);
  if (result.kind !== 'drafts')
    throw new Error(`Expected drafts for "${phrase}", got ${result.kind}`);
  return result.drafts.map((draft) => ({
    ...draft,
    category: findDefaultCategoryKey(draft.categoryId ?? '') ?? draft.categoryId,
  }));
}

export function parseSingleDraft(
  phrase: string,
  locale?: string,
  overrides?: Partial<ParserContext>,
) {
  const drafts = parseDrafts(phrase, locale, overrides);
  if (drafts.length !== 1)
    throw new Error(`Expected 1 draft for "${phrase}", got ${drafts.length}`);
  return drafts[0];
}

export function createAccountOverrides(
  ...accounts: [name: string, kind: string, currency?: string][]
) {
  return {
    accounts: accounts.map(([name, kind, currency = 'USD']) => ({
      id: name,
      name,
      kind,
      currency,
    })),
    defaultAccountId: accounts[0]?.[0] ?? null,
  };
}
