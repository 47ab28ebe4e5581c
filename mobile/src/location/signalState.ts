import { SECOND_MS } from '@nabura/domain/time';

import type { LocationSample } from '../platform/location';
import type { LocationState } from './locationTracker';
import { isAccurate } from './sampling';

/** Neither system reports an approximate grant, but both then give an accuracy of 1 km or worse. */
const APPROXIMATE_ACCURACY_M = 1000;
const SIGNAL_TIMEOUT_MS = 20 * SECOND_MS;

export type SignalState = 'denied' | 'disabled' | 'searching' | 'approximate' | 'weak' | 'good';

export function getSignalState(
  { permission, errorCode }: Pick<LocationState, 'permission' | 'errorCode'>,
  lastSample: LocationSample | null,
  nowMs: number,
): SignalState {
  if (permission !== 'granted' || errorCode === 'denied') {
    return 'denied';
  }
  if (errorCode === 'disabled') {
    return 'disabled';
  }
  if (!lastSample) {
    return 'searching';
  }
  if (lastSample.accuracyM >= APPROXIMATE_ACCURACY_M) {
    return 'approximate';
  }

  const isRecent = nowMs - lastSample.timestampMs < SIGNAL_TIMEOUT_MS;
  return isRecent && isAccurate(lastSample) ? 'good' : 'weak';
}
