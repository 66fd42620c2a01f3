import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedText } from './FittedText';
import { MAX_LARGE_FONT_SCALE, Text } from './Text';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

interface SummaryFiguresProps {
  figures: readonly { label: string; value: string }[];
}

/** Labeled figures of one size, side by side at the foot of a SummaryCard. */
export function SummaryFigures({ figures }: SummaryFiguresProps): ReactNode {
  const { colors } = useTheme();
  const values = figures.map(({ value }) => value);
  return (
    <View style={[styles.row, { borderColor: colors.gradientOverlay }]}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={styles.figure}
        >
          <Text variant="caption" color="onGradient" maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}>
            {label}
          </Text>
          <FittedText variant="subheading" fontSize={18} color="onGradient" siblingTexts={values}>
            {value}
          </FittedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  figure: { flex: 1 },
});
