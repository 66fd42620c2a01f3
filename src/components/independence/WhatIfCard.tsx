import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CardHeader } from './CardHeader';
import type { ForecastProps } from './types';
import { useForecastFormats } from './useForecastFormats';
import { useI18n } from '../../contexts/i18n';
import {
  calculateWhatIf,
  calculateWhatIfStep,
  WHAT_IF_STEP_COUNT,
} from '../../domain/fiPlanForecast';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { SliderField } from '../ui/SliderField';

/** Opens on a modest cut, so that the card says something before it is touched. */
const INITIAL_STEP_INDEX = -4;

/** Tries another monthly spending without changing the plan. */
export function WhatIfCard({ resolvedPlan, forecast }: ForecastProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { describeOutcome, formatDuration } = useForecastFormats();
  const [stepIndex, setStepIndex] = useState(INITIAL_STEP_INDEX);
  const { currency } = resolvedPlan.plan;
  const monthlyChange = stepIndex * calculateWhatIfStep(forecast.annualSpending, currency);
  const { monthCount, balance } = calculateWhatIf(forecast, monthlyChange);

  function describeChange(): string {
    if (monthlyChange === 0) return t('independence.whatIf.same');
    const amount = formatMoney(Math.abs(monthlyChange), currency, { isRounded: true });
    return t(monthlyChange < 0 ? 'independence.whatIf.less' : 'independence.whatIf.more', {
      amount,
    });
  }

  function describeEffect(): string {
    const outcome = describeOutcome(monthCount);
    if (!monthCount || !forecast.monthCount || monthCount === forecast.monthCount) return outcome;
    const delay = monthCount - forecast.monthCount;
    return t(delay < 0 ? 'independence.whatIf.sooner' : 'independence.whatIf.later', {
      outcome,
      duration: formatDuration(Math.abs(delay)),
    });
  }

  return (
    <Card isPadded>
      <CardHeader
        title={t('independence.whatIf.title')}
        detail={t('independence.projection.goal', {
          amount: formatMoney(balance, currency, { isRounded: true }),
        })}
      />
      <View>
        <SliderField
          label={t('independence.whatIf.label')}
          value={stepIndex}
          valueText={describeChange()}
          min={-WHAT_IF_STEP_COUNT}
          max={WHAT_IF_STEP_COUNT}
          step={1}
          onChange={setStepIndex}
        />
        <View collapsable={false} aria-live="polite">
          <Banner tone="primary" icon={Sparkles} message={describeEffect()} />
        </View>
      </View>
    </Card>
  );
}
