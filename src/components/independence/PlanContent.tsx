import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Assumptions } from './Assumptions';
import { Milestones } from './Milestones';
import { PlanSetup } from './PlanSetup';
import { PlanSummary } from './PlanSummary';
import { ProjectionCard } from './ProjectionCard';
import { ReplayCard } from './ReplayCard';
import type { PlanProps } from './types';
import { WhatIfCard } from './WhatIfCard';
import { useI18n } from '../../contexts/i18n';
import { MONTHS_PER_YEAR } from '../../domain/fiPlanCashFlow';
import { isCashFlowFromLedger } from '../../domain/fiPlanFigures';
import { createForecast } from '../../domain/fiPlanForecast';
import { IncompleteTotalBanner } from '../transactions/IncompleteTotalBanner';
import { Banner } from '../ui/Banner';
import { ScreenScrollView } from '../ui/Screen';
import { Text } from '../ui/Text';

export function PlanContent({ resolvedPlan }: PlanProps): ReactNode {
  const { t } = useI18n();
  const { plan, figures, monthCount, missingCurrencies } = resolvedPlan;
  const forecast = createForecast(figures, plan);
  if (!forecast) {
    return (
      <ScreenScrollView key="setup">
        <IncompleteTotalBanner currencies={missingCurrencies} />
        <PlanSetup resolvedPlan={resolvedPlan} />
      </ScreenScrollView>
    );
  }

  return (
    <ScreenScrollView key="plan">
      <IncompleteTotalBanner currencies={missingCurrencies} />
      <PlanSummary resolvedPlan={resolvedPlan} forecast={forecast} />
      {isCashFlowFromLedger(plan) && monthCount < MONTHS_PER_YEAR && (
        <Banner
          tone="neutral"
          icon={Info}
          message={t('independence.shortHistory', { count: monthCount })}
        />
      )}
      <ProjectionCard resolvedPlan={resolvedPlan} forecast={forecast} />
      <WhatIfCard resolvedPlan={resolvedPlan} forecast={forecast} />
      <Assumptions resolvedPlan={resolvedPlan} />
      <Milestones resolvedPlan={resolvedPlan} forecast={forecast} />
      <ReplayCard resolvedPlan={resolvedPlan} />
      <Text variant="caption" color="secondaryText" align="center">
        {t('independence.method.estimate')}
      </Text>
    </ScreenScrollView>
  );
}
