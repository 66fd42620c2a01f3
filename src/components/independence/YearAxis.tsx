import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Text } from '../ui/Text';

/** Labels a chart's full width with evenly spaced years. */
export function YearAxis({ years }: { years: readonly number[] }): ReactNode {
  return (
    <View style={styles.axis}>
      {years.map((year) => (
        <Text key={year} variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {year}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: SPACING.xs },
});
