import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureForm } from './FigureForm';
import type { PlanProps } from './types';
import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { MONTHS_PER_YEAR } from '../../domain/fiPlanCashFlow';
import { createOverrideChanges, type Figures } from '../../domain/fiPlanFigures';
import type { MinorUnits } from '../../domain/money';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSaveFiPlan } from '../../hooks/useFiPlan';
import { playSuccessHaptic } from '../../services/haptics';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** People know their spending and saving by the month; the plan holds them by the year. */
const QUESTIONS = [
  { name: 'spending', multiplier: MONTHS_PER_YEAR },
  { name: 'saving', multiplier: MONTHS_PER_YEAR },
  { name: 'balance', multiplier: 1 },
] as const;

/** Asks for each figure that the ledger cannot give, and saves the answers as overrides. */
export function SetupQuestions({ resolvedPlan: { plan, figures } }: PlanProps): ReactNode {
  const { t } = useI18n();
  const savePlan = useSaveFiPlan();
  const [questions] = useState(() => QUESTIONS.filter(({ name }) => figures[name] === null));
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Partial<Figures>>({});
  useDiscardConfirmation(Object.keys(answers).length > 0);
  const question = questions[index];
  if (!question) return null;

  const { name } = question;
  const isLast = index === questions.length - 1;
  const stepText = t('independence.setup.step', { step: index + 1, stepCount: questions.length });

  function submitAnswer(figure: MinorUnits): void {
    const newAnswers = { ...answers, [name]: figure };
    setAnswers(newAnswers);
    if (isLast) savePlan.mutate(createOverrideChanges(plan, newAnswers), playSuccessHaptic);
    else setIndex(index + 1);
  }

  return (
    <>
      <Card isPadded>
        <ProgressBar label={stepText} fraction={(index + 1) / questions.length} />
        <View collapsable={false} aria-live="polite" style={styles.texts}>
          <Text variant="overline" color="secondaryText">
            {stepText}
          </Text>
          <Text role="heading" variant="heading">
            {t(`independence.setup.questions.${name}`)}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(`independence.setup.hints.${name}`)}
          </Text>
        </View>
        <FigureForm
          key={name}
          {...question}
          currency={plan.currency}
          figure={answers[name] ?? null}
          submitLabel={t(isLast ? 'independence.setup.finish' : 'independence.setup.next')}
          isSubmitting={savePlan.isPending}
          onSubmit={submitAnswer}
        />
      </Card>
      {index > 0 && (
        <Button
          variant="quiet"
          label={t('independence.setup.previous')}
          onPress={() => setIndex(index - 1)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ texts: { gap: SPACING.xs } });
