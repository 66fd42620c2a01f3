export interface TaskControl {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The number of records that one database call reads or writes. */
export const CHUNK_ITEM_COUNT = 2000;
const TIME_SLICE_MS = 50;
const CLOCK_CHECK_ITEM_COUNT = 100;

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

/** Visits every item, and yields by elapsed time, so that a slow phone still draws. */
export async function forEachInTimeSlices<Item>(
  items: readonly Item[],
  control: TaskControl,
  visitItem: (item: Item) => void,
): Promise<void> {
  let deadline = Date.now() + TIME_SLICE_MS;
  for (let offset = 0; offset < items.length; offset += CLOCK_CHECK_ITEM_COUNT) {
    if (Date.now() > deadline) {
      await reportProgress(control, offset / items.length);
      deadline = Date.now() + TIME_SLICE_MS;
    }
    items.slice(offset, offset + CLOCK_CHECK_ITEM_COUNT).forEach(visitItem);
  }
}

/** Passes items to visitChunk, CHUNK_ITEM_COUNT at a time, and reports progress between chunks. */
export async function forEachChunk<Item>(
  items: readonly Item[],
  control: TaskControl,
  visitChunk: (chunk: Item[]) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += CHUNK_ITEM_COUNT) {
    if (offset > 0) await reportProgress(control, offset / items.length);
    await visitChunk(items.slice(offset, offset + CHUNK_ITEM_COUNT));
  }
}
