import type { ContributionType, IdeaTheme } from '@nabura/domain/contributions';
import type { ReviewStatus } from '@nabura/domain/reviews';

import type { IconName } from '../common/Icon';
import type { PinAppearance } from '../map/MapPin';

export const CONTRIBUTION_APPEARANCES: Record<ContributionType, PinAppearance> = {
  idea: { icon: 'bulb-outline', tone: 'idea' },
  place: { icon: 'location-outline', tone: 'place' },
  report: { icon: 'warning-outline', tone: 'report' },
  building: { icon: 'business-outline', tone: 'building' },
};

export const REVIEW_APPEARANCES: Record<ReviewStatus, PinAppearance> = {
  open: { icon: 'chatbox-ellipses-outline', tone: 'neutral' },
  under_review: { icon: 'hourglass-outline', tone: 'event' },
  planned: { icon: 'calendar-clear-outline', tone: 'brand' },
  completed: { icon: 'checkmark-circle-outline', tone: 'place' },
  rejected: { icon: 'close-circle-outline', tone: 'neutral' },
};

export const THEME_ICONS: Record<IdeaTheme, IconName> = {
  mobility: 'bicycle-outline',
  greenery: 'leaf-outline',
  culture: 'color-palette-outline',
  heritage: 'library-outline',
  other: 'sparkles-outline',
};
