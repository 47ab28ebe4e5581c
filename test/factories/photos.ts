import sharp from 'sharp';

import { readBody } from './clients';

/** Returns a sharp pipeline for an image of one color. */
export function buildImage({ width = 60, height = 40, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Uploads a small JPEG and returns its key. */
export async function uploadPhoto(client) {
  const file = await buildImage().jpeg().toBuffer();
  const { key } = await readBody(client.upload(file));
  return key;
}
