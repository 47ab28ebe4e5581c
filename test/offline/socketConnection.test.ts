import {
  HEARTBEAT_INTERVAL_MS,
  openSocketConnection,
  RESPONSE_TIMEOUT_MS,
} from '../../mobile/src/api/socketConnection';
import { createFakeClock } from '../fakePlatform/fakeClock';

function openReadyConnection() {
  const clock = createFakeClock();
  const createSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  const onDisconnect = jest.fn();
  const platform = { clock, createSocket, config: { apiUrl: 'https://nabura.example' } };
  openSocketConnection(platform, 'token', { onMessage: jest.fn(), onDisconnect });

  const [url, listeners] = createSocket.mock.calls[0];
  listeners.onOpen();
  listeners.onMessage('{"type":"ready"}');
  return { clock, url, listeners, onDisconnect };
}

test('connects to the secure socket of an HTTPS API', () => {
  expect(openReadyConnection().url).toBe('wss://nabura.example/ws');
});

test('reports a disconnect when a ping gets no answer', () => {
  const { clock, onDisconnect } = openReadyConnection();

  clock.advanceTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('stays connected when a ping is answered', () => {
  const { clock, listeners, onDisconnect } = openReadyConnection();

  clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  listeners.onMessage('{"type":"pong"}');
  clock.advanceTime(RESPONSE_TIMEOUT_MS);

  expect(onDisconnect).not.toHaveBeenCalled();
});
