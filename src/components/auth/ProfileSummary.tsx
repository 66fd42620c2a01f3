import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';
import { SummaryCard } from '../ui/SummaryCard';
import { MAX_LARGE_FONT_SCALE, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ProfileSummaryProps {
  avatar: ReactNode;
  title: string;
  /** The line under the title. */
  children: ReactNode;
  action?: { label: string; onPress(): void };
}

/** The layout of the gradient card at the top of Settings. */
export function ProfileSummary({
  avatar,
  title,
  children,
  action,
}: ProfileSummaryProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SummaryCard style={styles.card}>
      <View style={styles.row}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.gradientOverlay }]}>
          {avatar}
        </View>
        <View style={styles.texts}>
          <Text
            variant="subheading"
            color="onGradient"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_LARGE_FONT_SCALE}
          >
            {title}
          </Text>
          {children}
        </View>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={[styles.button, { backgroundColor: colors.onGradient }]}
        >
          <Text variant="row" color="brand" align="center">
            {action.label}
          </Text>
        </Touchable>
      )}
    </SummaryCard>
  );
}

const AVATAR_SIZE = 50;

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  texts: { flex: 1, gap: 3 },
  button: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
