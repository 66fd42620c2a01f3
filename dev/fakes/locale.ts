import type { DeviceLocale } from '../../src/i18n/locale';

const CURRENCY_BY_REGION: Record<string, string> = {
  US: 'USD',
  GB: 'GBP',
  CA: 'CAD',
  AU: 'AUD',
  CH: 'CHF',
  MX: 'MXN',
  BR: 'BRL',
  CN: 'CNY',
  JP: 'JPY',
  DE: 'EUR',
  AT: 'EUR',
  ES: 'EUR',
  FR: 'EUR',
  PT: 'EUR',
};

/** What a phone reports for a tag such as `de-DE`. A browser reports no currency. */
export function createFakeDeviceLocale(languageTag: string): DeviceLocale {
  const regionCode = /-([A-Z]{2})\b/.exec(languageTag)?.[1] ?? null;
  return { languageTag, regionCode, currencyCode: CURRENCY_BY_REGION[regionCode ?? ''] ?? null };
}
