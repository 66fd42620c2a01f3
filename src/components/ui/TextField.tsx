import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput } from './TextInput';
import { useControlStyle } from './useControlStyle';
import { RADIUS, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon: Icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle();
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="captionStrong" color="secondaryText" style={styles.caption}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          controlStyle,
          isFocused && { borderColor: colors.primary },
          !!error && { borderColor: colors.error },
        ]}
      >
        {Icon && <Icon size={18} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !trailing && styles.inputEnd,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {trailing}
      </View>
      {!!error && <ErrorText style={styles.caption}>{error}</ErrorText>}
    </View>
  );
}

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'autoFocus' | 'style'> {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useI18n();
  const clearButton = (
    <IconButton
      variant="plain"
      icon={X}
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: { paddingHorizontal: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  input: { flex: 1, minHeight: 46 },
  multiline: { maxHeight: 104, paddingVertical: 13 },
  inputEnd: { paddingRight: 14 },
});
