import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash-2';

import { useLedgerMutation } from './useLedger';
import { useUndoableDelete } from './useUndoableDelete';
import { useDatabase } from '../contexts/database';
import { useI18n } from '../contexts/i18n';
import { countAccountTransactions } from '../db/accountQueries';
import { archiveAccount, deleteAccount, restoreAccount, unarchiveAccount } from '../db/accounts';
import type { AccountBalance } from '../domain/netWorth';
import { showDialog } from '../stores/dialog';

interface AccountActions {
  requestArchive(): Promise<void>;
  unarchiveAccount(): void;
  requestDeletion(): Promise<void>;
}

/** Archiving and deleting an account, with their confirmations. */
export function useAccountActions(
  { account, balance }: AccountBalance,
  onDeleted: () => void,
): AccountActions {
  const { id, name } = account;
  const { t, formatMoney } = useI18n();
  const database = useDatabase();
  const archiving = useLedgerMutation(archiveAccount);
  const unarchiving = useLedgerMutation(unarchiveAccount);
  const deletion = useUndoableDelete(deleteAccount, restoreAccount, t('accounts.delete.done'));

  function confirmArchive(): Promise<'archive' | null> {
    return showDialog({
      icon: Archive,
      color: 'warning',
      title: t('accounts.archive.title', { name }),
      message: t('accounts.archive.message', { balance: formatMoney(balance, account.currency) }),
      actions: [{ id: 'archive', label: t('accounts.detail.archive') }],
    });
  }

  async function confirmDeletion(): Promise<'delete' | 'archive' | null> {
    const count = await database.read((session) => countAccountTransactions(session, id));
    const firstChoice = await showDialog({
      icon: Trash,
      color: 'error',
      title: t('accounts.delete.title', { name }),
      message: t('accounts.delete.message'),
      actions: [{ id: 'delete', label: t('accounts.delete.confirm'), variant: 'destructive' }],
    });
    if (firstChoice === null || count === 0) return firstChoice;

    const archiveAction = {
      id: 'archive',
      label: t('accounts.delete.archiveInstead'),
      variant: 'secondary',
    } as const;
    return showDialog<'delete' | 'archive'>({
      icon: Trash,
      color: 'error',
      title: t('accounts.delete.entriesTitle', { count }),
      message: t('accounts.delete.entriesMessage', { name }),
      actions: [
        { id: 'delete', label: t('accounts.delete.confirmEntries'), variant: 'destructive' },
        ...(account.status === 'active' ? [archiveAction] : []),
      ],
    });
  }

  return {
    async requestArchive() {
      if (balance === 0 || (await confirmArchive())) archiving.mutate(id);
    },
    unarchiveAccount: () => unarchiving.mutate(id),
    async requestDeletion() {
      const choice = await confirmDeletion();
      if (choice === 'delete') deletion.mutate(id, onDeleted);
      if (choice === 'archive') archiving.mutate(id);
    },
  };
}
