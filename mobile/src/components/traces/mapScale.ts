import { getLongitudeDegreeLengthM } from '@nabura/domain/edges';

const WORLD_WIDTH_AT_ZOOM_ZERO = 512;

/** Returns the on-screen length of `lengthM` at latitude `lat`. It doubles with each zoom level. */
export function convertToPointsAtZoomZero(lengthM: number, lat: number): number {
  return (lengthM * WORLD_WIDTH_AT_ZOOM_ZERO) / (360 * getLongitudeDegreeLengthM(lat));
}
