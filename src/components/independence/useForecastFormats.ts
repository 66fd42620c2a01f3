import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { shiftMonths } from '../../domain/dates';
import { MONTHS_PER_YEAR } from '../../domain/fiPlanCashFlow';
import type { MonthsToTarget } from '../../domain/fiPlanForecast';
import type { DateStyle } from '../../i18n/formats';

interface ForecastFormats {
  /** The month in which a target is reached, or that it is reached already or out of reach. */
  formatTargetMonth(monthCount: MonthsToTarget, style?: DateStyle): string;
  /** `10 years 8 months` */
  formatDuration(monthCount: number): string;
  /** One sentence for a forecast's outcome. */
  describeOutcome(monthCount: MonthsToTarget): string;
}

export function useForecastFormats(): ForecastFormats {
  const { t, formatDate } = useI18n();
  const today = useToday();

  function formatTargetMonth(
    monthCount: MonthsToTarget,
    style: DateStyle = 'shortMonthYear',
  ): string {
    if (monthCount === null) return t('independence.outOfReach');
    if (monthCount === 0) return t('independence.reached');
    return formatDate(shiftMonths(today, monthCount), style);
  }

  function formatDuration(monthCount: number): string {
    const years = t('independence.yearCount', { count: Math.floor(monthCount / MONTHS_PER_YEAR) });
    const months = t('independence.monthCount', { count: monthCount % MONTHS_PER_YEAR });
    if (monthCount < MONTHS_PER_YEAR) return months;
    if (monthCount % MONTHS_PER_YEAR === 0) return years;
    return t('independence.duration', { years, months });
  }

  function describeOutcome(monthCount: MonthsToTarget): string {
    if (monthCount === null) return t('independence.outcome.unreachable');
    if (monthCount === 0) return t('independence.outcome.independent');
    return t('independence.outcome.date', { date: formatTargetMonth(monthCount) });
  }

  return { formatTargetMonth, formatDuration, describeOutcome };
}
