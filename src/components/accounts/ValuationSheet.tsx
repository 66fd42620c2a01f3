import Calendar from 'lucide-react-native/icons/calendar';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useI18n } from '../../contexts/i18n';
import { useToday } from '../../contexts/today';
import {
  createValuation,
  deleteValuation,
  restoreValuation,
  updateValuation,
} from '../../db/valuations';
import type { MinorUnits } from '../../domain/money';
import { applyKindSign } from '../../domain/netWorth';
import { type Account, isLiabilityKind, type Valuation } from '../../domain/records';
import { useFormatDay } from '../../hooks/useFormatDay';
import { useLedgerMutation } from '../../hooks/useLedger';
import { useTrackFeature } from '../../hooks/useTrackFeature';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { playSuccessHaptic } from '../../services/haptics';
import { AmountForm } from '../pickers/AmountSheet';
import { DateSheet } from '../pickers/DateSheet';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface ValuationFormProps extends Pick<SheetProps, 'onClose'> {
  account: Account;
  /** The signed value that the keypad starts from. */
  value: MinorUnits;
  /** The valuation to edit; omit to record a new one. */
  valuation?: Valuation;
}

function ValuationForm({ account, value, valuation, onClose }: ValuationFormProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const trackFeature = useTrackFeature();
  const formatDay = useFormatDay();
  const [date, setDate] = useState(valuation?.date ?? today);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const deletion = useUndoableDelete(
    deleteValuation,
    restoreValuation,
    t('accounts.valuations.deleted'),
  );
  const saving = useLedgerMutation((session, amount: MinorUnits) => {
    const fields = { value: applyKindSign(amount, account.kind), date };
    return valuation
      ? updateValuation(session, valuation.id, fields)
      : createValuation(session, { ...fields, accountId: account.id });
  });

  return (
    <>
      <Text variant="caption" color="secondaryText">
        {account.name}
        {isLiabilityKind(account.kind) && ` · ${t('accounts.detail.amountOwed')}`}
        {account.kind !== 'investment' && `\n${t('accounts.valuations.correctionHint')}`}
      </Text>
      <AmountForm
        amount={applyKindSign(value, account.kind)}
        currency={account.currency}
        range="balance"
        submitLabel={t('common.save')}
        isSubmitting={saving.isPending}
        onSubmit={(amount) =>
          saving.mutate(amount, () => {
            trackFeature('valuation');
            playSuccessHaptic();
            onClose();
          })
        }
      >
        <View style={styles.controls}>
          <Chip
            icon={Calendar}
            label={formatDay(date)}
            accessibilityLabel={`${t('common.fields.date')}, ${formatDay(date)}`}
            onPress={() => setIsDateSheetOpen(true)}
          />
          {valuation && (
            <IconButton
              variant="plain"
              color="error"
              icon={Trash}
              label={t('accounts.valuations.delete')}
              onPress={() => deletion.mutate(valuation.id, onClose)}
            />
          )}
        </View>
      </AmountForm>
      <DateSheet
        isOpen={isDateSheetOpen}
        onClose={() => setIsDateSheetOpen(false)}
        date={date}
        maxDate={today}
        onSelect={setDate}
      />
    </>
  );
}

/** "Update value" for an investment, "Correct balance" for other kinds, or the edit of either. */
export function ValuationSheet({
  isOpen,
  ...props
}: ValuationFormProps & Pick<SheetProps, 'isOpen'>): ReactNode {
  const { t } = useI18n();
  const newTitleKey = props.account.kind === 'investment' ? 'updateValue' : 'correctBalance';
  const title = props.valuation
    ? t('accounts.valuations.editTitle')
    : t(`accounts.detail.${newTitleKey}`);
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={title}>
      <ValuationForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', justifyContent: 'center' } });
