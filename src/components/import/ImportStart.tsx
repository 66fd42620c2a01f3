import ChartLine from 'lucide-react-native/icons/chart-line';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { describeCounts } from './describeCounts';
import { useI18n } from '../../contexts/i18n';
import { type ImportSummary, lastImportEntry } from '../../db/csvImport';
import { toLocalDate } from '../../domain/dates';
import { useImportUndo } from '../../hooks/useImportUndo';
import { useLedgerQuery } from '../../hooks/useLedger';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FieldRow } from '../ui/FieldRow';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { Section } from '../ui/Section';

function LastImport({ summary }: { summary: ImportSummary }): ReactNode {
  const { t, formatDate } = useI18n();
  const { requestUndo, isPending } = useImportUndo(summary);
  return (
    <Section
      title={t('csv.start.lastImport')}
      detail={formatDate(toLocalDate(new Date(summary.importedAt)), 'medium')}
    >
      <FieldRow
        icon={FileSpreadsheet}
        color="income"
        title={summary.fileName}
        subtitle={describeCounts(summary, t)}
      />
      <FieldRow
        icon={Undo2}
        color="error"
        title={t('csv.undo.action')}
        titleColor="error"
        hasChevron={false}
        trailing={isPending && <ActivityIndicator aria-label={t('common.loading')} />}
        onPress={requestUndo}
      />
    </Section>
  );
}

export function ImportStart({ onPickFile }: { onPickFile(): void }): ReactNode {
  const { t } = useI18n();
  const lastImport = useLedgerQuery(['lastImport'], lastImportEntry.get).data;
  return (
    <>
      <ScreenScrollView>
        <EmptyState icon={FileUp} title={t('csv.start.title')} message={t('csv.start.message')} />
        {lastImport && <LastImport summary={lastImport} />}
        <Section title={t('csv.start.sources')}>
          <FieldRow
            icon={Landmark}
            title={t('csv.start.bankTitle')}
            subtitle={t('csv.start.bankMessage')}
          />
          <FieldRow
            icon={Smartphone}
            color="blue"
            title={t('csv.start.appsTitle')}
            subtitle={t('csv.start.appsMessage')}
          />
          <FieldRow
            icon={ChartLine}
            color="violet"
            title={t('csv.start.sheetTitle')}
            subtitle={t('csv.start.sheetMessage')}
          />
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('csv.start.chooseFile')} onPress={onPickFile} />
      </ScreenFooter>
    </>
  );
}
