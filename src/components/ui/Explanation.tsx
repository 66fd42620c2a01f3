import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_ICON_SIZE } from './FieldRow';
import { IconBadge, type IconBadgeProps } from './IconBadge';
import { Text } from './Text';
import { SPACING } from '../../constants/theme';

interface ExplanationProps extends Pick<IconBadgeProps, 'icon' | 'color'> {
  title: string;
  text: string;
}

/** A titled paragraph beside an icon, for a padded Card. */
export function Explanation({ icon, color, title, text }: ExplanationProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconBadge icon={icon} color={color} size={FIELD_ICON_SIZE} shape="square" />
      <View style={styles.texts}>
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
