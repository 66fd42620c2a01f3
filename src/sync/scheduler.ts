import { calculateBackoffMs } from './backoff';

export interface Scheduler {
  /** Starts a run, or queues one more if a run is in progress. */
  requestRun(): void;
  /** Requests a run after delayMs, replacing the previous delayed request. */
  requestRunAfter(delayMs: number): void;
}

/** Calls run one at a time until signal is aborted, and again with backoff after it rejects. */
export function createScheduler(run: () => Promise<void>, signal: AbortSignal): Scheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isQueued = false;
  let failureCount = 0;

  async function runQueue(): Promise<void> {
    isRunning = true;
    while (isQueued && !signal.aborted) {
      isQueued = false;
      clearTimeout(timer);
      try {
        await run();
        failureCount = 0;
      } catch {
        requestRunAfter(calculateBackoffMs(++failureCount));
      }
    }
    isRunning = false;
  }

  function requestRun(): void {
    isQueued = true;
    if (!isRunning) void runQueue();
  }

  function requestRunAfter(delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(requestRun, delayMs);
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return { requestRun, requestRunAfter };
}
