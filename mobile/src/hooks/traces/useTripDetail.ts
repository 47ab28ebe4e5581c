import type { TraceSegment } from '@nabura/domain/traces';
import { useMemo } from 'react';

import { FailureError } from '../../api/failures';
import type { QueryState } from '../../components/states/QueryView';
import { trimSegments } from '../../location/trimming';
import { traceUploadKind } from '../../store/outbox/traceKinds';
import { LOCAL_TRIP_COLLECTION } from '../../store/traces/localTrips';
import type { LocalTrip } from '../../store/traces/localTrips';
import { useGetTraceQuery } from '../../store/tracesApi';
import { useOutboxItem } from '../useOutbox';
import { useStoredRecord } from '../useStoredRecords';
import { usePrivacyZones } from './usePrivacyZones';

export interface TripDetail extends Omit<LocalTrip, 'isDeviceOnly'> {
  /** Without the current zones, also while the server's copy still awaits trimming. */
  segments: TraceSegment[];
}

/** Reads a trip from the outbox, the phone's own history or the server. */
export function useTripDetail(id: string): QueryState<TripDetail> {
  const zones = usePrivacyZones();
  const upload = useOutboxItem(traceUploadKind, id)?.payload;
  const localTrip = useStoredRecord(LOCAL_TRIP_COLLECTION, id);
  const isLocal = upload !== undefined || localTrip?.isDeviceOnly === true;
  const {
    currentData: uploadedTrace,
    error,
    isError,
    refetch,
  } = useGetTraceQuery(id, { skip: isLocal });

  const currentData = useMemo(() => {
    if (localTrip?.isDeviceOnly) {
      return { ...localTrip, segments: [] };
    }

    const trace = upload?.trace ?? uploadedTrace;
    const totals = upload?.totals ?? localTrip?.totals ?? uploadedTrace;
    if (!trace || !totals) {
      return undefined;
    }
    return { ...trace, totals, segments: trimSegments(trace.segments, zones).shared };
  }, [localTrip, upload, uploadedTrace, zones]);

  if (isLocal) {
    return { currentData, isError: false, refetch };
  }
  if (uploadedTrace === null) {
    return { error: new FailureError('not_found', 'The trace is deleted'), isError: true, refetch };
  }
  return { currentData, error, isError, refetch };
}
