import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import type { NetWorth } from '../../domain/netWorth';
import { FittedText } from '../ui/FittedText';
import { SummaryCard } from '../ui/SummaryCard';
import { SummaryFigures } from '../ui/SummaryFigures';
import { Text } from '../ui/Text';

interface NetWorthSummaryProps {
  netWorth: NetWorth;
  /** The chart. */
  children: ReactNode;
}

export function NetWorthSummary({ netWorth, children }: NetWorthSummaryProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { baseCurrency } = useReferenceData();
  const isIncomplete = netWorth.excludedAccounts.length > 0;
  const title = t(isIncomplete ? 'netWorth.incompleteTotal' : 'netWorth.total');
  const amount = formatMoney(netWorth.netWorth, baseCurrency);
  const figures = (['assets', 'liabilities'] as const).map((side) => ({
    label: t(`netWorth.${side}`),
    value: formatMoney(netWorth[side], baseCurrency),
  }));
  return (
    <SummaryCard>
      <View accessible role="group" aria-label={`${title}, ${amount}`}>
        <Text variant="captionStrong" color="onGradient">
          {title}
        </Text>
        <FittedText color="onGradient">{amount}</FittedText>
      </View>
      {children}
      <SummaryFigures figures={figures} />
    </SummaryCard>
  );
}
