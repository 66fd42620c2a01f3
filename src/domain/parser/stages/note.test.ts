import { parseSingleDraft } from '../../../../tests/support/phraseParsing';

it.each([
  ['en-US', 'um I spent $12 on lunch yesterday with my Visa', 'Lunch'],
  ['en-US', 'donated 50 to the Red Cross', 'Donated to the Red Cross'],
  ['de-DE', 'ich habe 35 Euro für den Friseur ausgegeben', 'Friseur'],
  ['fr-FR', "50 euros d'essence", 'Essence'],
  ['zh-CN', '昨天理发花了四十块钱', '理发'],
  ['ja-JP', '美容院で六千五百円使いました', '美容院'],
])('drops the fields and the filler words: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).note).toBe(expected);
});

it.each([
  ['en-US', 'iPhone 15 case 20', 'iPhone 15 case'],
  ['en-US', "dinner (Zoë's birthday) 80", "Dinner (Zoë's birthday)"],
  ['ja-JP', 'のり 200円', 'のり'],
  ['ja-JP', 'かに 3000円', 'かに'],
])('keeps the spelling: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).note).toBe(expected);
});

it('cuts the note at 200 code points', () => {
  expect(parseSingleDraft(`${'🍕'.repeat(300)} 15`).note).toBe('🍕'.repeat(200));
});
