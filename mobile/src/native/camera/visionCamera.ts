import { VisionCamera } from 'react-native-vision-camera';

import type { Camera } from '../../platform/camera';
import type { PermissionResult } from '../../platform/permissions';
import { CodeScannerView } from './CodeScannerView';
import { PhotoCameraView } from './PhotoCameraView';

function getPermission(): PermissionResult {
  switch (VisionCamera.cameraPermissionStatus) {
    case 'authorized':
      return 'granted';
    // Android returns to this status after a first refusal.
    case 'not-determined':
      return 'denied';
    default:
      return 'blocked';
  }
}

export const camera: Camera = {
  requestPermission: async () => {
    if (getPermission() === 'denied') {
      await VisionCamera.requestCameraPermission();
    }
    return getPermission();
  },
  isPermissionBlocked: () => getPermission() === 'blocked',
  PhotoCameraView,
  CodeScannerView,
};
