import type { SocketClientMessage, SocketServerMessage } from '@nabura/domain/realtime';
import { SECOND_MS } from '@nabura/domain/time';

import type { Platform } from '../platform/platform';

export const HEARTBEAT_INTERVAL_MS = 25 * SECOND_MS;
export const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

interface ConnectionListeners {
  onMessage: (message: SocketServerMessage) => void;
  /** Called at most once, and never after `close`. */
  onDisconnect: () => void;
}

export type SocketConnection = ReturnType<typeof openSocketConnection>;

/** Opens one authenticated socket. A heartbeat detects a connection that died without closing. */
export function openSocketConnection(
  { clock, config, createSocket }: Platform,
  accessToken: string,
  listeners: ConnectionListeners,
) {
  let isClosed = false;
  let cancelTimer = clock.startTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);

  const socket = createSocket(`${config.apiUrl.replace(/^http/, 'ws')}/ws`, {
    onOpen: () => sendMessage({ type: 'authenticate', token: accessToken }),
    onMessage: handleMessage,
    onClose: handleDisconnect,
  });

  function sendMessage(message: SocketClientMessage) {
    if (!isClosed) {
      socket.send(JSON.stringify(message));
    }
  }

  function sendPing() {
    cancelTimer = clock.startTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
    sendMessage({ type: 'ping' });
  }

  function handleMessage(text: string) {
    if (isClosed) {
      return;
    }

    cancelTimer();
    cancelTimer = clock.startTimer(sendPing, HEARTBEAT_INTERVAL_MS);
    listeners.onMessage(JSON.parse(text) as SocketServerMessage);
  }

  function handleDisconnect() {
    if (!isClosed) {
      closeConnection();
      listeners.onDisconnect();
    }
  }

  function closeConnection() {
    isClosed = true;
    cancelTimer();
    socket.close();
  }

  return { sendMessage, close: closeConnection };
}
