import type { Currency } from '../currencies';
import type { LocalDate } from '../dates';
import type { Account, Category, CategoryType, Frequency, TransactionType } from '../records';

export type ParserAccount = Pick<Account, 'id' | 'name' | 'kind' | 'currency'>;

export interface ParserCategory extends Pick<Category, 'id' | 'type' | 'keywords'> {
  /** The name that the user sees. */
  name: string;
}

export interface ParserContext {
  /** A BCP 47 tag, such as `de-DE`. */
  locale: string;
  today: LocalDate;
  baseCurrency: Currency;
  /** Active accounts, in display order. */
  accounts: readonly ParserAccount[];
  defaultAccountId: string | null;
  /** Active categories. */
  categories: readonly ParserCategory[];
  /** The category id that the user last gave each note, keyed by normalizeText(note). */
  learnedCategoryIds: ReadonlyMap<string, string>;
}

export type DraftField = 'amount' | 'type' | 'category' | 'account' | 'date';

export interface ParsedDraft {
  type: TransactionType;
  /** A dot-decimal string in major units of currency, as spoken. null when the phrase has none. */
  amount: string | null;
  /** The currency that the phrase names, else the account's, else the base currency. */
  currency: Currency;
  isCurrencyNamed: boolean;
  categoryId: string | null;
  /** null when the context has no account. */
  accountId: string | null;
  toAccountId: string | null;
  date: LocalDate;
  note: string;
  frequency: Frequency | null;
  /** From 0 to 1. */
  confidence: number;
  doubtfulFields: DraftField[];
}

export interface DateRange {
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate;
}

export type Question =
  | {
      kind: 'total';
      type: CategoryType;
      /** null asks about every category. */
      categoryId: string | null;
      /** Set when the subject is narrower than a category, such as "coffee" or "Starbucks". */
      searchText: string | null;
      range: DateRange;
    }
  | { kind: 'balance'; accountId: string }
  | { kind: 'netWorth' }
  | { kind: 'unsupported' };

export type ParseResult =
  | { kind: 'drafts'; drafts: ParsedDraft[] }
  | { kind: 'question'; question: Question }
  | { kind: 'refused'; reason: 'tooLong' | 'tooManyItems' };

export interface PhraseParser {
  parsePhrase(phrase: string): ParseResult;
  /** Returns the category id for a note or a bank's description, or the type's fallback. */
  categorizeNote(note: string, type: CategoryType): string;
}
