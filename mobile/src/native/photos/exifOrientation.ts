const START_OF_IMAGE = 0xffd8;
const APP1_MARKER = 0xffe1;
/** "Exif" in ASCII. */
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const TAG_ENTRY_BYTE_COUNT = 12;

/** Each JPEG segment is a 2-byte marker, a 2-byte length that counts itself, and the content. */
function findTiffHeaderOffset(jpeg: DataView): number {
  let offset = 2;
  while (jpeg.getUint16(offset) !== APP1_MARKER || jpeg.getUint32(offset + 4) !== EXIF_SIGNATURE) {
    offset += 2 + jpeg.getUint16(offset + 2);
  }

  // Two zero bytes follow the signature.
  return offset + 10;
}

function findOrientation(tiff: DataView): number | null {
  const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);

  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = directoryOffset + 2 + index * TAG_ENTRY_BYTE_COUNT;
    if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(entryOffset + 8, isLittleEndian);
    }
  }

  return null;
}

/**
 * Returns the EXIF orientation in the first `bytes` of a JPEG file, or null when there is none.
 * A complete EXIF library would add over 200 KB to the bundle for this one tag.
 */
export function parseExifOrientation(bytes: ArrayBufferLike): number | null {
  try {
    const jpeg = new DataView(bytes);
    if (jpeg.getUint16(0) !== START_OF_IMAGE) {
      return null;
    }
    return findOrientation(new DataView(bytes, findTiffHeaderOffset(jpeg)));
  } catch (error) {
    // DataView throws when the search reaches the end of `bytes`.
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}
