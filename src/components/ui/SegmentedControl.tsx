import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  variant?: 'default' | 'onGradient';
}

const VARIANTS = {
  default: { fill: 'primary', selectedText: 'onPrimary', text: 'secondaryText' },
  onGradient: { fill: 'onGradient', selectedText: 'brand', text: 'onGradient' },
} as const;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'default',
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { fill, selectedText, text } = VARIANTS[variant];
  const isDefault = variant === 'default';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDefault && { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                !isDefault && styles.pillSegment,
                isSelected && { backgroundColor: colors[fill] },
              ]}
            >
              <Text
                variant="captionStrong"
                color={isSelected ? selectedText : text}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  target: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.small },
  pillSegment: { marginVertical: 2, marginHorizontal: 6, borderRadius: RADIUS.pill },
});
