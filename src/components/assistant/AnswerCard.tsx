import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { FittedText } from '../ui/FittedText';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

interface AnswerCardProps {
  label: string;
  amount: string;
  /** What the question was understood to cover. */
  details: string[];
}

export function AnswerCard({ label, amount, details }: AnswerCardProps): ReactNode {
  return (
    <SummaryCard>
      <View accessible aria-live="polite" style={styles.texts}>
        <Text variant="captionStrong" color="onGradient">
          {label}
        </Text>
        <FittedText color="onGradient">{amount}</FittedText>
        <Text variant="caption" color="onGradient">
          {details.join(' · ')}
        </Text>
      </View>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.xs } });
