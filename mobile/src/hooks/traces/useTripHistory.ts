import { startOfMonth } from 'date-fns/startOfMonth';
import { useEffect, useMemo } from 'react';

import { usePlatform } from '../../context/PlatformContext';
import { traceDeletionKind, traceUploadKind } from '../../store/outbox/traceKinds';
import { listPagedItems } from '../../store/paging';
import { LOCAL_TRIP_COLLECTION } from '../../store/traces/localTrips';
import {
  createEmptyMonth,
  groupTripsByMonth,
  mergeTrips,
  toUnsentTrip,
} from '../../store/traces/tripHistory';
import type { TripMonth } from '../../store/traces/tripHistory';
import { useListTracesInfiniteQuery } from '../../store/tracesApi';
import { useOutboxItems } from '../useOutbox';
import { useStoredRecords } from '../useStoredRecords';
import { usePrivacyZones } from './usePrivacyZones';

/** Returns the user's trips by month, and loads pages until the current month is complete. */
export function useTripHistory() {
  const { clock } = usePlatform();
  const query = useListTracesInfiniteQuery();
  const { currentData, hasNextPage, isError, isFetching, fetchNextPage } = query;
  const localTrips = useStoredRecords(LOCAL_TRIP_COLLECTION);
  const uploads = useOutboxItems(traceUploadKind);
  const deletions = useOutboxItems(traceDeletionKind);
  const zones = usePrivacyZones();

  const unsentTrips = useMemo(
    () => uploads.map(item => toUnsentTrip(item.payload, zones)),
    [uploads, zones],
  );
  const months = useMemo(() => {
    const trips = mergeTrips(listPagedItems(currentData), localTrips, unsentTrips);
    return groupTripsByMonth(trips.filter(trip => !deletions.some(item => item.id === trip.id)));
  }, [currentData, localTrips, unsentTrips, deletions]);

  function isMonthComplete({ startMs }: TripMonth): boolean {
    const oldestTrace = currentData?.pages.at(-1)?.items.at(-1);
    const hasOlderTrace = oldestTrace !== undefined && Date.parse(oldestTrace.startedAt) < startMs;
    return currentData !== undefined && (!hasNextPage || hasOlderTrace);
  }

  const currentStartMs = startOfMonth(clock.getTimeMs()).getTime();
  const currentMonth =
    months.find(month => month.startMs === currentStartMs) ?? createEmptyMonth(currentStartMs);

  const needsNextPage = hasNextPage && !isFetching && !isError && !isMonthComplete(currentMonth);
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage, currentData]);

  return { query, months, currentMonth, isMonthComplete };
}
