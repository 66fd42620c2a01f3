import { memo, type ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import type { PlottedPoint } from './chartGeometry';
import { useTheme } from '../../contexts/theme';

/** The room that LineChart leaves above a point at its full height. */
export const LINE_TOP_PADDING = 10;
/** LineChart draws this far above its container's bottom, and clips what passes the top. */
const LINE_BOTTOM_OFFSET = 11;

/** A LineChart that fills its width, with no axes, labels or data points. */
export const BARE_LINE_PROPS = {
  initialSpacing: 0,
  endSpacing: 0,
  thickness: 2.5,
  disableScroll: true,
  hideDataPoints: true,
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  xAxisLabelsHeight: 0,
  yAxisExtraHeight: LINE_BOTTOM_OFFSET,
};

interface AreaLineProps {
  points: readonly PlottedPoint[];
  width: number;
  height: number;
}

/** Memoized, so that a finger moving over the chart does not rebuild its path. */
export const AreaLine = memo(function AreaLine({
  points,
  width,
  height,
}: AreaLineProps): ReactNode {
  const { onGradient } = useTheme().colors;
  const data = points.map(({ x, y }, index) => ({
    value: y,
    spacing: (points[index + 1]?.x ?? x) - x,
  }));
  return (
    <LineChart
      data={data}
      width={width}
      height={height}
      maxValue={height}
      // The area's right edge comes from this mean spacing, not from the points' own.
      spacing={width / (points.length - 1)}
      areaChart
      color={onGradient}
      startFillColor={onGradient}
      endFillColor={onGradient}
      startOpacity={0.3}
      endOpacity={0}
      {...BARE_LINE_PROPS}
    />
  );
});
