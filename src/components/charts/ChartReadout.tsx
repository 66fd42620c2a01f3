import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import type { HistoryPoint } from '../../domain/accountHistory';
import type { Currency } from '../../domain/currencies';
import { calculateChange } from '../../domain/netWorthHistory';
import { Text } from '../ui/Text';

interface ChartReadoutProps {
  points: readonly HistoryPoint[];
  selectedPoint: HistoryPoint | undefined;
  currency: Currency;
}

/** The value of selectedPoint, else the change over points. */
export function ChartReadout({ points, selectedPoint, currency }: ChartReadoutProps): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const { colors } = useTheme();
  const [first] = points;
  if (!first) return <View style={styles.pill} />;

  const change = calculateChange(points);
  const TrendIcon = change === 0 ? Minus : change > 0 ? TrendingUp : TrendingDown;
  const getText = (): string => {
    if (selectedPoint) {
      return `${formatDate(selectedPoint.date, 'medium')} · ${formatMoney(selectedPoint.value, currency)}`;
    }
    if (points.length === 1) return t('netWorth.chart.startsToday');
    return t('netWorth.chart.change', {
      amount: formatMoney(change, currency, { isSigned: true }),
      date: formatDate(first.date, 'medium'),
    });
  };
  return (
    // gradientOverlay is too light under small text to keep its contrast.
    <View style={[styles.pill, { backgroundColor: colors.gradientCircle }]}>
      {!selectedPoint && points.length > 1 && <TrendIcon size={14} color={colors.onGradient} />}
      <Text variant="captionStrong" color="onGradient" style={styles.text}>
        {getText()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  text: { flexShrink: 1 },
});
