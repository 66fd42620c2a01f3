import { DEFAULT_LOCALES, findLanguage, type Language } from '../domain/languages';

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

export type LanguagePreference = Language | 'system';

export interface AppLocale {
  language: Language;
  /** A `language-REGION` tag for number and date formats. */
  locale: string;
}

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  pt: 'Português',
  zh: '简体中文',
  ja: '日本語',
};

export function resolveLocale(
  preference: LanguagePreference,
  deviceLocales: readonly DeviceLocale[],
): AppLocale {
  const deviceLanguages = deviceLocales.map(({ languageTag }) => findLanguage(languageTag));
  const language = preference === 'system' ? (deviceLanguages.find(Boolean) ?? 'en') : preference;
  const regionSource = preference === 'system' ? 0 : deviceLanguages.indexOf(language);
  const regionCode = deviceLocales[regionSource]?.regionCode;
  // zh-TW and zh-HK would put Traditional characters beside the Simplified translation.
  const hasRegion = regionCode && language !== 'zh';
  return { language, locale: hasRegion ? `${language}-${regionCode}` : DEFAULT_LOCALES[language] };
}
