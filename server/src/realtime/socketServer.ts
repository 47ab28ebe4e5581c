import type { Server } from 'node:http';

import { SECOND_MS } from '@nabura/domain/time';
import { WebSocketServer } from 'ws';
import type { WebSocket } from 'ws';

import { CLOSE_CODES } from './connection';
import type { SocketHub } from './hub';

const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
const MAX_BUFFERED_BYTE_COUNT = 256 * 1024;

const SERVER_OPTIONS = {
  noServer: true,
  path: '/ws',
  maxPayload: 16 * 1024,
  closeTimeout: 5 * SECOND_MS,
  clientTracking: false,
};

function serveSocket(socket: WebSocket, hub: SocketHub): void {
  const connection = hub.acceptConnection({
    // A client that stops reading is dropped; it refetches when it reconnects.
    send: text =>
      socket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT ? socket.terminate() : socket.send(text),
    close: code => socket.close(code),
  });

  const authenticationTimer = setTimeout(() => {
    if (connection.getUserId() === null) {
      socket.close(CLOSE_CODES.policyViolation);
    }
  }, AUTHENTICATION_TIMEOUT_MS);

  let isAwaitingPong = false;
  const heartbeatTimer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('message', data => connection.receiveMessage(data.toString()));
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  // ws closes the socket after a protocol error, but the event needs a listener.
  socket.on('error', () => {});
  socket.on('close', () => {
    clearTimeout(authenticationTimer);
    clearInterval(heartbeatTimer);
    connection.handleClose();
  });
}

export function attachSocketServer(httpServer: Server, hub: SocketHub): void {
  const socketServer = new WebSocketServer(SERVER_OPTIONS);

  httpServer.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, socket => serveSocket(socket, hub));
  });
}
