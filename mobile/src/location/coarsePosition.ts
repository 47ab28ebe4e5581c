import type { BoundingBox, Position } from '@nabura/domain/geometry';

/** About 1.1 km of latitude: the most precise position that a query sends to the server. */
const GRID_CELLS_PER_DEGREE = 100;

export function roundPosition({ lat, lng }: Position): Position {
  return {
    lat: Math.round(lat * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
    lng: Math.round(lng * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
  };
}

/**
 * Returns the smallest box on a fixed grid that contains `boundingBox`, so that a map centred on
 * a home does not reveal it. The grid grows with the box, so a small pan repeats the same query.
 */
export function widenBoundingBox([west, south, east, north]: BoundingBox): BoundingBox {
  const spanCellCount = Math.max(east - west, north - south) * GRID_CELLS_PER_DEGREE;
  const stepCellCount = 2 ** Math.max(0, Math.floor(Math.log2(spanCellCount / 4)));

  function snapToGrid(degrees: number, round: (value: number) => number, limit: number): number {
    const cellIndex = round((degrees * GRID_CELLS_PER_DEGREE) / stepCellCount) * stepCellCount;
    return Math.max(-limit, Math.min(limit, cellIndex / GRID_CELLS_PER_DEGREE));
  }

  return [
    snapToGrid(west, Math.floor, 180),
    snapToGrid(south, Math.floor, 90),
    snapToGrid(east, Math.ceil, 180),
    snapToGrid(north, Math.ceil, 90),
  ];
}
