import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { negateAmount } from '../../domain/money';
import type { KindTotal } from '../../domain/netWorth';
import { isLiabilityKind } from '../../domain/records';
import { useSettings } from '../../stores/settings';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { ACCOUNT_KIND_APPEARANCE } from '../ui/recordAppearance';

const MIN_SHOWN_SHARE = 0.01;

interface KindRowProps {
  kindTotal: KindTotal;
  /** The kind's fraction of the assets or of the liabilities. */
  share: number;
}

export function KindRow({ kindTotal: { kind, total, accounts }, share }: KindRowProps): ReactNode {
  const { t, formatMoney, formatPercent } = useI18n();
  const { baseCurrency } = useReferenceData();
  const areAmountsHidden = useSettings((settings) => settings.areAmountsHidden);
  const isLiability = isLiabilityKind(kind);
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
    return t(`netWorth.kinds.${isLiability ? 'liabilityShare' : 'assetShare'}`, { percent });
  };
  const debtCaption = t(total > 0 ? 'accounts.inCredit' : 'accounts.owed');
  const amount = isLiability && total < 0 ? negateAmount(total) : total;
  return (
    <ListRow
      leading={<IconBadge shape="square" {...ACCOUNT_KIND_APPEARANCE[kind]} />}
      title={t(`common.accountKinds.${kind}`)}
      subtitle={getSubtitle()}
      subtitleColor={excludedNames.length > 0 ? 'warning' : undefined}
      value={hasTotal ? formatMoney(amount, baseCurrency) : undefined}
      valueCaption={isLiability ? debtCaption : undefined}
    />
  );
}
