import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { getTransactionTotals } from '../../db/totals';
import type { TransactionFilter } from '../../db/transactionFilter';
import { convertTotals } from '../../domain/totals';
import { useLedgerQuery } from '../../hooks/useLedger';
import { useTransactions } from '../../hooks/useTransactions';
import { IncompleteTotalBanner } from '../transactions/IncompleteTotalBanner';
import { TransactionList } from '../transactions/TransactionList';
import { EmptyState } from '../ui/EmptyState';
import { FittedText } from '../ui/FittedText';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

function SearchTotal({ filter }: { filter: TransactionFilter }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { baseCurrency, rateTables } = useReferenceData();
  const { data } = useLedgerQuery(
    ['transactionTotals', filter],
    (session) => getTransactionTotals(session, filter),
    {
      keepsPreviousData: true,
    },
  );
  if (!data?.length) return null;

  const count = data.reduce((total, { transactionCount }) => total + transactionCount, 0);
  const { income, expense, transfer, missingCurrencies } = convertTotals(
    data,
    baseCurrency,
    rateTables,
  );
  const hasOnlyTransfers = data.every(({ type }) => type === 'transfer');
  const parts = [
    { label: t('log.income'), amount: income },
    { label: t('log.expenses'), amount: expense },
    { label: t('log.transfers'), amount: transfer },
  ].filter(({ amount }) => amount > 0);

  return (
    <View style={styles.total}>
      <SummaryCard>
        <Text variant="captionStrong" color="onGradient" accessibilityLiveRegion="polite">
          {t('common.entryCount', { count })}
        </Text>
        <FittedText color="onGradient">
          {hasOnlyTransfers
            ? formatMoney(transfer, baseCurrency)
            : formatMoney(income - expense, baseCurrency, { isSigned: true })}
        </FittedText>
        {parts.length > 1 && (
          <Text variant="caption" color="onGradient">
            {parts
              .map(({ label, amount }) => `${label} ${formatMoney(amount, baseCurrency)}`)
              .join(' · ')}
          </Text>
        )}
      </SummaryCard>
      <IncompleteTotalBanner currencies={missingCurrencies} />
    </View>
  );
}

export function SearchResults({ filter }: { filter: TransactionFilter }): ReactNode {
  const { t } = useI18n();
  return (
    <TransactionList
      query={useTransactions(filter)}
      header={<SearchTotal filter={filter} />}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('log.search.emptyTitle')}
          message={t('log.search.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ total: { gap: SPACING.md } });
