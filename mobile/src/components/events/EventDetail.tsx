import { isEventOpen } from '@nabura/domain/events';
import type { ProjectEvent } from '@nabura/domain/events';
import { canEditProject, canReactInProject } from '@nabura/domain/permissions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useEventMenu } from '../../hooks/events/useEventMenu';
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
import { IconButton } from '../common/IconButton';
import { FloatingHeader } from '../layout/FloatingHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { OfflineBanner } from '../states/OfflineBanner';
import { AddToCalendarButton } from './AddToCalendarButton';
import { AttendeeSection } from './AttendeeSection';
import { EventFacts } from './EventFacts';
import { EVENT_MAP_HEIGHT, EventMap } from './EventMap';
import { EventStatusBadge } from './EventStatusBadge';
import { RsvpFooter } from './RsvpFooter';

interface EventDetailProps {
  event: ProjectEvent;
  onRefresh: () => unknown;
}

export function EventDetail({ event: fetchedEvent, onRefresh }: EventDetailProps) {
  const { t } = useTranslation(['events', 'common']);
  const event = useOptimisticEvent(fetchedEvent);
  const isOpen = isEventOpen(event, usePlatform().clock.getTimeMs());
  const { isPastHero, handleScroll } = useHeroScroll(EVENT_MAP_HEIGHT);
  const refreshControl = useRefreshControl(onRefresh);
  const openMenu = useEventMenu(event);
  useProjectSubscription([event.projectId]);

  return (
    <>
      <ScrollContent
        hero={<EventMap event={event} />}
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
        {canEditProject(event.projectAccess) && (
          <IconButton
            variant="floating"
            icon="ellipsis-horizontal"
            label={t('common:actions.more')}
            onPress={openMenu}
          />
        )}
      </FloatingHeader>
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: -spacing.xs },
});
