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

/** Returns the zone, the first edge of an outline that is not a zone yet, and the crossing edges. */
export function createOutlineSources(
  outline: Outline,
  zone: Zone | null,
  violation: ZoneViolation | null,
  theme: Theme,
): MapSource[] {
  const openLines = zone ? [] : outline.flat().filter(corners => corners.length > 1);
  return [
    createZoneSource(zone ? [zone] : [], theme),
    createLineSource('first-edge', openLines, theme.colors.link, 2),
    createLineSource('crossing-edges', violation?.crossingEdges ?? [], theme.colors.danger, 4),
  ];
}
