import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventForm } from '../../components/events/EventForm';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryView } from '../../components/states/QueryView';
import { useOutboxItem } from '../../hooks/useOutbox';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetEventQuery } from '../../store/eventsApi';
import { eventKind } from '../../store/outbox/activityKinds';

export function EventFormScreen({ route }: ScreenProps<'EventForm'>) {
  const { projectId, eventId } = route.params;
  const { t } = useTranslation('events');
  // Read once, so that the form keeps its input if an attempt in flight succeeds meanwhile.
  const [unsentEvent] = useState(useOutboxItem(eventKind, eventId)?.payload.input);
  const isPublished = eventId !== undefined && !unsentEvent;
  const query = useGetEventQuery(isPublished ? eventId : skipToken);

  return (
    <Screen>
      <ScreenHeader isModal title={t(eventId ? 'form.editTitle' : 'form.createTitle')} />
      {isPublished ? (
        <QueryView query={query}>
          {event => <EventForm projectId={projectId} event={event} isPublished />}
        </QueryView>
      ) : (
        <EventForm projectId={projectId} event={unsentEvent} isPublished={false} />
      )}
    </Screen>
  );
}
