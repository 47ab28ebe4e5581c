import type { Position } from '@nabura/domain/geometry';
import { SECOND_MS } from '@nabura/domain/time';

import { findRoute, sampleRoute, SPEED_M_PER_S_BY_MODE } from '../../neighbourhood/routes';
import type { TravelMode } from '../../neighbourhood/routes';
import { advanceClock } from '../platform/clock';
import { deviceStore } from './deviceState';

const STEP_DEVICE_DURATION_S = 5;
const STEP_REAL_DURATION_MS = 50;

let playbackController = new AbortController();

export function stopRoute(): void {
  playbackController.abort();
}

/** Moves along the streets to `destination` while the device's clock runs 100 times as fast. */
export async function playRoute(destination: Position, mode: TravelMode): Promise<void> {
  stopRoute();
  playbackController = new AbortController();
  const { signal } = playbackController;

  const route = findRoute(deviceStore.getState().position, destination);
  const positions = sampleRoute(route, SPEED_M_PER_S_BY_MODE[mode] * STEP_DEVICE_DURATION_S);
  const startTimeMs = Date.now();

  for (const [index, position] of positions.entries()) {
    if (signal.aborted) {
      return;
    }
    advanceClock(STEP_DEVICE_DURATION_S * SECOND_MS);
    deviceStore.setState({ position });

    // After a slow frame, the overdue steps follow without a frame between them.
    const delayMs = startTimeMs + (index + 1) * STEP_REAL_DURATION_MS - Date.now();
    if (delayMs > 0) {
      await new Promise(resolve => window.setTimeout(resolve, delayMs));
    }
  }
}
