import type { BoundingBox } from '@nabura/domain/geometry';
import type { Zone } from '@nabura/domain/zones';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { createZoneCamera, OVERVIEW_CAMERA } from '../../components/map/mapCameras';
import type { MapCamera, MapViewport } from '../../platform/maps';
import { useJoinedProjects } from '../useJoinedProjects';
import { usePosition } from '../useLocation';
import { useMapCamera } from '../useMapCamera';

const PATTERN_ZOOM = 13.7;

/** Aims a map at `zone`, or else the user, or else their first project, until they move it. */
export function usePatternMap(zone?: Zone) {
  const position = usePosition();
  const joinedZone = useJoinedProjects()?.[0]?.zone;
  const { mapRef, moveCamera } = useMapCamera();
  const [bounds, setBounds] = useState<BoundingBox | null>(null);
  const hasUserMovedMap = useRef(false);

  function selectCamera(): MapCamera {
    if (zone) {
      return createZoneCamera(zone);
    }
    if (position) {
      return { center: position, zoom: PATTERN_ZOOM };
    }
    return joinedZone ? createZoneCamera(joinedZone) : OVERVIEW_CAMERA;
  }

  const resetCamera = useEffectEvent(() => {
    if (!hasUserMovedMap.current) {
      moveCamera(selectCamera());
    }
  });
  const subjectCount = [zone, position, joinedZone].filter(Boolean).length;
  useEffect(() => {
    resetCamera();
  }, [subjectCount]);

  const mapProps = {
    ref: mapRef,
    initialCamera: selectCamera(),
    onViewportChange: (viewport: MapViewport) => setBounds(viewport.bounds),
    onGestureStart: () => {
      hasUserMovedMap.current = true;
    },
  };
  return { bounds, mapProps };
}
