import { parseSingleDraft } from '../../../../tests/support/phraseParsing';

it.each([
  ['en-US', 'taxi 9 day before yesterday', '2027-01-11'],
  ['en-US', 'taxi 9 a week ago', '2027-01-06'],
  ['en-US', 'taxi 9 yesterdy', '2027-01-12'],
  ['pt-BR', 'táxi 9 há dois dias', '2027-01-11'],
  ['ja-JP', '先月25日 タクシー900', '2026-12-25'],
])('reads a relative date: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).date).toBe(expected);
});

it.each([
  ['en-US', 'taxi 9 on Wednesday', '2027-01-13'],
  ['en-US', 'taxi 9 last Wednesday', '2027-01-06'],
  ['en-US', 'taxi 9 Monday last week', '2027-01-04'],
  ['fr-FR', 'taxi 9 mercredi dernier', '2027-01-06'],
  ['zh-CN', '上周一打车9', '2027-01-04'],
])('reads a weekday: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).date).toBe(expected);
});

it.each([
  ['en-US', 'lunch 15 Jan 5', '2027-01-05'],
  ['en-GB', '5 Jan 15 lunch', '2027-01-05'],
  ['en-US', 'lunch 15 1/9', '2027-01-09'],
  ['en-GB', 'lunch 15 1/9', '2026-09-01'],
  ['en-US', 'lunch 15 on the 20th', '2026-12-20'],
  ['en-US', 'lunch 15 Feb 29', '2024-02-29'],
  ['en-US', 'lunch 15 March 3, 2025', '2025-03-03'],
  ['de-DE', 'am 28.12. Kino 15', '2026-12-28'],
  ['zh-CN', '2026年3月8日午饭15', '2026-03-08'],
])('reads a calendar date: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).date).toBe(expected);
});

it('keeps a year-like number that is the only amount', () => {
  expect(parseSingleDraft('rent Jan 1 2025')).toMatchObject({ amount: '2025', date: '2027-01-01' });
});

it('does not date a bill by the month that it covers', () => {
  expect(parseSingleDraft('rent for next month 1500').date).toBe('2027-01-13');
});

it('doubts a future date', () => {
  expect(parseSingleDraft('dentist 80 tomorrow').doubtfulFields).toEqual(['date']);
});
