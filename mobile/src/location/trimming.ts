import type { Position } from '@nabura/domain/geometry';
import type { TraceSegment } from '@nabura/domain/traces';

import { getTrimmingCircle, isInsideCircle } from './privacyZones';
import type { Circle, ZoneGeometry } from './privacyZones';

export interface TrimmingResult {
  /** Neither a point of these segments nor the line between two of them touches a zone. */
  shared: TraceSegment[];
  /** The rest, for display on the phone. These segments begin and end where `shared` ones do. */
  hidden: TraceSegment[];
}

/** Takes the short way round, also across the antimeridian. */
function subtractLongitudes(minuend: number, subtrahend: number): number {
  return ((minuend - subtrahend + 540) % 360) - 180;
}

function findNearestEdgePosition(start: Position, end: Position, target: Position): Position {
  const lngScale = Math.cos((target.lat * Math.PI) / 180);
  const edgeLng = subtractLongitudes(end.lng, start.lng);
  const edgeX = edgeLng * lngScale;
  const edgeY = end.lat - start.lat;
  const targetX = subtractLongitudes(target.lng, start.lng) * lngScale;
  const targetY = target.lat - start.lat;

  const squaredLength = edgeX ** 2 + edgeY ** 2;
  if (squaredLength === 0) {
    return start;
  }

  const fraction = Math.max(0, Math.min(1, (targetX * edgeX + targetY * edgeY) / squaredLength));
  return { lat: start.lat + fraction * edgeY, lng: start.lng + fraction * edgeLng };
}

function touchesCircle(start: Position, end: Position, circle: Circle): boolean {
  const nearestPosition = findNearestEdgePosition(start, end, circle.center);
  return [start, end, nearestPosition].some(position => isInsideCircle(position, circle));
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
