import { useI18n } from '../contexts/i18n';
import { useReferenceData } from '../contexts/referenceData';
import { getPlaceholderAccountId } from '../domain/csv/plan/resolveAccounts';

/** Returns a function that names a transfer's account, which may be deleted or a placeholder. */
export function useAccountName(): (accountId: string) => string {
  const { t } = useI18n();
  const { accounts, accountById } = useReferenceData();
  return (accountId) => {
    const account = accountById.get(accountId);
    if (account) return account.name;
    const isPlaceholder = accounts.some(
      ({ currency }) => getPlaceholderAccountId(currency) === accountId,
    );
    return t(isPlaceholder ? 'common.otherAccount' : 'common.deletedAccount');
  };
}
