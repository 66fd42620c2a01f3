import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryChart } from './HistoryChart';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import type { HistoryPoint } from '../../domain/accountHistory';
import type { Currency } from '../../domain/currencies';
import { HISTORY_RANGES, type HistoryRange } from '../../domain/historySpan';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

interface HistoryPanelProps {
  query: { isError: boolean; refetch(): unknown };
  /** undefined until query has data. */
  points: readonly HistoryPoint[] | undefined;
  currency: Currency;
  range: HistoryRange;
  onRangeChange(range: HistoryRange): void;
}

/** A history chart above its ranges, for a SummaryCard. */
export function HistoryPanel({
  query,
  points = [],
  currency,
  range,
  onRangeChange,
}: HistoryPanelProps): ReactNode {
  const { t } = useI18n();
  return (
    <View>
      {query.isError ? (
        <View role="alert" style={styles.error}>
          <Text color="onGradient" align="center">
            {t('common.errors.loadFailedTitle')}
          </Text>
          <IconButton
            icon={RotateCw}
            variant="onGradient"
            label={t('common.retry')}
            onPress={() => query.refetch()}
          />
        </View>
      ) : (
        <HistoryChart points={points} currency={currency} />
      )}
      <SegmentedControl
        variant="onGradient"
        label={t('netWorth.chart.range')}
        options={HISTORY_RANGES.map((value) => ({ value, label: t(`netWorth.ranges.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xxl },
});
