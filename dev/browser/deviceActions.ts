import type { Position } from '@nabura/domain/geometry';
import type { Page } from 'playwright-core';

import type { TravelMode } from '../neighbourhood/routes';
import type { DeviceState } from '../preview/device/deviceState';

/** Calls the page's `DeviceControls` from Node. */
export function createDeviceActions(page: Page) {
  return {
    setDeviceState: (state: Partial<DeviceState>) =>
      page.evaluate(value => window.device.store.setState(value), state),
    advanceClock: (durationMs: number) =>
      page.evaluate(value => window.device.advanceClock(value), durationMs),
    openLink: (url: string) => page.evaluate(value => window.device.openLink(value), url),
    scanCode: (text: string) => page.evaluate(value => window.device.scanCode(value), text),
    /** Resolves on arrival at `destination`. */
    playRoute: (destination: Position, mode: TravelMode = 'walk') =>
      page.evaluate(route => window.device.playRoute(route.destination, route.mode), {
        destination,
        mode,
      }),
  };
}
