import { createAccountOverrides, parseSingleDraft } from '../../../../tests/support/phraseParsing';

it.each([
  ['en-US', 'rent 1,234.56', '1234.56'],
  ['en-US', 'gum .99', '0.99'],
  ['en-IN', 'car 4,50,000', '450000'],
  ['de-DE', 'Miete 1.234,56', '1234.56'],
  ['de-DE', 'Kaffee 3.50', '3.5'],
  ['de-CH', "Miete 1'850.-", '1850'],
  ['fr-FR', 'loyer 1 234,56', '1234.56'],
  ['es-ES', "cena 12'50", '12.5'],
  ['es-MX', 'renta 8,500', '8500'],
])('reads separators: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).amount).toBe(expected);
});

it.each([
  ['en-US', 'two thousand three hundred and five', '2305'],
  ['en-US', 'two and a half grand', '2500'],
  ['en-US', 'four point two five', '4.25'],
  ['es-ES', 'un millón doscientos mil', '1200000'],
  ['de-DE', 'dreitausendvierhundertzwölf', '3412'],
  ['de-DE', 'neunundneunzig', '99'],
  ['fr-FR', 'quatre-vingt-dix-neuf', '99'],
  ['fr-FR', 'soixante et onze', '71'],
  ['pt-BR', 'dois mil e quinhentos', '2500'],
  ['zh-CN', '三万零八百', '30800'],
  ['zh-CN', '一千八', '1800'],
  ['ja-JP', '千八', '1008'],
  ['ja-JP', 'さんびゃくごじゅうえん', '350'],
])('reads number words: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).amount).toBe(expected);
});

it.each([
  ['en-US', 'laptop 1.2k', '1200'],
  ['es-MX', 'moto 15 mil', '15000'],
  ['de-DE', 'Sofa 1,250k', '1250'],
  ['zh-CN', '电脑1万2', '12000'],
  ['ja-JP', '家賃8万5千円', '85000'],
])('applies a scale to digits: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).amount).toBe(expected);
});

it.each([
  ['en-US', 'lunch twelve fifty', '12.5'],
  ['en-US', 'sandwich eight oh five', '8.05'],
  ['en-US', 'coffee 4 50', '4.5'],
  ['en-GB', 'milk 95p', '0.95'],
  ['es-ES', 'café dos con veinte', '2.2'],
  ['fr-FR', 'pain 1€30', '1.3'],
  ['fr-FR', 'deux euros trente cents', '2.3'],
  ['zh-CN', '馒头一块五毛二', '1.52'],
])('adds spoken cents: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).amount).toBe(expected);
});

it('reads a spoken pair as hundreds for an item that costs more', () => {
  expect(parseSingleDraft('rent fourteen fifty')).toMatchObject({
    amount: '1450',
    doubtfulFields: ['amount'],
  });
});

it('reads three decimals in a currency that has them', () => {
  expect(parseSingleDraft('dinner 12.345 KWD').amount).toBe('12.345');
});

it.each([
  ['en-US', 'dinner €40', 'EUR'],
  ['en-US', '50 canadian dollars gas', 'CAD'],
  ['en-US', 'wine 30 GEL', 'GEL'],
  ['de-DE', 'Hotel 900 dänische Kronen', 'DKK'],
  ['ja-JP', 'ホテル 90ポンド', 'GBP'],
])('reads a named currency: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).currency).toBe(expected);
});

it('does not read an ordinary word as a currency code', () => {
  expect(parseSingleDraft('hair gel 6').currency).toBe('USD');
});

it.each([
  ['lunch $15', 'CAD', 'CAD'],
  ['lunch $15', 'EUR', 'USD'],
  ['lunch ¥30', 'CNY', 'CNY'],
  ['lunch ¥30', 'USD', 'JPY'],
  ['lunch 90 kr', 'NOK', 'NOK'],
  ['lunch US$15', 'CAD', 'USD'],
])('reads %j in a %s account as %s', (phrase, accountCurrency, expected) => {
  const overrides = createAccountOverrides(['Wallet', 'cash', accountCurrency]);

  expect(parseSingleDraft(phrase, 'en-US', overrides).currency).toBe(expected);
});

it('takes the currency of the named account', () => {
  const overrides = createAccountOverrides(['Wallet', 'cash'], ['Revolut', 'bank', 'EUR']);

  expect(parseSingleDraft('lunch 15 with Revolut', 'en-US', overrides).currency).toBe('EUR');
});
