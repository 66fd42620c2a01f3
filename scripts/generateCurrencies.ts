// Writes the currency table (ISO 4217) and each language's currency names (CLDR, through Node's
// Intl). Hermes has no Intl.DisplayNames, so the app ships the names as data.
import { mkdirSync, writeFileSync } from 'node:fs';

import { data as isoCurrencies } from 'currency-codes';

import { DEFAULT_LOCALES, LANGUAGES } from '../src/domain/languages';

/** Funds, metals and test codes: no account is held in them. */
const EXCLUDED_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);
/** Added to ISO 4217 after the list in currency-codes was published. */
const ADDED_CURRENCIES = [{ code: 'XCG', digits: 2 }];

function getNarrowSymbol(currency: string): string {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  return format.formatToParts(0).find((part) => part.type === 'currency')?.value ?? currency;
}

/** Returns the singular and the plural, such as "Qatari riyal, Qatari riyals". */
function listSpokenNames(currency: string, locale: string): string {
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    maximumFractionDigits: 0,
  });
  const names = [1, 2].map(
    (count) => format.formatToParts(count).find((part) => part.type === 'currency')?.value,
  );
  return [...new Set(names)].join(', ');
}

function writeJsonFile(path: string, entries: [string, unknown][]): void {
  writeFileSync(path, `${JSON.stringify(Object.fromEntries(entries))}\n`);
}

const currencies = [...isoCurrencies, ...ADDED_CURRENCIES]
  .filter(({ code }) => !EXCLUDED_CODES.has(code))
  .sort((left, right) => left.code.localeCompare(right.code));

writeJsonFile(
  'src/domain/currencies.generated.json',
  currencies.map(({ code, digits }) => [code, { digits, symbol: getNarrowSymbol(code) }]),
);

for (const language of LANGUAGES) {
  const names = new Intl.DisplayNames(DEFAULT_LOCALES[language], { type: 'currency' });
  const outputDirectory = `src/i18n/locales/${language}`;
  mkdirSync(outputDirectory, { recursive: true });
  writeJsonFile(
    `${outputDirectory}/currencyNames.generated.json`,
    currencies.map(({ code }) => [code, names.of(code)]),
  );
  writeJsonFile(
    `src/domain/parser/grammar/currencies/${language}.generated.json`,
    currencies.map(({ code }) => [code, listSpokenNames(code, DEFAULT_LOCALES[language])]),
  );
}
