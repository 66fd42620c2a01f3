import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GradientFill } from './GradientFill';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

/** A screen's one gradient card. Its text uses the onGradient color. */
export function SummaryCard({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactNode {
  const { colors, gradients, shadows } = useTheme();
  const circleFill = { backgroundColor: colors.gradientCircle };
  return (
    <View
      style={[styles.card, { backgroundColor: gradients.summary[0], boxShadow: shadows.raised }]}
    >
      <GradientFill gradient="summary" />
      <View style={[styles.circle, styles.topCircle, circleFill]} />
      <View style={[styles.circle, styles.bottomCircle, circleFill]} />
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.summary, overflow: 'hidden' },
  content: { padding: SPACING.xl },
  circle: { position: 'absolute', borderRadius: RADIUS.pill },
  topCircle: { width: 200, height: 200, top: -90, right: -60 },
  bottomCircle: { width: 140, height: 140, bottom: -50, left: -40 },
});
