import type { EventSummary } from '@nabura/domain/events';
import { isSameMonth } from 'date-fns/isSameMonth';
import type { ReactElement } from 'react';

import { useUnsentCards } from '../../hooks/activities/useUnsentCards';
import { useFormatters } from '../../hooks/useFormatters';
import { useProjectSubscription } from '../../hooks/useRealtime';
import { useListEventsInfiniteQuery } from '../../store/eventsApi';
import type { EventListSource } from '../../store/eventsApi';
import { eventKind } from '../../store/outbox/activityKinds';
import { listPagedItems } from '../../store/paging';
import { CardStack } from '../activities/CardStack';
import { Section } from '../common/Section';
import { PagedList } from '../layout/PagedList';
import { EventCard } from './EventCard';
import { capitalizeDate } from './eventTimes';

interface EventAgendaProps {
  source: EventListSource;
  emptyView: ReactElement;
}

/** A paged list of events with a heading for each month. */
export function EventAgenda({ source, emptyView }: EventAgendaProps) {
  const { formatDate } = useFormatters();
  const query = useListEventsInfiniteQuery(source);
  const events = listPagedItems(query.currentData);
  const projectId = source.scope === 'project' ? source.projectId : undefined;
  const unsentCards = useUnsentCards(eventKind, projectId);
  useProjectSubscription(events.map(event => event.projectId));

  function renderEvent({ item, index }: { item: EventSummary; index: number }) {
    const previousEvent = events[index - 1];
    if (previousEvent && isSameMonth(previousEvent.startsAt, item.startsAt)) {
      return <EventCard event={item} />;
    }

    return (
      <Section title={capitalizeDate(formatDate(item.startsAt, { day: undefined, month: 'long' }))}>
        <EventCard event={item} />
      </Section>
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderEvent}
      ListHeaderComponent={unsentCards.length > 0 ? <CardStack>{unsentCards}</CardStack> : null}
      emptyView={emptyView}
    />
  );
}
