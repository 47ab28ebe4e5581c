import type { BoundingBox, Position } from '@nabura/domain/geometry';

/** The mean radius, which `measureDistanceM` also uses. */
const EARTH_RADIUS_M = 6_371_008.8;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Returns the smallest box around the circle, cut off at the poles and the antimeridian. */
export function getCircleBoundingBox({ lat, lng }: Position, radiusM: number): BoundingBox {
  const angle = radiusM / EARTH_RADIUS_M;
  const lngSine = Math.sin(angle) / Math.cos(lat / DEGREES_PER_RADIAN);
  const latMargin = angle * DEGREES_PER_RADIAN;
  const lngMargin = lngSine < 1 ? Math.asin(lngSine) * DEGREES_PER_RADIAN : 360;

  return [
    Math.max(lng - lngMargin, -180),
    Math.max(lat - latMargin, -90),
    Math.min(lng + lngMargin, 180),
    Math.min(lat + latMargin, 90),
  ];
}

/**
 * Returns the SQL condition that the columns `lat` and `lng` lie within `radiusM` of a position.
 * The haversine formula costs a fraction of `ST_DWithin` on geography.
 */
export function matchCircle(latParameter: string, lngParameter: string, radiusM: number): string {
  const maxHaversine = Math.sin(radiusM / EARTH_RADIUS_M / 2) ** 2;
  return `sin(radians(lat - ${latParameter}) / 2) ^ 2
    + cos(radians(lat)) * cos(radians(${latParameter})) * sin(radians(lng - ${lngParameter}) / 2) ^ 2
    <= ${maxHaversine}`;
}
