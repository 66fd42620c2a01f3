import Percent from 'lucide-react-native/icons/percent';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactNode, useState } from 'react';

import { ParameterSheet } from './ParameterSheet';
import type { PlanProps } from './types';
import { useForecastFormats } from './useForecastFormats';
import { useI18n } from '../../contexts/i18n';
import { toRate } from '../../domain/fiPlan';
import { createForecast } from '../../domain/fiPlanForecast';
import { FieldRow } from '../ui/FieldRow';

const STEP_BASIS_POINTS = 25;
const RATES = {
  realReturn: { name: 'realReturnBasisPoints', icon: TrendingUp, color: 'violet' },
  withdrawal: { name: 'withdrawalBasisPoints', icon: Percent, color: 'blue' },
} as const;

export function RateRow({
  resolvedPlan: { plan, figures },
  rate,
}: PlanProps & { rate: keyof typeof RATES }): ReactNode {
  const { t, formatPercent } = useI18n();
  const { describeOutcome } = useForecastFormats();
  const [isOpen, setIsOpen] = useState(false);
  const { name, ...appearance } = RATES[rate];
  const title = t(`independence.${rate}.title`);
  const formatValue = (basisPoints: number): string => formatPercent(toRate(basisPoints), 2);

  return (
    <>
      <FieldRow
        {...appearance}
        title={title}
        value={formatValue(plan[name])}
        onPress={() => setIsOpen(true)}
      />
      <ParameterSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        hint={t(`independence.${rate}.hint`)}
        plan={plan}
        parameters={[
          {
            name,
            label: t('independence.perYear'),
            value: plan[name],
            step: STEP_BASIS_POINTS,
            formatValue,
          },
        ]}
        describeEffect={(draft) =>
          describeOutcome(createForecast(figures, draft)?.monthCount ?? null)
        }
      />
    </>
  );
}
