import { EventDetail } from '../../components/events/EventDetail';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryView } from '../../components/states/QueryView';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetEventQuery } from '../../store/eventsApi';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const query = useGetEventQuery(route.params.eventId);

  return (
    <Screen>
      <QueryView query={query} placeholderHeader={<ScreenHeader />}>
        {event => <EventDetail event={event} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
