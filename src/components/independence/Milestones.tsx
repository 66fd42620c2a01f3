import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';

import { CoastRow } from './CoastRow';
import type { ForecastProps } from './types';
import { useForecastFormats } from './useForecastFormats';
import { useI18n } from '../../contexts/i18n';
import { listMilestones } from '../../domain/fiPlanForecast';
import { FieldRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';

const REACHED_APPEARANCE = { icon: Check, color: 'income', valueColor: 'income' } as const;

export function Milestones({ resolvedPlan, forecast }: ForecastProps): ReactNode {
  const { t, formatMoney, formatPercent } = useI18n();
  const { formatTargetMonth } = useForecastFormats();
  return (
    <Section title={t('independence.milestones')}>
      {listMilestones(forecast).map(({ fraction, balance, monthCount }) => (
        <FieldRow
          key={fraction}
          icon={fraction === 1 ? Flame : Flag}
          color={fraction === 1 ? 'orange' : 'primary'}
          {...(monthCount === 0 && REACHED_APPEARANCE)}
          title={
            fraction === 1
              ? t('independence.title')
              : t('independence.progress', { percent: formatPercent(fraction) })
          }
          subtitle={formatMoney(balance, resolvedPlan.plan.currency, { isRounded: true })}
          value={formatTargetMonth(monthCount)}
        />
      ))}
      <CoastRow resolvedPlan={resolvedPlan} forecast={forecast} />
    </Section>
  );
}
