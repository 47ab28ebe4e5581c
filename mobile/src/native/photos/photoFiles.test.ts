import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import sharp from 'sharp';

import { setOperatingSystem } from '../../../../test/native/fakes/operatingSystem';
import { photoFiles } from './photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../../test/native/fakes/reactNativeFs'),
);
jest.mock('react-native-nitro-image', () => require('../../../../test/native/fakes/nitroImage'));

const ASYMMETRIC_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="32" height="16">
  <rect width="32" height="16" fill="#fff"/><rect width="8" height="8"/>
</svg>`;

function createImage(width, height, options) {
  return sharp({ create: { width, height, channels: 4, background: '#008B8B', ...options } });
}

async function importImage(image) {
  const photoId = randomUUID();
  const sourcePath = `${CachesDirectoryPath}/${photoId}`;
  await image.toFile(sourcePath);
  await photoFiles.importPhoto(`file://${sourcePath}`, photoId);

  return { photoId, sourcePath, storedPath: fileURLToPath(photoFiles.getPhotoUri(photoId)) };
}

const readBinaryPixels = async image => (await image.threshold().raw().toBuffer()).toString('hex');

describe.each(['android', 'ios'])('on %s', operatingSystem => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('stores EXIF orientation %d upright', async orientation => {
    setOperatingSystem(operatingSystem);
    const image = sharp(Buffer.from(ASYMMETRIC_SVG)).withMetadata({ orientation }).jpeg();

    const { sourcePath, storedPath } = await importImage(image);

    const expectedPixels = await readBinaryPixels(sharp(sourcePath).autoOrient());
    expect(await readBinaryPixels(sharp(storedPath))).toBe(expectedPixels);
  });
});

test.each([
  [2048, 1536, 1600, 1200],
  [300, 400, 300, 400],
  [4000, 1, 1600, 1],
])(
  'stores a PNG of %d × %d as a JPEG of %d × %d',
  async (sourceWidth, sourceHeight, width, height) => {
    const { storedPath } = await importImage(createImage(sourceWidth, sourceHeight).png());

    expect(await sharp(storedPath).metadata()).toMatchObject({ format: 'jpeg', width, height });
  },
);

test('reduces an incompressible image to less than 600 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };

  const { storedPath } = await importImage(createImage(1600, 1600, { channels: 3, noise }).jpeg());

  expect(fs.statSync(storedPath).size).toBeLessThan(600_000);
});

test('stores transparent pixels as white', async () => {
  const { storedPath } = await importImage(createImage(8, 8, { background: '#00000000' }).png());

  const [red, green, blue] = await sharp(storedPath).raw().toBuffer();
  expect([red, green, blue]).toEqual([255, 255, 255]);
});

test('excludes the photo directory from backups', async () => {
  await importImage(createImage(8, 8).png());

  expect(mkdir).toHaveBeenLastCalledWith(expect.stringMatching(/documents\/photos$/), {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('deleting a photo is idempotent', async () => {
  const { photoId } = await importImage(createImage(8, 8).png());

  await photoFiles.deletePhoto(photoId);
  await photoFiles.deletePhoto(photoId);

  expect(await photoFiles.hasPhoto(photoId)).toBe(false);
});

test('uploads the photo as a typed file part', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');

  await photoFiles.createUploadBody('photo');

  expect(append).toHaveBeenCalledWith('file', {
    uri: photoFiles.getPhotoUri('photo'),
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
