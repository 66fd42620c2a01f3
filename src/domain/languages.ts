export const LANGUAGES = ['en', 'es', 'de', 'fr', 'pt', 'zh', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The locale of each language when the phone lists no region for it. */
export const DEFAULT_LOCALES: Record<Language, string> = {
  en: 'en-US',
  es: 'es-ES',
  de: 'de-DE',
  fr: 'fr-FR',
  pt: 'pt-BR',
  zh: 'zh-CN',
  ja: 'ja-JP',
};

/** Returns the supported language of a BCP 47 tag, or undefined. */
export function findLanguage(locale: string): Language | undefined {
  const languageCode = locale.split('-')[0]?.toLowerCase();
  return LANGUAGES.find((language) => language === languageCode);
}

/** Returns the separator of amounts of money, which in fr-CH is not that of other numbers. */
export function getDecimalSeparator(locale: string): string {
  const amount = (1.5).toLocaleString(locale, { style: 'currency', currency: 'USD' });
  return amount.charAt(amount.indexOf('1') + 1);
}
