import { isEventOpen } from '@nabura/domain/events';
import type { EventSummary } from '@nabura/domain/events';
import { useTranslation } from 'react-i18next';

import { AttendeeRow } from '../../components/events/AttendeeRow';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyView } from '../../components/states/EmptyView';
import { QueryView } from '../../components/states/QueryView';
import { usePlatform } from '../../context/PlatformContext';
import { useAttendees } from '../../hooks/events/useAttendees';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetEventQuery } from '../../store/eventsApi';

function AttendeeList({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const isOpen = isEventOpen(event, usePlatform().clock.getTimeMs());
  const { query } = useAttendees(event);

  return (
    <>
      <ScreenHeader title={t(isOpen ? 'attendees.title' : 'attendees.closedTitle')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <AttendeeRow attendee={item} />}
        emptyView={
          <EmptyView
            icon="people-outline"
            tone="event"
            title={t('attendees.emptyTitle')}
            message={t('attendees.emptyMessage')}
          />
        }
      />
    </>
  );
}

export function AttendeeListScreen({ route }: ScreenProps<'AttendeeList'>) {
  const eventQuery = useGetEventQuery(route.params.eventId);

  return (
    <Screen>
      <QueryView query={eventQuery} placeholderHeader={<ScreenHeader />}>
        {event => <AttendeeList event={event} />}
      </QueryView>
    </Screen>
  );
}
