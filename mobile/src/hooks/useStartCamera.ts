import { useIsFocused } from '@react-navigation/native';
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
 * moves there when either becomes known later, unless `releaseCamera` was called since the screen
 * gained focus.
 */
export function useStartCamera(moveCamera: (camera: MapCamera) => void, zonePadding: MapInsets) {
  const position = usePosition();
  const joinedProjects = useJoinedProjects() ?? [];
  const project = joinedProjects.find(({ status }) => status === 'active') ?? joinedProjects[0];
  const isFocused = useIsFocused();
  const isReleased = useRef(false);

  function selectCamera(): MapCamera {
    if (position) {
      return { center: position, zoom: NEIGHBOURHOOD_ZOOM };
    }
    return project ? createZoneCamera(project.zone, zonePadding) : OVERVIEW_CAMERA;
  }

  const moveToStart = useEffectEvent(() => moveCamera(selectCamera()));
  const cameraSubject = position ? 'position' : project?.id;
  const handledSubject = useRef(cameraSubject);

  useEffect(() => {
    // The map of a hidden screen has no size to fit a zone into, so the move waits for the focus.
    if (!isFocused) {
      isReleased.current = false;
      return;
    }

    if (cameraSubject !== handledSubject.current && !isReleased.current) {
      moveToStart();
    }
    handledSubject.current = cameraSubject;
  }, [cameraSubject, isFocused]);

  function releaseCamera() {
    isReleased.current = true;
  }

  return { startCamera: selectCamera(), releaseCamera };
}
