import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function InsightsTile(): ReactNode {
  const { t } = useI18n();
  return (
    <Section title={t('netWorth.insights.title')}>
      <ListRow
        leading={<IconBadge shape="square" icon={ChartPie} color="secondaryText" />}
        title={t('netWorth.insights.badge')}
        subtitle={t('netWorth.insights.message')}
      />
    </Section>
  );
}
