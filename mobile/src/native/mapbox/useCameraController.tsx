import { toCoordinates } from '@nabura/domain/geometry';
import { Camera, type CameraStop } from '@rnmapbox/maps';
import { createRef, useImperativeHandle, useState, type ComponentType, type Ref } from 'react';

import type { MapCamera, MapInsets, MapViewHandle } from '../../platform/maps';
import { DEFAULT_ZOOM, MAX_ZOOM } from '../mapGeometry';

const NO_INSETS: MapInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** Outlives the native map, which mounts after layout and again after each change of style. */
export interface CameraController extends MapViewHandle {
  /** A child of the native map. It starts at the last requested or saved camera. */
  NativeCamera: ComponentType;
  saveCamera: (camera: MapCamera) => void;
}

function toPadding({ top, right, bottom, left }: MapInsets): CameraStop['padding'] {
  return { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
}

function toCameraStop(camera: MapCamera): CameraStop {
  if ('bounds' in camera) {
    const [west, south, east, north] = camera.bounds;
    return { bounds: { sw: [west, south], ne: [east, north] }, padding: toPadding(camera.padding) };
  }

  return {
    centerCoordinate: toCoordinates(camera.center),
    zoomLevel: camera.zoom,
    // Mapbox would otherwise keep the padding of an earlier stop.
    padding: toPadding(NO_INSETS),
  };
}

function createCameraController(initialCamera: MapCamera): CameraController {
  const cameraRef = createRef<Camera>();
  let startStop: CameraStop = { zoomLevel: DEFAULT_ZOOM };

  function saveCamera(camera: MapCamera): void {
    const zoom = startStop.zoomLevel ?? DEFAULT_ZOOM;
    startStop = toCameraStop(
      'center' in camera ? { ...camera, zoom: camera.zoom ?? zoom } : camera,
    );
  }

  function NativeCamera() {
    const [defaultSettings] = useState(startStop);
    return <Camera ref={cameraRef} defaultSettings={defaultSettings} maxZoomLevel={MAX_ZOOM} />;
  }

  saveCamera(initialCamera);

  return {
    NativeCamera,
    saveCamera,
    moveCamera: (camera, durationMs) => {
      saveCamera(camera);
      cameraRef.current?.setCamera({
        ...toCameraStop(camera),
        animationDuration: durationMs,
        animationMode: durationMs > 0 ? 'easeTo' : 'none',
      });
    },
  };
}

export function useCameraController(
  initialCamera: MapCamera,
  ref: Ref<MapViewHandle> | undefined,
): CameraController {
  const [controller] = useState(() => createCameraController(initialCamera));
  useImperativeHandle(ref, () => ({ moveCamera: controller.moveCamera }), [controller]);

  return controller;
}
