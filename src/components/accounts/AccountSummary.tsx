import type { ReactNode } from 'react';

import { describeBalance } from './balanceText';
import { useI18n } from '../../contexts/i18n';
import type { AccountBalance } from '../../domain/netWorth';
import { isLiabilityKind } from '../../domain/records';
import { AccountHistory } from '../charts/AccountHistory';
import { FittedText } from '../ui/FittedText';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

function getLabelKey({ account, balance }: AccountBalance) {
  if (isLiabilityKind(account.kind)) return balance > 0 ? 'inCredit' : 'amountOwed';
  return account.kind === 'investment' ? 'marketValue' : 'balance';
}

export function AccountSummary(props: AccountBalance): ReactNode {
  const { account, balance, latestValuation } = props;
  const i18n = useI18n();
  const { t, formatMoney, formatDate } = i18n;
  const valuation = account.kind === 'investment' ? latestValuation : null;
  return (
    <SummaryCard>
      <Text variant="caption" color="onGradient">
        {t(`accounts.detail.${getLabelKey(props)}`)}
      </Text>
      <FittedText color="onGradient">
        {describeBalance(i18n, balance, account.currency, account.kind).value}
      </FittedText>
      {valuation && (
        <Text variant="caption" color="onGradient">
          {balance === valuation.value
            ? t('accounts.valuedOn', { date: formatDate(valuation.date, 'medium') })
            : t('accounts.detail.valuedSince', {
                value: formatMoney(valuation.value, account.currency),
                date: formatDate(valuation.date, 'short'),
                change: formatMoney(balance - valuation.value, account.currency, {
                  isSigned: true,
                }),
              })}
        </Text>
      )}
      <AccountHistory accountId={account.id} />
    </SummaryCard>
  );
}
