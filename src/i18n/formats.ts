import type { AppLocale } from './locale';
import { loadLanguage } from './messages';
import { type Currency, getMinorUnitDigits } from '../domain/currencies';
import type { LocalDate } from '../domain/dates';
import { getDecimalSeparator } from '../domain/languages';
import { type MinorUnits, toMajorUnits } from '../domain/money';

const AMOUNT_MASK = '••••';

const DATE_STYLES = {
  /** Wednesday, January 13 */
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 13 */
  dayMonth: { month: 'long', day: 'numeric' },
  /** January 13, 2027 */
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Jan 13 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 13, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** January 2027 */
  monthYear: { year: 'numeric', month: 'long' },
  /** Jan 2027 */
  shortMonthYear: { year: 'numeric', month: 'short' },
  /** Jan */
  shortMonth: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface MoneyOptions {
  /** Also shows `+` on a positive amount. */
  isSigned?: boolean;
  /** Rounds to whole major units. */
  isRounded?: boolean;
  /** Ignores "Hide amounts"; for a figure that the user is entering. */
  isAlwaysVisible?: boolean;
}

export interface Formats {
  decimalSeparator: string;
  formatMoney(amount: MinorUnits, currency: Currency, options?: MoneyOptions): string;
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** fraction 0.05 gives `5%`. */
  formatPercent(fraction: number, maxFractionDigits?: number): string;
  formatDate(date: LocalDate, style: DateStyle): string;
  getCurrencyName(currency: Currency): string;
}

/** Constructing an Intl format costs far more than using it. */
function createFormatCache<Options, Format>(
  createFormat: (options: Options) => Format,
): (options: Options) => Format {
  const formats = new Map<string, Format>();
  return (options) => {
    const key = JSON.stringify(options);
    const format = formats.get(key) ?? createFormat(options);
    formats.set(key, format);
    return format;
  };
}

export function createFormats({ language, locale }: AppLocale, areAmountsHidden: boolean): Formats {
  const getNumberFormat = createFormatCache(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  );
  // The UTC zone is fixed because a cached format would keep a zone that the phone has since left.
  const getDateFormat = createFormatCache(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, {
        ...DATE_STYLES[style],
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  );

  return {
    decimalSeparator: getDecimalSeparator(locale),

    formatMoney(amount, currency, { isSigned, isRounded, isAlwaysVisible } = {}) {
      if (areAmountsHidden && !isAlwaysVisible) return AMOUNT_MASK;
      const digitCount = isRounded ? 0 : getMinorUnitDigits(currency);
      const value = toMajorUnits(amount, currency).round(digitCount).toNumber();
      const format = getNumberFormat({
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      });
      // Hermes on iOS ignores signDisplay.
      const positiveSign = isSigned && value > 0 ? '+' : '';
      return (value < 0 ? '−' : positiveSign) + format.format(Math.abs(value));
    },

    formatNumber: (value, maximumFractionDigits = 0) =>
      getNumberFormat({ maximumFractionDigits }).format(value),

    formatPercent: (fraction, maximumFractionDigits = 0) =>
      getNumberFormat({ style: 'percent', maximumFractionDigits }).format(fraction),

    formatDate: (date, style) => getDateFormat(style).format(new Date(`${date}T12:00:00Z`)),

    getCurrencyName: (currency) => loadLanguage(language).currencyNames[currency] ?? currency,
  };
}
