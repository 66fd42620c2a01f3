import { type LedgerMutation, useLedgerMutation } from './useLedger';
import { useToday } from '../contexts/today';
import { type AccountInput, createAccount, updateAccount } from '../db/accounts';
import { createValuation } from '../db/valuations';

/** Creates an account, or updates accountId. A marketValue becomes a valuation dated today. */
export function useSaveAccount(accountId: string | null): LedgerMutation<AccountInput, void> {
  const today = useToday();
  return useLedgerMutation(async (session, input: AccountInput) => {
    if (accountId === null) {
      await createAccount(session, input);
      return;
    }
    const { marketValue = null, ...changes } = input;
    await updateAccount(session, accountId, changes);
    if (marketValue !== null)
      await createValuation(session, { accountId, value: marketValue, date: today });
  });
}
