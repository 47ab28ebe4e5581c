import { randomUUID } from 'node:crypto';

import { PHOTO_MAX_BYTE_COUNT } from '@nabura/domain/media';
import sharp from 'sharp';

import { THUMBNAIL_MAX_BYTE_COUNT } from '../../server/src/media/conversion';
import { UNATTACHED_PHOTO_LIFETIME_MS } from '../../server/src/services/photoCleanUp';
import { readBody } from '../factories/clients';
import { buildImage, uploadPhoto } from '../factories/photos';
import { createResident } from '../factories/users';
import { expectError, expectInvalidField } from './support/errors';
import { runScheduledJob, setUpApiServer } from './support/servers';

/** The grey levels of the top-left, top-right, bottom-left and bottom-right quadrants. */
const UPRIGHT_QUADRANTS = [0, 80, 160, 240];

/** For each EXIF orientation, the indexes into `UPRIGHT_QUADRANTS` as the camera stores them. */
const STORED_QUADRANTS_BY_ORIENTATION = [
  [1, [0, 1, 2, 3]],
  [2, [1, 0, 3, 2]],
  [3, [3, 2, 1, 0]],
  [4, [2, 3, 0, 1]],
  [5, [0, 2, 1, 3]],
  [6, [1, 3, 0, 2]],
  [7, [3, 1, 2, 0]],
  [8, [2, 0, 3, 1]],
];

const server = setUpApiServer();

async function uploadFile(file) {
  const { client } = await createResident(server);
  return client.upload(await file);
}

async function uploadAndDownload(image, size = 'full') {
  const { client } = await createResident(server);
  const { key } = await readBody(client.upload(await image.toBuffer()));
  return readBody(client.get(`/media/${key}`, { size }));
}

describe('conversion', () => {
  test.each(STORED_QUADRANTS_BY_ORIENTATION)(
    'turns a photo with orientation %i upright',
    async (orientation, quadrantIndexes) => {
      const pixels = Buffer.from(quadrantIndexes.map(index => UPRIGHT_QUADRANTS[index]));
      const [width, height] = orientation < 5 ? [96, 64] : [64, 96];
      const image = sharp(pixels, { raw: { width: 2, height: 2, channels: 1 } })
        .resize(width, height, { fit: 'fill', kernel: 'nearest' })
        .withMetadata({ orientation })
        .jpeg();

      const photo = sharp(await uploadAndDownload(image));

      expect(await photo.metadata()).toMatchObject({ width: 96, height: 64 });
      const greyLevels = await photo.extractChannel(0).raw().toBuffer();
      const cornerLevels = [0, 95, -96, -1].map(
        index => Math.round(greyLevels.at(index) / 80) * 80,
      );
      expect(cornerLevels).toEqual(UPRIGHT_QUADRANTS);
    },
  );

  test.each(['full', 'thumbnail'])('removes the metadata from the %s size', async size => {
    const image = buildImage()
      .withExif({ IFD3: { GPSLatitude: '52/1 5/1 24/1' } })
      .withIccProfile('p3')
      .jpeg();

    const { exif, icc } = await sharp(await uploadAndDownload(image, size)).metadata();

    expect([exif, icc]).toEqual([undefined, undefined]);
  });

  test.each(['png', 'webp'])('turns a transparent %s into a JPEG on white', async format => {
    const image = buildImage({ background: 'transparent' }).toFormat(format);

    const photo = sharp(await uploadAndDownload(image));

    expect((await photo.metadata()).format).toBe('jpeg');
    expect((await photo.stats()).channels[0].min).toBe(255);
  });

  test('keeps the thumbnail of a detailed photo within its byte limit', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 20 };
    const image = sharp({ create: { width: 800, height: 600, channels: 3, noise } }).png();

    const thumbnail = await uploadAndDownload(image, 'thumbnail');

    expect(thumbnail.length).toBeLessThanOrEqual(THUMBNAIL_MAX_BYTE_COUNT);
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 720, height: 540 });
  });
});

describe('POST /media', () => {
  test.each([
    ['text', 'Not a photo'],
    ['an empty file', ''],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ])('refuses %s that is named like a JPEG', async (_description, content) => {
    expectError(await uploadFile(Buffer.from(content)), 'unsupported_media_type');
  });

  test('refuses a truncated JPEG', async () => {
    const file = await buildImage({ width: 800, height: 600 }).jpeg().toBuffer();

    expectError(await uploadFile(file.subarray(0, file.length / 2)), 'unsupported_media_type');
  });

  test('refuses a file over 20 MB', async () => {
    expectError(await uploadFile(Buffer.alloc(PHOTO_MAX_BYTE_COUNT + 1)), 'payload_too_large');
  });

  test.each([
    { width: 11_000, height: 10_001, progressive: false },
    { width: 5000, height: 5001, progressive: true },
    { width: 30_001, height: 1, progressive: false },
  ])('refuses %j by the header alone', async ({ width, height, progressive }) => {
    const file = await buildImage().jpeg({ progressive }).toBuffer();
    const frameHeaderOffset = file.indexOf(progressive ? 'ffc2' : 'ffc0', 'hex');
    file.writeUInt16BE(height, frameHeaderOffset + 5);
    file.writeUInt16BE(width, frameHeaderOffset + 7);

    expectError(await uploadFile(file), 'payload_too_large');
  });

  test('refuses a body without a file', async () => {
    const { client } = await createResident(server);

    expectInvalidField(await client.post('/media', {}), 'file');
  });

  test('refuses a multipart body that ends early', async () => {
    const { client } = await createResident(server);
    const body = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nab';

    const response = await client.post('/media').type('multipart/form-data; boundary=x').send(body);

    expectInvalidField(response, 'file');
  });
});

describe('GET /media/:key', () => {
  test('returns 404 for an unknown key', async () => {
    const { client } = await createResident(server);

    expectError(await client.get(`/media/${randomUUID()}`), 'not_found');
  });

  test('makes a cache revalidate its copy', async () => {
    const { client } = await createResident(server);
    const path = `/media/${await uploadPhoto(client)}`;

    const { headers } = await client.get(path);

    expect(headers['cache-control']).toBe('private, no-cache');
    expect((await client.get(path).set('If-None-Match', headers.etag)).status).toBe(304);
  });

  test('hides an unattached photo from others, even with its ETag', async () => {
    const uploader = await createResident(server);
    const { client } = await createResident(server);
    const path = `/media/${await uploadPhoto(uploader.client)}`;
    const { headers } = await uploader.client.get(path);

    expectError(await client.get(path).set('If-None-Match', headers.etag), 'not_found');
  });
});

describe('the clean-up job', () => {
  async function cleanUpAfter(durationMs) {
    server.clock.advanceTime(durationMs);
    await runScheduledJob(server, 'delete-unattached-photos');
  }

  test('deletes an old unattached photo, whose key then asks for a new upload', async () => {
    const { client } = await createResident(server);
    const avatarKey = await uploadPhoto(client);

    await cleanUpAfter(UNATTACHED_PHOTO_LIFETIME_MS + 1);

    expect(await server.dependencies.mediaStorage.readPhoto(avatarKey, 'full')).toBeNull();
    expectError(await client.patch('/me', { avatarKey }), 'photo_unavailable');
  });

  test('keeps a recent unattached photo', async () => {
    const { client } = await createResident(server);
    const key = await uploadPhoto(client);

    await cleanUpAfter(UNATTACHED_PHOTO_LIFETIME_MS);

    expect((await client.get(`/media/${key}`)).status).toBe(200);
  });

  test('keeps an old attached photo', async () => {
    const { client } = await createResident(server);
    const user = await readBody(client.patch('/me', { avatarKey: await uploadPhoto(client) }));

    await cleanUpAfter(UNATTACHED_PHOTO_LIFETIME_MS + 1);

    expect((await client.get(user.avatarUrl)).status).toBe(200);
  });
});
