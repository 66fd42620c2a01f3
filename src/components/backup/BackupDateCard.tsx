import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';

export function BackupDateCard({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <SummaryCard style={styles.content}>
      <Text variant="caption" color="onGradient">
        {label}
      </Text>
      <Text variant="title" color="onGradient">
        {value}
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xs } });
