import { createRequiredContext } from './createRequiredContext';
import type { Formats } from '../i18n/formats';
import type { AppLocale } from '../i18n/locale';
import type { Translate } from '../i18n/translate';

export type I18n = AppLocale & Formats & { t: Translate };

export const [I18nContext, useI18n] = createRequiredContext<I18n>('I18nContext');
