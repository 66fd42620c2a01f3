import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { BackupDateCard } from './BackupDateCard';
import { MAX_BACKUP_MEGABYTE_COUNT } from '../../constants/limits';
import { useI18n } from '../../contexts/i18n';
import { getLastBackupDate } from '../../db/backupReminder';
import type { BackupErrorCode } from '../../domain/backup/format';
import { useLedgerQuery } from '../../hooks/useLedger';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Explanation } from '../ui/Explanation';
import { QueryState } from '../ui/QueryState';
import { ScreenScrollView } from '../ui/Screen';

interface BackupActionsProps {
  error?: BackupErrorCode | 'failed';
  onCreate(): void;
  onPick(): void;
}

export function BackupActions({ error, onCreate, onPick }: BackupActionsProps): ReactNode {
  const { t, formatDate } = useI18n();
  const dateQuery = useLedgerQuery(['lastBackupDate'], getLastBackupDate);
  if (dateQuery.data === undefined) return <QueryState query={dateQuery} />;
  const errorMessage =
    error === 'tooLarge'
      ? t('backup.errors.tooLarge', { size: MAX_BACKUP_MEGABYTE_COUNT })
      : error && t(`backup.errors.${error}`);
  return (
    <ScreenScrollView>
      <BackupDateCard
        label={t('backup.lastBackup')}
        value={dateQuery.data ? formatDate(dateQuery.data, 'long') : t('backup.never')}
      />
      {!!errorMessage && <Banner tone="error" icon={TriangleAlert} message={errorMessage} />}
      <Card isPadded>
        <Explanation
          icon={ArchiveRestore}
          color="income"
          title={t('backup.create.title')}
          text={t('backup.create.text')}
        />
        <Button icon={Share} label={t('backup.create.action')} onPress={onCreate} />
      </Card>
      <Card isPadded>
        <Explanation
          icon={RotateCcw}
          color="blue"
          title={t('backup.restore.title')}
          text={t('backup.restore.text')}
        />
        <Button
          variant="secondary"
          icon={FolderOpen}
          label={t('backup.restore.choose')}
          onPress={onPick}
        />
      </Card>
    </ScreenScrollView>
  );
}
