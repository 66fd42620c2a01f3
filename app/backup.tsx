import type { ReactNode } from 'react';

import { BackupActions } from '../src/components/backup/BackupActions';
import { BackupProgress } from '../src/components/backup/BackupProgress';
import { BackupReview } from '../src/components/backup/BackupReview';
import { Screen } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { useI18n } from '../src/contexts/i18n';
import { useBackup } from '../src/hooks/useBackup';

export default function BackupScreen(): ReactNode {
  const { t } = useI18n();
  const { state, createBackup, pickBackup, applyBackup, cancelStep } = useBackup();
  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={t('settings.sections.data')}
        title={t('backup.title')}
      />
      {state.step === 'idle' && (
        <BackupActions error={state.error} onCreate={createBackup} onPick={pickBackup} />
      )}
      {state.step === 'running' && (
        <BackupProgress task={state.task} fraction={state.fraction} onCancel={cancelStep} />
      )}
      {state.step === 'review' && (
        <BackupReview backup={state.backup} onRestore={applyBackup} onCancel={cancelStep} />
      )}
    </Screen>
  );
}
