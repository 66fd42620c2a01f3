import { MAX_AMOUNT } from '../../../constants/limits';
import { type Currency, getMinorUnitDigits } from '../../currencies';
import type { Environment } from '../environment';
import type { DraftField, ParsedDraft, ParserAccount } from '../types';
import type { NumberValue, Word } from '../words';
import { categorizeItem, type CategoryChoice } from './categorize';
import { classifyDirection } from './classify';
import { createNote } from './note';
import type { Item } from './segment';
import { findTransfer } from './transfers';

/** What each doubtful field leaves of the confidence. */
const CONFIDENCE_FACTORS: Record<DraftField, number> = {
  amount: 0.5,
  type: 0.6,
  category: 0.7,
  account: 0.8,
  date: 0.8,
};
const DRAFT_FIELDS = Object.keys(CONFIDENCE_FACTORS) as DraftField[];

export function createDraft(item: Item, phrase: string, environment: Environment): ParsedDraft {
  const { words } = item;
  const { context, accounts } = environment;
  const note = createNote(words, phrase);
  const direction = classifyDirection(item);
  const category = categorizeItem(words, note, direction, environment);
  const transfer = findTransfer(words, category.certainty !== 'none', accounts);

  const account =
    (transfer ? transfer.source : findPaymentAccount(item, category)) ?? accounts.defaultAccount;
  const destination = transfer?.destination === account ? undefined : transfer?.destination;

  const number = findAmount(words);
  const currency = resolveCurrency(number, account, context.baseCurrency);
  const amount = number && formatAmount(number, currency);
  const date = item.date ?? context.today;

  const isDoubtful: Record<DraftField, boolean> = {
    amount: !amount || isAmountDoubtful(number, currency),
    type:
      !transfer && category.type === 'income' && !direction.type && category.certainty !== 'high',
    category: !transfer && category.certainty !== 'high',
    account: transfer?.isGuessed ?? false,
    date: date > context.today,
  };
  const doubtfulFields = DRAFT_FIELDS.filter((field) => isDoubtful[field]);
  return {
    type: transfer ? 'transfer' : category.type,
    amount: amount ?? null,
    currency,
    isCurrencyNamed: Boolean(number?.currencies?.length),
    categoryId: transfer ? null : category.categoryId,
    accountId: account?.id ?? null,
    toAccountId: destination?.id ?? null,
    date,
    note,
    frequency: words.find(({ frequency }) => frequency)?.frequency ?? null,
    confidence: doubtfulFields.reduce((product, field) => product * CONFIDENCE_FACTORS[field], 1),
    doubtfulFields,
  };
}

function findAmount(words: readonly Word[]): NumberValue | undefined {
  const amount = words.find((word) => word.amount)?.amount;
  if (!amount?.isSpokenPair) return amount;
  const isTooSmall = words.some(({ meaning }) => amount.magnitude < (meaning.minAmount ?? 0));
  return isTooSmall ? { ...amount, value: amount.value.times(100), isAmbiguous: true } : amount;
}

/** The bank of "taxi to the bank" does not pay for the taxi. */
function findPaymentAccount(
  { words, sharedMention }: Item,
  category: CategoryChoice,
): ParserAccount | undefined {
  const mention = words.find((word) => word.mention)?.mention ?? sharedMention;
  const isDestination =
    mention?.marker.destination && !mention.marker.instrument && mention.account.kind !== 'credit';
  return category.type === 'expense' && isDestination ? undefined : mention?.account;
}

/** A shared symbol or name means the account's currency when that uses it, else the base one. */
function resolveCurrency(
  number: NumberValue | undefined,
  account: ParserAccount | undefined,
  baseCurrency: Currency,
): Currency {
  const accountCurrency = account?.currency ?? baseCurrency;
  const candidates = number?.currencies ?? [];
  const ownCurrency = [accountCurrency, baseCurrency].find((code) => candidates.includes(code));
  return ownCurrency ?? candidates[0] ?? accountCurrency;
}

/** Returns undefined for zero, which is no amount. */
function formatAmount(number: NumberValue, currency: Currency): string | undefined {
  const hasThreeDecimals = getMinorUnitDigits(currency) === 3;
  const value = (hasThreeDecimals && number.threeDecimalValue) || number.value;
  return number.magnitude > 0 ? value.toFixed() : undefined;
}

function isAmountDoubtful(number: NumberValue | undefined, currency: Currency): boolean {
  if (!number || number.isAmbiguous || number.form === 'weak') return true;
  const hasTwoReadings =
    number.threeDecimalValue !== undefined && getMinorUnitDigits(currency) !== 3;
  return hasTwoReadings || number.magnitude > Number(MAX_AMOUNT);
}
