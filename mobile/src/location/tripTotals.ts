import { MINUTE_MS } from '@nabura/domain/time';
import { measureSegmentsM } from '@nabura/domain/traceGeometry';
import type { TracePoint, TraceSummary } from '@nabura/domain/traces';

export const MIN_TRIP_DISTANCE_M = 100;
export const MIN_TRIP_DURATION_MS = MINUTE_MS;

export type TripTotals = Pick<TraceSummary, 'startedAt' | 'endedAt' | 'distanceM'>;

/** Returns null when there are no points. */
export function measureTrip(points: TracePoint[]): TripTotals | null {
  const firstPoint = points.at(0);
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) {
    return null;
  }
  return { startedAt: firstPoint.t, endedAt: lastPoint.t, distanceM: measureSegmentsM([points]) };
}

export function getDurationMs({ startedAt, endedAt }: TripTotals): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

export function meetsMinimums(totals: TripTotals): boolean {
  return totals.distanceM >= MIN_TRIP_DISTANCE_M && getDurationMs(totals) >= MIN_TRIP_DURATION_MS;
}
