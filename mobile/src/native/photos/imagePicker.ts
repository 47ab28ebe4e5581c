import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoPicker } from '../../platform/photos';

/** Bounds the memory that `importPhoto` needs for the decoded image. */
const MAX_EDGE_PX = 2048;

export const photoPicker: PhotoPicker = {
  pickPhotos: async maxCount => {
    // The library reads a `selectionLimit` of 0 as unlimited.
    if (maxCount < 1) {
      return [];
    }

    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_EDGE_PX,
      maxHeight: MAX_EDGE_PX,
      // These two convert HEIC to JPEG: `quality` on Android, the representation mode on iOS.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (response.errorCode) {
      throw new Error(`Photo picker failed with ${response.errorCode}: ${response.errorMessage}`);
    }

    // The picker of older Android versions ignores `selectionLimit`.
    return (response.assets ?? []).flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  },
};
