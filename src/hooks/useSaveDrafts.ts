import { type LedgerMutation, useLedgerMutation } from './useLedger';
import { useTrackFeature } from './useTrackFeature';
import { useI18n } from '../contexts/i18n';
import { useToday } from '../contexts/today';
import { deleteSavedDrafts, type DraftBatch, saveDrafts } from '../db/drafts';
import { getMonth } from '../domain/dates';
import { playSuccessHaptic } from '../services/haptics';
import { showMonth } from '../stores/log';
import { showToast } from '../stores/toast';

/** Saves drafts, moves the Log to their month, and confirms with a toast that offers Undo. */
export function useSaveDrafts(): LedgerMutation<DraftBatch, void> {
  const { t } = useI18n();
  const today = useToday();
  const trackFeature = useTrackFeature();
  const saving = useLedgerMutation(saveDrafts);
  const deletion = useLedgerMutation(deleteSavedDrafts);
  return {
    isPending: saving.isPending,
    mutate: (batch, onSuccess) =>
      saving.mutate(batch, (saved) => {
        // A rule that starts in the future has no row to show yet.
        const listedDraft = batch.drafts.find(({ frequency, date }) => !frequency || date <= today);
        if (listedDraft) showMonth(getMonth(listedDraft.date));
        playSuccessHaptic();
        trackFeature(batch.source);
        showToast({
          message: t('assistant.saved', { count: batch.drafts.length }),
          action: { label: t('common.undo'), onPress: () => deletion.mutate(saved) },
        });
        onSuccess?.();
      }),
  };
}
