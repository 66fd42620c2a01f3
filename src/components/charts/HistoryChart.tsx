import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AreaLine, LINE_TOP_PADDING } from './AreaLine';
import { findNearestPoint, plotPoints } from './chartGeometry';
import { ChartReadout } from './ChartReadout';
import { RADIUS } from '../../constants/theme';
import { type I18n, useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import type { HistoryPoint } from '../../domain/accountHistory';
import type { Currency } from '../../domain/currencies';

const LINE_HEIGHT = 84;
const MARKER_SIZE = 10;
const DRAG_THRESHOLD = 8;
const LONG_PRESS_DURATION_MS = 200;

interface HistoryChartProps {
  /** Oldest first. Empty while loading, which keeps the chart's room. */
  points: readonly HistoryPoint[];
  currency: Currency;
}

function describePoints({ points, currency }: HistoryChartProps, i18n: I18n): string | undefined {
  const { t, formatDate, formatMoney } = i18n;
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return undefined;
  const values = points.map(({ value }) => value);
  return t('netWorth.chart.description', {
    startDate: formatDate(first.date, 'long'),
    startAmount: formatMoney(first.value, currency),
    endAmount: formatMoney(last.value, currency),
    minAmount: formatMoney(Math.min(...values), currency),
    maxAmount: formatMoney(Math.max(...values), currency),
  });
}

/** A sideways drag or a long press reports its x; a vertical drag is left to the scroll view. */
function createScrubGesture(onChange: (x: number | null) => void): ReturnType<typeof Gesture.Race> {
  const gestures = [
    Gesture.Pan()
      .withTestId('chartDrag')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    Gesture.Pan().activateAfterLongPress(LONG_PRESS_DURATION_MS),
  ];
  return Gesture.Race(
    ...gestures.map((gesture) =>
      gesture
        .runOnJS(true)
        .onStart(({ x }) => onChange(x))
        .onUpdate(({ x }) => onChange(x))
        .onEnd(() => onChange(null)),
    ),
  );
}

/** A line for a SummaryCard, under a readout of its change or of the point under the finger. */
export function HistoryChart({ points, currency }: HistoryChartProps): ReactNode {
  const i18n = useI18n();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchX, setTouchX] = useState<number | null>(null);
  const gesture = useMemo(() => createScrubGesture(setTouchX), []);
  const plottedPoints = useMemo(() => plotPoints(points, width, LINE_HEIGHT), [points, width]);
  const selectedPoint = touchX === null ? undefined : findNearestPoint(plottedPoints, touchX);
  const markedPoint = selectedPoint ?? plottedPoints.at(-1);
  const fill = { backgroundColor: colors.onGradient };

  return (
    <View>
      <ChartReadout points={points} selectedPoint={selectedPoint} currency={currency} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={describePoints({ points, currency }, i18n) ?? i18n.t('common.loading')}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {markedPoint && width > 0 && (
            <View style={styles.drawing}>
              <AreaLine points={plottedPoints} width={width} height={LINE_HEIGHT} />
              {selectedPoint && <View style={[styles.cursor, fill, { left: selectedPoint.x }]} />}
              <View style={[styles.marker, fill, { left: markedPoint.x, bottom: markedPoint.y }]} />
            </View>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: LINE_HEIGHT + LINE_TOP_PADDING },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, opacity: 0.5 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
});
