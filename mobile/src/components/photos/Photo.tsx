import { buildMediaUrl } from '@nabura/domain/media';
import type { PhotoSize } from '@nabura/domain/media';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { usePlatform } from '../../context/PlatformContext';
import { createStyleHook } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { MediaImage } from './MediaImage';

interface PhotoProps {
  /** A key from the server, or the id of a photo that is still on the device. */
  photoKey: string;
  size?: PhotoSize;
  resizeMode?: 'cover' | 'contain';
  /** Must give the photo its dimensions. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the control that holds the photo carries the label. */
export function Photo({ photoKey, size = 'thumbnail', resizeMode = 'cover', style }: PhotoProps) {
  const styles = useStyles();
  const { AuthenticatedImage, photoFiles } = usePlatform();
  const { photoLibrary } = useAccount();
  const isLocal = useSyncExternalStore(photoLibrary.subscribe, () =>
    photoLibrary.hasPhoto(photoKey),
  );
  const mediaUrl = buildMediaUrl(photoKey);

  return (
    <View aria-hidden style={[styles.frame, resizeMode === 'cover' && styles.placeholder, style]}>
      <Icon name="image-outline" size={28} color="inputBorder" />
      {isLocal ? (
        <AuthenticatedImage
          uri={photoFiles.getPhotoUri(photoKey)}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          {/* The thumbnail is usually cached, so it shows while the full photo loads. */}
          <MediaImage key={photoKey} mediaUrl={mediaUrl} size="thumbnail" resizeMode={resizeMode} />
          {size === 'full' && (
            <MediaImage mediaUrl={mediaUrl} size="full" resizeMode={resizeMode} />
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { backgroundColor: tones.neutral.background },
}));
