import type { EventSummary } from '@nabura/domain/events';
import { hasEnded, hasStarted } from '@nabura/domain/periods';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { Badge } from '../common/Badge';

/** The one fact about the event's state that matters most to the user, if there is one. */
export function EventStatusBadge({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const nowMs = usePlatform().clock.getTimeMs();

  if (event.isCancelled) {
    return <Badge tone="danger" icon="close-circle-outline" label={t('status.cancelled')} />;
  }
  if (hasEnded(event, nowMs)) {
    return null;
  }
  if (hasStarted(event, nowMs)) {
    return <Badge tone="warning" icon="time-outline" label={t('status.ongoing')} />;
  }
  if (event.rsvpAnswer === 'going') {
    return <Badge icon="checkmark-circle-outline" label={t('status.going')} />;
  }
  if (event.rsvpAnswer === 'maybe') {
    return <Badge tone="neutral" icon="help-circle-outline" label={t('status.maybe')} />;
  }
  return null;
}
