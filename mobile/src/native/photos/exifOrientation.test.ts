import fc from 'fast-check';

import { parseExifOrientation } from './exifOrientation';

const JFIF_SEGMENT = 'ffe0 0007 4a46494600';
const EXIF_SEGMENT_START = 'ffe1 001e 457869660000';

const parseHex = hex =>
  parseExifOrientation(Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex')).buffer);

test.each([
  ['big-endian', '4d4d 002a 00000008 0001 0112 0003 00000001 00060000'],
  ['little-endian', '4949 2a00 08000000 0100 1201 0300 01000000 06000000'],
])('reads a %s orientation after another segment', (_name, tiff) => {
  expect(parseHex(`ffd8 ${JFIF_SEGMENT} ${EXIF_SEGMENT_START} ${tiff}`)).toBe(6);
});

test.each([
  ['an empty file', ''],
  ['a PNG', '89504e47 0d0a1a0a'],
  ['a JPEG without EXIF', `ffd8 ${JFIF_SEGMENT} ffd9`],
  ['truncated EXIF', `ffd8 ${EXIF_SEGMENT_START} 4d4d 002a`],
])('returns null for %s', (_name, hex) => {
  expect(parseHex(hex)).toBeNull();
});

test('does not throw for corrupt EXIF', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64 }), bytes => {
      const hex = `ffd8 ${EXIF_SEGMENT_START} ${Buffer.from(bytes).toString('hex')}`;
      expect(() => parseHex(hex)).not.toThrow();
    }),
  );
});
