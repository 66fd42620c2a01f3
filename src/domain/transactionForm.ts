import {
  type AmountError,
  type CalculatorState,
  createCalculatorState,
  evaluateAmount,
} from './calculator';
import type { Currency } from './currencies';
import type { LocalDate } from './dates';
import { getMaxAmount, type MinorUnits } from './money';
import { convertAmount, type RateTable } from './rates';
import type { Account, TransactionTemplate } from './records';
import { noteSchema } from './recordSchemas';

/** What an editor opens with: a stored transaction or rule, or the defaults of a new one. */
export interface InitialTransaction extends Omit<TransactionTemplate, 'amount'> {
  amount: MinorUnits | null;
  date: LocalDate;
}

export interface TransactionFormValues extends Omit<InitialTransaction, 'amount' | 'currency'> {
  calculator: CalculatorState;
  /** null until the user enters one; see resolveTransactionForm. */
  toAmount: MinorUnits | null;
}

export type TransactionFormOutput = Omit<TransactionTemplate, 'currency'> & { date: LocalDate };

export interface TransactionFormErrors {
  amount?: AmountError;
  accountId?: 'accountRequired';
  toAccountId?: 'accountRequired' | 'sameAccount';
  toAmount?: 'toAmountRequired';
  note?: 'tooLong';
}

export interface ResolvedTransactionForm {
  currency: Currency;
  /** Set when the two sides of a transfer differ in currency. */
  toCurrency: Currency | null;
  toAmount: MinorUnits | null;
  errors: TransactionFormErrors;
  /** null while there is an error. */
  output: TransactionFormOutput | null;
  hasChanges: boolean;
}

export function createBlankTransaction(
  type: TransactionTemplate['type'],
  account: Account,
  date: LocalDate,
): InitialTransaction {
  return {
    type,
    amount: null,
    currency: account.currency,
    accountId: account.id,
    toAccountId: null,
    toAmount: null,
    categoryId: null,
    note: '',
    date,
  };
}

export function createFormValues(initial: InitialTransaction): TransactionFormValues {
  const { type, accountId, toAccountId, categoryId, date, note } = initial;
  const calculator = createCalculatorState(initial.amount, initial.currency);
  return { type, accountId, toAccountId, categoryId, date, note, calculator, toAmount: null };
}

const COMPARED_FIELDS = ['type', 'accountId', 'toAccountId', 'categoryId', 'date', 'note'] as const;

/**
 * Validates values. The amount received is the user's own, else the stored one while the transfer
 * is unchanged, else a conversion at rateTable.
 */
export function resolveTransactionForm(
  values: TransactionFormValues,
  initial: InitialTransaction,
  accountById: ReadonlyMap<string, Account>,
  rateTable: RateTable | undefined,
): ResolvedTransactionForm {
  const { calculator, ...fields } = values;
  const isTransfer = values.type === 'transfer';
  // A stored transfer stays editable after one of its accounts is deleted.
  const isStoredAccount = (id: string | null): boolean =>
    isTransfer &&
    initial.type === 'transfer' &&
    id !== null &&
    [initial.accountId, initial.toAccountId].includes(id);

  const account = accountById.get(values.accountId);
  const destination = accountById.get(values.toAccountId ?? '');
  const currency = account?.currency ?? initial.currency;
  const { amount, error: amountError } = evaluateAmount(calculator, currency, 'amount');
  const toCurrency =
    isTransfer && destination && destination.currency !== currency ? destination.currency : null;

  function getToAmount(): MinorUnits | null {
    if (!isTransfer) return null;
    if (!destination) return initial.toAmount;
    if (!toCurrency) return null;
    if (values.toAmount !== null) return values.toAmount;
    const isUnchanged =
      amount === initial.amount &&
      values.accountId === initial.accountId &&
      values.toAccountId === initial.toAccountId;
    if (isUnchanged) return initial.toAmount;
    return amount === null ? null : convertAmount(amount, currency, toCurrency, rateTable);
  }
  const toAmount = getToAmount();

  const errors: TransactionFormErrors = {};
  if (amountError) errors.amount = amountError;
  if (!account && !isStoredAccount(values.accountId)) errors.accountId = 'accountRequired';
  if (isTransfer && !destination && !isStoredAccount(values.toAccountId))
    errors.toAccountId = 'accountRequired';
  if (isTransfer && values.toAccountId === values.accountId) errors.toAccountId = 'sameAccount';
  if (toCurrency && (toAmount === null || toAmount <= 0 || toAmount > getMaxAmount(toCurrency))) {
    errors.toAmount = 'toAmountRequired';
  }
  if (!noteSchema.safeParse(values.note).success) errors.note = 'tooLong';

  const isValid = amount !== null && Object.keys(errors).length === 0;
  return {
    currency,
    toCurrency,
    toAmount,
    errors,
    output: isValid ? { ...fields, amount, toAmount } : null,
    hasChanges:
      amount !== initial.amount ||
      toAmount !== initial.toAmount ||
      COMPARED_FIELDS.some((field) => values[field] !== initial[field]),
  };
}
