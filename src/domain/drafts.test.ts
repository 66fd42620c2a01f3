import { DEFAULT_CATEGORIES, getFallbackCategoryId } from './categories';
import { isDraftComplete, resolveDraft } from './drafts';
import { buildAccount, buildParsedDraft } from '../../tests/support/factories';

const card = buildAccount({ name: 'Card', kind: 'credit' });
const euroAccount = buildAccount({ name: 'Euro', currency: 'EUR' });
const archivedAccount = buildAccount({ status: 'archived' });
const { food } = DEFAULT_CATEGORIES;

function resolveTestDraft(parsed, changes = {}, rates: Record<string, number> = { EUR: 0.92 }) {
  return resolveDraft(buildParsedDraft({ accountId: card.id, ...parsed }), changes, {
    accountById: new Map([card, euroAccount, archivedAccount].map((item) => [item.id, item])),
    categoryById: new Map([[food.id, food]]),
    rateTables: [{ date: '2027-01-12', rates }],
    categorizeNote: (_note, type) => getFallbackCategoryId(type),
  });
}

describe('a foreign amount', () => {
  const dinner = { amount: '40', currency: 'EUR', isCurrencyNamed: true };

  test('is converted to the currency of the account', () => {
    expect(resolveTestDraft(dinner)).toMatchObject({
      amount: 4348,
      currency: 'USD',
      statedAmount: 4000,
      statedCurrency: 'EUR',
    });
  });

  test('is incomplete with no rate', () => {
    const draft = resolveTestDraft(dinner, {}, {});

    expect(draft.amount).toBeNull();
    expect(isDraftComplete(draft)).toBe(false);
  });

  test('takes the amount charged over the conversion', () => {
    const draft = resolveTestDraft(dinner, { chargedAmount: { amount: 4410, currency: 'USD' } });

    expect(draft.amount).toBe(4410);
  });

  test('needs no conversion after a change to an account in its currency', () => {
    const chargedAmount = { amount: 4410, currency: 'USD' };

    const draft = resolveTestDraft(dinner, { chargedAmount, accountId: euroAccount.id });

    expect(draft).toMatchObject({ amount: 4000, currency: 'EUR' });
  });
});

describe('a transfer', () => {
  const transfer = { type: 'transfer', amount: '100', toAccountId: euroAccount.id };

  test('between currencies is prefilled at the rate', () => {
    expect(resolveTestDraft(transfer)).toMatchObject({ amount: 10000, toAmount: 9200 });
  });

  test('stated in the currency of its destination arrives exactly', () => {
    const draft = resolveTestDraft({ ...transfer, currency: 'EUR', isCurrencyNamed: true });

    expect(draft).toMatchObject({ amount: 10870, toAmount: 10000 });
  });

  test('between currencies is incomplete with no rate', () => {
    expect(isDraftComplete(resolveTestDraft(transfer, {}, {}))).toBe(false);
  });

  test('to its own source account is incomplete', () => {
    expect(isDraftComplete(resolveTestDraft(transfer, { toAccountId: card.id }))).toBe(false);
  });
});

test('a bare amount follows the currency of the chosen account', () => {
  const draft = resolveTestDraft({ amount: '15' }, { accountId: euroAccount.id });

  expect(draft).toMatchObject({ amount: 1500, currency: 'EUR' });
});

test('a named currency is converted after a change to an account in another one', () => {
  const draft = resolveTestDraft(
    { amount: '100', isCurrencyNamed: true },
    { accountId: euroAccount.id },
  );

  expect(draft).toMatchObject({ amount: 9200, currency: 'EUR', statedCurrency: 'USD' });
});

test.each([null, '0.001', '1000000000'])('a draft with amount %p is incomplete', (amount) => {
  expect(isDraftComplete(resolveTestDraft({ amount }))).toBe(false);
});

test('a chosen account that has since been archived gives way to the parsed one', () => {
  expect(resolveTestDraft({}, { accountId: archivedAccount.id }).account).toBe(card);
});

test('a change of type replaces a category of the other type', () => {
  const draft = resolveTestDraft({}, { categoryId: food.id, type: 'income' });

  expect(draft.categoryId).toBe(DEFAULT_CATEGORIES.otherIncome.id);
});

test('a field that the user has set is no longer doubtful', () => {
  const draft = resolveTestDraft({ doubtfulFields: ['category', 'date'] }, { categoryId: food.id });

  expect(draft.doubtfulFields).toEqual(['date']);
});
