import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useMemo, useState } from 'react';

import { AccountRows } from './AccountRows';
import { CountTiles } from './CountTiles';
import { describeCounts } from './describeCounts';
import { createMappingEditor } from './mappingEditor';
import { MappingRows } from './MappingRows';
import { PreviewRow } from './PreviewRow';
import { QuestionCard } from './QuestionCard';
import { type RowGroup, RowGroupSheet } from './RowGroupSheet';
import { useI18n } from '../../contexts/i18n';
import {
  type ImportChanges,
  type ImportDecisions,
  selectChanges,
} from '../../domain/csv/plan/selectChanges';
import type { ImportAnalysis, ImportOptions } from '../../hooks/useImportAnalysis';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/FieldRow';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { Section } from '../ui/Section';

interface ImportReviewProps {
  analysis: ImportAnalysis;
  /** analysis belongs to the previous options. */
  isUpdating: boolean;
  options: ImportOptions;
  decisions: ImportDecisions;
  onChangeOptions(changes: Partial<ImportOptions>): void;
  onChangeDecisions(changes: Partial<ImportDecisions>): void;
  onPickFile(): void;
  onImport(analysis: ImportAnalysis, changes: ImportChanges): void;
}

const PREVIEW_RECORD_COUNT = 3;
const PREVIEW_ERROR_COUNT = 2;

export function ImportReview({
  analysis,
  isUpdating,
  options,
  decisions,
  onChangeOptions,
  onChangeDecisions,
  onPickFile,
  onImport,
}: ImportReviewProps): ReactNode {
  const { t } = useI18n();
  const { plan, reading } = analysis;
  const [sheet, setSheet] = useState({ isOpen: false, group: 'new' as RowGroup });
  const changes = useMemo(() => selectChanges(plan, decisions), [plan, decisions]);
  const groups = useMemo(
    () => ({
      new: [...changes.transactions, ...changes.completedTransfers, ...changes.valuations],
      // The matches come first, since only they need a decision.
      duplicates: [
        ...plan.transactions.filter(({ match }) => match),
        ...[...plan.transactions, ...plan.valuations].filter(({ isStored }) => isStored),
      ],
      errors: plan.errors,
    }),
    [plan, changes],
  );
  const editor = createMappingEditor(analysis, options, onChangeOptions, t);
  const [question] = reading.questions;
  // A matched transfer has one side that is here and one that is new, so it counts in both groups.
  const matchedTransferCount = changes.completedTransfers.filter(({ match }) => match).length;
  const counts = {
    new: groups.new.length,
    duplicates:
      plan.transactions.length + plan.valuations.length - groups.new.length + matchedTransferCount,
    errors: groups.errors.length,
  };
  const previewItems = [
    ...(counts.new > 0 ? groups.new : groups.duplicates).slice(0, PREVIEW_RECORD_COUNT),
    ...groups.errors.slice(0, PREVIEW_ERROR_COUNT),
  ];
  const hasSingleAccount = plan.assignments.length === 1;
  const accountRows = (
    <AccountRows
      plan={plan}
      onChoose={(key, choice) =>
        onChangeOptions({ accountChoices: { ...options.accountChoices, [key]: choice } })
      }
    />
  );
  const items = describeCounts(
    {
      transactionCount: changes.transactions.length + changes.completedTransfers.length,
      valuationCount: changes.valuations.length,
      accountCount: 0,
    },
    t,
  );
  const hasChanges = counts.new + changes.accounts.length > 0;

  return (
    <>
      <ScreenScrollView>
        <CountTiles counts={counts} onPress={(group) => setSheet({ isOpen: true, group })} />
        {question && <QuestionCard question={question} editor={editor} />}
        {!question && !hasChanges && (
          <Banner icon={CircleCheck} tone="neutral" message={t('csv.review.nothingNew')} />
        )}
        {plan.shortenedRowCount > 0 && (
          <Banner
            icon={Scissors}
            message={t('csv.review.shortened', { count: plan.shortenedRowCount })}
          />
        )}
        <Section title={t('csv.mapping.title')}>
          {hasSingleAccount && accountRows}
          <MappingRows editor={editor} />
        </Section>
        {plan.assignments.length > 1 && (
          <Section title={t('csv.mapping.accounts')}>{accountRows}</Section>
        )}
        {changes.hasEarlierRecords && (
          <Card>
            <SwitchRow
              icon={Scale}
              color="violet"
              title={t('csv.review.keepBalances')}
              subtitle={t(
                plan.keptValuations.length > 0
                  ? 'csv.review.keepBalancesHistoryMessage'
                  : 'csv.review.keepBalancesMessage',
              )}
              isOn={decisions.shouldKeepBalances}
              onChange={(shouldKeepBalances) => onChangeDecisions({ shouldKeepBalances })}
            />
          </Card>
        )}
        {previewItems.length > 0 && (
          <Section title={t('csv.review.preview')}>
            {previewItems.map((item, index) => (
              <PreviewRow key={index} item={item} plan={plan} />
            ))}
            {counts.new > PREVIEW_RECORD_COUNT && (
              <Button
                variant="link"
                label={t('csv.review.showAll')}
                onPress={() => setSheet({ isOpen: true, group: 'new' })}
              />
            )}
          </Section>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {question || hasChanges ? (
          <Button
            label={question ? t('csv.review.answerFirst') : t('csv.review.import', { items })}
            isDisabled={question !== undefined}
            isLoading={isUpdating}
            onPress={() => onImport(analysis, changes)}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('csv.refusal.chooseAnother')}
            isLoading={isUpdating}
            onPress={onPickFile}
          />
        )}
      </ScreenFooter>
      <RowGroupSheet
        {...sheet}
        items={groups[sheet.group]}
        plan={plan}
        rejectedMatchIds={decisions.rejectedMatchIds}
        onChangeRejectedMatchIds={(rejectedMatchIds) => onChangeDecisions({ rejectedMatchIds })}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </>
  );
}
