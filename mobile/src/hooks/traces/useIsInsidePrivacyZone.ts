import type { Position } from '@nabura/domain/geometry';

import { isInsideCircle } from '../../location/privacyZones';
import { usePrivacyZones } from './usePrivacyZones';

export function useIsInsidePrivacyZone(position: Position | null): boolean {
  const zones = usePrivacyZones();
  return position !== null && zones.some(zone => isInsideCircle(position, zone));
}
