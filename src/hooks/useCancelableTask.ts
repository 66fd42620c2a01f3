import { useEffect, useRef } from 'react';

interface CancelableTask {
  /** A call is ignored while the previous task is running. */
  runTask(task: (signal: AbortSignal) => Promise<void>): Promise<void>;
  /** Aborts the running task's signal. Returns whether a task was running. */
  cancelTask(): boolean;
}

/** Runs one long task at a time, and aborts its signal when the component unmounts. */
export function useCancelableTask(): CancelableTask {
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    async runTask(task) {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      try {
        await task(controllerRef.current.signal);
      } finally {
        controllerRef.current = null;
      }
    },
    cancelTask() {
      controllerRef.current?.abort();
      return controllerRef.current !== null;
    },
  };
}
