import { loadLanguage } from './messages';
import { createTranslate } from './translate';
import { LANGUAGES } from '../domain/languages';

/** Maps each message's path to the placeholders that it uses. A plural counts as one message. */
function listPlaceholders(messages, englishMessages, prefix = '') {
  return Object.entries(englishMessages).flatMap(([key, englishValue]) => {
    const isMessage = typeof englishValue === 'string' || 'one' in englishValue;
    if (!isMessage) return listPlaceholders(messages[key], englishValue, `${prefix}${key}.`);
    const text = messages[key].other ?? messages[key];
    return [`${prefix}${key}: ${[...new Set(text.match(/{{\w+}}/g))].sort()}`];
  });
}

test.each(LANGUAGES.slice(1))('%s uses the same placeholders as English', (language) => {
  const english = loadLanguage('en').messages;

  expect(listPlaceholders(loadLanguage(language).messages, english)).toEqual(
    listPlaceholders(english, english),
  );
});

test.each([
  ['en', 'en-US', 1, '1 entry'],
  ['en', 'en-US', 0, '0 entries'],
  ['fr', 'fr-FR', 0, '0 opération'],
  ['pt', 'pt-BR', 1000000, '1.000.000 lançamentos'],
  ['ja', 'ja-JP', 1, '1件の記録'],
])('%s (%s) pluralizes %i as "%s"', (language, locale, count, expected) => {
  expect(createTranslate(language, locale)('common.entryCount', { count })).toBe(expected);
});

test("a placeholder in the user's own text stays text", () => {
  const t = createTranslate('en', 'en-US');

  expect(t('accounts.delete.title', { name: '{{count}} $&' })).toBe('Delete {{count}} $&?');
});
