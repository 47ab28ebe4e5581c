import { read } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';

import { parseExifOrientation } from './exifOrientation';

/** The EXIF segment has at most 64 KB and is among the first segments. */
const HEADER_BYTE_COUNT = 128 * 1024;

/** By EXIF orientation: a horizontal mirror, then a clockwise rotation, makes the image upright. */
const CORRECTIONS: Record<number, { isMirrored: boolean; degrees: number }> = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

async function readOrientation(uri: string): Promise<number | null> {
  // The library's `ascii` encoding is Latin-1: one character for each byte.
  const header = await read(uri, HEADER_BYTE_COUNT, 0, 'ascii');
  return parseExifOrientation(Uint8Array.from(header, character => character.charCodeAt(0)).buffer);
}

/** iOS applies the EXIF orientation when it draws an image. Android's decoder ignores it. */
export async function loadUprightImage(uri: string): Promise<Image> {
  const image = await Images.loadFromFileAsync(uri);
  const orientation = Platform.OS === 'android' ? await readOrientation(uri) : null;
  const correction = orientation === null ? undefined : CORRECTIONS[orientation];
  if (!correction) {
    return image;
  }

  const unmirroredImage = correction.isMirrored ? await image.mirrorHorizontallyAsync() : image;
  return unmirroredImage.rotateAsync(correction.degrees);
}
