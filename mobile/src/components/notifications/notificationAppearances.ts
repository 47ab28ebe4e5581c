import type { NotificationKind } from '@nabura/domain/notifications';

import { CHALLENGE_APPEARANCE, EVENT_APPEARANCE } from '../activities/activityAppearances';
import type { PinAppearance } from '../map/MapPin';

export const NOTIFICATION_APPEARANCES: Record<NotificationKind, PinAppearance> = {
  comment: { icon: 'chatbubble', tone: 'brand' },
  reply: { icon: 'chatbubbles', tone: 'brand' },
  like: { icon: 'heart', tone: 'brand' },
  review: { icon: 'megaphone-outline', tone: 'brand' },
  contribution_hidden: { icon: 'eye-off-outline', tone: 'warning' },
  contribution_restored: { icon: 'eye-outline', tone: 'brand' },
  comment_hidden: { icon: 'eye-off-outline', tone: 'warning' },
  comment_restored: { icon: 'eye-outline', tone: 'brand' },
  event_created: EVENT_APPEARANCE,
  event_changed: EVENT_APPEARANCE,
  event_cancelled: { ...EVENT_APPEARANCE, tone: 'danger' },
  challenge_created: CHALLENGE_APPEARANCE,
  challenge_changed: CHALLENGE_APPEARANCE,
  questionnaire_opened: { icon: 'clipboard-outline', tone: 'brand' },
};
