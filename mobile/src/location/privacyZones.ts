import { measureDistanceM, positionSchema, toCoordinates } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';
import { createTextSchema } from '@nabura/domain/primitives';
import { destination } from '@turf/destination';
import { z } from 'zod';

import type { RandomSource } from '../platform/system';

export const MIN_ZONE_RADIUS_M = 100;
export const MAX_ZONE_RADIUS_M = 1000;
export const MAX_ZONE_OFFSET_M = 100;
export const ZONE_LABEL_MAX_LENGTH = 30;

/** Not in `domain`, because a privacy zone is never part of a request. */
export const privacyZoneInputSchema = z.object({
  label: createTextSchema(1, ZONE_LABEL_MAX_LENGTH),
  center: positionSchema,
  radiusM: z.int().min(MIN_ZONE_RADIUS_M).max(MAX_ZONE_RADIUS_M),
});
export type PrivacyZoneInput = z.infer<typeof privacyZoneInputSchema>;

export interface Circle {
  center: Position;
  radiusM: number;
}

export interface ZoneOffset {
  bearingDegrees: number;
  distanceM: number;
}

export interface ZoneGeometry extends Circle {
  /** Drawn once. Several offsets for one zone would average out to its centre. */
  offset: ZoneOffset;
}

export interface PrivacyZone extends PrivacyZoneInput, ZoneGeometry {
  id: string;
}

/** The square root makes the offset uniform over the area of the disc. */
export function createZoneOffset(random: Pick<RandomSource, 'getFraction'>): ZoneOffset {
  return {
    bearingDegrees: 360 * random.getFraction(),
    distanceM: MAX_ZONE_OFFSET_M * Math.sqrt(random.getFraction()),
  };
}

/**
 * Returns the circle that is cut out of traces. It contains the zone but has another centre,
 * because the cut ends of a few traces are enough to locate the centre of the circle.
 */
export function getTrimmingCircle({ center, radiusM, offset }: ZoneGeometry): Circle {
  const { geometry } = destination(toCoordinates(center), offset.distanceM, offset.bearingDegrees, {
    units: 'meters',
  });
  const [lng, lat] = geometry.coordinates as [number, number];
  return { center: { lat, lng }, radiusM: radiusM + MAX_ZONE_OFFSET_M };
}

export function isInsideCircle(position: Position, { center, radiusM }: Circle): boolean {
  return measureDistanceM(center, position) <= radiusM;
}
