import { isEventOpen } from '@nabura/domain/events';
import type { EventSummary } from '@nabura/domain/events';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useAttendees } from '../../hooks/events/useAttendees';
import { joinFacts } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Section } from '../common/Section';
import { SurfaceCard } from '../common/SurfaceCard';
import { AttendeeRow } from './AttendeeRow';

const MAX_ROW_COUNT = 5;

export function AttendeeSection({ event }: { event: EventSummary }) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const isOpen = isEventOpen(event, usePlatform().clock.getTimeMs());
  const { attendees } = useAttendees(event);

  const { goingCount, maybeCount } = event;
  const isEmpty = goingCount + maybeCount === 0;
  const counts = joinFacts(
    t('goingCount', { count: goingCount }),
    maybeCount > 0 && t('maybeCount', { value: maybeCount }),
  );

  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigation.navigate('AttendeeList', { eventId: event.id }),
  };

  return (
    <Section
      title={t(isOpen ? 'attendees.title' : 'attendees.closedTitle')}
      action={attendees.length > MAX_ROW_COUNT ? seeAllAction : undefined}
    >
      <SurfaceCard style={styles.card}>
        <AppText variant="cardTitle" aria-live="polite">
          {isEmpty ? t('attendees.emptyTitle') : counts}
        </AppText>
        {isEmpty && (
          <AppText variant="secondary" color="textMuted">
            {t('attendees.emptyMessage')}
          </AppText>
        )}
        {attendees.slice(0, MAX_ROW_COUNT).map(attendee => (
          <AttendeeRow key={attendee.id} attendee={attendee} />
        ))}
      </SurfaceCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
