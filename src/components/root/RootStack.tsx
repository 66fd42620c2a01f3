import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useTheme } from '../../contexts/theme';

/** Editors rise from the bottom. They are not native modals, which would cover sheets and dialogs. */
const EDITOR_OPTIONS = { animation: 'slide_from_bottom' } as const;

export function RootStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // Swipe back stays at the edge, clear of sliders and charts.
        fullScreenGestureEnabled: false,
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      <Stack.Screen name="transaction" options={EDITOR_OPTIONS} />
      <Stack.Screen name="account-editor" options={EDITOR_OPTIONS} />
      <Stack.Screen name="category-editor" options={EDITOR_OPTIONS} />
      <Stack.Screen name="recurring-editor" options={EDITOR_OPTIONS} />
    </Stack>
  );
}
