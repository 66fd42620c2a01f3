import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForecastProps } from './types';
import { useForecastFormats } from './useForecastFormats';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { FittedText } from '../ui/FittedText';
import { ProgressBar } from '../ui/ProgressBar';
import { SummaryCard } from '../ui/SummaryCard';
import { SummaryFigures } from '../ui/SummaryFigures';
import { Text } from '../ui/Text';

export function PlanSummary({ resolvedPlan, forecast }: ForecastProps): ReactNode {
  const { t, formatMoney, formatPercent } = useI18n();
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
  const formatAmount = (amount: number): string =>
    formatMoney(amount, resolvedPlan.plan.currency, { isRounded: true });
  const figures = [
    { label: t('independence.figures.balance'), value: formatAmount(forecast.balance) },
    { label: t('independence.fiNumber'), value: formatAmount(forecast.targetBalance) },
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
      <SummaryFigures figures={figures} />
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
});
