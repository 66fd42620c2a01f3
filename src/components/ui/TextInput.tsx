import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

/** A bare themed input. Inside a sheet it also keeps the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors } = useTheme();
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
