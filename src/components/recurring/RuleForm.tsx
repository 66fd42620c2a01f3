import Info from 'lucide-react-native/icons/info';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { MAX_CATCH_UP_COUNT } from '../../constants/limits';
import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { createRecurringRule, updateRecurringRule } from '../../db/recurringRules';
import type { LocalDate } from '../../domain/dates';
import { FREQUENCIES, type RecurringRule } from '../../domain/records';
import { listDueDates } from '../../domain/recurrence';
import type { InitialTransaction, TransactionFormOutput } from '../../domain/transactionForm';
import { useLedgerMutation } from '../../hooks/useLedger';
import { useTrackFeature } from '../../hooks/useTrackFeature';
import { showToast } from '../../stores/toast';
import { TransactionForm } from '../editor/TransactionForm';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { OptionSheet } from '../ui/OptionSheet';

interface RuleFormProps {
  /** Absent for a new rule. */
  rule?: RecurringRule;
  /** Its date is a stored rule's next date, or a new rule's first. */
  initial: InitialTransaction;
}

export function RuleForm({ rule, initial }: RuleFormProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const trackFeature = useTrackFeature();
  const [initialDate] = useState(initial.date);
  const initialFrequency = rule?.frequency ?? 'monthly';
  const [frequency, setFrequency] = useState(initialFrequency);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const save = useLedgerMutation((session, { date, ...template }: TransactionFormOutput) => {
    if (!rule) return createRecurringRule(session, { ...template, frequency, startDate: date });
    // The next date of a rule for the 31st may be February 28, which must not become its anchor.
    const isScheduleKept = date === initialDate && frequency === rule.frequency;
    const startDate = isScheduleKept ? rule.startDate : date;
    return updateRecurringRule(session, rule.id, { ...template, frequency, startDate });
  });

  const countDueDates = (startDate: LocalDate): number =>
    listDueDates({ frequency, startDate, activeFromDate: startDate, endDate: null }, today).length;

  function findDateError(date: LocalDate): string | undefined {
    if (rule && date < today) return t('recurring.errors.pastDate');
    if (rule?.endDate && date > rule.endDate) return t('recurring.errors.afterEnd');
    if (countDueDates(date) > MAX_CATCH_UP_COUNT) return t('recurring.errors.tooFarBack');
  }

  function renderDateBanner(date: LocalDate): ReactNode {
    const error = findDateError(date);
    if (error) return <Banner tone="error" icon={TriangleAlert} message={error} />;
    if (rule) return <Banner tone="neutral" icon={Info} message={t('recurring.editHint')} />;
    const count = countDueDates(date);
    return (
      count > 0 && <Banner tone="neutral" icon={Info} message={t('recurring.dueNow', { count })} />
    );
  }

  return (
    <TransactionForm
      title={t(rule ? 'recurring.editTitle' : 'recurring.newTitle')}
      initial={initial}
      dateLabel={t(rule ? 'recurring.nextDate' : 'recurring.firstDate')}
      hasOtherChanges={frequency !== initialFrequency}
      isSubmitting={save.isPending}
      onSubmit={(output, closeEditor) => {
        const message = findDateError(output.date);
        // The keypad may be covering the banner.
        if (message) return showToast({ message });
        save.mutate(output, () => {
          trackFeature('recurringRule');
          closeEditor();
        });
      }}
      renderOtherFields={({ date }) => (
        <>
          <Card>
            <FieldRow
              icon={Repeat}
              color="violet"
              title={t('editor.repeat')}
              value={t(`common.frequencies.${frequency}`)}
              onPress={() => setIsSheetOpen(true)}
            />
          </Card>
          {renderDateBanner(date)}
          <OptionSheet
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
            title={t('editor.repeat')}
            options={FREQUENCIES.map((value) => ({
              value,
              label: t(`common.frequencies.${value}`),
            }))}
            value={frequency}
            onSelect={setFrequency}
          />
        </>
      )}
    />
  );
}
