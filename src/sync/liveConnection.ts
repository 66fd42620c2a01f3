import { calculateBackoffMs } from './backoff';
import type { Api } from '../services/api/types';

interface LiveConnectionOptions {
  api: Api;
  token: string;
  signal: AbortSignal;
  /** Also called when a working socket closes, since the server may now be unreachable. */
  onSyncNeeded(): void;
  onUnauthorized(): void;
}

/**
 * Keeps the live socket open until signal is aborted. Returns the function that replaces it at
 * once: after a suspension or a change of network, a socket can be dead without having closed.
 */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  const { api, token, signal, onSyncNeeded, onUnauthorized } = options;
  let closeSocket: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnectSocket(): void {
    clearTimeout(timer);
    closeSocket?.();
  }

  function connectSocket(): void {
    disconnectSocket();
    if (signal.aborted) return;
    let hasReceivedMessage = false;
    closeSocket = api.openLiveSocket(token, {
      onChange() {
        hasReceivedMessage = true;
        failureCount = 0;
        onSyncNeeded();
      },
      onClose(reason) {
        if (reason === 'unauthorized') return onUnauthorized();
        timer = setTimeout(connectSocket, calculateBackoffMs(++failureCount));
        if (hasReceivedMessage) onSyncNeeded();
      },
    });
  }

  signal.addEventListener('abort', disconnectSocket);
  connectSocket();
  return connectSocket;
}
