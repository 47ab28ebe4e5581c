import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsentCards } from '../../hooks/activities/useUnsentCards';
import { useListEventsInfiniteQuery } from '../../store/eventsApi';
import { eventKind } from '../../store/outbox/activityKinds';
import { listPagedItems } from '../../store/paging';
import { ActivitySection } from '../activities/ActivitySection';
import { EventCard } from './EventCard';
import { skipToken } from '@reduxjs/toolkit/query';

/** Shows the next events, or else the latest past ones. */
export function ProjectEventSection({ project: { id: projectId } }: { project: Project }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const source = { scope: 'project', projectId } as const;
  const upcomingData = useListEventsInfiniteQuery({ ...source, timeframe: 'upcoming' }).currentData;
  const showsPastEvents = !!upcomingData && listPagedItems(upcomingData).length === 0;
  const pastData = useListEventsInfiniteQuery(
    showsPastEvents ? { ...source, timeframe: 'past' } : skipToken,
  ).currentData;
  const events = listPagedItems(showsPastEvents ? pastData : upcomingData);
  const unsentCards = useUnsentCards(eventKind, projectId);

  return (
    <ActivitySection
      title={t('title')}
      cards={[...unsentCards, ...events.map(event => <EventCard key={event.id} event={event} />)]}
      onSeeAll={() => navigation.navigate('EventList', { projectId })}
    />
  );
}
