import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/theme';
import type { ReplayedPeriod } from '../../domain/fiPlanReplay';

const SURPLUS_HEIGHT = 56;
const SHORTFALL_HEIGHT = 24;
const CHART_HEIGHT = SURPLUS_HEIGHT + SHORTFALL_HEIGHT;
const MIN_BAR_HEIGHT = 3;
/** In units of one starting year. */
const BAR_WIDTH = 0.7;

interface ReplayChartProps {
  periods: readonly ReplayedPeriod[];
  yearCount: number;
}

/** Returns a path with one bar for each positive value, scaled so that the largest is maxHeight. */
function buildBarPath(values: readonly number[], maxHeight: number, direction: 1 | -1): string {
  const maxValue = Math.max(...values);
  const bars = values.map((value, index) => {
    if (value <= 0) return '';
    const height = direction * Math.max((maxHeight * value) / maxValue, MIN_BAR_HEIGHT);
    return `M${index} ${SURPLUS_HEIGHT}h${BAR_WIDTH}v${height}h${-BAR_WIDTH}z`;
  });
  return bars.join('');
}

/** One bar a starting year: up by the balance that remained, or down by the years left unfunded. */
export function ReplayChart({ periods, yearCount }: ReplayChartProps): ReactNode {
  const { colors } = useTheme();
  const shortfalls = periods.map(({ fundedYearCount }) => yearCount - fundedYearCount);
  const surpluses = periods.map(({ fundedYearCount, finalBalance }) =>
    fundedYearCount === yearCount ? finalBalance : 0,
  );
  return (
    <Svg
      width="100%"
      height={CHART_HEIGHT}
      viewBox={`0 0 ${periods.length} ${CHART_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path d={buildBarPath(surpluses, SURPLUS_HEIGHT, -1)} fill={colors.primary} />
      <Path d={buildBarPath(shortfalls, SHORTFALL_HEIGHT, 1)} fill={colors.error} />
    </Svg>
  );
}
