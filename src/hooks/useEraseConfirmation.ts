import Trash from 'lucide-react-native/icons/trash-2';

import { useCsvExport } from './useCsvExport';
import { useI18n } from '../contexts/i18n';
import { showDialog } from '../stores/dialog';

interface EraseRequest {
  title: string;
  message: string;
  confirmLabel: string;
}

/** Returns the function that asks before a permanent erase, and offers an export first. */
export function useEraseConfirmation(): (request: EraseRequest) => Promise<boolean> {
  const { t } = useI18n();
  const csvExport = useCsvExport();
  return async ({ title, message, confirmLabel }) => {
    for (;;) {
      const actionId = await showDialog({
        icon: Trash,
        color: 'error',
        title,
        message,
        // A double tap on the previous dialog's second button lands on the export, not the erase.
        actions: [
          { id: 'erase', label: confirmLabel, variant: 'destructive' },
          { id: 'export', label: t('auth.exportFirst'), variant: 'secondary' },
        ],
      });
      if (actionId !== 'export') return actionId === 'erase';
      // A failed export shows its own message, and cancels the erase.
      const isExported = await csvExport.mutateAsync().then(
        () => true,
        () => false,
      );
      if (!isExported) return false;
    }
  };
}
