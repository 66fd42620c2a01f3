import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountIcon } from './AccountIcon';
import { describeBalance } from './balanceText';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import {
  applyKindSign,
  type ConvertedAccountBalance,
  sumConvertedBalances,
} from '../../domain/netWorth';
import { ACCOUNT_KINDS, type AccountKind } from '../../domain/records';
import { joinCaptions } from '../ui/joinCaptions';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function AccountRow({
  account,
  balance,
  convertedBalance,
  latestValuation,
}: ConvertedAccountBalance): ReactNode {
  const i18n = useI18n();
  const { t, formatMoney, formatDate } = i18n;
  const { baseCurrency, defaultAccountId } = useReferenceData();
  const { value, qualifier } = describeBalance(i18n, balance, account.currency, account.kind);
  const isForeign = account.currency !== baseCurrency;
  const conversion =
    convertedBalance === null
      ? t('accounts.rateUnavailable')
      : `≈ ${formatMoney(applyKindSign(convertedBalance, account.kind), baseCurrency)}`;
  return (
    <ListRow
      leading={<AccountIcon kind={account.kind} />}
      title={account.name}
      subtitle={joinCaptions(
        account.status === 'archived' && t('accounts.archived'),
        account.id === defaultAccountId && t('accounts.default'),
        isForeign && account.currency,
        account.kind === 'investment' &&
          latestValuation &&
          t('accounts.valuedOn', { date: formatDate(latestValuation.date, 'medium') }),
      )}
      value={value}
      valueCaption={joinCaptions(qualifier, isForeign && conversion)}
      onPress={() => router.navigate(`/account/${account.id}`)}
    />
  );
}

function KindSection({
  kind,
  balances,
}: {
  kind: AccountKind;
  balances: ConvertedAccountBalance[];
}): ReactNode {
  const i18n = useI18n();
  const { baseCurrency } = useReferenceData();
  if (balances.length === 0) return null;
  const subtotal = sumConvertedBalances(balances);
  const isIncomplete = balances.some(({ convertedBalance }) => convertedBalance === null);
  const { value, qualifier } = describeBalance(i18n, subtotal, baseCurrency, kind);
  return (
    <Section
      title={i18n.t(`common.accountGroups.${kind}`)}
      detail={joinCaptions(
        qualifier ? `${value} ${qualifier}` : value,
        isIncomplete && i18n.t('accounts.incomplete'),
      )}
    >
      {balances.map((item) => (
        <AccountRow key={item.account.id} {...item} />
      ))}
    </Section>
  );
}

/** The accounts by kind, each kind with its subtotal in the base currency. */
export function AccountGroups({ balances }: { balances: ConvertedAccountBalance[] }): ReactNode {
  return ACCOUNT_KINDS.map((kind) => (
    <KindSection
      key={kind}
      kind={kind}
      balances={balances.filter(({ account }) => account.kind === kind)}
    />
  ));
}
