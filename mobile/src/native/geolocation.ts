import { PermissionsAndroid, Platform } from 'react-native';
// The named functions in the typings do not exist at run time.
import Geolocation, {
  type GeoError,
  type GeoOptions,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';

import {
  LocationError,
  type LocationErrorCode,
  type LocationProvider,
  type LocationSample,
  type LocationWatch,
} from '../platform/location';
import type { PermissionResult } from '../platform/permissions';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;
const TIMEOUT = 3;

/** The defaults are no timeout and a cached position of any age. */
const CURRENT_POSITION_OPTIONS: GeoOptions = {
  enableHighAccuracy: true,
  timeout: 15_000,
  maximumAge: 10_000,
  // Android continues with GPS when the user declines Google's accuracy dialog.
  forceRequestLocation: true,
};

const WATCH_OPTIONS: Record<LocationWatch['accuracy'], GeoWatchOptions> = {
  high: { enableHighAccuracy: true, distanceFilter: 0, interval: 1000, fastestInterval: 1000 },
  balanced: { enableHighAccuracy: false, distanceFilter: 25, interval: 10_000 },
};

function toSample({ coords, timestamp }: GeoPosition): LocationSample {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractions of a millisecond.
    timestampMs: Math.round(timestamp),
  };
}

function toErrorCode({ code, message }: GeoError): LocationErrorCode {
  switch (code) {
    case PERMISSION_DENIED:
      return 'denied';
    case POSITION_UNAVAILABLE:
      // Android uses this code only when location is off; iOS also when it has no fix yet.
      return Platform.OS === 'android' || message.includes('turned off')
        ? 'disabled'
        : 'unavailable';
    case TIMEOUT:
      return 'timeout';
    default:
      return 'unavailable';
  }
}

async function requestAndroidPermission(): Promise<PermissionResult> {
  // Android 12 ignores a request for the fine permission alone.
  const statuses = Object.values(
    await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]),
  );

  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

/** iOS prompts once, so every refusal is final. */
async function requestIosPermission(): Promise<PermissionResult> {
  const status = await Geolocation.requestAuthorization('whenInUse');
  return status === 'granted' ? 'granted' : 'blocked';
}

export const locationProvider: LocationProvider = {
  requestPermission: () =>
    Platform.OS === 'android' ? requestAndroidPermission() : requestIosPermission(),

  hasPermission: async () =>
    Platform.OS === 'android'
      ? PermissionsAndroid.check(ACCESS_COARSE_LOCATION)
      : (await requestIosPermission()) === 'granted',

  getCurrentSample: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        position => resolve(toSample(position)),
        error => reject(new LocationError(toErrorCode(error))),
        CURRENT_POSITION_OPTIONS,
      );
    }),

  startWatch: ({ accuracy, onSample, onError }) => {
    const watchId = Geolocation.watchPosition(
      position => onSample(toSample(position)),
      error => onError(new LocationError(toErrorCode(error))),
      // The Play services provider starts after an asynchronous check that can open a dialog and
      // that `clearWatch` does not cancel. Android's LocationManager starts and stops synchronously.
      { ...WATCH_OPTIONS[accuracy], forceLocationManager: true },
    );

    // The library reuses ids, so clearing twice would stop a later watch.
    let isCleared = false;
    return () => {
      if (!isCleared) {
        isCleared = true;
        Geolocation.clearWatch(watchId);
      }
    };
  },
};
