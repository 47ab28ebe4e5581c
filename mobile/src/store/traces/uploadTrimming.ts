import type { Trace } from '@nabura/domain/traces';

import type { SendContext } from '../outbox/outboxKind';
import { storeLocalTrip } from './localTrips';
import { PRIVACY_ZONE_COLLECTION, trimAtCurrentZones } from './privacyZoneStorage';
import { replaceCachedTrace } from './traceCache';
import { deleteTrace, fetchTrace, fetchTracePage, putTrace } from './traceRequests';

/** Cuts the current zones out of the server's `trace`, and resolves with what is left of it. */
export async function trimUploadedTrace(
  trace: Trace,
  { dispatch, storage }: SendContext,
): Promise<Trace | null> {
  const { shared, hidden } = trimAtCurrentZones(storage, trace.segments);
  if (hidden.length === 0) {
    return trace;
  }

  await storeLocalTrip(storage, trace, { totals: trace, isDeviceOnly: shared.length === 0 });
  if (shared.length > 0) {
    return dispatch(putTrace({ ...trace, segments: shared }));
  }

  await dispatch(deleteTrace(trace.id));
  return null;
}

/** Works through each zone's `backlog` a page at a time, so that a retry resumes at that page. */
export async function trimEarlierUploads(context: SendContext): Promise<void> {
  const { dispatch, storage } = context;
  const zones = storage.getCollection(PRIVACY_ZONE_COLLECTION);
  const findUnfinishedZone = () => zones.listRecords().find(zone => zone.backlog);

  for (let zone = findUnfinishedZone(); zone?.backlog; zone = findUnfinishedZone()) {
    const { items, nextCursor } = await dispatch(fetchTracePage(zone.backlog.cursor));

    for (const { id } of items) {
      const trace = await dispatch(fetchTrace(id));
      dispatch(replaceCachedTrace(id, trace && (await trimUploadedTrace(trace, context))));
    }

    // A zone that was edited in the meantime is another record, with a backlog of its own.
    if (zones.getRecord(zone.id) === zone) {
      const backlog = nextCursor === null ? null : { cursor: nextCursor };
      await zones.putRecord(zone.id, { ...zone, backlog });
    }
  }
}
