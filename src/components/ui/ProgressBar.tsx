import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from './GradientFill';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  variant?: 'default' | 'onGradient';
}

export function ProgressBar({ label, fraction, variant = 'default' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const isDefault = variant === 'default';
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: isDefault ? colors.outline : colors.gradientOverlay },
      ]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]}>
        <GradientFill gradient={isDefault ? 'button' : 'flame'} borderRadius={RADIUS.pill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, alignSelf: 'stretch', borderRadius: RADIUS.pill },
  fill: { height: '100%' },
});
