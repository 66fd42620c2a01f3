import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDatabase } from '../contexts/database';
import { useI18n } from '../contexts/i18n';
import { useServices } from '../contexts/services';
import { useToday } from '../contexts/today';
import { exportCsv } from '../db/csvExport';
import { getCategoryName } from '../i18n/categoryName';
import { showToast } from '../stores/toast';

/** Writes every transaction to a CSV file and opens the share sheet. A failure shows a message. */
export function useCsvExport(): UseMutationResult<void, Error, void> {
  const { t } = useI18n();
  const { files } = useServices();
  const database = useDatabase();
  const today = useToday();
  return useMutation({
    mutationFn: () =>
      files.shareFile({
        name: `emberlog-${today}.csv`,
        mimeType: 'text/csv',
        writeContent: (appendText) =>
          database.read((session) =>
            exportCsv(session, (category) => getCategoryName(category, t), appendText),
          ),
      }),
    onError: () => showToast({ message: t('csv.exportFailed') }),
  });
}
