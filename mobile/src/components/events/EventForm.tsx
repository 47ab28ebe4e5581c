import {
  EVENT_DESCRIPTION_MAX_LENGTH,
  EVENT_PLACE_NAME_MAX_LENGTH,
  EVENT_TITLE_MAX_LENGTH,
} from '@nabura/domain/events';
import type { EventInput } from '@nabura/domain/events';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useActivityForm } from '../../hooks/activities/useActivityForm';
import { useJoinedProject } from '../../hooks/useJoinedProjects';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import { useUpdateEventMutation } from '../../store/eventsApi';
import { eventKind } from '../../store/outbox/activityKinds';
import { EVENT_APPEARANCE } from '../activities/activityAppearances';
import { ActivityFormContent } from '../activities/ActivityFormContent';
import { PeriodFields } from '../activities/PeriodFields';
import { FormTextField } from '../forms/FormTextField';
import { LocationField } from '../map/LocationField';
import { createEmptyEventValues, eventFormSchema, toEventFormValues } from './eventFormValues';
import { useState } from 'react';

interface EventFormProps {
  projectId: string;
  /** The published or unsent event to edit. */
  event?: EventInput;
  isPublished: boolean;
}

export function EventForm({ projectId, event, isPublished }: EventFormProps) {
  const { t } = useTranslation(['events', 'common']);
  const { clock, random } = usePlatform();
  const [newId] = useState(random.createUuid);
  const zone = useJoinedProject(projectId)?.zone;
  const [updateEvent] = useUpdateEventMutation();

  const { form, isRestored, submitForm } = useActivityForm({
    kind: eventKind,
    projectId,
    activityId: event?.id,
    isPublished,
    initialValues: event
      ? toEventFormValues(event)
      : createEmptyEventValues(newId, projectId, clock.getTimeMs()),
    resolver: useSchemaResolver(eventFormSchema, { position: t('form.pinRequired') }),
    sendUpdate: input => updateEvent(input).unwrap(),
    getDetailTarget: eventId => ({ name: 'EventDetail', params: { eventId } }),
  });
  const position = useController({ control: form.control, name: 'position' });

  return (
    <FormProvider {...form}>
      <ActivityFormContent isPublished={isPublished} isRestored={isRestored} onSubmit={submitForm}>
        <FormTextField
          control={form.control}
          name="title"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          characterLimit={EVENT_TITLE_MAX_LENGTH}
        />
        <PeriodFields />
        <FormTextField
          control={form.control}
          name="placeName"
          label={t('form.placeName')}
          placeholder={t('form.placeNamePlaceholder')}
          characterLimit={EVENT_PLACE_NAME_MAX_LENGTH}
        />
        <LocationField
          value={position.field.value}
          onChange={position.field.onChange}
          error={position.fieldState.error?.message}
          pin={EVENT_APPEARANCE}
          zone={zone}
        />
        <FormTextField
          control={form.control}
          name="description"
          label={t('form.description')}
          annotation={t('common:optional')}
          placeholder={t('form.descriptionPlaceholder')}
          characterLimit={EVENT_DESCRIPTION_MAX_LENGTH}
          multiline
        />
      </ActivityFormContent>
    </FormProvider>
  );
}
