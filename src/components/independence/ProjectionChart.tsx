import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, Line } from 'react-native-svg';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';
import { MONTHS_PER_YEAR } from '../../domain/fiPlanCashFlow';
import type { Forecast } from '../../domain/fiPlanForecast';
import type { Projection } from '../../domain/fiPlanProjection';
import { BARE_LINE_PROPS, LINE_TOP_PADDING } from '../charts/AreaLine';
import { Text } from '../ui/Text';

const PLOT_HEIGHT = 140;
const CHART_HEIGHT = PLOT_HEIGHT + LINE_TOP_PADDING;
/** Leaves room for the label above a goal line that is the highest value. */
const GOAL_HEADROOM_FACTOR = 1.15;

interface ProjectionChartProps {
  forecast: Forecast;
  projection: Projection;
  goalLabel: string;
}

export function ProjectionChart({
  forecast: { targetBalance, monthCount },
  projection: { balances, yearCount },
  goalLabel,
}: ProjectionChartProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const maxBalance = Math.max(
    targetBalance * GOAL_HEADROOM_FACTOR,
    ...balances.flatMap(({ lower, upper }) => [lower, upper]),
  );
  const scaleBalance = (balance: number): number => (PLOT_HEIGHT * balance) / maxBalance;
  const goalHeight = scaleBalance(targetBalance);
  const goalY = CHART_HEIGHT - goalHeight;

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.chart, { borderBottomColor: colors.outline }]}
    >
      {width > 0 && (
        <View style={StyleSheet.absoluteFill}>
          <LineChart
            data={balances.map(({ expected }) => ({ value: scaleBalance(expected) }))}
            spreadAreaData={balances.map(({ lower, upper }) => ({
              lower: scaleBalance(lower),
              upper: scaleBalance(upper),
            }))}
            spreadAreaColor={colors.primary}
            spreadAreaOpacity={0.16}
            width={width}
            height={PLOT_HEIGHT}
            maxValue={PLOT_HEIGHT}
            spacing={width / (balances.length - 1)}
            color={colors.primary}
            {...BARE_LINE_PROPS}
          />
          <Svg width={width} height={CHART_HEIGHT} style={StyleSheet.absoluteFill}>
            <Line x2={width} y1={goalY} y2={goalY} stroke={colors.accent} strokeDasharray="4 4" />
            {!!monthCount && (
              <Circle
                cx={(width * monthCount) / (yearCount * MONTHS_PER_YEAR)}
                cy={goalY}
                r={6}
                fill={colors.accent}
                stroke={colors.surface}
                strokeWidth={2}
              />
            )}
          </Svg>
        </View>
      )}
      <Text
        variant="tab"
        color="warning"
        maxFontSizeMultiplier={1.4}
        // Once the goal is reached the line starts above it, and the free space is at the right.
        style={[
          styles.goalLabel,
          { bottom: goalHeight + SPACING.xs },
          monthCount === 0 && styles.endLabel,
        ]}
      >
        {goalLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT + 1, borderBottomWidth: 1, pointerEvents: 'none' },
  goalLabel: { position: 'absolute' },
  endLabel: { right: 0 },
});
