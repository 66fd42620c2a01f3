import { type ReactNode, useState } from 'react';

import { useI18n } from '../../contexts/i18n';
import type { Currency } from '../../domain/currencies';
import { type FigureError, type FigureName, validateFigure } from '../../domain/fiPlanFigures';
import type { MinorUnits } from '../../domain/money';
import { useSettings } from '../../stores/settings';
import { AmountForm } from '../pickers/AmountSheet';
import { ErrorText } from '../ui/ErrorText';

interface FigureFormProps {
  name: FigureName;
  currency: Currency;
  /** The figure as the plan holds it: the entered amount times multiplier. */
  figure: MinorUnits | null;
  multiplier?: number;
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit(figure: MinorUnits): void;
}

/** The calculator for one of the plan's figures. */
export function FigureForm({
  name,
  currency,
  figure,
  multiplier = 1,
  onSubmit,
  ...formProps
}: FigureFormProps): ReactNode {
  const { t } = useI18n();
  const areAmountsHidden = useSettings((settings) => settings.areAmountsHidden);
  const [error, setError] = useState<FigureError | null>(null);

  function submitAmount(amount: MinorUnits): void {
    const validationError = validateFigure(name, amount * multiplier, currency);
    setError(validationError);
    if (validationError === null) onSubmit(amount * multiplier);
  }

  return (
    <AmountForm
      {...formProps}
      // The calculator never masks its amount, so it starts empty while amounts are hidden.
      amount={figure === null || areAmountsHidden ? null : figure / multiplier}
      currency={currency}
      range="balance"
      onSubmit={submitAmount}
    >
      {error && <ErrorText align="center">{t(`independence.figureErrors.${error}`)}</ErrorText>}
    </AmountForm>
  );
}
