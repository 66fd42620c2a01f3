import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressRing, RING_SIZE } from './ProgressRing';
import { useForecastFormats } from './useForecastFormats';
import { useI18n } from '../../contexts/i18n';
import { createForecast } from '../../domain/fiPlanForecast';
import { useFiPlan } from '../../hooks/useFiPlan';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow, type ListRowProps } from '../ui/ListRow';

/** The plan in one row, which opens the Independence screen. */
export function IndependenceCard(): ReactNode {
  const { t, formatMoney } = useI18n();
  const { describeOutcome } = useForecastFormats();
  const { resolvedPlan } = useFiPlan();

  function getRowProps(): ListRowProps {
    const leading = <IconBadge icon={Flame} color="orange" size={RING_SIZE} />;
    if (!resolvedPlan) return { leading, title: t('independence.title') };
    const { figures, plan, missingCurrencies } = resolvedPlan;
    const forecast = createForecast(figures, plan);
    if (!forecast) {
      return {
        leading,
        title: t('independence.setup.title'),
        subtitle: t('independence.card.invitation'),
      };
    }
    const isIncomplete = missingCurrencies.length > 0;
    const amounts = {
      balance: formatMoney(forecast.balance, plan.currency, { isRounded: true }),
      target: formatMoney(forecast.targetBalance, plan.currency, { isRounded: true }),
    };
    return {
      leading: <ProgressRing fraction={forecast.progress} />,
      title: describeOutcome(forecast.monthCount),
      subtitle: isIncomplete
        ? t('independence.card.incomplete')
        : t('independence.card.progress', amounts),
      subtitleColor: isIncomplete ? 'warning' : 'secondaryText',
    };
  }

  return (
    <Card style={styles.card}>
      <ListRow {...getRowProps()} hasChevron onPress={() => router.push('/independence')} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
