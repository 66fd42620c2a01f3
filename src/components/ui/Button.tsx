import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { GradientFill } from './GradientFill';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

const VARIANTS = {
  primary: { background: 'brand', content: 'onGradient' },
  secondary: { background: 'primaryContainer', content: 'primary' },
  destructive: { background: 'error', content: 'onError' },
  onGradient: { background: 'onGradient', content: 'brand' },
  /** A compact solid button for a header. */
  pill: { background: 'primary', content: 'onPrimary' },
  link: { background: null, content: 'primary' },
  quiet: { background: null, content: 'secondaryText' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANTS[variant];
  const contentColor = isDisabled ? 'secondaryText' : content;
  const isCompact = variant === 'pill' || background === null;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[isDisabled ? 'surfaceVariant' : background] },
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && (
        <GradientFill gradient="button" borderRadius={RADIUS.control} />
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
        {Icon && !isLoading && <Icon size={18} color={colors[contentColor]} />}
        <Text
          variant={isCompact ? 'row' : 'button'}
          color={contentColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
