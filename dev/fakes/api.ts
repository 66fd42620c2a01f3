import { createFakeServer, type FakeServer } from './server';
import { ApiError } from '../../src/services/api/apiError';
import type { Api, LiveListener } from '../../src/services/api/types';
import type { NetworkMonitor } from '../../src/services/network';

type RequestMethod = Exclude<keyof Api, 'openLiveSocket'>;

export interface FakeApi extends Api, NetworkMonitor {
  /** Several phones may share one. Replace a method of it to change that route's response. */
  server: FakeServer;
  /** Every call, including those made offline. */
  calls: { method: keyof Api; parameters: unknown[] }[];
  setOnline(isOnline: boolean): void;
}

/** One phone's connection to a fake server: both its `api` and its `network` service. */
export function createFakeApi(server = createFakeServer()): FakeApi {
  const calls: FakeApi['calls'] = [];
  const reconnectListeners = new Set<() => void>();
  const closeByListener = new Map<LiveListener, () => void>();
  let isOnline = true;

  function forwardRequest<Method extends RequestMethod>(method: Method): Api[Method] {
    return (async (...parameters: unknown[]) => {
      calls.push({ method, parameters });
      if (!isOnline) throw new ApiError({ kind: 'offline' });
      return Reflect.apply(server[method], server, parameters);
    }) as Api[Method];
  }

  function closeSocket(listener: LiveListener): boolean {
    closeByListener.get(listener)?.();
    return closeByListener.delete(listener);
  }

  function disconnectSocket(listener: LiveListener): void {
    if (closeSocket(listener)) listener.onClose('disconnected');
  }

  return {
    server,
    calls,
    setOnline(value) {
      isOnline = value;
      if (isOnline) reconnectListeners.forEach((listener) => listener());
      else [...closeByListener.keys()].forEach(disconnectSocket);
    },
    subscribeToReconnect(listener) {
      reconnectListeners.add(listener);
      return () => void reconnectListeners.delete(listener);
    },
    openLiveSocket(token, listener) {
      calls.push({ method: 'openLiveSocket', parameters: [token] });
      closeByListener.set(listener, isOnline ? server.openLiveSocket(token, listener) : () => {});
      if (!isOnline) void Promise.resolve(listener).then(disconnectSocket);
      return () => void closeSocket(listener);
    },
    requestCode: forwardRequest('requestCode'),
    verifyCode: forwardRequest('verifyCode'),
    revokeToken: forwardRequest('revokeToken'),
    deleteUser: forwardRequest('deleteUser'),
    pushRecords: forwardRequest('pushRecords'),
    pullRecords: forwardRequest('pullRecords'),
    getRates: forwardRequest('getRates'),
    getRateHistory: forwardRequest('getRateHistory'),
    sendEvents: forwardRequest('sendEvents'),
  };
}
