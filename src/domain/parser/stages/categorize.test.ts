import { createPhraseContext } from '../../../../scripts/phraseContext';
import { createTestParser, parseSingleDraft } from '../../../../tests/support/phraseParsing';
import { DEFAULT_CATEGORIES } from '../../categories';

const { food, gifts } = DEFAULT_CATEGORIES;
const defaultCategories = createPhraseContext('en-US').categories;

function addCategory(name, keywords = [], type = 'expense') {
  return { categories: [...defaultCategories, { id: 'custom', name, type, keywords }] };
}

it.each([['en-US', 'dog food 30', 'family']])(
  'prefers the longest term: %s %j',
  (locale, phrase, expected) => {
    expect(parseSingleDraft(phrase, locale).category).toBe(expected);
  },
);

it.each([
  ['en-US', 'hotel breakfast 18', 'food'],
  ['en-US', 'taxi to the hotel 30', 'transport'],
  ['es-ES', 'desayuno hotel 18', 'food'],
])('prefers the head noun: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).category).toBe(expected);
});

it.each([['en-US', 'shampoo at Walmart 6', 'personalCare']])(
  'prefers the item to a general store: %s %j',
  (locale, phrase, expected) => {
    expect(parseSingleDraft(phrase, locale).category).toBe(expected);
  },
);

it.each([
  ['en-US', 'burritos 18', 'food'],
  ['en-US', 'pharmcy 14', 'health'],
  ['pt-BR', 'cervejinha 12', 'food'],
  ['de-DE', 'Kinderzahnarztrechnung 140', 'health'],
  ['ja-JP', 'たくしー 900', 'transport'],
  ['fr-FR', 'haircut 25', 'personalCare'],
])('matches an unlisted form: %s %j', (locale, phrase, expected) => {
  expect(parseSingleDraft(phrase, locale).category).toBe(expected);
});

it('doubts the fallback category', () => {
  expect(parseSingleDraft('zorblax 15')).toMatchObject({
    category: 'other',
    doubtfulFields: ['category'],
    confidence: 0.7,
  });
});

it('is fully confident of a plain phrase', () => {
  expect(parseSingleDraft('lunch 15')).toMatchObject({ doubtfulFields: [], confidence: 1 });
});

it('prefers a user keyword to the vocabulary', () => {
  expect(
    parseSingleDraft('iced lattes 9', 'en-US', addCategory('Treats', ['latte'])).category,
  ).toBe('custom');
});

it('prefers a category name to the vocabulary', () => {
  expect(parseSingleDraft('coffee 4', 'en-US', addCategory('Coffee')).category).toBe('custom');
});

it('takes the type of a user keyword', () => {
  expect(
    parseSingleDraft('airbnb 400', 'en-US', addCategory('Hosting', ['Airbnb'], 'income')).type,
  ).toBe('income');
});

it('prefers a learned note to a user keyword', () => {
  const overrides = {
    ...addCategory('Coffee'),
    learnedCategoryIds: new Map([['coffee', gifts.id]]),
  };

  expect(parseSingleDraft('spent 4 on COFFEE yesterday', 'en-US', overrides).category).toBe(
    'gifts',
  );
});

it('never chooses an archived category', () => {
  const overrides = {
    categories: defaultCategories.filter(({ id }) => id !== food.id),
    learnedCategoryIds: new Map([['lunch', food.id]]),
  };

  expect(parseSingleDraft('lunch 15', 'en-US', overrides).category).toBe('other');
});

it.each([
  ['POS DEBIT SQ *JOES PIZZA #123', 'expense', 'food'],
  ['SHELL OIL 57444 COLLEGE PARK MD', 'expense', 'transport'],
  ['WAL-MART #2345', 'expense', 'groceries'],
  ['VISA PURCHASE 1234 ZORBLAX', 'expense', 'other'],
  ['ACME CORP PAYROLL PPD 4471', 'income', 'salary'],
  ['STARBUCKS 1234', 'income', 'otherIncome'],
])('categorizes the bank description %j', (description, type, expected) => {
  expect(createTestParser().categorizeNote(description, type)).toBe(
    DEFAULT_CATEGORIES[expected].id,
  );
});
