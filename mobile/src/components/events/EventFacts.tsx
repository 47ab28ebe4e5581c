import type { ProjectEvent } from '@nabura/domain/events';
import { measureDistanceM } from '@nabura/domain/geometry';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { usePosition } from '../../hooks/useLocation';
import { spacing } from '../../styles/tokens';
import { OrganisingProjectRow } from '../activities/OrganisingProjectRow';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { EventDateTile } from './EventDateTile';
import { capitalizeDate, formatEventTimes } from './eventTimes';

/** When, where and by whom. */
export function EventFacts({ event }: { event: ProjectEvent }) {
  const { t } = useTranslation('events');
  const formatters = useFormatters();
  const position = usePosition();

  const date = formatters.formatDate(event.startsAt, { weekday: 'long', month: 'long' });
  const distance = position && formatters.formatDistance(measureDistanceM(position, event));

  return (
    <View style={styles.facts}>
      <ListRow
        title={capitalizeDate(date)}
        subtitle={formatEventTimes(event, formatters)}
        leading={
          <View aria-hidden>
            <EventDateTile event={event} />
          </View>
        }
      />
      <ListRow
        title={event.placeName}
        subtitle={distance ? t('distance', { distance }) : undefined}
        leading={<IconTile icon="location-outline" tone="event" />}
      />
      <OrganisingProjectRow activity={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
});
