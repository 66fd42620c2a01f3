import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CardHeader } from './CardHeader';
import { type Parameter, ParameterSheet } from './ParameterSheet';
import { ReplayChart } from './ReplayChart';
import type { PlanProps } from './types';
import { YearAxis } from './YearAxis';
import { useI18n } from '../../contexts/i18n';
import { toRate } from '../../domain/fiPlan';
import { type Replay, replayPlan } from '../../domain/fiPlanReplay';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ReplayCard({ resolvedPlan: { plan } }: PlanProps): ReactNode {
  const { t, formatPercent } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const replay = replayPlan(plan);
  const { periods, worstPeriod } = replay;
  const title = t('independence.replay.title');

  const formatStockPercent = (percent: number): string => formatPercent(percent / 100);
  const formatYears = (count: number): string => t('independence.yearCount', { count });
  const describeResult = ({ successCount, periods: { length } }: Replay): string =>
    t('independence.replay.result', { successCount, periodCount: length });
  const worstPeriodText =
    worstPeriod.fundedYearCount < plan.retirementYearCount
      ? t('independence.replay.worstFailed', {
          year: worstPeriod.startYear,
          count: worstPeriod.fundedYearCount,
        })
      : t('independence.replay.worstLasted', {
          year: worstPeriod.startYear,
          percent: formatPercent(worstPeriod.finalBalance),
        });
  const parameters: Parameter[] = [
    {
      name: 'stockPercent',
      label: t('independence.replay.stockShare'),
      value: plan.stockPercent,
      step: 5,
      formatValue: formatStockPercent,
    },
    {
      name: 'retirementYearCount',
      label: t('independence.replay.length'),
      value: plan.retirementYearCount,
      step: 1,
      formatValue: formatYears,
    },
  ];
  const startYears = periods.map(({ startYear }) => startYear);

  return (
    <Card isPadded>
      <CardHeader
        title={title}
        detail={t('independence.replay.withdrawing', {
          rate: formatPercent(toRate(plan.withdrawalBasisPoints), 2),
        })}
      />
      <View>
        <Text variant="heading">{describeResult(replay)}</Text>
        <Text color="secondaryText">{worstPeriodText}</Text>
      </View>
      <View accessible role="img" aria-label={`${describeResult(replay)}. ${worstPeriodText}`}>
        <ReplayChart periods={periods} yearCount={plan.retirementYearCount} />
        <YearAxis years={[Math.min(...startYears), Math.max(...startYears)]} />
      </View>
      <Text variant="caption" color="secondaryText">
        {t('independence.replay.legend')}
      </Text>
      <Button
        variant="secondary"
        icon={SlidersHorizontal}
        label={t('independence.replay.settings', {
          percent: formatStockPercent(plan.stockPercent),
          years: formatYears(plan.retirementYearCount),
        })}
        onPress={() => setIsOpen(true)}
      />
      <ParameterSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        hint={t('independence.replay.hint')}
        plan={plan}
        parameters={parameters}
        describeEffect={(draft) => describeResult(replayPlan(draft))}
      />
    </Card>
  );
}
