import { useImperativeHandle } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';

import type { PhotoCameraViewProps } from '../../platform/camera';
import { toFileUri } from '../fileSystem';
import { BackCameraView } from './BackCameraView';

/** The hook compares this by identity, and creates a new native output when it changes. */
const PHOTO_RESOLUTION = { width: 1536, height: 2048 };

export function PhotoCameraView({ ref, ...cameraProps }: PhotoCameraViewProps) {
  const output = usePhotoOutput({ containerFormat: 'jpeg', targetResolution: PHOTO_RESOLUTION });

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: async () => {
        const { filePath } = await output.capturePhotoToFile({}, {});
        return toFileUri(filePath);
      },
    }),
    [output],
  );

  return <BackCameraView {...cameraProps} output={output} />;
}
