import { version as appVersion } from '../../../mobile/package.json';
import type { Platform } from '../../../mobile/src/platform/platform';
import type { RandomSource, SystemServices } from '../../../mobile/src/platform/system';
import { API_PATH } from '../../stack/toolsClient';
import { showBanner } from '../device/banners';
import { createStateSubscription, deviceStore } from '../device/deviceState';
import { AuthenticatedImage } from './AuthenticatedImage';
import { camera } from './camera';
import { clock } from './clock';
import { DatePickerView } from './DatePickerView';
import { documentPicker, sharing } from './documents';
import { links } from './links';
import { location } from './location';
import { MapView } from './map/MapView';
import { createSocket, network } from './network';
import { createNotifications } from './notifications';
import { photoFiles, photoPicker } from './photos';
import { keyValueStore, tokenStore } from './storage';

const random: RandomSource = {
  createUuid: () => crypto.randomUUID(),
  getFraction: () => Number(crypto.getRandomValues(new Uint32Array(1))[0]) / 2 ** 32,
};

const system: SystemServices = {
  getPreferredLocales: () => [...navigator.languages],
  applyThemePreference: themePreference => deviceStore.setState({ themePreference }),
  hideSplashScreen: () => document.getElementById('splash')?.remove(),
  openAppSettings: () =>
    showBanner({
      id: 'settings',
      title: 'System settings',
      body: 'Change the permissions in the controls beside the phone.',
    }),
  // The preview's screen never locks.
  setKeepAwake: () => {},
};

export function createPreviewPlatform(): Platform {
  return {
    config: { apiUrl: window.location.origin + API_PATH, linkHost: LINK_HOST, appVersion },
    AuthenticatedImage,
    camera,
    clock,
    crashReporter: { setCollectionEnabled: () => {}, recordError: console.error },
    createSocket,
    datePicker: { presentation: 'view', DatePickerView },
    documentPicker,
    keyValueStore,
    lifecycle: {
      isInForeground: () => deviceStore.getState().isInForeground,
      subscribe: createStateSubscription('isInForeground'),
    },
    links,
    location,
    maps: { MapView, setTelemetryEnabled: () => {} },
    network,
    notifications: createNotifications(),
    photoFiles,
    photoPicker,
    random,
    sharing,
    system,
    tokenStore,
  };
}
