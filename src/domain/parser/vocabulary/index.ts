/* eslint-disable @typescript-eslint/no-require-imports -- require defers unused languages. */
import { EMOJI_TERMS } from './emoji';
import { GLOBAL_MERCHANTS } from './globalMerchants';
import { mergeTermLists, type TermLists, type TermsByCategory } from './termLists';
import type { Language } from '../../languages';

type LoaderTable = Record<Language, () => TermLists>;

const TERM_LOADERS: LoaderTable = {
  en: () => require('./en/terms').TERMS,
  es: () => require('./es/terms').TERMS,
  de: () => require('./de/terms').TERMS,
  fr: () => require('./fr/terms').TERMS,
  pt: () => require('./pt/terms').TERMS,
  zh: () => require('./zh/terms').TERMS,
  ja: () => require('./ja/terms').TERMS,
};

const CURATED_MERCHANT_LOADERS: LoaderTable = {
  en: () => require('./en/merchants').MERCHANTS,
  es: () => require('./es/merchants').MERCHANTS,
  de: () => require('./de/merchants').MERCHANTS,
  fr: () => require('./fr/merchants').MERCHANTS,
  pt: () => require('./pt/merchants').MERCHANTS,
  zh: () => require('./zh/merchants').MERCHANTS,
  ja: () => require('./ja/merchants').MERCHANTS,
};

const GENERATED_MERCHANT_LOADERS: LoaderTable = {
  en: () => require('./en/merchants.generated.json'),
  es: () => require('./es/merchants.generated.json'),
  de: () => require('./de/merchants.generated.json'),
  fr: () => require('./fr/merchants.generated.json'),
  pt: () => require('./pt/merchants.generated.json'),
  zh: () => require('./zh/merchants.generated.json'),
  ja: () => require('./ja/merchants.generated.json'),
};

function loadCuratedMerchantLists(language: Language): TermLists[] {
  return [CURATED_MERCHANT_LOADERS[language](), GLOBAL_MERCHANTS];
}

/** Returns the words, phrases and emoji of each category. The terms are not normalized. */
export function loadVocabulary(language: Language): TermsByCategory {
  return mergeTermLists([TERM_LOADERS[language](), EMOJI_TERMS]);
}

/** Returns the merchant names that scripts/generateMerchants.ts must not reassign. */
export function loadCuratedMerchants(language: Language): TermsByCategory {
  return mergeTermLists(loadCuratedMerchantLists(language));
}

/** Returns the curated and generated merchant names of each category, not normalized. */
export function loadMerchants(language: Language): TermsByCategory {
  return mergeTermLists([
    ...loadCuratedMerchantLists(language),
    GENERATED_MERCHANT_LOADERS[language](),
  ]);
}
