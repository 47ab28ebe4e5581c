import { NABURA_API_URL, NABURA_LINK_HOST, NABURA_MAPBOX_TOKEN } from '@env';

import { systemClock } from '../platform/clock';
import { createWebSocket } from '../platform/network';
import type { Platform } from '../platform/platform';
import { createAppConfig } from './appConfig';
import { createLifecycle } from './appState';
import { createKeyValueStore } from './asyncStorage';
import { AuthenticatedImage } from './AuthenticatedImage';
import { camera } from './camera/visionCamera';
import { createCrashReporter } from './crashlytics';
import { createMaps } from './createMaps';
import { createDatePicker } from './dateTimePicker';
import { documentPicker } from './documentPicker';
import { locationProvider } from './geolocation';
import { tokenStore } from './keychain';
import { links } from './linking';
import { createNetwork } from './netInfo';
import { createLocalNotifications } from './notifee';
import { photoPicker } from './photos/imagePicker';
import { photoFiles } from './photos/photoFiles';
import { randomSource } from './randomValues';
import { sharing } from './share';
import { systemServices } from './systemServices';

/** Android also runs this without an activity, to deliver a notification event. */
export function createNativePlatform(): Platform {
  // First, so that its error handler covers the other adapters.
  const crashReporter = createCrashReporter();
  const config = createAppConfig({ apiUrl: NABURA_API_URL, linkHost: NABURA_LINK_HOST });
  const network = createNetwork(config.apiUrl);

  return {
    config,
    AuthenticatedImage,
    camera,
    clock: systemClock,
    crashReporter,
    createSocket: createWebSocket,
    datePicker: createDatePicker(),
    documentPicker,
    keyValueStore: createKeyValueStore('nabura'),
    lifecycle: createLifecycle(),
    links,
    location: locationProvider,
    maps: createMaps(NABURA_MAPBOX_TOKEN, network),
    network,
    notifications: createLocalNotifications(),
    photoFiles,
    photoPicker,
    random: randomSource,
    sharing,
    system: systemServices,
    tokenStore,
  };
}
