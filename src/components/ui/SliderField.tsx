import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useI18n } from '../../contexts/i18n';
import { useTheme } from '../../contexts/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderFieldProps {
  label: string;
  value: number;
  /** value as it is shown and spoken. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** A slider between two stepper buttons, under its label and value. */
export function SliderField({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: SliderFieldProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const stepValue = (direction: 1 | -1): void =>
    onChange(Math.min(Math.max(value + direction * step, min), max));

  return (
    <View>
      <View aria-hidden style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="figure" color="primary">
          {valueText}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon={Minus}
          label={t('common.slider.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => stepValue(-1)}
        />
        {/* The native slider would announce a percentage of its track, and move by tenths of it. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            stepValue(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.track}
        >
          <View aria-hidden>
            {/* Slider ignores a value of 0, so it is given positions that start at 1. */}
            <Slider
              minimumValue={1}
              maximumValue={1 + (max - min) / step}
              step={1}
              value={1 + (value - min) / step}
              onValueChange={(position) => onChange(min + Math.round(position - 1) * step)}
              tapToSeek
              minimumTrackTintColor={colors.primary}
              maximumTrackTintColor={colors.outline}
              thumbTintColor={colors.primary}
              style={styles.slider}
            />
          </View>
        </View>
        <IconButton
          variant="plain"
          icon={Plus}
          label={t('common.slider.increase', { label })}
          isDisabled={value >= max}
          onPress={() => stepValue(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  track: { flex: 1 },
  slider: { height: MIN_TARGET_SIZE },
});
