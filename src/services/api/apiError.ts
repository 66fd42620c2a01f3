export type ApiFailure =
  | { kind: 'offline' }
  | { kind: 'timeout' }
  | { kind: 'unauthorized' }
  | { kind: 'wrongCode' }
  | { kind: 'expiredCode' }
  | { kind: 'rateLimited'; retryAfterSeconds: number }
  | { kind: 'invalidRequest' }
  /** indexes are positions in the pushed batch. */
  | { kind: 'invalidRecords'; indexes: number[] }
  | { kind: 'batchTooLarge' }
  | { kind: 'recordLimitReached' }
  | { kind: 'serverError' }
  /** The body does not match the API, as from a captive portal or a proxy. */
  | { kind: 'invalidResponse' };

/** The rejection of every Api method. Unlike an axios error, it holds no token or request body. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`The API request failed with kind "${failure.kind}"`);
    this.failure = failure;
  }
}

/** Returns null for an error that did not come from the API. */
export function getApiFailure(error: unknown): ApiFailure | null {
  return error instanceof ApiError ? error.failure : null;
}
