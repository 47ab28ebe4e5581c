import { area } from '@turf/area';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { z } from 'zod';

import { isRingClosed, listEdges, measureEdgeDistanceM } from './edges';
import type { Vertex } from './edges';
import { latitudeSchema, longitudeSchema, toCoordinates } from './geometry';
import type { BoundingBox, Position } from './geometry';
import { describeRule } from './validation';
import { findZoneViolation, ZONE_RULE_DESCRIPTIONS } from './zoneRules';

/** An altitude is accepted and dropped. */
const vertexSchema = z
  .tuple([longitudeSchema, latitudeSchema], z.number())
  .overwrite(([lng, lat]) => [lng, lat]);

const ringSchema = z
  .array(vertexSchema)
  .min(4)
  .refine(isRingClosed, describeRule('ringNotClosed', 'must end at its first vertex'));

const polygonCoordinatesSchema = z.array(ringSchema).min(1);

const zoneGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonCoordinatesSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(polygonCoordinatesSchema).min(1),
  }),
]);
export type Zone = z.infer<typeof zoneGeometrySchema>;

export const zoneSchema = zoneGeometrySchema.superRefine((zone, context) => {
  const rule = context.issues.length === 0 && findZoneViolation(listZonePolygons(zone))?.rule;
  if (rule) {
    context.addIssue({ code: 'custom', ...describeRule(rule, ZONE_RULE_DESCRIPTIONS[rule]) });
  }
});

/** Returns a Polygon for one polygon, and a MultiPolygon otherwise. */
export function createZone(polygons: Vertex[][][]): Zone {
  const [polygon] = polygons;
  return polygon && polygons.length === 1
    ? { type: 'Polygon', coordinates: polygon }
    : { type: 'MultiPolygon', coordinates: polygons };
}

/** Returns each polygon as its outer ring followed by its holes. */
export function listZonePolygons(zone: Zone) {
  return zone.type === 'Polygon' ? [zone.coordinates] : zone.coordinates;
}

export function isInsideZone(position: Position, zone: Zone): boolean {
  return booleanPointInPolygon(toCoordinates(position), zone);
}

export function getZoneBoundingBox(zone: Zone): BoundingBox {
  return bbox(zone) as BoundingBox;
}

/** Returns the outer rings and the holes of all polygons. */
export function listZoneRings(zone: Zone) {
  return listZonePolygons(zone).flat();
}

/** Returns the distance to the zone's nearest edge, or 0 inside the zone. */
export function measureZoneDistanceM(position: Position, zone: Zone): number {
  if (isInsideZone(position, zone)) {
    return 0;
  }
  return listZoneRings(zone)
    .flatMap(listEdges)
    .reduce((minimum, edge) => Math.min(minimum, measureEdgeDistanceM(position, edge)), Infinity);
}

export function measureZoneAreaM2(zone: Zone): number {
  return area(zone);
}
