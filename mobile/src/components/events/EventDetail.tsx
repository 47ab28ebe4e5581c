import { isEventOpen } from '@nabura/domain/events';
import type { ProjectEvent } from '@nabura/domain/events';
import { canReactInProject } from '@nabura/domain/permissions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useOptimisticEvent } from '../../hooks/events/useRsvp';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { useProjectSubscription } from '../../hooks/useRealtime';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../styles/tokens';
import { EVENT_APPEARANCE } from '../activities/activityAppearances';
import { ProjectAccessBanner } from '../activities/ProjectAccessBanner';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { FloatingHeader } from '../layout/FloatingHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { OfflineBanner } from '../states/OfflineBanner';
import { AddToCalendarButton } from './AddToCalendarButton';
import { AttendeeSection } from './AttendeeSection';
import { EventFacts } from './EventFacts';
import { EventStatusBadge } from './EventStatusBadge';
import { RsvpFooter } from './RsvpFooter';
import { PinMap } from '../map/PinMap';
import { MenuButton } from '../common/MenuButton';
import { useEventActions } from '../../hooks/events/useEventActions';

const MAP_HEIGHT = 220;

interface EventDetailProps {
  event: ProjectEvent;
  onRefresh: () => unknown;
}

export function EventDetail({ event: fetchedEvent, onRefresh }: EventDetailProps) {
  const { t } = useTranslation('events');
  const event = useOptimisticEvent(fetchedEvent);
  const isOpen = isEventOpen(event, usePlatform().clock.getTimeMs());
  const { isPastHero, handleScroll } = useHeroScroll(MAP_HEIGHT);
  const refreshControl = useRefreshControl(onRefresh);
  const actions = useEventActions(event);
  useProjectSubscription([event.projectId]);

  return (
    <>
      <ScrollContent
        hero={
          <View style={styles.map}>
            <PinMap position={event} pin={EVENT_APPEARANCE} />
          </View>
        }
        refreshControl={refreshControl}
        onScroll={handleScroll}
      >
        <OfflineBanner isInline />
        {isOpen ? (
          <View style={styles.badges}>
            <Badge {...EVENT_APPEARANCE} label={t('badge')} />
            <EventStatusBadge event={event} />
          </View>
        ) : (
          <Banner
            tone={event.isCancelled ? 'danger' : 'neutral'}
            icon={event.isCancelled ? 'close-circle-outline' : 'time-outline'}
            title={t(event.isCancelled ? 'notices.cancelled' : 'notices.ended')}
          />
        )}
        <AppText role="heading" variant="heading">
          {event.title}
        </AppText>
        {isOpen && <ProjectAccessBanner access={event.projectAccess} />}
        <EventFacts event={event} />
        {!!event.description && <AppText selectable>{event.description}</AppText>}
        {isOpen && <AddToCalendarButton eventId={event.id} />}
        <AttendeeSection event={event} />
      </ScrollContent>

      {isOpen && canReactInProject(event.projectAccess) && <RsvpFooter event={event} />}

      <FloatingHeader isOpaque={isPastHero} title={event.title}>
        <MenuButton variant="floating" actions={actions} />
      </FloatingHeader>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: -spacing.xs },
});
