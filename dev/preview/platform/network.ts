import { createWebSocket } from '../../../mobile/src/platform/network';
import type { Network, SocketFactory } from '../../../mobile/src/platform/network';
import { createStateSubscription, deviceStore } from '../device/deviceState';

/** A blob URL that was never created. Requesting it fails with a network error. */
const UNREACHABLE_URL = `blob:${window.location.origin}/offline`;

export const network: Network = {
  isOnline: () => deviceStore.getState().isOnline,
  subscribe: createStateSubscription('isOnline'),
};

function resolveRequestUrl(url: string | URL): string {
  return network.isOnline() ? String(url) : UNREACHABLE_URL;
}

/** Replaces the page's `XMLHttpRequest`, which axios uses, so that requests fail while offline. */
export class DeviceHttpRequest extends XMLHttpRequest {
  override open(method: string, url: string | URL): void {
    super.open(method, resolveRequestUrl(url));
  }
}

/** Rejects unless the response status is 200. */
export async function downloadBlob(url: string, accessToken?: string): Promise<Blob> {
  const response = await fetch(resolveRequestUrl(url), {
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined,
  });
  if (response.status !== 200) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

export const createSocket: SocketFactory = (url, listeners) => {
  if (!network.isOnline()) {
    setTimeout(listeners.onClose);
    return { send: () => {}, close: () => {} };
  }

  const unsubscribe = network.subscribe(() => socket.close());
  const socket = createWebSocket(url, {
    ...listeners,
    onClose: () => {
      unsubscribe();
      listeners.onClose();
    },
  });
  return socket;
};
