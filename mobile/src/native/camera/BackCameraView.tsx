import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../../platform/camera';

interface BackCameraViewProps extends CameraViewProps {
  output: CameraOutput;
}

export function BackCameraView({ output, isActive, onUnavailable }: BackCameraViewProps) {
  const [device, setDevice] = useState<CameraDevice>();
  const reportUnavailable = useEffectEvent(onUnavailable);

  // `useCameraDevice` returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backDevice => (backDevice ? setDevice(backDevice) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  if (!device) {
    return null;
  }

  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  );
}
