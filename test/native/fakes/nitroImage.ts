// react-native-nitro-image over sharp. As in the library, only iOS applies the EXIF orientation.
import { Platform } from 'react-native';
import sharp from 'sharp';

async function createImage(pipeline) {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const openPixels = () => sharp(data, { raw });

  return {
    width: info.width,
    height: info.height,
    overlay: { input: data, raw },
    resizeAsync: (width, height) =>
      createImage(openPixels().resize(width, height, { fit: 'fill' })),
    rotateAsync: degrees => createImage(openPixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => createImage(openPixels().flop()),
    renderIntoAsync: (image, left, top) =>
      createImage(openPixels().composite([{ ...image.overlay, left, top }])),
    saveToFileAsync: (filePath, format, quality) =>
      openPixels().toFormat(format, { quality }).toFile(filePath),
  };
}

export const Images = {
  loadFromFileAsync: uri =>
    createImage(sharp(uri.replace('file://', ''), { autoOrient: Platform.OS === 'ios' })),

  createBlankImageAsync: (width, height, _enableAlpha, { r, g, b }) => {
    const background = { r: r * 255, g: g * 255, b: b * 255 };
    return createImage(sharp({ create: { width, height, channels: 3, background } }));
  },
};
