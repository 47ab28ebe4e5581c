import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { MediaModal } from './MediaModal';
import { Photo } from './Photo';

interface PhotoViewerProps {
  photoKeys: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos: swipe between them, pinch or double-tap to zoom. */
export function PhotoViewer({ photoKeys, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);

  const renderPhoto = useCallback(
    (photoKey: string) => (
      <Photo photoKey={photoKey} size="full" resizeMode="contain" style={{ width, height }} />
    ),
    [width, height],
  );

  return (
    <MediaModal
      title={t('photos.numbered', { number: index + 1, total: photoKeys.length })}
      onClose={onClose}
    >
      <Gallery
        data={photoKeys}
        keyExtractor={photoKey => photoKey}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
      />
    </MediaModal>
  );
}
