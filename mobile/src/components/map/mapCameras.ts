import { getZoneBoundingBox } from '@nabura/domain/zones';
import type { Zone } from '@nabura/domain/zones';

import type { MapCamera, MapInsets } from '../../platform/maps';
import { spacing } from '../../styles/tokens';

export const STREET_ZOOM = 16;
export const NEIGHBOURHOOD_ZOOM = 14.7;

export const MAP_PADDING: MapInsets = {
  top: spacing.xl,
  right: spacing.xl,
  bottom: spacing.xl,
  left: spacing.xl,
};

/** Shows the countries of the app's languages, for a user with no position and no project. */
export const OVERVIEW_CAMERA: MapCamera = { center: { lat: 50.5, lng: 5.5 }, zoom: 4.5 };

export function createZoneCamera(zone: Zone, padding: MapInsets = MAP_PADDING): MapCamera {
  return { bounds: getZoneBoundingBox(zone), padding };
}
