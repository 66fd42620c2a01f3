import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DraftFieldProps } from './DraftPickers';
import { formatDraftAmount } from './formatDraftAmount';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { isAmountValid } from '../../domain/drafts';
import { Chip } from '../ui/Chip';
import { MAX_LARGE_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A longer amount would overflow the card on a small phone. */
const MAX_HEADING_LENGTH = 12;

/** The amount in the account's currency, or a chip that asks for it. */
export function DraftAmount({ draft, onOpenPicker }: DraftFieldProps): ReactNode {
  const { t, formatMoney } = useI18n();
  const { colors } = useTheme();
  const { statedAmount, statedCurrency, amount, currency } = draft;

  if (!isAmountValid(statedAmount, statedCurrency)) {
    const label = t(`assistant.draft.${statedAmount === null ? 'amountNeeded' : 'amountTooLarge'}`);
    return <Chip tone="warning" label={label} onPress={() => onOpenPicker('statedAmount')} />;
  }
  if (amount === null || !isAmountValid(amount, currency)) {
    const label = t(`assistant.draft.${amount === null ? 'amountCharged' : 'amountTooLarge'}`);
    return <Chip tone="warning" label={label} onPress={() => onOpenPicker('chargedAmount')} />;
  }

  const isDoubtful = draft.doubtfulFields.includes('amount');
  const value = formatDraftAmount(draft.type, amount, currency, formatMoney);
  return (
    <Touchable
      aria-label={t(`assistant.draft.${isDoubtful ? 'doubtfulField' : 'field'}`, {
        field: t('common.fields.amount'),
        value,
      })}
      onPress={() => onOpenPicker(statedCurrency === currency ? 'statedAmount' : 'chargedAmount')}
      style={styles.target}
    >
      {isDoubtful && <CircleQuestionMark size={16} color={colors.warning} />}
      <Text
        variant={value.length > MAX_HEADING_LENGTH ? 'figure' : 'heading'}
        maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
        color={isDoubtful ? 'warning' : draft.type === 'income' ? 'income' : 'text'}
        style={styles.amount}
      >
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  amount: { flexShrink: 1 },
});
