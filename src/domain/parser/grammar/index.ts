import type { Language } from '../../languages';
import { memoizeByLanguage } from '../memoizeByLanguage';
import { createLexicon } from './lexicon';
import type { Grammar } from './types';

/* eslint-disable @typescript-eslint/no-require-imports -- evaluates only the active language */
const GRAMMAR_LOADERS: Record<Language, () => { GRAMMAR: Grammar }> = {
  en: () => require('./en'),
  es: () => require('./es'),
  de: () => require('./de'),
  fr: () => require('./fr'),
  pt: () => require('./pt'),
  zh: () => require('./zh'),
  ja: () => require('./ja'),
};

export const getLexicon = memoizeByLanguage((language) =>
  createLexicon(GRAMMAR_LOADERS[language]().GRAMMAR),
);
