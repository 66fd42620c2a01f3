import { I18n } from 'i18n-js';
import { de, en, es, fr, ja, pt, zh } from 'make-plural/plurals';

import { type EnglishMessages, loadLanguage } from './messages';
import type { MessageArguments, MessagePath } from './types';
import type { Language } from '../domain/languages';

export type MessageKey = MessagePath<EnglishMessages>;

export type Translate = <Key extends MessageKey>(
  key: Key,
  ...values: MessageArguments<EnglishMessages, Key>
) => string;

const PLURAL_RULES = { en, es, de, fr, pt, zh, ja };

export function createTranslate(language: Language, locale: string): Translate {
  const i18n = new I18n({ [language]: loadLanguage(language).messages }, { locale: language });
  const countFormat = new Intl.NumberFormat(locale);
  i18n.pluralization.register(language, (_, count) => [PLURAL_RULES[language](count), 'other']);
  // One pass, so that a user's text that contains a placeholder is not expanded again.
  i18n.interpolate = (_, message, values) =>
    message.replace(/{{(\w+)}}/g, (_placeholder, name: string) =>
      name === 'count' ? countFormat.format(Number(values.count)) : String(values[name]),
    );
  return (key, ...[values]) => i18n.t(key, values);
}
