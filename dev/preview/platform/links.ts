import { createEmitter } from '../../../mobile/src/platform/subscriptions';
import type { Links } from '../../../mobile/src/platform/system';
import { deviceStore } from '../device/deviceState';

const LINK_PREFIX_PATTERN = /^(nabura:\/\/|https?:\/\/[^/]+)\/*/;

const linkEmitter = createEmitter<string>();

/**
 * Brings the app to the foreground at `url`. In a browser, React Navigation ignores
 * `linking.subscribe` and follows the page's history instead.
 */
export function navigateToLink(url: string): void {
  deviceStore.setState({ isInForeground: true });
  window.history.pushState(null, '', url.replace(LINK_PREFIX_PATTERN, '/'));
  window.dispatchEvent(new PopStateEvent('popstate'));
}

export function openLink(url: string): void {
  linkEmitter.emit(url);
  navigateToLink(url);
}

export const links: Links = {
  getInitialUrl: async () => null,
  subscribe: linkEmitter.subscribe,
  openUrl: async url => {
    window.open(url, '_blank', 'noopener');
  },
};
