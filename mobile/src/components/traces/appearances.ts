import type { TraceMode, TripPurpose } from '@nabura/domain/traces';

import type { IconName } from '../common/Icon';
import type { PinAppearance } from '../map/MapPin';

export const MODE_ICONS: Record<TraceMode, IconName> = {
  walk: 'footsteps-outline',
  cycle: 'bicycle-outline',
};

export const PURPOSE_ICONS: Record<TripPurpose, IconName> = {
  commute: 'briefcase-outline',
  errand: 'basket-outline',
  leisure: 'leaf-outline',
  school: 'school-outline',
  other: 'ellipsis-horizontal',
};

export const PRIVACY_ZONE_PIN: PinAppearance = { icon: 'shield-checkmark-outline', tone: 'brand' };
