import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import { useI18n } from '../../contexts/i18n';
import type { BackupTask } from '../../hooks/useBackup';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';

interface BackupProgressProps {
  task: BackupTask;
  fraction: number;
  onCancel(): void;
}

export function BackupProgress({ task, fraction, onCancel }: BackupProgressProps): ReactNode {
  const { t, formatPercent } = useI18n();
  const title = t(`backup.progress.${task}`);
  return (
    <EmptyState icon={ArchiveRestore} title={title} message={formatPercent(fraction)}>
      <ProgressBar label={title} fraction={fraction} />
      <Button variant="quiet" label={t('common.cancel')} onPress={onCancel} />
    </EmptyState>
  );
}
