// Writes each language's merchant names, extracted from the name-suggestion-index package
// (https://github.com/osmlab/name-suggestion-index, BSD-3-Clause, copyright its contributors).
// The package's license notice is copied beside the data.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';

import { DEFAULT_CATEGORY_KEYS, type DefaultCategoryKey } from '../src/domain/categories';
import { type Language, LANGUAGES } from '../src/domain/languages';
import { loadCuratedMerchants, loadVocabulary } from '../src/domain/parser/vocabulary';
import { mergeTermLists, type TermLists } from '../src/domain/parser/vocabulary/termLists';
import { normalizeText } from '../src/domain/text';

interface Brand {
  /** A location is a country code, a region file such as "us-tx.geojson", or coordinates. */
  locationSet: { include?: unknown[] };
  tags: Record<string, string>;
}

const PACKAGE_DIRECTORY = 'node_modules/name-suggestion-index';
const OUTPUT_DIRECTORY = 'src/domain/parser/vocabulary';
const WORLDWIDE_LOCATION = '001';

const COUNTRIES: Record<Language, string[]> = {
  en: ['us', 'gb', 'ca', 'au', 'nz', 'ie'],
  es: ['es', 'mx', 'ar', 'co', 'cl', 'pe'],
  de: ['de', 'at', 'ch'],
  fr: ['fr', 'fx', 'be', 'ch'],
  pt: ['br', 'pt'],
  zh: ['cn'],
  ja: ['jp'],
};

/** The values of the OpenStreetMap keys amenity, shop, leisure, tourism and office. */
const TAG_VALUES = mergeTermLists([
  {
    food: 'restaurant, fast_food, cafe, bar, pub, ice_cream, bakery, pastry, confectionery',
    groceries: `supermarket, convenience, greengrocer, butcher, frozen_food, health_food, alcohol,
      beverages, wine, wholesale`,
    transport: 'fuel, charging_station, car_wash, car_repair, car_parts, tyres, bicycle_rental',
    housing: 'doityourself, hardware, paint, storage_rental',
    utilities: 'telecommunication',
    health: 'pharmacy, dentist, clinic, optician, fitness_centre, nutrition_supplements',
    shopping: `clothes, shoes, department_store, variety_store, electronics, computer, furniture,
      houseware, interior_decoration, jewelry, sports, outdoor, stationery, bag, bed`,
    entertainment: 'cinema, amusement_arcade, bowling_alley, bookmaker, video_games',
    travel: 'hotel, motel, hostel, car_rental, travel_agency',
    education: 'books, language_school, prep_school',
    insurance: 'insurance',
    personalCare: 'hairdresser, beauty, cosmetics, perfumery, chemist, massage, dry_cleaning',
    family: 'pet, veterinary, toys, baby_goods, childcare, kindergarten',
    gifts: 'florist, gift',
  },
]);

const LATIN_NAME = /^[a-z][a-z&' -]{3,22}[a-z]$/;
/** Chinese and Japanese names match as substrings, so short ones occur inside other words. */
const CJK_NAME = /^(?:\p{sc=Han}{3,10}|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]{4,12})$/u;
/** A name such as "jack's" is more often a person than a merchant. */
const SINGLE_POSSESSIVE = /^[a-z]+'s$/;

/** The keys are paths such as "brands/amenity/cafe". */
const BRAND_INDEX: Record<string, { items: Brand[] }> = JSON.parse(
  readFileSync(`${PACKAGE_DIRECTORY}/dist/json/nsi.json`, 'utf8'),
).nsi;

/** Names that are also ordinary words or given names, and would match unrelated phrases. */
const AMBIGUOUS_NAMES = new Set(
  readFileSync('scripts/ambiguousMerchantNames.txt', 'utf8').trim().split(/,\s+/),
);

/** Excludes brands limited to a part of a country. */
function isWidespread(brand: Brand, language: Language): boolean {
  const locations = [WORLDWIDE_LOCATION, ...COUNTRIES[language]];
  return locations.some((location) => brand.locationSet.include?.includes(location));
}

function getBrandName({ tags }: Brand, language: Language): string {
  return normalizeText(tags[`brand:${language}`] ?? tags.brand ?? '').replaceAll('’', "'");
}

function isDistinctiveName(name: string, language: Language): boolean {
  const pattern = language === 'zh' || language === 'ja' ? CJK_NAME : LATIN_NAME;
  return pattern.test(name) && !SINGLE_POSSESSIVE.test(name) && !AMBIGUOUS_NAMES.has(name);
}

function listBrandNames(key: DefaultCategoryKey, language: Language): string[] {
  const names = Object.entries(BRAND_INDEX)
    .filter(([path]) => {
      const [tree, , tagValue = ''] = path.split('/');
      return tree === 'brands' && TAG_VALUES[key].includes(tagValue);
    })
    .flatMap(([, { items }]) => items)
    .filter((brand) => isWidespread(brand, language))
    .map((brand) => getBrandName(brand, language))
    .filter((name) => isDistinctiveName(name, language));
  return [...new Set(names)].sort();
}

/** Spellings that differ only in punctuation or spacing name the same merchant. */
function getComparisonKey(name: string): string {
  return normalizeText(name).replace(/[' -]/g, '');
}

/** The parser falls back to English, so English terms are reserved in every language. */
function listCuratedTerms(language: Language): string[] {
  return [language, 'en' as const]
    .flatMap((source) => [loadVocabulary(source), loadCuratedMerchants(source)])
    .flatMap((termsByCategory) => Object.values(termsByCategory).flat());
}

/** A name goes to the first category that has it, so a supermarket outranks its fuel stations. */
function extractMerchants(language: Language): TermLists {
  const usedKeys = new Set(listCuratedTerms(language).map(getComparisonKey));
  const merchants: TermLists = {};
  for (const key of DEFAULT_CATEGORY_KEYS) {
    const names = listBrandNames(key, language).filter(
      (name) => !usedKeys.has(getComparisonKey(name)),
    );
    names.forEach((name) => usedKeys.add(getComparisonKey(name)));
    if (names.length > 0) merchants[key] = names.join(',');
  }
  return merchants;
}

for (const language of LANGUAGES) {
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${language}/merchants.generated.json`,
    `${JSON.stringify(extractMerchants(language), null, 2)}\n`,
  );
}
copyFileSync(
  `${PACKAGE_DIRECTORY}/LICENSE.md`,
  `${OUTPUT_DIRECTORY}/LICENSE.name-suggestion-index.txt`,
);
