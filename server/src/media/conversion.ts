import pLimit from 'p-limit';
import sharp from 'sharp';

import type { PhotoFiles } from './storage';
import { assertSupportedImage, rejectUnsupportedImage } from './validation';

const FULL_EDGE_PX = 2048;
const FULL_QUALITY = 80;
const THUMBNAIL_EDGE_PX = 720;
const THUMBNAIL_QUALITY = 65;
const THUMBNAIL_REDUCED_QUALITIES = [45, 30, 15];

/** Keeps the 20 thumbnails of a feed page under 1 MB. */
export const THUMBNAIL_MAX_BYTE_COUNT = 45_000;

// Each file is read once, so the operation cache would only hold memory and file descriptors.
sharp.cache(false);

/** A conversion holds about 50 MB, so the others wait with their upload on disk. */
const limitConcurrency = pLimit(1);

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

async function encodePhotoFiles(filePath: string): Promise<PhotoFiles> {
  // Optimized coding saves 1% of the bytes but keeps the whole image in memory.
  const full = await resizeImage(filePath, FULL_EDGE_PX)
    .jpeg({ quality: FULL_QUALITY, optimizeCoding: false })
    .toBuffer()
    .catch(rejectUnsupportedImage);
  return { full, thumbnail: await createThumbnail(full) };
}

/** Converts the image at `filePath` to upright sRGB JPEG files without metadata. */
export async function convertPhoto(filePath: string): Promise<PhotoFiles> {
  await assertSupportedImage(filePath);
  return limitConcurrency(encodePhotoFiles, filePath);
}
