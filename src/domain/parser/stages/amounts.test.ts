import { parseDrafts, parseSingleDraft } from '../../../../tests/support/phraseParsing';

it.each([
  ['en-US', '3 coffees 12 2 bagels 6', ['12', '6']],
  ['en-US', 'dinner with 3 friends 90', ['90']],
  ['en-US', 'dinner 120 for 4', ['120']],
  ['es-ES', 'cena 90 con 12 amigos', ['90']],
  ['de-DE', '3 Brötchen und 2 Kaffee 9', ['9']],
  ['en-US', '2 coffees, 9', ['9']],
  ['fr-FR', 'dîner pour 4 128', ['128']],
  ['zh-CN', '三斤苹果15', ['15']],
])('skips a quantity: %s %j', (locale, phrase, expected) => {
  expect(parseDrafts(phrase, locale).map(({ amount }) => amount)).toEqual(expected);
});

it.each([
  ['en-US', 'size 10 sneakers 95', ['95']],
  ['en-US', '$3 for bus 42', ['3']],
  ['en-US', 'breakfast at 8:30 12', ['12']],
  ['en-US', 'PS5 controller 69', ['69']],
  ['en-US', '4k monitor 320', ['320']],
  ['zh-CN', '三明治12', ['12']],
  ['ja-JP', '千葉まで電車 650円', ['650']],
])('skips a label, a time or a name: %s %j', (locale, phrase, expected) => {
  expect(parseDrafts(phrase, locale).map(({ amount }) => amount)).toEqual(expected);
});

it.each([['en-US', 'bus 3 taxi 20', ['3', '20']]])(
  'keeps the price of a route word: %s %j',
  (locale, phrase, expected) => {
    expect(parseDrafts(phrase, locale).map(({ amount }) => amount)).toEqual(expected);
  },
);

it.each([
  ['en-US', '3 beers at 7 each', ['21']],
  ['en-US', 'coffee 2 x 4.50', ['9']],
])('multiplies a unit price: %s %j', (locale, phrase, expected) => {
  expect(parseDrafts(phrase, locale).map(({ amount }) => amount)).toEqual(expected);
});

it.each([
  ['en-US', 'two coffees', [null]],
  ['en-US', 'iPhone 15 case', [null]],
  ['en-US', 'lunch 0', [null]],
])('finds no amount: %s %j', (locale, phrase, expected) => {
  expect(parseDrafts(phrase, locale).map(({ amount }) => amount)).toEqual(expected);
});

it('doubts a lone number that may be a quantity', () => {
  expect(parseSingleDraft('12 eggs').doubtfulFields).toEqual(['amount']);
});
