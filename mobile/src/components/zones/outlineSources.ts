import { closeRing } from '@nabura/domain/edges';
import type { Vertex } from '@nabura/domain/edges';
import type { ZoneViolation } from '@nabura/domain/zoneRules';
import type { Zone } from '@nabura/domain/zones';

import type { Outline } from '../../location/zoneOutline';
import type { MapSource } from '../../platform/maps';
import type { Theme } from '../../styles/theme';
import { createFeature, createFeatureCollection, createZoneSource } from '../map/mapSources';

function createLineSource(id: string, lines: Vertex[][], color: string, width: number): MapSource {
  const features = lines.map(coordinates => createFeature({ type: 'LineString', coordinates }));
  return {
    id,
    data: createFeatureCollection(features),
    layers: [{ id, type: 'line', paint: { 'line-color': color, 'line-width': width } }],
  };
}

/** An outline that is incomplete or crosses itself is drawn as lines, without a fill. */
export function createOutlineSources(
  outline: Outline,
  zone: Zone | null,
  violation: ZoneViolation | null,
  theme: Theme,
): MapSource[] {
  const zones = zone && !violation?.crossingEdges ? [zone] : [];
  const unfilledRings = zones.length > 0 ? [] : outline.flat().filter(ring => ring.length > 1);
  return [
    createZoneSource(zones, theme),
    createLineSource('unfilled-rings', unfilledRings.map(closeRing), theme.colors.link, 2),
    createLineSource('crossing-edges', violation?.crossingEdges ?? [], theme.colors.danger, 4),
  ];
}
