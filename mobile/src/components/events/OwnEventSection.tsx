import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListEventsInfiniteQuery } from '../../store/eventsApi';
import { listPagedItems } from '../../store/paging';
import { ActivitySection } from '../activities/ActivitySection';
import { EventCard } from './EventCard';

export function OwnEventSection() {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { currentData } = useListEventsInfiniteQuery({ scope: 'own', timeframe: 'upcoming' });

  return (
    <ActivitySection
      title={t('ownTitle')}
      cards={listPagedItems(currentData).map(event => (
        <EventCard key={event.id} event={event} />
      ))}
      onSeeAll={() => navigation.navigate('EventList', { filter: 'own' })}
    />
  );
}
