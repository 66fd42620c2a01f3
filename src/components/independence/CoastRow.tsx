import Sailboat from 'lucide-react-native/icons/sailboat';
import { type ReactNode, useState } from 'react';

import { type Parameter, ParameterSheet } from './ParameterSheet';
import type { ForecastProps } from './types';
import { useForecastFormats } from './useForecastFormats';
import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { getYear } from '../../domain/dates';
import { calculateCoastMilestone } from '../../domain/fiPlanForecast';
import type { FiPlanData } from '../../domain/records';
import { useSaveFiPlan } from '../../hooks/useFiPlan';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';

const AGES = { min: 14, initial: 35, max: 90 };

export function CoastRow({ resolvedPlan: { plan }, forecast }: ForecastProps): ReactNode {
  const { t, formatMoney, formatNumber } = useI18n();
  const { formatTargetMonth } = useForecastFormats();
  const currentYear = getYear(useToday());
  const savePlan = useSaveFiPlan();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const title = t('independence.coast.title');

  function describeMilestone(draft: FiPlanData): { subtitle: string; value?: string } {
    const milestone = calculateCoastMilestone(forecast, draft, currentYear);
    if (!milestone) return { subtitle: t('independence.coast.addAge') };
    const amount = formatMoney(milestone.balance, plan.currency, { isRounded: true });
    return {
      subtitle: t('independence.coast.neededToday', { amount }),
      value: formatTargetMonth(milestone.monthCount),
    };
  }

  const parameters: Parameter[] = [
    {
      name: 'birthYear',
      label: t('independence.coast.birthYear'),
      value: plan.birthYear ?? currentYear - AGES.initial,
      step: 1,
      bounds: { min: currentYear - AGES.max, max: currentYear - AGES.min },
      formatValue: (year) =>
        t('independence.coast.yearAndAge', { year, age: formatNumber(currentYear - year) }),
    },
    {
      name: 'retirementAge',
      label: t('independence.coast.retirementAge'),
      value: plan.retirementAge,
      step: 1,
      formatValue: formatNumber,
    },
  ];

  return (
    <>
      <FieldRow
        icon={Sailboat}
        color="blue"
        title={title}
        {...describeMilestone(plan)}
        onPress={() => setIsOpen(true)}
      />
      <ParameterSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={title}
        hint={t('independence.coast.hint')}
        plan={plan}
        parameters={parameters}
        describeEffect={(draft) => {
          const { subtitle, value } = describeMilestone(draft);
          return `${value} · ${subtitle}`;
        }}
      >
        {plan.birthYear !== null && (
          <Button
            variant="quiet"
            label={t('independence.coast.removeAge')}
            onPress={() => savePlan.mutate({ birthYear: null }, closeSheet)}
          />
        )}
      </ParameterSheet>
    </>
  );
}
