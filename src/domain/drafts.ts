import type { Currency } from './currencies';
import { getMonth, type LocalDate } from './dates';
import type { DraftChanges, Money } from './draftEdits';
import { getMaxAmount, type MinorUnits, toMinorUnits } from './money';
import type { DraftField, ParsedDraft, PhraseParser } from './parser/types';
import { convertAmount, findRateTable, type RateTable } from './rates';
import type { Account, Category, Frequency, TransactionType } from './records';

export interface DraftContext extends Pick<PhraseParser, 'categorizeNote'> {
  accountById: ReadonlyMap<string, Account>;
  categoryById: ReadonlyMap<string, Category>;
  rateTables: readonly RateTable[];
}

/** A parsed draft with the user's changes and the currency conversions applied. */
export interface Draft {
  type: TransactionType;
  /** The amount as spoken or corrected, in statedCurrency. */
  statedAmount: MinorUnits | null;
  statedCurrency: Currency;
  /** In currency, which is the account's. null without a statedAmount or a rate. */
  amount: MinorUnits | null;
  currency: Currency;
  account: Account | null;
  /** Set on transfers only. */
  toAccount: Account | null;
  /** In the currency of toAccount. */
  toAmount: MinorUnits | null;
  categoryId: string | null;
  date: LocalDate;
  note: string;
  frequency: Frequency | null;
  /** The parser's guesses that the user has not confirmed. */
  doubtfulFields: DraftField[];
}

export type CompleteDraft = Draft & { amount: MinorUnits; account: Account };

const CHANGE_KEYS = {
  amount: 'amount',
  type: 'type',
  category: 'categoryId',
  account: 'accountId',
  date: 'date',
} as const satisfies Record<DraftField, keyof DraftChanges>;

function findActiveAccount(id: string | null | undefined, context: DraftContext): Account | null {
  const account = id ? context.accountById.get(id) : undefined;
  return account?.status === 'active' ? account : null;
}

function resolveCategoryId(
  parsed: ParsedDraft,
  { type = parsed.type, categoryId, note }: DraftChanges,
  context: DraftContext,
): string | null {
  if (type === 'transfer') return null;
  if (categoryId && context.categoryById.get(categoryId)?.type === type) return categoryId;
  const isStale =
    type !== parsed.type || (note !== undefined && parsed.doubtfulFields.includes('category'));
  return isStale ? context.categorizeNote(note ?? parsed.note, type) : parsed.categoryId;
}

function getAmountIn(currency: Currency, money: Money | undefined): MinorUnits | undefined {
  return money?.currency === currency ? money.amount : undefined;
}

export function resolveDraft(
  parsed: ParsedDraft,
  changes: DraftChanges,
  context: DraftContext,
): Draft {
  const { type = parsed.type, date = parsed.date, frequency = parsed.frequency } = changes;
  const account =
    findActiveAccount(changes.accountId, context) ?? findActiveAccount(parsed.accountId, context);
  const destination = findActiveAccount(changes.toAccountId ?? parsed.toAccountId, context);
  const toAccount = type === 'transfer' && destination !== account ? destination : null;

  const currency = account?.currency ?? parsed.currency;
  const statedCurrency = parsed.isCurrencyNamed ? parsed.currency : currency;
  const statedText = changes.amount ?? parsed.amount;
  // An amount that rounds to zero is no amount.
  const statedAmount = (statedText && toMinorUnits(statedText, statedCurrency)) || null;

  function convertStatedAmount(toCurrency: Currency, override?: Money): MinorUnits | null {
    if (statedAmount === null || toCurrency === statedCurrency) return statedAmount;
    const rateTable = findRateTable(context.rateTables, getMonth(date));
    return (
      getAmountIn(toCurrency, override) ??
      (convertAmount(statedAmount, statedCurrency, toCurrency, rateTable) || null)
    );
  }

  const amount = convertStatedAmount(currency, changes.chargedAmount);
  return {
    type,
    statedAmount,
    statedCurrency,
    amount,
    currency,
    account,
    toAccount,
    toAmount:
      toAccount && toAccount.currency !== currency
        ? convertStatedAmount(toAccount.currency, changes.toAmount)
        : null,
    categoryId: resolveCategoryId(parsed, changes, context),
    date,
    note: changes.note ?? parsed.note,
    frequency,
    doubtfulFields: parsed.doubtfulFields.filter((field) => !(CHANGE_KEYS[field] in changes)),
  };
}

export function isAmountValid(amount: MinorUnits | null, currency: Currency): boolean {
  return amount !== null && amount <= getMaxAmount(currency);
}

/** Returns whether the draft can be saved as it is. */
export function isDraftComplete(draft: Draft): draft is CompleteDraft {
  const { type, account, toAccount, currency } = draft;
  const isDestinationComplete =
    toAccount !== null &&
    (toAccount.currency === currency || isAmountValid(draft.toAmount, toAccount.currency));
  return (
    account !== null &&
    isAmountValid(draft.statedAmount, draft.statedCurrency) &&
    isAmountValid(draft.amount, currency) &&
    (type !== 'transfer' || isDestinationComplete)
  );
}
