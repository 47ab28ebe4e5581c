import { stat } from '@dr.pogodin/react-native-fs';
import { Images, type Image } from 'react-native-nitro-image';

/** Leaves room for the multipart headers in an upload of 600 KB. */
const MAX_BYTE_COUNT = 590_000;
const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 75;
const EDGE_REDUCTION_FACTOR = 0.8;
const WHITE = { r: 1, g: 1, b: 1 };

/** Draws on white, because Android encodes transparent pixels as black. */
async function scaleImage(image: Image, longEdgePx: number): Promise<Image> {
  const scale = longEdgePx / Math.max(image.width, image.height);
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));

  // Without an alpha channel, Android would use 16-bit colour.
  const background = await Images.createBlankImageAsync(width, height, true, WHITE);
  return background.renderIntoAsync(await image.resizeAsync(width, height), 0, 0, width, height);
}

/** Writes `image` to `path` as a JPEG without metadata, reduced until it fits an upload. */
export async function writeJpeg(image: Image, path: string): Promise<void> {
  let longEdgePx = Math.min(MAX_EDGE_PX, Math.max(image.width, image.height));
  let byteCount: number;

  do {
    const scaledImage = await scaleImage(image, longEdgePx);
    await scaledImage.saveToFileAsync(path, 'jpg', JPEG_QUALITY);
    byteCount = (await stat(path)).size;
    longEdgePx *= EDGE_REDUCTION_FACTOR;
  } while (byteCount > MAX_BYTE_COUNT);
}
