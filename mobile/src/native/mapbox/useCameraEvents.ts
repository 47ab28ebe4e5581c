import type { MapState } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';

import { systemClock } from '../../platform/clock';
import type { MapViewport } from '../../platform/maps';
import { toBoundingBox, toPosition } from '../mapGeometry';
import { createObservableValue } from '../observableValue';

const DEBOUNCE_DELAY_MS = 150;

interface CameraListeners {
  onViewportChange: (viewport: MapViewport) => void;
  onGestureStart?: () => void;
}

function toViewport({ properties }: MapState): MapViewport {
  return {
    center: toPosition(properties.center),
    zoom: properties.zoom,
    bounds: toBoundingBox(toPosition(properties.bounds.sw), toPosition(properties.bounds.ne)),
  };
}

/**
 * Returns the handler for `onCameraChanged` and `onMapIdle`. The idle event alone does not mean
 * "the camera came to rest": it waits for tiles, and repeats after each change of source data.
 */
export function useCameraEvents(
  isStyleLoaded: boolean,
  listeners: CameraListeners,
): (state: MapState) => void {
  const [mapState] = useState(() => createObservableValue<MapState | null>(null));
  const reportViewport = useEffectEvent(listeners.onViewportChange);
  const reportGestureStart = useEffectEvent(() => listeners.onGestureStart?.());

  useEffect(() => {
    if (!isStyleLoaded) {
      return undefined;
    }

    let isGestureReported = false;
    let reportedBounds = '';
    let cancelTimer = () => {};

    function handleRest(viewport: MapViewport): void {
      isGestureReported = false;
      if (viewport.bounds.join() !== reportedBounds) {
        reportedBounds = viewport.bounds.join();
        reportViewport(viewport);
      }
    }

    function handleState(state: MapState | null): void {
      if (!state) {
        return;
      }
      if (state.gestures.isGestureActive && !isGestureReported) {
        isGestureReported = true;
        reportGestureStart();
      }

      cancelTimer();
      cancelTimer = systemClock.startTimer(() => handleRest(toViewport(state)), DEBOUNCE_DELAY_MS);
    }

    handleState(mapState.getValue());
    const unsubscribe = mapState.subscribe(handleState);

    return () => {
      unsubscribe();
      cancelTimer();
    };
  }, [isStyleLoaded, mapState]);

  return mapState.setValue;
}
