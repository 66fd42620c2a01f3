import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Text } from '../ui/Text';

export function CardHeader({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="subheading" style={styles.text}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="secondaryText" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
