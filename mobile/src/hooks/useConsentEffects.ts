import { useEffect } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { useDeviceSettings } from './useDeviceSettings';

/** Passes the user's consent on to the crash reporter and the map library. */
export function useConsentEffects(): void {
  const { crashReporter, maps } = usePlatform();
  const { isCrashReportingEnabled, isMapTelemetryEnabled } = useDeviceSettings();

  useEffect(() => {
    crashReporter.setCollectionEnabled(isCrashReportingEnabled);
  }, [crashReporter, isCrashReportingEnabled]);

  useEffect(() => {
    maps.setTelemetryEnabled(isMapTelemetryEnabled);
  }, [maps, isMapTelemetryEnabled]);
}
