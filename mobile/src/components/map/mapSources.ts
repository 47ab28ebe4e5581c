import { toCoordinates } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';
import type { Zone } from '@nabura/domain/zones';
import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';

import type { MapSource } from '../../platform/maps';
import type { Theme } from '../../styles/theme';

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(position: Position, properties?: GeoJsonProperties): Feature {
  return createFeature({ type: 'Point', coordinates: toCoordinates(position) }, properties);
}

export function createFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function createZoneSource(zones: Zone[], { colors }: Theme): MapSource {
  return {
    id: 'zones',
    data: createFeatureCollection(zones.map(zone => createFeature(zone))),
    layers: [
      {
        id: 'zone-fill',
        type: 'fill',
        paint: { 'fill-color': colors.primary, 'fill-opacity': 0.14 },
      },
      {
        id: 'zone-outline',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.link, 'line-width': 2 },
      },
    ],
  };
}

/** The user's position as a dot with a halo. */
export function createPositionSource(position: Position | null, { colors }: Theme): MapSource {
  return {
    id: 'position',
    data: createFeatureCollection(position ? [createPointFeature(position)] : []),
    layers: [
      {
        id: 'position-halo',
        type: 'circle',
        paint: { 'circle-radius': 20, 'circle-color': colors.primary, 'circle-opacity': 0.3 },
      },
      {
        id: 'position-dot',
        type: 'circle',
        paint: {
          'circle-radius': 7,
          'circle-color': colors.link,
          'circle-stroke-width': 2.5,
          'circle-stroke-color': colors.onMedia,
        },
      },
    ],
  };
}
