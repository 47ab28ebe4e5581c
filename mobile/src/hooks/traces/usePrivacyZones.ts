import { PRIVACY_ZONE_COLLECTION } from '../../store/traces/privacyZoneStorage';
import type { StoredPrivacyZone } from '../../store/traces/privacyZoneStorage';
import { useStoredRecords } from '../useStoredRecords';

export function usePrivacyZones(): StoredPrivacyZone[] {
  return useStoredRecords(PRIVACY_ZONE_COLLECTION);
}
