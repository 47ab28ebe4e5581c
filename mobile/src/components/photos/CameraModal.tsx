import { useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePlatform } from '../../context/PlatformContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { PhotoCameraHandle } from '../../platform/camera';
import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Touchable } from '../common/Touchable';
import { MediaModal } from './MediaModal';

interface CameraModalProps {
  /** Receives the URI of a temporary file. */
  onPhotoTaken: (uri: string) => void;
  onUnavailable: () => void;
  onClose: () => void;
}

export function CameraModal({ onPhotoTaken, onUnavailable, onClose }: CameraModalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { camera, lifecycle } = usePlatform();
  const isInForeground = useSyncExternalStore(lifecycle.subscribe, lifecycle.isInForeground);
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const bottom = useSafeAreaInsets().bottom + spacing.xxl;

  const [takePhoto, isTakingPhoto] = useAsyncAction(async () =>
    cameraRef.current?.takePhoto().then(onPhotoTaken, onUnavailable),
  );

  return (
    <MediaModal title={t('photos.take')} onClose={onClose}>
      <camera.PhotoCameraView
        ref={cameraRef}
        isActive={isInForeground}
        onUnavailable={onUnavailable}
      />
      <Touchable
        aria-label={t('photos.shutter')}
        disabled={isTakingPhoto}
        onPress={takePhoto}
        style={[styles.shutterRing, { bottom }]}
      >
        <View style={styles.shutter} />
      </Touchable>
    </MediaModal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  shutterRing: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: 40,
    borderWidth: 4,
    borderColor: colors.onMedia,
    backgroundColor: colors.mediaScrim,
  },
  shutter: { width: 60, height: 60, borderRadius: 30, backgroundColor: colors.primary },
}));
