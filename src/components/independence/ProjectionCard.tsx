import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardHeader } from './CardHeader';
import { ProjectionChart } from './ProjectionChart';
import type { ForecastProps } from './types';
import { useForecastFormats } from './useForecastFormats';
import { YearAxis } from './YearAxis';
import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { getYear } from '../../domain/dates';
import type { MonthsToTarget } from '../../domain/fiPlanForecast';
import {
  AXIS_INTERVAL_COUNT,
  createProjection,
  RETURN_SPREAD,
} from '../../domain/fiPlanProjection';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ProjectionCard({ resolvedPlan, forecast }: ForecastProps): ReactNode {
  const { t, formatMoney, formatPercent } = useI18n();
  const { formatTargetMonth } = useForecastFormats();
  const currentYear = getYear(useToday());
  const projection = createProjection(forecast);
  const { yearCount, balances } = projection;
  const axisYears = Array.from(
    { length: AXIS_INTERVAL_COUNT + 1 },
    (_, index) => currentYear + (yearCount * index) / AXIS_INTERVAL_COUNT,
  );

  const formatBalance = (balance: number): string =>
    formatMoney(Math.round(balance), resolvedPlan.plan.currency, { isRounded: true });
  const describeScenario = (rateOffset: number, monthCount: MonthsToTarget): string =>
    t('independence.projection.scenario', {
      rate: formatPercent(forecast.realReturnRate + rateOffset, 2),
      outcome: formatTargetMonth(monthCount),
    });
  const goal = formatBalance(forecast.targetBalance);
  const description = t('independence.projection.description', {
    balance: formatBalance(forecast.balance),
    finalBalance: formatBalance(balances.at(-1)?.expected ?? 0),
    year: currentYear + yearCount,
    goal,
  });
  const scenarios = [
    describeScenario(-RETURN_SPREAD, projection.lowReturnMonthCount),
    describeScenario(RETURN_SPREAD, projection.highReturnMonthCount),
  ];

  return (
    <Card isPadded>
      <CardHeader
        title={t('independence.projection.title')}
        detail={t('independence.projection.inTodaysMoney')}
      />
      <View accessible role="img" aria-label={description}>
        <ProjectionChart
          forecast={forecast}
          projection={projection}
          goalLabel={t('independence.projection.goal', { amount: goal })}
        />
        <YearAxis years={axisYears} />
      </View>
      <Text variant="caption" color="secondaryText">
        {forecast.monthCount === 0
          ? t('independence.projection.independentNote')
          : scenarios.join(' · ')}
      </Text>
    </Card>
  );
}
