export interface TaskControl {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export const CHUNK_ITEM_COUNT = 2000;

export class TaskCanceledError extends Error {
  override name = 'TaskCanceledError';
}

export function yieldToInterface(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Lets the interface draw, then throws TaskCanceledError if control.signal was aborted. */
export async function reportProgress(control: TaskControl, fraction: number): Promise<void> {
  control.onProgress?.(fraction);
  await yieldToInterface();
  if (control.signal?.aborted) throw new TaskCanceledError('The task was canceled.');
}

/** Maps a subtask's progress onto the range from startFraction to endFraction. */
export function createSubtaskControl(
  { signal, onProgress }: TaskControl,
  startFraction: number,
  endFraction: number,
): TaskControl {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}

export async function forEachInChunks<Item>(
  items: readonly Item[],
  control: TaskControl,
  visitItem: (item: Item) => void,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += CHUNK_ITEM_COUNT) {
    if (offset > 0) await reportProgress(control, offset / items.length);
    items.slice(offset, offset + CHUNK_ITEM_COUNT).forEach(visitItem);
  }
}
