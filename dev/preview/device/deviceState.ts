import type { Position } from '@nabura/domain/geometry';
import type { ThemePreference } from '@nabura/domain/users';
import { createJSONStorage, persist, subscribeWithSelector } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { PermissionResult } from '../../../mobile/src/platform/permissions';
import type { Subscribe } from '../../../mobile/src/platform/subscriptions';
import { LANDMARKS } from '../../neighbourhood/landmarks';
import { DEVICE_STATE_STORAGE_KEY } from './storageKeys';

/** `undecided` becomes `granted` when the app asks. */
export type PermissionState = PermissionResult | 'undecided';
export type PermissionKey = 'locationPermission' | 'cameraPermission' | 'notificationPermission';
export type LocationSignal = 'good' | 'weak' | 'approximate' | 'searching' | 'disabled';

export interface DeviceState extends Record<PermissionKey, PermissionState> {
  isOnline: boolean;
  isInForeground: boolean;
  areTilesAvailable: boolean;
  isCameraAvailable: boolean;
  hasLargeText: boolean;
  position: Position;
  locationSignal: LocationSignal;
  /** How far the device's clock is ahead of real time. */
  clockOffsetMs: number;
  themePreference: ThemePreference;
}

const INITIAL_STATE: DeviceState = {
  isOnline: true,
  isInForeground: true,
  areTilesAvailable: true,
  isCameraAvailable: true,
  hasLargeText: false,
  position: LANDMARKS.home,
  locationSignal: 'good',
  locationPermission: 'granted',
  cameraPermission: 'granted',
  notificationPermission: 'undecided',
  clockOffsetMs: 0,
  themePreference: 'system',
};

/** Session storage makes each browser tab a separate device that survives a reload. */
export const deviceStore = createStore<DeviceState>()(
  subscribeWithSelector(
    persist(() => INITIAL_STATE, {
      name: DEVICE_STATE_STORAGE_KEY,
      storage: createJSONStorage(() => sessionStorage),
    }),
  ),
);

export function createStateSubscription<Key extends keyof DeviceState>(
  key: Key,
): Subscribe<DeviceState[Key]> {
  return listener =>
    deviceStore.subscribe(
      state => state[key],
      value => listener(value),
    );
}
