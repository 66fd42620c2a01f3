import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '../../constants/theme';
import { useTheme } from '../../contexts/theme';

interface GradientFillProps {
  gradient: keyof Theme['gradients'];
  borderRadius?: number;
}

/** Fills its parent with a diagonal gradient. Siblings that lie on it go inside a View. */
export function GradientFill({ gradient, borderRadius }: GradientFillProps): ReactNode {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
