import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { type ColorName, SPACING } from '../../constants/theme';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: string;
  /** The next step: a button or chips. */
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} color={color} size={76} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" align="center" style={styles.title}>
          {title}
        </Text>
        {!!message && (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 48,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
  actions: { width: '100%', maxWidth: 300, gap: SPACING.sm, marginTop: SPACING.xs },
  title: { fontSize: 18 },
});
