import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useTheme } from '../../contexts/theme';
import type { NetWorth } from '../../domain/netWorth';
import { FittedText } from '../ui/FittedText';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

interface NetWorthSummaryProps {
  netWorth: NetWorth;
  /** The chart. */
  children: ReactNode;
}

export function NetWorthSummary({ netWorth, children }: NetWorthSummaryProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { colors } = useTheme();
  const { baseCurrency } = useReferenceData();
  const isIncomplete = netWorth.excludedAccounts.length > 0;
  const title = t(isIncomplete ? 'netWorth.incompleteTotal' : 'netWorth.total');
  const amount = formatMoney(netWorth.netWorth, baseCurrency);
  return (
    <SummaryCard>
      <View accessible role="group" aria-label={`${title}, ${amount}`}>
        <Text variant="captionStrong" color="onGradient">
          {title}
        </Text>
        <FittedText color="onGradient">{amount}</FittedText>
      </View>
      {children}
      <View style={[styles.totals, { borderColor: colors.gradientOverlay }]}>
        {(['assets', 'liabilities'] as const).map((side) => {
          const label = t(`netWorth.${side}`);
          const total = formatMoney(netWorth[side], baseCurrency);
          return (
            <View
              key={side}
              accessible
              role="group"
              aria-label={`${label}, ${total}`}
              style={styles.total}
            >
              <Text variant="caption" color="onGradient">
                {label}
              </Text>
              <FittedText variant="subheading" fontSize={18} color="onGradient">
                {total}
              </FittedText>
            </View>
          );
        })}
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  total: { flex: 1 },
});
