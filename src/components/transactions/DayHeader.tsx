import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useToday } from '../../contexts/today';
import { getMonth, type LocalDate } from '../../domain/dates';
import type { TransactionSummary } from '../../domain/records';
import { convertTotals } from '../../domain/totals';
import { useFormatDay } from '../../hooks/useFormatDay';
import { SectionHeader } from '../ui/Section';

interface DayHeaderProps {
  date: LocalDate;
  /** Every transaction of the day, or null to show no total. */
  transactions: readonly TransactionSummary[] | null;
}

export function DayHeader({ date, transactions }: DayHeaderProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { baseCurrency, rateTables } = useReferenceData();
  const formatDay = useFormatDay();
  const isUpcoming = date > useToday();
  const day = formatDay(date, 'long');

  const amounts = (transactions ?? [])
    .filter(({ type }) => type !== 'transfer')
    .map((transaction) => ({ ...transaction, month: getMonth(date) }));
  const { income, expense, missingCurrencies } = convertTotals(amounts, baseCurrency, rateTables);
  const hasTotal = amounts.length > 0 && missingCurrencies.length === 0;

  return (
    <View style={styles.header}>
      <SectionHeader
        title={isUpcoming ? t('log.upcoming', { date: day }) : day}
        detail={
          hasTotal ? formatMoney(income - expense, baseCurrency, { isSigned: true }) : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.md } });
