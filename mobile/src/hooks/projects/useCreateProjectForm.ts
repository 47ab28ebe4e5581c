import { useState } from 'react';

import {
  createEmptyProjectValues,
  projectFormSchema,
  toProjectFormValues,
} from '../../components/projects/projectFormValues';
import { usePlatform } from '../../context/PlatformContext';
import type { RouteTarget } from '../../navigation/routeTypes';
import { projectKind } from '../../store/outbox/projectKinds';
import { useAsyncAction } from '../useAsyncAction';
import { useOutboxItem } from '../useOutbox';
import { useRestorableForm } from '../useRestorableForm';
import { useSchemaResolver } from '../useSchemaResolver';
import { useSubmitCreation } from '../useSubmitCreation';
import { useProjectFormZone } from './useProjectFormZone';

/** The form of a new or unsent project. */
export function useCreateProjectForm(unsentItemId: string | undefined) {
  const [newId] = useState(usePlatform().random.createUuid);
  const unsentProject = useOutboxItem(projectKind, unsentItemId)?.payload.input;
  const { draftId, zone, isZoneChanged, removeZone } = useProjectFormZone(unsentItemId);

  const { form, isRestored, closeForm } = useRestorableForm({
    collectionName: 'projectDrafts',
    draftId,
    initialValues: unsentProject
      ? toProjectFormValues(unsentProject)
      : createEmptyProjectValues(newId),
    resolver: useSchemaResolver(projectFormSchema),
    externalDraft: { hasChanges: isZoneChanged, removeDraft: removeZone },
  });
  const submitCreation = useSubmitCreation(projectKind, { unsentItemId, isRestored });

  const [createProject, isCreating] = useAsyncAction(
    form.handleSubmit(async values => {
      if (zone) {
        const isStored = await submitCreation({ ...values, zone });
        const detail: RouteTarget = { name: 'ProjectDetail', params: { projectId: values.id } };
        await closeForm(isStored ? detail : undefined);
      }
    }),
  );

  const isZoneMissing = form.formState.isSubmitted && !zone;
  return { control: form.control, zone, isZoneMissing, isRestored, createProject, isCreating };
}
