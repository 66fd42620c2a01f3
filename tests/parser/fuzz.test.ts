import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { createPhraseContext } from '../../scripts/phraseContext';
import { MAX_NOTE_LENGTH } from '../../src/constants/limits';
import { isCurrency } from '../../src/domain/currencies';
import { isLocalDate } from '../../src/domain/dates';
import { DEFAULT_LOCALES, LANGUAGES } from '../../src/domain/languages';
import { getLexicon } from '../../src/domain/parser/grammar';
import { countCodePoints, removeUnstorableCharacters } from '../../src/domain/text';
import { createTestParser } from '../support/phraseParsing';

const FUZZ_OPTIONS = { seed: 20270113, numRuns: 1000 };
const FIXTURE_TEXT = readFileSync(join(__dirname, '../fixtures/phrases.jsonl'), 'utf8');
const FIXTURE_WORDS = FIXTURE_TEXT.trim()
  .split('\n')
  .flatMap((line) => JSON.parse(line).phrase.split(' '));
const CATEGORY_TYPES_BY_ID = new Map(
  createPhraseContext('en-US').categories.map(({ id, type }) => [id, type]),
);

/** Mixes the language's grammar, real words, numerals and arbitrary code units. */
function createPhraseArbitrary(language) {
  const grammarWords = [...getLexicon(language).meanings.values]
    .filter(([, meaning]) => !meaning.currencies || meaning.currencies.length !== 1)
    .map(([word]) => word);
  const fragment = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...grammarWords) },
    { weight: 2, arbitrary: fc.constantFrom(...FIXTURE_WORDS) },
    { weight: 2, arbitrary: fc.nat(40).map(String) },
    { weight: 1, arbitrary: fc.stringMatching(/^[0-9.,:/'-]{1,24}$/) },
    {
      weight: 1,
      arbitrary: fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)) }),
    },
  );
  return fc
    .tuple(fc.array(fragment, { maxLength: 12 }), fc.constantFrom(' ', ''))
    .map(([fragments, separator]) => fragments.join(separator));
}

function expectValidDraft(draft) {
  expect(draft.amount ?? '1').toMatch(/^(?=.*[1-9])\d+(\.\d+)?$/);
  expect(isCurrency(draft.currency)).toBe(true);
  expect(isLocalDate(draft.date)).toBe(true);
  expect(countCodePoints(draft.note)).toBeLessThanOrEqual(MAX_NOTE_LENGTH);
  expect(removeUnstorableCharacters(draft.note)).toBe(draft.note);
  expect(CATEGORY_TYPES_BY_ID.get(draft.categoryId) ?? 'transfer').toBe(draft.type);
  expect(draft.toAccountId).not.toBe(draft.accountId);
}

function expectValidRange({ startDate, endDate }) {
  expect(isLocalDate(startDate) && isLocalDate(endDate)).toBe(true);
  expect(startDate <= endDate).toBe(true);
}

describe.each(LANGUAGES)('in %s', (language) => {
  const parser = createTestParser(DEFAULT_LOCALES[language]);

  it('returns a valid result for any phrase', () => {
    const property = fc.property(createPhraseArbitrary(language), (phrase) => {
      const { drafts = [], question } = parser.parsePhrase(phrase);

      drafts.forEach(expectValidDraft);
      if (question?.range) expectValidRange(question.range);
    });

    fc.assert(property, FUZZ_OPTIONS);
  });

  it('returns a category of the requested type for any note', () => {
    const property = fc.property(
      createPhraseArbitrary(language),
      fc.constantFrom('expense', 'income'),
      (note, type) => {
        expect(CATEGORY_TYPES_BY_ID.get(parser.categorizeNote(note, type))).toBe(type);
      },
    );

    fc.assert(property, FUZZ_OPTIONS);
  });
});
