/* eslint-disable @typescript-eslint/no-require-imports -- require defers unused languages. */
import type { Language } from '../../languages';
import { EMOJI_TERMS } from './emoji';
import { GLOBAL_MERCHANTS } from './globalMerchants';
import { mergeTermLists, type TermLists, type TermsByCategory } from './termLists';

const TERM_LOADERS: Partial<Record<Language, () => TermLists>> = {
  en: () => require('./en/terms').TERMS,
};

const MERCHANT_LOADERS: Partial<Record<Language, () => TermLists>> = {
  en: () => require('./en/merchants').MERCHANTS,
};

/** Returns the words, phrases and emoji of each category. The terms are not normalized. */
export function loadVocabulary(language: Language): TermsByCategory {
  return mergeTermLists([TERM_LOADERS[language]?.() ?? {}, EMOJI_TERMS]);
}

/** Returns the merchant names of each category. The names are not normalized. */
export function loadMerchants(language: Language): TermsByCategory {
  return mergeTermLists([MERCHANT_LOADERS[language]?.() ?? {}, GLOBAL_MERCHANTS]);
}
