import { useSyncExternalStore } from 'react';

import { useSession } from '../context/SessionContext';
import type { DeviceSettings } from '../offline/deviceSettings';

export function useDeviceSettings(): DeviceSettings {
  const { deviceSettings } = useSession();
  return useSyncExternalStore(deviceSettings.subscribe, deviceSettings.getSettings);
}
