import type { Position } from '@nabura/domain/geometry';
import { DEGREE_LENGTH_M } from '@nabura/domain/edges';

/** Stored rows hold cell centres, so a change of the grid needs a migration that rebuilds them. */
const CELL_SIZE_M = 50;
const ROW_COUNT = Math.round((180 * DEGREE_LENGTH_M) / CELL_SIZE_M);

/** Divides [-`limit`, `limit`] into `intervalCount` and returns the middle of one interval. */
function findIntervalCenter(degrees: number, limit: number, intervalCount: number): number {
  const width = (2 * limit) / intervalCount;
  const index = Math.min(Math.floor((degrees + limit) / width), intervalCount - 1);
  return Number(((index + 0.5) * width - limit).toFixed(6));
}

/** A row nearer to a pole has fewer columns, which keeps the cells square. */
export function findCellCenter(position: Position): Position {
  const lat = findIntervalCenter(position.lat, 90, ROW_COUNT);
  const columnCount = Math.ceil(2 * ROW_COUNT * Math.cos((lat * Math.PI) / 180));
  return { lat, lng: findIntervalCenter(position.lng, 180, columnCount) };
}

/** Returns the centre of each cell that holds a position, once. */
export function listCellCenters(positions: Position[]): Position[] {
  const centers = positions.map(findCellCenter);
  return [...new Map(centers.map(center => [`${center.lat},${center.lng}`, center])).values()];
}
