import { measureDistanceM } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';

import { useFormatters } from '../useFormatters';
import { usePosition } from '../useLocation';

/** Returns the distance from the device to `target`, or null without a position. */
export function useDistanceLabel(target: Position): string | null {
  const position = usePosition();
  const { formatDistance } = useFormatters();
  return position && formatDistance(measureDistanceM(position, target));
}
