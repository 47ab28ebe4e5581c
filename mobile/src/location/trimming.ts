import { measureEdgeDistanceM } from '@nabura/domain/edges';
import type { Edge } from '@nabura/domain/edges';
import { toCoordinates } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';
import type { TraceSegment } from '@nabura/domain/traces';

import { getTrimmingCircle, isInsideCircle } from './privacyZones';
import type { Circle, ZoneGeometry } from './privacyZones';

/** Bounds the error of `measureEdgeDistanceM` at the largest radius, up to latitude 85. */
const PLANAR_ERROR_M = 0.5;

export interface TrimmingResult {
  /** Neither a point of these segments nor the line between two of them touches a zone. */
  shared: TraceSegment[];
  /** The rest, for display on the phone. These segments begin and end where `shared` ones do. */
  hidden: TraceSegment[];
}

function touchesCircle(start: Position, end: Position, circle: Circle): boolean {
  const edge: Edge = [toCoordinates(start), toCoordinates(end)];
  return (
    isInsideCircle(start, circle) ||
    isInsideCircle(end, circle) ||
    measureEdgeDistanceM(circle.center, edge) <= circle.radiusM + PLANAR_ERROR_M
  );
}

/** Splits `segments` at `zones`. It adds no point, since one on a circle would mark that circle. */
export function trimSegments(segments: TraceSegment[], zones: ZoneGeometry[]): TrimmingResult {
  const circles = zones.map(getTrimmingCircle);
  const result: TrimmingResult = { shared: [], hidden: [] };

  for (const segment of segments) {
    let currentPart: keyof TrimmingResult | null = null;

    segment.forEach((end, index) => {
      const start = segment[index - 1];
      if (!start) {
        return;
      }

      const part = circles.some(circle => touchesCircle(start, end, circle)) ? 'hidden' : 'shared';
      if (part !== currentPart) {
        result[part].push([start]);
        currentPart = part;
      }
      result[part].at(-1)?.push(end);
    });
  }
  return result;
}
