import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';

import { ApiError } from './apiError';
import type { paths } from './generated';
import {
  describeErrorResponse,
  noContentSchema,
  pullPageSchema,
  pushResponseSchema,
  rateHistorySchema,
  ratesSchema,
  signInGrantSchema,
} from './responses';
import type { Api, ApiSchemas } from './types';
import { REQUEST_TIMEOUT_MS } from '../../constants/limits';
import { RATE_BASE_CURRENCY } from '../../domain/rates';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface ApiRequest extends Pick<AxiosRequestConfig, 'method' | 'params' | 'data'> {
  url: keyof paths;
  token?: string;
}

/** baseUrl is the server's address, such as `https://api.example.com`. */
export function createHttpApi(baseUrl: string): Api {
  const client = axios.create({ baseURL: baseUrl, validateStatus: null });

  async function sendRequest<Body>(
    { token, ...config }: ApiRequest,
    bodySchema: z.ZodType<Body>,
  ): Promise<Body> {
    // axios's own timeout does not cover a response that keeps arriving slowly.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await client
      .request({ ...config, headers, signal: deadline.signal })
      .catch(() => {
        throw new ApiError({ kind: deadline.signal.aborted ? 'timeout' : 'offline' });
      })
      .finally(() => clearTimeout(timer));

    if (response.status >= 300) throw new ApiError(describeErrorResponse(response));
    const body = bodySchema.safeParse(response.status === 204 ? null : response.data);
    if (!body.success) throw new ApiError({ kind: 'invalidResponse' });
    return body.data;
  }

  return {
    async requestCode(email, language) {
      const data: ApiSchemas['CodeRequest'] = { email, language };
      await sendRequest({ method: 'POST', url: '/auth/code', data }, noContentSchema);
    },
    verifyCode(email, code) {
      const data: ApiSchemas['VerifyRequest'] = { email, code };
      return sendRequest({ method: 'POST', url: '/auth/verify', data }, signInGrantSchema);
    },
    async revokeToken(token) {
      await sendRequest({ method: 'DELETE', url: '/auth/session', token }, noContentSchema);
    },
    async deleteUser(token) {
      await sendRequest({ method: 'DELETE', url: '/users/me', token }, noContentSchema);
    },
    async pushRecords(token, records) {
      const data: ApiSchemas['PushRequest'] = { records };
      await sendRequest({ method: 'PUT', url: '/sync', token, data }, pushResponseSchema);
    },
    pullRecords: (token, since, limit, countLimit) =>
      sendRequest({ url: '/sync', token, params: { since, limit, countLimit } }, pullPageSchema),
    openLiveSocket(token, listener) {
      const socket = new WebSocket(client.getUri({ url: '/sync/live' }).replace(/^http/, 'ws'));
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = () => listener.onChange();
      socket.onclose = ({ code }) =>
        listener.onClose(code === UNAUTHORIZED_CLOSE_CODE ? 'unauthorized' : 'disconnected');
      return () => {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
    async getRates() {
      const params = { base: RATE_BASE_CURRENCY };
      const { date, rates } = await sendRequest({ url: '/rates', params }, ratesSchema);
      return { date, rates };
    },
    async getRateHistory(fromYear) {
      const params = { base: RATE_BASE_CURRENCY, fromYear };
      return (await sendRequest({ url: '/rates/history', params }, rateHistorySchema)).tables;
    },
    async sendEvents(events) {
      const data: ApiSchemas['EventBatch'] = { events };
      await sendRequest({ method: 'POST', url: '/events', data }, noContentSchema);
    },
  };
}
