import { parseSingleDraft } from '../../../../tests/support/phraseParsing';

it.each([
  ['en-US', '250 to savings from checking', 'Checking', 'Savings'],
  ['en-US', 'deposited 300 cash into checking', 'Cash', 'Checking'],
  ['en-US', 'took out 200 from the atm', 'Checking', 'Cash'],
  ['en-US', 'paid my visa bill 800', 'Cash', 'Visa'],
  ['en-US', 'invested 500 in VTSAX from checking', 'Checking', 'Brokerage'],
  ['en-US', 'saved 100', 'Cash', 'Savings'],
  ['es-ES', 'retiré 50 de Savings', 'Savings', 'Cash'],
  ['de-DE', '200 vom Girokonto aufs Sparkonto überwiesen', 'Checking', 'Savings'],
  ['pt-BR', 'paguei a fatura do Visa 900 com a Savings', 'Savings', 'Visa'],
  ['zh-CN', '用Checking还Visa 3000', 'Checking', 'Visa'],
  ['ja-JP', 'SavingsにCheckingから1万円', 'Checking', 'Savings'],
])('orders the accounts of %s %j', (locale, phrase, accountId, toAccountId) => {
  expect(parseSingleDraft(phrase, locale)).toMatchObject({
    type: 'transfer',
    accountId,
    toAccountId,
    categoryId: null,
  });
});

it('doubts an account that it guessed', () => {
  expect(parseSingleDraft('moved 200 to savings').doubtfulFields).toEqual(['account']);
});

it('leaves the destination open when the phrase has none', () => {
  expect(parseSingleDraft('transfer 200')).toMatchObject({ type: 'transfer', toAccountId: null });
});

it.each([['paid 30 with visa'], ['sent mom 100'], ['atm fee 3'], ['security deposit 1200']])(
  'reads %j as an expense',
  (phrase) => {
    expect(parseSingleDraft(phrase).type).toBe('expense');
  },
);
