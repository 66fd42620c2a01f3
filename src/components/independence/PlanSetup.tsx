import Flame from 'lucide-react-native/icons/flame';
import { type ReactNode, useState } from 'react';

import { SetupQuestions } from './SetupQuestions';
import type { PlanProps } from './types';
import { useI18n } from '../../contexts/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Stands in for the plan while the ledger lacks a figure that it needs. */
export function PlanSetup({ resolvedPlan }: PlanProps): ReactNode {
  const { t } = useI18n();
  const [isStarted, setIsStarted] = useState(false);
  if (isStarted) return <SetupQuestions resolvedPlan={resolvedPlan} />;
  return (
    <EmptyState
      icon={Flame}
      color="orange"
      title={t('independence.setup.title')}
      message={t('independence.setup.message')}
    >
      <Button label={t('independence.setup.start')} onPress={() => setIsStarted(true)} />
    </EmptyState>
  );
}
