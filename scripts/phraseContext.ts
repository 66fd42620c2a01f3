// The fixed ledger that parse:phrases, the parser's tests and its benchmark parse against.
import Big from 'big.js';

import {
  DEFAULT_CATEGORIES,
  DEFAULT_CATEGORY_KEYS,
  findDefaultCategoryKey,
} from '../src/domain/categories';
import { CURRENCIES, type Currency, getMinorUnitDigits } from '../src/domain/currencies';
import type { ParsedDraft, ParserContext } from '../src/domain/parser/types';
import type { AccountKind } from '../src/domain/records';

const TODAY = '2027-01-13';
const ACCOUNT_KINDS_BY_NAME: Record<string, AccountKind> = {
  Cash: 'cash',
  Checking: 'bank',
  Savings: 'bank',
  Visa: 'credit',
  Brokerage: 'investment',
};
const EURO_REGIONS = ['AT', 'BE', 'DE', 'ES', 'FR', 'IE', 'LU', 'PT'];

/** An ISO 4217 code starts with its region's code. */
function getRegionCurrency(locale: string): Currency {
  const region = new Intl.Locale(locale).maximize().region ?? 'US';
  if (EURO_REGIONS.includes(region)) return 'EUR';
  return CURRENCIES.find((currency) => currency.startsWith(region)) ?? 'USD';
}

/** Each account's id is its name. */
export function createPhraseContext(locale: string): ParserContext {
  const currency = getRegionCurrency(locale);
  return {
    locale,
    today: TODAY,
    baseCurrency: currency,
    accounts: Object.entries(ACCOUNT_KINDS_BY_NAME).map(([name, kind]) => ({
      id: name,
      name,
      kind,
      currency,
    })),
    defaultAccountId: 'Cash',
    categories: DEFAULT_CATEGORY_KEYS.map((key) => {
      const { id, type } = DEFAULT_CATEGORIES[key];
      return { id, type, name: key, keywords: [] };
    }),
    learnedCategoryIds: new Map(),
  };
}

/** Returns a draft in the format of tests/fixtures/phrases.jsonl. */
export function describeDraft(draft: ParsedDraft): Record<string, string | null | undefined> {
  const digitCount = Math.max(getMinorUnitDigits(draft.currency), 2);
  return {
    type: draft.type,
    amount: draft.amount && Big(draft.amount).toFixed(digitCount),
    category: findDefaultCategoryKey(draft.categoryId ?? ''),
    date: draft.date,
    currency: draft.currency,
    account: draft.accountId,
    toAccount: draft.toAccountId ?? undefined,
    note: draft.note,
    frequency: draft.frequency ?? undefined,
  };
}
