import { useCallback } from 'react';

import { useDiagnostics } from '../contexts/diagnostics';
import type { FeatureName } from '../services/api/types';

/** Returns the function that counts one use of a feature. It does nothing for a guest or after the opt-out. */
export function useTrackFeature(): (name: FeatureName) => void {
  const { trackEvent } = useDiagnostics();
  return useCallback((name) => trackEvent({ kind: 'feature', name }), [trackEvent]);
}
