import Undo2 from 'lucide-react-native/icons/undo-2';

import { useLedgerMutation } from './useLedger';
import { useI18n } from '../contexts/i18n';
import { type ImportSummary, undoImport } from '../db/csvImport';
import { showDialog } from '../stores/dialog';
import { showToast } from '../stores/toast';

/** Undoes the last import after a confirmation. */
export function useImportUndo(
  { fileName }: ImportSummary,
  onSuccess?: () => void,
): { requestUndo(): Promise<void>; isPending: boolean } {
  const { t } = useI18n();
  const { mutate, isPending } = useLedgerMutation(undoImport);
  async function requestUndo(): Promise<void> {
    const actionId = await showDialog({
      icon: Undo2,
      color: 'error',
      title: t('csv.undo.title'),
      message: t('csv.undo.message', { fileName }),
      actions: [{ id: 'undo', label: t('csv.undo.confirm'), variant: 'destructive' }],
      cancelLabel: t('csv.undo.keep'),
    });
    if (actionId !== 'undo') return;
    mutate(undefined, () => {
      showToast({ message: t('csv.undo.done') });
      onSuccess?.();
    });
  }
  return { requestUndo, isPending };
}
