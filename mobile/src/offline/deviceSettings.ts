import type { Language, ThemePreference } from '@nabura/domain/users';

import type { LocationPermission } from '../location/locationTracker';
import type { CollectionDefinition, RecordStorage } from './recordStorage';

export interface DeviceSettings {
  /** Null follows the system's language. */
  language: Language | null;
  theme: ThemePreference;
  isCrashReportingEnabled: boolean;
  isMapTelemetryEnabled: boolean;
  /** The last known answer. iOS has no query for it that never prompts. */
  locationPermission: LocationPermission;
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  language: null,
  theme: 'system',
  isCrashReportingEnabled: false,
  isMapTelemetryEnabled: false,
  locationPermission: 'undetermined',
};

const SETTINGS_COLLECTION: CollectionDefinition<DeviceSettings> = {
  name: 'settings',
  isKeptAfterSignOut: true,
};
const SETTINGS_ID = 'current';

export type DeviceSettingsStore = ReturnType<typeof createDeviceSettingsStore>;

export function createDeviceSettingsStore(deviceStorage: RecordStorage) {
  const collection = deviceStorage.getCollection(SETTINGS_COLLECTION);

  function getSettings(): DeviceSettings {
    return collection.getRecord(SETTINGS_ID) ?? DEFAULT_DEVICE_SETTINGS;
  }

  return {
    getSettings,
    hasStoredSettings: () => collection.getRecord(SETTINGS_ID) !== undefined,
    updateSettings: (changes: Partial<DeviceSettings>) =>
      collection.putRecord(SETTINGS_ID, { ...getSettings(), ...changes }),
    subscribe: collection.subscribe,
  };
}
