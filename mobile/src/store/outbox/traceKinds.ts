import type { TraceInput } from '@nabura/domain/traces';

import type { TripTotals } from '../../location/tripTotals';
import { LOCAL_TRIP_COLLECTION, storeLocalTrip } from '../traces/localTrips';
import { trimAtCurrentZones } from '../traces/privacyZoneStorage';
import { addCachedTrace, invalidateTraceQueries, replaceCachedTrace } from '../traces/traceCache';
import { deleteTrace, postTrace } from '../traces/traceRequests';
import { trimEarlierUploads, trimUploadedTrace } from '../traces/uploadTrimming';
import type { OutboxKind } from './outboxKind';

export interface TraceUpload {
  trace: TraceInput;
  /** For the history on the phone. It is not sent. */
  totals: TripTotals;
}

export const traceUploadKind: OutboxKind<TraceUpload> = {
  name: 'trace',
  category: 'trace',
  getDeletionPath: item => `/traces/${item.id}`,

  async sendPayload({ trace, totals }, context) {
    const { dispatch, storage } = context;

    // The app can end between storing a zone and trimming this item, so every attempt trims.
    const segments = trimAtCurrentZones(storage, trace.segments).shared;
    const isDeviceOnly = segments.length === 0;
    const storedTrace = isDeviceOnly ? null : await dispatch(postTrace({ ...trace, segments }));
    await storeLocalTrip(storage, trace, { totals, isDeviceOnly });

    // After a lost response the server returns what the earlier attempt sent, under older zones.
    const sharedTrace = storedTrace && (await trimUploadedTrace(storedTrace, context));
    if (sharedTrace) {
      dispatch(addCachedTrace(sharedTrace));
    }
    dispatch(invalidateTraceQueries());
  },
};

/** Queued under the trace's id, which replaces an upload that is still waiting. */
export const traceDeletionKind: OutboxKind<{ traceId: string }> = {
  name: 'traceDeletion',
  category: 'choice',

  async sendPayload({ traceId }, { dispatch, storage }) {
    await dispatch(deleteTrace(traceId));
    await storage.getCollection(LOCAL_TRIP_COLLECTION).removeRecord(traceId);
    dispatch(replaceCachedTrace(traceId, null));
    dispatch(invalidateTraceQueries());
  },
};

/** A choice, so that it is retried without limit and cannot be discarded on the Unsent screen. */
export const uploadTrimmingKind: OutboxKind<object> = {
  name: 'uploadTrimming',
  category: 'choice',

  async sendPayload(_payload, context) {
    await trimEarlierUploads(context);
    context.dispatch(invalidateTraceQueries());
  },
};

export const TRACE_KINDS: OutboxKind[] = [traceUploadKind, traceDeletionKind, uploadTrimmingKind];
