import { measureDistanceM, type BoundingBox, type Position } from '@nabura/domain/geometry';
import type { Feature } from 'geojson';

export const DEFAULT_ZOOM = 15;
export const MAX_ZOOM = 19;

export function toPosition([lng = 0, lat = 0]: number[]): Position {
  return { lat, lng };
}

/** A map reports longitudes beyond ±180 when it shows more than one copy of the world. */
export function toBoundingBox(southWest: Position, northEast: Position): BoundingBox {
  const clampLongitude = (lng: number) => Math.min(180, Math.max(-180, lng));
  return [
    clampLongitude(southWest.lng),
    southWest.lat,
    clampLongitude(northEast.lng),
    northEast.lat,
  ];
}

/** Returns the point feature nearest to `position`, or undefined without one in `maxDistanceM`. */
export function findNearestPoint(
  features: Feature[],
  position: Position,
  maxDistanceM = Infinity,
): Feature | undefined {
  let nearestFeature: Feature | undefined;
  let nearestDistanceM = maxDistanceM;

  for (const feature of features) {
    if (feature.geometry.type === 'Point') {
      const distanceM = measureDistanceM(position, toPosition(feature.geometry.coordinates));
      if (distanceM < nearestDistanceM) {
        nearestFeature = feature;
        nearestDistanceM = distanceM;
      }
    }
  }

  return nearestFeature;
}
