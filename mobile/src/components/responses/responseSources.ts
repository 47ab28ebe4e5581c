import type { ResponsePin } from '@nabura/domain/responses';
import type { Zone } from '@nabura/domain/zones';

import type { MapCamera, MapLayer, MapSource } from '../../platform/maps';
import type { Tone } from '../../styles/palettes';
import type { Theme } from '../../styles/theme';
import { createClusterLayers, IS_CLUSTER } from '../map/clusterLayers';
import { createZoneCamera, MAP_PADDING, OVERVIEW_CAMERA } from '../map/mapCameras';
import { createFeatureCollection, createPointFeature } from '../map/mapSources';

const CLUSTERING = { radius: 44, maxZoom: 16 };

/** About 60 m, so that a single pin is shown with its street. */
const CAMERA_MARGIN_DEGREES = 0.0006;

export interface PinGroup {
  /** Unique among the groups of one map. */
  tone: Tone;
  pins: ResponsePin[];
  isClustered?: boolean;
}

export function createResponseSource(
  { tone, pins, isClustered }: PinGroup,
  theme: Theme,
): MapSource {
  const id = `responses-${tone}`;
  const pinLayer: MapLayer = {
    id: `${id}-pin`,
    type: 'circle',
    filter: ['!', IS_CLUSTER],
    paint: {
      'circle-radius': 8,
      'circle-color': theme.tones[tone].foreground,
      'circle-stroke-width': 2,
      'circle-stroke-color': theme.colors.background,
    },
  };

  return {
    id,
    data: createFeatureCollection(pins.map(pin => createPointFeature(pin, { responseId: pin.id }))),
    cluster: isClustered ? CLUSTERING : undefined,
    layers: [...createClusterLayers(id, theme), pinLayer],
  };
}

/** Frames the pins, or the project's zone while there are none. */
export function createPinCamera(pins: ResponsePin[], zone: Zone | undefined): MapCamera {
  if (pins.length === 0) {
    return zone ? createZoneCamera(zone) : OVERVIEW_CAMERA;
  }

  const longitudes = pins.map(pin => pin.lng);
  const latitudes = pins.map(pin => pin.lat);
  return {
    bounds: [
      Math.min(...longitudes) - CAMERA_MARGIN_DEGREES,
      Math.max(Math.min(...latitudes) - CAMERA_MARGIN_DEGREES, -90),
      Math.max(...longitudes) + CAMERA_MARGIN_DEGREES,
      Math.min(Math.max(...latitudes) + CAMERA_MARGIN_DEGREES, 90),
    ],
    padding: MAP_PADDING,
  };
}
