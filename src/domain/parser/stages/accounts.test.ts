import { createAccountOverrides, parseSingleDraft } from '../../../../tests/support/phraseParsing';

const overrides = createAccountOverrides(
  ['Wallet', 'cash'],
  ['Rainy day savings', 'bank'],
  ['Chase Checking', 'bank'],
  ['Chase Sapphire', 'credit'],
  ['Amazon', 'credit'],
  ['Car', 'otherAsset'],
  ['Loan from Bob', 'loan'],
);

it.each([
  ['lunch 15 on chase sapphire', 'Chase Sapphire'],
  ['lunch 15 with my sapphire', 'Chase Sapphire'],
  ['lunch 15 on my chase credit card', 'Chase Sapphire'],
  ['lunch 15 debit', 'Chase Checking'],
  ['lunch 15 from savings', 'Rainy day savings'],
  ['books 15 on my Amazon card', 'Amazon'],
])('finds the account of %j', (phrase, expected) => {
  expect(parseSingleDraft(phrase, 'en-US', overrides).accountId).toBe(expected);
});

it.each([
  ['birthday card 5'],
  ['Amazon 27.99'],
  ['spent 30 on Amazon'],
  ['lunch 15 with Bob'],
  ['gas for the car 40'],
  ['taxi to the bank 12'],
])('keeps the default account for %j', (phrase) => {
  expect(parseSingleDraft(phrase, 'en-US', overrides)).toMatchObject({
    type: 'expense',
    accountId: 'Wallet',
  });
});

it('gives no account and the base currency when there are no accounts', () => {
  const draft = parseSingleDraft('lunch 15 cash', 'de-DE', createAccountOverrides());

  expect(draft).toMatchObject({ accountId: null, currency: 'EUR' });
});
