import { createAccount } from '../src/db/accounts';
import { createCategory } from '../src/db/categories';
import type { Database } from '../src/db/database';
import { updatePreferences } from '../src/db/preferences';
import { createRecurringRule } from '../src/db/recurringRules';
import { createTransaction, type TransactionInput } from '../src/db/transactions';
import { type LocalDate, shiftDays } from '../src/domain/dates';
import type { AccountKind } from '../src/domain/records';

const AMOUNT = 999_999_999_99;
const NOTE = 'Anniversary dinner with the whole family at the restaurant by the old harbor';

/** Writes names at their length limits and the largest amounts, for checking layouts. */
export function seedStressLedger(database: Database, today: LocalDate): Promise<void> {
  return database.write(async (session) => {
    const addAccount = (name: string, kind: AccountKind, openingBalance: number) =>
      createAccount(session, { name, kind, currency: 'USD', openingBalance });
    const bank = await addAccount('Joint checking at First Metropolitan Bay', 'bank', AMOUNT);
    const fund = await addAccount('Wertpapierdepotverrechnungskonto Familie', 'investment', AMOUNT);
    const card = await addAccount('Platinum travel rewards card, both of us', 'credit', -AMOUNT);
    await createAccount(session, {
      name: 'Holiday home savings account in Portugal',
      kind: 'bank',
      currency: 'EUR',
      openingBalance: AMOUNT,
    });
    const addCategory = (name: string, type: 'expense' | 'income') =>
      createCategory(session, { name, type, icon: 'star-outline' });
    const dining = await addCategory('Celebrations and family events', 'expense');
    const royalties = await addCategory('Royalties from older paintings', 'income');

    const shared = { amount: AMOUNT, accountId: bank.id, note: NOTE };
    const expense = { ...shared, type: 'expense', categoryId: dining.id } as const;
    const dates = [0, 40, 80, 120].map((age) => shiftDays(today, -age));
    const inputs = dates.flatMap<TransactionInput>((date) => [
      { ...shared, date, type: 'transfer', toAccountId: fund.id },
      { ...shared, date, type: 'income', categoryId: royalties.id, note: '' },
      { ...expense, date, accountId: card.id },
    ]);
    for (const input of inputs) await createTransaction(session, input);
    await createRecurringRule(session, { ...expense, frequency: 'monthly', startDate: today });
    await updatePreferences(session, { baseCurrency: 'USD', defaultAccountId: bank.id });
  });
}
