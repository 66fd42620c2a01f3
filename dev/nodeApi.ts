import { WebSocket as NodeWebSocket } from 'ws';

import { createHttpApi } from '../src/services/api/httpApi';
import type { Api } from '../src/services/api/types';

/** Unlike the standard WebSocket, ws throws an error that has no listener. */
class StandardWebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => {});
  }
}

/** The app's real API client in Node 20, which has no global WebSocket. */
export function createNodeApi(baseUrl: string): Api {
  globalThis.WebSocket ??= StandardWebSocket as unknown as typeof WebSocket;
  return createHttpApi(baseUrl);
}
