import { measureDistanceM } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';

import type { LocationErrorCode, LocationSample, LocationWatch } from '../platform/location';
import type { PermissionResult } from '../platform/permissions';
import type { Platform } from '../platform/platform';
import { createEmitter } from '../platform/subscriptions';
import type { Unsubscribe } from '../platform/subscriptions';

/** `position` follows the samples in steps of this size, so that screens rarely render again. */
const POSITION_STEP_M = 20;

export type LocationPermission = PermissionResult | 'undetermined';

export interface LocationState {
  permission: LocationPermission;
  position: Position | null;
  /** The watch's last error, until the next sample arrives. */
  errorCode: LocationErrorCode | null;
}

export type LocationTracker = ReturnType<typeof createLocationTracker>;

/** Owns the device's single location watch, which runs only in the foreground. */
export function createLocationTracker(
  { lifecycle, location }: Platform,
  initialPermission: LocationPermission,
) {
  const stateChanges = createEmitter();
  const samples = createEmitter<LocationSample>();
  const highAccuracyRequests = new Set<object>();

  let state: LocationState = { permission: initialPermission, position: null, errorCode: null };
  let activeWatch: { accuracy: LocationWatch['accuracy']; stop: Unsubscribe } | null = null;
  let isClosed = false;

  function updateState(changes: Partial<LocationState>) {
    state = { ...state, ...changes };
    stateChanges.emit();
  }

  function handleSample(sample: LocationSample) {
    const hasMoved = !state.position || measureDistanceM(state.position, sample) >= POSITION_STEP_M;
    if (hasMoved || state.errorCode) {
      updateState({ position: { lat: sample.lat, lng: sample.lng }, errorCode: null });
    }
    samples.emit(sample);
  }

  function getRequiredAccuracy(): LocationWatch['accuracy'] | undefined {
    if (isClosed || state.permission !== 'granted' || !lifecycle.isInForeground()) {
      return undefined;
    }
    return highAccuracyRequests.size > 0 ? 'high' : 'balanced';
  }

  /** The library applies only the options of the first watch, so a change restarts it. */
  function updateWatch() {
    const accuracy = getRequiredAccuracy();
    if (accuracy === activeWatch?.accuracy) {
      return;
    }

    activeWatch?.stop();
    activeWatch = null;
    if (accuracy) {
      const onError: LocationWatch['onError'] = error => updateState({ errorCode: error.code });
      const stop = location.startWatch({ accuracy, onSample: handleSample, onError });
      activeWatch = { accuracy, stop };
    }
  }

  function setPermission(permission: LocationPermission) {
    updateState({ permission, position: permission === 'granted' ? state.position : null });
    updateWatch();
  }

  /** Picks up a change that the user made in the system settings. */
  async function refreshPermission(): Promise<void> {
    if (state.permission === 'undetermined') {
      return;
    }

    if (await location.hasPermission()) {
      setPermission('granted');
    } else if (state.permission === 'granted') {
      setPermission('denied');
    }
  }

  async function requestPermission(): Promise<PermissionResult> {
    const permission = await location.requestPermission();
    setPermission(permission);
    return permission;
  }

  /** Switches the watch to one accurate sample a second until the result is called. */
  function requireHighAccuracy(): Unsubscribe {
    const request = {};
    highAccuracyRequests.add(request);
    updateWatch();

    return () => {
      highAccuracyRequests.delete(request);
      updateWatch();
    };
  }

  const unsubscribeFromLifecycle = lifecycle.subscribe(isInForeground => {
    if (isInForeground) {
      void refreshPermission();
    } else {
      updateWatch();
    }
  });

  function closeTracker() {
    isClosed = true;
    unsubscribeFromLifecycle();
    updateWatch();
  }

  void refreshPermission();

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    subscribeToSamples: samples.subscribe,
    requestPermission,
    requireHighAccuracy,
    close: closeTracker,
  };
}
