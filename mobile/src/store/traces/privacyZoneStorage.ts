import type { TraceSegment } from '@nabura/domain/traces';

import type { PrivacyZone } from '../../location/privacyZones';
import { trimSegments } from '../../location/trimming';
import type { TrimmingResult } from '../../location/trimming';
import type { CollectionDefinition, RecordStorage } from '../../offline/recordStorage';
import type { Cursor } from '../paging';

export interface StoredPrivacyZone extends PrivacyZone {
  /**
   * The first page of uploaded traces from which this zone has not been cut yet, or null when none
   * is left. It is part of the zone, so that no zone is ever stored without this outstanding work.
   */
  backlog: { cursor: Cursor } | null;
}

export const PRIVACY_ZONE_COLLECTION: CollectionDefinition<StoredPrivacyZone> = {
  name: 'privacyZones',
  isKeptAfterSignOut: true,
};

/** Holds one record once the app has offered a zone before the account's first recording. */
export const ZONE_OFFER_COLLECTION: CollectionDefinition<true> = {
  name: 'privacyZoneOffer',
  isKeptAfterSignOut: true,
};

export function trimAtCurrentZones(
  storage: RecordStorage,
  segments: TraceSegment[],
): TrimmingResult {
  return trimSegments(segments, storage.getCollection(PRIVACY_ZONE_COLLECTION).listRecords());
}
