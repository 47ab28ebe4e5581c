import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Maps, MapViewProps } from '../../platform/maps';
import type { Network } from '../../platform/network';
import type { KeyValueStore } from '../../platform/storage';
import { MapboxMap } from './MapboxMap';
import { createMapboxSdk } from './mapboxSdk';
import { useCameraController } from './useCameraController';

export function createMapboxMaps(
  accessToken: string,
  network: Network,
  store: KeyValueStore,
): Maps {
  const sdk = createMapboxSdk(accessToken, store);

  function MapboxMapView({ ref, initialCamera, ...mapProps }: MapViewProps) {
    const isSdkReady = useSyncExternalStore(sdk.subscribeToReady, sdk.isReady);
    const [hasBaseMap, setHasBaseMap] = useState(true);
    const cameraController = useCameraController(initialCamera, ref);

    useEffect(() => sdk.initializeSdk(), []);

    useEffect(
      () =>
        network.subscribe(isOnline => {
          if (isOnline) {
            setHasBaseMap(true);
          }
        }),
      [],
    );

    if (!isSdkReady) {
      return null;
    }

    return (
      <MapboxMap
        // A native map whose style failed to load does not draw layers on a later style.
        key={`${mapProps.colorScheme}:${hasBaseMap}`}
        {...mapProps}
        cameraController={cameraController}
        hasBaseMap={hasBaseMap}
        onStyleFailure={() => setHasBaseMap(false)}
      />
    );
  }

  return { MapView: MapboxMapView, setTelemetryEnabled: sdk.setTelemetryEnabled };
}
