import { shallowEqual } from 'react-redux';

import type { PrivacyZone } from '../../location/privacyZones';
import type { Account } from '../account';
import { enqueueEntry, isItemOfKind } from '../outbox/outboxKind';
import { traceUploadKind, uploadTrimmingKind } from '../outbox/traceKinds';
import { PRIVACY_ZONE_COLLECTION, trimAtCurrentZones } from './privacyZoneStorage';

const UPLOAD_TRIMMING_ITEM_ID = 'uploadTrimming';

/** Queues the trimming of earlier uploads if any zone still has a backlog. */
export async function queueUploadTrimming({ outbox, storage }: Account): Promise<void> {
  const zones = storage.getCollection(PRIVACY_ZONE_COLLECTION).listRecords();
  if (zones.some(zone => zone.backlog)) {
    await enqueueEntry(outbox, uploadTrimmingKind, { id: UPLOAD_TRIMMING_ITEM_ID, payload: {} });
  }
}

/** Erases the points, so that deleting the zone before the upload cannot bring them back. */
async function trimUnsentTraces({ outbox, storage }: Account): Promise<void> {
  const uploads = outbox.listItems().filter(item => isItemOfKind(item, traceUploadKind));

  await Promise.all(
    uploads.map(({ id, title, payload: { trace, totals } }) => {
      const segments = trimAtCurrentZones(storage, trace.segments).shared;
      const payload = { trace: { ...trace, segments }, totals };
      return enqueueEntry(outbox, traceUploadKind, { id, title, payload });
    }),
  );
}

/** Adds or replaces `zone`. One that covers new ground is also cut out of earlier uploads. */
export async function savePrivacyZone(account: Account, zone: PrivacyZone): Promise<void> {
  const zones = account.storage.getCollection(PRIVACY_ZONE_COLLECTION);
  const storedZone = zones.getRecord(zone.id);
  const isWithinStoredZone =
    storedZone &&
    shallowEqual(storedZone.center, zone.center) &&
    zone.radiusM <= storedZone.radiusM;

  await zones.putRecord(zone.id, {
    ...zone,
    offset: storedZone?.offset ?? zone.offset,
    backlog: isWithinStoredZone ? storedZone.backlog : { cursor: null },
  });
  await trimUnsentTraces(account);
  await queueUploadTrimming(account);
}
