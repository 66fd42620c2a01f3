import { parseDrafts, parseSingleDraft } from '../../../../tests/support/phraseParsing';

it.each([
  ['en-US', 'got 50 from dad', 'income'],
  ['en-US', '+500', 'income'],
  ['en-US', 'gift from mom 100', 'income'],
  ['en-US', '50 from grandma', 'income'],
  ['en-US', 'received 900 rent', 'income'],
  ['en-US', 'Uber salary 800', 'income'],
  ['de-DE', 'Oma hat mir 50 geschenkt', 'income'],
  ['zh-CN', '妈妈给了我500', 'income'],
])('finds income: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).type).toBe(expected);
});

it.each([
  ['en-US', 'got a $9 sandwich', 'expense'],
  ['en-US', 'paid interest 45', 'expense'],
  ['fr-FR', 'remboursement prêt immobilier 850', 'expense'],
  ['de-DE', 'Strafzettel bekommen 35', 'expense'],
  ['en-US', "paid the nanny's salary 600", 'expense'],
  ['en-US', 'business lunch 46', 'expense'],
  ['es-ES', 'me cobraron 12 de parking', 'expense'],
])('finds an expense: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).type).toBe(expected);
});

it.each([
  ['en-US', 'returned the jacket got 80 back', 'refund'],
  ['fr-FR', "Zalando m'a remboursé 49", 'refund'],
])('finds a refund: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).category).toBe(expected);
});

it('carries an income verb to a later item that has no category', () => {
  const drafts = parseDrafts('received 100 from Ann and 50 for Zorblax, lunch 12');

  expect(drafts.map(({ type }) => type)).toEqual(['income', 'income', 'expense']);
});
