import { PHOTO_MAX_PIXEL_COUNT } from '@nabura/domain/media';
import sharp from 'sharp';

import { ApiError } from '../errors';
import type { PhotoFiles } from './storage';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_EDGE_PX = 2048;
const FULL_QUALITY = 80;
const THUMBNAIL_EDGE_PX = 720;
const THUMBNAIL_QUALITY = 65;
const THUMBNAIL_REDUCED_QUALITIES = [45, 30, 15];

/** Keeps the 20 thumbnails of a feed page under 1 MB. */
export const THUMBNAIL_MAX_BYTE_COUNT = 45_000;

// Each file is read once, so the operation cache would only hold memory and file descriptors.
sharp.cache(false);

function rejectUnsupportedImage(): never {
  throw new ApiError('unsupported_media_type', 'file must be a complete JPEG, PNG or WebP image');
}

function resizeImage(input: string | Buffer, edgePx: number) {
  // Some cameras write JPEG files that decode correctly but with a warning.
  return sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

async function createThumbnail(photo: Buffer): Promise<Buffer> {
  const encodeJpeg = (quality: number) =>
    resizeImage(photo, THUMBNAIL_EDGE_PX).jpeg({ quality, mozjpeg: true }).toBuffer();

  let thumbnail = await encodeJpeg(THUMBNAIL_QUALITY);
  for (const quality of THUMBNAIL_REDUCED_QUALITIES) {
    if (thumbnail.length > THUMBNAIL_MAX_BYTE_COUNT) {
      thumbnail = await encodeJpeg(quality);
    }
  }
  return thumbnail;
}

/** Converts the image at `filePath` to upright sRGB JPEG files without metadata. */
export async function convertPhoto(filePath: string): Promise<PhotoFiles> {
  const { format, width, height } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnsupportedImage);
  if (!SUPPORTED_FORMATS.includes(format)) {
    rejectUnsupportedImage();
  }
  if (width * height > PHOTO_MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `file must have at most ${PHOTO_MAX_PIXEL_COUNT} pixels, received ${width} × ${height}`,
    );
  }

  const full = await resizeImage(filePath, FULL_EDGE_PX)
    .jpeg({ quality: FULL_QUALITY })
    .toBuffer()
    .catch(rejectUnsupportedImage);
  return { full, thumbnail: await createThumbnail(full) };
}
