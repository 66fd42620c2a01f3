import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { describeCounts } from './describeCounts';
import { useI18n } from '../../contexts/i18n';
import type { ImportSummary } from '../../db/csvImport';
import { useImportUndo } from '../../hooks/useImportCommit';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { navigateBack } from '../ui/ScreenHeader';

interface ImportDoneProps {
  summary: ImportSummary;
  onPickFile(): void;
  onUndone(): void;
}

export function ImportDone({ summary, onPickFile, onUndone }: ImportDoneProps): ReactNode {
  const { t } = useI18n();
  const { requestUndo, isPending } = useImportUndo(summary, onUndone);
  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon={Check}
          color="income"
          title={t('csv.done.title')}
          message={describeCounts(summary, t)}
        >
          <Button
            variant="link"
            icon={Undo2}
            label={t('csv.undo.action')}
            isLoading={isPending}
            onPress={requestUndo}
          />
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter>
        <Button variant="secondary" label={t('csv.done.another')} onPress={onPickFile} />
        <Button label={t('common.done')} onPress={navigateBack} />
      </ScreenFooter>
    </>
  );
}
