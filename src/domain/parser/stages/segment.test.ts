import { parseDrafts } from '../../../../tests/support/phraseParsing';

it.each([
  ['en-US', 'mac and cheese 9 and a soda 2', ['Mac and cheese', 'Soda']],
  ['en-US', '$8 on fish and chips and $5 on parking', ['Fish and chips', 'Parking']],
  ['en-US', 'lunch 15 at Chipotle taxi 30', ['Lunch at Chipotle', 'Taxi']],
  ['en-US', '20 for lunch taxi 30', ['Lunch', 'Taxi']],
  ['en-US', 'gas 40 and 20 for lunch', ['Gas', 'Lunch']],
  ['ja-JP', '500円でコーヒー、1200円でランチ', ['コーヒー', 'ランチ']],
])('gives each amount its subject: %s %j', (locale, phrase, expected) => {
  expect(parseDrafts(phrase, locale).map(({ note }) => note)).toEqual(expected);
});

it('starts an item at each line', () => {
  expect(parseDrafts('coffee 4\n30 gas').map(({ category }) => category)).toEqual([
    'food',
    'transport',
  ]);
});

it.each([
  ['en-US', 'lunch 9 taxi 14 yesterday', ['2027-01-12', '2027-01-12']],
  ['en-US', 'monday gas 30 tuesday lunch 8', ['2027-01-11', '2027-01-12']],
  ['en-US', 'gas 30 monday lunch 8 tuesday', ['2027-01-11', '2027-01-12']],
  ['en-US', 'coffee 5, yesterday lunch 12', ['2027-01-13', '2027-01-12']],
])('gives each item its date: %s %j', (locale, phrase, expected) => {
  expect(parseDrafts(phrase, locale).map(({ date }) => date)).toEqual(expected);
});

it.each([
  ['en-US', 'lunch 9 taxi 14 on visa', ['Visa', 'Visa']],
  ['en-US', 'lunch 9 on visa taxi 14', ['Visa', 'Cash']],
])('gives each item its account: %s %j', (locale, phrase, expected) => {
  expect(parseDrafts(phrase, locale).map(({ accountId }) => accountId)).toEqual(expected);
});

test('an item with no amount after "and" is a draft of its own', () => {
  expect(parseDrafts('Dinner 42 yesterday and a taxi')).toMatchObject([
    { note: 'Dinner', amount: '42', date: '2027-01-12' },
    { note: 'Taxi', amount: null, date: '2027-01-12' },
  ]);
});

test('"and" inside the subject of one amount splits nothing', () => {
  expect(parseDrafts('20 for coffee and cake')).toHaveLength(1);
});
