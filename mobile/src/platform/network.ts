import type { Subscribe } from './subscriptions';

export interface Network {
  /** True while the state is unknown. */
  isOnline: () => boolean;
  /** Reports each change of `isOnline`. */
  subscribe: Subscribe<boolean>;
}

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once, also when the connection never opened. */
  onClose: () => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export type SocketFactory = (url: string, listeners: SocketListeners) => Socket;

export const createWebSocket: SocketFactory = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = listeners.onOpen;
  socket.onmessage = event => listeners.onMessage(String(event.data));
  socket.onclose = listeners.onClose;
  return socket;
};
