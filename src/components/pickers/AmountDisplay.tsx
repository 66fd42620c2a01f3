import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OPERATOR_SYMBOLS } from './Keypad';
import { type I18n, useI18n } from '../../contexts/i18n';
import {
  type AmountError,
  type AmountRange,
  type CalculatorState,
  evaluateAmount,
} from '../../domain/calculator';
import type { Currency } from '../../domain/currencies';
import { getMaxAmount, getMaxBalance } from '../../domain/money';
import { ErrorText } from '../ui/ErrorText';
import { FittedText } from '../ui/FittedText';
import { Text } from '../ui/Text';

function getAmountErrorMessage(
  { t, formatMoney }: I18n,
  error: AmountError,
  currency: Currency,
  range: AmountRange,
): string {
  if (error !== 'tooLarge') return t(`common.amountErrors.${error}`);
  const maxAmount = range === 'amount' ? getMaxAmount(currency) : getMaxBalance(currency);
  return t('common.amountErrors.tooLarge', {
    max: formatMoney(maxAmount, currency, { isAlwaysVisible: true }),
  });
}

function formatExpression(expression: string, decimalSeparator: string): string {
  return expression
    .replaceAll('.', decimalSeparator)
    .replace(/[+\-*/]/g, (operator) => ` ${OPERATOR_SYMBOLS[operator]} `)
    .trim();
}

interface AmountDisplayProps {
  state: CalculatorState;
  currency: Currency;
  range: AmountRange;
  /** An empty or zero amount is normal while typing, so its error waits for a save attempt. */
  isSubmitted: boolean;
}

/** The calculator's expression, its result, and what is wrong with it. */
export function AmountDisplay({
  state,
  currency,
  range,
  isSubmitted,
}: AmountDisplayProps): ReactNode {
  const i18n = useI18n();
  const { amount, error } = evaluateAmount(state, currency, range);
  // "Hide amounts" masks a prefilled amount until the first key press.
  const [initialState] = useState(state);
  const isAlwaysVisible = state !== initialState;
  const isInvalid = error === 'divisionByZero' || error === 'tooLarge';
  const isPlainResult = state.isEvaluated && /^-?[\d.]*$/.test(state.expression);
  return (
    <View collapsable={false} aria-live="polite">
      <Text color="secondaryText" align="center" numberOfLines={1} ellipsizeMode="head">
        {(!isPlainResult && formatExpression(state.expression, i18n.decimalSeparator)) || ' '}
      </Text>
      <View style={styles.result}>
        <FittedText
          fontSize={42}
          align="center"
          color={isInvalid ? 'error' : amount === null ? 'secondaryText' : 'text'}
        >
          {isInvalid
            ? i18n.t('common.keypad.error')
            : i18n.formatMoney(amount ?? 0, currency, { isAlwaysVisible })}
        </FittedText>
      </View>
      {error && (isInvalid || isSubmitted) && (
        <ErrorText align="center">{getAmountErrorMessage(i18n, error, currency, range)}</ErrorText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ result: { minHeight: 52, justifyContent: 'center' } });
