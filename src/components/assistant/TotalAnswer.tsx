import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerCard } from './AnswerCard';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useToday } from '../../contexts/today';
import { getTransactionTotals } from '../../db/totals';
import { listTransactionSummaries } from '../../db/transactionQueries';
import { getMonth, getMonthEnd, getMonthStart } from '../../domain/dates';
import type { DateRange, Question } from '../../domain/parser/types';
import { convertTotals } from '../../domain/totals';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useLedgerQuery } from '../../hooks/useLedger';
import { IncompleteTotalBanner } from '../transactions/IncompleteTotalBanner';
import { TransactionRow } from '../transactions/TransactionRow';
import { QueryState } from '../ui/QueryState';

const LATEST_ROW_COUNT = 3;

function useFormatRange(): (range: DateRange) => string {
  const { formatDate } = useI18n();
  const formatDay = useFormatDay();
  return ({ startDate, endDate }) => {
    const month = getMonth(startDate);
    if (startDate === endDate) return formatDay(startDate);
    if (startDate === getMonthStart(month) && endDate === getMonthEnd(month)) {
      return formatDate(startDate, 'monthYear');
    }
    return `${formatDate(startDate, 'medium')} – ${formatDate(endDate, 'medium')}`;
  };
}

/** The spending or income of a period, with the latest transactions behind the figure. */
export function TotalAnswer({
  question: { type, categoryId, searchText, range },
}: {
  question: Extract<Question, { kind: 'total' }>;
}): ReactNode {
  const { t, formatMoney } = useI18n();
  const { baseCurrency, rateTables, categoryById } = useReferenceData();
  const today = useToday();
  const formatDay = useFormatDay();
  const formatRange = useFormatRange();
  // An upcoming transaction counts from its date.
  const endDate = range.endDate < today ? range.endDate : today;
  const filter = { type, categoryId, searchText, startDate: range.startDate, endDate };
  const query = useLedgerQuery(['answer', filter], async (session) => ({
    totals: await getTransactionTotals(session, filter),
    latestPage: await listTransactionSummaries(session, filter, { limit: LATEST_ROW_COUNT }),
  }));
  if (!query.data) return <QueryState query={query} />;

  const { totals, latestPage } = query.data;
  const convertedTotals = convertTotals(totals, baseCurrency, rateTables);
  const count = totals.reduce((sum, { transactionCount }) => sum + transactionCount, 0);
  const subject = searchText ?? categoryById.get(categoryId ?? '')?.name;
  return (
    <>
      <AnswerCard
        label={t(`assistant.answer.${type}`)}
        amount={formatMoney(convertedTotals[type], baseCurrency)}
        details={[
          ...(subject ? [subject] : []),
          formatRange(range),
          t('common.entryCount', { count }),
        ]}
      />
      <IncompleteTotalBanner currencies={convertedTotals.missingCurrencies} />
      <View style={styles.rows}>
        {latestPage.items.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            subtitle={formatDay(transaction.date)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.md } });
