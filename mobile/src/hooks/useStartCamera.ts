import { useEffect, useEffectEvent, useRef } from 'react';

import {
  createZoneCamera,
  NEIGHBOURHOOD_ZOOM,
  OVERVIEW_CAMERA,
} from '../components/map/mapCameras';
import type { MapCamera, MapInsets } from '../platform/maps';
import { useJoinedProjects } from './useJoinedProjects';
import { usePosition } from './useLocation';

/**
 * Returns where the map starts: at the user, or else on their project's zone. The camera also
 * moves there when either becomes known later, until `releaseCamera` is called.
 */
export function useStartCamera(moveCamera: (camera: MapCamera) => void, zonePadding: MapInsets) {
  const position = usePosition();
  const joinedProjects = useJoinedProjects() ?? [];
  const project = joinedProjects.find(({ status }) => status === 'active') ?? joinedProjects[0];
  const isReleased = useRef(false);

  function selectCamera(): MapCamera {
    if (position) {
      return { center: position, zoom: NEIGHBOURHOOD_ZOOM };
    }
    return project ? createZoneCamera(project.zone, zonePadding) : OVERVIEW_CAMERA;
  }

  const moveToStart = useEffectEvent(() => moveCamera(selectCamera()));
  const cameraSubject = position ? 'position' : project?.id;

  useEffect(() => {
    if (!isReleased.current) {
      moveToStart();
    }
  }, [cameraSubject]);

  function releaseCamera() {
    isReleased.current = true;
  }

  return { startCamera: selectCamera(), releaseCamera };
}
