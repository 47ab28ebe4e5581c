import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/common/ToastProvider';
import { useReportFormBusy } from '../components/forms/formBusyState';
import { CameraModal } from '../components/photos/CameraModal';
import { useAccount } from '../context/AccountContext';
import { usePlatform } from '../context/PlatformContext';
import { useAsyncAction } from './useAsyncAction';

/**
 * Gets photos from the camera or the system picker into permanent storage, and passes their ids
 * to `onPhotosAdded`. The caller renders `cameraModal`.
 */
export function usePhotoSources(onPhotosAdded: (photoIds: string[]) => void) {
  const { t } = useTranslation();
  const { camera, photoPicker } = usePlatform();
  const { photoLibrary } = useAccount();
  const { showToast } = useToast();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(camera.isPermissionBlocked);

  // One at a time, because each decoded photo takes tens of megabytes.
  const [importPhotos, isImporting] = useAsyncAction(async (uris: string[]) => {
    const photoIds: string[] = [];
    for (const uri of uris) {
      try {
        photoIds.push(await photoLibrary.importPhoto(uri));
      } catch {
        showToast(t('photos.importFailed'), 'error');
      }
    }

    if (photoIds.length > 0) {
      onPhotosAdded(photoIds);
    }
  });

  const [openCamera] = useAsyncAction(async () => {
    const isGranted = (await camera.requestPermission()) === 'granted';
    setIsCameraOpen(isGranted);
    setIsCameraDenied(!isGranted);
  });

  const [openPicker, isPicking] = useAsyncAction(async (maxCount: number) =>
    importPhotos(await photoPicker.pickPhotos(maxCount)),
  );

  // The picker can close seconds before it delivers the files.
  const isAddingPhotos = isPicking || isImporting;
  useReportFormBusy(isAddingPhotos);

  function handlePhotoTaken(uri: string) {
    setIsCameraOpen(false);
    importPhotos([uri]);
  }

  function handleCameraUnavailable() {
    setIsCameraOpen(false);
    showToast(t('photos.cameraUnavailable'), 'error');
  }

  const cameraModal = isCameraOpen && (
    <CameraModal
      onPhotoTaken={handlePhotoTaken}
      onUnavailable={handleCameraUnavailable}
      onClose={() => setIsCameraOpen(false)}
    />
  );

  return { openCamera, openPicker, isCameraDenied, isAddingPhotos, cameraModal };
}
