import { measureDistanceM } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';

import { useFormatters } from './useFormatters';
import { usePosition } from './useLocation';

/** The device's position is not more accurate than this. */
const MIN_DISTANCE_M = 10;

/** Returns the distance from the device to `target`, or null without a position. */
export function useDistanceLabel(target: Position): string | null {
  const position = usePosition();
  const { formatDistance } = useFormatters();
  return position && formatDistance(Math.max(measureDistanceM(position, target), MIN_DISTANCE_M));
}
