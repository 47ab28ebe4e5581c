import type { Zone } from '@nabura/domain/zones';

import type { CollectionDefinition } from '../../offline/recordStorage';
import { projectKind } from '../../store/outbox/projectKinds';
import { useOutboxItem } from '../useOutbox';
import { useCollection, useStoredRecord } from '../useStoredRecords';

export const NEW_PROJECT_DRAFT_ID = 'new';

/** Separate from the form's other values, so that typing does not store a large zone again. */
const ZONE_COLLECTION: CollectionDefinition<Zone> = {
  name: 'projectFormZones',
  isKeptAfterSignOut: true,
};

/** The zone of a new or unsent project, which the form and the zone editor share. */
export function useProjectFormZone(unsentProjectId: string | undefined) {
  const draftId = unsentProjectId ?? NEW_PROJECT_DRAFT_ID;
  const collection = useCollection(ZONE_COLLECTION);
  const storedZone = useStoredRecord(ZONE_COLLECTION, draftId);
  const unsentZone = useOutboxItem(projectKind, unsentProjectId)?.payload.zone;

  return {
    zone: storedZone ?? unsentZone,
    isZoneChanged: storedZone !== undefined,
    storeZone: (zone: Zone) => collection.putRecord(draftId, zone),
    removeZone: () => collection.removeRecord(draftId),
  };
}
