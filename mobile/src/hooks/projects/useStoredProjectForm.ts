import type { ProjectDetails } from '@nabura/domain/projects';
import type { Zone } from '@nabura/domain/zones';
import { useCallback } from 'react';

import { usePlatform } from '../../context/PlatformContext';
import type { CollectionDefinition } from '../../offline/recordStorage';
import { projectKind } from '../../store/outbox/projectKinds';
import { useOutboxItem } from '../useOutbox';
import { useCollection, useStoredRecord } from '../useStoredRecords';

const NEW_PROJECT_RECORD_ID = 'new';

const DETAILS_COLLECTION: CollectionDefinition<ProjectDetails> = {
  name: 'projectFormDetails',
  isKeptAfterSignOut: true,
};

/** Separate from the details, so that typing does not write a large zone again. */
const ZONE_COLLECTION: CollectionDefinition<Zone> = {
  name: 'projectFormZones',
  isKeptAfterSignOut: true,
};

/** Keeps the input for a new or unsent project on the device, for the form and the zone editor. */
export function useStoredProjectForm(unsentProjectId: string | undefined) {
  const { recordError } = usePlatform().crashReporter;
  const recordId = unsentProjectId ?? NEW_PROJECT_RECORD_ID;
  const unsentProject = useOutboxItem(projectKind, unsentProjectId)?.payload;
  const detailsCollection = useCollection(DETAILS_COLLECTION);
  const zoneCollection = useCollection(ZONE_COLLECTION);
  const storedDetails = useStoredRecord(DETAILS_COLLECTION, recordId);
  const storedZone = useStoredRecord(ZONE_COLLECTION, recordId);

  const storeDetails = useCallback(
    (details: ProjectDetails) => {
      detailsCollection.putRecord(recordId, { ...details }).catch(recordError);
    },
    [detailsCollection, recordId, recordError],
  );

  function clearForm() {
    detailsCollection.removeRecord(recordId).catch(recordError);
    zoneCollection.removeRecord(recordId).catch(recordError);
  }

  const { title = '', description = '', isProfessional = false } = unsentProject ?? {};
  return {
    details: storedDetails ?? { title, description, isProfessional },
    zone: storedZone ?? unsentProject?.zone,
    hasChanges: storedDetails !== undefined || storedZone !== undefined,
    storeDetails,
    storeZone: (zone: Zone) => zoneCollection.putRecord(recordId, zone),
    clearForm,
  };
}
