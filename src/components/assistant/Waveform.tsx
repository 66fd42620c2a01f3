import { type ReactNode, useId } from 'react';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../contexts/theme';
import { VOLUME_HISTORY_LENGTH } from '../../hooks/useRecording';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BAR_WIDTH = 4;
const BAR_PITCH = 9;
const MIN_BAR_HEIGHT = 2;
const WIDTH = VOLUME_HISTORY_LENGTH * BAR_PITCH;
const HEIGHT = 72;

function buildBarsPath(levels: number[]): string {
  'worklet';
  const bars = levels.map((level, index) => {
    const barHeight = Math.max(level * (HEIGHT - BAR_WIDTH), MIN_BAR_HEIGHT);
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - barHeight) / 2}v${barHeight}`;
  });
  return bars.join('');
}

/** One bar for each of the latest volume levels, newest at the right. */
export function Waveform({ levels }: { levels: SharedValue<number[]> }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const animatedProps = useAnimatedProps(() => ({ d: buildBarsPath(levels.get()) }));
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} x2={WIDTH}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.primary} />
        </LinearGradient>
      </Defs>
      <AnimatedPath
        animatedProps={animatedProps}
        stroke={`url(#${gradientId})`}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
