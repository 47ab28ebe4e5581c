import type { ProjectEvent } from '@nabura/domain/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../styles/tokens';
import { OrganisingProjectRow } from '../activities/OrganisingProjectRow';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { EventDateTile } from './EventDateTile';
import { capitalizeDate, formatEventTimes } from './eventTimes';
import { useDistanceLabel } from '../../hooks/useDistanceLabel';

/** When, where and by whom. */
export function EventFacts({ event }: { event: ProjectEvent }) {
  const { t } = useTranslation('events');
  const formatters = useFormatters();
  const distance = useDistanceLabel(event);

  const date = formatters.formatDate(event.startsAt, { weekday: 'long', month: 'long' });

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
