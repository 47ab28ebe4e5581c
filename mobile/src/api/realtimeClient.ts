import { MAX_SUBSCRIBED_PROJECT_COUNT } from '@nabura/domain/realtime';
import type { RealtimeEvent, SocketServerMessage } from '@nabura/domain/realtime';

import type { CancelTimer } from '../platform/clock';
import type { Platform } from '../platform/platform';
import { createEmitter } from '../platform/subscriptions';
import type { Unsubscribe } from '../platform/subscriptions';
import { calculateRetryDelayMs } from './backoff';
import { openSocketConnection } from './socketConnection';
import type { SocketConnection } from './socketConnection';
import type { TokenManager } from './tokenManager';

/** Keeps a socket open while it is enabled, subscribed to the projects that screens watch. */
export function createRealtimeClient(platform: Platform, tokens: TokenManager) {
  const events = createEmitter<RealtimeEvent>();
  const reconnections = createEmitter();
  const watches = new Set<{ projectIds: string[] }>();

  let connection: SocketConnection | null = null;
  let cancelRetry: CancelTimer | null = null;
  let failureCount = 0;
  let isEnabled = false;
  let isReady = false;
  let mayHaveMissedEvents = false;

  async function connectSocket() {
    try {
      const accessToken = await tokens.getFreshAccessToken();
      if (isEnabled && !connection) {
        const listeners = { onMessage: handleMessage, onDisconnect: scheduleReconnect };
        connection = openSocketConnection(platform, accessToken, listeners);
      }
    } catch {
      scheduleReconnect();
    }
  }

  function disconnectSocket() {
    cancelRetry?.();
    connection?.close();
    connection = null;
    isReady = false;
    mayHaveMissedEvents = true;
  }

  function scheduleReconnect() {
    disconnectSocket();
    if (!isEnabled) {
      return;
    }

    // The jitter keeps all phones from reconnecting at once after a server restart.
    failureCount += 1;
    const delayMs = calculateRetryDelayMs(failureCount) * (0.5 + platform.random.getFraction() / 2);
    cancelRetry = platform.clock.startTimer(connectSocket, delayMs);
  }

  function sendSubscription() {
    if (!isReady) {
      return;
    }

    // The newest watch belongs to the topmost screen, so it has priority under the limit.
    const watchedIds = new Set([...watches].reverse().flatMap(watch => watch.projectIds));
    const projectIds = [...watchedIds].slice(0, MAX_SUBSCRIBED_PROJECT_COUNT);
    connection?.sendMessage({ type: 'subscribe', projectIds });
  }

  function handleMessage(message: SocketServerMessage) {
    switch (message.type) {
      case 'ready':
        isReady = true;
        failureCount = 0;
        sendSubscription();
        break;
      case 'subscribed':
        if (mayHaveMissedEvents) {
          mayHaveMissedEvents = false;
          reconnections.emit();
        }
        break;
      case 'pong':
        break;
      default:
        events.emit(message);
    }
  }

  function setEnabled(shouldEnable: boolean) {
    if (isEnabled === shouldEnable) {
      return;
    }

    isEnabled = shouldEnable;
    failureCount = 0;
    if (isEnabled) {
      void connectSocket();
    } else {
      disconnectSocket();
    }
  }

  function watchProjects(projectIds: string[]): Unsubscribe {
    const watch = { projectIds };
    watches.add(watch);
    sendSubscription();

    // The server keeps these projects until the next subscription, which leaves no gap in the
    // events when a screen replaces its watch.
    return () => {
      watches.delete(watch);
    };
  }

  return {
    setEnabled,
    watchProjects,
    subscribeToEvents: events.subscribe,
    /** Reports that events flow again after a gap, so that cached data must be fetched again. */
    subscribeToReconnection: reconnections.subscribe,
  };
}
