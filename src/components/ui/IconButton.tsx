import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from './Touchable';
import { type ColorName, MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'raised' | 'plain' | 'onGradient';
  color?: ColorName;
  isDisabled?: boolean;
}

const DEFAULT_COLORS = {
  raised: 'text',
  plain: 'secondaryText',
  onGradient: 'onGradient',
} as const;

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'raised',
  color = DEFAULT_COLORS[variant],
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors, shadows } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'raised' && { backgroundColor: colors.control, boxShadow: shadows.card },
        variant === 'onGradient' && { backgroundColor: colors.gradientOverlay },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={20} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
