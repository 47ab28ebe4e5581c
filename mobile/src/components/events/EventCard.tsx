import { isEventOpen } from '@nabura/domain/events';
import type { EventSummary } from '@nabura/domain/events';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useOptimisticEvent } from '../../hooks/events/useRsvp';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Chevron } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { EventDateTile } from './EventDateTile';
import { EventStatusBadge } from './EventStatusBadge';
import { formatEventTimes } from './eventTimes';

export const EventCard = memo(function EventCardContent(props: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const formatters = useFormatters();
  const event = useOptimisticEvent(props.event);

  const weekday = formatters.formatInstant(event.startsAt, { weekday: 'short' });
  const showsCount = event.goingCount > 0 && isEventOpen(event, clock.getTimeMs());

  return (
    <SurfaceCard
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.card}
    >
      <View style={styles.date}>
        <EventDateTile event={event} />
      </View>
      <View style={styles.content}>
        <View>
          <AppText variant="bodyStrong">{event.title}</AppText>
          <AppText variant="secondary" color="textMuted">
            {joinFacts(
              `${weekday} ${formatEventTimes(event, formatters)}`,
              showsCount && t('goingCount', { count: event.goingCount }),
            )}
          </AppText>
          <AppText variant="secondary" color="textMuted" numberOfLines={2}>
            {event.placeName}
          </AppText>
        </View>
        <EventStatusBadge event={event} />
      </View>
      <Chevron />
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  date: { alignSelf: 'flex-start' },
  content: { flex: 1, gap: spacing.sm },
});
