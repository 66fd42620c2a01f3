import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MappingEditor } from './mappingEditor';
import { SPACING } from '../../constants/theme';
import { type I18n, useI18n } from '../../contexts/i18n';
import { parseAmountCell, toAmountValue } from '../../domain/csv/amountCells';
import { cleanDateCell, parseDate } from '../../domain/csv/dateCells';
import { isMappingComplete } from '../../domain/csv/interpretTable';
import { DATE_ORDERS, type MappingOverrides, type MappingQuestion } from '../../domain/csv/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

interface Answer {
  label: string;
  overrides: MappingOverrides;
}

/** Each answer shows what the cell would mean, so the user needs no knowledge of formats. */
function listAnswers(
  { topic, value }: MappingQuestion,
  { t, formatDate, formatNumber }: I18n,
): Answer[] {
  if (topic === 'dateOrder') {
    return DATE_ORDERS.flatMap((dateOrder) => {
      const date = parseDate(cleanDateCell(value), dateOrder);
      return date ? { label: formatDate(date, 'medium'), overrides: { dateOrder } } : [];
    });
  }
  const cell = parseAmountCell(value);
  if (!cell) return [];
  if (topic === 'decimalMark') {
    return (['.', ','] as const).map((decimalMark) => ({
      label: formatNumber(toAmountValue(cell, decimalMark).toNumber(), 3),
      overrides: { decimalMark },
    }));
  }
  return [
    { label: t('common.transactionTypes.expense'), overrides: { isSignFlipped: !cell.isNegative } },
    { label: t('common.transactionTypes.income'), overrides: { isSignFlipped: cell.isNegative } },
  ];
}

export function QuestionCard({
  question,
  editor,
}: {
  question: MappingQuestion;
  editor: MappingEditor;
}): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { topic, value, line } = question;
  if (topic === 'columnMapping') {
    const action = {
      label: t('csv.questions.confirmColumns'),
      onPress: () => editor.setColumnMapping({}),
    };
    return isMappingComplete(editor.mapping) ? (
      <Banner icon={Columns3} message={t('csv.questions.columnMapping')} action={action} />
    ) : (
      <Banner icon={Columns3} message={t('csv.questions.missingColumns')} />
    );
  }
  return (
    <Card isPadded>
      <View style={styles.texts}>
        <Text role="heading" variant="subheading">
          {t(`csv.questions.${topic}`, { value })}
        </Text>
        <Text variant="caption" color="secondaryText">
          {t('csv.questions.scope', { line })}
        </Text>
      </View>
      <View style={styles.answers}>
        {listAnswers(question, i18n).map(({ label, overrides }, index) => (
          <Button
            key={index}
            variant="secondary"
            label={label}
            style={styles.answer}
            onPress={() => editor.setOverrides(overrides)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACING.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  answer: { flexGrow: 1 },
});
