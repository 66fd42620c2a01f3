import type { messages as englishMessages } from './locales/en';
import type { Translation } from './types';
import type { Currency } from '../domain/currencies';
import type { Language } from '../domain/languages';

export type EnglishMessages = typeof englishMessages;
export type Messages = Translation<EnglishMessages>;

interface LanguageModule {
  messages: Messages;
  currencyNames: Record<Currency, string>;
}

/* eslint-disable @typescript-eslint/no-require-imports -- Only the active language is evaluated. */
const LOADERS: Record<Language, () => LanguageModule> = {
  en: () => require('./locales/en') as typeof import('./locales/en'),
  es: () => require('./locales/es') as typeof import('./locales/es'),
  de: () => require('./locales/de') as typeof import('./locales/de'),
  fr: () => require('./locales/fr') as typeof import('./locales/fr'),
  pt: () => require('./locales/pt') as typeof import('./locales/pt'),
  zh: () => require('./locales/zh') as typeof import('./locales/zh'),
  ja: () => require('./locales/ja') as typeof import('./locales/ja'),
};
/* eslint-enable @typescript-eslint/no-require-imports */

export function loadLanguage(language: Language): LanguageModule {
  return LOADERS[language]();
}
