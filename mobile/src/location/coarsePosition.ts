import { getBoundingBoxCenter } from '@nabura/domain/geometry';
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
 * Returns a box on a fixed grid that contains `boundingBox`. It depends only on the size and the
 * rounded centre, so a map centred on a home reveals no more than `roundPosition`. The grid grows
 * with the box, so a small pan repeats the same query.
 */
export function widenBoundingBox(boundingBox: BoundingBox): BoundingBox {
  const [west, south, east, north] = boundingBox;
  const center = getBoundingBoxCenter(boundingBox);
  const spanCellCount = Math.max(east - west, north - south) * GRID_CELLS_PER_DEGREE;
  const stepCellCount = 2 ** Math.max(0, Math.floor(Math.log2(spanCellCount / 4)));

  function widenRange(centerDegrees: number, spanDegrees: number, limitDegrees: number) {
    const centerCell = Math.round(centerDegrees * GRID_CELLS_PER_DEGREE);
    const marginCellCount = (spanDegrees * GRID_CELLS_PER_DEGREE + 1) / 2;
    const minCell = Math.floor((centerCell - marginCellCount) / stepCellCount) * stepCellCount;
    const maxCell = Math.ceil((centerCell + marginCellCount) / stepCellCount) * stepCellCount;

    return {
      min: Math.max(minCell / GRID_CELLS_PER_DEGREE, -limitDegrees),
      max: Math.min(maxCell / GRID_CELLS_PER_DEGREE, limitDegrees),
    };
  }

  const lngRange = widenRange(center.lng, east - west, 180);
  const latRange = widenRange(center.lat, north - south, 90);
  return [lngRange.min, latRange.min, lngRange.max, latRange.max];
}
