import { parseSingleDraft } from '../../../../tests/support/phraseParsing';

it.each([
  ['en-US', 'rent 1500 every month', 'monthly'],
  ['en-US', 'monthly rent 1500', 'monthly'],
  ['en-US', 'cleaner $60 a week', 'weekly'],
  ['es-ES', 'seguro 300 al año', 'yearly'],
  ['de-DE', 'Miete 900 monatlich', 'monthly'],
  ['fr-FR', 'loyer 750 tous les mois', 'monthly'],
  ['pt-BR', 'aluguel 1500 todo mês', 'monthly'],
  ['zh-CN', '房租每月3500', 'monthly'],
  ['ja-JP', '毎月 家賃 8万円', 'monthly'],
])('reads a frequency: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).frequency).toBe(expected);
});

it.each([
  ['en-US', 'parking for a week 80', null],
  ['en-US', 'weekly groceries 90', null],
])('reads a single purchase: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).frequency).toBe(expected);
});

it.each([
  ['en-US', 'yoga 15 every Monday'],
  ['zh-CN', '每周一瑜伽15'],
])('starts a weekly entry on its weekday: %s %j', (locale, phrase) => {
  expect(parseSingleDraft(phrase, locale)).toMatchObject({
    frequency: 'weekly',
    date: '2027-01-11',
    amount: '15',
  });
});

it.each([
  ['rent 1500 every 2 weeks', 'Rent every 2 weeks'],
  ['gym 10 every other week', 'Gym every other week'],
])('keeps an interval that cannot recur in the note: %j', (phrase, note) => {
  expect(parseSingleDraft(phrase)).toMatchObject({ note, frequency: null });
});
