import { loadMerchants, loadVocabulary } from './index';
import { DEFAULT_CATEGORIES, DEFAULT_CATEGORY_KEYS } from '../../categories';
import { LANGUAGES } from '../../languages';
import { normalizeText } from '../../text';

function findTermsInSeveralCategories(language, type) {
  const vocabulary = loadVocabulary(language);
  const merchants = loadMerchants(language);
  const keys = DEFAULT_CATEGORY_KEYS.filter((key) => DEFAULT_CATEGORIES[key].type === type);
  const sortedTerms = keys
    .flatMap((key) => [...new Set([...vocabulary[key], ...merchants[key]].map(normalizeText))])
    .sort();
  return sortedTerms.filter((term, index) => term === sortedTerms[index - 1]);
}

describe.each(LANGUAGES)('vocabulary of %s', (language) => {
  test('has words, not only emoji, in every category', () => {
    const vocabulary = loadVocabulary(language);

    const keysWithoutWords = DEFAULT_CATEGORY_KEYS.filter(
      (key) => !vocabulary[key].some((term) => /\p{L}/u.test(term)),
    );

    expect(keysWithoutWords).toEqual([]);
  });

  test.each(['expense', 'income'])('has no term in two %s categories', (type) => {
    expect(findTermsInSeveralCategories(language, type)).toEqual([]);
  });

  test('has no empty term, numeric term or term that spans lines', () => {
    const terms = [loadVocabulary(language), loadMerchants(language)].flatMap(Object.values).flat();

    const malformedTerms = terms.filter((term) => /^\d*$|\n/.test(term));

    expect(malformedTerms).toEqual([]);
  });
});
