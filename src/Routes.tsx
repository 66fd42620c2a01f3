import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

/** In a file of its own, so that Fast Refresh stops here instead of reloading the entry point. */
export function Routes(): ReactNode {
  return <ExpoRoot context={require.context('../app')} />;
}
