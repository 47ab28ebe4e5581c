import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { PHOTO_MAX_PIXEL_COUNT } from '@nabura/domain/media';
import sharp from 'sharp';

import { ApiError } from '../errors';

/** The first bytes of a JPEG, PNG or WebP file, in hexadecimal. */
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;

/** A progressive or interlaced image is decoded whole in memory, and any other row by row. */
const PROGRESSIVE_MAX_PIXEL_COUNT = 25_000_000;
const MAX_EDGE_PX = 30_000;

export function rejectUnsupportedImage(): never {
  throw new ApiError('unsupported_media_type', 'file must be a complete JPEG, PNG or WebP image');
}

/** Checks the format and the size of the image at `filePath`, from its header alone. */
export async function assertSupportedImage(filePath: string): Promise<void> {
  // sharp never sees another format, because it would parse a whole SVG file to find its size.
  const signature = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT - 1 }));
  if (!SIGNATURE_PATTERN.test(signature.toString('hex'))) {
    rejectUnsupportedImage();
  }

  const { width, height, isProgressive } = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnsupportedImage);
  const maxPixelCount = isProgressive ? PROGRESSIVE_MAX_PIXEL_COUNT : PHOTO_MAX_PIXEL_COUNT;

  if (width * height > maxPixelCount || Math.max(width, height) > MAX_EDGE_PX) {
    const limit = `${maxPixelCount} pixels and ${MAX_EDGE_PX} on a side`;
    throw new ApiError(
      'payload_too_large',
      `file must have at most ${limit}, received ${width} × ${height}`,
    );
  }
}
