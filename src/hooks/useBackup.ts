import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useCancelableTask } from './useCancelableTask';
import { RATE_TABLES_QUERY_KEY } from './useLedger';
import { useTrackFeature } from './useTrackFeature';
import { MAX_BACKUP_BYTE_COUNT } from '../constants/limits';
import { useDatabase } from '../contexts/database';
import { useI18n } from '../contexts/i18n';
import { useServices } from '../contexts/services';
import { useToday } from '../contexts/today';
import { exportBackup } from '../db/backupExport';
import { recordBackupDate } from '../db/backupReminder';
import { restoreBackup } from '../db/backupRestore';
import { BackupError, type BackupErrorCode } from '../domain/backup/format';
import { inspectBackup, type ValidatedBackup } from '../domain/backup/inspect';
import { TaskCanceledError, type TaskControl } from '../domain/chunks';
import { playSuccessHaptic } from '../services/haptics';
import { showToast } from '../stores/toast';

export type BackupTask = 'exporting' | 'inspecting' | 'restoring';

export type BackupState =
  | { step: 'idle'; error?: BackupErrorCode | 'failed' }
  | { step: 'running'; task: BackupTask; fraction: number }
  | { step: 'review'; backup: ValidatedBackup };

interface BackupFlow {
  state: BackupState;
  createBackup(): Promise<void>;
  pickBackup(): Promise<void>;
  applyBackup(backup: ValidatedBackup): Promise<void>;
  /** Stops the running task, which then changes nothing, or leaves the review. */
  cancelStep(): void;
}

const IDLE_STATE: BackupState = { step: 'idle' };

export function useBackup(): BackupFlow {
  const { t } = useI18n();
  const { files } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const today = useToday();
  const trackFeature = useTrackFeature();
  const [state, setState] = useState<BackupState>(IDLE_STATE);
  const { runTask, cancelTask } = useCancelableTask();

  /** Progress shows from operation's first report. operation returns the next state. */
  function runStep(
    task: BackupTask,
    operation: (control: TaskControl) => Promise<BackupState>,
  ): Promise<void> {
    const onProgress = (fraction: number): void => setState({ step: 'running', task, fraction });
    return runTask(async (signal) => {
      try {
        setState(await operation({ signal, onProgress }));
      } catch (error) {
        if (error instanceof TaskCanceledError) setState(IDLE_STATE);
        else
          setState({ step: 'idle', error: error instanceof BackupError ? error.code : 'failed' });
      }
    });
  }

  return {
    state,

    createBackup: () =>
      runStep('exporting', async (control) => {
        await files.shareFile({
          name: `emberlog-backup-${today}.jsonl`,
          mimeType: 'application/octet-stream',
          writeContent: (appendText) =>
            database.read((session) =>
              exportBackup(session, appendText, new Date().toISOString(), control),
            ),
        });
        await database.write((session) => recordBackupDate(session, today));
        trackFeature('backup');
        return IDLE_STATE;
      }),

    pickBackup: () =>
      runStep('inspecting', async (control) => {
        const file = await files.pickFile();
        if (!file) return IDLE_STATE;
        if (file.byteCount > MAX_BACKUP_BYTE_COUNT) throw new BackupError('tooLarge');
        control.onProgress?.(0);
        return { step: 'review', backup: await inspectBackup(await file.readBytes(), control) };
      }),

    applyBackup: (backup) =>
      runStep('restoring', async (control) => {
        await database.write((session) => restoreBackup(session, backup, control));
        await queryClient.invalidateQueries({ queryKey: RATE_TABLES_QUERY_KEY });
        trackFeature('restore');
        playSuccessHaptic();
        showToast({ message: t('backup.restore.done') });
        return IDLE_STATE;
      }),

    cancelStep() {
      const wasRunning = cancelTask();
      if (!wasRunning) setState(IDLE_STATE);
    },
  };
}
