import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapViewHandle } from '../platform/maps';

const CAMERA_ANIMATION_MS = 400;

/** Returns the `ref` for a `BaseMap` and a function that moves its camera. */
export function useMapCamera() {
  const mapRef = useRef<MapViewHandle>(null);
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  const moveCamera = useCallback(
    (camera: MapCamera) => mapRef.current?.moveCamera(camera, durationMs),
    [durationMs],
  );
  return { mapRef, moveCamera };
}
