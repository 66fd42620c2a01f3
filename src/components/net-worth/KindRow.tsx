import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import type { KindTotal } from '../../domain/netWorth';
import { isLiabilityKind } from '../../domain/records';
import { useSettings } from '../../stores/settings';
import { AccountIcon } from '../accounts/AccountIcon';
import { describeBalance } from '../accounts/balanceText';
import { ListRow } from '../ui/ListRow';

const MIN_SHOWN_SHARE = 0.01;

interface KindRowProps {
  kindTotal: KindTotal;
  /** The kind's fraction of the assets or of the liabilities. */
  share: number;
}

export function KindRow({ kindTotal: { kind, total, accounts }, share }: KindRowProps): ReactNode {
  const i18n = useI18n();
  const { t, formatPercent } = i18n;
  const { baseCurrency } = useReferenceData();
  const areAmountsHidden = useSettings((settings) => settings.areAmountsHidden);
  const excludedNames = accounts
    .filter(({ convertedBalance }) => convertedBalance === null)
    .map(({ account }) => account.name);
  const hasTotal = excludedNames.length < accounts.length;

  const getSubtitle = (): string | undefined => {
    if (excludedNames.length > 0) {
      return t('netWorth.kinds.rateUnavailable', { accounts: excludedNames.join(', ') });
    }
    if (share === 0 || areAmountsHidden) return undefined;
    const percent =
      share < MIN_SHOWN_SHARE ? `<${formatPercent(MIN_SHOWN_SHARE)}` : formatPercent(share);
    return t(`netWorth.kinds.${isLiabilityKind(kind) ? 'liabilityShare' : 'assetShare'}`, {
      percent,
    });
  };
  const { value, qualifier } = describeBalance(i18n, total, baseCurrency, kind);
  return (
    <ListRow
      leading={<AccountIcon kind={kind} />}
      title={t(`common.accountGroups.${kind}`)}
      subtitle={getSubtitle()}
      subtitleColor={excludedNames.length > 0 ? 'warning' : undefined}
      value={hasTotal ? value : undefined}
      valueCaption={qualifier ?? undefined}
    />
  );
}
