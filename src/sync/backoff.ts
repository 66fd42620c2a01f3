const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Exponential, with jitter so that phones do not all return at once after a server restart. */
export function calculateBackoffMs(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}
