import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { useEraseConfirmation } from './useEraseConfirmation';
import { useDatabase } from '../contexts/database';
import { useI18n } from '../contexts/i18n';
import { ledgerOwner } from '../db/ledgerOwner';
import { countUnsyncedChanges } from '../db/syncStates';
import { showDialog } from '../stores/dialog';
import { getOwnership, type LocalDataChoice, type UserIdentity } from '../sync/ownership';

/** Returns the function that settles what a sign-in does with this phone's data; null cancels it. */
export function useLocalDataChoice(): (user: UserIdentity) => Promise<LocalDataChoice | null> {
  const { t } = useI18n();
  const database = useDatabase();
  const confirmErase = useEraseConfirmation();

  async function askToKeep(email: string): Promise<LocalDataChoice | null> {
    for (;;) {
      const choice = await showDialog({
        icon: CloudUpload,
        title: t('auth.localData.keepTitle'),
        message: t('auth.localData.keepMessage', { email }),
        actions: [
          { id: 'keep', label: t('auth.localData.keep') },
          { id: 'erase', label: t('auth.localData.decline'), variant: 'secondary' },
        ],
      });
      if (choice !== 'erase') return choice;
      const isConfirmed = await confirmErase({
        title: t('auth.localData.eraseTitle'),
        message: t('auth.localData.eraseMessage'),
        confirmLabel: t('auth.localData.erase'),
      });
      if (isConfirmed) return choice;
    }
  }

  async function askToEraseOtherUser(): Promise<LocalDataChoice | null> {
    const owner = await database.read(ledgerOwner.get);
    const count = await database.read(countUnsyncedChanges);
    const message = t('auth.localData.otherMessage', { email: owner?.email ?? '' });
    return showDialog({
      icon: UserRoundX,
      color: 'error',
      title: t('auth.localData.otherTitle'),
      message: count > 0 ? `${message} ${t('auth.localData.otherUnsynced', { count })}` : message,
      actions: [{ id: 'erase', label: t('auth.localData.erase'), variant: 'destructive' }],
    });
  }

  return async (user) => {
    const ownership = await database.read((session) => getOwnership(session, user));
    if (ownership === 'claimable') return askToKeep(user.email);
    return ownership === 'otherUser' ? askToEraseOtherUser() : 'keep';
  };
}
