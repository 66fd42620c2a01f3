import ChartLine from 'lucide-react-native/icons/chart-line';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactNode, useState } from 'react';

import { FigureForm } from './FigureForm';
import type { PlanProps } from './types';
import { useI18n } from '../../contexts/i18n';
import {
  createOverrideChanges,
  type FigureName,
  OVERRIDE_FIELDS,
} from '../../domain/fiPlanFigures';
import type { MinorUnits } from '../../domain/money';
import { useSaveFiPlan } from '../../hooks/useFiPlan';
import { Button } from '../ui/Button';
import { FieldRow } from '../ui/FieldRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const APPEARANCE = {
  spending: { icon: Receipt, color: 'orange' },
  loanPayments: { icon: HandCoins, color: 'warning' },
  saving: { icon: PiggyBank, color: 'income' },
  balance: { icon: ChartLine, color: 'primary' },
} as const;

/** A figure from the ledger, which the user can override. */
export function FigureRow({ resolvedPlan, name }: PlanProps & { name: FigureName }): ReactNode {
  const { t, formatMoney } = useI18n();
  const savePlan = useSaveFiPlan();
  const [isOpen, setIsOpen] = useState(false);
  const { plan, figures, ledgerFigures } = resolvedPlan;
  const ledgerFigure = ledgerFigures[name];
  const isOverridden = plan[OVERRIDE_FIELDS[name]] !== null;
  const title = t(`independence.figures.${name}`);

  const closeSheet = (): void => setIsOpen(false);
  const formatFigure = (amount: MinorUnits): string =>
    formatMoney(amount, plan.currency, { isRounded: true });
  const saveOverride = (amount: MinorUnits | null): void =>
    savePlan.mutate(createOverrideChanges(plan, { [name]: amount }), closeSheet);

  return (
    <>
      <FieldRow
        {...APPEARANCE[name]}
        title={title}
        subtitle={isOverridden ? t('independence.overridden') : undefined}
        value={formatFigure(figures[name] ?? 0)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
        <Text variant="caption" color="secondaryText">
          {t(`independence.figureHints.${name}`)}
        </Text>
        <FigureForm
          name={name}
          currency={plan.currency}
          figure={figures[name]}
          submitLabel={t('common.save')}
          isSubmitting={savePlan.isPending}
          onSubmit={saveOverride}
        />
        {isOverridden && ledgerFigure !== null && (
          <Button
            variant="link"
            label={t('independence.useLedgerFigure', { amount: formatFigure(ledgerFigure) })}
            onPress={() => saveOverride(null)}
          />
        )}
      </Sheet>
    </>
  );
}
