import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useControlStyle } from './useControlStyle';
import { getTint, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

interface ChipProps {
  label: string;
  onPress(): void;
  /** What a screen reader says, when label alone does not name the field. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  tone?: 'neutral' | 'selected' | 'warning';
}

const TEXT_COLORS = { neutral: 'text', selected: 'onPrimary', warning: 'warning' } as const;

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  icon: Icon,
  tone = 'neutral',
}: ChipProps): ReactNode {
  const theme = useTheme();
  const toneStyles = {
    neutral: useControlStyle(),
    selected: { backgroundColor: theme.colors.primary },
    warning: { backgroundColor: getTint(theme, 'warning') },
  };
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      accessibilityState={{ selected: tone === 'selected' }}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, toneStyles[tone]]}>
        {Icon && <Icon size={14} color={theme.colors[TEXT_COLORS[tone]]} />}
        <Text
          variant="captionStrong"
          color={TEXT_COLORS[tone]}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipRow({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  chip: {
    minHeight: 36,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md - 1,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
