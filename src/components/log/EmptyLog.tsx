import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { getMonth, getMonthStart, type Month } from '../../domain/dates';
import { openAssistant } from '../../stores/assistant';
import { showMonth } from '../../stores/log';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';

export function EmptyLog({ month }: { month: Month }): ReactNode {
  const { t, formatDate } = useI18n();
  const currentMonth = getMonth(useToday());
  if (month !== currentMonth) {
    const monthName = formatDate(getMonthStart(month), 'monthYear');
    return (
      <EmptyState icon={Sparkles} title={t('log.empty.monthTitle', { month: monthName })}>
        <Button
          variant="secondary"
          label={t('log.thisMonth')}
          onPress={() => showMonth(currentMonth)}
        />
      </EmptyState>
    );
  }
  const examples = [t('log.empty.expenseExample'), t('log.empty.incomeExample')];
  return (
    <EmptyState icon={Sparkles} title={t('log.empty.title')} message={t('log.empty.message')}>
      <ChipRow style={styles.examples}>
        {examples.map((example) => (
          <Chip key={example} label={example} onPress={() => openAssistant(example)} />
        ))}
      </ChipRow>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ examples: { justifyContent: 'center' } });
