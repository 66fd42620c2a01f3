import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** Accepts a pasted "481 516", and the full-width digits of a Chinese or Japanese keyboard. */
function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

/** One input over six cells, so that paste, autofill and screen readers see a single field. */
export function CodeField({ code, hasError, onChange }: CodeFieldProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (hasError) return colors.error;
    const isActive = isFocused && index === Math.min(code.length, CODE_LENGTH - 1);
    return isActive ? colors.primary : colors.surfaceVariant;
  }

  function handleChange(text: string): void {
    const digits = extractDigits(text);
    // Input after a complete code starts a new one, and so does a whole code pasted after a part.
    const addedDigits = digits.slice(code.length);
    const isNewCode =
      digits.length > CODE_LENGTH &&
      (code.length === CODE_LENGTH || addedDigits.length >= CODE_LENGTH);
    onChange((isNewCode ? addedDigits : digits).slice(0, CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: colors.surfaceVariant, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selection={{ start: code.length, end: code.length }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 14,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
