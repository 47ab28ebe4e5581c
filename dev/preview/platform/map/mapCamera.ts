import type { Position } from '@nabura/domain/geometry';
import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

import type { MapCamera, MapViewport } from '../../../../mobile/src/platform/maps';

export function toPosition({ lat, lng }: LngLat): Position {
  return { lat, lng };
}

export function moveCamera(map: MapLibreMap, camera: MapCamera, durationMs: number): void {
  if ('bounds' in camera) {
    map.fitBounds(camera.bounds, { padding: camera.padding, duration: durationMs, linear: true });
  } else {
    map.easeTo({ center: camera.center, zoom: camera.zoom ?? map.getZoom(), duration: durationMs });
  }
}

export function getViewport(map: MapLibreMap): MapViewport {
  const bounds = map.getBounds();
  return {
    center: toPosition(map.getCenter()),
    zoom: map.getZoom(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}
