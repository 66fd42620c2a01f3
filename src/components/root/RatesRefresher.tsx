import { useAutomaticRatesRefresh } from '../../hooks/useRates';

/** A leaf, so that a change of the rate status re-renders nothing else. */
export function RatesRefresher(): null {
  useAutomaticRatesRefresh();
  return null;
}
