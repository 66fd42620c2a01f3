import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import type { ApiFailure } from './apiError';
import type { ApiSchemas, PullPage } from './types';
import { RATE_BASE_CURRENCY } from '../../domain/rates';
import { rateTableSchema } from '../../domain/recordSchemas';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** The schema of a 204. An empty 200, as from a captive portal, confirms nothing. */
export const noContentSchema = z.null();

export const signInGrantSchema: z.ZodType<ApiSchemas['VerifyResponse']> = z.object({
  token: z.string().min(1),
  userId: z.string().min(1),
});

export const pushResponseSchema: z.ZodType<ApiSchemas['PushResponse']> = z.object({
  storedCount: z.int(),
});

export const pullPageSchema: z.ZodType<PullPage> = z.object({
  records: z.array(z.looseObject({ recordType: z.string(), id: z.string() })),
  nextSince: z.string().min(1),
  hasMore: z.boolean(),
  remainingCount: z.int().nonnegative(),
});

export const ratesSchema: z.ZodType<ApiSchemas['RatesResponse']> = rateTableSchema.extend({
  base: z.literal(RATE_BASE_CURRENCY),
});

export const rateHistorySchema: z.ZodType<ApiSchemas['RateHistoryResponse']> = z.object({
  base: z.literal(RATE_BASE_CURRENCY),
  tables: z.array(rateTableSchema),
});

const errorBodySchema = z.object({
  code: z.string(),
  invalidRecords: z.array(z.object({ index: z.int() })).nullish(),
});

/** Goes by the body's code, so that the 401 of a captive portal does not end the session. */
export function describeErrorResponse({ data, status, headers }: AxiosResponse): ApiFailure {
  // A reverse proxy with a smaller body limit than the server's answers in its own format.
  const body = errorBodySchema.safeParse(data).data;
  if (!body) return { kind: status === 413 ? 'batchTooLarge' : 'invalidResponse' };

  switch (body.code as ApiSchemas['ErrorCode']) {
    case 'unauthorized':
      return { kind: 'unauthorized' };
    case 'code_wrong':
      return { kind: 'wrongCode' };
    case 'code_expired':
      return { kind: 'expiredCode' };
    case 'rate_limited':
      return {
        kind: 'rateLimited',
        retryAfterSeconds: Number(headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS,
      };
    case 'invalid_request':
      return { kind: 'invalidRequest' };
    case 'invalid_records':
      return {
        kind: 'invalidRecords',
        indexes: body.invalidRecords?.map(({ index }) => index) ?? [],
      };
    case 'body_too_large':
    case 'batch_too_large':
      return { kind: 'batchTooLarge' };
    case 'record_limit_reached':
      return { kind: 'recordLimitReached' };
    default:
      return { kind: 'serverError' };
  }
}
