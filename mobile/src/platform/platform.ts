import type { ComponentType } from 'react';

import type { Camera } from './camera';
import type { Clock } from './clock';
import type { DatePicker } from './datePicker';
import type { CrashReporter } from './diagnostics';
import type { DocumentPicker, Sharing } from './documents';
import type { LocationProvider } from './location';
import type { Maps } from './maps';
import type { Network, SocketFactory } from './network';
import type { LocalNotifications } from './notifications';
import type { AuthenticatedImageProps, PhotoFiles, PhotoPicker } from './photos';
import type { KeyValueStore, TokenStore } from './storage';
import type { Lifecycle, Links, RandomSource, SystemServices } from './system';

export interface AppConfig {
  /** Without a trailing slash. */
  apiUrl: string;
  /** The host of invite and project links. */
  linkHost: string;
  appVersion: string;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface Platform {
  config: AppConfig;
  AuthenticatedImage: ComponentType<AuthenticatedImageProps>;
  camera: Camera;
  clock: Clock;
  crashReporter: CrashReporter;
  createSocket: SocketFactory;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  links: Links;
  location: LocationProvider;
  maps: Maps;
  network: Network;
  notifications: LocalNotifications;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  random: RandomSource;
  sharing: Sharing;
  system: SystemServices;
  tokenStore: TokenStore;
}
