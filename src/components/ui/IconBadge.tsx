import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface IconBadgeProps {
  /** A lucide icon, or the MaterialCommunityIcons glyph name of a category. */
  icon: LucideIcon | string;
  color?: ColorName;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconBadge({
  icon: Icon,
  color = 'primary',
  size = 42,
  shape = 'circle',
}: IconBadgeProps): ReactNode {
  const theme = useTheme();
  const iconProps = { size: Math.round(size * 0.48), color: theme.colors[color] };
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius: shape === 'circle' ? size / 2 : size * 0.3,
          backgroundColor: getTint(theme, color),
        },
      ]}
    >
      {typeof Icon === 'string' ? (
        <MaterialCommunityIcons name={Icon as GlyphName} {...iconProps} />
      ) : (
        <Icon {...iconProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
