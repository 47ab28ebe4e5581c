import type { Position } from '@nabura/domain/geometry';
import { useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/common/ToastProvider';
import { useSheets } from '../components/sheets/SheetProvider';
import { useAccount } from '../context/AccountContext';
import { usePlatform } from '../context/PlatformContext';
import type { LocationState } from '../location/locationTracker';
import { LocationError } from '../platform/location';
import type { LocationSample } from '../platform/location';

export function useLocationState(): LocationState {
  const { locationTracker } = useAccount();
  return useSyncExternalStore(locationTracker.subscribe, locationTracker.getState);
}

/** Returns the last known position. It is exact, so it is for display and never for a query. */
export function usePosition(): Position | null {
  const { locationTracker } = useAccount();
  return useSyncExternalStore(locationTracker.subscribe, () => locationTracker.getState().position);
}

/**
 * Returns a function that asks for the location permission unless it is granted, offers the system
 * settings when it is blocked, and resolves with whether it is granted.
 */
export function useEnsureLocationPermission(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const { locationTracker } = useAccount();
  const { askConfirmation } = useSheets();

  return async function ensureLocationPermission() {
    const previousPermission = locationTracker.getState().permission;
    if (previousPermission === 'granted') {
      return true;
    }

    const permission = await locationTracker.requestPermission();
    if (permission === 'blocked' && previousPermission !== 'undetermined') {
      const shouldOpenSettings = await askConfirmation({
        title: t('location.allow'),
        message: t('location.blockedMessage'),
        confirmLabel: t('actions.openSettings'),
        cancelLabel: t('actions.notNow'),
      });
      if (shouldOpenSettings) {
        system.openAppSettings();
      }
    }
    return permission === 'granted';
  };
}

/** `locateDevice` resolves with a fresh sample, or with null after it has told the user why not. */
export function useLocateDevice() {
  const { t } = useTranslation();
  const { location } = usePlatform();
  const { showToast } = useToast();
  const ensureLocationPermission = useEnsureLocationPermission();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<LocationSample | null> {
    if (!(await ensureLocationPermission())) {
      return null;
    }

    setIsLocating(true);
    try {
      return await location.getCurrentSample();
    } catch (error) {
      const isDisabled = error instanceof LocationError && error.code === 'disabled';
      showToast(t(isDisabled ? 'location.disabled' : 'location.unavailable'), 'error');
      return null;
    } finally {
      setIsLocating(false);
    }
  }

  return { locateDevice, isLocating };
}
