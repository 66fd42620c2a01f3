import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useRef, useState } from 'react';

import type { ImportAnalysis } from './useImportAnalysis';
import { useLedgerMutation } from './useLedger';
import { useTrackFeature } from './useTrackFeature';
import { useDatabase } from '../contexts/database';
import { useI18n } from '../contexts/i18n';
import { commitImport, type ImportSummary, undoImport } from '../db/csvImport';
import { savePreviousAccountIds } from '../db/csvImportTargets';
import { TaskCanceledError } from '../domain/chunks';
import type { ImportChanges } from '../domain/csv/plan/selectChanges';
import { playSuccessHaptic } from '../services/haptics';
import { showDialog } from '../stores/dialog';
import { showToast } from '../stores/toast';

interface ImportCommit {
  /** null unless an import is being written. */
  progress: number | null;
  start(analysis: ImportAnalysis, changes: ImportChanges): Promise<void>;
  cancel(): void;
}

/** Writes an import in one transaction, which canceling or leaving the screen rolls back. */
export function useImportCommit(
  fileName: string,
  onSuccess: (summary: ImportSummary) => void,
): ImportCommit {
  const { t } = useI18n();
  const database = useDatabase();
  const trackFeature = useTrackFeature();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const cancel = (): void => controllerRef.current?.abort();
  useEffect(() => cancel, []);

  async function start({ table, plan }: ImportAnalysis, changes: ImportChanges): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const control = { signal: controllerRef.current.signal, onProgress: setProgress };
    setProgress(0);
    try {
      const summary = await database.write(async (session) => {
        await savePreviousAccountIds(session, table.header, plan.assignments);
        return commitImport(
          session,
          changes,
          { name: fileName, isNewestFirst: plan.isNewestFirst },
          control,
        );
      });
      trackFeature('csvImport');
      playSuccessHaptic();
      onSuccess(summary);
    } catch (error) {
      if (!(error instanceof TaskCanceledError))
        showToast({ message: t('common.errors.saveFailed') });
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  }
  return { progress, start, cancel };
}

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
