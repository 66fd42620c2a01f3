import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { type LocalDate, shiftMonths } from '../../domain/dates';
import type { RuleOverview } from '../../domain/recurrence';
import { TransactionRow } from '../transactions/TransactionRow';

/** Within this many months of today, a date is unambiguous without its year. */
const NEAR_MONTH_COUNT = 2;

interface RuleRowProps {
  overview: RuleOverview;
  onPress?(): void;
}

export function RuleRow({ overview, onPress }: RuleRowProps): ReactNode {
  const { t, formatDate } = useI18n();
  const today = useToday();
  const { rule, state, nextDate, isAccountUnavailable } = overview;

  function formatRuleDate(date: LocalDate): string {
    const isNear =
      date > shiftMonths(today, -NEAR_MONTH_COUNT) && date < shiftMonths(today, NEAR_MONTH_COUNT);
    return formatDate(date, isNear ? 'short' : 'medium');
  }

  const lines = [
    t(`common.frequencies.${rule.frequency}`),
    state === 'active' && nextDate && t('recurring.nextOn', { date: formatRuleDate(nextDate) }),
    state === 'paused' && isAccountUnavailable && t('recurring.accountUnavailable'),
    rule.endDate && t('recurring.endsOn', { date: formatRuleDate(rule.endDate) }),
  ];
  return (
    <TransactionRow
      transaction={rule}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={onPress}
    />
  );
}
