import { createTranslate } from './translate';
import { createPhraseContext } from '../../scripts/phraseContext';
import { DEFAULT_CATEGORIES } from '../domain/categories';
import { shiftDays } from '../domain/dates';
import { DEFAULT_LOCALES, LANGUAGES } from '../domain/languages';
import { createPhraseParser } from '../domain/parser';

const { food, groceries, salary, transport } = DEFAULT_CATEGORIES;

describe.each(LANGUAGES)('the examples in %s', (language) => {
  const context = createPhraseContext(DEFAULT_LOCALES[language]);
  const t = createTranslate(language, context.locale);
  const { parsePhrase } = createPhraseParser(context);

  test.each([
    ['expense', [{ categoryId: food.id }]],
    ['income', [{ categoryId: salary.id }]],
    ['twoItems', [{ categoryId: food.id }, { categoryId: transport.id }]],
    ['dated', [{ categoryId: groceries.id, date: shiftDays(context.today, -1) }]],
  ] as const)('%s is parsed with no doubt', (name, expectedDrafts) => {
    const drafts = expectedDrafts.map((draft) => ({ ...draft, doubtfulFields: [] }));

    expect(parsePhrase(t(`assistant.examples.${name}`))).toMatchObject({ drafts });
  });

  test('the question asks for a total', () => {
    expect(parsePhrase(t('assistant.examples.question'))).toMatchObject({
      question: { kind: 'total', type: 'expense', searchText: null },
    });
  });
});
