import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForecastProps } from './types';
import { useForecastFormats } from './useForecastFormats';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { FittedText } from '../ui/FittedText';
import { ProgressBar } from '../ui/ProgressBar';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

export function PlanSummary({ resolvedPlan, forecast }: ForecastProps): ReactNode {
  const { t, formatMoney, formatPercent } = useI18n();
  const { colors } = useTheme();
  const { formatTargetMonth, formatDuration } = useForecastFormats();
  const { monthCount, progress } = forecast;

  function getTexts(): { lead: string; headline: string; remark: string } {
    if (monthCount === null) {
      return {
        lead: t('independence.summary.unreachableLead'),
        headline: t('independence.outOfReach'),
        remark: t('independence.summary.unreachableRemark'),
      };
    }
    if (monthCount === 0) {
      return {
        lead: t('independence.summary.independentLead'),
        headline: t('independence.outcome.independent'),
        remark: t('independence.summary.independentRemark'),
      };
    }
    return {
      lead: t('independence.summary.dateLead'),
      headline: formatTargetMonth(monthCount, 'monthYear'),
      remark: t('independence.summary.remaining', { duration: formatDuration(monthCount) }),
    };
  }

  const { lead, headline, remark } = getTexts();
  const progressText = t('independence.progress', { percent: formatPercent(progress) });
  const amounts = [
    { label: t('independence.figures.balance'), amount: forecast.balance },
    { label: t('independence.fiNumber'), amount: forecast.targetBalance },
  ];
  return (
    <SummaryCard style={styles.card}>
      <View>
        <Text variant="captionStrong" color="onGradient">
          {lead}
        </Text>
        <FittedText color="onGradient">{headline}</FittedText>
      </View>
      <ProgressBar variant="onGradient" label={progressText} fraction={progress} />
      <View style={styles.remarks}>
        <Text variant="captionStrong" color="onGradient">
          {progressText}
        </Text>
        <Text variant="captionStrong" color="onGradient" style={styles.remark}>
          {remark}
        </Text>
      </View>
      <View style={[styles.amounts, { borderTopColor: colors.gradientOverlay }]}>
        {amounts.map(({ label, amount }) => (
          <View key={label} accessible style={styles.amount}>
            <Text variant="caption" color="onGradient">
              {label}
            </Text>
            <FittedText variant="subheading" fontSize={18} color="onGradient">
              {formatMoney(amount, resolvedPlan.plan.currency, { isRounded: true })}
            </FittedText>
          </View>
        ))}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  remarks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  remark: { flexShrink: 1 },
  amounts: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  amount: { flex: 1 },
});
