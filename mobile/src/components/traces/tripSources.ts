import { toCoordinates } from '@nabura/domain/geometry';
import type { BoundingBox, Position } from '@nabura/domain/geometry';
import { bbox } from '@turf/bbox';
import { circle } from '@turf/circle';
import type { Feature } from 'geojson';

import type { TripLine } from '../../location/liveLine';
import { getTrimmingCircle } from '../../location/privacyZones';
import type { Circle, ZoneGeometry } from '../../location/privacyZones';
import type { MapCamera, MapSource } from '../../platform/maps';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { MAP_PADDING } from '../map/mapCameras';
import { createFeature, createFeatureCollection } from '../map/mapSources';

export const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' };

type Part = keyof TripLine | 'zone' | 'trimmingCircle';

function matchPart(part: Part): unknown[] {
  return ['==', ['get', 'part'], part];
}

function createLineFeatures(lines: Position[][], part: Part): Feature[] {
  return lines.map(line =>
    createFeature({ type: 'LineString', coordinates: line.map(toCoordinates) }, { part }),
  );
}

function createCircleFeature({ center, radiusM }: Circle, part: Part): Feature {
  return circle(toCoordinates(center), radiusM, { units: 'meters', properties: { part } });
}

/** The shared part as a solid line and the hidden part as a dotted one. */
export function createTripSource(id: string, line: TripLine, { colors }: Theme): MapSource {
  return {
    id,
    data: createFeatureCollection([
      ...createLineFeatures(line.hidden, 'hidden'),
      ...createLineFeatures(line.shared, 'shared'),
    ]),
    layers: [
      {
        id: `${id}-hidden`,
        type: 'line',
        filter: matchPart('hidden'),
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': colors.textMuted, 'line-width': 4, 'line-dasharray': [0.1, 2] },
      },
      {
        id: `${id}-shared`,
        type: 'line',
        filter: matchPart('shared'),
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': colors.link, 'line-width': 6 },
      },
    ],
  };
}

/** Each zone as a shaded disc inside the dashed circle that is cut out for it. */
export function createPrivacyZoneSource(zones: ZoneGeometry[], { colors }: Theme): MapSource {
  return {
    id: 'privacy-zones',
    data: createFeatureCollection(
      zones.flatMap(zone => [
        createCircleFeature(getTrimmingCircle(zone), 'trimmingCircle'),
        createCircleFeature(zone, 'zone'),
      ]),
    ),
    layers: [
      {
        id: 'privacy-zone-fill',
        type: 'fill',
        paint: { 'fill-color': colors.textMuted, 'fill-opacity': 0.14 },
      },
      {
        id: 'privacy-zone-outline',
        type: 'line',
        filter: matchPart('trimmingCircle'),
        paint: { 'line-color': colors.textMuted, 'line-width': 1.5, 'line-dasharray': [3, 2] },
      },
    ],
  };
}

/** The extra padding keeps the features clear of the map's logo. */
export function createSourceCamera(source: MapSource): MapCamera {
  const padding = { ...MAP_PADDING, bottom: MAP_PADDING.bottom + spacing.md };
  return { bounds: bbox(source.data) as BoundingBox, padding };
}
