import { type ReactNode, useState } from 'react';

import { ImportProgress } from './ImportProgress';
import { ImportRefusal } from './ImportRefusal';
import { ImportReview } from './ImportReview';
import { useI18n } from '../../contexts/i18n';
import type { ImportSummary } from '../../db/csvImport';
import type { ImportDecisions } from '../../domain/csv/plan/selectChanges';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import {
  DEFAULT_IMPORT_OPTIONS,
  type ImportOptions,
  useImportAnalysis,
} from '../../hooks/useImportAnalysis';
import { useImportCommit } from '../../hooks/useImportCommit';
import type { PickedFile } from '../../services/files';

interface ImportFileProps {
  file: PickedFile;
  onPickFile(): void;
  onCancel(): void;
  onImported(summary: ImportSummary): void;
}

const DEFAULT_DECISIONS: ImportDecisions = {
  rejectedMatchIds: new Set(),
  shouldKeepBalances: true,
};

/** Takes one file from reading through review to its import. */
export function ImportFile({ file, onPickFile, onCancel, onImported }: ImportFileProps): ReactNode {
  const { t } = useI18n();
  const [optionsHistory, setOptionsHistory] = useState<ImportOptions[]>([]);
  const [decisions, setDecisions] = useState(DEFAULT_DECISIONS);
  const options = optionsHistory.at(-1) ?? DEFAULT_IMPORT_OPTIONS;
  const { query, progress } = useImportAnalysis(file, options);
  const commit = useImportCommit(file.name, onImported);
  const hasChangedOptions = optionsHistory.length > 0;
  useDiscardConfirmation(
    hasChangedOptions || decisions !== DEFAULT_DECISIONS || commit.progress !== null,
  );

  if (query.error) {
    const revertChange = (): void => setOptionsHistory(optionsHistory.slice(0, -1));
    return (
      <ImportRefusal
        error={query.error}
        onPickFile={onPickFile}
        onRevertChange={hasChangedOptions ? revertChange : undefined}
      />
    );
  }
  if (!query.data) {
    return (
      <ImportProgress title={t('csv.progress.reading')} fraction={progress} onCancel={onCancel} />
    );
  }
  if (commit.progress !== null) {
    return (
      <ImportProgress
        title={t('csv.progress.writing')}
        fraction={commit.progress}
        onCancel={commit.cancelImport}
      />
    );
  }
  return (
    <ImportReview
      analysis={query.data}
      isUpdating={query.isPlaceholderData}
      options={options}
      decisions={decisions}
      onChangeOptions={(changes) =>
        setOptionsHistory([...optionsHistory, { ...options, ...changes }])
      }
      onChangeDecisions={(changes) => setDecisions({ ...decisions, ...changes })}
      onPickFile={onPickFile}
      onImport={commit.startImport}
    />
  );
}
