import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { TransactionFields } from './TransactionFields';
import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useReferenceData } from '../../contexts/referenceData';
import { useTheme } from '../../contexts/theme';
import { pressKey } from '../../domain/calculator';
import { getMonth } from '../../domain/dates';
import { findRateTable } from '../../domain/rates';
import { TRANSACTION_TYPES, type TransactionType } from '../../domain/records';
import {
  createFormValues,
  type InitialTransaction,
  resolveTransactionForm,
  type TransactionFormOutput,
  type TransactionFormValues,
} from '../../domain/transactionForm';
import { useBackButton } from '../../hooks/useBackButton';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { playSuccessHaptic } from '../../services/haptics';
import { AmountDisplay } from '../pickers/AmountDisplay';
import { Keypad } from '../pickers/Keypad';
import { Button } from '../ui/Button';
import { navigateBack } from '../ui/navigateBack';
import { Screen, ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { EditorHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Touchable } from '../ui/Touchable';

interface TransactionFormProps {
  title: string;
  /** Read once, when the form opens. */
  initial: InitialTransaction;
  /** Defaults to "Date". */
  dateLabel?: string;
  /** Whether the owner's own fields have unsaved changes. */
  hasOtherChanges?: boolean;
  isSubmitting: boolean;
  /** Receives only valid values. Call closeEditor once they are saved. */
  onSubmit(output: TransactionFormOutput, closeEditor: () => void): void;
  renderHeaderButton?(closeEditor: () => void): ReactNode;
  /** The owner's own fields, under the common ones. */
  renderOtherFields?(values: TransactionFormValues): ReactNode;
}

/** The whole screen that edits a transaction or a recurring rule. */
export function TransactionForm(props: TransactionFormProps): ReactNode {
  const { t } = useI18n();
  const { colors, shadows } = useTheme();
  const { accountById, rateTables } = useReferenceData();
  const [initial] = useState(props.initial);
  const [values, setValues] = useState(() => createFormValues(initial));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isKeypadOpen, setIsKeypadOpen] = useState(initial.amount === null);

  const rateTable = findRateTable(rateTables, getMonth(values.date));
  const form = resolveTransactionForm(values, initial, accountById, rateTable);
  const allowLeaving = useDiscardConfirmation(form.hasChanges || !!props.hasOtherChanges);
  useBackButton(isKeypadOpen, () => setIsKeypadOpen(false));

  function changeValues(changes: Partial<TransactionFormValues>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  function changeType(type: TransactionType): void {
    if (type === values.type) return;
    changeValues({ type, categoryId: type === initial.type ? initial.categoryId : null });
  }

  function closeEditor(): void {
    allowLeaving();
    navigateBack();
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (form.output) {
      props.onSubmit(form.output, () => {
        playSuccessHaptic();
        closeEditor();
      });
    } else {
      // The keypad may be covering the field that is wrong.
      setIsKeypadOpen(form.errors.amount !== undefined);
    }
  }

  return (
    <Screen>
      <EditorHeader title={props.title}>{props.renderHeaderButton?.(closeEditor)}</EditorHeader>
      <ScreenScrollView>
        <SegmentedControl
          label={t('common.fields.type')}
          options={TRANSACTION_TYPES.map((type) => ({
            value: type,
            label: t(`common.transactionTypes.${type}`),
          }))}
          value={values.type}
          onChange={changeType}
        />
        <Touchable
          accessibilityHint={t('common.fields.amount')}
          onPress={() => {
            Keyboard.dismiss();
            setIsKeypadOpen(true);
          }}
          style={styles.amount}
        >
          <AmountDisplay
            state={values.calculator}
            currency={form.currency}
            range="amount"
            isSubmitted={isSubmitted}
          />
        </Touchable>
        <TransactionFields
          values={values}
          form={form}
          isSubmitted={isSubmitted}
          dateLabel={props.dateLabel ?? t('common.fields.date')}
          onChange={changeValues}
          onNoteFocus={() => setIsKeypadOpen(false)}
        />
        {props.renderOtherFields?.(values)}
      </ScreenScrollView>
      <ScreenFooter
        style={
          isKeypadOpen && [
            styles.keypadPanel,
            { backgroundColor: colors.surface, boxShadow: shadows.raised },
          ]
        }
      >
        {isKeypadOpen && (
          <Keypad
            onPress={(key) =>
              setValues((current) => ({
                ...current,
                calculator: pressKey(current.calculator, key, form.currency),
              }))
            }
          />
        )}
        <Button
          label={t('common.save')}
          isDisabled={form.errors.amount === 'divisionByZero' || form.errors.amount === 'tooLarge'}
          isLoading={props.isSubmitting}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { borderRadius: RADIUS.control },
  keypadPanel: {
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.summary,
    borderTopRightRadius: RADIUS.summary,
  },
});
