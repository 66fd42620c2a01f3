import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { CountedAccountsRow } from './CountedAccountsRow';
import { FigureRow } from './FigureRow';
import { OneOffsRow } from './OneOffsRow';
import { RateRow } from './RateRow';
import type { PlanProps } from './types';
import { useI18n } from '../../contexts/i18n';
import { isCashFlowFromLedger } from '../../domain/fiPlanFigures';
import { useSaveFiPlan } from '../../hooks/useFiPlan';
import { SwitchRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';

export function Assumptions({ resolvedPlan }: PlanProps): ReactNode {
  const { t } = useI18n();
  const savePlan = useSaveFiPlan();
  const { plan, figures, monthCount } = resolvedPlan;
  const source = t('independence.assumptions.source', { count: monthCount });

  return (
    <Section
      title={t('independence.assumptions.title')}
      detail={isCashFlowFromLedger(plan) ? source : undefined}
    >
      <FigureRow resolvedPlan={resolvedPlan} name="spending" />
      <FigureRow resolvedPlan={resolvedPlan} name="loanPayments" />
      {!!figures.loanPayments && (
        <SwitchRow
          icon={CircleCheck}
          color="warning"
          title={t('independence.loans.title')}
          subtitle={t(plan.willPayOffLoans ? 'independence.loans.on' : 'independence.loans.off')}
          isOn={plan.willPayOffLoans}
          onChange={(willPayOffLoans) => savePlan.mutate({ willPayOffLoans })}
        />
      )}
      <FigureRow resolvedPlan={resolvedPlan} name="saving" />
      <OneOffsRow resolvedPlan={resolvedPlan} />
      <FigureRow resolvedPlan={resolvedPlan} name="balance" />
      <CountedAccountsRow resolvedPlan={resolvedPlan} />
      <RateRow resolvedPlan={resolvedPlan} rate="realReturn" />
      <RateRow resolvedPlan={resolvedPlan} rate="withdrawal" />
    </Section>
  );
}
