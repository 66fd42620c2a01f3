import type { I18n } from '../../contexts/i18n';
import type { Currency } from '../../domain/currencies';
import type { MinorUnits } from '../../domain/money';
import { type AccountKind, isLiabilityKind } from '../../domain/records';

/** A liability's balance is shown without a sign, and qualified as "owed" or "in credit". */
export function describeBalance(
  { t, formatMoney }: I18n,
  balance: MinorUnits,
  currency: Currency,
  kind: AccountKind,
): { value: string; qualifier: string | null } {
  if (!isLiabilityKind(kind)) return { value: formatMoney(balance, currency), qualifier: null };
  return {
    value: formatMoney(Math.abs(balance), currency),
    qualifier: t(balance > 0 ? 'accounts.inCredit' : 'accounts.owed'),
  };
}
