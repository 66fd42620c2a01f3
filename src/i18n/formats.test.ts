import fc from 'fast-check';

import { createFormats } from './formats';
import { createAccountOverrides, createTestParser } from '../../tests/support/phraseParsing';
import { findLanguage } from '../domain/languages';
import { getMaxAmount, toMinorUnits } from '../domain/money';

const LOCALES =
  'en-US en-GB en-IN es-ES es-MX de-DE de-AT de-CH fr-FR fr-CA fr-CH pt-BR pt-PT zh-CN ja-JP'.split(
    ' ',
  );

function getFormats(locale, areAmountsHidden = false) {
  return createFormats({ language: findLanguage(locale), locale }, areAmountsHidden);
}

test.each([
  ['en-US', -1500, 'USD', '−$15.00'],
  ['de-DE', 123456, 'EUR', '1.234,56\u00a0€'],
  ['en-US', 80000, 'KRW', '₩80,000'],
  ['en-US', 12345, 'KWD', 'KWD\u00a012.345'],
  ['en-US', 99999999999000, 'USD', '$999,999,999,990.00'],
])('%s formats %i %s as %s', (locale, amount, currency, expected) => {
  expect(getFormats(locale).formatMoney(amount, currency)).toBe(expected);
});

test('an amount that rounds to zero has no sign', () => {
  expect(getFormats('en-US').formatMoney(-40, 'USD', { isRounded: true })).toBe('$0');
});

test('a hidden amount shows no digit', () => {
  expect(getFormats('en-US', true).formatMoney(1500, 'USD')).not.toMatch(/\d/);
});

test('a date is formatted as its own calendar day', () => {
  expect(getFormats('de-DE').formatDate('2026-06-01', 'long')).toBe('1. Juni 2026');
});

describe.each(['USD', 'EUR', 'JPY', 'KWD'])('in %s', (currency) => {
  test.each(LOCALES)('a formatted amount parses back to itself in %s', (locale) => {
    const { formatMoney } = getFormats(locale);
    const parser = createTestParser(locale, createAccountOverrides(['Cash', 'cash', currency]));
    const amounts = fc.oneof(
      fc.integer({ min: 1, max: 999_999 }),
      fc.integer({ min: 1, max: getMaxAmount(currency) }),
    );

    fc.assert(
      fc.property(amounts, (amount) => {
        const { drafts } = parser.parsePhrase(formatMoney(amount, currency));
        expect(
          drafts.map((draft) => [toMinorUnits(draft.amount, draft.currency), draft.currency]),
        ).toEqual([[amount, currency]]);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
