import { type ReactNode, useState } from 'react';

import { AmountDisplay } from './AmountDisplay';
import { Keypad } from './Keypad';
import { useI18n } from '../../contexts/i18n';
import {
  type AmountRange,
  createCalculatorState,
  evaluateAmount,
  pressKey,
} from '../../domain/calculator';
import type { Currency } from '../../domain/currencies';
import type { MinorUnits } from '../../domain/money';
import { Button } from '../ui/Button';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface AmountFormProps {
  amount: MinorUnits | null;
  currency: Currency;
  range: AmountRange;
  /** Receives only a valid amount. */
  onSubmit(amount: MinorUnits): void;
  submitLabel?: string;
  isSubmitting?: boolean;
  /** Further fields, between the amount and the keypad. */
  children?: ReactNode;
}

/** The amount, the calculator keyboard and a submit button. */
export function AmountForm({
  amount,
  currency,
  range,
  onSubmit,
  submitLabel,
  isSubmitting,
  children,
}: AmountFormProps): ReactNode {
  const { t } = useI18n();
  const [state, setState] = useState(() => createCalculatorState(amount, currency));
  const [isSubmitted, setIsSubmitted] = useState(false);

  function submitAmount(): void {
    const result = evaluateAmount(state, currency, range);
    setIsSubmitted(true);
    if (result.error === null) onSubmit(result.amount);
  }

  return (
    <>
      <AmountDisplay state={state} currency={currency} range={range} isSubmitted={isSubmitted} />
      {children}
      <Keypad onPress={(key) => setState((current) => pressKey(current, key, currency))} />
      <Button
        label={submitLabel ?? t('common.done')}
        isLoading={isSubmitting}
        onPress={submitAmount}
      />
    </>
  );
}

type AmountSheetProps = AmountFormProps & Pick<SheetProps, 'isOpen' | 'onClose' | 'title'>;

/** Edits one amount, then closes. */
export function AmountSheet({
  isOpen,
  onClose,
  title,
  onSubmit,
  ...formProps
}: AmountSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <AmountForm
        {...formProps}
        onSubmit={(amount) => {
          onClose();
          onSubmit(amount);
        }}
      />
    </Sheet>
  );
}
