import { type LedgerMutation, useLedgerMutation } from './useLedger';
import { useI18n } from '../contexts/i18n';
import type { WriteSession } from '../db/session';
import { showToast } from '../stores/toast';

type RecordWrite = (session: WriteSession, id: string) => Promise<void>;

/** Deletes a record by id, then shows message with an Undo action. */
export function useUndoableDelete(
  deleteRecord: RecordWrite,
  restoreRecord: RecordWrite,
  message: string,
): LedgerMutation<string, void> {
  const { t } = useI18n();
  const deletion = useLedgerMutation(deleteRecord);
  const restoration = useLedgerMutation(restoreRecord);
  return {
    isPending: deletion.isPending,
    mutate: (id, onSuccess) =>
      deletion.mutate(id, () => {
        const action = { label: t('common.undo'), onPress: () => restoration.mutate(id) };
        showToast({ message, action });
        onSuccess?.();
      }),
  };
}
