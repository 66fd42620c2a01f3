import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';
import { SPACING } from '../../constants/theme';

interface SectionHeaderProps {
  title: string;
  /** A subtotal or a short remark, at the right. */
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="captionStrong" color="secondaryText" style={styles.text}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="captionStrong" color="secondaryText" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A header above a card of rows. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
