import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Globe from 'lucide-react-native/icons/globe';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';

import type { ColorName } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { CHANGE_PARTS, type ChangePart, type NetWorthHistory } from '../../domain/netWorthHistory';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const PART_APPEARANCE: Record<ChangePart, { icon: LucideIcon; color: ColorName }> = {
  saved: { icon: PiggyBank, color: 'income' },
  market: { icon: ChartLine, color: 'violet' },
  currency: { icon: Globe, color: 'blue' },
  other: { icon: Shapes, color: 'orange' },
};

/** The causes of the chart's change. A part that is zero is left out. */
export function ChangeBreakdown({ history }: { history: NetWorthHistory }): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const { baseCurrency } = useReferenceData();
  const { change } = history;
  const [firstPoint] = history.points;
  const parts = CHANGE_PARTS.filter((part) => change[part] !== 0);
  if (!firstPoint || parts.length === 0) return null;
  return (
    <Section
      title={t('netWorth.change.title')}
      detail={t('netWorth.change.since', { date: formatDate(firstPoint.date, 'medium') })}
    >
      {parts.map((part) => (
        <ListRow
          key={part}
          leading={<IconBadge shape="square" {...PART_APPEARANCE[part]} />}
          title={t(`netWorth.change.${part}.title`)}
          subtitle={t(`netWorth.change.${part}.subtitle`)}
          value={formatMoney(change[part], baseCurrency, { isSigned: true })}
          valueColor={change[part] > 0 ? 'income' : 'text'}
        />
      ))}
    </Section>
  );
}
