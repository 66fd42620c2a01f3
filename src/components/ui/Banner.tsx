import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { getTint, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'warning' | 'error' | 'primary' | 'neutral';
  action?: { label: string; onPress(): void };
}

export function Banner({ icon: Icon, message, tone = 'warning', action }: BannerProps): ReactNode {
  const theme = useTheme();
  useAnnouncement(tone === 'error' ? message : undefined);
  const color = tone === 'neutral' ? 'secondaryText' : tone;
  const backgroundColor = tone === 'neutral' ? theme.colors.surfaceVariant : getTint(theme, tone);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon size={18} color={theme.colors[color]} />
      <View style={styles.texts}>
        <Text variant="captionStrong" color={color} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '50%', paddingVertical: SPACING.md },
  action: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
});
