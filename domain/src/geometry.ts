import { distance } from '@turf/distance';
import { z } from 'zod';

import { describeRule } from './validation';

/** The radius of "nearby" for the feed, projects, events and people. */
export const NEARBY_RADIUS_M = 5000;

/** PostgreSQL raises an underflow error when it squares a number such as 1e-200. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < 1e-12 ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);

export const positionSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** `z.coerce.number` would read an empty parameter as 0. */
const numberParameterSchema = z.string().trim().min(1).transform(Number);

export const positionQuerySchema = z.object({
  lat: numberParameterSchema.pipe(latitudeSchema),
  lng: numberParameterSchema.pipe(longitudeSchema),
});

export const optionalPositionQuerySchema = positionQuerySchema.partial();

/** Returns the position in `fields`, or null unless it has both coordinates. */
export function extractPosition(fields: {
  lat?: number | null;
  lng?: number | null;
}): Position | null {
  const { lat, lng } = fields;
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export const boundingBoxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    describeRule(
      'boundingBoxOrder',
      'must be west,south,east,north with west ≤ east, south ≤ north',
    ),
  );
export type BoundingBox = [west: number, south: number, east: number, north: number];

export const boundingBoxParameterSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(numberParameterSchema))
  .pipe(boundingBoxSchema);

/** Returns `position` in GeoJSON order. */
export function toCoordinates(position: Position): [lng: number, lat: number] {
  return [position.lng, position.lat];
}

/** Returns the haversine distance on the mean Earth radius. */
export function measureDistanceM(from: Position, to: Position): number {
  return distance(toCoordinates(from), toCoordinates(to), { units: 'meters' });
}

export function isInsideBoundingBox(position: Position, boundingBox: BoundingBox): boolean {
  const [west, south, east, north] = boundingBox;
  const { lat, lng } = position;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function getBoundingBoxCenter([west, south, east, north]: BoundingBox): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}
