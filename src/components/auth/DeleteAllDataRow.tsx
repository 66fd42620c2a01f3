import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useDatabase } from '../../contexts/database';
import { useI18n } from '../../contexts/i18n';
import { useSessionManager } from '../../contexts/sessionManager';
import { useTheme } from '../../contexts/theme';
import { countUnsyncedChanges } from '../../db/syncStates';
import { useEraseConfirmation } from '../../hooks/useEraseConfirmation';
import { useSessionAction } from '../../hooks/useSessionAction';
import { getApiFailure } from '../../services/api/apiError';
import { showDialog } from '../../stores/dialog';
import { useSession } from '../../stores/session';
import { showToast } from '../../stores/toast';
import { FieldRow } from '../ui/FieldRow';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const database = useDatabase();
  const manager = useSessionManager();
  const confirmErase = useEraseConfirmation();
  const session = useSession();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete(
    title: string,
    message: string,
    deleteData: () => Promise<void>,
  ): Promise<void> {
    if (!(await confirmErase({ title, message, confirmLabel: t('auth.deleteAll.row') }))) return;
    setIsDeleting(true);
    await deleteData().finally(() => setIsDeleting(false));
    showToast({ message: t('auth.deleteAll.done') });
  }

  async function describePhoneDeletion(): Promise<string> {
    if (session.status === 'guest') return t('auth.deleteAll.guestMessage');
    const count = await database.read(countUnsyncedChanges);
    if (count > 0) return t('auth.unsyncedLoss', { count });
    return t(session.status === 'expired' ? 'auth.unverifiedLoss' : 'auth.deleteAll.phoneMessage');
  }

  async function deleteFromPhone(): Promise<void> {
    const message = await describePhoneDeletion();
    await confirmAndDelete(t('auth.deleteAll.phoneTitle'), message, () => manager.signOut('erase'));
  }

  async function chooseScopeAndDelete(): Promise<void> {
    if (session.status === 'guest') return deleteFromPhone();
    const scope = await showDialog({
      icon: Trash,
      color: 'error',
      title: t('auth.deleteAll.scopeTitle'),
      message: t('auth.deleteAll.scopeMessage'),
      actions: [
        { id: 'phone', label: t('auth.deleteAll.phone'), variant: 'secondary' },
        { id: 'everywhere', label: t('auth.deleteAll.everywhere'), variant: 'secondary' },
      ],
    });
    if (scope === 'phone') await deleteFromPhone();
    if (scope === 'everywhere') {
      const message = t('auth.deleteAll.everywhereMessage', { email: session.email });
      await confirmAndDelete(t('auth.deleteAll.everywhereTitle'), message, manager.deleteUser);
    }
  }

  const deletion = useSessionAction(chooseScopeAndDelete, (error) => {
    const kind = getApiFailure(error)?.kind;
    const apiMessage = t(
      kind === 'unauthorized' ? 'auth.deleteAll.signInFirst' : 'auth.deleteAll.failed',
    );
    showToast({ message: kind ? apiMessage : t('auth.errors.device') });
  });
  return (
    <FieldRow
      icon={Trash}
      color="error"
      title={t('auth.deleteAll.row')}
      titleColor="error"
      hasChevron={false}
      trailing={
        isDeleting && <ActivityIndicator aria-label={t('common.loading')} color={colors.error} />
      }
      onPress={() => deletion.startAction()}
    />
  );
}
