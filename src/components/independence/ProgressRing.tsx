import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { Text } from '../ui/Text';

export const RING_SIZE = 56;
const STROKE_WIDTH = 6;
const CENTER = RING_SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export function ProgressRing({ fraction }: { fraction: number }): ReactNode {
  const { formatPercent } = useI18n();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.surfaceVariant} />
        {fraction > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="captionStrong" maxFontSizeMultiplier={1}>
        {formatPercent(fraction)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
