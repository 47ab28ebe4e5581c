import type { Maps } from '../platform/maps';
import type { Network } from '../platform/network';
import { createKeyValueStore } from './asyncStorage';
import { createMapboxMaps } from './mapbox/createMapboxMaps';
import type * as SchematicMapModule from './schematicMap/SchematicMapView';

/** Mapbox crashes on Android when it creates a map without `mapboxToken`. */
export function createMaps(mapboxToken: string | undefined, network: Network): Maps {
  if (mapboxToken) {
    return createMapboxMaps(mapboxToken, network, createKeyValueStore('mapbox'));
  }

  if (__DEV__) {
    // Metro omits a module that is required inside this block from release bundles.
    const { SchematicMapView } =
      require('./schematicMap/SchematicMapView') as typeof SchematicMapModule;
    return { MapView: SchematicMapView, setTelemetryEnabled: () => {} };
  }

  throw new Error('NABURA_MAPBOX_TOKEN must be set for a release build');
}
