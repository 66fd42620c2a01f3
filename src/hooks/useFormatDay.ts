import { useI18n } from '../contexts/i18n';
import { useToday } from '../contexts/today';
import { getYear, type LocalDate, shiftDays } from '../domain/dates';

type DayLength = 'short' | 'long';

const DATE_STYLES = {
  short: { thisYear: 'short', otherYear: 'medium' },
  long: { thisYear: 'weekday', otherYear: 'long' },
} as const;

/** Formats a date as "Today", "Yesterday", or a date that names its year only when it differs. */
export function useFormatDay(): (date: LocalDate, length?: DayLength) => string {
  const { t, formatDate } = useI18n();
  const today = useToday();
  return (date, length = 'short') => {
    if (date === today) return t('common.today');
    if (date === shiftDays(today, -1)) return t('common.yesterday');
    const isThisYear = getYear(date) === getYear(today);
    return formatDate(date, DATE_STYLES[length][isThisYear ? 'thisYear' : 'otherYear']);
  };
}
