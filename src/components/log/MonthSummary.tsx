import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthSwitcher } from './MonthSwitcher';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useTheme } from '../../contexts/theme';
import { useToday } from '../../contexts/today';
import { getMonthTotals } from '../../db/totals';
import { getMonth, type Month } from '../../domain/dates';
import { convertTotals } from '../../domain/totals';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLedgerQuery } from '../../hooks/useLedger';
import { IncompleteTotalBanner } from '../transactions/IncompleteTotalBanner';
import { FittedText } from '../ui/FittedText';
import { IconBadge } from '../ui/IconBadge';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

/** A longer total needs the width of its icon. */
const MAX_LENGTH_BESIDE_ICON = 12;

function Total({
  icon,
  label,
  value,
  siblingTexts,
}: {
  icon: LucideIcon | null;
  label: string;
  value: string;
  siblingTexts: string[];
}): ReactNode {
  return (
    <View accessible style={styles.total}>
      {icon && <IconBadge icon={icon} color="onGradient" size={32} />}
      <View style={styles.totalTexts}>
        <Text variant="caption" color="onGradient" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <FittedText variant="subheading" color="onGradient" siblingTexts={siblingTexts}>
          {value}
        </FittedText>
      </View>
    </View>
  );
}

export function MonthSummary({ month }: { month: Month }): ReactNode {
  const { t, formatMoney } = useI18n();
  const { colors } = useTheme();
  const { baseCurrency, rateTables } = useReferenceData();
  const today = useToday();
  const { data } = useLedgerQuery(
    ['monthTotals', month, today],
    (session) => getMonthTotals(session, month, today),
    {
      keepsPreviousData: true,
    },
  );
  const { income, expense, missingCurrencies } = convertTotals(
    data ?? [],
    baseCurrency,
    rateTables,
  );
  const formatTotal = (amount: number, isSigned = false): string =>
    data ? formatMoney(amount, baseCurrency, { isSigned }) : '–';
  const isNarrow = useIsNarrow();
  const totalTexts = [formatTotal(income), formatTotal(expense)];
  const hasIcons = !isNarrow && totalTexts.every(({ length }) => length <= MAX_LENGTH_BESIDE_ICON);

  return (
    <>
      <SummaryCard style={styles.card}>
        <MonthSwitcher month={month} />
        <View accessible>
          <Text variant="caption" color="onGradient" align="center">
            {t(month === getMonth(today) ? 'log.leftOverThisMonth' : 'log.leftOver')}
          </Text>
          <FittedText color="onGradient" align="center">
            {formatTotal(income - expense, true)}
          </FittedText>
        </View>
        <View style={[styles.totals, { borderColor: colors.gradientOverlay }]}>
          <Total
            icon={hasIcons ? ArrowDownLeft : null}
            label={t('log.income')}
            value={formatTotal(income)}
            siblingTexts={totalTexts}
          />
          <Total
            icon={hasIcons ? ArrowUpRight : null}
            label={t('log.expenses')}
            value={formatTotal(expense)}
            siblingTexts={totalTexts}
          />
        </View>
      </SummaryCard>
      <IncompleteTotalBanner currencies={missingCurrencies} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  totals: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  total: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  totalTexts: { flex: 1 },
});
