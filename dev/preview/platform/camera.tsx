import { useEffect, useImperativeHandle, useState } from 'react';
import { useStore } from 'zustand';

import type {
  Camera,
  CodeScannerViewProps,
  PhotoCameraViewProps,
} from '../../../mobile/src/platform/camera';
import { createEmitter } from '../../../mobile/src/platform/subscriptions';
import { drawScene } from '../../pictures/scenes';
import { deviceStore } from '../device/deviceState';
import { requestPermission } from './permissions';

export const scannedCodeEmitter = createEmitter<string>();

let photoCount = 0;

/** Returns a different street after each photo. */
function createSceneUrl(): string {
  return `data:image/svg+xml,${encodeURIComponent(drawScene('street', photoCount))}`;
}

function Viewfinder({ sceneUrl, onUnavailable }: { sceneUrl: string; onUnavailable: () => void }) {
  const isCameraAvailable = useStore(deviceStore, state => state.isCameraAvailable);

  useEffect(() => {
    if (!isCameraAvailable) {
      onUnavailable();
    }
  }, [isCameraAvailable, onUnavailable]);

  return isCameraAvailable && <img className="fill cover" src={sceneUrl} alt="" />;
}

function PhotoCameraView({ ref, onUnavailable }: PhotoCameraViewProps) {
  const [sceneUrl, setSceneUrl] = useState(createSceneUrl);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      photoCount += 1;
      setSceneUrl(createSceneUrl());
      return sceneUrl;
    },
  }));

  return <Viewfinder sceneUrl={sceneUrl} onUnavailable={onUnavailable} />;
}

function CodeScannerView({ isActive, onCodeScanned, onUnavailable }: CodeScannerViewProps) {
  const [sceneUrl] = useState(createSceneUrl);

  useEffect(
    () => (isActive ? scannedCodeEmitter.subscribe(onCodeScanned) : undefined),
    [isActive, onCodeScanned],
  );

  return <Viewfinder sceneUrl={sceneUrl} onUnavailable={onUnavailable} />;
}

export const camera: Camera = {
  requestPermission: () => requestPermission('cameraPermission'),
  isPermissionBlocked: () => deviceStore.getState().cameraPermission === 'blocked',
  PhotoCameraView,
  CodeScannerView,
};
