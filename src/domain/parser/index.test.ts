import {
  createTestParser,
  parseDrafts,
  parseSingleDraft,
} from '../../../tests/support/phraseParsing';

it('returns no draft for a blank phrase', () => {
  expect(parseDrafts('  ')).toEqual([]);
});

it('refuses more than 2,000 characters', () => {
  expect(createTestParser().parsePhrase('a'.repeat(2001))).toEqual({
    kind: 'refused',
    reason: 'tooLong',
  });
});

it('counts an emoji as one character', () => {
  expect(parseDrafts('🍕'.repeat(2000))).toHaveLength(1);
});

it('accepts 30 items', () => {
  expect(parseDrafts('coffee 4 '.repeat(30))).toHaveLength(30);
});

it('refuses 31 items', () => {
  expect(createTestParser().parsePhrase('coffee 4 '.repeat(31))).toEqual({
    kind: 'refused',
    reason: 'tooManyItems',
  });
});

it('parses English for an unsupported locale', () => {
  expect(parseSingleDraft('lunch 15', 'sv-SE').category).toBe('food');
});
