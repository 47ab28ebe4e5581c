import type { Zone } from '@nabura/domain/zones';

import type { CollectionDefinition } from '../../offline/recordStorage';
import { projectKind } from '../../store/outbox/projectKinds';
import { useOutboxItem } from '../useOutbox';
import { useCollection, useStoredRecord } from '../useStoredRecords';
import { OUTLINE_DRAFT_COLLECTION } from '../zones/useOutlineDraft';

const NEW_PROJECT_DRAFT_ID = 'new';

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
  const outlineDrafts = useCollection(OUTLINE_DRAFT_COLLECTION);
  const unsentZone = useOutboxItem(projectKind, unsentProjectId)?.payload.input.zone;

  return {
    draftId,
    zone: storedZone ?? unsentZone,
    isZoneChanged: storedZone !== undefined,
    storeZone: (zone: Zone) => collection.putRecord(draftId, zone),
    removeZone: () =>
      Promise.all([collection.removeRecord(draftId), outlineDrafts.removeRecord(draftId)]),
  };
}
