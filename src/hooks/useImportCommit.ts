import { useState } from 'react';

import { useCancelableTask } from './useCancelableTask';
import type { ImportAnalysis } from './useImportAnalysis';
import { useTrackFeature } from './useTrackFeature';
import { useDatabase } from '../contexts/database';
import { useI18n } from '../contexts/i18n';
import { commitImport, type ImportSummary } from '../db/csvImport';
import { savePreviousAccountIds } from '../db/csvImportTargets';
import { TaskCanceledError } from '../domain/chunks';
import type { ImportChanges } from '../domain/csv/plan/selectChanges';
import { playSuccessHaptic } from '../services/haptics';
import { showToast } from '../stores/toast';

interface ImportCommit {
  /** null unless an import is being written. */
  progress: number | null;
  startImport(analysis: ImportAnalysis, changes: ImportChanges): Promise<void>;
  cancelImport(): void;
}

/** Writes an import in one transaction, which canceling or leaving the screen rolls back. */
export function useImportCommit(
  fileName: string,
  onSuccess: (summary: ImportSummary) => void,
): ImportCommit {
  const { t } = useI18n();
  const database = useDatabase();
  const trackFeature = useTrackFeature();
  const { runTask, cancelTask } = useCancelableTask();
  const [progress, setProgress] = useState<number | null>(null);

  async function writeImport(
    { table, plan }: ImportAnalysis,
    changes: ImportChanges,
    signal: AbortSignal,
  ): Promise<void> {
    const control = { signal, onProgress: setProgress };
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
      setProgress(null);
    }
  }

  return {
    progress,
    startImport: (analysis, changes) => runTask((signal) => writeImport(analysis, changes, signal)),
    cancelImport: cancelTask,
  };
}
