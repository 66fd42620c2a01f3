import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from '../../constants/limits';
import { useI18n } from '../../contexts/i18n';
import { FileRefusedError, type RefusalCode } from '../../domain/csv/errors';
import { MAX_FILE_ACCOUNT_COUNT } from '../../domain/csv/plan/resolveAccounts';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';

interface ImportRefusalProps {
  error: Error;
  onPickFile(): void;
  /** Set when a change of the mapping caused the refusal. */
  onRevertChange?: () => void;
}

export function ImportRefusal({
  error,
  onPickFile,
  onRevertChange,
}: ImportRefusalProps): ReactNode {
  const { t, formatNumber } = useI18n();
  const messages: Record<RefusalCode, string> = {
    fileTooLarge: t('csv.refusal.fileTooLarge', { limit: MAX_IMPORT_BYTE_COUNT / 2 ** 20 }),
    tooManyRows: t('csv.refusal.tooManyRows', { limit: formatNumber(MAX_IMPORT_ROW_COUNT) }),
    tooManyAccounts: t('csv.refusal.tooManyAccounts', { limit: MAX_FILE_ACCOUNT_COUNT }),
    noRows: t('csv.refusal.noRows'),
    notText: t('csv.refusal.notText'),
  };
  const message =
    error instanceof FileRefusedError ? messages[error.code] : t('csv.refusal.unreadable');
  return (
    <>
      <ScreenScrollView>
        <EmptyState icon={FileX} color="error" title={t('csv.refusal.title')} message={message} />
      </ScreenScrollView>
      <ScreenFooter>
        {onRevertChange && (
          <Button variant="secondary" label={t('common.undo')} onPress={onRevertChange} />
        )}
        <Button label={t('csv.refusal.chooseAnother')} onPress={onPickFile} />
      </ScreenFooter>
    </>
  );
}
