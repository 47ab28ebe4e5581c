import type { ComponentType, Ref } from 'react';

import type { PermissionResult } from './permissions';

export interface PhotoCameraHandle {
  /** Resolves with the URI of a temporary file, for `PhotoFiles.importPhoto`. */
  takePhoto: () => Promise<string>;
}

export interface CameraViewProps {
  isActive: boolean;
  /** Called when the device has no usable back camera. */
  onUnavailable: () => void;
}

export interface PhotoCameraViewProps extends CameraViewProps {
  ref?: Ref<PhotoCameraHandle>;
}

export interface CodeScannerViewProps extends CameraViewProps {
  /** Called repeatedly while a QR code is in view. */
  onCodeScanned: (text: string) => void;
}

/** Both views fill their parent and draw no controls. */
export interface Camera {
  /** Prompts unless the permission is already granted or blocked. */
  requestPermission: () => Promise<PermissionResult>;
  /** Never prompts. */
  isPermissionBlocked: () => boolean;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
  CodeScannerView: ComponentType<CodeScannerViewProps>;
}
