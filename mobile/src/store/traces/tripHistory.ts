import { deriveTrace } from '@nabura/domain/traceGeometry';
import type { TraceSummary } from '@nabura/domain/traces';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { ZoneGeometry } from '../../location/privacyZones';
import { trimSegments } from '../../location/trimming';
import { getDurationMs } from '../../location/tripTotals';
import type { TraceUpload } from '../outbox/traceKinds';
import type { LocalTrip } from './localTrips';

/** A row of the history, whether it is uploaded, unsent or on the phone only. */
export type Trip = LocalTrip & Pick<TraceSummary, 'outline'>;

export interface TripMonth {
  /** The start of the month in the device's time zone. */
  startMs: number;
  /** Newest first. */
  trips: Trip[];
  distanceM: number;
  durationMs: number;
}

export function toUnsentTrip({ trace, totals }: TraceUpload, zones: ZoneGeometry[]): Trip {
  const { id, mode, tripAnswer } = trace;
  const segments = trimSegments(trace.segments, zones).shared;
  const isDeviceOnly = segments.length === 0;
  const outline = isDeviceOnly ? [] : deriveTrace({ ...trace, segments }).outline;
  return { id, mode, tripAnswer, totals, isDeviceOnly, outline };
}

/** Returns each trip once, with the full totals where this phone knows them. */
export function mergeTrips(
  uploadedTraces: TraceSummary[],
  localTrips: LocalTrip[],
  unsentTrips: Trip[],
): Trip[] {
  const totalsById = new Map(localTrips.map(trip => [trip.id, trip.totals]));
  const uploadedTrips = uploadedTraces.map(({ id, mode, tripAnswer, outline, ...sharedTotals }) => {
    const totals = totalsById.get(id) ?? sharedTotals;
    return { id, mode, tripAnswer, outline, totals, isDeviceOnly: false };
  });
  const deviceOnlyTrips = localTrips
    .filter(trip => trip.isDeviceOnly)
    .map(trip => ({ ...trip, outline: [] }));

  const trips = [...uploadedTrips, ...deviceOnlyTrips, ...unsentTrips];
  return [...new Map(trips.map(trip => [trip.id, trip])).values()];
}

export function createEmptyMonth(startMs: number): TripMonth {
  return { startMs, trips: [], distanceM: 0, durationMs: 0 };
}

/** Returns the months that have trips, newest first. */
export function groupTripsByMonth(trips: Trip[]): TripMonth[] {
  const months = new Map<number, TripMonth>();
  const sortedTrips = [...trips].sort(
    (first, second) => Date.parse(second.totals.startedAt) - Date.parse(first.totals.startedAt),
  );

  for (const trip of sortedTrips) {
    const startMs = startOfMonth(trip.totals.startedAt).getTime();
    const month = months.get(startMs) ?? createEmptyMonth(startMs);
    month.trips.push(trip);
    month.distanceM += trip.totals.distanceM;
    month.durationMs += getDurationMs(trip.totals);
    months.set(startMs, month);
  }
  return [...months.values()];
}
