const INITIAL_BATCH_SIZE = 250;
/** Far below the request timeout, so that a batch of twice the size still fits it. */
const FAST_RESPONSE_MS = 1000;

/** The number of records in a request, adapted to what the connection carries within the timeout. */
export interface BatchSize {
  get(): number;
  halve(): void;
  /** Doubles the size if a full batch took little time. */
  recordSuccess(recordCount: number, durationMs: number): void;
}

export function createBatchSize(maxSize: number): BatchSize {
  let size = INITIAL_BATCH_SIZE;
  return {
    get: () => size,
    halve() {
      size = Math.ceil(size / 2);
    },
    recordSuccess(recordCount, durationMs) {
      if (recordCount >= size && durationMs < FAST_RESPONSE_MS) size = Math.min(size * 2, maxSize);
    },
  };
}
