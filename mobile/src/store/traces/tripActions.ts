import type { Account } from '../account';
import { enqueueEntry } from '../outbox/outboxKind';
import { traceDeletionKind, traceUploadKind } from '../outbox/traceKinds';
import type { TraceUpload } from '../outbox/traceKinds';
import { storeLocalTrip } from './localTrips';
import { removeRecording } from './recordingStorage';

/** Queues the trimmed trace, unless nothing is left of it, and then erases the raw points. */
export async function saveTrip(
  { outbox, storage }: Account,
  upload: TraceUpload,
  title: string,
): Promise<void> {
  const { trace, totals } = upload;

  if (trace.segments.length > 0) {
    await enqueueEntry(outbox, traceUploadKind, { id: trace.id, payload: upload, title });
  } else {
    await storeLocalTrip(storage, trace, { totals, isDeviceOnly: true });
  }
  await removeRecording(storage);
}

/** Also asks the server for a trip that seems unsent, since an attempt may have arrived. */
export function deleteTrip({ outbox }: Account, traceId: string): Promise<void> {
  return enqueueEntry(outbox, traceDeletionKind, { id: traceId, payload: { traceId } });
}
