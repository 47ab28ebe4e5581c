import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsentCards } from '../../hooks/activities/useUnsentCards';
import { useListEventsInfiniteQuery } from '../../store/eventsApi';
import { eventKind } from '../../store/outbox/activityKinds';
import { listPagedItems } from '../../store/paging';
import { EVENT_APPEARANCE } from '../activities/activityAppearances';
import { ActivitySection } from '../activities/ActivitySection';
import { EventCard } from './EventCard';

export function ProjectEventSection({ project: { id: projectId } }: { project: Project }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const query = useListEventsInfiniteQuery({ scope: 'project', timeframe: 'upcoming', projectId });
  const events = listPagedItems(query.currentData);
  const unsentCards = useUnsentCards(eventKind, projectId, EVENT_APPEARANCE);

  return (
    <ActivitySection
      title={t('title')}
      cards={[...unsentCards, ...events.map(event => <EventCard key={event.id} event={event} />)]}
      onSeeAll={() => navigation.navigate('EventList', { projectId })}
    />
  );
}
