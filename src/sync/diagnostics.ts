import type { Api, ApiSchemas, DiagnosticEvent } from '../services/api/types';

const FLUSH_DELAY_MS = 30_000;
const MAX_BATCH_SIZE = 100;

const CRASH_NAMES = [
  'Error',
  'AggregateError',
  'EvalError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
] as const satisfies ApiSchemas['CrashEvent']['name'][];

export interface Diagnostics {
  trackEvent(event: DiagnosticEvent): void;
  /** Sends the error's class name at once, and never its message or stack. */
  reportCrash(error: unknown): Promise<void>;
  /** Sends the queued events. A batch that fails is dropped. */
  flushEvents(): Promise<void>;
  /** Diagnostics are disabled until the first call. Disabling drops the queued events. */
  setEnabled(isEnabled: boolean): void;
}

export function createDiagnostics(api: Api): Diagnostics {
  let isEnabled = false;
  let queue: DiagnosticEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function drainQueue(): DiagnosticEvent[] {
    const events = queue;
    queue = [];
    clearTimeout(timer);
    return events;
  }

  async function flushEvents(): Promise<void> {
    const events = drainQueue();
    if (events.length > 0) await api.sendEvents(events).catch(() => undefined);
  }

  function trackEvent(event: DiagnosticEvent): void {
    if (!isEnabled) return;
    queue.push(event);
    if (queue.length === 1) timer = setTimeout(flushEvents, FLUSH_DELAY_MS);
    if (queue.length === MAX_BATCH_SIZE) void flushEvents();
  }

  return {
    trackEvent,
    flushEvents,
    reportCrash(error) {
      const name = CRASH_NAMES.find((known) => error instanceof Error && error.name === known);
      trackEvent({ kind: 'crash', name: name ?? 'Other' });
      return flushEvents();
    },
    setEnabled(value) {
      isEnabled = value;
      if (!isEnabled) drainQueue();
    },
  };
}
