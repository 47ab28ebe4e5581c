import { toCoordinates } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';

/** Whole numbers are crossings. Columns increase to the east and rows to the north. */
export type GridPoint = readonly [column: number, row: number];

export const NEIGHBOURHOOD_CENTER: Position = { lat: 52.09, lng: 5.12 };
export const MAX_COLUMN = 12;
export const MAX_ROW = 16;
/** The canal replaces the blocks between this row and the next one. */
export const CANAL_ROW = -4;

const BLOCK_WIDTH_M = 112;
const BLOCK_DEPTH_M = 88;
const ROTATION_RADIANS = (14 * Math.PI) / 180;
const LATITUDE_DEGREE_M = 111_195;
const LONGITUDE_DEGREE_M = LATITUDE_DEGREE_M * Math.cos((NEIGHBOURHOOD_CENTER.lat * Math.PI) / 180);

/** Projects a grid point. The grid is rotated, and bends most along the canal. */
export function getGridPosition(column: number, row: number): Position {
  const bendM = 14 + 56 * Math.exp(-(((row - CANAL_ROW) / 3.5) ** 2));
  const x = column * BLOCK_WIDTH_M + 14 * Math.sin(column * 1.3) + 30 * Math.sin(row / 4);
  const y = row * BLOCK_DEPTH_M - bendM * Math.cos((column - 1) / 2.4);

  const eastM = x * Math.cos(ROTATION_RADIANS) - y * Math.sin(ROTATION_RADIANS);
  const northM = x * Math.sin(ROTATION_RADIANS) + y * Math.cos(ROTATION_RADIANS);
  return {
    lat: Number((NEIGHBOURHOOD_CENTER.lat + northM / LATITUDE_DEGREE_M).toFixed(6)),
    lng: Number((NEIGHBOURHOOD_CENTER.lng + eastM / LONGITUDE_DEGREE_M).toFixed(6)),
  };
}

export function toGridCoordinates(point: GridPoint) {
  return toCoordinates(getGridPosition(...point));
}

/** Returns the closed GeoJSON ring through `points`. */
export function createGridRing(points: GridPoint[]) {
  return [...points, ...points.slice(0, 1)].map(toGridCoordinates);
}

/** Returns the numbers from `first` to `last`, both included. */
export function createRange(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}
