import type { Currency } from '../../domain/currencies';
import { type MinorUnits, negateAmount } from '../../domain/money';
import type { TransactionType } from '../../domain/records';
import type { Formats } from '../../i18n/formats';

/** Signed as in the Log, and shown even under "Hide amounts", since the user is entering it. */
export function formatDraftAmount(
  type: TransactionType,
  amount: MinorUnits,
  currency: Currency,
  formatMoney: Formats['formatMoney'],
): string {
  return formatMoney(type === 'expense' ? negateAmount(amount) : amount, currency, {
    isSigned: type === 'income',
    isAlwaysVisible: true,
  });
}
