import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';

import { AnswerCard } from './AnswerCard';
import { TotalAnswer } from './TotalAnswer';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import type { Question } from '../../domain/parser/types';
import { isLiabilityKind } from '../../domain/records';
import { useNetWorth } from '../../hooks/useNetWorth';
import { useTrackFeature } from '../../hooks/useTrackFeature';
import { IncompleteTotalBanner } from '../transactions/IncompleteTotalBanner';
import { Banner } from '../ui/Banner';
import { QueryState } from '../ui/QueryState';

function BalanceAnswer({ accountId }: { accountId: string }): ReactNode {
  const { t, formatMoney } = useI18n();
  const query = useNetWorth();
  const accountBalance = query.data?.accounts.find(({ account }) => account.id === accountId);
  if (!accountBalance) return <QueryState query={query} />;

  const { account, balance } = accountBalance;
  const isLiability = isLiabilityKind(account.kind);
  const liabilityLabel = t(balance > 0 ? 'assistant.answer.inCredit' : 'assistant.answer.debt');
  return (
    <AnswerCard
      label={isLiability ? liabilityLabel : t('assistant.answer.balance')}
      amount={formatMoney(isLiability ? Math.abs(balance) : balance, account.currency)}
      details={[account.name]}
    />
  );
}

function NetWorthAnswer(): ReactNode {
  const { t, formatMoney } = useI18n();
  const { baseCurrency } = useReferenceData();
  const query = useNetWorth();
  if (!query.data) return <QueryState query={query} />;

  const { netWorth, assets, liabilities, excludedAccounts } = query.data;
  const parts = t('assistant.answer.netWorthParts', {
    assets: formatMoney(assets, baseCurrency),
    liabilities: formatMoney(liabilities, baseCurrency),
  });
  return (
    <>
      <AnswerCard
        label={t('assistant.answer.netWorth')}
        amount={formatMoney(netWorth, baseCurrency)}
        details={[parts]}
      />
      <IncompleteTotalBanner currencies={excludedAccounts.map(({ currency }) => currency)} />
    </>
  );
}

/** Answers a question from the ledger on this phone. */
export function Answer({ question }: { question: Question }): ReactNode {
  const { t } = useI18n();
  const trackFeature = useTrackFeature();
  useEffect(() => trackFeature('assistantQuestion'), [trackFeature]);

  switch (question.kind) {
    case 'total':
      return <TotalAnswer question={question} />;
    case 'balance':
      return <BalanceAnswer accountId={question.accountId} />;
    case 'netWorth':
      return <NetWorthAnswer />;
    case 'unsupported':
      return <Banner icon={Info} tone="neutral" message={t('assistant.answer.unsupported')} />;
  }
}
