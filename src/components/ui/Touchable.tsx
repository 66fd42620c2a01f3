import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { getTint } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a ripple on Android, a fade elsewhere. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactNode {
  const theme = useTheme();
  const hasRipple = Platform.OS === 'android';
  return (
    <Pressable
      role={role}
      android_ripple={{ color: getTint(theme, 'text'), foreground: true }}
      {...props}
      style={({ pressed }) => [hasRipple ? styles.clipped : pressed && styles.pressed, style]}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: 0.65 },
});
