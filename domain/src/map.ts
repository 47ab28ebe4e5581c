import { z } from 'zod';

import { contributionTypeSchema } from './contributions';
import { boundingBoxParameterSchema, positionSchema } from './geometry';
import type { BoundingBox } from './geometry';
import { idSchema } from './primitives';
import { projectSchema } from './projects';

export const MAP_MAX_PIN_COUNT = 500;
/** For privacy the phone sends no bbox under 0.02 degrees, so zooming in cannot narrow it further. */
const SMALLEST_BBOX_MAX_SPAN_DEGREES = 0.021;
const SMALLEST_BBOX_MAX_PIN_COUNT = 5000;
/** `GET /map` returns the zones of this many projects at most, the newest first. */
export const MAP_MAX_ZONE_COUNT = 100;

export const mapQuerySchema = z.object({
  bbox: boundingBoxParameterSchema,
  type: contributionTypeSchema.optional(),
});
export type MapQuery = z.infer<typeof mapQuerySchema>;

export const mapPinSchema = positionSchema.extend({
  id: idSchema,
  type: contributionTypeSchema,
  likeCount: z.int(),
});
export type MapPin = z.infer<typeof mapPinSchema>;

export const mapClusterSchema = positionSchema.extend({ count: z.int() });
export type MapCluster = z.infer<typeof mapClusterSchema>;

export const mapZoneSchema = projectSchema.pick({ id: true, title: true, zone: true });

export const mapContentSchema = z.object({
  pins: z.array(mapPinSchema),
  clusters: z.array(mapClusterSchema),
  zones: z.array(mapZoneSchema),
});
export type MapContent = z.infer<typeof mapContentSchema>;

/** Returns the length of the longer side. */
export function measureSpanDegrees([west, south, east, north]: BoundingBox): number {
  return Math.max(east - west, north - south);
}

/** With more contributions than this in the bbox, `GET /map` returns clusters instead of pins. */
export function getMaxPinCount(boundingBox: BoundingBox): number {
  const isSmallest = measureSpanDegrees(boundingBox) <= SMALLEST_BBOX_MAX_SPAN_DEGREES;
  return isSmallest ? SMALLEST_BBOX_MAX_PIN_COUNT : MAP_MAX_PIN_COUNT;
}
