import type { Account } from '../account';
import { enqueueEntry } from '../outbox/outboxKind';
import { traceDeletionKind, traceUploadKind } from '../outbox/traceKinds';
import type { TraceUpload } from '../outbox/traceKinds';
import { storeLocalTrip } from './localTrips';
import { trimAtCurrentZones } from './privacyZoneStorage';
import { removeRecording } from './recordingStorage';

/** Trims the trace, queues it unless nothing is left of it, and then erases the raw points. */
export async function saveTrip(
  { outbox, storage }: Account,
  { trace: rawTrace, totals }: TraceUpload,
  title: string,
): Promise<void> {
  const trace = { ...rawTrace, segments: trimAtCurrentZones(storage, rawTrace.segments).shared };

  if (trace.segments.length > 0) {
    await enqueueEntry(outbox, traceUploadKind, {
      id: trace.id,
      payload: { trace, totals },
      title,
    });
  } else {
    await storeLocalTrip(storage, trace, { totals, isDeviceOnly: true });
  }
  await removeRecording(storage);
}

/** Also asks the server for a trip that seems unsent, since an attempt may have arrived. */
export function deleteTrip({ outbox }: Account, traceId: string): Promise<void> {
  return enqueueEntry(outbox, traceDeletionKind, { id: traceId, payload: { traceId } });
}
