import { type ReactNode, useState } from 'react';

import { ImportDone } from '../src/components/import/ImportDone';
import { ImportFile } from '../src/components/import/ImportFile';
import { ImportStart } from '../src/components/import/ImportStart';
import { Screen } from '../src/components/ui/Screen';
import { ScreenHeader } from '../src/components/ui/ScreenHeader';
import { useI18n } from '../src/contexts/i18n';
import { useServices } from '../src/contexts/services';
import type { ImportSummary } from '../src/db/csvImport';
import type { PickedFile } from '../src/services/files';
import { showToast } from '../src/stores/toast';

type Step =
  | { name: 'start' }
  | { name: 'file'; file: PickedFile; key: number }
  | { name: 'done'; summary: ImportSummary };

export default function ImportScreen(): ReactNode {
  const { t } = useI18n();
  const { files } = useServices();
  const [step, setStep] = useState<Step>({ name: 'start' });
  const returnToStart = (): void => setStep({ name: 'start' });

  async function pickFile(): Promise<void> {
    try {
      const file = await files.pickFile();
      if (file) setStep({ name: 'file', file, key: step.name === 'file' ? step.key + 1 : 0 });
    } catch {
      showToast({ message: t('csv.refusal.unreadable') });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        overline={step.name === 'file' ? step.file.name : t('csv.overline')}
        title={t('csv.title')}
      />
      {step.name === 'start' && <ImportStart onPickFile={pickFile} />}
      {step.name === 'file' && (
        <ImportFile
          key={step.key}
          file={step.file}
          onPickFile={pickFile}
          onCancel={returnToStart}
          onImported={(summary) => setStep({ name: 'done', summary })}
        />
      )}
      {step.name === 'done' && (
        <ImportDone summary={step.summary} onPickFile={pickFile} onUndone={returnToStart} />
      )}
    </Screen>
  );
}
