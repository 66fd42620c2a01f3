import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';

import { OneOffRow } from './OneOffRow';
import { TransactionForm } from './TransactionForm';
import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import { createRecurringRule } from '../../db/recurringRules';
import { createTransaction } from '../../db/transactions';
import { getMonth } from '../../domain/dates';
import {
  type Account,
  FREQUENCIES,
  type Frequency,
  type TransactionType,
} from '../../domain/records';
import { createBlankTransaction, type TransactionFormOutput } from '../../domain/transactionForm';
import { useLedgerMutation } from '../../hooks/useLedger';
import { useTrackFeature } from '../../hooks/useTrackFeature';
import { showMonth } from '../../stores/log';
import { Card } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { OptionSheet } from '../ui/OptionSheet';

export function NewTransactionEditor({
  account,
  type,
}: {
  account: Account;
  type: TransactionType;
}): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const trackFeature = useTrackFeature();
  const [frequency, setFrequency] = useState<Frequency | null>(null);
  const [isOneOff, setIsOneOff] = useState(false);
  const [isRepeatSheetOpen, setIsRepeatSheetOpen] = useState(false);
  const creation = useLedgerMutation(
    async (session, { date, ...template }: TransactionFormOutput) => {
      if (frequency)
        await createRecurringRule(session, { ...template, frequency, startDate: date });
      else await createTransaction(session, { ...template, date, isOneOff });
    },
  );
  const getFrequencyLabel = (value: Frequency | null): string =>
    value ? t(`common.frequencies.${value}`) : t('editor.never');

  return (
    <TransactionForm
      title={t('editor.newTitle')}
      initial={createBlankTransaction(type, account, today)}
      hasOtherChanges={frequency !== null || isOneOff}
      isSubmitting={creation.isPending}
      onSubmit={(output, closeEditor) =>
        creation.mutate(output, () => {
          // A rule has no transaction in a future month until that date comes.
          if (!frequency || output.date <= today) showMonth(getMonth(output.date));
          trackFeature(output.type === 'transfer' ? 'transfer' : 'manualEntry');
          if (frequency) trackFeature('recurringRule');
          closeEditor();
        })
      }
      renderOtherFields={() => (
        <Card>
          <FieldRow
            icon={Repeat}
            color="violet"
            title={t('editor.repeat')}
            value={getFrequencyLabel(frequency)}
            onPress={() => setIsRepeatSheetOpen(true)}
          />
          {!frequency && <OneOffRow isOn={isOneOff} onChange={setIsOneOff} />}
          <OptionSheet
            isOpen={isRepeatSheetOpen}
            onClose={() => setIsRepeatSheetOpen(false)}
            title={t('editor.repeat')}
            options={[null, ...FREQUENCIES].map((value) => ({
              value,
              label: getFrequencyLabel(value),
            }))}
            value={frequency}
            onSelect={setFrequency}
          />
        </Card>
      )}
    />
  );
}
