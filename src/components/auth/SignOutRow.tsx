import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';

import { useDatabase } from '../../contexts/database';
import { useI18n } from '../../contexts/i18n';
import { useSessionManager } from '../../contexts/sessionManager';
import { countUnsyncedChanges } from '../../db/syncStates';
import { useEraseConfirmation } from '../../hooks/useEraseConfirmation';
import { useSessionAction } from '../../hooks/useSessionAction';
import { showDialog } from '../../stores/dialog';
import { useSession } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { FieldRow } from '../ui/FieldRow';

/** Renders nothing for a guest. */
export function SignOutRow(): ReactNode {
  const { t } = useI18n();
  const database = useDatabase();
  const manager = useSessionManager();
  const confirmErase = useEraseConfirmation();
  const status = useSession((session) => session.status);

  async function confirmAndSignOut(): Promise<void> {
    const count = await database.read(countUnsyncedChanges);
    const syncMessage =
      count === 0 ? t('auth.signOut.allSynced') : t('auth.signOut.unsynced', { count });
    const choice = await showDialog({
      icon: LogOut,
      color: count === 0 ? 'primary' : 'warning',
      title: t('auth.signOut.title'),
      message: status === 'expired' && count === 0 ? t('auth.signOut.expired') : syncMessage,
      actions: [
        { id: 'keep', label: t('auth.signOut.keep') },
        { id: 'erase', label: t('auth.signOut.remove'), variant: 'secondary' },
      ],
    });
    if (choice === null) return;
    // After a 401 the account may have been deleted, which leaves this phone with the only copy.
    if (choice === 'erase' && (count > 0 || status === 'expired')) {
      const isConfirmed = await confirmErase({
        title: t('auth.signOut.removeTitle'),
        message: count > 0 ? t('auth.unsyncedLoss', { count }) : t('auth.unverifiedLoss'),
        confirmLabel: t('auth.signOut.remove'),
      });
      if (!isConfirmed) return;
    }
    await manager.signOut(choice);
    showToast({ message: t('auth.signOut.done') });
  }

  const signOut = useSessionAction(confirmAndSignOut, () =>
    showToast({ message: t('auth.errors.device') }),
  );
  if (status === 'guest') return null;
  return (
    <FieldRow
      icon={LogOut}
      color="secondaryText"
      title={t('auth.signOut.row')}
      hasChevron={false}
      onPress={() => signOut.startAction()}
    />
  );
}
