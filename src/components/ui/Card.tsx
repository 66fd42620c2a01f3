import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

interface CardProps extends ViewProps {
  /** Leave off for a card of ListRows, which pad themselves. */
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...props }: CardProps): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, boxShadow: shadows.card },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, paddingVertical: SPACING.xs, overflow: 'hidden' },
  padded: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.lg, gap: SPACING.md },
});
